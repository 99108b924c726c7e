import { readFileSync } from 'node:fs';
import type { App } from '../driver/app';
import { expect, journey } from '../driver/journey';

/** Three setups. "Heat 1" is the reference, and has a note and two log entries. */
const SEASON = readFileSync('src/db/fixtures/backup-1.json', 'utf8');

async function pickBackup(app: App, content: string) {
  await app.setPickedFile({ name: 'backup.json', content });
  await app.tap('restore-backup');
}

async function restore(app: App, content: string) {
  await app.tap('open-preferences');
  await pickBackup(app, content);
  await app.tap('confirm');
  await app.sees('Backup restored');
  await app.count('restore-preview', 0);
}

journey('a backup carries everything to a new phone', async (app) => {
  await restore(app, SEASON);
  await app.sees('No backup made', 'last-backup');
  await app.tap('export-backup');
  const { name, text } = await app.savedFile();
  expect(name).toMatch(/^carb-tuner-backup-\d{4}-\d\d-\d\d\.json$/);
  expect({ ...JSON.parse(text), exportedAt: '' }).toEqual({ ...JSON.parse(SEASON), exportedAt: '' });
  await app.sees('just now', 'last-backup');

  await app.reinstall();
  await app.count('empty-state', 1);
  await restore(app, text);
  await app.selected('units-imperial');
  await app.restart();
  await app.count('setup-row', 3);
  await app.count('reference-mark', 1);
});

journey('a bad file is refused by its cause, and a second merge has nothing to add', async (app) => {
  await restore(app, SEASON);
  await pickBackup(app, SEASON.slice(0, 2000));
  await app.sees('incomplete', 'restore-refused');
  await pickBackup(app, SEASON.replace('"name":"Final"', '"name":7'));
  await app.sees('Setups, entry 2: the value of “name” is not valid.', 'restore-refused');

  await pickBackup(app, SEASON);
  await app.selected('restoreMode-merge');
  await app.sees('Everything in this backup is already here.');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await app.back();
  await app.count('setup-row', 3);
});

journey('replacing can be undone, also after a restart', async (app) => {
  const nothing = { tracks: [], karts: [], setups: [], notes: [], changes: [], runs: [] };
  async function replaceWithNothing() {
    await pickBackup(app, JSON.stringify({ ...JSON.parse(SEASON), ...nothing }));
    await app.tap('restoreMode-replace');
    await app.sees('Setups 0 3 0', 'restore-setups');
    await app.tap('confirm');
    await app.count('restore-preview', 0);
  }

  await restore(app, SEASON);
  await replaceWithNothing();
  await app.tap('undo');
  await app.sees('Undone');
  await replaceWithNothing();

  await app.restart();
  await app.count('empty-state', 1);
  await app.tap('open-preferences');
  await app.tap('restore-set-aside');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await app.back();
  await app.count('setup-row', 3);
});

journey('a deleted reference comes back with its note and its log', async (app) => {
  const heat = { id: 'setup-row', having: 'Heat 1' };
  await restore(app, SEASON);
  await app.back();
  await app.longPress(heat);
  await app.tap('delete');
  await app.sees('Setup deleted', 'notice');
  await app.count('setup-row', 2);
  await app.tap('undo');
  await app.count('setup-row', 3);

  await app.restart();
  await app.count('reference-mark', 1);
  await app.tap(heat);
  await app.count('change', 2);
  await app.tap('delete-note');
  await app.count('note', 0);
  await app.tap('undo');
  await app.sees('Plug tan 🏁', 'note');
});
