import * as v from 'valibot';
import { findRecord } from '../../db/records';
import { listChanges } from '../../db/setups';
import { SETUPS } from '../../db/tables';
import { currentModel } from '../answers/model';
import { deletePart, keepOnlyParts, saveParts } from '../parts/parts';
import { saveSettings } from '../preferences/preferences';
import { services } from '../services';
import { useStore } from '../store';
import { inFolder, lastNotice, startDevice, storedRecords, storedRows, undo } from '../testing/device';
import { AIR, fillSeason, TUNE } from '../testing/season';
import { deleteTrack, renameTrack } from '../tracks/tracks';
import { loadDraft, saveDraft } from './draft';
import { deleteNote } from './notes';
import { createSetup, deleteSetup, setReference, updateSetup } from './setups';

const store = () => useStore.getState();
const setup = (id) => findRecord(services().db, SETUPS, id);

beforeEach(() => startDevice());

describe('a track', () => {
  const visit = (name, air) => createSetup({ ...TUNE, weather: { ...AIR, ...air }, track: { name } });

  test('is found whatever the case, the spacing or the way an accent is encoded', async () => {
    await visit('Àdria Raceway');
    await visit(' a\u0300DRIA  raceway ');
    expect(store().tracks.map(({ name }) => name)).toEqual(['Àdria Raceway']);
  });

  test('remembers its latest reading, and the pressure kind of typed ones only', async () => {
    await visit('Genk', { pressureKind: 'local' });
    const observedAt = '2026-05-02T09:00:00.000Z';
    await visit('Genk', { source: 'station', pressureKind: 'seaLevel', temperatureC: 24, observedAt });
    await visit('Genk', { temperatureC: 3, observedAt: '2025-01-01T09:00:00.000Z' });
    expect(store().tracks).toMatchObject([
      { altitudeM: 78, pressureKind: 'local', lastWeather: { temperatureC: 24 } },
    ]);
  });

  test('renamed to another track takes over its setups', async () => {
    const [misspelt, right] = [await visit('Gnek'), await visit('Genk')];
    await renameTrack((await setup(misspelt)).trackId, 'Genk');
    expect(store().tracks).toHaveLength(1);
    expect((await setup(right)).trackId).toBe(store().tracks[0].id);
  });

  test.each([
    [1200, 120, 20],
    [130, 130, 31],
  ])(
    'at 120 m, joined by a later visit at %d m, is at %d m and %d °C',
    async (misspeltM, altitudeM, temperatureC) => {
      await visit('Lonato', { altitudeM: 120 });
      await visit('Lonatto', {
        altitudeM: misspeltM,
        temperatureC: 31,
        observedAt: '2026-05-02T09:00:00.000Z',
      });
      const [right, misspelt] = store().tracks;
      await saveSettings({ boardAir: { weather: AIR, trackId: misspelt.id, at: AIR.observedAt } });
      const before = await storedRows();
      await renameTrack(misspelt.id, 'Lonato');
      expect(store().tracks).toMatchObject([{ altitudeM, lastWeather: { temperatureC } }]);
      expect(store().boardAir.trackId).toBe(right.id);
      await undo();
      expect(await storedRows()).toEqual(before);
    },
  );

  test('that is deleted, entered again and then brought back is one track', async () => {
    const first = await visit('Genk');
    await deleteTrack(store().tracks[0].id);
    const second = await visit('genk');
    await undo();
    expect(store().tracks).toHaveLength(1);
    expect((await setup(first)).trackId).toBe((await setup(second)).trackId);
  });
});

test('an edit logs each changed field with its effect', async () => {
  const id = await createSetup(TUNE);
  await updateSetup(id, { ...TUNE, mainJet: 128 });
  const log = await listChanges(services().db, id);
  expect(log).toMatchObject([{ field: 'mainJet', oldValue: '125', newValue: '128' }]);
  expect(log[0].richnessDelta).toBeCloseTo(100 * ((128 / 125) ** 2 - 1), 6);
});

test('a value out of range is never stored', async () => {
  expect(await createSetup({ ...TUNE, mainJet: 12, track: { name: 'Genk' } })).toBeNull();
  expect(store().tracks).toEqual([]);
});

test('a known-good setup that moves to another engine stops being known-good', async () => {
  const { reference } = await fillSeason();
  await updateSetup(reference, { ...TUNE, presetId: 'rotax-dd2' });
  expect(store().karts[0].knownGoodSetupId).toBeNull();
});

describe('deleting a setup', () => {
  test('takes its notes and log, keeps its track, and is undone whole', async () => {
    const { reference, copy } = await fillSeason();
    const before = await storedRecords();
    await deleteSetup(reference);
    expect(await storedRecords()).toMatchObject({ notes: [], changes: [], tracks: before.tracks });
    expect([store().reference, store().karts[0].knownGoodSetupId]).toEqual([null, null]);
    expect((await setup(copy)).parentId).toBeNull();

    const { undo: tap } = lastNotice();
    await Promise.all([tap(), tap()]);
    expect(await storedRecords()).toEqual(before);
  });

  test('and undoing it leaves a reference that was chosen since', async () => {
    const { reference, copy } = await fillSeason();
    await deleteSetup(reference);
    await setReference(copy);
    await undo();
    expect(store().reference.id).toBe(copy);
    expect(await setup(reference)).toMatchObject({ name: 'Heat 1', isReference: false });
  });

  test('leaves nothing for an earlier undo of its note to orphan', async () => {
    const { reference } = await fillSeason();
    await deleteNote((await storedRecords()).notes[0].id);
    const { undo: undoNote } = lastNotice();
    await deleteSetup(reference);
    expect(await undoNote()).toBe(true);
    expect((await storedRecords()).notes).toEqual([]);
  });
});

test('parts reach the model, and only differences from the catalogue are stored', async () => {
  const jet = { family: 'rotax', kind: 'mainJet', value: '130' };
  const own = { family: 'rotax', kind: 'needle', value: 'x 99', available: true };
  await saveParts([{ ...jet, available: false }, own]);
  expect(currentModel().stock.rotax.mainJet.get('130')).toBe(false);
  await saveParts([{ ...jet, available: true }]);
  await deletePart(own);
  expect(store().parts).toEqual([]);
  await undo();
  expect(store().parts).toEqual([{ ...own, value: 'X99' }]);
});

test('the draft outlasts a restart, and goes with the save', () =>
  inFolder(async (folder) => {
    const Draft = v.object({ step: v.number() });
    const device = await startDevice(folder);
    const stored = new Promise((resolve) => {
      device.intercept = (statement) => statement === 'COMMIT' && resolve();
    });
    saveDraft({ step: 1 });
    saveDraft({ step: 2 });
    await stored;
    await device.restart();
    expect(await loadDraft(Draft)).toEqual({ step: 2 });

    saveDraft({ step: 3 });
    await createSetup(TUNE, { fromDraft: true });
    expect(await loadDraft(Draft)).toBeNull();
  }));

test('undoing a shortcut in Parts brings back the jets that were struck out before it', async () => {
  const box = ['128', '130'].map((value) => ({
    family: 'rotax',
    kind: 'mainJet',
    value,
    available: value === '128',
  }));
  const atHand = () => box.map(({ value }) => currentModel().stock.rotax.mainJet.get(value));
  await saveParts(box);
  await keepOnlyParts(box, (value) => value === '130');
  expect(atHand()).toEqual([false, true]);
  await undo();
  expect(atHand()).toEqual([true, false]);
});
