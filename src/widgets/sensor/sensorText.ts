import type { TFunction } from 'i18next';
import type { SensorAir } from '../../core/sensors/sensorType';
import { shownValue } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';
import type { SensorStatus } from '../../state/sensor/status';

/** "24.3 °C · 53% · 1000.4 hPa" */
export const figuresText = (air: Partial<SensorAir> | null, format: Format) =>
  (['temperatureC', 'humidityPct', 'pressureHpa'] as const)
    .flatMap((field) => (air?.[field] == null ? [] : format.quantity(field, air[field])))
    .join(' · ');

/** How the sensor is doing, in two or three words: "+1.2 °C in 20 min". */
export function stateText(
  { trouble, air, heldC, trend, override }: SensorStatus,
  t: TFunction,
  format: Format,
) {
  if (!air) return t(trouble ? 'sensor.state.silent' : 'sensor.state.listening');
  if (override === 'reading') return t('sensor.state.overridden');
  if (heldC !== null) return t('sensor.state.held');
  if (!trend) return t('sensor.state.live');
  if (trend.direction === 'steady') return t('sensor.state.steady');
  const shown = (temperatureC: number) => shownValue('temperatureC', temperatureC, format.units);
  return t('sensor.state.trend', {
    change: format.withUnit(format.signed(shown(trend.changeC) - shown(0), 1), format.symbol('temperatureC')),
    minutes: Math.round(trend.overMs / 60_000),
  });
}
