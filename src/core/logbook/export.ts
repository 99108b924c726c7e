import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import type { UnitSystem } from '../records/preferences';
import { unitOf } from '../units/quantities';
import { tidyText } from './cells';
import type { Entry } from './entry';
import { shownNumber, valuesOf, writeRecord } from './exportedCells';
import { COLUMN_NAMES, isNumberField } from './fields';
import { LOGBOOK_LIMITS } from './limits';

const TUNE_COLUMNS = [
  'mainJet',
  'needle',
  'clip',
  'atomizer',
  'idleJet',
  'airScrewTurns',
  'floatWeight',
  'fuelDensity',
  'oilPercent',
  'temperatureC',
  'humidityPct',
  'pressureHpa',
  'pressureKind',
  'altitudeM',
  'airDensity',
  'lengthM',
  'lapTimeS',
  'maxSpeedKmh',
] as const;
const ENGINE_COLUMNS = ['kart', 'track', 'engine', 'evo', 'restrictor'] as const;
const RUN_COLUMNS = ['peakRpm', 'exhaustTempC', 'waterTempC', 'plugColour'] as const;

const COLUMNS = {
  setups: ['date', 'name', ...ENGINE_COLUMNS, ...TUNE_COLUMNS, 'note', 'record'],
  runs: ['date', ...ENGINE_COLUMNS, 'verdict', 'wet', ...TUNE_COLUMNS, ...RUN_COLUMNS, 'note', 'record'],
} as const;

export type ExportOptions = {
  table: keyof typeof COLUMNS;
  units: UnitSystem;
  /** Where it is a comma, Excel expects semicolons between cells. */
  decimalMark: '.' | ',';
};

/** An apostrophe keeps a spreadsheet from running the text. Text that has one already gets another, to read back whole. */
const asText = (text: string) => tidyText(text).replace(/^(?='*\s*[=+\-@])/, "'");

function lines(rows: string[][], { decimalMark }: ExportOptions): string {
  // Quoting every kind of separator keeps text in one cell in a spreadsheet that expects another kind.
  const quotes = (cell: string) => /[;,]/.test(cell) && !/^-?[\d,]+$/.test(cell);
  return `${Papa.unparse(rows, { delimiter: decimalMark === ',' ? ';' : ',', quotes })}\r\n`;
}

/** The start of a file. Without the byte-order mark, Excel would misread every accent. */
export function csvHeader(options: ExportOptions): string {
  const names = COLUMNS[options.table].map((field) => {
    const [name = ''] = COLUMN_NAMES[field].split(',');
    const symbol = isNumberField(field) && unitOf(field, options.units).symbol;
    return symbol ? `${name} (${symbol})` : name;
  });
  return `\ufeff${lines([names], options)}`;
}

/** Rows to follow `csvHeader`, a batch at a time. */
export function csvRows(entries: readonly Entry[], options: ExportOptions): string {
  const rows = entries.map((entry) => {
    const values = valuesOf(entry);
    return COLUMNS[options.table].map((field) => {
      if (field === 'record') return writeRecord(entry, values.date ?? '');
      if (!isNumberField(field)) return asText(values[field] ?? '');
      const value = values[field];
      const unit = unitOf(field, options.units).id;
      return value == null ? '' : String(shownNumber(value, { unit })).replace('.', options.decimalMark);
    });
  });
  return rows.length > 0 ? lines(rows, options) : '';
}

/** Gathers batches of rows into as few files as the import's limits allow, so that every export can come back. */
export function csvFiles(header: string) {
  const sizeOf = (text: string) => utf8fromStringLoose(text).length;
  const files: { parts: string[]; bytes: number; rows: number }[] = [];
  return {
    add(text: string, rows: number): void {
      const bytes = sizeOf(text);
      let file = files.at(-1);
      if (!file || file.bytes + bytes > LOGBOOK_LIMITS.bytes || file.rows + rows > LOGBOOK_LIMITS.rows) {
        file = { parts: [header], bytes: sizeOf(header), rows: 0 };
        files.push(file);
      }
      file.parts.push(text);
      file.bytes += bytes;
      file.rows += rows;
    },
    texts: () => files.map(({ parts }) => parts.join('')),
  };
}
