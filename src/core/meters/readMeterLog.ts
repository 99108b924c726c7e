import { columnsOf, toMetric } from '../instrumentCsv/columns';
import { numberReader } from '../instrumentCsv/numbers';
import { type FileRefusal, refuse } from '../instrumentCsv/refusal';
import { eachRow, findTable, type Row } from '../instrumentCsv/table';
import { DAY_ORDERS, type DateChoice, dateChoices } from '../instrumentCsv/times';
import { TEXT_LIMITS } from '../records/ranges';
import { eachInSteps, finish, type Steps, stretch } from '../steps';
import { type DateOrder, isTimeOfDay, readDate } from '../text/dates';
import { inRange, roundTo } from '../units/quantities';
import { hasMeterOnlyName, isMeterNames, type MeterQuantity, meterColumns } from './meterColumns';

export const MOST_METER_READINGS = 100_000;

export type MeterReading = {
  /** An ISO instant, with the meter's clock taken as the device's. */
  at: string;
  temperatureC: number;
  humidityPct: number | null;
  /** Local pressure. */
  pressureHpa: number | null;
  /** The meter's own figure. */
  densityAltitudeM: number | null;
};

export type MeterLog = {
  ok: true;
  meter: string | null;
  /** Oldest first, and at least one. */
  readings: MeterReading[];
  /** Rows left out because their time or temperature is missing or out of range. */
  skipped: number;
};

export type MeterRefusal =
  | FileRefusal
  | { ok: false; reason: 'noReadings' | 'tooManyReadings' }
  | { ok: false; reason: 'noUnit'; column: string }
  /** `written` is a date of the log, and `choices` what it can mean. Read again with the chosen `order`. */
  | { ok: false; reason: 'ambiguousDates'; written: string; choices: DateChoice[] };

/** `dateOrder` counts only where the dates can be read both ways. */
export type MeterOptions = { dateOrder?: DateOrder };

function open(text: string) {
  const table = findTable(text, isMeterNames);
  if (!table.ok) return table;
  const facts = table.above.map((row) => row.filter(Boolean));
  const meter = facts.find(([name = '']) => /^(?:device )?name:?$/i.test(name))?.[1] ?? null;
  const isMeter = hasMeterOnlyName(table.names) || /kestrel|device|serial/i.test(facts.join());
  return isMeter ? { ...table, meter: meter?.slice(0, TEXT_LIMITS.name) ?? null } : refuse('foreign');
}

/** Whether a text is a weather meter's log. Its first `START_LENGTH` characters are enough. */
export const looksLikeMeterLog = (start: string) => open(start).ok;

/** Reads all times in the one order of day and month that suits most of them. */
function* readTimes(written: string[], chosen?: DateOrder): Steps<(number | null)[] | MeterRefusal> {
  const ways = DAY_ORDERS.map((order) => ({ order, instants: [] as (number | null)[], count: 0 }));
  yield* eachInSteps(written, (text) => {
    for (const way of ways) {
      const instant = isTimeOfDay(text) || /^\d{5}[.,]\d+$/.test(text) ? readDate(text, way.order) : null;
      way.instants.push(instant);
      if (instant !== null) way.count++;
    }
  });
  const most = Math.max(...ways.map(({ count }) => count));
  const best = ways.filter(({ count }) => count === most);
  const [first, second = first] = best;
  const told = best.find(({ order }) => order === chosen);
  const index = written.findIndex((_, row) => first?.instants[row] !== second?.instants[row]);
  if (told || index < 0) return (told ?? first)?.instants ?? [];
  return {
    ...refuse('ambiguousDates'),
    written: written[index] ?? '',
    choices: dateChoices(written[index] ?? ''),
  };
}

/** `readMeterLog` in steps of a few milliseconds. */
export function* readMeterLogInSteps(
  text: string,
  options: MeterOptions = {},
): Steps<MeterLog | MeterRefusal> {
  const table = open(text);
  if (!table.ok) return table;
  if (table.below.length === 0) return refuse('noReadings');
  const { clock, quantities } = meterColumns(columnsOf(table));
  const unitless = quantities.find(({ unit }) => !unit);
  if (unitless) return { ...refuse('noUnit'), column: unitless.name };

  const readNumber = numberReader(table.below);
  const read = (row: Row, quantity: MeterQuantity) => {
    const column = quantities.find((candidate) => candidate.quantity === quantity);
    if (!column?.unit) return null;
    const value = roundTo(toMetric(readNumber(row[column.index]), column.unit), 3);
    return inRange(quantity, value) ? value : null;
  };

  const written: string[] = [];
  const airs: Omit<MeterReading, 'at'>[] = [];
  let rowCount = 0;
  const visit = (row: Row) => {
    const time = clock.map(({ index }) => row[index]?.trim()).join(' ');
    if (!/\d/.test(time) || ++rowCount > MOST_METER_READINGS) return;
    const temperatureC = read(row, 'temperatureC');
    if (temperatureC === null) return;
    written.push(time);
    airs.push({
      temperatureC,
      humidityPct: read(row, 'humidityPct'),
      pressureHpa: read(row, 'pressureHpa'),
      densityAltitudeM: read(row, 'densityAltitudeM'),
    });
  };
  const refusal = yield* stretch(0, 0.5, eachRow(text, table, [...clock, ...quantities], visit));
  if (refusal) return refusal;
  if (rowCount > MOST_METER_READINGS) return refuse('tooManyReadings');

  const instants = yield* stretch(0.5, 1, readTimes(written, options.dateOrder));
  if (!Array.isArray(instants)) return instants;
  const readings = airs
    .flatMap((air, index) => {
      const instant = instants[index];
      return instant ? { at: new Date(instant).toISOString(), ...air } : [];
    })
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
  if (readings.length === 0) return refuse('noReadings');
  return { ok: true, meter: table.meter, readings, skipped: rowCount - readings.length };
}

/** Reads a Kestrel's CSV log, by the meaning of its columns. */
export const readMeterLog = (text: string, options?: MeterOptions) =>
  finish(readMeterLogInSteps(text, options));
