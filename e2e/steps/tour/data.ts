import { loadExample, type Tour } from './tour';

export const data: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  await app.setPickedFile({ name: 'backup.json', content: (await app.savedFile()).text });
  await app.tap('restore-backup');
  await visit('restore', 'restore-preview');
  await app.tap('close-sheet');
  await app.setPickedFile({ name: 'backup.json', content: '{' });
  await app.tap('restore-backup');
  await visit('preferences', 'restore-refused');
};
