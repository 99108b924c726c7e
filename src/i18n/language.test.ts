import i18next from 'i18next';
import { readField } from '../core/typing/readField';
import { createFormat } from './format';
import { setLanguage, startI18n } from './language';

beforeAll(startI18n);

const NOON = '2025-03-09T12:00:00';

test.each([
  [['de-DE'], 'Hauptdüse', '1013,2', '9. März 2025'],
  [['de-CH', 'en-GB'], 'Hauptdüse', '1013.2', '9. März 2025'],
  [['it-IT'], 'Getto del massimo', '1013,2', '9 mar 2025'],
  [['fr-CA'], 'Gicleur principal', '1013,2', '9 mars 2025'],
  [['pt-BR'], 'Giclê de alta', '1013,2', '9 de mar. de 2025'],
  [['en-US'], 'Main jet', '1013.2', 'Mar 9, 2025'],
  [['nl-NL', 'fr-BE'], 'Gicleur principal', '1013,2', '9 mars 2025'],
  [['ja-JP'], 'Main jet', '1013.2', 'Mar 9, 2025'],
])('with no language chosen, a device in %j is followed', async (tags, mainJet, pressure, date) => {
  await setLanguage(null, tags);
  const format = createFormat(i18next.language, 'metric', i18next.t);
  expect(i18next.t('terms.field.mainJet')).toBe(mainJet);
  expect(format.number(1013.2, 1)).toBe(pressure);
  expect(readField('pressureHpa', pressure, 'metric')).toEqual({ ok: true, value: 1013.2 });
  expect(format.date(NOON)).toBe(date);
});

test('a chosen language wins over the device, and counts in its own way', async () => {
  await setLanguage('fr', ['en-US']);
  expect(i18next.t('tune.turns', { count: 1.5, turns: '1,5' })).toBe('1,5\u00a0tour');
  await setLanguage('it', ['en-US']);
  expect(i18next.t('tune.turns', { count: 1.5, turns: '1,5' })).toBe('1,5\u00a0giri');
});
