import {
  airDensityOf,
  computeAir,
  densityAltitudeFromDensity,
  relativeFromDensity,
} from '../../core/air/density';
import type { Origins, Reading } from '../../core/records/reading';
import type { Quantity } from '../../core/units/quantities';
import { STALE_AFTER_HOURS } from '../../core/weather/age';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { type Fact, Facts } from '../../ui/Facts';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { airSource, assumedPart } from './airText';

type Props = {
  weather: Reading;
  /** Only the three ways of saying how dense the air is. */
  brief?: boolean;
};

/** The readings and all that follows from them. Each value's test id is `air-<name>`. */
export function AirFacts({ weather, brief }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const fact = (
    field: Quantity,
    value: number,
    label: string = t(`terms.field.${field}`),
    id: string = field,
  ): Fact => ({
    label,
    value: format.quantity(field, value),
    testID: `air-${id}`,
  });

  const density = airDensityOf(weather);
  const densities = [
    fact('airDensity', density),
    fact('relativeAirDensityPct', relativeFromDensity(density)),
    fact('densityAltitudeM', densityAltitudeFromDensity(density)),
  ];
  if (brief || weather.kind === 'density') return <Facts facts={densities} />;

  const air = computeAir(weather);
  const marked = (quantity: keyof Origins, shown: Fact): Fact =>
    weather.origins[quantity] === 'assumed'
      ? { ...shown, label: `${shown.label} (${t('air.mark.assumed')})`, tone: 'quiet' }
      : shown;
  return (
    <Facts
      facts={[
        fact('temperatureC', weather.temperatureC),
        marked('humidityPct', fact('humidityPct', weather.humidityPct)),
        marked(
          'pressureHpa',
          fact('pressureHpa', air.localPressureHpa, t('air.values.localPressure'), 'localPressureHpa'),
        ),
        ...densities,
        !weather.altitudeEstimated && fact('altitudeM', weather.altitudeM),
        !weather.altitudeEstimated &&
          marked('pressureHpa', fact('seaLevelPressureHpa', air.seaLevelPressureHpa)),
        air.dewPointC !== null &&
          marked('humidityPct', fact('dewPointC', weather.dewPointC ?? air.dewPointC)),
        fact('airDensity', air.dryAirDensity, t('air.values.dryAirDensity'), 'dryAirDensity'),
        fact('vapourPressureHpa', air.vapourPressureHpa),
      ]}
    />
  );
}

/** A reading's values, where and when it was taken, and what it is marked with. */
export function AirValues({ weather, brief }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const caveats = weather.caveats.map((caveat) => t(`air.caveat.${caveat}`, { hours: STALE_AFTER_HOURS }));
  const assumed = assumedPart(weather);
  return (
    <Stack>
      <AirFacts weather={weather} brief={brief} />
      <Text variant="small" tone="quiet" testID="air-source">
        {airSource(weather, timestamp(), t, format)}
        {assumed && ` · ${t(`air.assumed.${assumed}`)}`}
      </Text>
      {caveats.length > 0 && <Banner tone="caution" text={caveats.join(' ')} testID="air-caveats" />}
    </Stack>
  );
}
