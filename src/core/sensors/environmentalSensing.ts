import { type Decoder, type SensorAir, type SensorType, viewOf, wholeUuid } from './sensorType';

const sized =
  (bytes: number, read: (view: DataView) => Partial<SensorAir>): Decoder =>
  (payload) =>
    payload.length === bytes ? read(viewOf(payload)) : null;

const hundredths = (raw: number, unknown: number) => (raw === unknown ? null : raw / 100);

/** The Bluetooth SIG's Environmental Sensing service. Its numbers are little-endian. */
export const environmentalSensing: SensorType = {
  id: 'environmentalSensing',
  name: 'Environmental Sensing',
  service: wholeUuid('181A'),
  characteristics: {
    [wholeUuid('2A6E')]: sized(2, (view) => ({ temperatureC: hundredths(view.getInt16(0, true), -0x8000) })),
    [wholeUuid('2A6F')]: sized(2, (view) => ({ humidityPct: hundredths(view.getUint16(0, true), 0xffff) })),
    [wholeUuid('2A6D')]: sized(4, (view) => ({ pressureHpa: view.getUint32(0, true) / 1000 })),
  },
};
