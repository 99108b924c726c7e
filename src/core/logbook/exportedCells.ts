import * as v from 'valibot';
import { airDensityOf } from '../air/density';
import type { Reading } from '../records/reading';
import { DATE_ORDERS, readDate, writeDate } from '../text/dates';
import { bareNumbers } from '../typing/numbers';
import { roundTo } from '../units/quantities';
import { UNITS } from '../units/units';
import { oneLine } from './cells';
import type { Column } from './columns';
import { dateOfEntry, type Entry, EntrySchema, tuneOfEntry } from './entry';
import { type Field, isNumberField, type NumberField } from './fields';
import { ENGINE_NAMES, RESTRICTOR_NAMES } from './meanings';

type Values = { [Each in Field]?: Each extends NumberField ? number | null : string | null };

const yesOrNo = (flag: boolean) => (flag ? 'yes' : 'no');

/** What an entry shows in each column, with numbers still in storage units. */
export function valuesOf(entry: Entry): Values {
  const { presetId, evo, restrictor, weather, ...parts } = tuneOfEntry(entry);
  const own =
    'run' in entry
      ? { ...entry.run, wet: yesOrNo(entry.run.wet) }
      : { ...entry.setup, note: entry.notes.map((note) => note.text).join('\n\n') };
  const air = weather?.kind === 'measured' && {
    ...weather,
    pressureKind: weather.pressureKind === 'local' ? 'local' : 'sea level',
  };
  return {
    ...own,
    ...parts,
    ...air,
    date: writeDate(Date.parse(dateOfEntry(entry))),
    kart: entry.kart?.name,
    track: entry.track?.name,
    lengthM: entry.track?.lengthM,
    engine: ENGINE_NAMES[presetId].name,
    evo: yesOrNo(evo),
    restrictor: restrictor && RESTRICTOR_NAMES[restrictor],
    airDensity: weather && airDensityOf(weather),
  };
}

/** Enough to read a value back to within its last typed digit in either unit system. */
const DECIMALS = 4;

export const shownNumber = (value: number, { unit }: Pick<Column, 'unit'>) =>
  roundTo(UNITS[unit ?? 'none'].fromMetric(value), DECIMALS);

/** The last column of an export: the exact entry, and its date as the exporting device's clock showed it. */
const RecordSchema = v.object({ version: v.literal(2), date: v.string(), entry: EntrySchema });

export const writeRecord = (entry: Entry, date: string) =>
  JSON.stringify(v.parse(RecordSchema, { version: 2, date, entry }));

const RecordCellSchema = v.pipe(v.string(), v.parseJson(), RecordSchema);

function recordIn(cell: string | undefined) {
  const record = cell ? v.safeParse(RecordCellSchema, cell) : undefined;
  return record?.success ? record.output : undefined;
}

/** More than the rounding of exported cells moves the air's density, in kg/m³. */
const SAME_AIR_WITHIN = 1e-4;

/** Air that was stale, distant or made up is still so when another cell of its row has been edited. */
export function withExportedMarks(weather: Reading, recordCell: string): Reading {
  const entry = recordIn(recordCell)?.entry;
  const exported = entry && tuneOfEntry(entry).weather;
  return exported && Math.abs(airDensityOf(exported) - airDensityOf(weather)) < SAME_AIR_WITHIN
    ? { ...weather, caveats: exported.caveats }
    : weather;
}

/** Whether a cell still shows what was exported, however a spreadsheet has respelled it on saving. */
function stillShows(cell: string, column: Column, values: Values): boolean {
  const value = values[column.field] ?? '';
  if (isNumberField(column.field) && typeof value === 'number') {
    return bareNumbers(cell).includes(shownNumber(value, column));
  }
  const text = oneLine(String(value));
  if (oneLine(cell) === text) return true;
  if (column.field !== 'date') return bareNumbers(cell).some((number) => bareNumbers(text).includes(number));
  return DATE_ORDERS.some((order) => readDate(cell, order) === readDate(text, 'yearFirst'));
}

/**
 * The exact entry of a row that this app exported. Undefined once someone has edited the row, which is then
 * read from its cells like any other.
 */
export function uneditedEntry(cells: readonly string[], columns: readonly Column[]): Entry | undefined {
  const record = recordIn(cells[columns.findIndex((column) => column.field === 'record')]);
  if (!record) return undefined;
  const { entry, date } = record;
  const values = { ...valuesOf(entry), date };
  const firstNote = columns.findIndex((column) => column.field === 'note');
  const unedited = columns.every((column, index) => {
    if (column.field === 'record' || column.field === 'ignore') return true;
    const shown = cells[index] ?? '';
    return stillShows(shown, column, column.field === 'note' && index !== firstNote ? {} : values);
  });
  return unedited ? entry : undefined;
}
