import { richnessFloor } from '../learning/floor';
import type { Model } from '../model';
import type { Run } from '../records/kart';
import { isSameEngine } from '../records/pick';
import type { Engine, Tune } from '../records/tune';
import type { Request } from './recommend';
import { adaptSource, chooseSource, type Source, type SourceSetup, type Trusted } from './source';

/** Everything stored that bears on advice. `runs` are the kart's, newest first. */
export type Known = Trusted & { runs: readonly Run[] };

/** What a kart's fitting and verdicts say holds only for its own engine and carburetor. */
const kartOf = (engine: Engine, { kart }: Known) => (kart && isSameEngine(kart, engine) ? kart : null);

function floorFor(engine: Engine, known: Known, model: Model): number | null {
  const kart = kartOf(engine, known);
  return kart && richnessFloor(known.runs, kart.target !== null, model);
}

const conditionsIn = ({ weather, fuelDensity, oilPercent }: Tune) => ({ weather, fuelDensity, oilPercent });

/**
 * The request for an engine as it stands: its best source, and its kart's fitted parts, fuel and verdicts.
 * The board, the jet chart and the wizard all start from this and put in today's air, so they agree.
 */
export function engineRequest(engine: Engine, known: Known, model: Model): Request {
  const source = chooseSource(engine, known, model);
  const inKart = kartOf(engine, known)?.fitted?.tune;
  const fitted = inKart && isSameEngine(inKart, engine) ? inKart : null;
  return {
    source,
    fitted,
    ...conditionsIn(fitted ?? source.tune),
    minRichness: floorFor(engine, known, model),
  };
}

/** The same for one setup that is to be adapted or charted. */
export function setupRequest(setup: SourceSetup, known: Known, model: Model): Request {
  return {
    source: adaptSource(setup, known),
    ...conditionsIn(setup),
    minRichness: floorFor(setup, known, model),
  };
}

/** A setup saved in made-up air says nothing of a real engine, nor does any advice worked out from it. */
export const restsOnSample = ({ snapshot }: Source) => snapshot.tune.weather.caveats.includes('sample');
