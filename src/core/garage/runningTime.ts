import type { EngineFacts } from '../facts/paddock';

/** Since the engine's last rebuild or, with none recorded, in all. `untimed` counts the runs that give no duration. */
export function runningTime({ engine, runs }: EngineFacts): { seconds: number; untimed: number } {
  const fromMs = engine?.rebuiltAt ? Date.parse(engine.rebuiltAt) : -Infinity;
  const since = runs.filter(({ atMs }) => atMs >= fromMs);
  return {
    seconds: since.reduce((sum, { durationS }) => sum + (durationS ?? 0), 0),
    untimed: since.filter(({ durationS }) => durationS === null).length,
  };
}
