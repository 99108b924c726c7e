const MOST_KEPT = 4096;

/** A pure function that keeps its recent results: a column of 10,000 cells holds few different values. */
export function remembering<Input, Result>(work: (input: Input) => Result): (input: Input) => Result {
  const kept = new Map<Input, { result: Result }>();
  return (input) => {
    const found = kept.get(input);
    if (found) return found.result;
    if (kept.size >= MOST_KEPT) kept.clear();
    const result = work(input);
    kept.set(input, { result });
    return result;
  };
}
