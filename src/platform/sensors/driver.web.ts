/// <reference types="web-bluetooth" />
import type { Sensor, Sensors, SensorTrouble } from '../../core/ports/sensor';
import type { SensorType } from '../../core/sensors/sensorType';
import { SENSOR_TYPES, sensorType } from '../../core/sensors/sensorTypes';
import { type AirAttempt, type Characteristic, followService } from './followService';
import { keepListening } from './keepListening';

/** By the id that the sensor had when it was chosen: a browser may give it a new one at each visit. */
const devices = new Map<string, BluetoothDevice>();

const bytesOf = ({ buffer, byteOffset, byteLength }: DataView) =>
  new Uint8Array(buffer, byteOffset, byteLength);

/** Null if the chooser was closed. */
async function showChooser(
  types: SensorType[],
  name?: string,
): Promise<BluetoothDevice | SensorTrouble | null> {
  const filters = types.map(({ broadcast, service }) => ({
    ...(name ? { name } : {}),
    ...(broadcast
      ? { manufacturerData: [{ companyIdentifier: broadcast.companyId }] }
      : { services: [service] }),
  }));
  try {
    return await navigator.bluetooth.requestDevice({
      filters,
      optionalServices: types.map((it) => it.service),
    });
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') return 'denied';
    return (await navigator.bluetooth.getAvailability()) ? null : 'off';
  }
}

/** The chooser does not say which filter matched, so the sensor is asked for its services. */
async function identify({ gatt }: BluetoothDevice): Promise<SensorType | undefined> {
  try {
    const services = await (await gatt?.connect())?.getPrimaryServices();
    return SENSOR_TYPES.find((type) => services?.some(({ uuid }) => uuid === type.service));
  } catch {
    return undefined;
  } finally {
    gatt?.disconnect();
  }
}

async function choose() {
  const device = await showChooser(SENSOR_TYPES);
  if (device === null) return null;
  if (typeof device === 'string') return { trouble: device };
  const type = await identify(device);
  if (!type) return { trouble: 'outOfRange' as const };
  devices.set(device.id, device);
  return { sensor: { id: device.id, type: type.id, name: device.name || type.name } };
}

function adapt(characteristic: BluetoothRemoteGATTCharacteristic, attempt: AirAttempt): Characteristic {
  return {
    uuid: characteristic.uuid,
    readable: characteristic.properties.read,
    read: () => characteristic.readValue().then(bytesOf),
    subscribe(onValue) {
      const changed = () => characteristic.value && onValue(bytesOf(characteristic.value));
      characteristic.addEventListener('characteristicvaluechanged', changed);
      attempt.onEnd(() => characteristic.removeEventListener('characteristicvaluechanged', changed));
      return characteristic.startNotifications();
    },
  };
}

async function follow(gatt: BluetoothRemoteGATTServer, type: SensorType, attempt: AirAttempt) {
  attempt.onEnd(() => gatt.disconnect());
  await gatt.connect();
  const lost = () => attempt.fail('outOfRange');
  gatt.device.addEventListener('gattserverdisconnected', lost);
  attempt.onEnd(() => gatt.device.removeEventListener('gattserverdisconnected', lost));
  const offered = await (await gatt.getPrimaryService(type.service)).getCharacteristics();
  await followService(
    type,
    offered.map((it) => adapt(it, attempt)),
    attempt,
  );
}

/** Only some browsers remember a device between visits, and only those have `getDevices`. */
const permitted = async ({ id }: Sensor) =>
  devices.get(id) ?? (await navigator.bluetooth.getDevices?.())?.find((device) => device.id === id);

const watch: Sensors['watch'] = (sensor, onAir, onTrouble) => {
  const type = navigator.bluetooth && sensorType(sensor.type);
  let withoutDevice: SensorTrouble = 'needsTap';

  async function listen(attempt: AirAttempt) {
    if (!type) return attempt.fail('unsupported');
    if (!(await navigator.bluetooth.getAvailability())) return attempt.fail('off');
    const gatt = (await permitted(sensor))?.gatt;
    if (!gatt) return attempt.fail(withoutDevice);
    if (attempt.isOver()) return;
    await follow(gatt, type, attempt).catch((error: DOMException) => {
      if (error.name !== 'SecurityError') throw error;
      devices.delete(sensor.id);
      withoutDevice = 'denied';
      attempt.fail('denied');
    });
  }

  const { stop, restart } = keepListening(listen, onAir, onTrouble);
  return {
    stop,
    async retry() {
      // A browser also drops a device that it has not heard for a while, and only its chooser finds that again.
      const known = type && (await permitted(sensor));
      if (type && !known?.gatt?.connected) {
        const device = await showChooser([type], sensor.name === type.name ? undefined : sensor.name);
        withoutDevice = device === 'denied' ? 'denied' : 'needsTap';
        // Once the browser has forgotten the sensor's id, its name is all that tells it from a neighbour's.
        const isOurs = ({ id, name }: BluetoothDevice) =>
          known ? id === known.id : (name || type.name) === sensor.name;
        if (device && typeof device !== 'string' && isOurs(device)) devices.set(sensor.id, device);
      }
      restart();
    },
  };
};

export const sensors: Sensors = navigator.bluetooth
  ? { chooser: 'browser', choose, watch }
  : { chooser: 'unsupported', watch };
