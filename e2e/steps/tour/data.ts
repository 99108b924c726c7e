import { readFileSync } from 'node:fs';
import type { Tour } from './tour';

const SEASON = readFileSync('src/db/fixtures/backup-1.json', 'utf8');
/** The same season on a phone that has changed a verdict, and has a kart and a track of its own under the same names. */
const THEIRS = SEASON.replace('"verdict":"rich"', '"verdict":"lean"')
  .replaceAll('"run-1"', '"run-2"')
  .replaceAll('kart-7', 'kart-8')
  .replace('Plug tan', 'Plug black');

export const data: Tour = async (app, visit) => {
  async function pick(content: string) {
    await app.setPickedFile({ name: 'backup.json', content });
    await app.tap('restore-backup');
  }
  await app.tap('open-preferences');
  await pick(SEASON);
  await visit('restore-fresh', 'restore-preview');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await pick(THEIRS);
  await visit('merge', 'will-be-added');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await app.tap('law-classic');
  await visit('law', 'law-warning');
  await app.tap('confirm');
  await app.count('law-warning', 0);
  await app.tap('notice-recent');
  await visit('recent', 'recent-action');
  await app.tap('close-sheet');
  await pick('{');
  await visit('preferences', 'restore-refused');
};
