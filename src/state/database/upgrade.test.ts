import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import * as v from 'valibot';
import { answer } from '../../core/answer/answer';
import { air } from '../../core/fixtures/tunes';
import { ExportedRow1 } from '../../core/format1/exportedRow';
import { baselineOf } from '../../core/format1/richness';
import { baselineTune } from '../../core/model';
import { PRESET_IDS } from '../../core/records/tune';
import { resolveDraft, SetupDraftSchema } from '../../core/setupDraft';
import { readShare } from '../../core/sharing/shareCode';
import { finish } from '../../core/steps';
import { readBackup } from '../../db/backup/read';
import { fixture, jsonFixture } from '../../db/fixtures/fixtures';
import { restoreBackup } from '../backup/restore';
import { services } from '../services';
import { loadDraft } from '../setups/draft';
import { sharedSetupId } from '../setups/shared';
import { importedObservations } from '../stations/observations';
import { useStore } from '../store';
import { inFolder, startDevice } from '../testing/device';
import { answersIn, backUp, factsIn, merge, replace, storedFacts, twoPhones } from '../testing/phones';
import { drive, entrant } from '../testing/season';
import { useDatabaseStatus } from './status';

const EXPECTED = jsonFixture('team-1.expected.json');
const store = () => useStore.getState();
const state = () => useDatabaseStatus.getState().state;
const all = async (kind) => (await backUp()).records[kind].map(({ fact }) => fact);
const named = async (kind, name) => (await all(kind)).find((fact) => fact.name === name);

function read(name, change = (_file) => {}) {
  const file = jsonFixture(name);
  change(file);
  return finish(readBackup(Buffer.from(JSON.stringify(file))));
}

const withOldDatabase = (work, bytes = fixture('team-1.sqlite')) =>
  inFolder(async (folder) => {
    const file = join(folder, 'carb-tuner.db');
    writeFileSync(file, bytes);
    await work(await startDevice(folder, 'later'), file);
  });

async function restoreOld(name, change?) {
  await startDevice();
  await replace(read(name, change).backup);
}

test('every kart gets the ideal jet that release 0.1 gave, or a richer one, and carries what it did', () =>
  withOldDatabase(async () => {
    for (const { air: figures, karts } of EXPECTED.answers) {
      expect(store().karts.map(({ name }) => name)).toEqual(Object.keys(karts));
      for (const [name, was] of Object.entries(karts)) {
        const { mainJet, standing } = answer(entrant(name).facts, { weather: air(figures) }, store().model);
        if (['Stepping', 'Edited leaner'].includes(name)) expect(mainJet.ideal).toBeGreaterThan(was.ideal);
        else expect(mainJet.ideal).toBeCloseTo(was.ideal, 3);
        expect(mainJet.chosen.jet).toBeGreaterThanOrEqual(was.jet);
        expect(standing.fitted?.mainJet ?? null).toBe(was.fitted);
      }
    }
    const jets = store().movedByUpgrade.filter(({ part }) => part === 'mainJet');
    expect(jets.map(({ name, from, to }) => `${name} ${from} ${to}`)).toEqual([
      'Stepping 133 135',
      'Bracketed 125 126',
      'Edited leaner 124 130',
    ]);
  }));

test('no baseline is leaner than it was, since a kart without a proof still rests on it', () => {
  const { model } = store();
  for (const presetId of PRESET_IDS) {
    for (const evo of [true, false]) {
      const now = baselineTune({ presetId, evo, restrictor: null }, model);
      expect(now.mainJet).toBeGreaterThanOrEqual(baselineOf({ engineId: presetId, evo }).mainJet);
    }
  }
});

