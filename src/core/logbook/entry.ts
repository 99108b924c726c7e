import { type Fuel, withFuel } from '../records/fuel';
import { localTime, type Run, type StoredRun } from '../records/run';
import type { Note, StoredSetup } from '../records/setup';
import type { FuelFigures } from '../records/tune';
import { tidyText } from './cells/values';

type LikeRun = Partial<Run> & Pick<Run, 'at' | 'utcOffsetMin' | 'note'> & FuelFigures;

/** What one row of a logbook holds: a run, or a setup with its notes. */
export type Entry =
  | ({ kind: 'runs'; name?: undefined } & Run)
  | ({ kind: 'setups'; notes: Omit<Note, 'setupId'>[] } & StoredSetup & LikeRun);

export const BETWEEN_NOTES = '\n\n';

export const runEntry = (run: StoredRun, fuels: readonly Fuel[]): Entry => ({
  ...withFuel(run, fuels),
  kind: 'runs',
});

export const setupEntry = (setup: StoredSetup, notes: Note[], fuels: readonly Fuel[]): Entry => ({
  ...withFuel(setup, fuels),
  ...localTime(setup.createdAt),
  kind: 'setups',
  notes,
  note: notes.map(({ text }) => tidyText(text)).join(BETWEEN_NOTES),
});

/** `day` counts from 1970 and `seconds` from midnight, on the track's clock. Each is null where a row gives none. */
export type When = { day: number | null; seconds: number | null; atMs: number; utcOffsetMin: number };

/** To the minute, as a row would give it. */
export function whenOf(atMs: number, utcOffsetMin: number) {
  const minutes = Math.floor(atMs / 60_000 + utcOffsetMin);
  return { day: Math.floor(minutes / 1440), seconds: (minutes % 1440) * 60, atMs, utcOffsetMin };
}
