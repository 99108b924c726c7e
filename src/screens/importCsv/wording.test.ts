import i18next from 'i18next';
import {
  generationOf,
  outingOf,
  plugColourOf,
  pressureKindOf,
  verdictOf,
  wetnessOf,
} from '../../core/logbook/cells/meanings';
import { FIELDS } from '../../core/logbook/columns/fields';
import { recognise } from '../../core/logbook/columns/headings';
import headings from '../../core/logbook/vocabulary/headings.json';
import { LANGUAGES } from '../../core/records/preferences';
import { setLanguage, startI18n } from '../../i18n/language';
import { fieldName } from './wording';

beforeAll(startI18n);

const COLUMNS = FIELDS.filter((field) => field !== 'record' && field !== 'ignore');

const VALUES = [
  ['terms.verdict', verdictOf, ['lean', 'right', 'rich']],
  ['terms.pressureKind', pressureKindOf, ['local', 'seaLevel']],
  ['terms.carburetor', generationOf, ['evo', 'nonEvo']],
  ['logbook.answer', wetnessOf, ['dry', 'wet']],
  ['run.outing', outingOf, ['practice', 'qualifying', 'heat', 'final']],
  ['run.plug', plugColourOf, ['white', 'tan', 'brown', 'black', 'oily']],
];

test.each(LANGUAGES)('a logbook may use the words that the app shows in %s', async (language) => {
  await setLanguage(language, []);
  const { t } = i18next;
  expect(COLUMNS.map((field) => recognise(fieldName(field, t))?.field ?? fieldName(field, t))).toEqual(
    COLUMNS,
  );
  expect(recognise(t('terms.field.seaLevelPressureHpa'))?.pressureKind).toBe('seaLevel');
  expect(recognise(t('air.values.localPressure'))?.pressureKind).toBe('local');
  for (const [group, read, meanings] of VALUES) {
    const words = meanings.map((meaning) => t(`${group}.${meaning}`));
    expect(words.map((word) => read(word) ?? word)).toEqual(meanings);
  }
});

test('no heading is claimed by two fields', () => {
  const claimed = Object.entries(headings.fields).flatMap(([field, names]) =>
    names.split(', ').filter((name) => recognise(name)?.field !== field),
  );
  expect(claimed).toEqual([]);
});
