import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tuneOf } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { type FuelDraft, type JettingDraft, resolveFuel, resolveJetting } from '../../core/tuneDraft';
import { recordFitted } from '../../state/karts';
import { useModel } from '../../state/model';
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
  const save = async () =>
    fuel &&
    jetting &&
    (await recordFitted([{ kartId, tune: { ...tuneOf(tune), ...fuel, ...jetting } }])) &&
    onClose();
  return (
    <Dialog
      title={t('board.inIt')}
      onClose={onClose}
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
