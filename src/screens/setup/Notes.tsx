import { useState } from 'react';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { Note } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { addNote, deleteNote, editNote } from '../../state/setups/notes';
import { useNotes } from '../../state/setups/queries';
import { Button, IconButton } from '../../ui/Button';
import { Columns, Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import { setUnsavedNote, useUnsavedNote } from './unsavedNotes';

type EditorProps = { id: string; label: string; save: (text: string) => Promise<boolean>; testID: string };

/** The text stays until it is stored or cancelled. */
function NoteEditor({ id, label, save, testID }: EditorProps) {
  const { t } = useTranslation();
  const text = useUnsavedNote(id);
  const [busy, run] = useBusy();
  const [opened] = useState(text !== undefined);
  const finish = () => setUnsavedNote(id, undefined);
  const tooLong = (text?.length ?? 0) > TEXT_LIMITS.note;
  return (
    <Stack gap="s">
      <TextField
        multiline
        label={label}
        placeholder={t('setup.notePlaceholder')}
        value={text ?? ''}
        onChange={(next) => setUnsavedNote(id, next)}
        error={tooLong ? t('setup.noteTooLong', { limit: TEXT_LIMITS.note }) : undefined}
        autoFocus={opened}
        testID={testID}
      />
      {text !== undefined && (
        <Columns minWidth={100}>
          <Button compact label={t('common.cancel')} onPress={finish} testID={`${testID}-cancel`} />
          <Button
            compact
            icon="check"
            label={t('common.save')}
            disabled={busy || tooLong || !text.trim()}
            onPress={() => run(async () => (await save(text.trim())) && finish())}
            testID={`${testID}-save`}
          />
        </Columns>
      )}
    </Stack>
  );
}

function NoteEntry({ note }: { note: Note }) {
  const { t } = useTranslation();
  const format = useFormat();
  const editing = useUnsavedNote(note.id) !== undefined;
  if (editing)
    return (
      <NoteEditor
        id={note.id}
        label={t('setup.editNote')}
        save={(text) => editNote(note.id, text)}
        testID="note-edit"
      />
    );
  return (
    <Inline gap="none" style={{ alignItems: 'flex-start' }}>
      <Stack gap="none" grow>
        <Text variant="small" tone="quiet">
          {format.dateTime(note.createdAt)}
        </Text>
        <Text testID="note">{note.text}</Text>
      </Stack>
      <IconButton
        icon="edit"
        label={t('setup.editNote')}
        onPress={() => setUnsavedNote(note.id, note.text)}
        testID="edit-note"
      />
      <IconButton
        icon="remove"
        label={t('setup.deleteNote')}
        onPress={() => deleteNote(note.id)}
        testID="delete-note"
      />
    </Inline>
  );
}

export function Notes({ setupId }: { setupId: string }) {
  const { t } = useTranslation();
  const notes = useNotes(setupId).data ?? [];
  return (
    <Panel label={t('setup.notes')}>
      <NoteEditor
        id={setupId}
        label={t('setup.addNote')}
        save={(text) => addNote(setupId, text)}
        testID="note-new"
      />
      {notes.map((note) => (
        <NoteEntry key={note.id} note={note} />
      ))}
    </Panel>
  );
}
