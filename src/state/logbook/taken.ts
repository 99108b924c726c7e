import type { Correction, NewEntry, Plan } from '../../core/logbook/facts/plan';

/** What the user has ticked or unticked: corrections by `tickId`, and `deleted` for the rows that were deleted in the app. */
export type Ticks = Readonly<Record<string, boolean | undefined>>;

/** The part of a plan that is to be carried out. */
export type Taken = { added: NewEntry[]; corrections: Correction[] };

export const tickId = ({ old, aspect }: Correction) => `${old.id} ${aspect}`;

/** What the user did in the app stands, unless they say otherwise. */
export const isTicked = (correction: Correction, ticks: Ticks) =>
  ticks[tickId(correction)] ?? !correction.newer;

export const takenOf = ({ added, deleted, corrections }: Plan, ticks: Ticks): Taken => ({
  added: ticks.deleted ? [...added, ...deleted] : added,
  corrections: corrections.filter((correction) => isTicked(correction, ticks)),
});
