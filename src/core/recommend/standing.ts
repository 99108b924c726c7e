import type { Judged } from '../learning/estimate';
import { richnessLimits } from '../learning/floor';
import type { Model } from '../model';
import { isSameType } from '../records/pick';
import { isSample } from '../records/reading';
import type { EngineType, Tune } from '../records/tune';
import type { Request } from './recommend';
import { adaptSource, chooseSource, type Source, type SourceSetup, type Trusted, targetsOf } from './source';

/** Everything stored that bears on advice. `runs` are the kart's, newest first. */
export type Known = Trusted & {
  runs: readonly Judged[];
  /** What a board with no karts last recorded as fitted. */
  inReference?: Tune | null;
};

/** What a kart's fitting and verdicts say holds only for its own engine and carburetor. */
const kartOf = (engine: EngineType, { kart }: Known) => (kart && isSameType(kart, engine) ? kart : null);

function limitsFor(
  engine: EngineType,
  known: Known,
  model: Model,
): Pick<Request, 'minRichness' | 'leanMark'> {
  const kart = kartOf(engine, known);
  return kart ? richnessLimits(known.runs, kart.target !== null, model) : {};
}

function fittedIn(engine: EngineType, known: Known): Tune | null {
  const tune = kartOf(engine, known)?.fitted?.tune;
  return tune && isSameType(tune, engine) ? tune : null;
}

const fittedInReference = (engine: EngineType, { kart, inReference }: Known) =>
  !kart && inReference && isSameType(inReference, engine) ? inReference : null;

const conditionsIn = ({ weather, fuelDensity, oilPercent }: Tune) => ({ weather, fuelDensity, oilPercent });

/**
 * The request for an engine as it stands: its best source, and its kart's fitted parts, fuel and verdicts.
 * The board, the jet chart and the wizard all start from this and put in today's air, so they agree.
 */
export function engineRequest(engine: EngineType, known: Known, model: Model): Request {
  const source = chooseSource(engine, known, model);
  const fitted = fittedIn(engine, known);
  return {
    source,
    fitted: fitted ?? fittedInReference(engine, known),
    ...conditionsIn(fitted ?? source.tune),
    ...limitsFor(engine, known, model),
  };
}

/**
 * The same for one setup that is to be adapted or charted. A kart's known-good setup stands for the kart.
 * Any other keeps its own mixture, on the kart's fuel and within what its runs have shown.
 */
export function setupRequest(setup: SourceSetup, known: Known, model: Model): Request {
  const { weather } = setup;
  if (setup.id && setup.id === kartOf(setup, known)?.knownGoodSetupId)
    return { ...engineRequest(setup, known, model), weather };
  const source = adaptSource(setup, known);
  return {
    source: { ...source, alsoAgainst: [...source.alsoAgainst, ...targetsOf(setup, known, model)] },
    fitted: setup.id === known.reference?.id ? fittedInReference(setup, known) : null,
    ...conditionsIn(fittedIn(setup, known) ?? setup),
    weather,
    ...limitsFor(setup, known, model),
  };
}

/** A setup saved in made-up air says nothing of a real engine, nor does any advice worked out from it. */
export const restsOnSample = ({ snapshot }: Source) => isSample(snapshot.tune.weather);
