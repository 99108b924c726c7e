import * as v from 'valibot';
import { PART_KINDS, RulesSchema } from '../records/parts';
import { LANGUAGES, THEMES, UNIT_SYSTEMS } from '../records/preferences';
import {
  between,
  FiniteSchema as finite,
  IdSchema as id,
  InstantSchema as instant,
  NameSchema as name,
  ranged,
  NoteTextSchema as text,
  whole,
} from '../records/ranges';
import { PRESSURE_KINDS } from '../records/reading';
import { PLUG_COLOURS, VERDICTS } from '../records/run';
import { BANDS, FAMILIES, LAWS, PRESET_IDS, PartNameSchema as part, RESTRICTORS } from '../records/tune';

/* The shapes that release 0.1 stored. Users hold files of them, so they never change. */

const link = v.nullable(id);
const law = v.picklist(LAWS);
const pressureKind = v.picklist(PRESSURE_KINDS);
const lap = { lapTimeS: v.nullable(ranged('lapTimeS')), maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')) };

export const Provenance1 = v.object({
  source: v.picklist(['manual', 'station', 'metar']),
  stationName: v.nullable(name),
  stationDistanceKm: v.nullable(v.pipe(finite, v.minValue(0))),
  observedAt: v.nullable(instant),
  caveats: v.array(v.picklist(['stale', 'sample', 'distant'])),
});

const Weather1 = v.variant('kind', [
  v.object({
    kind: v.literal('measured'),
    temperatureC: ranged('temperatureC'),
    humidityPct: ranged('humidityPct'),
    pressureHpa: ranged('pressureHpa'),
    pressureKind,
    altitudeM: ranged('altitudeM'),
    ...Provenance1.entries,
  }),
  v.object({ kind: v.literal('density'), airDensity: ranged('airDensity'), ...Provenance1.entries }),
]);
export type Weather1 = v.InferOutput<typeof Weather1>;

/** `engineId` named the preset. */
export const Engine1 = v.object({
  engineId: v.picklist(PRESET_IDS),
  evo: v.boolean(),
  restrictor: v.nullable(v.picklist(RESTRICTORS)),
});
export type Engine1 = v.InferOutput<typeof Engine1>;

const Jetting1 = v.object({
  mainJet: whole('mainJet'),
  idleJet: whole('idleJet'),
  needle: part,
  clip: whole('clip'),
  atomizer: part,
  airScrewTurns: ranged('airScrewTurns'),
  floatWeight: ranged('floatWeight'),
});

export const Tune1 = v.object({
  ...Engine1.entries,
  fuelDensity: ranged('fuelDensity'),
  oilPercent: ranged('oilPercent'),
  ...Jetting1.entries,
  weather: Weather1,
});
export type Tune1 = v.InferOutput<typeof Tune1>;

/** What advice started from or, as `confirmed`, a setup's own values when it was made the reference or known-good. */
export const Origin1 = v.object({
  kind: v.picklist(['setup', 'target', 'knownGood', 'reference', 'baseline', 'confirmed']),
  name,
  tune: v.object({ ...Tune1.entries, mainJet: between(10, 1000) }),
  edits: v.pipe(v.array(v.object({ parts: v.array(v.keyof(Jetting1)), tune: Tune1 })), v.maxLength(7)),
  recommended: Jetting1,
  law,
  modelVersion: finite,
});
export type Origin1 = v.InferOutput<typeof Origin1>;

const fitting = { tune: Tune1, at: instant };

export const LISTS_1 = {
  tracks: v.object({
    id,
    name,
    lengthM: v.nullable(ranged('lengthM')),
    altitudeM: v.nullable(ranged('altitudeM')),
    pressureKind: v.nullable(pressureKind),
    lastWeather: v.nullable(Weather1),
  }),
  karts: v.object({
    id,
    name,
    ...Engine1.entries,
    knownGoodSetupId: link,
    fitted: v.nullable(v.object(fitting)),
    /** An accepted estimate, as an index against the preset's baseline. */
    target: v.nullable(v.object({ richness: between(0.1, 10), law, lastRun: Tune1, acceptedAt: instant })),
    createdAt: instant,
  }),
  setups: v.object({
    id,
    name,
    ...Tune1.entries,
    trackId: link,
    ...lap,
    kartId: link,
    isReference: v.boolean(),
    hidden: v.boolean(),
    source: v.picklist(['manual', 'recommended']),
    origin: v.nullable(Origin1),
    parentId: link,
    createdAt: instant,
    updatedAt: instant,
  }),
  notes: v.object({ id, setupId: id, text, createdAt: instant }),
  changes: v.object({
    id,
    setupId: id,
    field: v.string(),
    oldValue: v.string(),
    newValue: v.string(),
    richnessDelta: finite,
    band: v.picklist(BANDS),
    referenceDeltaBefore: v.nullable(finite),
    referenceDeltaAfter: v.nullable(finite),
    at: instant,
  }),
  runs: v.object({
    id,
    kartId: id,
    trackId: link,
    at: instant,
    tune: Tune1,
    verdict: v.picklist(VERDICTS),
    wet: v.boolean(),
    ...lap,
    peakRpm: v.nullable(whole('peakRpm')),
    exhaustTempC: v.nullable(ranged('exhaustTempC')),
    waterTempC: v.nullable(ranged('waterTempC')),
    plugColour: v.nullable(v.picklist(PLUG_COLOURS)),
    note: text,
  }),
};
export const LIST_NAMES_1 = v.keyof(v.object(LISTS_1)).options;
export type List1 = keyof typeof LISTS_1;

type Item1<Name extends List1> = v.InferOutput<(typeof LISTS_1)[Name]>;
export type Track1 = Item1<'tracks'>;
export type Kart1 = Item1<'karts'>;
export type Setup1 = Item1<'setups'>;
export type Run1 = Item1<'runs'>;

/** A database held these in columns of their own, and the rest of a record as JSON. */
export const LINKS_1 = [
  { from: 'karts', key: 'knownGoodSetupId', to: 'setups' },
  { from: 'setups', key: 'trackId', to: 'tracks' },
  { from: 'setups', key: 'kartId', to: 'karts' },
  { from: 'setups', key: 'parentId', to: 'setups' },
  { from: 'notes', key: 'setupId', to: 'setups' },
  { from: 'changes', key: 'setupId', to: 'setups' },
  { from: 'runs', key: 'kartId', to: 'karts' },
  { from: 'runs', key: 'trackId', to: 'tracks' },
] as const;

export const Settings1 = v.object({
  preferences: v.optional(
    v.object({
      language: v.nullable(v.picklist(LANGUAGES)),
      theme: v.picklist(THEMES),
      units: v.picklist(UNIT_SYSTEMS),
      defaultEngineId: v.nullable(Engine1.entries.engineId),
      law,
    }),
    { language: null, theme: 'system', units: 'metric', defaultEngineId: null, law: 'venturi' },
  ),
  parts: v.optional(
    v.array(
      v.object({
        family: v.picklist(FAMILIES),
        kind: v.picklist(PART_KINDS),
        value: part,
        available: v.boolean(),
      }),
    ),
    [],
  ),
  /** Null while the bundled lists applied. */
  rules: v.nullish(RulesSchema, null),
  boardAir: v.nullish(v.object({ weather: Weather1, trackId: link, at: instant }), null),
  /** What was fitted while there was no kart. It held only while `setupId` was the reference. */
  referenceFitting: v.nullish(v.object({ ...fitting, setupId: id }), null),
  wetSince: v.nullish(instant, null),
});
export type Settings1 = v.InferOutput<typeof Settings1>;

/** A whole database's contents, or a backup's. */
export type Data1 = { settings: Settings1 } & { [Name in List1]: Item1<Name>[] };

/** Each of `lists` must have passed its schema. */
export const data1From = (settings: Settings1, lists: Iterable<[string, unknown[]]>) =>
  ({ settings, ...Object.fromEntries(lists) }) as Data1;
