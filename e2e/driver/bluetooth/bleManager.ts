import { EventEmitter } from 'node:events';
import type { Paddock, TestSensor } from './paddock';

type Done = (error?: string | null, result?: unknown) => void;

/** The library shortens the Bluetooth SIG's UUIDs. */
const short = (uuid: string) => uuid.replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

function advertisement({ address, name, manufacturer, service }: TestSensor) {
  const contents = manufacturer
    ? {
        manufacturerData: {
          [manufacturer.companyId.toString(16).padStart(4, '0')]: { bytes: manufacturer.bytes },
        },
      }
    : { serviceUUIDs: [short(service)] };
  return { id: address, name, rssi: -60, advertising: { localName: name, ...contents } };
}

/** The native half of react-native-ble-manager, after its Java and Swift. The library's own JavaScript runs on it. */
export function nativeBleManager(paddock: () => Paddock) {
  const events = new EventEmitter();
  /** Each connected sensor's notifying characteristics. */
  const links = new Map<string, Set<string>>();
  // As on iOS, the state is not known until a moment after the start.
  let state = 'unknown';
  let scan: { allowDuplicates: boolean; seen: Set<string> } | null = null;

  const inRange = (id: string) =>
    state === 'on' ? paddock().nearby.find((it) => it.address === id) : undefined;
  const linked = (id: string) => (links.has(id) ? inRange(id) : undefined);
  const bytesIn = (sensor: TestSensor, uuid: string) =>
    Object.entries(sensor.characteristics).find(([whole]) => short(whole) === short(uuid))?.[1];
  const on = (name: string) => (listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const drop = (peripheral: string) => links.delete(peripheral) && events.emit('disconnect', { peripheral });

  function tick() {
    const now = paddock().bluetooth.replace('denied', 'unauthorized');
    if (now !== state) {
      state = now;
      scan = null;
      events.emit('state', { state });
    }
    for (const sensor of paddock().nearby) {
      if (!scan || (!scan.allowDuplicates && scan.seen.has(sensor.address))) continue;
      scan.seen.add(sensor.address);
      events.emit('discover', advertisement(sensor));
    }
    for (const [peripheral, notifying] of links) {
      const sensor = inRange(peripheral);
      if (!sensor) drop(peripheral);
      else
        for (const characteristic of notifying) {
          events.emit('value', {
            peripheral,
            service: short(sensor.service),
            characteristic,
            value: bytesIn(sensor, characteristic),
          });
        }
    }
  }

  return {
    /** For tests; not in the library. */
    isBusy: () => scan !== null || links.size > 0 || events.eventNames().length > 0,
    onDidUpdateState: on('state'),
    onDiscoverPeripheral: on('discover'),
    onDisconnectPeripheral: on('disconnect'),
    onDidUpdateValueForCharacteristic: on('value'),
    start(_: object, done: Done) {
      if (paddock().bluetooth === 'unsupported') return done('No bluetooth support');
      setInterval(tick, 250);
      done();
    },
    checkState(done: (state: string) => void) {
      events.emit('state', { state });
      done(state);
    },
    scan({ allowDuplicates }: { allowDuplicates: boolean }, done: Done) {
      // With Bluetooth off, Android never calls back.
      if (state !== 'on') return;
      scan = { allowDuplicates, seen: new Set() };
      done();
    },
    stopScan(done: Done) {
      scan = null;
      done();
    },
    connect(id: string, _: object, done: Done) {
      // iOS waits without end for a sensor that is out of range.
      if (!inRange(id)) return;
      if (inRange(id)?.fails === 'connect') return done('Connection error');
      links.set(id, new Set());
      done();
    },
    disconnect(id: string, _: boolean, done: Done) {
      done(drop(id) ? null : 'Peripheral not found');
    },
    retrieveServices(id: string, _: string[], done: Done) {
      const sensor = linked(id);
      if (!sensor) return done('Device is not connected');
      const characteristics = Object.keys(sensor.characteristics).map((uuid) => ({
        service: short(sensor.service),
        characteristic: short(uuid),
        properties: sensor.delivery === 'read' ? { Read: 'Read' } : { Notify: 'Notify' },
      }));
      done(null, { ...advertisement(sensor), characteristics });
    },
    read(id: string, _: string, uuid: string, done: Done) {
      const sensor = linked(id);
      if (sensor?.delivery !== 'read' || sensor.fails === 'read') return done('Read failed');
      done(null, bytesIn(sensor, uuid));
    },
    startNotification(id: string, _: string, uuid: string, done: Done) {
      if (linked(id)?.delivery !== 'notify') return done('Characteristic not found');
      links.get(id)?.add(short(uuid));
      done();
    },
  };
}
