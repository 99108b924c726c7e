import Sqlite from 'better-sqlite3';
import type { Database } from '../core/ports/sql';
import { services } from '../state/services';
import { createSetup, updateSetup } from '../state/setups/setups';
import { dump } from '../state/testing/actions';
import { startDevice } from '../state/testing/device';
import { fillSeason, KART, TUNE } from '../state/testing/season';
import { insertRecords, updateRecord } from './records';
import { SCHEMA_1 } from './schema1';
import { findReference, listChanges, listNotes, listSetups } from './setups';
import { KARTS, NOTES, SETUPS } from './tables';

let device: Awaited<ReturnType<typeof startDevice>>;
let season: Awaited<ReturnType<typeof fillSeason>>;
let db: Database;
beforeEach(async () => {
  device = await startDevice();
  season = await fillSeason();
  db = services().db;
});

const names = async (filter) => (await listSetups(db, filter, 50)).setups.map(({ name }) => name);

test.each([
  ['', ['Été', 'Final', 'Heat 1']],
  ['ETE', ['Été']],
  ['e\u0301t', ['Été']],
  ['man le', ['Été']],
  ['numero fin', ['Final']],
  ['128', ['Final', 'Heat 1']],
  ['rotax max jun evo', ['Été']],
  ['rotax-jun', ['Été']],
  ['heat - 1', ['Heat 1']],
  ['eat', []],
  ['heat OR final', []],
  ['"heat', ['Heat 1']],
  ['heat\0', ['Heat 1']],
  ["words: NEAR(* ^') --", []],
])('a search for %j finds %j', async (search, expected) => {
  expect(await names({ search })).toEqual(expected);
});

test('search follows edits and renames', async () => {
  await updateSetup(season.copy, { ...TUNE, name: 'Warm-up' });
  await db.transaction((sql) => updateRecord(sql, KARTS, KART.id, { name: 'Blue' }));
  expect(await names({ search: 'final' })).toEqual([]);
  expect(await names({ search: 'numero' })).toEqual([]);
  expect(await names({ search: 'blue warm' })).toEqual(['Warm-up']);
});

test('an Aprilia is found as people write it', async () => {
  await createSetup({ ...TUNE, presetId: 'aprilia-rs125', evo: false, mainJet: 165, name: 'Bike' });
  for (const search of ['rs 125', 'RS125', 'apri']) expect(await names({ search })).toEqual(['Bike']);
});

test('filters combine', async () => {
  expect(await names({ presetId: 'rotax-junior' })).toEqual(['Été']);
  expect(await names({ kartId: KART.id, visibleOnly: true })).toEqual(['Heat 1']);
  expect(await names({ trackId: season.trackId, search: 'fi' })).toEqual(['Final']);
  expect(await names({ evo: false })).toEqual([]);
});

test.each(['', 'old'])('pages hold each setup once, by date whenever it was added (%j)', async (search) => {
  const [template] = (await dump()).setups;
  const days = ['2019-03-01', '2024-03-01', '2021-03-01'];
  const imported = Array.from({ length: 45 }, (_, index) => ({
    ...template,
    id: `old-${index}`,
    name: 'Old',
    isReference: false,
    createdAt: `${days[index % 3]}T12:00:00.000Z`,
  }));
  await db.transaction((sql) => insertRecords(sql, SETUPS, imported));

  const seen = [];
  let after = null;
  do {
    const page = await listSetups(db, { search }, 7, after);
    seen.push(...page.setups.filter(({ name }) => name === 'Old').map(({ id }) => id));
    after = page.next;
  } while (after);
  const expected = imported.reverse().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  expect(seen).toEqual(expected.map(({ id }) => id));
});

test('no everyday read scans or sorts the setups, the notes or the log', async () => {
  const statements = [];
  device.intercept = (statement, params) => statements.push([statement, params]);
  const filters = [{ visibleOnly: true }, { kartId: 'k' }, { trackId: 't' }, { presetId: 'rotax-mini' }];
  for (const filter of [{}, ...filters]) {
    for (const search of ['', 'ge']) await listSetups(db, { ...filter, search }, 20, '1');
  }
  await Promise.all([findReference(db), listNotes(db, 'a'), listChanges(db, 'a')]);
  device.intercept = () => {};

  // op-sqlite's Node build returns no rows for EXPLAIN.
  const planner = new Sqlite(':memory:');
  for (const statement of SCHEMA_1) planner.exec(statement);
  for (const [statement, params] of statements) {
    const plan = planner.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(...params);
    for (const { detail } of plan) expect(detail).not.toMatch(/^SCAN \w+$|B-TREE FOR ORDER BY/);
  }
});

describe('the database itself refuses', () => {
  test('a second reference', () =>
    expect(updateRecord(db, SETUPS, season.copy, { isReference: true })).rejects.toThrow('UNIQUE'));

  test('an orphan', async () => {
    const note = { id: 'n', setupId: 'gone', text: '', createdAt: KART.createdAt };
    await expect(insertRecords(db, NOTES, [note])).rejects.toThrow('FOREIGN KEY');
    await expect(
      db.transaction((sql) => updateRecord(sql, SETUPS, season.copy, { trackId: 'gone' })),
    ).rejects.toThrow('FOREIGN KEY');
  });

  test('to keep what a deleted record owned', async () => {
    await db.run('DELETE FROM setups');
    await db.run('DELETE FROM karts');
    expect(await dump()).toMatchObject({ notes: [], changes: [], runs: [], tracks: [{}, {}] });
  });
});
