import * as v from 'valibot';
import { StampSchema } from '../facts/stamps';
import { between, IdSchema, InstantSchema, NameSchema, NoteTextSchema, ranged, whole } from './ranges';
import { ReadingSchema } from './reading';
import { type FuelFigures, StoredTuneSchema } from './tune';

export const VERDICTS = ['lean', 'right', 'rich'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const PLUG_COLOURS = ['white', 'tan', 'brown', 'black', 'oily'] as const;
export const OUTINGS = ['practice', 'qualifying', 'heat', 'final'] as const;

/** This engine ran with this jetting and fuel in this air, at this local time. */
export const RunSchema = v.object({
  id: IdSchema,
  engineId: IdSchema,
  /** The kart that the engine was in. */
  kartId: v.nullable(IdSchema),
  trackId: v.nullable(IdSchema),
  at: InstantSchema,
  /** How far the local time was ahead of UTC. */
  utcOffsetMin: between(-24 * 60, 24 * 60),
  /** Orders runs by when they were entered, which no wrong clock can upset. */
  entered: StampSchema,
  ...StoredTuneSchema.entries,
  weather: v.nullable(ReadingSchema),
  verdict: v.nullable(v.picklist(VERDICTS)),
  /** Its figures raised the question whether it was lean, and the user said no. */
  notLean: v.boolean(),
  wet: v.boolean(),
  outing: v.nullable(v.picklist(OUTINGS)),
  /** The best lap. */
  lapTimeS: v.nullable(ranged('lapTimeS')),
  /** Each full lap, where a logger gave them. */
  lapTimesS: v.pipe(v.array(ranged('lapTimeS')), v.maxLength(5000)),
  durationS: v.nullable(between(0, 48 * 3600)),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
  peakRpm: v.nullable(whole('peakRpm')),
  exhaustTempC: v.nullable(ranged('exhaustTempC')),
  waterTempC: v.nullable(ranged('waterTempC')),
  /** The content id of the logger's file that gave the figures. */
  loggerFile: v.nullish(IdSchema, null),
  plugColour: v.nullable(v.picklist(PLUG_COLOURS)),
  gearing: NameSchema,
  tyres: NameSchema,
  note: NoteTextSchema,
});
export type StoredRun = v.InferOutput<typeof RunSchema>;
export type Run = StoredRun & FuelFigures;

export const NO_RUN_DETAILS = {
  verdict: null,
  notLean: false,
  wet: false,
  outing: null,
  lapTimeS: null,
  lapTimesS: [],
  durationS: null,
  maxSpeedKmh: null,
  peakRpm: null,
  exhaustTempC: null,
  waterTempC: null,
  loggerFile: null,
  plugColour: null,
  gearing: '',
  tyres: '',
  note: '',
} satisfies Partial<StoredRun>;

/** An instant, with the offset that this device's time zone had then. */
export const localTime = (at: string) => ({ at, utcOffsetMin: 0 - new Date(at).getTimezoneOffset() });
