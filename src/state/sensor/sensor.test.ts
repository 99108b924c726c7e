import { AppState } from 'react-native';
import { airDraftFrom, shownDraft } from '../../core/airDraft/fromReading';
import { withLiveValue } from '../../core/airDraft/live';
import { resolveAir } from '../../core/airDraft/resolve';
import { tune } from '../../core/fixtures/tunes';
import { airPlaceOf, NO_PLACE, placeAt } from '../../core/here/changes';
import { givenAltitude } from '../../core/records/reading';
import { doubtedHpa, mayStandBy, placeInDoubt } from '../../core/sensors/place';
import { selectRecords } from '../../db/records';
import { write } from '../actions/write';
import { recordFitted } from '../fittings/fittings';
import { currentFields, endNumber, enterAir, enterAltitude } from '../here/air';
import { currentToday } from '../here/current';
import { choosePlace, setWet } from '../here/here';
import { todaysQuestion } from '../here/question';
import { runConditions } from '../here/runConditions';
import { shownHere } from '../here/shown';
import { createKart } from '../karts/karts';
import { services, setServices, timestamp } from '../services';
import { useStore } from '../store';
import { startDevice } from '../testing/device';
import { addTrack, trackNamed } from '../tracks/tracks';
import { believePressure, confirmSensorRise, followSensor, handBackToSensor, standByPlace } from './sensor';
import { useSensorStatus } from './status';

const MINUTE = 60_000;
const SENSOR = { id: 'ours', type: 'ruuvi', name: 'Ruuvi 884F' };
/** A standard day has 998.9 hPa at Lonato's 120 m, and 835.2 at Denver's 1,600 m. */
const PIT = { temperatureC: 20, humidityPct: 60, pressureHpa: 999 };

let clock = 0;
let busy = false;
let onAir = null;
let onAppState = (_state) => {};

const settle = async () => {
  await Promise.resolve();
  await write(async () => {});
};
const listen = () => followSensor({ ...SENSOR }, () => busy);
const weather = () => currentToday().weather;
const readings = () => selectRecords(services().db, 'readings', 'ORDER BY at');
const inDoubt = () => placeInDoubt(useStore.getState().here, useStore.getState().tracks);
const usedAndAsked = () => [weather().pressureHpa, doubtedHpa(shownHere().here)];

async function say(air = {}, afterMs = MINUTE) {
  clock += afterMs;
  onAir({ ...PIT, ...air });
  await settle();
}

async function goTo(name) {
  await choosePlace(placeAt(trackNamed(name)));
  await settle();
}

async function type(field, value) {
  const place = airPlaceOf(currentToday().place);
  clock += 1000;
  await enterAir(withLiveValue(currentFields().draft, place, field, value, timestamp()));
  endNumber();
}

beforeEach(async () => {
  await startDevice();
  [clock, busy] = [new Date(2026, 4, 9, 8).getTime(), false];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    onAppState = listener;
    return { remove() {} };
  });
  function watch(_sensor, listener) {
    onAir = listener;
    return {
      stop() {
        onAir = null;
      },
    };
  }
  setServices({ ...services(), now: () => new Date(clock), loadSensors: async () => ({ watch }) });
  await addTrack({ name: 'Lonato', altitudeM: 120 });
  await addTrack({ name: 'Denver', altitudeM: 1600 });
  await addTrack({ name: 'Genk' });
  await listen();
});
afterEach(() => followSensor(null, () => false));

test('a reading is stored every ten minutes, and when a fitting uses it', async () => {
  await createKart('Senior 21', tune(), null);
  await goTo('Lonato');
  for (let minute = 1; minute <= 25; minute++) await say({ temperatureC: 20 + minute / 10 });
  const stored = async () => (await readings()).map((it) => it.weather.temperatureC);
  expect(await stored()).toEqual([20.1, 21.1, 22.1]);
  expect(todaysQuestion(useStore.getState()).weather.temperatureC).toBe(22.5);
  expect(useSensorStatus.getState().trend).toMatchObject({ direction: 'warming', overMs: 24 * MINUTE });

  const [facts] = useStore.getState().paddock.entrants;
  await recordFitted([{ facts, name: '', parts: tune(), weather: weather() }], { text: 'Fitted' });
  await settle();
  expect(await stored()).toEqual([20.1, 21.1, 22.1, 22.5]);
  expect(new Set((await readings()).map((it) => it.trackId))).toEqual(new Set([trackNamed('Lonato').id]));
});

test('nothing changes under a finger, nor for a flicker', async () => {
  await say();
  await say({ temperatureC: 20.1 }, 1000);
  busy = true;
  await say({ temperatureC: 24 });
  expect(runConditions().weather.temperatureC).toBe(20);
  busy = false;
  await say({ temperatureC: 24 }, 1000);
  expect(weather().temperatureC).toBe(24);
});

