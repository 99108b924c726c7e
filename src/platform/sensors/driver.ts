import { Linking } from 'react-native';
import type { Peripheral } from 'react-native-ble-manager';
import type { Listening, NearbySensor, Sensor, Sensors } from '../../core/ports/sensor';
import { type SensorType, wholeUuid } from '../../core/sensors/sensorType';
import { SENSOR_TYPES, sensorType } from '../../core/sensors/sensorTypes';
import { type AirAttempt, followService } from './followService';
import { type Attempt, keepListening } from './keepListening';
import { askPermission, connect, radioReady, scan } from './phoneRadio';

function advertisedAir({ broadcast }: SensorType, { advertising }: Peripheral) {
  const data = broadcast && advertising.manufacturerData?.[broadcast.companyId.toString(16).padStart(4, '0')];
  return data ? broadcast.decode(Uint8Array.from(data.bytes)) : null;
}

function recognise(peripheral: Peripheral): NearbySensor | null {
  const { id, name, rssi, advertising } = peripheral;
  for (const type of SENSOR_TYPES) {
    const air = advertisedAir(type, peripheral);
    if (type.broadcast ? air : advertising.serviceUUIDs?.map(wholeUuid).includes(type.service)) {
      return {
        sensor: { id, type: type.id, name: advertising.localName || name || type.name },
        signalDbm: rssi,
        air,
      };
    }
  }
  return null;
}

async function list(attempt: Attempt<NearbySensor[]>) {
  if (!(await radioReady(attempt))) return;
  const found = new Map<string, NearbySensor>();
  await scan(attempt, (peripheral) => {
    const nearby = recognise(peripheral);
    if (nearby) attempt.heard([...found.set(peripheral.id, nearby).values()]);
  });
}

async function listen(sensor: Sensor, attempt: AirAttempt) {
  const type = sensorType(sensor.type);
  if (!type) return attempt.fail('unsupported');
  if (!(await radioReady(attempt))) return;
  if (!type.broadcast) return followService(type, await connect(attempt, sensor.id, type.service), attempt);
  // Without a connection, the whole team's phones can hear one sensor.
  await scan(attempt, (peripheral) => {
    const air = peripheral.id === sensor.id && advertisedAir(type, peripheral);
    if (air) attempt.heard(air);
  });
}

const askingAgain = ({ stop, restart }: ReturnType<typeof keepListening>): Listening => ({
  stop,
  retry: () => askPermission().then(restart),
});

export const sensors: Sensors = {
  chooser: 'list',
  search(onFound, onTrouble) {
    const asked = askPermission();
    return askingAgain(keepListening((attempt) => asked.then(() => list(attempt)), onFound, onTrouble));
  },
  watch: (sensor, onAir, onTrouble) =>
    askingAgain(keepListening((attempt) => listen(sensor, attempt), onAir, onTrouble)),
  openSettings: () => void Linking.openSettings(),
};
