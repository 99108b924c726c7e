import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { standingOf } from '../../core/answer/standing';
import { jettingOf } from '../../core/records/pick';
import { type JettingDraft, resolveJetting } from '../../core/tuneDraft';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/fittings/fittings';
import type { Entrant } from '../../state/karts/newKart';
import { Button } from '../../ui/Button';
import { Dialog } from '../Page';
import { JettingFields } from '../tune/JettingFields';

/** Says what is in the carburetor. */
export function FittedDialog({ facts, name, onClose }: Entrant & { onClose: () => void }) {
  const { t } = useTranslation();
  const model = useModel();
  const { fitted, basis } = standingOf(facts, model);
  const [changes, setChanges] = useState<Partial<JettingDraft>>({});
  const draft = {
    ...facts.type,
    ...jettingOf(fitted ?? basis.tune),
    mainJet: fitted?.mainJet ?? null,
    ...changes,
  };
  const parts = resolveJetting(draft, model);

  async function save() {
    if (
      parts &&
      (await recordFitted([{ facts, name, parts, weather: null }], { text: t('board.fittedNoted') }))
    )
      onClose();
  }
  return (
    <Dialog
      title={t('board.inIt')}
      onClose={onClose}
      unsaved={Object.keys(changes).length > 0}
      footer={
        <Button kind="primary" label={t('common.save')} disabled={!parts} onPress={save} testID="confirm" />
      }
    >
      <JettingFields
        setup={draft}
        onChange={(change) => setChanges((current) => ({ ...current, ...change }))}
      />
    </Dialog>
  );
}