test('it listens only in front', () => {
  onAppState('background');
  expect(onAir).toBeNull();
  onAppState('active');
  expect(onAir).not.toBeNull();
  return settle();
});

describe('the place', () => {
  test('needs no altitude, and is never given the estimate, even by typing', async () => {
    await goTo('Genk');
    await say();
    await type('temperatureC', 18);
    expect(weather()).toMatchObject({ temperatureC: 18, pressureHpa: 999, pressureKind: 'local' });
    await type('pressureHpa', 1020);
    expect([weather(), trackNamed('Genk').altitudeM]).toEqual([null, null]);
  });

  test('gets no altitude from a form that takes over the air, or corrects it', async () => {
    await say();
    const [genk, lonato] = [trackNamed('Genk'), trackNamed('Lonato')];
    const takenAt = (track) => resolveAir(shownDraft(weather(), track.id), track).weather;
    expect([takenAt(genk), takenAt(lonato)]).toMatchObject([PIT, PIT]);
    expect([takenAt(genk), takenAt(lonato)].map(givenAltitude)).toEqual([null, 120]);
    await type('temperatureC', 18);
    expect(resolveAir(airDraftFrom(weather(), lonato.id), lonato).weather).toEqual(weather());
  });

  test('is asked about on a new day, while the air counts at no track', async () => {
    await goTo('Lonato');
    await say({}, 24 * 60 * MINUTE);
    expect(runConditions()).toMatchObject({ trackId: null, weather: PIT });
    expect(await readings()).toMatchObject([{ trackId: null }]);
    await standByPlace(inDoubt(), null);
    await settle();
    expect(runConditions()).toMatchObject({
      trackId: trackNamed('Lonato').id,
      weather: { ...PIT, altitudeM: 120 },
    });
    expect(inDoubt()).toBeNull();
  });

  test('is left when the pressure jumps, though the new one would be ordinary there', async () => {
    await goTo('Lonato');
    await say();
    await say({ pressureHpa: 997 }, 60 * MINUTE);
    expect(currentToday().place.track.name).toBe('Lonato');
    await say({ pressureHpa: 980 }, 60 * MINUTE);
    expect([currentToday().place, weather().pressureHpa]).toEqual([NO_PLACE, 980]);
    expect(inDoubt().track.name).toBe('Lonato');
  });

  test('may overrule an impossible pressure only to the rich side', async () => {
    await goTo('Denver');
    await say();
    expect(mayStandBy(inDoubt(), 999)).toBe(false);

    await say({ pressureHpa: 835 });
    await goTo('Lonato');
    expect(mayStandBy(inDoubt(), 835)).toBe(true);
    expect((await readings()).filter((it) => it.trackId)).toEqual([]);
    await standByPlace(inDoubt(), 835);
    await say({ pressureHpa: 835 });
    expect(weather()).toMatchObject({ altitudeM: 120, origins: { pressureHpa: 'assumed' } });
  });

  test.each([877, 980])('is no longer said not to fit once %d hPa is over', async (pressureHpa) => {
    await goTo('Lonato');
    await say();
    await say({ pressureHpa });
    await say({ pressureHpa });
    expect(usedAndAsked()).toEqual([pressureHpa, pressureHpa]);
    await say();
    expect(usedAndAsked()).toEqual([999, null]);
    await standByPlace(inDoubt(), null);
    await say();
    expect(currentToday().place.track.name).toBe('Lonato');
  });

  test('stays when a sensor that was overruled recovers', async () => {
    await goTo('Lonato');
    await say({ pressureHpa: 877 });
    await standByPlace(inDoubt(), 877);
    await say();
    expect([currentToday().place.track.name, ...usedAndAsked()]).toEqual(['Lonato', 999, null]);
  });

  test('has a jump in pressure asked about while it is in doubt, also with no altitude', async () => {
    await goTo('Genk');
    await say({}, 24 * 60 * MINUTE);
    await say({ pressureHpa: 700 });
    expect(shownHere().here.inDoubt.misfitHpa).toBe(700);
  });

  test('keeps the rain when it is confirmed or its altitude is typed, but not when a track is left', async () => {
    await goTo('Lonato');
    await say({}, 24 * 60 * MINUTE);
    await setWet(true);
    await standByPlace(inDoubt(), null);
    await settle();
    expect(runConditions()).toMatchObject({ trackId: trackNamed('Lonato').id, wet: true });

    await choosePlace(NO_PLACE);
    expect(runConditions().wet).toBe(false);
    await setWet(true);
    for (const altitudeM of [1, 12, 120]) await enterAltitude(altitudeM);
    expect(runConditions().wet).toBe(true);
  });

  test('gets no air that was heard somewhere else', async () => {
    await say();
    clock += 5 * MINUTE;
    await goTo('Lonato');
    expect(weather()).toBeNull();
  });
});

