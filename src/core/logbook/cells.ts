import { bareNumbers, plainText } from '../typing/numbers';
import { type FieldReading, readField } from '../typing/readField';
import { inRange, isWhole, roundTo } from '../units/quantities';
import { UNITS, type UnitId } from '../units/units';
import type { NumberField } from './fields';

/** What the mark in "1,600" or "1.600" is. */
export const MARKS = ['thousands', 'decimal'] as const;
export type Mark = (typeof MARKS)[number];

/** The stored values, within range, that a bare number can mean in this unit. */
export const valuesIn = (field: NumberField, numbers: number[], unit: UnitId) =>
  numbers.map((number) => roundTo(UNITS[unit].toMetric(number), 9)).filter((value) => inRange(field, value));

export const withMark = (cell: string, mark: Mark) =>
  cell.replace(/([.,])(\d{3})/, (_, sign, digits) => (mark === 'thousands' ? digits : `${sign}${digits}0`));

/** Words that people write around a number: "3ª tacca", "1 e 1/2 giri". "From the bottom" would change it, and stays. */
const ASIDES: Partial<Record<NumberField, RegExp>> = {
  clip: /\b(?:p|pos|position|clip|notch|groove|ranura|tacca|kerbe|cran|trava)(?![a-z])\.?|(?:st|nd|rd|th|[eè](?:me)?|er|[aoªº°])(?= |$)/g,
  airScrewTurns:
    /(?:turns?(?: out)?|vueltas?|gir[oi]|umdr(?:ehung(?:en)?)?\.?|tours?|voltas?)| (?:and|y|e|und|et)(?= )/g,
};

/** Reads a cell in its column's unit, unless it names its own or has a notation such as 50:1 or 1:02.35. */
export function readNumber(field: NumberField, cell: string, unit: UnitId): FieldReading {
  const numbers = bareNumbers(cell);
  const [first] = numbers;
  if (first === undefined) {
    const asides = ASIDES[field];
    return readField(field, asides ? plainText(cell).replace(asides, '') : cell, 'metric');
  }
  const [value, other] = valuesIn(field, numbers, unit);
  if (value === undefined) {
    return { ok: false, problem: { code: 'outOfRange', value: UNITS[unit].toMetric(first) } };
  }
  if (other !== undefined) return { ok: false, problem: { code: 'ambiguous' } };
  if (isWhole(field) && !Number.isInteger(value)) return { ok: false, problem: { code: 'notWhole' } };
  return { ok: true, value };
}

/** Text as it is stored: composed accents, ordinary spaces, no control characters. */
export const tidyText = (cell: string) =>
  cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f\t]/g, ' ')
    .replace(/[^\n -~\u00a0-\ufefe\uff00-\uffff]/g, '')
    .normalize('NFC')
    .trim();

export const oneLine = (cell: string) => tidyText(cell).replace(/\s+/g, ' ');
