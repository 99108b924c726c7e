import fc from 'fast-check';
import { finish } from '../../core/steps';
import { backupText } from '../../db/backup/format';
import { readBackup } from '../../db/backup/read';
import { write } from '../actions/write';
import { createKart } from '../karts/karts';
import { setPreferences } from '../preferences/preferences';
import { services } from '../services';
import { addNote } from '../setups/notes';
import { createSetup } from '../setups/setups';
import { useStore } from '../store';
import { inFolder, lastNotice, startDevice, undo } from '../testing/device';
import { dump, merge, replace } from '../testing/phones';
import { AIR, drive, fillSeason, TUNE } from '../testing/season';
import { exportBackup } from './backup';
import { openBackup } from './open';
import { restoreBackup } from './restore';

let season = null;
beforeAll(async () => {
  await startDevice(':memory:', 'theirs');
  await fillSeason();
  season = await dump();
});

const read = (text) => finish(readBackup(Buffer.from(text)));
const inAnyOrder = (backup) => backupText(backup).split(/,?\n/).sort();
const edited = (edit) => {
  const copy = JSON.parse(backupText(season));
  edit(copy);
  return JSON.stringify(copy);
};

test('export then restore is identical, whatever the text', async () => {
  const awkward = fc.constantFrom(
    '\0',
    '\ud800',
    '\udfff',
    '\ufeff',
    '\u2028',
    '"',
    "'",
    '\\',
    '\r\n',
    '\\u0000',
  );
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  const text = fc.string({ unit, maxLength: 15 }).map((middle) => `<${middle}>`);
  const temperature = fc.double({ min: -20, max: 50, noNaN: true });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(text, text, temperature), { minLength: 1, maxLength: 4 }),
      async (entries) => {
        const first = await startDevice();
        for (const [name, note, temperatureC] of entries) {
          await createKart(name, TUNE, null);
          await drive(name, 125, 'rich', { note });
          const weather = { ...AIR, temperatureC, stationName: name };
          await addNote(await createSetup({ ...TUNE, weather, name, track: { name } }), note);
        }
        const original = await dump();
        await exportBackup();

        (await startDevice()).picked = Buffer.from(first.saved[0].text);
        await replace((await openBackup(await services().files.pick())).backup);
        const restored = await dump();
        expect(restored).toEqual(original);
        expect(
          restored.records.setups.map(({ fact: it }, i) => [
            it.name,
            restored.records.notes[i].fact.text,
            it.weather.temperatureC,
          ]),
        ).toEqual(entries.map(([name, note, temperatureC]) => [name, note, temperatureC + 0]));
      },
    ),
    { seed: 5, numRuns: 60 },
  );
}, 60_000);

describe('the time of the last backup', () => {
  test('is kept once the file is saved, and not when the user cancels', async () => {
    const device = await startDevice();
    const cancelled = jest.spyOn(services().files, 'save').mockResolvedValueOnce('cancelled');
    await exportBackup();
    expect(useStore.getState().lastBackupAt).toBeNull();
    cancelled.mockRestore();
    await exportBackup();
    expect(useStore.getState().lastBackupAt).toBe(JSON.parse(device.saved[0].text).exportedAt);
  });

  test('stays unset when there is more than a restore would take, and no file is made', async () => {
    const device = await startDevice();
    const setupId = await createSetup(TUNE);
    const note = { setupId, text: '€'.repeat(10_000), createdAt: AIR.observedAt };
    const notes = Array.from({ length: 3500 }, (_, index) => ({ ...note, id: `note-${index}` }));
    await write((edit) => edit.add('notes', notes));
    await exportBackup();
    expect([device.saved, useStore.getState().lastBackupAt]).toEqual([[], null]);
    expect(lastNotice().message).toEqual({ code: 'backupTooLarge' });
  }, 60_000);
});

test('a replace can be undone, at once or after a restart, and nothing entered since is lost', () =>
  inFolder(async (folder) => {
    const device = await startDevice(folder);
    await createSetup({ ...TUNE, name: 'Mine' });
    await setPreferences({ theme: 'dark' });
    const mine = await dump();
    const names = async () => (await dump()).records.setups.map(({ fact }) => fact.name).sort();

    await replace(season);
    expect(await dump()).toEqual(season);
    await undo();
    expect(inAnyOrder(await dump())).toEqual(inAnyOrder(mine));

    await replace(season);
    await createSetup({ ...TUNE, name: 'Since' });
    await device.restart();
    await restoreBackup({ mode: 'back' });
    expect([await names(), useStore.getState().preferences.theme]).toEqual([['Mine', 'Since'], 'dark']);
    expect(read(backupText(await dump())).ok).toBe(true);

    await restoreBackup({ mode: 'back' });
    expect(await names()).toEqual(['Final', 'Heat 1', 'Since', 'Été']);
  }));

