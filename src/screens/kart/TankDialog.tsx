import { useState } from 'react';
import { type Fuel, mixOf } from '../../core/records/fuel';
import type { Kart } from '../../core/records/kart';
import { isSameFuel } from '../../core/records/pick';
import { type FuelDraft, resolveFuel } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { changeFuel, correctFuel, type FuelValues } from '../../state/fuels/fuels';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../widgets/FormDialog';
import { Correction } from '../../widgets/fuels/Correction';
import { FuelFields } from '../../widgets/tune/FuelFields';

/** Other figures are another fuel from now on, unless the user says that the old ones were never right. */
export function TankDialog({ kart, fuel, onClose }: { kart: Kart; fuel: Fuel; onClose: () => void }) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<FuelDraft>>({});
  const [correction, setCorrection] = useState<FuelValues | null>(null);
  const draft = { ...mixOf(fuel), ...changes };
  const mix = resolveFuel(draft);
  const own = mix?.fuelId === fuel.id ? { ...mix, name: fuel.name } : null;
  const same = own !== null && isSameFuel(fuel, own);
  if (correction)
    return (
      <Correction fuel={fuel} values={correction} onCancel={() => setCorrection(null)} onDone={onClose} />
    );

  // E0 in place of no stated share is the same fuel, now stated.
  const save = same
    ? () => correctFuel(fuel.id, own, { text: t('garage.fuel.saved'), name: fuel.name })
    : mix && (() => changeFuel(kart.id, mix, { text: t('garage.fuel.changed'), name: kart.name }));
  return (
    <FormDialog
      title={t('tune.fuel')}
      saveLabel={t(same ? 'common.done' : 'garage.fuel.fromNow')}
      onSave={save}
      beside={
        own &&
        !same && (
          <Button label={t('garage.fuel.always')} onPress={() => setCorrection(own)} testID="correct-fuel" />
        )
      }
      unsaved={!same}
      onClose={onClose}
    >
      <FuelFields fuel={draft} onChange={(change) => setChanges((current) => ({ ...current, ...change }))} />
    </FormDialog>
  );
}
