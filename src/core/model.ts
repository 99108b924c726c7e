import { STANDARD_PRESSURE_HPA } from './air/pressure';
import type { PartKind, Rules } from './records/parts';
import { allFrom, type Reading } from './records/reading';
import type { EngineType, Family, Jetting, Law, PresetId, Restrictor, Tune } from './records/tune';

/** Stamped on each recommendation. Raise it when the same input would give another answer. */
export const MODEL_VERSION = 2;

/** No baseline is official. A `weak` one rests on less than the others and gets a stronger notice. */
export type PresetStatus = 'estimate' | 'weak';

export type Baseline = { jetting: Jetting; status: PresetStatus };

export type Preset = {
  family: Family;
  /** Makers' names, the same in every language. */
  brand: string;
  name: string;
  /** Empty where the engine takes none; otherwise one is required. */
  restrictors: readonly Restrictor[];
  oilPercent: number;
  /** Null where no Evo version exists. */
  evo: Baseline | null;
  nonEvo: Baseline;
};

export type Needle = {
  /** Corners of the outline, from the tip up to where the straight shank begins. */
  outline: readonly { fromTipMm: number; diameterMm: number }[];
  grooves: number;
  groovePitchMm: number;
};

/** Whether each listed part is at hand. A part that is not listed was typed by the user, who has it. */
export type Stock = Record<PartKind, ReadonlyMap<string, boolean>>;

/** The bundled figures and the user's settings that every sum needs. `buildModel` in the catalogue makes one. */
export type Model = {
  law: Law;
  presets: Record<PresetId, Preset>;
  needles: ReadonlyMap<string, Needle>;
  stock: Record<Family, Stock>;
  /** How many there are of each main jet that has been counted, fitted ones included. */
  jetCounts: Record<Family, ReadonlyMap<number, number>>;
  rules: Rules;
  /** The team's own allowance for rain, in jet sizes. */
  wetJets: number;
};

const BASELINE_FUEL_DENSITY = 0.75;

/** The standard day, whose air weighs 1.225 kg/m³. */
const BASELINE_WEATHER: Reading = {
  kind: 'measured',
  temperatureC: 15,
  humidityPct: 0,
  pressureHpa: STANDARD_PRESSURE_HPA,
  pressureKind: 'local',
  altitudeM: 0,
  origins: allFrom('typed'),
  stationName: null,
  stationDistanceKm: null,
  observedAt: null,
  caveats: [],
};

export function baselineOf({ presetId, evo }: EngineType, model: Model): Baseline {
  const preset = model.presets[presetId];
  return evo && preset.evo ? preset.evo : preset.nonEvo;
}

/** The engine's starting point, whose richness index is 1 at every throttle opening. */
export function baselineTune(engine: EngineType, model: Model): Tune {
  return {
    presetId: engine.presetId,
    evo: engine.evo,
    restrictor: engine.restrictor,
    fuelDensity: BASELINE_FUEL_DENSITY,
    oilPercent: model.presets[engine.presetId].oilPercent,
    ethanolPercent: null,
    fuelId: null,
    ...baselineOf(engine, model).jetting,
    weather: BASELINE_WEATHER,
  };
}
