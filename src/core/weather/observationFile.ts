import * as v from 'valibot';
import type { Observation } from '../ports/stations';
import { DAY_MS } from '../time';
import { OBSERVATION_LIMITS, type Refused, refuse } from './fileLimits';
import { noaaRecords } from './noaaCsv';
import { newestPerStation, ObservationSchema } from './observation';
import { SUSPECT_STATIONS } from './suspectStations';
import { unpackText } from './unpack';

export type DropReason =
  'malformed' | 'position' | 'time' | 'missingValue' | 'outOfRange' | 'suspect' | 'repeated';

type ObservationFile = {
  ok: true;
  observations: Observation[];
  /** How many rows were left out, by cause. */
  dropped: Partial<Record<DropReason, number>>;
};

/** Since the newest report wins, one that is dated ahead would shut out every true one after it. */
const CLOCK_SLACK_MS = DAY_MS;

function jsonRecords(text: string): { ok: true; records: unknown[] } | Refused {
  try {
    const records: unknown[] = [JSON.parse(text)].flat();
    return records.length > OBSERVATION_LIMITS.rows ? refuse('tooManyRows') : { ok: true, records };
  } catch {
    return refuse('damaged');
  }
}

function reasonFor({ path, input, kind }: v.BaseIssue<unknown>): DropReason {
  const field = path?.[0].key;
  if (field === 'lat' || field === 'lon') return 'position';
  if (field === 'time') return 'time';
  if (field === undefined || field === 'id' || field === 'siteName') return 'malformed';
  if (kind === 'validation' || typeof input === 'number') return 'outOfRange';
  return input == null ? 'missingValue' : 'malformed';
}

/** Reads NOAA's `metars.cache.csv` or a JSON list of `Observation`s, either of which may be gzipped. */
export function readObservationFile(bytes: Uint8Array, now: string): ObservationFile | Refused {
  const file = unpackText(bytes);
  if (!file.ok) return file;
  const table = /^[[{]/.test(file.text) ? jsonRecords(file.text) : noaaRecords(file.text);
  if (!table.ok) return table;

  const latest = new Date(Date.parse(now) + CLOCK_SLACK_MS).toISOString();
  const usable: Observation[] = [];
  const dropped: ObservationFile['dropped'] = {};
  const drop = (reason: DropReason) => {
    dropped[reason] = (dropped[reason] ?? 0) + 1;
  };
  for (const record of table.records) {
    const result = v.safeParse(ObservationSchema, record, { abortEarly: true });
    if (!result.success) drop(reasonFor(result.issues[0]));
    else if (SUSPECT_STATIONS.has(result.output.id ?? '')) drop('suspect');
    else if (result.output.time > latest) drop('time');
    else usable.push(result.output);
  }
  const observations = newestPerStation(usable);
  if (observations.length < usable.length) dropped.repeated = usable.length - observations.length;
  return { ok: true, observations, dropped };
}
