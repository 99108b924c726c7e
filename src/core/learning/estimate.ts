import { VERDICTS, type Verdict } from '../records/run';

/** Engines wear and are rebuilt, so only this many of the latest dry runs count. */
export const RUNS_COUNTED = 30;
/** A mixture within this share of the optimum feels right. */
export const RIGHT_WITHIN = 0.02;
/** The chance of a verdict, by how many classes it is off. */
const VERDICT_ODDS = [0.9, 0.07, 0.003];

/** Candidate optima, as shares of the first run's mixture. Most engines start a little rich. */
const GRID = Array.from({ length: 201 }, (_, step) => {
  const share = 0.7 + step * 0.0025;
  return { share, prior: share >= 0.88 && share <= 1.04 ? 1 : 0.03 };
});

/** On the scale of `mixtureOf`. The optimum lies from `low` to `high` with a chance of 80%. */
export type Estimate = { mixture: number; low: number; high: number; runs: number };

/** The full-throttle mixture that the verdicts point to, by Bayes' rule. `runs` is oldest first. */
export function estimateMixture(runs: readonly { mixture: number; verdict: Verdict }[]): Estimate | null {
  const seen = runs
    .slice(-RUNS_COUNTED)
    .map(({ mixture, verdict }) => ({ mixture, said: VERDICTS.indexOf(verdict) }));
  const [first] = seen;
  if (!first) return null;
  const weighed = GRID.map(({ share, prior }) => {
    const optimum = share * first.mixture;
    let weight = prior;
    for (const { mixture, said } of seen) {
      const off = mixture / optimum - 1;
      const truly = off < -RIGHT_WITHIN ? 0 : off > RIGHT_WITHIN ? 2 : 1;
      weight *= VERDICT_ODDS[Math.abs(truly - said)] ?? 0;
    }
    return { optimum, weight };
  });
  const total = weighed.reduce((sum, { weight }) => sum + weight, 0);
  function quantile(share: number): number {
    let sum = 0;
    for (const { optimum, weight } of weighed) {
      sum += weight;
      if (sum >= share * total) return optimum;
    }
    return Number.NaN;
  }
  return { mixture: quantile(0.5), low: quantile(0.1), high: quantile(0.9), runs: seen.length };
}
