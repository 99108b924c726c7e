import type { Model } from '../model';
import { availableMainJets } from '../parts/choices';
import { RANGES } from '../records/ranges';
import type { Band, Tune } from '../records/tune';
import { groovesOf } from './needle';

/** What is wrong in a band. Each place on the track is one band, and each band has one part to try first. */
export const FAULTS = ['lean', 'rich'] as const;
export type Fault = (typeof FAULTS)[number];

export type Trial = { part: 'airScrewTurns' | 'clip' | 'mainJet'; to: number };

const SCREW_TURNS = 0.5;
/** A lean engine is in danger and a rich one only slow, so the step toward rich is the bolder. */
const JET_STEP = { lean: 3, rich: 2 };
/** The usual sizes lie up to three apart. A wider gap is not jumped toward lean. */
const WIDEST_LEAN_STEP = 3;

function trialJet(tune: Tune, fault: Fault, model: Model): number | undefined {
  const jets = availableMainJets(tune, model);
  if (fault === 'lean') return jets.find((jet) => jet >= tune.mainJet + JET_STEP.lean);
  const within = (sizes: number) => jets.find((jet) => jet >= tune.mainJet - sizes && jet < tune.mainJet);
  return within(JET_STEP.rich) ?? within(WIDEST_LEAN_STEP);
}

/** The first change to try. Null when that part has no further step, so another part has to be swapped. */
export function trialFor(tune: Tune, band: Band, fault: Fault, model: Model): Trial | null {
  const richer = fault === 'lean' ? 1 : -1;
  if (band === 'high') {
    const to = trialJet(tune, fault, model);
    return to === undefined ? null : { part: 'mainJet', to };
  }
  if (band === 'mid') {
    const to = tune.clip + richer;
    return to >= RANGES.clip.min && to <= groovesOf(tune.needle, model) ? { part: 'clip', to } : null;
  }
  const to = tune.airScrewTurns - richer * SCREW_TURNS;
  return to > RANGES.airScrewTurns.min && to <= RANGES.airScrewTurns.max
    ? { part: 'airScrewTurns', to }
    : null;
}
