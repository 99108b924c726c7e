import Papa from 'papaparse';
import { bareNumbers } from '../typing/numbers';
import { roundTo } from '../units/quantities';
import { UNITS } from '../units/units';
import { reportedHumidity } from './dewPoint';
import { OBSERVATION_LIMITS, type Refused, refuse } from './fileLimits';

/** `altim_in_hg` is QNH. The file's `sea_level_pressure_mb` is another reduction and never stands in for it. */
const COLUMNS = [
  'station_id',
  'observation_time',
  'latitude',
  'longitude',
  'elevation_m',
  'temp_c',
  'dewpoint_c',
  'altim_in_hg',
] as const;

const STATION_COLUMN = /station[_ ]id/i;

/** NOAA's longest lines have about 400 characters. */
const MAX_LINE_LENGTH = 10_000;

const UNKNOWN = { degrees: -99.99, elevation: 9999, pressure: 0 };

/**
 * A spreadsheet that saves the file again writes numbers its own way. Only elevations reach the thousands and
 * they are whole, so `1,684` is 1684 in that column and 1.684 in any other.
 */
function numberIn(cell = '', unknown?: number): number | null {
  const readings = bareNumbers(cell);
  const value = readings[unknown === UNKNOWN.elevation ? 0 : readings.length - 1];
  return value === undefined || value === unknown ? null : value;
}

function recordOf([id = '', time, lat, lon, elevation, temperature, dewPoint, altimeter]: (
  | string
  | undefined
)[]) {
  const temperatureC = numberIn(temperature);
  const humidityPct = reportedHumidity(temperatureC, numberIn(dewPoint));
  const inHg = numberIn(altimeter, UNKNOWN.pressure);
  const latitude = numberIn(lat, UNKNOWN.degrees);
  const longitude = numberIn(lon);
  return {
    id: id.toUpperCase(),
    siteName: id.toUpperCase(),
    lat: latitude === 0 && longitude === 0 ? null : latitude,
    lon: longitude,
    elevationM: numberIn(elevation, UNKNOWN.elevation),
    time,
    temperatureC,
    humidityPct: humidityPct === null ? null : roundTo(humidityPct, 1),
    pressureHpa: inHg === null ? null : roundTo(UNITS.inHg.toMetric(inHg), 1),
  };
}

function checkLines(table: string): Refused | null {
  const line = /[^\r\n]+/g;
  for (let count = 0, found = line.exec(table); found; count++, found = line.exec(table)) {
    if (count > OBSERVATION_LIMITS.rows) return refuse('tooManyRows');
    if (found[0].length > MAX_LINE_LENGTH) return refuse('notObservations');
  }
  return null;
}

/**
 * The rows of the Aviation Weather Center's `metars.cache.csv`, not yet validated. A row that is cut short or
 * overlong is null. Until 2025 the file had five lines above its header.
 */
export function noaaRecords(text: string): { ok: true; records: unknown[] } | Refused {
  const top = text.slice(0, MAX_LINE_LENGTH);
  const headerLine = top.split(/[\r\n]/).find((line) => STATION_COLUMN.test(line));
  if (headerLine === undefined) return refuse('notObservations');
  const table = text.slice(top.indexOf(headerLine));
  const refused = checkLines(table);
  if (refused) return refused;

  const { data, meta } = Papa.parse<string[]>(headerLine);
  const header = (data[0] ?? []).map((name) => name.trim().toLowerCase().replace(/ /g, '_'));
  const positions = COLUMNS.map((name) => header.indexOf(name));
  if (positions.includes(-1)) return refuse('notObservations');

  const records: unknown[] = [];
  Papa.parse<string[]>(table.replace(/\r\n?/g, '\n'), {
    delimiter: meta.delimiter,
    skipEmptyLines: 'greedy',
    step({ data: cells }) {
      const picked = positions.map((position) => cells[position]?.trim());
      if (STATION_COLUMN.test(picked[0] ?? '')) return;
      const whole = !picked.includes(undefined) && !cells.slice(header.length).some((cell) => cell.trim());
      records.push(whole ? recordOf(picked) : null);
    },
  });
  return { ok: true, records };
}
