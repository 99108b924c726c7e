import { insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { NOTES, SETUPS } from '../db/tables';
import { services, timestamp } from './services';
import { write, writeUndoable } from './write';

export const addNote = (setupId: string, text: string) =>
  write(async (sql) => {
    await requireRecord(sql, SETUPS, setupId);
    await insertRecords(sql, NOTES, [{ id: services().newId(), setupId, text, createdAt: timestamp() }]);
  });

export const editNote = (id: string, text: string) => write((sql) => updateRecord(sql, NOTES, id, { text }));

export const deleteNote = (id: string) =>
  writeUndoable({ code: 'noteDeleted' }, (sql) => removeRecords(sql, NOTES, [id]));
