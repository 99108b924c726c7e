import type { SensorAir, SensorType } from '../../core/sensors/sensorType';
import type { Attempt } from './keepListening';

const POLL_MS = 5000;

export type AirAttempt = Attempt<Partial<SensorAir>>;

export type Characteristic = {
  uuid: string;
  readable: boolean;
  read(): Promise<Uint8Array>;
  subscribe(onValue: (payload: Uint8Array) => void): Promise<unknown>;
};

/**
 * Passes on a connected sensor's air until the attempt is over. What can be read is polled, since a sensor may
 * notify only of changes, and steady air would then look like silence. Bluetooth takes one request at a time.
 */
export async function followService(type: SensorType, offered: Characteristic[], attempt: AirAttempt) {
  const wanted = Object.entries(type.characteristics).flatMap(([uuid, decode]) => {
    const characteristic = offered.find((it) => it.uuid === uuid);
    return characteristic ? [{ ...characteristic, decode }] : [];
  });
  const pass = (air: Partial<SensorAir> | null) => {
    if (air && Object.keys(air).length > 0) attempt.heard(air);
  };

  for (const { readable, subscribe, decode } of wanted) {
    if (!readable) await subscribe((payload) => pass(decode(payload)));
  }
  const polled = wanted.filter((it) => it.readable);
  while (polled.length > 0 && !attempt.isOver()) {
    const air = {};
    // One broken probe leaves its quantity missing. If all fail, silence ends the attempt.
    for (const { read, decode } of polled) Object.assign(air, await read().then(decode, () => null));
    pass(air);
    await new Promise<void>((resume) => setTimeout(resume, POLL_MS));
  }
}
