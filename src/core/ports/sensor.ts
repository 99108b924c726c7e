import type { SensorAir } from '../sensors/sensorType';

/** What is kept of a chosen sensor. The id means something only on the phone or browser that gave it. */
export type Sensor = { id: string; type: string; name: string };

export type NearbySensor = { sensor: Sensor; signalDbm: number; air: Partial<SensorAir> | null };

export type SensorTrouble =
  | 'unsupported'
  | 'off'
  | 'denied'
  | 'outOfRange'
  /** The browser has forgotten the sensor, and shows its chooser only after a tap. */
  | 'needsTap';

/** Told of each change of trouble, and null once it is over. */
export type OnTrouble = (trouble: SensorTrouble | null) => void;

/** It keeps trying through any trouble, until it is stopped. */
export type Listening = {
  stop(): void;
  /** For a tap: asks for the permission or shows the browser's chooser if need be, and tries at once. */
  retry(): Promise<void>;
};

/** There is one radio: stop a search or a watch before starting the next. */
export type Sensors = {
  /** Hears this sensor and no other. */
  watch(sensor: Sensor, onAir: (air: Partial<SensorAir>) => void, onTrouble: OnTrouble): Listening;
} & (
  | {
      chooser: 'list';
      /** Asks for permission. Sensors stay in the order found, so that none moves under a finger. */
      search(onFound: (nearby: NearbySensor[]) => void, onTrouble: OnTrouble): Listening;
      openSettings(): void;
    }
  | {
      chooser: 'browser';
      /** For a tap. Null if the user closes the chooser. */
      choose(): Promise<{ sensor: Sensor } | { trouble: SensorTrouble } | null>;
    }
  | { chooser: 'unsupported' }
);
