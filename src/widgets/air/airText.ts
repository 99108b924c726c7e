import type { TFunction } from 'i18next';
import { relativeFromDensity } from '../../core/air/density';
import { localPressureOf } from '../../core/air/pressure';
import type { Reading } from '../../core/records/reading';
import type { Format } from '../../i18n/format';

export const caveatTags = ({ caveats }: Reading, t: TFunction) =>
  caveats.map((caveat) => t(`air.caveatTag.${caveat}`));

/** The air in one line, with whatever it is marked with: "20 °C · 50% · 1013 hPa local · old reading". */
export function airSummary(weather: Reading, t: TFunction, format: Format, withAltitude = false): string {
  const values =
    weather.kind === 'density'
      ? t('air.values.densitySummary', {
          relative: format.quantity('relativeAirDensityPct', relativeFromDensity(weather.airDensity)),
        })
      : t('air.values.summary', {
          temperature: format.quantity('temperatureC', weather.temperatureC),
          humidity: format.quantity('humidityPct', weather.humidityPct),
          pressure: format.quantity('pressureHpa', localPressureOf(weather)),
        });
  // A sea-level figure is only as good as the altitude that it was carried to.
  const altitude =
    weather.kind === 'measured' && (withAltitude || weather.pressureKind === 'seaLevel')
      ? [format.quantity('altitudeM', weather.altitudeM)]
      : [];
  return [values, ...altitude, ...caveatTags(weather, t)].join(' · ');
}

/** Where the air came from and when: "Brescia, 27 km away · 20 minutes ago". */
export function airSource(weather: Reading, now: string, t: TFunction, format: Format): string {
  const source = t(`air.source.${weather.kind === 'density' ? 'meter' : weather.source}`, {
    name: weather.stationName ?? '',
    distance: format.quantity('distanceKm', weather.stationDistanceKm ?? 0),
  });
  return weather.observedAt
    ? t('air.source.withAge', { source, age: format.age(weather.observedAt, now) })
    : source;
}
