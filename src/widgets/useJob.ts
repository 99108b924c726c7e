import { useCallback, useEffect, useRef, useState } from 'react';
import { type Pace, startJob, WriteCancelled } from '../state/actions/job';

/**
 * Long work with its progress. Starting more, or leaving the screen, cancels what is under way.
 * `fraction` is null while idle, and 0 until the work has taken longer than a frame.
 */
export function useJob() {
  const current = useRef<ReturnType<typeof startJob> | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  const cancel = useCallback(() => current.current?.cancel(), []);
  useEffect(() => cancel, [cancel]);

  /** Undefined if it was cancelled. */
  const run = useCallback(async <Result>(work: (pace: Pace) => Promise<Result>) => {
    current.current?.cancel();
    // Whole percents, so that the screen draws a hundred times at most.
    const job = startJob((done) => setFraction(Math.ceil(100 * done) / 100));
    current.current = job;
    setFraction(0);
    try {
      return await work(job.pace);
    } catch (error) {
      if (error instanceof WriteCancelled) return undefined;
      throw error;
    } finally {
      if (current.current === job) setFraction(null);
    }
  }, []);

  return { fraction, run, cancel };
}
