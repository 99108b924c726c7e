import { remembering } from './remembering';

/** Text as it is matched: lower case, without accents, brackets or punctuation, words one space apart. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9%\u0370-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** Linking words that people put in or leave out as they please: "getto (del) massimo". */
const LINKS = /\b(?:of|the|de|del|della|dell|dello|di|du|des|da|do|d|l|la|el)\b/g;

const keyOf = (text: string) => {
  const folded = fold(text);
  // Also brings "Hauptduese" and "Hauptdüse" together.
  return (
    (folded.replace(LINKS, '').trim() || folded).replace(/ /g, '').replace(/([aou])e/g, '$1') || text.trim()
  );
};

/** Finds the meaning whose comma-separated spellings include the text, however it is spaced or accented. */
export function dictionary<Meaning extends string>(
  meanings: readonly Meaning[],
  spellings: Partial<Record<NoInfer<Meaning>, string>>,
): (text: string) => Meaning | undefined {
  const byKey = new Map<string, Meaning>();
  for (const meaning of meanings) {
    for (const spelling of [meaning, ...(spellings[meaning]?.split(',') ?? [])]) {
      byKey.set(keyOf(spelling), meaning);
    }
  }
  return remembering((text) => byKey.get(keyOf(text)));
}

const NO_VALUE = /^(?:[-–—/?]*|#?n[./]?[ad]\.?|k\.? ?a\.?|nan|null)$/i;

/** What people and spreadsheets put in a cell that has no value. */
export const isBlank = (cell: string) => cell.length < 7 && NO_VALUE.test(cell);
