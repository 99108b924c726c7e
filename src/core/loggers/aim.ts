import { readDecimal, readSeconds } from '../instrumentCsv/numbers';
import { refuse } from '../instrumentCsv/refusal';
import type { Row } from '../instrumentCsv/table';
import { type DateChoice, dateChoices } from '../instrumentCsv/times';
import { TEXT_LIMITS } from '../records/ranges';
import { isTimeOfDay } from '../text/dates';
import { dictionary } from '../text/words';
import { isChannelName } from './channels';
import { CLOCK, type LoggerFormat, TIME_WORD } from './format';

const FACTS = [
  'format',
  'track',
  'vehicle',
  'driver',
  'date',
  'time',
  'duration',
  'markers',
  'segments',
] as const;
type Facts = Partial<Record<(typeof FACTS)[number], string[]>>;

const factNamed = dictionary(FACTS, {
  format: 'formato',
  track: 'venue, session, pista, circuito, circuit, Strecke',
  vehicle: 'veicolo, vehículo, véhicule, veículo, Fahrzeug',
  driver: 'racer, user, pilota, piloto, pilote, Fahrer',
  date: 'data, fecha, Datum',
  time: 'ora, hora, heure, Zeit, Uhrzeit',
  duration: 'durata, duración, durée, duração, Dauer',
  markers: 'beacon markers',
  segments: 'segment times',
});

/** The duration is written in whole seconds, and the slowest export has one sample a second. */
const END_SLACK_S = 2;
/** Two markers written to the hundredth are this far off at most. */
const MARKER_SLACK_S = 0.0101;

function readFacts(rows: Row[]): Facts {
  const facts: Facts = {};
  for (const row of rows) {
    const [name = '', ...values] = row.filter(Boolean);
    const fact = factNamed(name);
    if (fact) facts[fact] ??= values;
  }
  return facts;
}

/** Race Studio 3 gives each time a cell; Race Studio 2 puts them all in one. */
const listed = (cells: string[] = []) =>
  (cells.length === 1 ? cells.join().split(/[,;]?\s+|[,;]$/) : cells).filter(
    (cell) => readSeconds(cell) >= 0,
  );

/** The times at which the kart crossed the line. A last marker may only say where the recording ends. */
function crossingsOf(facts: Facts, endS: number): number[] {
  const markers = listed(facts.markers).map(readSeconds).filter(Boolean);
  const segmentCount = listed(facts.segments).length;
  return segmentCount > 0 ? markers.slice(0, segmentCount - 1) : markers.filter((at) => at < endS - 1);
}

/**
 * The first and last segments are the way out and the way in. A spreadsheet rounds segment times to the tenth,
 * and late markers may lack their thousandths, so each lap comes from the finer of the two.
 */
function lapsOf(facts: Facts, crossings: number[]): number[] {
  const segments = listed(facts.segments).slice(1, -1).map(readSeconds);
  if (crossings.length === 0) return segments;
  const areRounded = segments.every((seconds) => Math.round(seconds * 1000) % 10 === 0);
  return crossings.slice(1).map((at, index) => {
    const between = at - (crossings[index] ?? 0);
    const segment = segments[index] ?? between;
    return !areRounded && Math.abs(segment - between) < MARKER_SLACK_S ? segment : between;
  });
}

const nameIn = (cells: string[] = []) => cells[0]?.slice(0, TEXT_LIMITS.name) ?? null;

/** A spreadsheet drops the zeros of kart 007, and another encoding spoils accents. */
const steadyName = (name: string | null) =>
  readDecimal(name ?? '') || (name ?? '').replace(/\W/g, '').toLowerCase();

/** A spreadsheet may swap day and month, and drop the seconds. */
function steadyStart([start]: DateChoice[]): number[] {
  if (!start) return [];
  const date = new Date(start.at);
  const dayAndMonth = [date.getDate(), date.getMonth() + 1].sort((a, b) => a - b);
  return [date.getFullYear(), ...dayAndMonth, date.getHours(), date.getMinutes()];
}

/** The CSV export of Race Studio 2 and 3: facts, channel names, units, then one row a sample. */
export const aim: LoggerFormat = {
  maker: 'aim',
  isNames: (words) => words.some((name) => TIME_WORD.test(name)) && words.some(isChannelName),
  open({ above }, columns) {
    const facts = readFacts(above);
    if (!(facts.format ? /\baim\b/i.test(facts.format.join()) : facts.markers)) return null;
    const timeIndex = columns.findIndex(({ words }) => TIME_WORD.test(words));
    let first: string | undefined;
    let last: string | undefined;
    return {
      indexes: [timeIndex],
      take(row) {
        const time = row[timeIndex] ?? '';
        if (!CLOCK.test(time)) return false;
        first ??= time;
        last = time;
        return true;
      },
      end() {
        const endS = readSeconds(last);
        const runningTimeS = readSeconds(facts.duration?.[0]) || endS - readSeconds(first);
        if (!(endS + END_SLACK_S >= runningTimeS)) return refuse('cut');
        const crossings = crossingsOf(facts, endS);
        const [vehicle, driver] = [nameIn(facts.vehicle), nameIn(facts.driver)];
        const timeOfDay = facts.time?.join(' ') ?? '';
        const starts = dateChoices(facts.date?.join(' ') ?? '', timeOfDay);
        return {
          vehicle,
          driver,
          track: nameIn(facts.track),
          serial: null,
          starts,
          hasTimeOfDay: starts.length > 0 && isTimeOfDay(timeOfDay),
          lapTimesS: lapsOf(facts, crossings),
          runningTimeS,
          identity: [
            steadyName(vehicle),
            steadyName(driver),
            ...steadyStart(starts),
            Math.round(runningTimeS),
            ...crossings,
          ],
        };
      },
    };
  },
};
