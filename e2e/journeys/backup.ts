import { readFileSync } from 'node:fs';
import type { App } from '../driver/app';
import { expect, journey } from '../driver/journey';
import { createSetup, rowOf } from '../steps/setups';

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
  await app.sees('just now', 'last-backup');

  await app.reinstall();
  await app.count('empty-state', 1);
  await restore(app, text);
  await app.selected('units-imperial');
  await app.tap('export-backup');
  await app.sees('just now', 'last-backup');
  const again = JSON.parse((await app.savedFile()).text);
  expect({ ...again, exportedAt: '' }).toEqual({ ...JSON.parse(text), exportedAt: '' });
  await app.restart('simulation');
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
    await app.sees('3 → 0', 'restore-setups');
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

  await app.restart('simulation');
  await app.count('reference-mark', 1);
  await app.tap(heat);
  await app.count('change', 2);
  await app.tap('delete-note');
  await app.count('note', 0);
  await app.tap('undo');
  await app.sees('Plug tan 🏁', 'note');
});

journey('a merge names what it will change and delete, and whose jet gets leaner', async (app) => {
  await createSetup(app, 'Saturday', { mainJet: '130', reference: true });
  await createSetup(app, 'Sunday', { mainJet: '125' });
  await app.tap('open-preferences');
  await app.tap('export-backup');
  const shared = (await app.savedFile()).text;
  await app.back();
  await app.longPress(rowOf('Sunday'));
  await app.tap('set-reference');
  await app.sees('Sunday: 130 → 125', 'notice');
  await app.longPress(rowOf('Saturday'));
  await app.tap('delete');
  await app.count('setup-row', 1);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  await app.eventually(async () => expect((await app.savedFile()).text).not.toBe(shared));
  const theirs = (await app.savedFile()).text;

  await app.reinstall();
  await restore(app, shared);
  await pickBackup(app, theirs);
  await app.sees('Sunday: 130 → 125', 'gets-leaner');
  await app.sees('Reference: Saturday (130) → Sunday (125)', 'will-be-changed');
  await app.sees('Saturday · 130', 'will-be-deleted');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await app.back();
  await app.count('setup-row', 1);
});

journey('a second delete does not bury the first', async (app) => {
  await restore(app, SEASON);
  await app.back();
  for (const name of ['Heat 1', 'Été']) {
    await app.longPress(rowOf(name));
    await app.tap('delete');
    await app.sees(name, 'notice');
  }
  await app.tap('notice-recent');
  await app.tap({ id: 'undo-action', within: { id: 'recent-action', having: 'Heat 1' } });
  await app.sees('Undone', 'notice');
  await app.tap('close-sheet');
  await app.count(rowOf('Heat 1'), 1);
  await app.count(rowOf('Été'), 0);
});

journey('changing the law warns first, even where no jet moves', async (app) => {
  await app.tap('open-preferences');
  await app.tap('law-classic');
  await app.sees('seize', 'law-warning');
  await app.tap('close-sheet');
  await app.selected('law-venturi');
  await app.tap('law-classic');
  await app.tap('confirm');
  await app.selected('law-classic');
});
