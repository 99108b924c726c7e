import * as v from 'valibot';

/** What each stored number may be, in its storage unit. Forms, readers and backups all check these. */
export const RANGES = {
  temperatureC: { min: -20, max: 50 },
  dewPointC: { min: -60, max: 50 },
  humidityPct: { min: 0, max: 100 },
  /** Applies to the sea-level equivalent, so 745 hPa read at 2,600 m is valid. */
  seaLevelPressureHpa: { min: 850, max: 1085 },
  /** Either kind of pressure: the sea-level range carried to the highest and lowest altitude. */
  pressureHpa: { min: 505, max: 1098 },
  altitudeM: { min: -100, max: 4000 },
  airDensity: { min: 0.6, max: 1.52 },
  fuelDensity: { min: 0.7, max: 0.78 },
  oilPercent: { min: 0, max: 5 },
  ethanolPercent: { min: 0, max: 30 },
  mainJet: { min: 100, max: 200 },
  idleJet: { min: 20, max: 90 },
  clip: { min: 1, max: 5 },
  airScrewTurns: { min: 0, max: 4 },
  floatWeight: { min: 2, max: 15 },
  lengthM: { min: 300, max: 6000 },
  lapTimeS: { min: 0.001, max: 3600 },
  maxSpeedKmh: { min: 0.1, max: 400 },
  peakRpm: { min: 1000, max: 25000 },
  exhaustTempC: { min: 100, max: 1000 },
  waterTempC: { min: 0, max: 130 },
} as const;

export type RangedField = keyof typeof RANGES;

export const TEXT_LIMITS = { name: 120, part: 20, note: 10_000 } as const;

// One check each, where a pipe would take three: a season's file holds half a million numbers.
export const between = (min: number, max: number) =>
  v.custom<number>((value) => typeof value === 'number' && value >= min && value <= max);

export const wholeBetween = (min: number, max: number) =>
  v.custom<number>((value) => typeof value === 'number' && value >= min && value <= max && value % 1 === 0);

export const ranged = (field: RangedField) => between(RANGES[field].min, RANGES[field].max);

export const whole = (field: RangedField) => wholeBetween(RANGES[field].min, RANGES[field].max);

export const IdSchema = v.pipe(v.string(), v.regex(/^[\w.:-]{1,64}$/));

/** An instant as `Date.toISOString` writes it, so text order is time order. */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** JSON has no infinity: it would be stored as null. */
export const FiniteSchema = v.pipe(v.number(), v.finite());

export const NameSchema = v.pipe(v.string(), v.maxLength(TEXT_LIMITS.name));

export const NoteTextSchema = v.pipe(v.string(), v.maxLength(TEXT_LIMITS.note));
