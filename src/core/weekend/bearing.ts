import { isSameValue } from '../facts/kinds';
import type { EngineFacts } from '../facts/paddock';
import type { RunBrief } from '../facts/runBrief';
import { RUNS_COUNTED } from '../learning/estimate';
import { type Lessons, lessonsOf } from '../learning/lessons';
import { mixtureIn } from '../mixture/richness';
import { fuelNamed } from '../records/fuel';
import { isSameType } from '../records/pick';
import type { Law } from '../records/tune';

/** Those that no later one is as low as. Whatever lean mark one of the rest clears, so does one of these. */
function lowestSince(runs: readonly RunBrief[], levelOf: (run: RunBrief) => number): RunBrief[] {
  let lowest = Number.POSITIVE_INFINITY;
  return [...runs].reverse().filter((run) => {
    const lower = levelOf(run) < lowest;
    if (lower) lowest = levelOf(run);
    return lower;
  });
}

/**
 * The runs that another phone needs, besides `sent`, to learn what this one has learned about an engine: every Lean
 * run, those that clear them, and the latest, as far back as it takes. `since` is the first of the latest.
 */
export function runsThatBear(facts: EngineFacts, sent: ReadonlySet<string>, law: Law) {
  const { runs, type, fuels } = facts;
  const learned = lessonsOf(facts, law);
  const good = runs.filter(
    (run) =>
      (run.verdict === 'right' || run.verdict === 'rich') &&
      run.airDensity !== null &&
      !run.wet &&
      !learned.doubts.has(run.id) &&
      isSameType(run, type),
  );
  const mixtureOf = ({ fuelId, airDensity, mainJet }: RunBrief) =>
    mixtureIn({ ...fuelNamed(fuelId, fuels), airDensity: Number(airDensity) }, mainJet, law);
  const clearing = new Set([...lowestSince(good, mixtureOf), ...lowestSince(good, (run) => run.mainJet)]);
  const recent = runs.filter((run, at) => at >= runs.length - RUNS_COUNTED || sent.has(run.id));
  const gistOf = (lessons: Lessons) => ({
    ...lessons,
    doubts: recent.map(({ id }) => lessons.doubts.has(id)),
  });

  for (let count = RUNS_COUNTED; ; count *= 2) {
    const first = Math.max(0, runs.length - count);
    const chosen = runs.filter(
      (run, at) => at >= first || run.verdict === 'lean' || clearing.has(run) || sent.has(run.id),
    );
    if (first === 0 || isSameValue(gistOf(lessonsOf({ ...facts, runs: chosen }, law)), gistOf(learned)))
      return { runs: chosen, since: runs[first] };
  }
}