test('all that was stored comes through', () =>
  withOldDatabase(async () => {
    const { preferences, here, tracks, model, reference, lastBackupAt, fuels } = store();
    expect(preferences).toMatchObject({ language: 'it', theme: 'dark' });
    expect(reference.name).toBe('Reference');
    expect(lastBackupAt).toMatch(/^2026-05-02/);
    expect(fuels.map(({ oilPercent }) => oilPercent).sort()).toEqual([2, 4]);
    expect(tracks.find(({ id }) => id === here.trackId)).toMatchObject({
      name: 'Genk',
      lengthM: 1360,
      altitudeM: 78,
    });
    expect(here).toMatchObject({ weather: { temperatureC: 20 }, wetSince: expect.stringMatching(/^2026/) });
    expect(await all('readings')).toHaveLength(2);
    expect([model.stock.rotax.mainJet.get('140'), model.stock.rotax.needle.get('X99')]).toEqual([
      false,
      true,
    ]);
    expect(model.rules).toMatchObject({ evo: { needle: ['K57', 'K98'] }, nonEvo: { floatWeight: [5.2] } });
    expect(await all('changes')).toContainEqual(
      expect.objectContaining({ field: 'presetId', newValue: 'rotax-junior' }),
    );
    expect((await all('runs')).map(({ wet }) => wet)).toEqual([false, false, true, false, false, false]);
    expect(await named('setups', 'Cold')).toMatchObject({
      weather: { origins: { pressureHpa: 'station' }, stationName: 'EBBR' },
      advised: { basis: { name: 'Reference', tune: { mainJet: 129 } } },
    });
    expect(await named('setups', 'Edited leaner')).toMatchObject({ mainJet: 124, advised: null });
    expect(await importedObservations()).toMatchObject([{ siteName: 'Brussels' }]);

    const draft = await loadDraft(SetupDraftSchema);
    expect(draft).toMatchObject({ name: 'Unfinished', step: 'track', trackName: 'Ampfing' });
    expect(resolveDraft(draft, tracks, model).tune).toMatchObject({
      mainJet: 133,
      weather: { temperatureC: 11, pressureHpa: 1020, pressureKind: 'seaLevel', altitudeM: 450 },
    });

    expect(await named('setups', 'Set aside')).toBeUndefined();
    await restoreBackup({ mode: 'back' });
    expect(await named('setups', 'Set aside')).toBeDefined();
  }));

test('its own backup, exports and received link name the records that the database has', () =>
  withOldDatabase(async () => {
    const facts = await storedFacts();
    expect(factsIn(read('team-1.json').backup)).toEqual(facts);
    await merge(read('team-1.json').backup);
    expect(await storedFacts()).toEqual(facts);

    const rows = Papa.parse(fixture('runs-1.csv').toString().trim()).data.slice(-6);
    for (const { entry } of rows.map((row) => v.parse(ExportedRow1, JSON.parse(row.at(-1))))) {
      expect(entry.run).toMatchObject(facts[`runs ${entry.run.id}`]);
      expect(entry.kart.engine).toEqual(facts[`engines ${entry.run.engineId}`]);
    }

    const { code, setup } = readShare(EXPECTED.shareCode, store().model);
    expect(setup).toMatchObject({ presetId: 'rotax-senior', mainJet: 125, lapTimeS: 52.3, fuelId: null });
    expect(facts[`setups ${sharedSetupId(code)}`].weather).toEqual(setup.weather);
  }));

test(
  'a failure at any statement leaves the old file as it was',
  () =>
    withOldDatabase(async (device, file) => {
      const old = fixture('team-1.sqlite');
      let failed = '';
      for (let failAt = 1; failed !== 'COMMIT'; failAt++) {
        await services().db.close();
        writeFileSync(file, old);
        let count = 0;
        device.intercept = (statement) => {
          if (++count !== failAt) return;
          failed = statement;
          throw new Error('database or disk is full');
        };
        await device.restart();
        expect([failed, state(), readFileSync(file).equals(old)]).toEqual([failed, 'failed', true]);
      }
      await device.restart();
      expect(store().karts).toHaveLength(8);
    }),
  60_000,
);

test('an old database with a garbled record is left as it is, and its backup restores beside it', () => {
  const garbled = Buffer.from(
    fixture('team-1.sqlite').toString('latin1').replaceAll('"rich"', '"r1ch"'),
    'latin1',
  );
  return withOldDatabase(async (device, file) => {
    expect(state()).toBe('damaged');
    await replace(read('team-1.json').backup);
    await device.restart();
    expect([store().karts.length, readFileSync(file).equals(garbled)]).toEqual([8, true]);
  }, garbled);
});

