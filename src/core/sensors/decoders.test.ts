import { createHash } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { environmentalSensing } from './environmentalSensing';
import { readRuuvi } from './ruuvi';
import { wholeUuid } from './sensorType';

const hex = (text) => Buffer.from(text, 'hex');
const standard = (uuid, bytes) => environmentalSensing.characteristics[wholeUuid(uuid)](bytes);

test.each([
  ['0512FC5394C37C0004FFFC040CAC364200CDCBB8334C884F', 24.3, 53.49, 1000.44],
  ['057FFFFFFEFFFE7FFF7FFF7FFFFFDEFEFFFECBB8334C884F', 163.835, 163.835, 1155.34],
  ['058001000000008001800180010000000000CBB8334C884F', -163.835, 0, 500],
  ['058000FFFFFFFF800080008000FFFFFFFFFFFFFFFFFFFFFF', null, null, null],
])(
  'Ruuvi’s vector %s decodes as published, whole or as a notification',
  (text, temperatureC, humidityPct, pressureHpa) => {
    expect(readRuuvi(hex(text))).toEqual({ temperatureC, humidityPct, pressureHpa });
    expect(readRuuvi(hex(text).subarray(0, 18))).toEqual({ temperatureC, humidityPct, pressureHpa });
  },
);

test.each([
  ['2A6E', '7E09', { temperatureC: 24.3 }],
  ['2A6E', '0CFE', { temperatureC: -5 }],
  ['2A6E', '0080', { temperatureC: null }],
  ['2A6F', 'E514', { humidityPct: 53.49 }],
  ['2A6F', 'FFFF', { humidityPct: null }],
  ['2A6D', '02760F00', { pressureHpa: 1013.25 }],
])('Environmental Sensing’s %s reads %s', (uuid, text, air) => {
  expect(standard(uuid, hex(text))).toEqual(air);
});

test('random bytes decode only in the right format and length, and never to NaN', () => {
  for (let seed = 0; seed < 2000; seed++) {
    const bytes = createHash('sha256')
      .update(String(seed))
      .digest()
      .subarray(1, 1 + (seed % 31));
    if (seed % 2) bytes[0] = 5;
    const { length } = bytes;
    const read = [readRuuvi(bytes), ...['2A6E', '2A6F', '2A6D'].map((uuid) => standard(uuid, bytes))];
    const isRuuvi = bytes[0] === 5 && length >= 18 && length <= 24;
    expect(read.map(Boolean)).toEqual([isRuuvi, length === 2, length === 2, length === 4]);
    expect(read.flatMap((air) => Object.values(air ?? {})).some(Number.isNaN)).toBe(false);
  }
});
