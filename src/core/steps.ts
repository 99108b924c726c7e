/** Long work that pauses between chunks, reporting the share done from 0 to 1. Dropping it cancels it. */
export type Steps<Result> = Generator<number, Result, void>;

const ROWS_PER_STEP = 200;

export function* eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ROWS_PER_STEP === 0) yield index / items.length;
    visit(item, index);
  }
}

/** Reports `steps` as the stretch of a longer job that lies between `from` and `to`. */
export function* stretch<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Runs the work without pausing. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
  }
}
