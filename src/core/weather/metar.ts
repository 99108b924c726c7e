import { inRange, roundTo } from '../units/quantities';
import { UNITS } from '../units/units';
import { reportedHumidity } from './dewPoint';

/** What one report says about the air. A figure that it lacks, or that cannot be true, is null. */
export type Metar = {
  station: string;
  /** In UTC. Year and month are known only from the date line that NOAA puts above a report. */
  issued: { year: number | null; month: number | null; day: number; hour: number; minute: number };
  temperatureC: number | null;
  dewPointC: number | null;
  humidityPct: number | null;
  /** QNH. The SLP and QFE remarks are other reductions and never stand in for it. */
  seaLevelPressureHpa: number | null;
  missing: ('temperatureC' | 'dewPointC' | 'seaLevelPressureHpa')[];
};

export type MetarRefusal = 'tooLong' | 'notAReport' | 'forecast' | 'severalReports' | 'noValues';
type MetarReading = ({ ok: true } & Metar) | { ok: false; reason: MetarRefusal };

const METAR_MAX_LENGTH = 5000;

/** Just beyond the records measured on Earth. */
const POSSIBLE_C = { min: -90, max: 60 };

const HEADER = /\b([A-Z][A-Z\d]{3}) ([0-3]\d)([0-2]\d)([0-5]\d)Z?(?= |$)/g;
/** What follows a real header, unlike the `NEXT 241200Z` of a remark. */
const OPENS_REPORT = /^ (AUTO|COR|CC[A-Z]|NIL|RTD|\S*(KT|MPS|KMH)|\d{4}\/\d{4}|M?\d\d\/M?\d\d)( |$)/;
const BODY_END = / (RMK|NOSIG|TEMPO|BECMG|INTER|FM\d{4,6})(?= |$)/;
const TEMPERATURES = /^(?=.*\d)(M?\d\d|\/\/)\/(M?\d\d|\/\/|XX|M)?$/;
const REMARK_TEMPERATURES = / T([01]\d{3})([01]\d{3})?(?= |$)/;
const PRESSURE = /^(?:Q(?:NH)?(\d{3,4}(?:\.\d)?)|A(\d\d)\.?(\d\d)|QNH(\d\d)(\d\d)INS)$/;

/** Each report and forecast in the text, without whatever surrounds them. */
function reportsIn(text: string) {
  const headers = [...text.matchAll(HEADER)].filter(
    ({ 0: header, 2: day, 3: hour, index }, position) =>
      Number(day) >= 1 &&
      Number(day) <= 31 &&
      Number(hour) <= 23 &&
      ((position === 0 && header.endsWith('Z')) ||
        /(METAR|SPECI|=) $/.test(text.slice(0, index)) ||
        OPENS_REPORT.test(text.slice(index + header.length))),
  );
  return headers.map((header, position) => {
    const before = text.slice(0, header.index);
    const rest = text.slice(header.index + header[0].length, headers[position + 1]?.index);
    const forecast = /\bTAF (AMD |COR )?$/.test(before) || /^ \d{4}\/\d{4}/.test(rest);
    return { header, before, forecast, groups: rest.split(/=| TAF /)[0] ?? '' };
  });
}

const possible = (celsius: number) =>
  celsius >= POSSIBLE_C.min && celsius <= POSSIBLE_C.max ? celsius + 0 : null;
const wholeDegrees = (group?: string) => possible(Number(group?.replace('M', '-')));
const tenths = (group?: string) => possible(((group?.[0] === '1' ? -1 : 1) * Number(group?.slice(1))) / 10);

