import { type EventSubscription, type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState, type Peripheral } from 'react-native-ble-manager';
import type { SensorTrouble } from '../../core/ports/sensor';
import { wholeUuid } from '../../core/sensors/sensorType';
import type { Characteristic } from './followService';
import type { Attempt } from './keepListening';

const TROUBLES: Partial<Record<BleState, SensorTrouble>> = {
  [BleState.Off]: 'off',
  [BleState.TurningOff]: 'off',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
};

/** iOS asks by itself when the library starts. Before Android 12, a scan counts as finding one's position. */
function permissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function askPermission(): Promise<void> {
  if (permissions().length > 0) await PermissionsAndroid.requestMultiple(permissions());
}

const during = (attempt: Attempt<never>, subscription: EventSubscription) =>
  attempt.onEnd(() => subscription.remove());

/** Ending a scan or a link fails only if it has already ended. */
const alreadyEnded = () => {};

/** Each start makes a new manager on iOS, which drops the old one's links. */
let started: Promise<boolean> | undefined;

/** Resolves to true once Bluetooth is usable, and fails the attempt whenever it is not. */
export async function radioReady(attempt: Attempt<never>): Promise<boolean> {
  const granted = await Promise.all(permissions().map((it) => PermissionsAndroid.check(it)));
  if (granted.includes(false)) attempt.fail('denied');
  if (attempt.isOver()) return false;
  started ??= BleManager.start({ showAlert: false }).then(
    () => true,
    () => false,
  );
  if (!(await started)) attempt.fail('unsupported');
  await new Promise<void>((resolve) => {
    attempt.onEnd(resolve);
    const onState = ({ state }: { state: BleState }) => {
      const trouble = TROUBLES[state];
      if (trouble) attempt.fail(trouble);
      if (state === BleState.On) resolve();
    };
    during(attempt, BleManager.onDidUpdateState(onState));
    void BleManager.checkState().then((state) => onState({ state }));
  });
  return !attempt.isOver();
}

export function scan(
  attempt: Attempt<never>,
  onAdvertisement: (peripheral: Peripheral) => void,
): Promise<void> {
  during(attempt, BleManager.onDiscoverPeripheral(onAdvertisement));
  attempt.onEnd(() => void BleManager.stopScan().catch(alreadyEnded));
  return BleManager.scan({ allowDuplicates: true, scanMode: BleScanMode.LowLatency });
}

export async function connect(
  attempt: Attempt<never>,
  id: string,
  service: string,
): Promise<Characteristic[]> {
  attempt.onEnd(() => void BleManager.disconnect(id).catch(alreadyEnded));
  await BleManager.connect(id);
  during(
    attempt,
    BleManager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === id) attempt.fail('outOfRange');
    }),
  );
  const { characteristics = [] } = await BleManager.retrieveServices(id);
  return characteristics
    .filter((it) => wholeUuid(it.service) === service)
    .map((it) => ({
      uuid: wholeUuid(it.characteristic),
      readable: Boolean(it.properties.Read),
      read: async () => Uint8Array.from(await BleManager.read(id, it.service, it.characteristic)),
      subscribe(onValue) {
        during(
          attempt,
          BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
            if (peripheral === id && wholeUuid(characteristic) === wholeUuid(it.characteristic))
              onValue(Uint8Array.from(value));
          }),
        );
        return BleManager.startNotification(id, it.service, it.characteristic);
      },
    }));
}
