import type { Steps } from '../../core/steps';

/** Thrown inside work that the user has called off. A write then rolls back, and nothing is reported. */
export class WriteCancelled extends Error {}

/** Long work in progress. Awaiting it between chunks lets the screen draw, and throws once it is cancelled. */
export type Pace = (fraction: number) => Promise<void>;

/** For work that nobody watches or cancels. */
export const UNWATCHED: Pace = async () => {};

/** The pace of one part of the work. */
export const stage =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + (to - from) * fraction);

/** Work goes on for this long before the screen gets a turn, which itself costs a timer's 4 ms. */
const SLICE_MS = 40;

export function startJob(onProgress: (fraction: number) => void): { pace: Pace; cancel: () => void } {
  let cancelled = false;
  let sliceEnd = performance.now() + SLICE_MS;
  return {
    cancel() {
      cancelled = true;
    },
    async pace(fraction) {
      if (!cancelled && performance.now() > sliceEnd) {
        onProgress(fraction);
        await new Promise((resume) => setTimeout(resume, 0));
        sliceEnd = performance.now() + SLICE_MS;
      }
      if (cancelled) throw new WriteCancelled();
    },
  };
}

export async function runSteps<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    await pace(step.done ? 1 : step.value);
    if (step.done) return step.value;
  }
}
