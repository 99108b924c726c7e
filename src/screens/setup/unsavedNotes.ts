import { create } from 'zustand';

/** Half-written notes, by the id of the note or, for a new one, of its setup. They outlast leaving the screen. */
const useUnsavedNotes = create<Record<string, string | undefined>>(() => ({}));

export const useUnsavedNote = (id: string) => useUnsavedNotes((texts) => texts[id]);

export const setUnsavedNote = (id: string, text: string | undefined) =>
  useUnsavedNotes.setState({ [id]: text });
