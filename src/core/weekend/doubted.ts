import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { Doubt } from '../learning/doubts';
import { remembered } from '../mixture/remembered';
import type { Model } from '../model';

export type Doubted = { runId: string; facts: EngineFacts; doubt: Doubt };

const doubtedOf = remembered((facts: EngineFacts, model) =>
  [...standingOf(facts, model).doubts].reverse().map(([runId, doubt]) => ({ runId, facts, doubt })),
);

/** The runs of these engines that still wait for an answer to "Was it lean?". Each engine's latest comes first. */
export const doubtedRuns = (engines: readonly EngineFacts[], model: Model): Doubted[] =>
  engines.flatMap((facts) => doubtedOf(facts, model));
