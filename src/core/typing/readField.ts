import type { UnitSystem } from '../records/preferences';
import {
  clampToRange,
  inRange,
  isWhole,
  type Quantity,
  roundTo,
  shownValue,
  unitOf,
} from '../units/quantities';
import { UNITS, type UnitId } from '../units/units';
import { clockSeconds, mixedFraction, numbersIn, oilRatio, plainText } from './numbers';
import { SPELLINGS, TYPED_UNITS } from './otherUnits';

/** A one-tap correction: the `typed` number, read in `unit`, is the metric `value`. */
export type Offer = { unit: UnitId; typed: number; value: number };

type FieldProblem =
  | { code: 'empty' | 'notANumber' | 'notWhole' }
  /** A mark that could be decimal or for thousands, with both readings in range. */
  | { code: 'ambiguous' }
  /** `value` is metric. */
  | { code: 'outOfRange'; value: number };

/** A valid value can carry an offer too: 0.45 is a humidity, but 45% is likelier meant. */
export type FieldReading =
  { ok: true; value: number; offer?: Offer } | { ok: false; problem: FieldProblem; offer?: Offer };

const MAX_LENGTH = 40;

const NOTATIONS: Partial<Record<Quantity, (text: string) => number | null>> = {
  oilPercent: oilRatio,
  lapTimeS: clockSeconds,
  airScrewTurns: mixedFraction,
};

/** Percentages so small that they are likelier a share of one. */
const LOOKS_LIKE_FRACTION: Partial<Record<Quantity, number>> = { humidityPct: 1, oilPercent: 0.051 };

/** The text's possible numbers, and its unit if it names one. No numbers where the rest is not a unit. */
function split(field: Quantity, text: string, units: UnitSystem): { numbers: number[]; named?: UnitId } {
  const [, digits = '', rest = ''] = /^#?(.*?\d[.,]?) ?([^\d\s.,]\D*3?)?$/.exec(text) ?? [];
  const suffix = rest.replace(/[\s°º]/g, '');
  if (!suffix) return { numbers: numbersIn(digits) };
  const named = (TYPED_UNITS[field] ?? [unitOf(field, units).id]).find((id) =>
    SPELLINGS[id]?.includes(suffix),
  );
  return { numbers: named ? numbersIn(digits) : [], named };
}

function inUnit(field: Quantity, typed: number, unit: UnitId, units: UnitSystem): Offer {
  const value = roundTo(UNITS[unit].toMetric(typed), 9);
  const limit = clampToRange(field, value);
  // A limit as it is shown, such as 984 ft for 300 m, is the limit.
  const shownLimit = unit === unitOf(field, units).id && typed === shownValue(field, limit, units);
  return { unit, typed, value: shownLimit && typed !== 0 ? limit : value };
}

/** What a bare number would be in each other unit that puts it in range, likeliest first. */
function otherReadings(field: Quantity, text: string, units: UnitSystem): Offer[] {
  const { numbers, named } = split(field, plainText(text), units);
  if (named) return [];
  const others = (TYPED_UNITS[field] ?? []).filter((id) => id !== unitOf(field, units).id);
  if (field === 'lengthM' && units === 'imperial') others.unshift('lapMile');
  const offers = others.flatMap((id) => numbers.map((typed) => inUnit(field, typed, id, units)));
  // A METAR writes 29.92 inHg as 2992.
  if (others.includes('mmHg')) offers.push(...numbers.map((n) => inUnit(field, n / 100, 'inHg', units)));
  return offers.filter((offer) => inRange(field, offer.value));
}

export function checked(field: Quantity, value: number): FieldReading {
  if (!inRange(field, value)) return { ok: false, problem: { code: 'outOfRange', value } };
  if (isWhole(field) && !Number.isInteger(value)) return { ok: false, problem: { code: 'notWhole' } };
  return { ok: true, value };
}

/**
 * Reads a number as people type it, in any language, and returns it in the storage unit.
 * `stored` is the value that the field was filled from. Text that still shows it returns it exactly, so that
 * rounding for display never makes a value drift. `decimalMark` is that of the user's language, where it is known.
 */
export function readField(
  field: Quantity,
  text: string,
  units: UnitSystem,
  stored?: number | null,
  decimalMark?: string,
): FieldReading {
  const plain = plainText(text);
  if (!plain) return { ok: false, problem: { code: 'empty' } };
  if (plain.length > MAX_LENGTH) return { ok: false, problem: { code: 'notANumber' } };
  if (stored != null && plain.replace(',', '.') === fieldText(field, stored, units)) {
    return checked(field, stored);
  }
  const noted = NOTATIONS[field]?.(plain);
  if (noted != null) return checked(field, noted);

  const { numbers, named } = split(field, plain, units);
  const readings = numbers.map((typed) => inUnit(field, typed, named ?? unitOf(field, units).id, units));
  const [first, second] = readings.filter(({ value }) => inRange(field, value));
  // "5,280" ft can only be thousands to someone whose decimal mark is the point.
  const grouped = decimalMark && !plain.includes(decimalMark) && unitOf(field, units).decimals === 0;
  if (second && !grouped) return { ok: false, problem: { code: 'ambiguous' }, offer: first };
  const chosen = first ?? readings[0];
  if (!chosen) return { ok: false, problem: { code: 'notANumber' } };

  const reading = checked(field, chosen.value);
  const tiny = chosen.value > 0 && chosen.value < (LOOKS_LIKE_FRACTION[field] ?? 0);
  const offer = first && !tiny ? undefined : otherReadings(field, plain, units)[0];
  return offer ? { ...reading, offer } : reading;
}

/** A stored value as text to edit: in the user's unit, with no thousands marks and no trailing zeros. */
export function fieldText(field: Quantity, value: number, units: UnitSystem, decimalMark = '.'): string {
  const shown = shownValue(field, value, units);
  if (field !== 'lapTimeS' || shown < 60) return String(shown).replace('.', decimalMark);
  const seconds = roundTo(shown % 60, 3);
  return `${Math.floor(shown / 60)}:${seconds < 10 ? '0' : ''}${seconds}`.replace('.', decimalMark);
}

/** For number pads that have no minus key. */
export function toggleSign(text: string): string {
  const plain = plainText(text);
  return plain.startsWith('-') ? plain.slice(1) : `-${plain.replace(/^\+/, '')}`;
}
