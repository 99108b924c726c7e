import { PRESSURE_KINDS, type PressureKind } from '../../records/reading';
import { dictionary, fold } from '../../text/words';
import { SPELLINGS, TYPED_UNITS } from '../../typing/otherUnits';
import { unitOf } from '../../units/quantities';
import type { UnitId } from '../../units/units';
import headings from '../vocabulary/headings.json';
import values from '../vocabulary/values.json';
import { FIELDS, type Field, isNumberField } from './fields';

export type Column = {
  header: string;
  field: Field;
  /** Null until the header or the user names it. */
  unit: UnitId | null;
  /** Where a header such as "QNH" says which kind its pressures are. */
  pressureKind: PressureKind | null;
};

const fieldNamed = dictionary(
  FIELDS.filter((field) => field !== 'ignore'),
  headings.fields,
);

const LONGEST_HEADER = 80;
const HEADER_SPELLINGS: typeof SPELLINGS = headings.units;
const NEUTRAL = new RegExp(`^(?:${headings.neutral})$`);

export const unitsFor = (field: Field): readonly UnitId[] =>
  isNumberField(field) ? (TYPED_UNITS[field] ?? [unitOf(field, 'metric').id]) : [];

const squeezed = (text: string) => fold(text).replace(/ /g, '');

function unitSpelled(field: Field, text: string): UnitId | undefined {
  const spellings = [squeezed(text), squeezed(text.replace(/^(?:in|en|em) /, ''))].filter(Boolean);
  return unitsFor(field).find((unit) =>
    [...(SPELLINGS[unit] ?? []), ...(HEADER_SPELLINGS[unit] ?? [])].some((spelling) =>
      spellings.includes(squeezed(spelling)),
    ),
  );
}

const wordsOf = (header: string) =>
  fold(
    header
      .replace(/\bT[°ºª]/, 'temp ')
      .replace(/º/g, ' ')
      .replace(/^\s*%(.+)/, '$1%')
      .replace(/%/g, ' % ')
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  );

/** The field and unit of a name that is followed by a unit, or by nothing. */
function nameAndUnit(text: string): Pick<Column, 'field' | 'unit'> | undefined {
  const words = text.split(' ');
  let unitless: Field | undefined;
  for (let cut = words.length; cut > 0; cut--) {
    const field = fieldNamed(words.slice(0, cut).join(' '));
    if (!field) continue;
    const rest = words.slice(cut).join(' ');
    if (field === 'airDensity' && rest === '%') return { field: 'relativeAirDensityPct', unit: 'percent' };
    const unit = unitSpelled(field, rest);
    if (unit) return { field, unit };
    if (!rest || NEUTRAL.test(squeezed(rest))) unitless ??= field;
  }
  return unitless && { field: unitless, unit: null };
}

const KIND_WORDS = PRESSURE_KINDS.flatMap((pressureKind) =>
  values.pressureKinds[pressureKind].split(',').map((word) => ({ pressureKind, word: fold(word) })),
);

function pressureOfKind(text: string): Omit<Column, 'header'> | undefined {
  for (const { pressureKind, word } of KIND_WORDS) {
    if (!` ${text} `.includes(` ${word} `)) continue;
    const rest = ` ${text} `.replace(` ${word} `, ' ').trim();
    const standsAlone = word.search(headings.wholePressureNames) === 0;
    const match = nameAndUnit(rest) ?? (standsAlone ? nameAndUnit(`pressure ${rest}`.trim()) : undefined);
    if (match?.field === 'pressureHpa') return { ...match, pressureKind };
  }
  return undefined;
}

/** What a header says of its column, or undefined if it is no name that the app knows. */
export function recognise(header: string): Column | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const text = wordsOf(header);
  if (!text) return undefined;
  const match = nameAndUnit(text) ?? pressureOfKind(text);
  if (match) return { header, pressureKind: null, ...match };
  // Beside a name that is not a number's, brackets hold a hint: "Date (dd/mm)", "Wet (y/n)".
  const field = fieldNamed(header.normalize('NFKC').replace(/[([].*/, ''));
  return field && !isNumberField(field) ? { header, field, unit: null, pressureKind: null } : undefined;
}

/** The column that a header makes when it is read as this field. */
export function columnAs(header: string, field: Field): Column {
  const recognised = recognise(header);
  if (recognised?.field === field) return recognised;
  const unit = unitSpelled(field, wordsOf(header.slice(-LONGEST_HEADER)).split(' ').pop() ?? '');
  return { header, field, unit: unit ?? null, pressureKind: null };
}

export const isShared = (field: Field) => field === 'note' || field === 'ignore' || field === 'wet';

/** Gives a column another field. The column that held the field before goes to the notes. */
export const assignField = (columns: readonly Column[], index: number, field: Field): Column[] =>
  columns.map((column, at) => {
    if (at === index) return columnAs(column.header, field);
    return column.field === field && !isShared(field) ? columnAs(column.header, 'note') : column;
  });
