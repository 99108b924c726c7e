import { stampAt } from '../facts/stamps';
import { fingerprint } from '../fingerprint';
import type { Advised } from '../records/basis';
import { type Engine, NO_ENGINE_DETAILS } from '../records/engine';
import type { Fuel } from '../records/fuel';
import { isSameType } from '../records/pick';
import { allFrom, type Reading } from '../records/reading';
import { localTime, NO_RUN_DETAILS, type Run } from '../records/run';
import type { StoredSetup } from '../records/setup';
import type { EngineType, FuelFigures, Tune } from '../records/tune';
import { remembering } from '../text/remembering';
import type { Engine1, Kart1, Origin1, Run1, Setup1, Tune1, Weather1 } from './schemas';

/** The same on every device that upgrades the same data, so that a merge doubles nothing. */
export const idFrom = (kind: string, ...content: unknown[]) =>
  `${kind}-${fingerprint(JSON.stringify(content))}`;

export const engineIdOf = remembering((kartId: string) => idFrom('engine', kartId));
const fuelIdOf = remembering((density: number) => remembering((oil: number) => idFrom('fuel', density, oil)));

/** Format 1 knew no devices. What has no time is older than any later change. */
export const stampOf = (at: string | null, laterByMs = 0) =>
  stampAt((at ? Date.parse(at) : 0) + laterByMs, 'v1');

export const upgradeType = ({ engineId, evo, restrictor }: Engine1): EngineType => ({
  presetId: engineId,
  evo,
  restrictor,
});

export const isSameEngine = (a: Engine1, b: Engine1) => isSameType(upgradeType(a), upgradeType(b));

export function upgradeFuel({ fuelDensity, oilPercent }: Pick<Tune1, 'fuelDensity' | 'oilPercent'>): Fuel {
  return {
    id: fuelIdOf(fuelDensity)(oilPercent),
    name: '',
    fuelDensity,
    oilPercent,
    ethanolPercent: null,
  };
}

export function upgradeWeather({ source, ...weather }: Weather1): Reading {
  return weather.kind === 'density'
    ? Object.assign(weather, { enteredAs: 'relativeAirDensityPct' } as const)
    : Object.assign(weather, { origins: allFrom(source === 'manual' ? 'typed' : 'station') });
}

export type FuelledTune = Tune & { fuelId: string };

/** Spelt out, since it runs for every record and spreading objects costs several times as much. */
export const upgradeTune = (tune: Tune1): FuelledTune => ({
  presetId: tune.engineId,
  evo: tune.evo,
  restrictor: tune.restrictor,
  fuelDensity: tune.fuelDensity,
  oilPercent: tune.oilPercent,
  ethanolPercent: null,
  fuelId: upgradeFuel(tune).id,
  mainJet: tune.mainJet,
  idleJet: tune.idleJet,
  needle: tune.needle,
  clip: tune.clip,
  atomizer: tune.atomizer,
  airScrewTurns: tune.airScrewTurns,
  floatWeight: tune.floatWeight,
  weather: upgradeWeather(tune.weather),
});

/** A confirmation was no advice, and advice for another engine had stopped counting. */
export function upgradeOrigin(origin: Origin1 | null, engine: Engine1): Advised | null {
  if (!origin || origin.kind === 'confirmed' || !isSameEngine(origin.tune, engine)) return null;
  const { kind, name, recommended: jetting, law, modelVersion } = origin;
  const basis = {
    kind: kind === 'target' ? ('estimate' as const) : kind,
    name,
    tune: { ...upgradeTune(origin.tune), ...(kind === 'baseline' && { fuelId: null }) },
    edits: origin.edits.map(({ parts, tune }) => ({ parts, tune: upgradeTune(tune) })),
  };
  return { basis, jetting, law, modelVersion };
}

export function upgradeSetup(setup: Setup1): StoredSetup & FuelFigures {
  const { id, name, trackId, lapTimeS, maxSpeedKmh, kartId, hidden, parentId, createdAt } = setup;
  const details = { trackId, lapTimeS, maxSpeedKmh, kartId, hidden, parentId, createdAt };
  return { id, name, ...upgradeTune(setup), advised: upgradeOrigin(setup.origin, setup), ...details };
}

/** Format 1 showed every run in the device's own time zone, and that is kept. */
export const upgradeRun = (run: Run1): Run => ({
  id: run.id,
  engineId: engineIdOf(run.kartId),
  kartId: run.kartId,
  trackId: run.trackId,
  at: run.at,
  utcOffsetMin: localTime(run.at).utcOffsetMin,
  entered: stampOf(run.at),
  ...NO_RUN_DETAILS,
  ...upgradeTune(run.tune),
  verdict: run.verdict,
  wet: run.wet,
  lapTimeS: run.lapTimeS,
  maxSpeedKmh: run.maxSpeedKmh,
  peakRpm: run.peakRpm,
  exhaustTempC: run.exhaustTempC,
  waterTempC: run.waterTempC,
  plugColour: run.plugColour,
  note: run.note,
});

export const engineOf = (kart: Engine1 & Pick<Kart1, 'id' | 'createdAt'>): Engine => ({
  ...NO_ENGINE_DETAILS,
  ...upgradeType(kart),
  id: engineIdOf(kart.id),
  createdAt: kart.createdAt,
});
