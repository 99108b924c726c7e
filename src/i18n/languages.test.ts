import * as englishHelp from './help/en';
import * as spanishHelp from './help/es';
import * as english from './locales/en';
import * as spanish from './locales/es';

/** The same tree, with each text replaced by its placeholders. */
const shapeOf = (node) =>
  typeof node === 'string'
    ? (node.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(node).map(([key, child]) => [key, shapeOf(child)]));

test('Spanish has every string and placeholder that English has', () => {
  expect(shapeOf(spanish)).toEqual(shapeOf(english));
});

test('Spanish has every help topic and section that English has', () => {
  expect(shapeOf(spanishHelp)).toEqual(shapeOf(englishHelp));
});
