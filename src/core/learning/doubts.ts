import type { RunBrief } from '../facts/runBrief';

/** In °C. These are judgement. */
export const EXHAUST_OVER_USUAL_C = 50;
export const EXHAUST_FALL_C = 30;

/** Why a run's exhaust peak suggests that it was lean, and the temperature that it was compared with. */
type Cause = { cause: 'overLimit' | 'overUsual' | 'fellWhenLeaned'; againstC: number };
export type Doubt = Cause & { peakC: number };

type Probed = RunBrief & { exhaustTempC: number };

const isProbed = (run: RunBrief): run is Probed => run.exhaustTempC !== null;

function medianOf(sorted: readonly number[]): number | null {
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

function insertInOrder(sorted: number[], value: number): void {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  sorted.splice(low, 0, value);
}

function doubtAbout(
  run: Probed,
  sameDay: readonly Probed[],
  limitC: number | null,
  usualC: number | null,
): Cause | null {
  if (limitC !== null && run.exhaustTempC > limitC) return { cause: 'overLimit', againstC: limitC };
  if (usualC !== null && run.exhaustTempC > usualC + EXHAUST_OVER_USUAL_C)
    return { cause: 'overUsual', againstC: usualC };
  // Detonation puts the heat into the piston, so the exhaust cools as the jet gets smaller. So does rain.
  let hottestC = 0;
  for (const other of sameDay)
    if (other.mainJet > run.mainJet && (other.wet || !run.wet))
      hottestC = Math.max(hottestC, other.exhaustTempC);
  return run.exhaustTempC < hottestC - EXHAUST_FALL_C
    ? { cause: 'fellWhenLeaned', againstC: hottestC }
    : null;
}

/** A verdict that came late made a run of its own. It goes with the figures of the unjudged run before it. */
function probedAmong(runs: readonly RunBrief[]): Probed[] {
  const probed: Probed[] = [];
  runs.forEach((run, place) => {
    const before = probed.at(-1);
    if (isProbed(run)) probed.push(run);
    else if (
      before &&
      before === runs[place - 1] &&
      run.verdict &&
      !before.verdict &&
      before.day === run.day &&
      before.mainJet === run.mainJet
    )
      probed.splice(-1, 1, {
        ...run,
        exhaustTempC: before.exhaustTempC,
        notLean: run.notLean || before.notLean,
      });
  });
  return probed;
}

/** The runs of one engine to ask "Was it lean?" about, by id. `runs` is oldest first. */
export function doubtsAbout(runs: readonly RunBrief[], limitC: number | null): Map<string, Doubt> {
  const probed = probedAmong(runs);
  const days = new Map<number, Probed[]>();
  for (const run of probed) if (!days.get(run.day)?.push(run)) days.set(run.day, [run]);
  const doubts = new Map<string, Doubt>();
  const whenRight: number[] = [];
  for (const run of probed) {
    if (run.verdict === 'lean') continue;
    const doubt = !run.notLean && doubtAbout(run, days.get(run.day) ?? [], limitC, medianOf(whenRight));
    if (doubt) doubts.set(run.id, { ...doubt, peakC: run.exhaustTempC });
    else if (run.verdict === 'right' && !run.wet) insertInOrder(whenRight, run.exhaustTempC);
  }
  return doubts;
}
