import Sqlite from 'better-sqlite3';
import { tune } from '../core/fixtures/tunes';
import type { Database } from '../core/ports/sql';
import { write } from '../state/actions/write';
import { addKart } from '../state/karts/newKart';
import { services } from '../state/services';
import { createSetup, duplicateSetup, setHidden, updateSetup } from '../state/setups/setups';
import { useStore } from '../state/store';
import { startDevice } from '../state/testing/device';
import { SCHEMA } from './schema';
import { listChanges, listNotes, listSetups, newestSetup } from './setups';

const TUNE = tune();

let device: Awaited<ReturnType<typeof startDevice>>;
let db: Database;
let season: Record<string, string>;
beforeEach(async () => {
  device = await startDevice();
  db = services().db;
  await write((edit) => addKart(edit, 'Número 7', TUNE, TUNE));
  const kartId = useStore.getState().karts[0].id;
  const heat = await createSetup({ ...TUNE, mainJet: 128, name: 'Heat 1', kartId, track: { name: 'Genk' } });
  const copy = await duplicateSetup(heat, 'Final');
  await setHidden(copy, true);
  await createSetup({ ...TUNE, presetId: 'rotax-junior', name: 'Été', track: { name: 'Le Mans' } });
  season = { kartId, copy, trackId: useStore.getState().tracks[0].id };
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
  await write((edit) => edit.change('karts', season.kartId, { name: 'Blue' }));
  expect(await names({ search: 'final' })).toEqual([]);
  expect(await names({ search: 'numero' })).toEqual([]);
  expect(await names({ search: 'blue warm' })).toEqual(['Warm-up']);
});

test('an Aprilia is found as people write it', async () => {
  await createSetup({ ...TUNE, presetId: 'aprilia-rs125', evo: false, mainJet: 165, name: 'Bike' });
  for (const search of ['rs 125', 'RS125', 'apri']) expect(await names({ search })).toEqual(['Bike']);
});

test('a carburetor and a needle are found as they are shown', async () => {
  await createSetup({ ...TUNE, evo: false, needle: 'K98', mainJet: 165, name: 'Older' });
  for (const search of ['non-Evo', 'senior non evo', 'non-e', 'ohne Evo', 'não Evo', 'k98'])
    expect(await names({ search })).toEqual(['Older']);
  for (const search of ['Evo', 'K57']) expect(await names({ search })).toEqual(['Été', 'Final', 'Heat 1']);
});

test('filters combine', async () => {
  expect(await names({ presetId: 'rotax-junior' })).toEqual(['Été']);
  expect(await names({ kartId: season.kartId, visibleOnly: true })).toEqual(['Heat 1']);
  expect(await names({ trackId: season.trackId, search: 'fi' })).toEqual(['Final']);
  expect(await names({ evo: false })).toEqual([]);
});

test.each(['', 'old'])('pages hold each setup once, by date whenever it was added (%j)', async (search) => {
  const template = await newestSetup(db);
  const days = ['2019-03-01', '2024-03-01', '2021-03-01'];
  const imported = Array.from({ length: 45 }, (_, index) => ({
    ...template,
    id: `old-${index}`,
    name: 'Old',
    createdAt: `${days[index % 3]}T12:00:00.000Z`,
  }));
  await write((edit) => edit.add('setups', imported));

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
  await Promise.all([listNotes(db, 'a'), listChanges(db, 'a')]);
  device.intercept = () => {};

  // op-sqlite's Node build returns no rows for EXPLAIN.
  const planner = new Sqlite(':memory:');
  for (const statement of SCHEMA) planner.exec(statement);
  for (const [statement, params] of statements) {
    const plan = planner.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(...params);
    for (const { detail } of plan) expect(detail).not.toMatch(/^SCAN \w+$|B-TREE FOR ORDER BY/);
  }
});
