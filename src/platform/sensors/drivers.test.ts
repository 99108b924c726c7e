import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { nativeBleManager } from '../../../e2e/driver/bluetooth/bleManager';
import { environmentalSensor, ruuviTag } from '../../../e2e/driver/bluetooth/paddock';
import { replaceWebBluetooth } from '../../../e2e/driver/bluetooth/webBluetooth';

const AIR = { temperatureC: 24.3, humidityPct: 53.49, pressureHpa: 1000.44 };
const LATER = { ...AIR, temperatureC: -2 };
const notifier = (name, air) => ({ ...environmentalSensor(name, air), delivery: 'notify' });
const seconds = (count) => jest.advanceTimersByTimeAsync(count * 1000);

let paddock = { nearby: [], bluetooth: 'on' };
function set(nearby, bluetooth = 'on') {
  paddock = { nearby, bluetooth };
  replaceWebBluetooth(paddock);
}

function phone(Platform = { OS: 'ios' }, PermissionsAndroid = {}) {
  jest.resetModules();
  const BleManager = nativeBleManager(() => paddock);
  jest.doMock('react-native', () => ({ NativeModules: { BleManager }, Platform, PermissionsAndroid }));
  const { sensors } = require('./driver');
  async function choose() {
    const search = record(sensors.search);
    await seconds(1);
    search.stop();
    return { sensor: search.heard.at(-1)?.[0].sensor, trouble: search.troubles.at(-1) };
  }
  return { ...sensors, choose, isBusy: BleManager.isBusy };
}

function browser() {
  jest.resetModules();
  return { ...require('./driver.web').sensors, isBusy: () => globalThis.testBluetooth.links.size > 0 };
}

function record(listen, ...first) {
  const [heard, troubles] = [[], []];
  return {
    heard,
    troubles,
    ...listen(
      ...first,
      (it) => heard.push(it),
      (it) => troubles.push(it),
    ),
  };
}

async function watching(open, ...nearby) {
  set(nearby);
  const driver = open();
  const { sensor } = await driver.choose();
  const watch = record(driver.watch, sensor);
  await seconds(1);
  return { ...watch, driver, sensor };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.testBluetooth = undefined;
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { userActivation: { isActive: true } },
  });
});
afterEach(() => void jest.clearAllTimers());

describe.each([
  ['phone', phone],
  ['browser', browser],
])('%s', (_, open) => {
  describe.each([
    ['RuuviTag', ruuviTag],
    ['Environmental Sensing', environmentalSensor],
    ['notifications only', notifier],
  ])('%s', (_, make) => {
    test('hears only the chosen sensor, says when it is out of range, and finds it again', async () => {
      const neighbour = make('Theirs', { ...AIR, temperatureC: 40 });
      const { heard, troubles } = await watching(open, make('Mine', AIR), neighbour);
      set([neighbour]);
      await seconds(45);
      expect(Object.assign({}, ...heard)).toEqual(AIR);
      expect(troubles).toEqual(['outOfRange']);
      set([neighbour, make('Mine', LATER)]);
      await seconds(25);
      expect(Object.assign({}, ...heard)).toEqual(LATER);
      expect(heard.map((it) => it.temperatureC)).not.toContain(40);
      expect(troubles).toEqual(['outOfRange', null]);
    });

    test('recovers from Bluetooth being off, and frees the radio when stopped', async () => {
      const { heard, troubles, stop, driver } = await watching(open, make('Mine', AIR));
      set(paddock.nearby, 'off');
      await seconds(5);
      set(paddock.nearby);
      await seconds(5);
      expect([troubles, driver.isBusy()]).toEqual([['off', null], true]);
      stop();
      heard.length = 0;
      await seconds(30);
      expect([heard, driver.isBusy()]).toEqual([[], false]);
    });

    test('a watch that is stopped at once leaves nothing running', async () => {
      const { stop, driver, sensor } = await watching(open, make('Mine', AIR));
      stop();
      const brief = record(driver.watch, sensor);
      brief.stop();
      await seconds(5);
      expect([brief.heard, brief.troubles, driver.isBusy()]).toEqual([[], [], false]);
    });
  });

  test.each(['off', 'denied'])('choosing says that Bluetooth is %s', async (trouble) => {
    set([ruuviTag('Mine', AIR)], trouble);
    expect(await open().choose()).toEqual({ trouble });
  });

  test.each(['connect', 'read'])('tries again after a failure to %s', async (fails) => {
    const { heard, troubles } = await watching(open, environmentalSensor('Mine', AIR));
    const thermometer = environmentalSensor('Mine', { temperatureC: 9 });
    set([]);
    await seconds(1);
    set([{ ...thermometer, fails }]);
    await seconds(25);
    set([thermometer]);
    await seconds(10);
    expect([troubles, heard.at(-1)]).toEqual([['outOfRange', null], { temperatureC: 9 }]);
  });

  test('says so where there is no Bluetooth', async () => {
    set([], 'unsupported');
    const { troubles } = record(open().watch, { id: 'a', type: 'ruuvi', name: 'Mine' });
    await seconds(5);
    expect(troubles).toEqual(['unsupported']);
  });
});

test('after a reload the browser needs one tap, and its chooser offers no neighbour', async () => {
  const { sensor, stop } = await watching(browser, ruuviTag('Ruuvi 884F', AIR));
  stop();
  set([ruuviTag('Ruuvi 1234', AIR)]);
  const { heard, troubles, retry } = record(browser().watch, sensor);
  await retry();
  await seconds(5);
  expect([heard, troubles]).toEqual([[], ['needsTap']]);
  set([...paddock.nearby, ruuviTag('Ruuvi 884F', LATER)]);
  await retry();
  await seconds(1);
  expect([heard[0], troubles]).toEqual([LATER, ['needsTap', null]]);
});

test('a browser that still knows the sensor refuses a neighbour of the same name', async () => {
  const ours = environmentalSensor('Pit', AIR);
  const { heard, retry } = await watching(browser, ours);
  set([{ ...environmentalSensor('Pit', LATER), address: 'next door' }]);
  await seconds(30);
  await retry();
  await seconds(10);
  expect(heard).not.toContainEqual(LATER);
  set([environmentalSensor('Pit', LATER)]);
  await retry();
  await seconds(1);
  expect(heard.at(-1)).toEqual(LATER);
});

test('a phone lists sensors, and no other device', async () => {
  const headphones = { ...ruuviTag('Headphones', AIR), manufacturer: { companyId: 0x004c, bytes: [5] } };
  set([headphones, ruuviTag('Tag', AIR), environmentalSensor('Board', AIR)]);
  const { heard } = record(phone().search);
  await seconds(1);
  expect(heard.at(-1).map(({ sensor, air }) => [sensor.name, air])).toEqual([
    ['Tag', AIR],
    ['Board', null],
  ]);
});

test.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [30, ['ACCESS_FINE_LOCATION']],
])('Android API %i is asked for %j on adding a sensor, not on watching', async (Version, names) => {
  const asked = [];
  set([ruuviTag('Mine', AIR)]);
  const driver = phone(
    { OS: 'android', Version },
    { check: async (it) => asked.includes(it), requestMultiple: async (all) => asked.push(...all) },
  );
  const watch = record(driver.watch, { id: 'a', type: 'ruuvi', name: 'Mine' });
  await seconds(5);
  watch.stop();
  expect([asked, watch.troubles]).toEqual([[], ['denied']]);
  expect((await driver.choose()).sensor.name).toBe('Mine');
  expect(asked).toEqual(names.map((name) => `android.permission.${name}`));
});
