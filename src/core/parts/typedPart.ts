import { TEXT_LIMITS } from '../records/ranges';
import { readField } from '../typing/readField';
import type { RuledPart } from './legality';
import { canonicalPartName } from './names';

/** Marks, and "and" and "or" in the app's languages. */
const BETWEEN_PARTS = /[;/&+|\n]|\s(?:and|or|und|oder|et|ou|[yeo])\s/i;

function namesIn(text: string): (string | null)[] {
  // "K 98" is one name, and "K57 K98" is two.
  const names = text
    .replace(/(\d)\s+(?=[a-z]+[\s-]?\d)/gi, '$1,')
    .split(',')
    .map(canonicalPartName);
  return names.filter(Boolean).map((name) => (name.length <= TEXT_LIMITS.part ? name : null));
}

/** A comma with no space after it may be a decimal mark, as in 3,6 g, but not in a whole size or beside a point. */
function sizesIn(kind: 'idleJet' | 'floatWeight', text: string): (number | null)[] {
  const spaced = kind === 'idleJet' || text.includes('.') ? text.replaceAll(',', ' ') : text;
  return spaced
    .trim()
    .split(/,?\s+(?=\d)/)
    .map((piece) => {
      const reading = readField(kind, piece, 'metric');
      return reading.ok ? reading.value : null;
    });
}

/** The parts that a user typed for a list, as the catalogue spells them. Null if there is none, or any is no part. */
export function readParts(kind: RuledPart, text: string): (string | number)[] | null {
  const read = text
    .split(BETWEEN_PARTS)
    .map((piece) => piece.trim())
    .filter(Boolean)
    .flatMap<string | number | null>((piece) =>
      kind === 'needle' || kind === 'atomizer' ? namesIn(piece) : sizesIn(kind, piece),
    );
  const parts = read.filter((part) => part !== null);
  return parts.length > 0 && parts.length === read.length ? [...new Set(parts)] : null;
}
