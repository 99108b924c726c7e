import fc from 'fast-check';
import { withPressureKind } from '../../core/airDraft/edit';
import { withLiveValue } from '../../core/airDraft/live';
import { air, tune } from '../../core/fixtures/tunes';
import { airPlaceOf, NO_PLACE, placeAt } from '../../core/here/changes';
import { entryOf } from '../../core/here/entry';
import { isOld } from '../../core/here/today';
import { selectRecords } from '../../db/records';
import { act, useRecentActions } from '../actions/act';
import { joinRecords } from '../joins/joins';
import { addKart } from '../karts/newKart';
import { services, setServices, timestamp } from '../services';
import { useStore } from '../store';
import { inFolder, lastNotice, startDevice, undo } from '../testing/device';
import { addTrack, chooseTrack, deleteTrack, trackNamed, updateTrack } from '../tracks/tracks';
import { currentFields, endNumber, enterAir, enterAltitude } from './air';
import { currentToday } from './current';
import { choosePlace, forgetWhatIsAhead, makeTodaysAir, setWet } from './here';
import { runConditions } from './runConditions';

const HOUR = 3_600_000;
let clock = 0;
const stopClock = () => setServices({ ...services(), now: () => new Date(clock) });

async function start(folder?) {
  const device = await startDevice(folder);
  clock = new Date(2026, 4, 9, 8).getTime();
  stopClock();
  await addTrack({ name: 'Lonato', altitudeM: 120 });
  await addTrack({ name: 'Denver', altitudeM: 1600 });
  useRecentActions.setState({ actions: [] });
  return device;
}

const goTo = (name) => choosePlace(placeAt(trackNamed(name)));

async function type(field, ...keys) {
  for (const value of keys) {
    const place = airPlaceOf(currentToday().place);
    if (field === 'altitudeM') await enterAltitude(value);
    else await enterAir(withLiveValue(currentFields().draft, place, field, value, timestamp()));
  }
  endNumber();
}

const sayPressureIs = (kind) => enterAir(withPressureKind(currentFields().draft, kind));
const kept = async () =>
  (await selectRecords(services().db, 'readings', 'ORDER BY at')).map(({ weather }) => weather);

test('a typed temperature is answered before it is saved, and even if it cannot be', async () => {
  const device = await start();
  await act({ text: 'Added' }, (edit) => addKart(edit, 'Senior', tune(), tune()));
  await goTo('Denver');
  device.intercept = (statement) => {
    if (statement.startsWith('REPLACE')) throw new Error('database or disk is full');
  };
  const jet = () => {
    const { paddock, model } = useStore.getState();
    return entryOf(paddock.karts[0], currentToday().question, model).toFit.mainJet;
  };
  const saving = type('temperatureC', 25);
  // The baseline, 130 × (0.9690 / 1.225)^¼.
  expect(jet()).toBe(123);
  await saving;
  expect(lastNotice().message).toEqual({ code: 'storageFull' });
  expect(jet()).toBe(123);
});

test('half-typed numbers leave no trace, and each finished reading is kept once', async () => {
  await start();
  await type('temperatureC', 1, 12);
  await type('altitudeM', 1, 16, 160);
  clock += HOUR;
  await type('temperatureC', 2, 24);
  await type('humidityPct', 6, 65);
  clock += HOUR;
  await type('temperatureC', 3, null);
  expect(currentToday().weather).toBeNull();
  expect(useStore.getState().here.weather).toMatchObject({ temperatureC: 24 });
  expect(await kept()).toMatchObject([
    { temperatureC: 12, altitudeM: 160 },
    { temperatureC: 24, humidityPct: 65, altitudeM: 160 },
  ]);
});

test('an altitude corrects the air that was just typed, and later is another place', async () => {
  await start();
  await type('altitudeM', 1200);
  await type('temperatureC', 20);
  await type('altitudeM', null, 1, 12, 120);
  expect(runConditions().weather).toMatchObject({ temperatureC: 20, altitudeM: 120 });
  clock += HOUR;
  await type('altitudeM', 1, 18, 180, 1800);
  expect(currentToday()).toMatchObject({ place: { altitudeM: 1800 }, weather: null });
  expect(await kept()).toMatchObject([{ altitudeM: 120 }]);
});

