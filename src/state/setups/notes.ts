import { remove } from '../../db/edit/remove';
import { act } from '../actions/act';

export const addNote = (setupId: string, text: string) =>
  act(
    { code: 'noteSaved' },
    (edit) => edit.add('notes', [{ id: edit.newId(), setupId, text, createdAt: edit.at }]),
    { quiet: true },
  );

export const editNote = (id: string, text: string) =>
  act({ code: 'noteSaved' }, (edit) => edit.change('notes', id, { text }), { quiet: true });

export const deleteNote = (id: string) => act({ code: 'noteDeleted' }, (edit) => remove(edit, 'notes', [id]));
