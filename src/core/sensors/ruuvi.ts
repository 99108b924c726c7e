import { type SensorAir, type SensorType, viewOf } from './sensorType';

const FORMAT = 5;
const ADVERTISED_BYTES = 24;
const NOTIFIED_BYTES = 18;

/** RuuviTag's data format 5 (docs.ruuvi.com), without the company's two bytes. */
export function readRuuvi(payload: Uint8Array): SensorAir | null {
  if (payload[0] !== FORMAT || payload.length < NOTIFIED_BYTES || payload.length > ADVERTISED_BYTES)
    return null;
  const view = viewOf(payload);
  const [temperature, humidity, pressure] = [view.getInt16(1), view.getUint16(3), view.getUint16(5)];
  return {
    temperatureC: temperature === -0x8000 ? null : temperature / 200,
    humidityPct: humidity === 0xffff ? null : humidity / 400,
    pressureHpa: pressure === 0xffff ? null : (pressure + 50_000) / 100,
  };
}

export const ruuvi: SensorType = {
  id: 'ruuvi',
  name: 'RuuviTag',
  broadcast: { companyId: 0x0499, decode: readRuuvi },
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristics: { '6e400003-b5a3-f393-e0a9-e50e24dcca9e': readRuuvi },
};
