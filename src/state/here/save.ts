import type { Here } from '../../core/records/here';
import { isRealAir } from '../../core/records/reading';
import { findRecord } from '../../db/records';
import { writeSettings } from '../../db/settings';
import { type Edit, type Work, write } from '../actions/write';
import { useStore } from '../store';
import { type Form, useShown } from './shown';

/** Keeps the current reading for the logbook, in place of any earlier version of it. */
export async function keepReading(edit: Edit, { weather, readingId: id, trackId }: Here): Promise<void> {
  if (!weather || id === null || !isRealAir(weather)) return;
  if (trackId !== null && !(await findRecord(edit.sql, 'tracks', trackId))) return;
  const reading = { id, trackId, at: weather.observedAt ?? edit.at, weather };
  if (await findRecord(edit.sql, 'readings', id)) await edit.change('readings', id, reading);
  else await edit.add('readings', [reading]);
}

let saving = 0;

/** Changes that wait for the database share one transaction, so the last key is never more than two from the disk. */
let waiting: { works: Work[]; saved: Promise<boolean> } | null = null;

function saveSoon(work: Work): Promise<boolean> {
  if (waiting) {
    waiting.works.push(work);
    return waiting.saved;
  }
  const works = [work];
  const close = () => {
    if (waiting?.works === works) waiting = null;
  };
  const saved = write(async (edit) => {
    close();
    for (const each of works) await each(edit);
  }).finally(close);
  waiting = { works, saved };
  return saved;
}

/** Shows a change at once and saves it after, so that no answer waits for the database, or for room in it. */
export async function showHere(here: Here, form: Form | null, also?: Work): Promise<boolean> {
  useShown.setState({ shown: { here, form, over: null } });
  saving += 1;
  const saved = await saveSoon(async (edit) => {
    await writeSettings(edit.sql, { here });
    await also?.(edit);
  });
  saving -= 1;
  if (saving === 0)
    useShown.setState(({ shown }) => ({ shown: shown && { ...shown, over: useStore.getState().here } }));
  return saved;
}

/** For air that changes too often to be saved each time. */
export function showUnsaved(here: Here): void {
  useShown.setState({ shown: { here, form: null, over: saving > 0 ? null : useStore.getState().here } });
}