/** The remark has tenths of a degree. It is used unless it contradicts the body. */
function temperaturesOf(group: string | undefined, remarks: string) {
  const [, temperature, dewPoint] = TEMPERATURES.exec(group ?? '') ?? [];
  const body = [wholeDegrees(temperature), wholeDegrees(dewPoint)];
  const [, ...fine] = REMARK_TEMPERATURES.exec(remarks) ?? [];
  const remark = fine.map(tenths);
  const agrees = body.every((whole, i) => whole === null || Math.abs((remark[i] ?? whole) - whole) < 1);
  return body.map((whole, i) => (agrees ? (remark[i] ?? whole) : whole));
}

function pressureOf(group: string): number | null {
  const [, hpa, ...inches] = PRESSURE.exec(group) ?? [];
  const pressure = hpa ? Number(hpa) : roundTo(UNITS.inHg.toMetric(Number(inches.join('')) / 100), 1);
  return inRange('seaLevelPressureHpa', pressure) ? pressure : null;
}

function airOf(groups: string) {
  const body = (groups.split(BODY_END)[0] ?? '').split(' ');
  const [first, second] = body.flatMap((group, index) => (TEMPERATURES.test(group) ? [index] : []));
  // Two temperature groups mean two reports run together: only what touches the first is surely its own.
  const runTogether = first !== undefined && second !== undefined;
  const candidates = runTogether ? body.slice(first + 1, first + 2) : body.slice(first);
  const [temperatureC = null, dewPointC = null] = temperaturesOf(
    body[first ?? -1],
    runTogether ? '' : groups,
  );
  const humidityPct = reportedHumidity(temperatureC, dewPointC);
  return {
    temperatureC,
    dewPointC: temperatureC !== null && humidityPct === null ? null : dewPointC,
    humidityPct,
    seaLevelPressureHpa: candidates.map(pressureOf).find((pressure) => pressure !== null) ?? null,
  };
}

/** Reads one pasted METAR or SPECI (WMO code forms FM 15 and FM 16). A forecast beside it is ignored. */
export function readMetar(text: string): MetarReading {
  if (text.length > METAR_MAX_LENGTH) return { ok: false, reason: 'tooLong' };
  const found = reportsIn(
    text
      .toUpperCase()
      .replace(/=/g, ' = ')
      // What a sentence or a chat message puts around a report. A point between digits is the report's own.
      .replace(/[;!?()[\]<>*_`'‘’«»„…]|\.(?!\d)/g, ' ')
      .replace(/[\s",“”\u200b]+/g, ' '),
  );
  const [report, ...others] = found.filter(({ forecast }) => !forecast);
  if (!report) return { ok: false, reason: found.length > 0 ? 'forecast' : 'notAReport' };
  if (others.length > 0) return { ok: false, reason: 'severalReports' };

  const air = airOf(report.groups);
  const missing = (['temperatureC', 'dewPointC', 'seaLevelPressureHpa'] as const).filter(
    (field) => air[field] === null,
  );
  if (air.temperatureC === null && air.seaLevelPressureHpa === null) return { ok: false, reason: 'noValues' };
  const [, station = '', day, hour, minute] = report.header;
  const [, year, month] = /(\d{4})\/(\d\d)\/\d\d \d\d:\d\d (METAR |SPECI )?$/.exec(report.before) ?? [];
  const issued = {
    year: year ? Number(year) : null,
    month: month ? Number(month) : null,
    day: Number(day),
    hour: Number(hour),
    minute: Number(minute),
  };
  return { ok: true, station, issued, ...air, missing };
}

/** When a report was made. Without a date line, the latest such day and time up to an hour from `now`. */
export function metarTime({ year, month, day, hour, minute }: Metar['issued'], now: string): string {
  if (year !== null && month !== null)
    return new Date(Date.UTC(year, month - 1, day, hour, minute)).toISOString();
  const latest = new Date(Date.parse(now) + 3_600_000);
  for (let back = 0; ; back++) {
    const time = new Date(Date.UTC(latest.getUTCFullYear(), latest.getUTCMonth() - back, day, hour, minute));
    if (time.getUTCDate() === day && time <= latest) return time.toISOString();
  }
}
