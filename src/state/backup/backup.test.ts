import fc from 'fast-check';
import { type Backup, backupText } from '../../db/backup/format';
import { readBackup } from '../../db/backup/read';
import { insertRecords } from '../../db/records';
import { KARTS, NOTES, RUNS } from '../../db/tables';
import { write } from '../actions/write';
import { setPreferences } from '../preferences/preferences';
import { services } from '../services';
import { addNote } from '../setups/notes';
import { createSetup, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { dump } from '../testing/actions';
import { inFolder, lastNotice, startDevice, storedRecords, undo } from '../testing/device';
import { AIR, fillSeason, KART, RUN, TUNE } from '../testing/season';
import { exportBackup, openBackup, openSetAside, restoreBackup } from './backup';

let season: Backup;
beforeAll(async () => {
  await startDevice(':memory:', 'theirs');
  await fillSeason();
  season = await dump();
});

const read = (text) => readBackup(Buffer.from(text));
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
        for (const [index, [name, note, temperatureC]] of entries.entries()) {
          const kartId = `kart-${index}`;
          await write(async (sql) => {
            await insertRecords(sql, KARTS, [{ ...KART, id: kartId, name }]);
            await insertRecords(sql, RUNS, [{ ...RUN, id: `run-${index}`, kartId, note }]);
          });
          const weather = { ...AIR, temperatureC, stationName: name };
          await addNote(await createSetup({ ...TUNE, weather, name, kartId, track: { name } }), note);
        }
        const original = await dump();
        await exportBackup();

        (await startDevice()).picked = Buffer.from(first.saved[0].text);
        await restoreBackup((await openBackup()).offer.backup, 'replace');
        const restored = await dump();
        expect(restored).toEqual(original);
        expect(
          restored.setups.map((it, i) => [it.name, restored.notes[i].text, it.weather.temperatureC]),
        ).toEqual(entries.map(([name, note, temperatureC]) => [name, note, temperatureC + 0]));
      },
    ),
    { seed: 5, numRuns: 60 },
  );
}, 60_000);

describe('the time of the last backup', () => {
  test('is kept once the file is saved, and not when the user cancels', async () => {
    const device = await startDevice();
    const cancelled = jest.spyOn(services().files, 'save').mockResolvedValueOnce(false);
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
    const notes = Array.from({ length: 1750 }, (_, index) => ({ ...note, id: `note-${index}` }));
    await write((sql) => insertRecords(sql, NOTES, notes));
    await exportBackup();
    expect([device.saved, useStore.getState().lastBackupAt]).toEqual([[], null]);
    expect(lastNotice().message).toEqual({ code: 'backupTooLarge' });
  }, 60_000);
});

describe('merging', () => {
  test('keeps the reference and preferences, joins tracks by name, and adds nothing the second time', async () => {
    const device = await startDevice();
    const mine = await createSetup({ ...TUNE, track: { name: 'GENK' } }, { asReference: true });
    device.picked = Buffer.from(backupText(season));
    const added = async () => (await openBackup()).offer.comparison.lists.map((list) => list.added);
    expect(await added()).toEqual([1, 1, 3, 1, 2, 1]);

    await restoreBackup(season, 'merge');
    const { reference, tracks, preferences } = useStore.getState();
    expect([reference.id, preferences.units]).toEqual([mine, 'metric']);
    expect(tracks.map(({ name }) => name)).toEqual(['GENK', 'Le Mans']);
    expect((await dump()).runs[0].trackId).toBe(tracks[0].id);

    const once = await storedRecords();
    expect(await added()).toEqual([0, 0, 0, 0, 0, 0]);
    await restoreBackup(season, 'merge');
    expect(await storedRecords()).toEqual(once);
  });

  test('takes the later edit of a setup that both have', async () => {
    await startDevice();
    const id = await createSetup(TUNE);
    const earlier = await dump();
    await updateSetup(id, { ...TUNE, mainJet: 133 });
    const later = await dump();

    await restoreBackup(earlier, 'merge');
    expect(await dump()).toEqual(later);
    await restoreBackup(earlier, 'replace');
    await restoreBackup(later, 'merge');
    expect(await dump()).toEqual(later);
  });
});

test('a restore can be undone, at once or after a restart, and nothing entered since is lost', () =>
  inFolder(async (folder) => {
    const device = await startDevice(folder);
    await createSetup({ ...TUNE, name: 'Mine' });
    await setPreferences({ theme: 'dark' });
    const mine = await dump();

    await restoreBackup(season, 'replace');
    expect(await dump()).toEqual(season);
    await createSetup({ ...TUNE, name: 'Since' });
    await undo();
    expect(await dump()).toEqual(mine);
    expect((await openSetAside()).offer.backup.setups.at(-1).name).toBe('Since');

    await restoreBackup(season, 'replace');
    await device.restart();
    await restoreBackup((await openSetAside()).offer.backup, 'replace');
    expect(await dump()).toEqual(mine);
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
    [{ code: 'newer' }, () => '{"app": "carb-tuner", "format": 2}'],
    [{ code: 'tooLarge' }, () => Buffer.alloc(50 * 2 ** 20 + 1)],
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
    [{ code: 'brokenLink', list: 'runs', field: 'kartId' }, set('runs', 0, { kartId: 'gone' })],
    [{ code: 'secondReference', position: 3 }, set('setups', 2, { isReference: true })],
  ])('names the cause: %j', (refusal, content) => {
    expect(read(content())).toMatchObject({ ok: false, refusal });
  });

  test('refuses one over the limit without reading it', async () => {
    await startDevice();
    const bytes = jest.fn();
    jest.spyOn(services().files, 'pick').mockResolvedValue({ name: 'film', sizeBytes: 4e9, bytes });
    expect(await openBackup()).toEqual({ refusal: { code: 'tooLarge' } });
    expect(bytes).not.toHaveBeenCalled();
  });

  test('never throws on a mangled one, and whatever it accepts can be restored', async () => {
    const places = (node) =>
      node && typeof node === 'object'
        ? Object.keys(node).flatMap((key) => [[node, key], ...places(node[key])])
        : [];
    const ids = ['theirs-1', 'theirs-2', 'kart-7', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9+14:00'];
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
        expect(await restoreBackup(reading.backup, 'merge')).toBe(true);
        expect(await restoreBackup(reading.backup, 'replace')).toBe(true);
        expect(read(backupText(await dump())).ok).toBe(true);
      }),
      { seed: 11, numRuns: 1500 },
    );
    expect(accepted).toBeGreaterThan(50);
  }, 120_000);
});
