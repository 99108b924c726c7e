import { airDensityOf } from '../air/density';
import type { Model } from '../model';
import type { Change } from '../records/setup';
import { type Band, JETTING_FIELDS, type Tune } from '../records/tune';
import { bandDeltas, type PerBand } from './curve';
import { richnessDelta } from './richness';

const TUNE_FIELDS = [
  'presetId',
  'evo',
  'restrictor',
  'fuelDensity',
  'oilPercent',
  'ethanolPercent',
  ...JETTING_FIELDS,
] as const;
const AIR_FIELDS = ['temperatureC', 'humidityPct', 'pressureHpa', 'pressureKind', 'altitudeM'] as const;

/** `airDensity` stands for the whole reading when either side is a bare density. */
const MIXTURE_FIELDS = [...TUNE_FIELDS, ...AIR_FIELDS, 'airDensity'] as const;
/** Logged too, though they enter no sum. */
export const DETAIL_FIELDS = ['name', 'track', 'fuel', 'lapTimeS', 'maxSpeedKmh'] as const;
type DetailField = (typeof DETAIL_FIELDS)[number];

export const LOGGED_FIELDS = [...MIXTURE_FIELDS, ...DETAIL_FIELDS] as const;
export type LoggedField = (typeof LOGGED_FIELDS)[number];

export type ChangeEntry = Omit<Change, 'id' | 'setupId' | 'at'> & { field: LoggedField };

type Value = string | number | boolean | null;
type Step = { field: LoggedField; oldValue: Value; newValue: Value; apply(tune: Tune): Tune };

function airSteps({ weather: before }: Tune, { weather: after }: Tune): Step[] {
  if (before.kind === 'measured' && after.kind === 'measured') {
    return AIR_FIELDS.map((field) => ({
      field,
      oldValue: before[field],
      newValue: after[field],
      apply: (tune) => ({ ...tune, weather: { ...tune.weather, [field]: after[field] } }),
    }));
  }
  const [oldValue, newValue] = [airDensityOf(before), airDensityOf(after)];
  return [{ field: 'airDensity', oldValue, newValue, apply: (tune) => ({ ...tune, weather: after }) }];
}

/** Air and fuel move every band alike, give or take rounding; those are told at full throttle. */
function bandMovedMost(deltas: PerBand): Band {
  const beats = (band: Band, best: Band) => Math.abs(deltas[band]) > Math.abs(deltas[best]) + 1e-9;
  const upper = beats('mid', 'high') ? 'mid' : 'high';
  return beats('low', upper) ? 'low' : upper;
}

export type Details = Record<DetailField, Value>;

export const detailChanges = (before: Details, after: Details): ChangeEntry[] =>
  DETAIL_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    field,
    oldValue: String(before[field] ?? ''),
    newValue: String(after[field] ?? ''),
    richnessDelta: 0,
    band: 'high',
    referenceDeltaBefore: null,
    referenceDeltaAfter: null,
  }));

/** One log entry for each edited field. They are applied in turn, so each shows its own effect. */
export function changesBetween(
  before: Tune,
  after: Tune,
  reference: Tune | null,
  model: Model,
): ChangeEntry[] {
  const tuneSteps = TUNE_FIELDS.map(
    (field): Step => ({
      field,
      oldValue: before[field],
      newValue: after[field],
      apply: (tune) => ({ ...tune, [field]: after[field] }),
    }),
  );
  const entries: ChangeEntry[] = [];
  let current = before;
  for (const { field, oldValue, newValue, apply } of [...tuneSteps, ...airSteps(before, after)]) {
    if (oldValue === newValue) continue;
    const next = apply(current);
    const deltas = bandDeltas(next, current, model);
    const band = bandMovedMost(deltas);
    entries.push({
      field,
      oldValue: String(oldValue ?? ''),
      newValue: String(newValue ?? ''),
      richnessDelta: deltas[band],
      band,
      referenceDeltaBefore: reference && richnessDelta(current, reference, model),
      referenceDeltaAfter: reference && richnessDelta(next, reference, model),
    });
    current = next;
  }
  return entries;
}
