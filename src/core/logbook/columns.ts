import { PRESSURE_KINDS, type PressureKind } from '../records/reading';
import { dictionary, fold } from '../text/words';
import { SPELLINGS, TYPED_UNITS } from '../typing/otherUnits';
import { unitOf } from '../units/quantities';
import type { UnitId } from '../units/units';
import { COLUMN_NAMES, FIELDS, type Field, isNumberField } from './fields';
import { PRESSURE_KIND_WORDS } from './meanings';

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
  COLUMN_NAMES,
);

const LONGEST_HEADER = 80;

/** Units as only headers spell them. */
const HEADER_SPELLINGS: Partial<Record<UnitId, string[]>> = {
  percent: ['pct', 'percent', 'percentage', 'rh'],
  inHg: ['hg', 'inches', 'incheshg'],
  metre: ['meter', 'metri', 'metros', 'mètres', 'masl', 'msnm', 'mslm', 'm ü NN', 'm ü NHN', 'm ü M'],
  ratio: ['ratio', '1', 'x1', '1x'],
  second: ['secs', 'seconds', 'seg', 'sek', 'mss', 'mmss', 'minsec'],
  gram: ['grams'],
  rpm: ['umin', '1min', 'trmin', 'girimin'],
};

/** What may follow a number's name without changing its meaning. "Clip (from bottom)" would, so it is not matched. */
const NEUTRAL =
  /^(?:turns?(?:out)?|vueltas|giri|umdrehungen|umdr|tours|voltas|size|no|nr|15|fromtop|desdearriba|dallalto|vonoben|depuislehaut|decima|dellorto)$/;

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

function pressureOfKind(text: string): Omit<Column, 'header'> | undefined {
  for (const pressureKind of PRESSURE_KINDS) {
    for (const word of PRESSURE_KIND_WORDS[pressureKind].split(',').map(fold)) {
      if (!` ${text} `.includes(` ${word} `)) continue;
      const rest = ` ${text} `.replace(` ${word} `, ' ').trim();
      const standsAlone = /^(?:qnh|qfe|slp|mslp|altimeter)/.test(word);
      const match = nameAndUnit(rest) ?? (standsAlone ? nameAndUnit(`pressure ${rest}`.trim()) : undefined);
      if (match?.field === 'pressureHpa') return { ...match, pressureKind };
    }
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

const asNote = (header: string): Column => ({ header, field: 'note', unit: null, pressureKind: null });

const namesDriver = dictionary(['driver'], { driver: 'rider, piloto, pilota, Fahrer, pilote' });

/** One column for each field. Any other column goes to the notes, so that nothing is dropped. */
export function matchColumns(headers: readonly string[]): Column[] {
  const taken = new Set<Field>();
  const columns = headers.map((header) => {
    const column = recognise(header);
    if (!column || taken.has(column.field)) return asNote(header);
    taken.add(column.field);
    return column;
  });
  // Teams that do not name their karts know them by the driver.
  const driver = taken.has('kart') ? -1 : headers.findIndex((header) => namesDriver(header));
  return driver < 0 ? columns : assignField(columns, driver, 'kart');
}

/** Gives a column another field. The column that held the field before goes to the notes. */
export function assignField(columns: readonly Column[], index: number, field: Field): Column[] {
  const shared = field === 'note' || field === 'ignore' || field === 'wet';
  return columns.map((column, at) => {
    if (at !== index) return column.field === field && !shared ? asNote(column.header) : column;
    const recognised = recognise(column.header);
    if (recognised?.field === field) return recognised;
    const unit = unitSpelled(field, wordsOf(column.header).split(' ').pop() ?? '');
    return { header: column.header, field, unit: unit ?? null, pressureKind: null };
  });
}
