import * as v from 'valibot';
import { IdSchema, InstantSchema, NameSchema, NoteTextSchema, ranged, whole } from './ranges';
import { EngineTypeSchema, LAWS, TuneSchema } from './tune';

/** What is in the carburetor, and the air in which it went in. */
export const FittingSchema = v.object({ tune: TuneSchema, at: InstantSchema });
export type Fitting = v.InferOutput<typeof FittingSchema>;

/** A learned full-throttle richness index that the user has accepted. */
export const TargetSchema = v.object({
  richness: v.pipe(v.number(), v.minValue(0.1), v.maxValue(10)),
  /** An index means something only under its law; the last run's air carries it to the other law. */
  law: v.picklist(LAWS),
  lastRun: TuneSchema,
  acceptedAt: InstantSchema,
});
export type Target = v.InferOutput<typeof TargetSchema>;

/** One physical engine and carburetor. */
export const KartSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  ...EngineTypeSchema.entries,
  knownGoodSetupId: v.nullable(IdSchema),
  fitted: v.nullable(FittingSchema),
  target: v.nullable(TargetSchema),
  createdAt: InstantSchema,
});
export type Kart = v.InferOutput<typeof KartSchema>;

export const VERDICTS = ['lean', 'right', 'rich'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const PLUG_COLOURS = ['white', 'tan', 'brown', 'black', 'oily'] as const;

export const RunSchema = v.object({
  id: IdSchema,
  kartId: IdSchema,
  trackId: v.nullable(IdSchema),
  at: InstantSchema,
  tune: TuneSchema,
  verdict: v.picklist(VERDICTS),
  wet: v.boolean(),
  lapTimeS: v.nullable(ranged('lapTimeS')),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
  peakRpm: v.nullable(whole('peakRpm')),
  exhaustTempC: v.nullable(ranged('exhaustTempC')),
  waterTempC: v.nullable(ranged('waterTempC')),
  plugColour: v.nullable(v.picklist(PLUG_COLOURS)),
  note: NoteTextSchema,
});
export type Run = v.InferOutput<typeof RunSchema>;

export const NO_RUN_DETAILS = {
  lapTimeS: null,
  maxSpeedKmh: null,
  peakRpm: null,
  exhaustTempC: null,
  waterTempC: null,
  plugColour: null,
  note: '',
};
