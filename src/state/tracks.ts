import { updateRecord } from '../db/records';
import { TRACKS } from '../db/tables';
import { absorbNamesakes, removeTrack } from '../db/tracks';
import { write, writeUndoable } from './write';

/** Taking another track's name joins the two, which is how a misspelt track is put right. */
export const renameTrack = (id: string, name: string) =>
  write(async (sql) => {
    await updateRecord(sql, TRACKS, id, { name: name.trim() });
    await absorbNamesakes(sql, id);
  });

/** Its setups and runs are kept, without a track. */
export const deleteTrack = (id: string) =>
  writeUndoable({ code: 'trackDeleted' }, (sql) => removeTrack(sql, id));
