import * as v from 'valibot';
import { RunSchema } from '../../records/run';
import { remembering } from '../../text/remembering';
import { bareNumbers, plainText } from '../../typing/numbers';
import { checked, type FieldReading, readField } from '../../typing/readField';
import { inRange, roundTo } from '../../units/quantities';
import { UNITS, type UnitId } from '../../units/units';
import type { NumberField } from '../columns/fields';
import words from '../vocabulary/values.json';

/** The stored values, within range, that a bare number can mean in this unit. */
export const valuesIn = (field: NumberField, numbers: number[], unit: UnitId) =>
  numbers.map((number) => roundTo(UNITS[unit].toMetric(number), 9)).filter((value) => inRange(field, value));

/** "1,600" or "1.600", spelt so that it reads only one way. */
export const withMark = (cell: string, mark: 'thousands' | 'decimal') =>
  cell.replace(/([.,])(\d{3})/, (_, sign, digits) => (mark === 'thousands' ? digits : `${sign}${digits}0`));

const AROUND_NUMBERS: Partial<Record<NumberField, Record<string, string>>> = words.aroundNumbers;
const rewritesOf = remembering((field: NumberField) =>
  Object.entries(AROUND_NUMBERS[field] ?? {}).map(([pattern, put]) => ({
    said: new RegExp(pattern, 'g'),
    put,
  })),
);

/** Reads a cell in its column's unit, unless it names its own or has a notation such as 50:1 or 1:02.35. */
export function readNumber(field: NumberField, cell: string, unit: UnitId): FieldReading {
  const numbers = bareNumbers(cell);
  const [first] = numbers;
  if (first === undefined) {
    const text = rewritesOf(field).reduce(
      (plain, { said, put }) => plain.replace(said, put),
      plainText(cell),
    );
    return readField(field, text.normalize('NFKC'), 'metric');
  }
  const [value = UNITS[unit].toMetric(first), other] = valuesIn(field, numbers, unit);
  return other === undefined ? checked(field, value) : { ok: false, problem: { code: 'ambiguous' } };
}

export const startsWithDigit = (cell: string) => cell >= '0' && cell < ':';

/** Text as it is stored: composed accents, ordinary spaces, no control characters. */
export const tidyText = remembering((cell: string) =>
  cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f\t]/g, ' ')
    .replace(/[^\n -~\u00a0-\ufefe\uff00-\uffff]/g, '')
    .normalize('NFC')
    .trim(),
);

export const oneLine = remembering((cell: string) => tidyText(cell).replace(/\s+/g, ' '));

/** A running time in seconds, from minutes, "12:30" or "1:05:00". */
export const readDuration = remembering((cell: string) => {
  const parts = cell.replace(/ ?(?:min\w*\.?|')$/i, '').split(':');
  const total = parts.reduce((sum, part) => sum * 60 + (bareNumbers(part).at(-1) ?? Number.NaN), 0);
  const seconds = roundTo(parts.length > 1 ? total : total * 60, 3);
  return v.is(RunSchema.entries.durationS, seconds) ? seconds : undefined;
});