describe('reading a file', () => {
  const set = (list, index, fields) => () => edited((it) => Object.assign(it[list][index], fields));

  test('accepts a byte order mark, Windows line ends and unknown fields', () => {
    const text = edited((it) => Object.assign(it, { comment: 'Season' }));
    expect(read(`\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`)).toEqual({
      ok: true,
      backup: season,
    });
  });

  test.each([
    [{ code: 'empty' }, () => ' \n'],
    [{ code: 'notBackup' }, () => 'Name,Main jet\nHeat,125'],
    [{ code: 'notBackup' }, () => '{"setups": []}'],
    [{ code: 'notUtf8' }, () => Buffer.from(backupText(season), 'latin1')],
    [{ code: 'cutShort' }, () => backupText(season).slice(0, 900)],
    [{ code: 'newer' }, () => '{"app": "carb-tuner", "format": 3}'],
    [{ code: 'tooLarge' }, () => Buffer.alloc(100 * 2 ** 20 + 1)],
    [{ code: 'tooMany', list: 'runs' }, () => edited((it) => Object.assign(it, { runs: Array(100_001) }))],
    [{ code: 'badSection', field: 'notes' }, () => edited((it) => delete it.notes)],
    [{ code: 'badValue', list: 'setups', position: 2, field: 'mainJet' }, set('setups', 1, { mainJet: 12 })],
    [{ code: 'badValue', field: 'at' }, set('runs', 0, { at: '2026-05-02T07:00:00+01' })],
    [
      { code: 'badValue' },
      () => backupText(season).replace(/"richnessDelta":[^,]+/, '"richnessDelta":1e999'),
    ],
    [{ code: 'missingValue', field: 'clip' }, set('setups', 0, { clip: undefined })],
    [{ code: 'duplicate', list: 'notes', position: 2 }, () => edited((it) => it.notes.push(it.notes[0]))],
    [{ code: 'brokenLink', list: 'runs', field: 'engineId' }, set('runs', 0, { engineId: 'gone' })],
    [{ code: 'badValue', field: 'stamps.made' }, set('karts', 0, { stamps: { made: 'May' } })],
  ])('names the cause: %j', (refusal, content) => {
    expect(read(content())).toMatchObject({ ok: false, refusal });
  });

  test('refuses one over the limit without reading it', async () => {
    const bytes = jest.fn();
    expect(await openBackup({ name: 'film', sizeBytes: 4e9, bytes })).toEqual({
      ok: false,
      refusal: { code: 'tooLarge' },
    });
    expect(bytes).not.toHaveBeenCalled();
  });

  test('never throws on a mangled one, and whatever it accepts can be restored', async () => {
    const places = (node) =>
      node && typeof node === 'object'
        ? Object.keys(node).flatMap((key) => [[node, key], ...places(node[key])])
        : [];
    const ids = ['theirs-1', 'theirs-2', 'theirs-3', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9+14:00'];
    const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, null, true, ...ids));
    const newValue = fc.tuple(fc.nat(), value).map(([where, replacement]) =>
      edited((it) => {
        const all = places(it);
        const [node, key] = all[where % all.length];
        node[key] = replacement;
      }),
    );
    const newBytes = fc
      .tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
      .map(([where, cut, bytes]) => {
        const whole = Buffer.from(backupText(season));
        const start = where % whole.length;
        return Buffer.concat([whole.subarray(0, start), bytes, whole.subarray(start + cut)]);
      });

    await startDevice();
    let accepted = 0;
    await fc.assert(
      fc.asyncProperty(fc.oneof(newValue, newBytes), async (content) => {
        const reading = read(content);
        if (!reading.ok) return;
        accepted++;
        expect(await merge(reading.backup)).toBe(true);
        expect(await replace(reading.backup)).toBe(true);
        expect(read(backupText(await dump())).ok).toBe(true);
      }),
      { seed: 11, numRuns: 700 },
    );
    expect(accepted).toBeGreaterThan(50);
  }, 120_000);
});
