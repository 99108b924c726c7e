/**
 * Returns a function that runs the tasks given to it one after another, whether or not earlier ones fail.
 * A task with none before it starts at once, so another thread can work on it while its caller goes on.
 */
export function createQueue() {
  let busy = false;
  const waiting: (() => void)[] = [];
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    if (busy) await new Promise<void>((start) => waiting.push(start));
    busy = true;
    try {
      return await task();
    } finally {
      busy = waiting.length > 0;
      waiting.shift()?.();
    }
  };
}
