import type { TFunction } from 'i18next';
import { densityAltitudeFromDensity, relativeFromDensity } from '../../core/air/density';
import { localPressureOf } from '../../core/air/pressure';
import type { ResolvedAir } from '../../core/airDraft/resolve';
import type { MeasuredReading, Reading } from '../../core/records/reading';
import { QUANTITY_RANGES } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';

/** Which of a reading's quantities nobody measured. */
export function assumedPart(weather: Reading) {
  if (weather.kind !== 'measured') return null;
  const humidity = weather.origins.humidityPct === 'assumed';
  if (weather.origins.pressureHpa === 'assumed') return humidity ? 'both' : 'pressureHpa';
  return humidity ? 'humidityPct' : null;
}

/** All that a reading is marked with, wherever it is shown: "humidity assumed", "old reading". */
export function airMarks(weather: Reading, t: TFunction): string[] {
  const assumed = assumedPart(weather);
  const caveats = weather.caveats.map((caveat) => t(`air.caveatTag.${caveat}`));
  return assumed ? [t(`air.assumed.${assumed}`), ...caveats] : caveats;
}

function measuredFigures(weather: MeasuredReading, t: TFunction, format: Format, withAltitude: boolean) {
  const { origins, dewPointC } = weather;
  const moisture =
    dewPointC === undefined
      ? format.quantity('humidityPct', weather.humidityPct)
      : t('air.values.dewPointC', { value: format.quantity('dewPointC', dewPointC) });
  return [
    format.quantity('temperatureC', weather.temperatureC),
    origins.humidityPct !== 'assumed' && moisture,
    origins.pressureHpa !== 'assumed' &&
      t('air.values.local', { value: format.quantity('pressureHpa', localPressureOf(weather)) }),
    // A sea-level figure is only as good as the altitude that it was carried to.
    (withAltitude || weather.pressureKind === 'seaLevel') && format.quantity('altitudeM', weather.altitudeM),
  ].filter((figure) => figure !== false);
}

/** The air in one line, with its marks: "20 °C · 50% · 1013 hPa local · old reading". */
export function airSummary(weather: Reading, t: TFunction, format: Format, withAltitude = false): string {
  const marks = airMarks(weather, t);
  if (weather.kind === 'measured') {
    return [...measuredFigures(weather, t, format, withAltitude), ...marks].join(' · ');
  }
  const { airDensity, enteredAs } = weather;
  const figure = enteredAs === 'densityAltitudeM' ? densityAltitudeFromDensity : relativeFromDensity;
  const value = format.quantity(enteredAs, figure(airDensity));
  return [t(`air.values.${enteredAs}`, { value }), ...marks].join(' · ');
}

function originWords(weather: MeasuredReading, t: TFunction, format: Format): string[] {
  const { origins, stationName: name, stationDistanceKm } = weather;
  const station = () => {
    if (!name) return t('air.source.someStation');
    if (stationDistanceKm === null) return t('air.source.metar', { name });
    return t('air.source.station', { name, distance: format.quantity('distanceKm', stationDistanceKm) });
  };
  const quantities = ['temperatureC', 'humidityPct', 'pressureHpa'] as const;
  const sources = [...new Set(quantities.map((field) => origins[field]))].filter((it) => it !== 'assumed');
  return sources.map((origin) => {
    const source = origin === 'station' ? station() : t(`air.source.${origin}`);
    const fields = quantities.flatMap((field) =>
      origins[field] === origin ? t(`terms.field.${field}`) : [],
    );
    return sources.length === 1 ? source : `${source} (${fields.join(', ')})`;
  });
}

/** Where the air came from and when: "Brescia, 27 km away · 20 minutes ago". */
export function airSource(weather: Reading, now: string, t: TFunction, format: Format): string {
  const age = weather.observedAt ? [format.age(weather.observedAt, now)] : [];
  if (weather.kind === 'density') return [t('air.source.density'), ...age].join(' · ');
  const kept = (['humidityPct', 'pressureHpa'] as const).flatMap((field) => {
    const at = weather.keptFrom?.[field];
    return at ? t(`air.kept.${field}`, { time: format.time(at) }) : [];
  });
  return [...originWords(weather, t, format), ...age, ...kept].join(' · ');
}

/** Why a form gives no air, to stand beside whatever waits for it. Null when nothing is in the way. */
export function airBlocker(resolved: ResolvedAir, t: TFunction, format: Format): string | null {
  if (resolved.ok) return null;
  // A mistake is more pressing than a field that the user has not reached yet.
  const problem = resolved.problems.find(({ code }) => code !== 'missing') ?? resolved.problems[0];
  if (!problem) return null;
  if (problem.code === 'pressureDoubt') {
    const pressure = format.quantity('pressureHpa', problem.reading.pressureHpa);
    return t(`air.blocked.pressureDoubt.${problem.likelyKind ?? 'impossible'}`, { pressure });
  }
  if (!('field' in problem)) return t(`air.blocked.${problem.code}`);
  const { code, field } = problem;
  if (code === 'missing') return t(`air.blocked.missing.${field}`);
  const { min, max } = QUANTITY_RANGES[field];
  const reason = t(`input.${code}`, { min: format.bare(field, min), max: format.quantity(field, max) });
  return t('air.blocked.field', { label: t(`terms.field.${field}`), reason });
}
