import type { EngineFacts } from '../facts/paddock';
import { isSameType } from '../records/pick';

const SHOWN = 3;

/** The ids of an engine's last wet runs, newest first. */
export const lastWetRuns = ({ runs, type }: EngineFacts) =>
  runs
    .filter((run) => run.wet && isSameType(run, type))
    .slice(-SHOWN)
    .reverse()
    .map(({ id }) => id);
