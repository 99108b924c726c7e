import { create } from 'zustand';
import type { AirDraft } from '../../core/airDraft/draft';
import type { Place } from '../../core/here/today';
import type { Here } from '../../core/records/here';
import { isRealAir } from '../../core/records/reading';
import { findRecord } from '../../db/records';
import { writeSettings } from '../../db/settings';
import { type Edit, type Work, write } from '../actions/write';
import { useStore } from '../store';

/** What stands in the fields of the place-and-air header. */
export type Form = {
  draft: AirDraft;
  /** As typed, so it may be no altitude at all. */
  altitudeM: number | null;
  /** The fields make no reading. The stored one then gives no answers, since it is not what they show. */
  blocked: boolean;
  /** Where and when it was last typed in. */
  place: Place;
  at: string;
  /** The number that is being typed, and how things stood before its first key. */
  typing: { field: string; before: Here } | null;
};

/** `over` is the stored value that it stands in for, and is null while it is being saved. */
type Shown = { here: Here; form: Form | null; over: Here | null };

export const useShown = create<{ shown: Shown | null }>(() => ({ shown: null }));

/** What the user last entered, until something else changes what is stored. */
export function shownHere(): Pick<Shown, 'here' | 'form'> {
  const { here } = useStore.getState();
  const { shown } = useShown.getState();
  return shown && (shown.over === null || shown.over === here) ? shown : { here, form: null };
}

/** Keeps the current reading for the logbook, in place of any earlier version of it. */
export async function keepReading(edit: Edit, { weather, readingId: id, trackId }: Here): Promise<void> {
  if (!weather || id === null || !isRealAir(weather)) return;
  if (trackId !== null && !(await findRecord(edit.sql, 'tracks', trackId))) return;
  const reading = { id, trackId, at: weather.observedAt ?? edit.at, weather };
  if (await findRecord(edit.sql, 'readings', id)) await edit.change('readings', id, reading);
  else await edit.add('readings', [reading]);
}

let saving = 0;

/** Shows a change at once and saves it after, so that no answer waits for the database, or for room in it. */
export async function showHere(here: Here, form: Form | null, also?: Work): Promise<boolean> {
  useShown.setState({ shown: { here, form, over: null } });
  saving += 1;
  const saved = await write(async (edit) => {
    await writeSettings(edit.sql, { here });
    await also?.(edit);
  });
  saving -= 1;
  if (saving === 0)
    useShown.setState(({ shown }) => ({ shown: shown && { ...shown, over: useStore.getState().here } }));
  return saved;
}
