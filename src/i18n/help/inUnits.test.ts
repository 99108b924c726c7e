import { LANGUAGES } from '../../core/records/preferences';
import { createFormat } from '../format';
import { inUnits } from './inUnits';
import { loadHelp } from './load';

const format = (locale, units) => createFormat(locale, units, String);

test('a figure is shown in the reader’s unit and notation', () => {
  const text = 'At {{altitudeM 1600}}, {{temperatureC -5}} and {{pressureHpa 833.5}}';
  const shown = (...reader) => inUnits(text, format(...reader)).replaceAll('\u00a0', ' ');
  expect(shown('en-US', 'imperial')).toBe('At 5249 ft, 23 °F and 24.61 inHg');
  expect(shown('de', 'metric')).toBe('At 1600 m, −5 °C and 833,5 hPa');
});

test.each(LANGUAGES)('no help in %s stays metric under imperial units', async (language) => {
  const texts = Object.values(await loadHelp(language))
    .flatMap(({ sections }) => sections)
    .map(({ text }) => inUnits(text, format(language, 'imperial')));
  expect(texts.filter((text) => /\{\{|\d\s?(°C|hPa|km|kg\/m|m)(?!\p{L})/u.test(text))).toEqual([]);
});
