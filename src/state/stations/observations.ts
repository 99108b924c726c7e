import * as v from 'valibot';
import type { PickedFile } from '../../core/ports/device';
import type { Database } from '../../core/ports/sql';
import type { Observation } from '../../core/ports/stations';
import { type FileRefusal, MAX_OBSERVATION_BYTES } from '../../core/weather/fileLimits';
import { newestPerStation, ObservationsSchema, withNames } from '../../core/weather/observation';
import { readSetting, writeSetting } from '../../db/settings';
import { write } from '../actions/write';
import { services, timestamp } from '../services';

const IMPORTED = { key: 'importedObservations', schema: ObservationsSchema };
const NAMES = { key: 'stationNames', schema: v.array(v.tuple([v.string(), v.string()])) };

const loaded = new WeakMap<Database, Observation[]>();

/** The same list, by identity, until the next import. */
export async function importedObservations(): Promise<Observation[]> {
  const { db } = services();
  const observations =
    loaded.get(db) ??
    withNames((await readSetting(db, IMPORTED)) ?? [], (await readSetting(db, NAMES)) ?? []);
  loaded.set(db, observations);
  return observations;
}

export type ImportRefusal = FileRefusal | 'noneUsable' | 'unreadable';
export type ImportOutcome =
  | { ok: true; kept: number; dropped: number }
  | { ok: true; named: number }
  | { ok: false; reason: ImportRefusal };

async function readPickedFile(file: PickedFile) {
  if (file.sizeBytes > MAX_OBSERVATION_BYTES) return { ok: false, reason: 'tooLarge' } as const;
  const { readObservationFile } = await import('../../core/weather/observationFile');
  const bytes = await file.bytes();
  const reports = readObservationFile(bytes, timestamp());
  if (!reports.ok || reports.observations.length > 0) return reports;
  const names = (await import('../../core/weather/stationNames')).readStationNames(bytes);
  return names.ok ? names : ({ ok: false, reason: 'noneUsable' } as const);
}

/** Adds a file's reports or names. Null when the write fails and has said so. */
export async function importObservations(picked: PickedFile): Promise<ImportOutcome | null> {
  const file = await readPickedFile(picked).catch(() => ({ ok: false, reason: 'unreadable' }) as const);
  if (!file.ok) return file;

  const stored = await write(async ({ sql }) => {
    if ('names' in file) return writeSetting(sql, NAMES, file.names);
    const earlier = (await readSetting(sql, IMPORTED)) ?? [];
    await writeSetting(sql, IMPORTED, newestPerStation([...earlier, ...file.observations]));
  });
  loaded.delete(services().db);
  if (!stored) return null;
  if ('names' in file) return { ok: true, named: file.names.length };
  const dropped = Object.values(file.dropped).reduce((sum, count) => sum + count, 0);
  return { ok: true, kept: file.observations.length, dropped };
}
