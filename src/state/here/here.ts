import { arrived, placeAt, placeOfAir } from '../../core/here/changes';
import { type Place, todayOf } from '../../core/here/today';
import type { Here } from '../../core/records/here';
import { isRealAir, type Reading } from '../../core/records/reading';
import { selectRecords } from '../../db/records';
import { readSettings, writeSettings } from '../../db/settings';
import { type Edit, write } from '../actions/write';

const NO_PLACE: Place = { track: null, altitudeM: null };

/** From the database, since an earlier step of the same action may have changed either. */
async function readHere({ sql }: Edit) {
  return { here: (await readSettings(sql)).here, tracks: await selectRecords(sql, 'tracks', '') };
}

/** A step of an action: the user is at this place now. */
export async function moveTo(edit: Edit, place: Place, changes?: Partial<Here>): Promise<void> {
  const { here, tracks } = await readHere(edit);
  await writeSettings(edit.sql, { here: { ...arrived(here, place, tracks, edit.at), ...changes } });
}

/**
 * A step of an action: this is the air now, at the track named or, with none, at today's place. Air for another
 * altitude than that makes the place just its own altitude.
 */
export async function makeTodaysAir(edit: Edit, weather: Reading, trackId: string | null): Promise<void> {
  const { here, tracks } = await readHere(edit);
  const today = todayOf(here, tracks, edit.at);
  const track = tracks.find(({ id }) => id === trackId);
  const place = placeOfAir(weather, track ? placeAt(track) : today.toConfirm ? NO_PLACE : today.place);
  await moveTo(edit, place, { weather });
  if (!isRealAir(weather)) return;
  const at = weather.observedAt ?? edit.at;
  await edit.add('readings', [{ id: edit.newId(), trackId: place.track?.id ?? null, at, weather }]);
}

/** Another place leaves no air. Given today's own place, it confirms that. */
export const choosePlace = (place: Place) => write((edit) => moveTo(edit, place));
