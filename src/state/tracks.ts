import { nameTrack, removeTrack } from '../db/tracks';
import { writeUndoable } from './write';

export const renameTrack = (id: string, name: string) =>
  writeUndoable({ code: 'trackRenamed' }, (sql) => nameTrack(sql, id, name.trim()));

/** Its setups and runs are kept, without a track. */
export const deleteTrack = (id: string) =>
  writeUndoable({ code: 'trackDeleted' }, (sql) => removeTrack(sql, id));