test('the file that took the place of a damaged one is the one that is upgraded', () =>
  withOldDatabase(
    async (device, file) => {
      writeFileSync(file.replace('.db', '-2.db'), fixture('team-1.sqlite'));
      await device.restart();
      expect([state(), store().karts.length]).toEqual(['ready', 8]);
    },
    fixture('database-1.sqlite').fill(7, 0, 100),
  ));

test('two phones that went their own ways double nothing, lose no edit, and call a tied verdict Lean', async () => {
  const { onBoth, exchange } = await twoPhones();
  await onBoth((place) => replace(read(['team-1.json', 'other-phone-1.json'][place]).backup));
  const before = Object.keys(await storedFacts());
  await exchange();
  const [onA, onB] = await onBoth(storedFacts);
  expect(onA).toEqual(onB);
  expect(Object.keys(onA).filter((key) => !before.includes(key))).toEqual([
    expect.stringMatching(/^runs b-/),
    // The Lean verdict had raised that phone's target.
    `proofs ${entrant('Accepted').facts.proofs[0].id}`,
  ]);
  expect(await named('setups', 'Moved')).toMatchObject({ mainJet: 135, lapTimeS: 55.5 });
  expect((await all('runs')).find(({ note }) => note)).toMatchObject({ note: 'Pulls well', verdict: 'lean' });
});

test('what was fitted for the reference becomes a kart', async () => {
  await restoreOld('no-kart-1.json');
  expect(store()).toMatchObject({
    team: { law: 'classic' },
    karts: [{ name: 'Reference' }],
    fittings: [{ mainJet: 131 }],
  });
  expect(answersIn(air(EXPECTED.answers[0].air))).toEqual(['Fit 129']);
});

test('a run that was dated in the future clears no later lean mark', async () => {
  await restoreOld('team-1.json', ({ runs }) => {
    runs.find(({ note }) => note).at = '2027-05-02T08:00:00.000Z';
  });
  await drive('Accepted', 129, 'lean');
  expect(answersIn()[0]).toBe('Fit 130');
});

test('a clip that was edited richer together with its needle does not go back', async () => {
  await restoreOld('team-1.json', ({ setups }) => {
    Object.assign(
      setups.find(({ name }) => name === 'Edited leaner'),
      { needle: 'K98', clip: 5 },
    );
  });
  expect(entrant('Edited leaner').facts.proofs).toMatchObject([{ needle: 'K57', clip: 5 }]);
});

test('of the old example only what was touched stays, in air that is marked as made up', async () => {
  const examples = async () =>
    Object.keys(await storedFacts())
      .filter((key) => key.includes('example:'))
      .sort();
  await restoreOld('team-1.json', (file) => {
    file.notes = file.notes.filter(({ text }) => text !== 'Try this');
  });
  expect(await examples()).toEqual([]);

  await restoreOld('team-1.json', ({ karts }) => {
    karts.find(({ name }) => name === 'Mini 7').name = 'My Mini';
  });
  expect(await examples()).toEqual([
    'karts example:rotax-mini',
    'setups example:setup-rain',
    'setups example:setup-rotax-mini',
    'tracks example:track',
  ]);
  expect(answer(entrant('My Mini').facts, { weather: air() }, store().model).restsOnSample).toBe(true);
});

test.each([
  ['badValue', 'runs', 2, 'tune.mainJet', ({ runs }) => Object.assign(runs[1].tune, { mainJet: 12 })],
  ['missingValue', 'karts', 1, 'engineId', ({ karts }) => delete karts[0].engineId],
  ['brokenLink', 'runs', 3, 'kartId', ({ runs }) => Object.assign(runs[2], { kartId: 'gone' })],
  ['duplicate', 'tracks', 2, 'id', ({ tracks }) => tracks.unshift(tracks[0])],
  ['badValue', 'setups', 4, 'isReference', ({ setups }) => Object.assign(setups[3], { isReference: true })],
])('an old backup is refused with %s in %s, entry %i, at %s', (code, list, position, field, change) => {
  expect(read('team-1.json', change).refusal).toEqual({ code, list, position, field });
});
