import { environmentalSensing } from './environmentalSensing';
import { ruuvi } from './ruuvi';
import type { SensorType } from './sensorType';

export const SENSOR_TYPES: SensorType[] = [ruuvi, environmentalSensing];

export const sensorType = (id: string) => SENSOR_TYPES.find((type) => type.id === id);