test('a track remembers the kind of pressure that was named there', async () => {
  await start();
  await goTo('Lonato');
  await type('temperatureC', 20);
  await type('pressureHpa', 1015);
  expect(currentToday().weather).toBeNull();
  await sayPressureIs('seaLevel');
  expect(trackNamed('Lonato')).toMatchObject({ altitudeM: 120, pressureKind: 'seaLevel' });
  expect(trackNamed('Denver').pressureKind).toBeNull();
});

test('a form that names another track leaves today’s place alone, unless its air is made today’s', async () => {
  await start();
  await goTo('Lonato');
  await type('temperatureC', 20);
  await act({ text: 'Saved' }, (edit) => chooseTrack(edit, { name: 'Denver', altitudeM: 1650 }));
  expect(currentToday()).toMatchObject({ place: { track: { name: 'Lonato' } }, weather: { altitudeM: 120 } });
  const thin = air({ altitudeM: 1600, pressureHpa: 835, observedAt: timestamp() });
  await act({ text: 'Saved' }, (edit) => makeTodaysAir(edit, thin, trackNamed('Lonato').id));
  expect(currentToday()).toMatchObject({ place: { track: null, altitudeM: 1600 }, weather: thin });
});

test('deleting today’s track leaves no place, and Undo brings it back with its air', async () => {
  await start();
  await goTo('Lonato');
  await type('temperatureC', 20);
  await deleteTrack(trackNamed('Lonato').id);
  expect(currentToday()).toMatchObject({ place: NO_PLACE, weather: null });
  await undo();
  expect(currentToday().weather).toMatchObject({ temperatureC: 20, altitudeM: 120 });
});

test('air and rain entered with the clock ahead stay old when the right time catches up', async () => {
  await start();
  await goTo('Lonato');
  clock += 2 * HOUR;
  await type('temperatureC', 20);
  await setWet(true);
  clock -= 2 * HOUR;
  expect(runConditions()).toMatchObject({ weather: null, wet: false });
  await forgetWhatIsAhead();
  clock += 4 * HOUR;
  expect(runConditions()).toMatchObject({ weather: null, wet: false });
});

test('racing goes on past midnight, and the morning after asks where you are', async () => {
  await start();
  clock += 15.5 * HOUR;
  await goTo('Lonato');
  await type('temperatureC', 14);
  clock += HOUR;
  expect(runConditions().weather).toMatchObject({ temperatureC: 14 });
  clock += 7 * HOUR;
  await type('temperatureC', 9);
  expect(currentToday()).toMatchObject({ toConfirm: true, weather: null });
});

const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);
const anyTrack = fc.nat(2);
const anyAltitude = fc.constantFrom(0, 120, 450, 1600, null);
const anyStep = fc.oneof(
  { weight: 5, arbitrary: step('temperature', fc.integer({ min: -5, max: 40 })) },
  { weight: 2, arbitrary: step('go', anyTrack) },
  { weight: 3, arbitrary: step('wait', fc.constantFrom(0.01, 0.5, 2, 4, 13, 24, 170)) },
  { weight: 2, arbitrary: step('confirm') },
  step('pressure', fc.constantFrom(835, 1000, 1015), fc.constantFrom('local', 'seaLevel')),
  step('altitude', anyAltitude),
  step('editTrack', anyTrack, anyAltitude),
  step('addTrack', anyAltitude),
  step('deleteTrack', anyTrack),
  step('join', anyTrack, anyTrack),
  step('setupAir', anyTrack, fc.constantFrom(120, 1600)),
  step('undo'),
  step('restart'),
);

