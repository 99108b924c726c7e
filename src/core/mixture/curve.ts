import { baselineTune, type Model } from '../model';
import type { Band, Tune } from '../records/tune';
import { needleGap } from './needle';
import { remembered } from './remembered';
import { conditionsOf, conditionsRatio, percentOf } from './richness';

/** Throttle openings, in %. */
export const BAND_RANGES: Record<Band, { from: number; to: number }> = {
  low: { from: 0, to: 25 },
  mid: { from: 25, to: 75 },
  high: { from: 75, to: 100 },
};

/** Estimates: no source measures these four. The gap's makes one clip worth 1–2% at half throttle. */
export const AIR_SCREW_PER_TURN = 1.04;
const FLOAT_PER_GRAM = 1.01;
const IDLE_JET_DAMPING = 0.25;
const GAP_DAMPING = 0.25;

const STEP_PCT = 2.5;

function smoothStep(value: number, from: number, to: number): number {
  const along = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return along * along * (3 - 2 * along);
}

/** A throttle opening with each circuit's weight there, from 0 to 1. */
type Sample = { throttlePct: number; idle: number; needle: number; main: number };

function sampleAt(throttlePct: number): Sample {
  const { low, mid } = BAND_RANGES;
  const centre = (mid.from + mid.to) / 2;
  return {
    throttlePct,
    idle: 1 - smoothStep(throttlePct, low.from, low.to),
    needle: smoothStep(throttlePct, mid.from, centre) - smoothStep(throttlePct, centre, mid.to),
    main: smoothStep(throttlePct, 0, mid.to),
  };
}

const SAMPLES = Array.from({ length: 100 / STEP_PCT + 1 }, (_, step) => sampleAt(step * STEP_PCT));

const gapCurves = remembered(() => new Map<string, number[]>());

/** The logarithm of the needle's gap against the baseline's, at each sample where it acts. A team has few needles, so each is kept. */
function logGaps(tune: Tune, baseline: Tune, model: Model): readonly number[] {
  const known = gapCurves(model, model);
  const key = JSON.stringify([
    tune.presetId,
    tune.evo,
    tune.restrictor,
    tune.needle,
    tune.clip,
    tune.atomizer,
  ]);
  let curve = known.get(key);
  if (!curve) {
    const [own, usual] = [needleGap(tune, model), needleGap(baseline, model)];
    curve = SAMPLES.map(({ throttlePct, needle }) =>
      needle > 0 ? Math.log(own(throttlePct / 100)) - Math.log(usual(throttlePct / 100)) : 0,
    );
    known.set(key, curve);
  }
  return curve;
}

/**
 * Each part acts through its ratio to the baseline part, raised to its circuit's weight. Summing logarithms
 * saves most of the powers.
 */
function richnessOf(tune: Tune, model: Model): (sample: Sample, place: number) => number {
  const baseline = baselineTune(tune, model);
  const conditions = conditionsRatio(conditionsOf(baseline), conditionsOf(tune), model.law);
  const mainJet = (tune.mainJet / baseline.mainJet) ** 2;
  const float = Math.log(FLOAT_PER_GRAM) * (tune.floatWeight - baseline.floatWeight);
  const idleCircuit =
    2 * IDLE_JET_DAMPING * Math.log(tune.idleJet / baseline.idleJet) +
    Math.log(AIR_SCREW_PER_TURN) * (baseline.airScrewTurns - tune.airScrewTurns);
  const gaps = logGaps(tune, baseline, model);
  return ({ idle, needle, main }, place) => {
    const gap = GAP_DAMPING * (gaps[place] ?? 0);
    return conditions * mainJet ** main * Math.exp(float * (1 - main) + idleCircuit * idle + gap * needle);
  };
}

/** An answer asks this of the same tunes many times. */
const sampled = remembered((tune: Tune, model): readonly number[] => SAMPLES.map(richnessOf(tune, model)));

export type CurvePoint = { throttlePct: number; richness: number };

/** Richness from closed to full throttle, every 2.5%. */
export function mixtureCurve(tune: Tune, model: Model): CurvePoint[] {
  return sampled(tune, model).map((richness, place) => ({ throttlePct: place * STEP_PCT, richness }));
}

export function closedThrottleRichness(tune: Tune, model: Model): number {
  return richnessOf(tune, model)(sampleAt(0), 0);
}

export type PerBand = Record<Band, number>;

function perBand(valueIn: (band: Band) => number): PerBand {
  return { low: valueIn('low'), mid: valueIn('mid'), high: valueIn('high') };
}

/**
 * How much richer than `against` a tune runs in each band, in %: the mean of their ratio, by the trapezoid rule.
 * The baseline cancels out of that, as it would not out of a ratio of means.
 */
export function bandDeltas(tune: Tune, against: Tune, model: Model): PerBand {
  const [own, other] = [sampled(tune, model), sampled(against, model)];
  const deltaAt = (place: number) => percentOf((own[place] ?? 1) / (other[place] ?? 1));
  return perBand((band) => {
    const [first, last] = [BAND_RANGES[band].from / STEP_PCT, BAND_RANGES[band].to / STEP_PCT];
    let sum = (deltaAt(first) + deltaAt(last)) / 2;
    for (let place = first + 1; place < last; place += 1) sum += deltaAt(place);
    return sum / (last - first);
  });
}
