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

/** Each part acts through its ratio to the baseline part, raised to its circuit's weight. */
function richnessOf(tune: Tune, model: Model): (sample: Sample) => number {
  const baseline = baselineTune(tune, model);
  const conditions = conditionsRatio(conditionsOf(baseline), conditionsOf(tune), model.law);
  const mainJet = (tune.mainJet / baseline.mainJet) ** 2;
  const float = FLOAT_PER_GRAM ** (tune.floatWeight - baseline.floatWeight);
  const idleCircuit =
    (tune.idleJet / baseline.idleJet) ** (2 * IDLE_JET_DAMPING) *
    AIR_SCREW_PER_TURN ** (baseline.airScrewTurns - tune.airScrewTurns);
  const gap = needleGap(tune, model);
  const baselineGap = needleGap(baseline, model);

  return ({ throttlePct, idle, needle, main }) => {
    const throttle = throttlePct / 100;
    const gapRatio = needle > 0 ? gap(throttle) / baselineGap(throttle) : 1;
    const parts =
      mainJet ** main * float ** (1 - main) * idleCircuit ** idle * gapRatio ** (GAP_DAMPING * needle);
    return conditions * parts;
  };
}

export type CurvePoint = { throttlePct: number; richness: number };

/** Richness from closed to full throttle, every 2.5%. */
export function mixtureCurve(tune: Tune, model: Model): CurvePoint[] {
  const richnessAt = richnessOf(tune, model);
  return SAMPLES.map((sample) => ({ throttlePct: sample.throttlePct, richness: richnessAt(sample) }));
}

export function closedThrottleRichness(tune: Tune, model: Model): number {
  return richnessOf(tune, model)(sampleAt(0));
}

export type PerBand = Record<Band, number>;

function perBand(valueIn: (band: Band) => number): PerBand {
  return { low: valueIn('low'), mid: valueIn('mid'), high: valueIn('high') };
}

/** The mean of the curve over each band, by the trapezoid rule. Advice asks it of the same tunes many times. */
const bandRichness = remembered((tune: Tune, model): Readonly<PerBand> => {
  const richnessAt = richnessOf(tune, model);
  return perBand((band) => {
    const { from, to } = BAND_RANGES[band];
    let sum = 0;
    SAMPLES.slice(from / STEP_PCT, to / STEP_PCT + 1).forEach((sample) => {
      const isEnd = sample.throttlePct === from || sample.throttlePct === to;
      sum += richnessAt(sample) / (isEnd ? 2 : 1);
    });
    return (sum * STEP_PCT) / (to - from);
  });
});

/** How much richer than `against` a tune runs in each band, in %. */
export function bandDeltas(tune: Tune, against: Tune, model: Model): PerBand {
  const own = bandRichness(tune, model);
  const other = bandRichness(against, model);
  return perBand((band) => percentOf(own[band] / other[band]));
}
