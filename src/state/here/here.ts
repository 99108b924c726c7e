import { arrived, isSamePlace, NO_PLACE, placeAt, placeOfAir } from '../../core/here/changes';
import { isAhead, type Place, todayOf } from '../../core/here/today';
import type { Reading } from '../../core/records/reading';
import { selectRecords } from '../../db/records';
import { readSettings, writeSettings } from '../../db/settings';
import type { Edit } from '../actions/write';
import { timestamp } from '../services';
import { useStore } from '../store';
import { currentForm, currentToday } from './current';
import { keepReading, showHere } from './save';
import { shownHere } from './shown';

/**
 * A step of an action: this is the air now, at the track named or, with none, at today's place. Air for another
 * altitude than that makes the place just its own altitude.
 */
export async function makeTodaysAir(edit: Edit, weather: Reading, trackId: string | null): Promise<void> {
  // From the database, since an earlier step of the same action may have changed either.
  const { here: stored } = await readSettings(edit.sql);
  const tracks = await selectRecords(edit.sql, 'tracks', '');
  const today = todayOf(stored, tracks, edit.at);
  const track = tracks.find(({ id }) => id === trackId);
  const place = placeOfAir(weather, track ? placeAt(track) : today.toConfirm ? NO_PLACE : today.place);
  const here = { ...arrived(stored, place, tracks, edit.at), weather, readingId: edit.newId() };
  await writeSettings(edit.sql, { here });
  await keepReading(edit, here);
}

export const hereAt = (place: Place, now: string) =>
  arrived(shownHere().here, place, useStore.getState().tracks, now);

/** Another place leaves no air. Given today's own place, it confirms that. */
export function choosePlace(place: Place) {
  const now = timestamp();
  const form = currentForm(now);
  return showHere(hereAt(place, now), form && isSamePlace(form.place, place) ? form : null);
}

/** It holds for the day, since a wet run logged as dry would teach a wrong mixture. */
export function setWet(wet: boolean) {
  const now = timestamp();
  const { place, toConfirm } = currentToday(now);
  const here = toConfirm ? shownHere().here : hereAt(place, now);
  const form = currentForm(now);
  return showHere({ ...here, wetSince: wet ? now : null }, form && { ...form, typing: null });
}

/** What was entered while the clock ran ahead would pass for new once the corrected clock caught up with it. */
export async function forgetWhatIsAhead(): Promise<void> {
  const { here } = shownHere();
  if (isAhead(here.confirmedAt, timestamp())) await showHere({ ...here, confirmedAt: null }, null);
}
