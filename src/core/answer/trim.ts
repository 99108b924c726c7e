import { airDensityOf } from '../air/density';
import { AIR_SCREW_PER_TURN, bandDeltas, closedThrottleRichness } from '../mixture/curve';
import { groovesOf } from '../mixture/needle';
import type { Model } from '../model';
import { RANGES } from '../records/ranges';
import type { Tune } from '../records/tune';

const DENSITY_PER_CLIP = 0.06;
const MAX_MID_LEAN_PCT = 2;

/** The screw's effect is an estimate, so it is moved little and kept where it still has authority. */
const SCREW = { stepTurns: 0.25, maxSteps: 2, minTurns: 0.75, maxTurns: 3 };

/** Toward zero, but 1.20 − 1.14 counts as a whole 0.06 although floating point makes it slightly less. */
const wholeSteps = (steps: number) => Math.trunc(steps * (1 + 1e-9));

/** One groove for each whole 0.06 kg/m³, without a lean step that takes the mid band over 2% lean. */
export function chooseClip(basis: Tune, today: Tune, model: Model): number {
  const steps = wholeSteps((airDensityOf(today.weather) - airDensityOf(basis.weather)) / DENSITY_PER_CLIP);
  let clip = Math.max(RANGES.clip.min, Math.min(groovesOf(today.needle, model), today.clip + steps));
  while (clip < today.clip && bandDeltas({ ...today, clip }, basis, model).mid < -MAX_MID_LEAN_PCT) clip += 1;
  return clip;
}

/** Whole quarter turns toward the basis's mixture at closed throttle. */
export function chooseAirScrew(basis: Tune, today: Tune, model: Model): number {
  const excess = closedThrottleRichness(today, model) / closedThrottleRichness(basis, model);
  const wanted = wholeSteps(Math.log(excess) / Math.log(AIR_SCREW_PER_TURN) / SCREW.stepTurns);
  for (let steps = Math.min(Math.abs(wanted), SCREW.maxSteps); steps > 0; steps -= 1) {
    const turns = today.airScrewTurns + Math.sign(wanted) * steps * SCREW.stepTurns;
    if (turns >= SCREW.minTurns && turns <= SCREW.maxTurns) return Number(turns.toFixed(3));
  }
  return today.airScrewTurns;
}

/** The tune with the richer clip and the richer air screw of the two. */
export function withRicherTrim(tune: Tune, other: Tune): Tune {
  const clip = Math.max(tune.clip, other.clip);
  const airScrewTurns = Math.min(tune.airScrewTurns, other.airScrewTurns);
  return clip === tune.clip && airScrewTurns === tune.airScrewTurns ? tune : { ...tune, clip, airScrewTurns };
}
