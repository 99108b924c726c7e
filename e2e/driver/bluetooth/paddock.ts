/** A sensor as the radio sees it. Plain data, so that it can be sent into a page. */
export type TestSensor = {
  address: string;
  name: string;
  /** With this, it does not advertise its service. */
  manufacturer?: { companyId: number; bytes: number[] };
  service: string;
  characteristics: Record<string, number[]>;
  delivery: 'read' | 'notify';
  fails?: 'connect' | 'read';
};

/** The radio and what is in its range. The user picks the first sensor that a browser's chooser offers. */
export type Paddock = { nearby: TestSensor[]; bluetooth: 'on' | 'off' | 'denied' | 'unsupported' };

type Air = { temperatureC?: number; humidityPct?: number; pressureHpa?: number };

const littleEndian = (value: number, length: number) =>
  Array.from({ length }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
const standard = (number: string) => `0000${number}-0000-1000-8000-00805f9b34fb`;

export function ruuviTag(name: string, { temperatureC, humidityPct, pressureHpa }: Air): TestSensor {
  const fields = [
    temperatureC === undefined ? 0x8000 : temperatureC / 0.005,
    humidityPct === undefined ? 0xffff : humidityPct / 0.0025,
    pressureHpa === undefined ? 0xffff : pressureHpa * 100 - 50_000,
  ];
  const bytes = [5, ...fields.flatMap((field) => littleEndian(field, 2).reverse()), ...Array(17).fill(0)];
  return {
    address: `address of ${name}`,
    name,
    manufacturer: { companyId: 0x0499, bytes },
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristics: { '6e400003-b5a3-f393-e0a9-e50e24dcca9e': bytes.slice(0, 18) },
    delivery: 'notify',
  };
}

export function environmentalSensor(
  name: string,
  { temperatureC, humidityPct, pressureHpa }: Air,
): TestSensor {
  const characteristics: TestSensor['characteristics'] = {};
  if (temperatureC !== undefined) characteristics[standard('2a6e')] = littleEndian(temperatureC * 100, 2);
  if (humidityPct !== undefined) characteristics[standard('2a6f')] = littleEndian(humidityPct * 100, 2);
  if (pressureHpa !== undefined) characteristics[standard('2a6d')] = littleEndian(pressureHpa * 1000, 4);
  return {
    address: `address of ${name}`,
    name,
    service: standard('181a'),
    characteristics,
    delivery: 'read',
  };
}
