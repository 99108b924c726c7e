import { fingerprint } from '../fingerprint';
import { groovesOf } from '../mixture/needle';
import { baselineTune, type Model } from '../model';
import { manualSetup } from '../records/manualSetup';
import type { Reading } from '../records/reading';
import { localTime, NO_RUN_DETAILS, VERDICTS } from '../records/run';
import { nameKey, type Track } from '../records/track';
import type { EngineType, Tune } from '../records/tune';
import { isTimeOfDay, readDate, writeDate } from '../text/dates';
import { oneLine } from './cells';
import type { Entry, EntryKart as Kart } from './entry';
import { withExportedMarks } from './exportedCells';
import { plugColourOf, verdictOf, WETNESS, wetnessOf } from './meanings';
import { readEngine } from './readEngine';
import { readWeather } from './readWeather';
import type { RowReader } from './rowReader';

/** What the app has already. Karts and tracks are keyed by `nameKey`. */
export type Known = { model: Model; karts: Map<string, Kart>; tracks: Map<string, Track>; now: string };

/** What a row takes from those above it. */
export type Above = {
  /** The last date met: logbooks often give it only on a day's first row. */
  dateCell: string;
  /** How many rows so far had each content, so that two alike are two records and stay so on a second import. */
  seen: Map<string, number>;
  spell: Record<'kart' | 'track', (name: string) => string>;
  index: number;
};

const VERDICT_OPTIONS = [...VERDICTS, 'none'] as const;

/** Null where the file gives none. */
function readInstant(row: RowReader, reading: Above): number | null | undefined {
  const own = row.take('date');
  const cell = own || reading.dateCell;
  if (!own) row.fills.push({ from: cell ? 'rowAbove' : 'today' });
  if (!cell) return null;
  const time = isTimeOfDay(row.peek('time')) ? row.take('time') : '';
  const options = row.sheet.dateOrders;
  const disagree = options.length > 1 && new Set(options.map((order) => readDate(cell, order))).size > 1;
  const order = disagree
    ? row.ask({ kind: 'dateOrder', subject: '', example: cell, options })
    : (options[0] ?? 'dayFirst');
  const instant = order && readDate(cell, order, time);
  if (instant === null) row.problems.push({ code: 'notADate', field: 'date', cell });
  return instant ?? undefined;
}

/** Reads on without an engine or air, so that all of a row's problems and questions show at once. */
function readTune(
  row: RowReader,
  engine: EngineType | undefined,
  weather: Reading | undefined,
  model: Model,
) {
  const mainJet = row.required('mainJet');
  const written = {
    fuelDensity: row.number('fuelDensity'),
    oilPercent: row.number('oilPercent'),
    idleJet: row.number('idleJet'),
    clip: row.number('clip'),
    airScrewTurns: row.number('airScrewTurns'),
    floatWeight: row.number('floatWeight'),
  };
  if (!engine || !weather || mainJet === undefined) return undefined;
  const usual = baselineTune(engine, model);
  const orUsual = (field: keyof typeof written) => written[field] ?? row.fill(field, usual[field]);
  const tune: Tune = {
    ...usual,
    mainJet,
    needle: row.part('needle', usual.needle),
    clip: orUsual('clip'),
    atomizer: row.part('atomizer', usual.atomizer),
    idleJet: orUsual('idleJet'),
    airScrewTurns: orUsual('airScrewTurns'),
    floatWeight: orUsual('floatWeight'),
    fuelDensity: orUsual('fuelDensity'),
    oilPercent: orUsual('oilPercent'),
    weather,
  };
  if (tune.clip > groovesOf(tune.needle, model))
    row.problems.push({ code: 'noSuchGroove', cell: tune.needle });
  return tune;
}

/** Columns that disagree are asked about: a wet run must not teach, and a dry one that was lean must. */
function readWet(row: RowReader): boolean {
  const cells = row.peekAll('wet').map(oneLine);
  if (wetnessOf(oneLine(row.peek('wet')))) row.take('wet');
  const agreed = WETNESS.find((wetness) => cells.every((cell) => wetnessOf(cell) === wetness));
  return (agreed ?? row.ask({ kind: 'wet', subject: cells.join(' · '), options: WETNESS })) === 'wet';
}