test('a quantity that is missing is assumed, and one that goes out of range is kept', async () => {
  await goTo('Lonato');
  await say({ pressureHpa: null });
  const measuredAt = timestamp();
  await say({ pressureHpa: null, humidityPct: 163 }, 2 * MINUTE);
  expect(weather()).toMatchObject({
    humidityPct: 60,
    keptFrom: { humidityPct: measuredAt },
    origins: { pressureHpa: 'assumed' },
  });
});

test('a sudden rise is held, also over a restart hours later, until it is confirmed', async () => {
  await say();
  await say({ temperatureC: 24 });
  await say({ temperatureC: 28 });
  expect([weather().temperatureC, useSensorStatus.getState().heldC]).toEqual([20, 28]);
  await listen();
  await say({ temperatureC: 28 }, 150 * MINUTE);
  expect(weather().temperatureC).toBe(20);
  expect(await readings()).toHaveLength(1);
  confirmSensorRise();
  expect(weather().temperatureC).toBe(28);
  await settle();
});

describe('a fall in pressure with no place', () => {
  test.each([
    ['a jump', [700], MINUTE, [999, 700]],
    ['a jump within a second', [700], 1000, [999, 700]],
    ['a jump that is over', [700, 998.8], 1000, [998.8, null]],
    ['small steps', [996, 993, 990], MINUTE, [999, 990]],
    ['a jump back from a rise', [1020, 999], MINUTE, [1020, 999]],
    ['the weather', [997, 995, 993, 991], 60 * MINUTE, [991, null]],
    ['hours of the same', [990, 990, 990, 990], 60 * MINUTE, [999, 990]],
    ['another day', [877], 24 * 60 * MINUTE, [877, null]],
  ])('what is used and what is asked about: %s', async (_, pressures, everyMs, expected) => {
    await say();
    for (const pressureHpa of pressures) await say({ pressureHpa }, everyMs);
    expect(usedAndAsked()).toEqual(expected);
  });

  test('is held until it is confirmed, and later falls count from there', async () => {
    await say();
    await say({ pressureHpa: 877 });
    await setWet(true);
    await listen();
    await say({ pressureHpa: 877 });
    expect(usedAndAsked()).toEqual([999, 877]);
    await believePressure();
    expect(usedAndAsked()).toEqual([877, null]);
    await say({ pressureHpa: 700 });
    expect(usedAndAsked()).toEqual([877, 700]);
  });

  test('is not asked about again once the user has said that they are elsewhere', async () => {
    await goTo('Lonato');
    await say();
    await say({ pressureHpa: 877 });
    await believePressure();
    await say({ pressureHpa: 877 });
    expect(usedAndAsked()).toEqual([877, null]);
  });

  test.each([
    ['Genk', 835],
    ['Denver', null],
  ])('is borne out only by an altitude: %s', async (name, asked) => {
    await say();
    await say({ pressureHpa: 835 });
    await goTo(name);
    expect(doubtedHpa(shownHere().here)).toBe(asked);
  });
});

describe('typing', () => {
  test('a temperature overrides the sensor until it is handed back, or old', async () => {
    await say();
    await type('temperatureC', 15);
    await say();
    expect([weather().temperatureC, useSensorStatus.getState().override]).toEqual([15, 'reading']);
    handBackToSensor();
    expect([weather().temperatureC, useSensorStatus.getState().override]).toEqual([20, null]);
    await type('temperatureC', 15);
    await say({}, 181 * MINUTE);
    expect(weather().temperatureC).toBe(20);
  });

  test.each([
    ['temperatureC', null, 'reading'],
    ['humidityPct', 800, 'figure'],
    ['pressureHpa', 899, 'needsAltitude'],
  ])('a %s of %s that makes no reading stays, and is told as what it is', async (field, value, override) => {
    await say();
    await type(field, value);
    await say();
    expect(currentFields().draft.entries[field].value).toBe(value);
    expect([weather(), useSensorStatus.getState().override]).toEqual([null, override]);
  });

  test('a humidity replaces only that, and does not age the reading', async () => {
    await say();
    await type('humidityPct', 80);
    await say({ pressureHpa: 998 }, 30 * MINUTE);
    expect(weather()).toMatchObject({ humidityPct: 80, pressureHpa: 998, observedAt: timestamp() });
    expect(useSensorStatus.getState().override).toBe('figure');
    handBackToSensor();
    expect(weather().humidityPct).toBe(60);
    await settle();
  });
});
