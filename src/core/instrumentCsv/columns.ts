import { dictionary, fold } from '../text/words';
import { UNITS } from '../units/units';
import { readDecimal } from './numbers';
import type { Table } from './table';

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit', 'kelvin'] as const;
export const SPEED_UNITS = ['kmh', 'mph', 'metrePerSecond'] as const;
export const HEIGHT_UNITS = ['metre', 'foot'] as const;
export const PRESSURE_UNITS = ['hPa', 'inHg', 'mmHg', 'kPa', 'pascal', 'bar', 'psi'] as const;

const COLUMN_UNITS = [
  ...TEMPERATURE_UNITS,
  ...SPEED_UNITS,
  ...HEIGHT_UNITS,
  ...PRESSURE_UNITS,
  'percent',
  'rpm',
  'second',
] as const;

export type ColumnUnit = (typeof COLUMN_UNITS)[number];

export type Column = {
  index: number;
  /** As the file spells it, without its unit. */
  name: string;
  /** The name as it is matched. */
  words: string;
  /** Null where the file gives none. */
  unit: ColumnUnit | 'other' | null;
};

const unitNamed = dictionary(COLUMN_UNITS, {
  celsius: 'C, deg C, degrees C, oC',
  fahrenheit: 'F, deg F, degrees F, oF',
  kelvin: 'K',
  kmh: 'kph, km/hr',
  mph: 'mi/h',
  metrePerSecond: 'm/s',
  metre: 'm, meters, metres',
  foot: 'ft, feet',
  hPa: 'mb, mbar, millibar',
  pascal: 'Pa',
  percent: '%, %RH',
  rpm: '1/min, U/min, tr/min, giri/min',
  second: 's, sec, seconds',
});

/** Only ASCII counts, since a degree sign in another encoding arrives as any other characters. */
const readUnit = (text: string) => unitNamed(text.replace(/[^ -~]/g, ''));

const LONGEST_NAME = 80;

function splitName(cell: string) {
  const text = cell.slice(0, LONGEST_NAME);
  const [, name = '', ending = ''] =
    /^(.+?)\s*[([](.*)[)\]]$/.exec(text) ?? /^(.+)[ _](\S+)$/.exec(text) ?? [];
  const unit = readUnit(ending);
  // In "Engine RPM" the unit is the name.
  return unit && unit !== 'rpm' ? { name, unit } : { name: text, unit };
}

/** A column's name as it is matched: "WaterTemp_2 (°C)" gives "water temp 2". */
export const wordsOf = (cell: string) =>
  /[a-z]/i.test(cell) ? fold(splitName(cell).name.replace(/([a-z](?=[A-Z])|[A-Za-z](?=\d))/g, '$1 ')) : '';

/** Each column with its unit, which stands in its name or in a row of text below the names. */
export function columnsOf({ names, below }: Table): Column[] {
  // Race Studio 2 writes the names twice.
  const units = below
    .slice(0, 2)
    .reverse()
    .find((row) => row.some(readUnit) && row.every((cell) => Number.isNaN(readDecimal(cell))));
  return names.map((cell, index) => {
    const { name, unit } = splitName(cell);
    const written = units?.[index] ?? '';
    const unknown = /[a-z]/i.test(written) ? 'other' : null;
    return { index, name, words: wordsOf(cell), unit: readUnit(written) ?? unit ?? unknown };
  });
}

export const unitAmong = (column: Column, units: readonly ColumnUnit[]) =>
  units.find((unit) => unit === column.unit);

export function toMetric(value: number, unit: ColumnUnit): number {
  if (unit === 'kelvin') return value - 273.15;
  return unit === 'metrePerSecond' ? value * 3.6 : UNITS[unit].toMetric(value);
}
