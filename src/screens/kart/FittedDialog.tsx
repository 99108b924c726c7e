import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tuneOf } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { type FuelDraft, type JettingDraft, resolveFuel, resolveJetting } from '../../core/tuneDraft';
import { aged } from '../../core/weather/age';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/karts/karts';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Dialog } from '../../widgets/Page';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { JettingFields } from '../../widgets/tune/JettingFields';

/** Corrects what is in the carburetor and the tank. */
export function FittedDialog({ kartId, tune, onClose }: { kartId: string; tune: Tune; onClose: () => void }) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<FuelDraft & JettingDraft>>({});
  const draft = { ...tune, ...changes };
  const [fuel, jetting] = [resolveFuel(draft), resolveJetting(draft, useModel())];
  const update = (change: typeof changes) => setChanges((current) => ({ ...current, ...change }));
  const boardAir = useStore((state) => state.boardAir?.weather);

  async function save() {
    if (!fuel || !jetting) return;
    // Another jet went in today; any other correction leaves the air that the jet went in with.
    const today = boardAir && aged(boardAir, timestamp());
    const weather = jetting.mainJet !== tune.mainJet && today?.caveats.length === 0 ? today : tune.weather;
    const fit = { kartId, tune: { ...tuneOf(tune), ...fuel, ...jetting, weather } };
    if (await recordFitted([fit], { text: t('board.fittedNoted') })) onClose();
  }
  return (
    <Dialog
      title={t('board.inIt')}
      onClose={onClose}
      unsaved={Object.keys(changes).length > 0}
      footer={
        <Button
          kind="primary"
          label={t('common.save')}
          disabled={!fuel || !jetting}
          onPress={save}
          testID="confirm"
        />
      }
    >
      <JettingFields setup={draft} onChange={update} />
      <FuelFields fuel={draft} onChange={update} />
    </Dialog>
  );
}
