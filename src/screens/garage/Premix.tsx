import { useState } from 'react';
import { premixOilMl } from '../../core/garage/premix';
import { inRange, unitOf } from '../../core/units/quantities';
import { UNITS } from '../../core/units/units';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { inOneLine } from '../../widgets/karts/names';
import { Dialog } from '../../widgets/Page';
import { QuantityField } from '../../widgets/QuantityField';
import { useFormat } from '../../widgets/useFormat';

/** In litres or in gallons. */
const USUAL_CAN = 5;
const USUAL_OIL_PCT = 2;

export function Premix({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const teamsOil = useStore(
    ({ paddock }) => paddock.karts.find(({ fuel }) => fuel?.oilPercent)?.fuel?.oilPercent,
  );
  const [petrolL, setPetrol] = useState<number | null>(unitOf('petrolL', format.units).toMetric(USUAL_CAN));
  const [oilPercent, setOil] = useState<number | null>(teamsOil ?? USUAL_OIL_PCT);
  const valid =
    petrolL !== null &&
    oilPercent !== null &&
    inRange('petrolL', petrolL) &&
    inRange('oilPercent', oilPercent);
  const oilMl = valid ? premixOilMl(petrolL, oilPercent) : null;
  const inUnit = (ml: number, unit: 'millilitre' | 'fluidOunce', places: number) =>
    format.withUnit(format.number(UNITS[unit].fromMetric(ml), places), UNITS[unit].symbol);
  return (
    <Dialog
      title={t('garage.premix.title')}
      onClose={onClose}
      footer={
        <Stack gap="none" aria-live="polite" testID="premix-oil">
          <Text variant="bigFigure" centred>
            {oilMl === null
              ? '—'
              : inOneLine(
                  format.units === 'imperial' && inUnit(oilMl, 'fluidOunce', 1),
                  inUnit(oilMl, 'millilitre', 0),
                )}
          </Text>
          {valid && oilPercent > 0 && (
            <Text tone="quiet" centred>
              {t('garage.premix.result', { ratio: format.number(UNITS.ratio.fromMetric(oilPercent), 1, 0) })}
            </Text>
          )}
        </Stack>
      }
    >
      <QuantityField required field="petrolL" value={petrolL} onChange={setPetrol} />
      <QuantityField
        required
        field="oilPercent"
        value={oilPercent}
        onChange={setOil}
        hint={t('garage.premix.meaning')}
      />
    </Dialog>
  );
}
