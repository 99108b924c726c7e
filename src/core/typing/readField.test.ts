import fc from 'fast-check';
import { inRange, isWhole, QUANTITY_RANGES } from '../units/quantities';
import { fieldText, readField, toggleSign } from './readField';

const anyField = fc.constantFrom(...Object.keys(QUANTITY_RANGES));
const anyUnits = fc.constantFrom('metric', 'imperial');

test.each([
  ['fuelDensity', ['0,745', '0.745', '.745', ',745', '745 g/l', '745 kg/m3', '0.745 kg/L'], 0.745],
  [
    'pressureHpa',
    [' 1 013 ', '1\u00a0013', '1\u202f013', '1,013', '1.013', "1'013", '1013.', '1013 mbar'],
    1013,
  ],
  ['pressureHpa', ['1,013.25', '1.013,25', '1 013,25 hPa', '101.325 kPa', '760 mmHg', '101325 Pa'], 1013.25],
  ['pressureHpa', ['29.92 inHg', '29,92inhg', '29.92"', '29.92 "Hg'], 1013.208],
  ['temperatureC', ['-2', '−2', '–2', '- 2', '-2,0', '-2°', '-2 °C', '-2ºC', '28.4 F', '28,4°F'], -2],
  ['temperatureC', ['+13', '13 C', '13°', '\u200e13'], 13],
  ['altitudeM', ['1000 ft', "1000'", '1 000 feet', '304,8 m'], 304.8],
  ['lengthM', ['1,200', '1.200', '1.2 km', '1,200 km'], 1200],
  ['oilPercent', ['50:1', '1:50', '50 : 1', '1/50', '50 to 1', '2%', '2,0 %'], 2],
  [
    'lapTimeS',
    ['1:02.35', '1:02,35', '62,35', '62,350', '1\'02"35', '1.02.35', '0:01:02.35', '62.35 s'],
    62.35,
  ],
  ['airScrewTurns', ['1 1/2', '1½', '1-1/2', '1,5'], 1.5],
  ['mainJet', ['130', '#130', '130.0'], 130],
  ['peakRpm', ['13,500', '13.500', '13 500 rpm'], 13_500],
])('%s reads %j as %d', (field, texts, expected) => {
  const values = Object.fromEntries(texts.map((text) => [text, readField(field, text, 'metric').value]));
  expect(values).toEqual(Object.fromEntries(texts.map((text) => [text, expect.closeTo(expected, 2)])));
});

test.each([
  ['temperatureC', '68', 20],
  ['temperatureC', '20 °C', 20],
  ['pressureHpa', '30.00', 1015.917],
  ['altitudeM', '5280', 1609.344],
  ['lengthM', '984', 300],
])('in imperial units, %s reads %s as %d', (field, text, expected) => {
  expect(readField(field, text, 'imperial').value).toBeCloseTo(expected, 3);
});

test.each([
  ['pressureHpa', '29.92', 'metric', 'inHg', 1013.208],
  ['pressureHpa', '2992', 'metric', 'inHg', 1013.208],
  ['pressureHpa', '101,3', 'metric', 'kPa', 1013],
  ['pressureHpa', '14.7', 'metric', 'psi', 1013.529],
  ['pressureHpa', '1013', 'imperial', 'hPa', 1013],
  ['temperatureC', '86', 'metric', 'fahrenheit', 30],
  ['altitudeM', '5280', 'metric', 'foot', 1609.344],
  ['fuelDensity', '745', 'metric', 'gPerL', 0.745],
  ['fuelDensity', '6.2', 'imperial', 'lbPerGal', 0.743],
  ['oilPercent', '40', 'metric', 'ratio', 2.5],
  ['lengthM', '1.2', 'metric', 'lapKm', 1200],
  ['lengthM', '0.75', 'imperial', 'lapMile', 1207.008],
  ['relativeAirDensityPct', '0.97', 'metric', 'fraction', 97],
])('%s refuses %s in %s units and offers %s', (field, text, units, unit, value) => {
  expect(readField(field, text, units)).toMatchObject({
    ok: false,
    problem: { code: 'outOfRange' },
    offer: { unit, value: expect.closeTo(value, 3) },
  });
});

test('a humidity typed as a share of one is taken as typed, with an offer', () => {
  expect(readField('humidityPct', '0.45', 'metric')).toMatchObject({
    ok: true,
    value: 0.45,
    offer: { value: 45 },
  });
});

test.each(['1,600', '1.600'])('an altitude of %s is not guessed at', (text) => {
  expect(readField('altitudeM', text, 'metric')).toMatchObject({
    problem: { code: 'ambiguous' },
    offer: { value: 1600 },
  });
});

test('a thousands mark is read as one where the language has another decimal mark', () => {
  expect(readField('altitudeM', '5,280', 'imperial', null, '.').value).toBeCloseTo(1609.344);
  expect(readField('densityAltitudeM', '1.600 m', 'metric', null, ',').value).toBe(1600);
  expect(readField('altitudeM', '2.500', 'metric', null, '.').problem.code).toBe('ambiguous');
});

test.each([
  ['temperatureC', '  ', 'empty'],
  ['temperatureC', '-', 'notANumber'],
  ['temperatureC', '2 0', 'notANumber'],
  ['temperatureC', '20-25', 'notANumber'],
  ['temperatureC', '20 hPa', 'notANumber'],
  ['temperatureC', '1e1', 'notANumber'],
  ['temperatureC', '1.2.3', 'notANumber'],
  ['lapTimeS', '1:75', 'notANumber'],
  ['lapTimeS', '0', 'outOfRange'],
  ['oilPercent', '0:0', 'notANumber'],
  ['oilPercent', '10:1', 'outOfRange'],
  ['mainJet', '130.5', 'notWhole'],
  ['humidityPct', '120', 'outOfRange'],
  ['pressureHpa', '29.92 hPa', 'outOfRange'],
])('%s refuses "%s" as %s, with no offer', (field, text, code) => {
  expect(readField(field, text, 'metric')).toEqual({ ok: false, problem: expect.objectContaining({ code }) });
});

test('the sign key works on any text', () => {
  expect(['', '2', '-2', '−2', '+2'].map(toggleSign)).toEqual(['-', '-2', '2', '2', '-2']);
});

test('a lap time is edited as m:ss', () => {
  expect([59.9, 62.35, 130].map((time) => fieldText('lapTimeS', time, 'metric', ','))).toEqual([
    '59,9',
    '1:02,35',
    '2:10',
  ]);
});

test('saving a field untouched never changes its value', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(anyField, anyUnits, share, fc.constantFrom('.', ','), (field, units, part, mark) => {
      const { min, max } = QUANTITY_RANGES[field];
      const exact = Math.min(max, min + part * (max - min));
      const stored = isWhole(field) ? Math.round(exact) : exact;
      expect(readField(field, fieldText(field, stored, units, mark), units, stored).value).toBe(stored);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('no text crashes the reader, or gives or offers a value out of range', () => {
  const pieces = fc.constantFrom(...'0123456789012345.,.,:/-− \'"°%', 'ft', 'f', 'inHg', 'km', 'e', '½');
  const anyText = fc.oneof(fc.string({ unit: pieces, maxLength: 7 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyField, anyUnits, anyText, (field, units, text) => {
      const { value, offer } = readField(field, text, units);
      return [value, offer?.value].every((given) => given === undefined || inRange(field, given));
    }),
    { seed: 2, numRuns: 20_000 },
  );
});
