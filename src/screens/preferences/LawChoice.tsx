import { useState } from 'react';
import type { Move } from '../../core/answer/moves';
import { LAWS, type Law } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { previewTeamChoices, setTeamChoices } from '../../state/preferences/preferences';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Moves } from '../../widgets/answer/Moves';
import { Dialog } from '../../widgets/Page';

/** Either law is the leaner one in some air, so changing it always asks, even where no jet moves today. */
export function LawChoice() {
  const { t } = useTranslation();
  const present = useStore((store) => store.team.law);
  const [asked, setAsked] = useState<{ law: Law; moves: Move[] } | null>(null);

  async function ask(law: Law) {
    const effect = law !== present && (await previewTeamChoices({ law }));
    if (effect) setAsked({ law, moves: effect.moves });
  }

  async function change(law: Law) {
    if (await setTeamChoices({ law }, { text: t('preferences.law'), name: t(`terms.law.${law}`) }))
      setAsked(null);
  }

  return (
    <>
      <Choice
        compact
        label={t('preferences.law')}
        testID="law"
        options={LAWS.map((value) => ({ value, label: t(`terms.law.${value}`) }))}
        value={present}
        onChange={ask}
        hint={t(`preferences.lawHint.${present}`)}
        perLine={2}
      />
      {asked && (
        <Dialog
          title={t('preferences.law')}
          onClose={() => setAsked(null)}
          footer={
            <Button
              kind="primary"
              label={t('preferences.useLaw', { law: t(`terms.law.${asked.law}`) })}
              onPress={() => change(asked.law)}
              testID="confirm"
            />
          }
        >
          <Banner tone="caution" text={t(`preferences.lawWarning.${asked.law}`)} testID="law-warning" />
          <Moves moves={asked.moves} />
        </Dialog>
      )}
    </>
  );
}
