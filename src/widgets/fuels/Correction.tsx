import { useEffect, useState } from 'react';
import type { Fuel } from '../../core/records/fuel';
import { useTranslation } from '../../i18n/useTranslation';
import type { Effect } from '../../state/actions/write';
import { correctFuel, type FuelValues, previewCorrection, useFuelUses } from '../../state/fuels/fuels';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Text } from '../../ui/Text';
import { FormDialog } from '../FormDialog';
import { MovesOrNone } from '../karts/MovesOrNone';
import { fuelText } from '../tune/names';
import { useFormat } from '../useFormat';

type Props = { fuel: Fuel; values: FuelValues; onCancel: () => void; onDone: () => void };

/** Says what correcting a fuel's figures reaches, before it does so. */
export function Correction({ fuel, values, onCancel, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const uses = useFuelUses(fuel.id);
  const [effect, setEffect] = useState<Effect | null>(null);
  useEffect(() => {
    previewCorrection(fuel.id, values).then(setEffect);
  }, [fuel.id, values]);

  async function correct() {
    const done = await correctFuel(fuel.id, values, { text: t('garage.fuel.saved'), name: values.name });
    if (done) onDone();
    return done;
  }

  return (
    <FormDialog
      title={t('garage.fuel.always')}
      saveLabel={t('garage.fuel.correct')}
      onSave={effect && correct}
      onClose={onCancel}
      beside={<Button label={t('common.cancel')} onPress={onCancel} testID="cancel" />}
    >
      <Text variant="strong">{`${fuelText(fuel, format, t)}\n→ ${fuelText(values, format, t)}`}</Text>
      <Text testID="corrects-all">{t('garage.fuel.corrects')}</Text>
      {uses && (
        <Facts
          columns={3}
          facts={[
            { label: t('garage.runs'), value: format.number(uses.runs), testID: 'corrected-runs' },
            { label: t('garage.join.proofs'), value: format.number(uses.proofs) },
            { label: t('garage.fuel.setups'), value: format.number(uses.setups) },
          ]}
        />
      )}
      {effect && <MovesOrNone moves={effect.moves} />}
    </FormDialog>
  );
}