test('no sequence of actions, restarts and days answers for another altitude, or takes old air as new', async () => {
  const seen = { fresh: 0, old: 0 };
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 40 }), (steps) =>
    inFolder(async (folder) => {
      const device = await start(folder);
      const onScreen = () => currentFields().altitudeM;
      // What the user knows without the app: when they last gave each figure, and where the screen said they were.
      const given = { temperatureAt: 0, altitudeM: null };
      const withTrack =
        (work) =>
        (nth, ...rest) => {
          const { tracks } = useStore.getState();
          return tracks.length > 0 && work(tracks[nth % tracks.length], ...rest);
        };
      const actions = {
        async temperature(value) {
          if (currentToday().toConfirm) return;
          await type('temperatureC', Math.trunc(value / 10), value);
          Object.assign(given, { temperatureAt: clock, altitudeM: onScreen() });
        },
        async pressure(value, kind) {
          await type('pressureHpa', 10, value);
          await sayPressureIs(kind);
        },
        async altitude(value) {
          const { place, toConfirm } = currentToday();
          if (place.track || toConfirm) await choosePlace(NO_PLACE);
          await type('altitudeM', 1, value);
          if (value !== null && clock - given.temperatureAt < HOUR / 4) given.altitudeM = value;
        },
        go: withTrack((track) => choosePlace(placeAt(track))),
        confirm: () => choosePlace(currentToday().place),
        wait(hours) {
          clock += hours * HOUR;
        },
        editTrack: withTrack(({ id }, altitudeM) => updateTrack(id, { altitudeM })),
        addTrack: (altitudeM) => addTrack({ name: 'Genk', altitudeM }),
        deleteTrack: withTrack(({ id }) => deleteTrack(id)),
        join: withTrack(({ id: keptId }, other) =>
          withTrack(({ id }) => joinRecords({ kind: 'tracks', keptId, otherId: id }, { text: 'Joined' }))(
            other,
          ),
        ),
        setupAir: withTrack(async ({ id }, altitudeM) => {
          const weather = air({ altitudeM, pressureKind: 'seaLevel', observedAt: timestamp() });
          await act({ text: 'Saved' }, (edit) => makeTodaysAir(edit, weather, id));
          Object.assign(given, { temperatureAt: clock, altitudeM });
        }),
        undo: () => useRecentActions.getState().actions[0]?.undo(),
        async restart() {
          await device.restart();
          useRecentActions.setState({ actions: [] });
          stopClock();
        },
      };
      for (const [name, ...values] of steps) {
        await actions[name](...values);
        expect(lastNotice()?.message.code ?? '').not.toMatch(/saveFailed|recordMissing/);
        const { place, question } = currentToday();
        if (place.track) {
          const [stored] = await selectRecords(services().db, 'tracks', 'WHERE id = ?', [place.track.id]);
          expect(onScreen()).toBe(stored.altitudeM);
        }
        if (!question) continue;
        const { weather } = question;
        expect([weather.altitudeM, weather.altitudeM]).toEqual([onScreen(), given.altitudeM]);
        if (clock - given.temperatureAt > 3 * HOUR) expect(isOld(weather)).toBe(true);
        expect(runConditions().weather).toEqual(isOld(weather) ? null : weather);
        seen[isOld(weather) ? 'old' : 'fresh'] += 1;
      }
    }),
  );
  await fc.assert(property, { seed: 11, numRuns: 30, endOnFailure: true });
  expect(seen.fresh).toBeGreaterThan(100);
  expect(seen.old).toBeGreaterThan(5);
});

test('keys typed faster than the disk are saved together, as the last one left the air', async () => {
  const device = await start();
  await goTo('Lonato');
  let commits = 0;
  device.intercept = (statement) => {
    if (statement === 'COMMIT') commits += 1;
  };
  const place = airPlaceOf(currentToday().place);
  const key = (value) =>
    enterAir(withLiveValue(currentFields().draft, place, 'temperatureC', value, timestamp()));
  await Promise.all([2, 24, 245, 24, 24.5].map(key));
  expect(commits).toBe(1);
  expect(await kept()).toMatchObject([{ temperatureC: 24.5 }]);
  expect(useStore.getState().here.weather.temperatureC).toBe(24.5);
});

test('typing the air folds an offer to undo, which still works', async () => {
  await start();
  await goTo('Lonato');
  await type('temperatureC', 12);
  expect(lastNotice()).toMatchObject({ folded: true, message: { name: 'Denver' } });
  await lastNotice().undo();
  expect(useStore.getState().tracks).toMatchObject([{ name: 'Lonato' }]);
});