/** What only a run records, or null where the row has no verdict and so is a setup. */
function readRun(row: RowReader) {
  const word = oneLine(row.peek('verdict'));
  const understood = word ? verdictOf(word) : 'none';
  const verdict = understood ?? row.ask({ kind: 'verdict', subject: word, options: VERDICT_OPTIONS });
  if (!verdict || verdict === 'none') return null;
  if (understood) row.take('verdict');

  const plugColour = plugColourOf(row.peek('plugColour')) ?? null;
  if (plugColour) row.take('plugColour');
  return {
    verdict,
    wet: readWet(row),
    plugColour,
    peakRpm: row.optional('peakRpm'),
    exhaustTempC: row.optional('exhaustTempC'),
    waterTempC: row.optional('waterTempC'),
  };
}

/** The tune before the user changed any value that was filled in, which a second import would not repeat. */
function asFirstRead(tune: Tune, { usual }: RowReader, observedAt: string | null) {
  const { humidityPct, seaLevelPressureHpa: pressureHpa, ...parts } = usual;
  const weather = {
    ...tune.weather,
    ...(humidityPct && { humidityPct }),
    ...(pressureHpa && { pressureHpa }),
    observedAt,
  };
  return { ...tune, ...parts, weather };
}

/** An id made from what the row says, so that importing it again finds it already there. */
function idOf(content: unknown, { seen }: Above): string {
  const hash = fingerprint(JSON.stringify(content));
  const count = (seen.get(hash) ?? 0) + 1;
  seen.set(hash, count);
  return `csv-${hash}-${count}`;
}

/** A team's row as a run, if it has a verdict and a kart, or else as a setup. */
export function readEntry(row: RowReader, known: Known, reading: Above): Entry | undefined {
  const instant = readInstant(row, reading);
  const [kartName, trackName] = [
    reading.spell.kart(row.text('kart')),
    reading.spell.track(row.text('track')),
  ];
  const knownTrack = known.tracks.get(nameKey(trackName));
  const engine = readEngine(row, kartName, known.karts.get(nameKey(kartName)), known.model);
  const observedAt = typeof instant === 'number' ? new Date(instant).toISOString() : null;
  const air = readWeather(row, { name: trackName, altitudeM: knownTrack?.altitudeM ?? null }, observedAt);
  const weather = air && withExportedMarks(air, row.peek('record'));
  const tune = readTune(row, engine, weather, known.model);
  const run = kartName ? readRun(row) : null;
  const name = run ? '' : row.text('name');
  const lap = { lapTimeS: row.optional('lapTimeS'), maxSpeedKmh: row.optional('maxSpeedKmh') };
  const lengthM = trackName ? row.optional('lengthM') : null;
  const note = row.note();
  if (!engine || !tune || instant === undefined || row.waiting || row.problems.length > 0) return undefined;

  // The date counts as written, so the id holds when the device changes time zone.
  const day = instant === null ? null : writeDate(instant);
  const values = asFirstRead(tune, row, day);
  const id = idOf([values, nameKey(kartName), nameKey(trackName), name, run, lap, note], reading);
  // A millisecond for each row keeps the rows of one day in the file's order.
  const at = new Date((instant ?? Date.parse(known.now)) + (reading.index % 60_000)).toISOString();
  const idFor = (kind: string, text: string) => `csv-${kind}-${fingerprint(nameKey(text))}`;
  const altitudeM = tune.weather.kind === 'measured' ? tune.weather.altitudeM : null;
  const track = trackName
    ? { id: idFor('track', trackName), name: trackName, lengthM, altitudeM, pressureKind: null }
    : null;
  const kart = kartName
    ? {
        id: idFor('kart', kartName),
        engineId: idFor('engine', kartName),
        name: kartName,
        ...engine,
        createdAt: known.now,
      }
    : null;
  const trackId = track?.id ?? null;
  if (run && kart)
    return {
      run: {
        ...NO_RUN_DETAILS,
        id,
        engineId: kart.engineId,
        entered: '',
        kartId: kart.id,
        trackId,
        ...localTime(at),
        ...tune,
        ...run,
        ...lap,
        note,
      },
      track,
      kart,
    };
  return {
    setup: { ...manualSetup(id, at), name, ...tune, ...lap, trackId, kartId: kart?.id ?? null },
    notes: note ? [{ id: `${id}-note`, setupId: id, text: note, createdAt: at }] : [],
    track,
    kart,
  };
}
