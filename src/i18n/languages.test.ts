import { LANGUAGES } from '../core/records/preferences';
import { loadHelp } from './help/load';
import { loadStrings } from './language';

const PLURAL = /_(zero|one|two|few|many|other)$/;

/** Every text of a tree, under its dotted path. */
const textsOf = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => textsOf(child, path ? `${path}.${key}` : key));

const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const shapeOf = (texts) => Object.fromEntries(texts.map(([path, text]) => [path, placeholdersOf(text)]));

/**
 * CLDR's forms for the counts that the app shows: quarter turns and whole numbers. The Romance languages'
 * `many` is for exact millions, and nothing that is counted reaches a million.
 */
function pluralFormsOf(language) {
  const rules = new Intl.PluralRules(language);
  const counts = [...Array.from({ length: 801 }, (_, quarters) => quarters / 4), 1000, 100_000];
  return [...new Set(counts.map((count) => rules.select(count)))];
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has each string, placeholder and plural form, and no others', async () => {
    const forms = pluralFormsOf(language);
    const expected = textsOf(await loadStrings('en')).flatMap(([path, text]) =>
      PLURAL.test(path) ? forms.map((form) => [path.replace(PLURAL, `_${form}`), text]) : [[path, text]],
    );
    expect(shapeOf(textsOf(await loadStrings(language)))).toEqual(shapeOf(expected));
  });

  test('has each help topic and section, and no others', async () => {
    expect(shapeOf(textsOf(await loadHelp(language)))).toEqual(shapeOf(textsOf(await loadHelp('en'))));
  });

  test('leaves no text empty', async () => {
    const texts = textsOf([await loadStrings(language), await loadHelp(language)]);
    expect(texts.filter(([, text]) => !text.trim())).toEqual([]);
  });
});
