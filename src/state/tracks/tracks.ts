import { nameKey, type Track } from '../../core/records/track';
import { remove } from '../../db/edit/remove';
import { selectRecords } from '../../db/records';
import { act } from '../actions/act';
import type { Edit } from '../actions/write';
import { useStore } from '../store';

export type NamedTrack = Pick<Track, 'name'> & Partial<Pick<Track, 'id' | 'lengthM' | 'altitudeM'>>;

/**
 * The id of the track of this name, whatever its case, which is added if need be. The figures only fill its blanks.
 * `id` tells two of one name apart, which a merge can leave.
 */
export async function chooseTrack(
  edit: Edit,
  { id: meant, name, lengthM = null, altitudeM = null }: NamedTrack,
): Promise<string> {
  // SQLite folds the case of ASCII only, and there are few tracks.
  const named = (await selectRecords(edit.sql, 'tracks', 'ORDER BY id')).filter(
    (track) => nameKey(track.name) === nameKey(name),
  );
  const known = named.find(({ id }) => id === meant) ?? named[0];
  const id = known?.id ?? edit.newId();
  if (known)
    await edit.change('tracks', id, {
      lengthM: known.lengthM ?? lengthM,
      altitudeM: known.altitudeM ?? altitudeM,
    });
  else await edit.add('tracks', [{ id, name: name.trim(), lengthM, altitudeM, pressureKind: null }]);
  return id;
}

export const updateTrack = (id: string, values: Partial<Track>) =>
  act({ code: 'trackSaved', name: values.name }, (edit) => edit.change('tracks', id, values));

/** Its setups and runs are kept, without a track. */
export const deleteTrack = (id: string) =>
  act(
    { code: 'trackDeleted', name: useStore.getState().tracks.find((track) => track.id === id)?.name },
    (edit) => remove(edit, 'tracks', [id]),
  );

export const addTrack = (track: NamedTrack) =>
  act({ code: 'trackSaved', name: track.name }, (edit) => chooseTrack(edit, track));

export const trackNamed = (name: string) =>
  useStore.getState().tracks.find((track) => nameKey(track.name) === nameKey(name));
