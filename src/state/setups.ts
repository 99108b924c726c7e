import { replaceEqualDeep } from '@tanstack/react-query';
import { changesBetween } from '../core/mixture/changes';
import type { Sql } from '../core/ports/sql';
import { tuneOf } from '../core/records/pick';
import { TEXT_LIMITS } from '../core/records/ranges';
import type { Setup } from '../core/records/setup';
import type { Track } from '../core/records/track';
import type { Tune } from '../core/records/tune';
import { followKnownGood, markKnownGood } from '../db/knownGood';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { findReference, markReference } from '../db/setups';
import { CHANGES, KARTS, SETUPS, TRACKS } from '../db/tables';
import { findOrCreateTrack, rememberReading } from '../db/tracks';
import { writeAndClearDraft } from './draft';
import { currentModel } from './model';
import { dismissNotice, useNotices } from './notices';
import { services, timestamp } from './services';
import { useStore } from './store';
import { write, writeUndoable } from './write';

type Details = Pick<Setup, 'name' | 'lapTimeS' | 'maxSpeedKmh' | 'kartId' | 'source' | 'origin' | 'parentId'>;

/** A detail that is left out is empty on a new setup and unchanged on an edited one. */
export type SetupInput = Tune &
  Partial<Details> & {
    /** Found by name, whatever its case, or created. Null or a blank name means no track. */
    track?: (Pick<Track, 'name'> & Partial<Pick<Track, 'lengthM'>>) | null;
  };

export type SaveOptions = {
  asReference?: boolean;
  /** Of the kart that `kartId` names. */
  asKnownGood?: boolean;
  /** Clears the wizard's draft in the same transaction. */
  fromDraft?: boolean;
};

const NO_DETAILS: Details = {
  name: '',
  lapTimeS: null,
  maxSpeedKmh: null,
  kartId: null,
  source: 'manual',
  origin: null,
  parentId: null,
};

async function trackIdOf(sql: Sql, track: SetupInput['track']): Promise<string | null> {
  if (!track?.name.trim()) return null;
  const { id } = await findOrCreateTrack(sql, track.name, services().newId);
  if (track.lengthM != null) await updateRecord(sql, TRACKS, id, { lengthM: track.lengthM });
  return id;
}

/** A kart or parent may have been deleted while the form was open; the setup is still worth saving. */
async function fieldsOf(sql: Sql, input: SetupInput, before: Details & Pick<Setup, 'trackId'>) {
  const { name, lapTimeS, maxSpeedKmh, kartId, source, origin, parentId } = { ...before, ...input };
  return {
    ...tuneOf(input),
    name: name.trim(),
    lapTimeS,
    maxSpeedKmh,
    source,
    origin,
    kartId: kartId && (await findRecord(sql, KARTS, kartId)) ? kartId : null,
    parentId: parentId && (await findRecord(sql, SETUPS, parentId)) ? parentId : null,
    trackId: input.track === undefined ? before.trackId : await trackIdOf(sql, input.track),
  };
}

async function markAsAsked(sql: Sql, id: string, saved: Tune & Pick<Setup, 'kartId'>, options: SaveOptions) {
  if (options.asReference) await markReference(sql, id);
  if (options.asKnownGood && saved.kartId) await markKnownGood(sql, saved.kartId, id, saved);
}

async function save(options: SaveOptions, work: (sql: Sql) => Promise<void>): Promise<boolean> {
  const { notice } = useNotices.getState();
  const before = useStore.getState();
  const saved = await (options.fromDraft ? writeAndClearDraft(work) : write(work));
  const { karts, knownGood } = useStore.getState();
  // An earlier Undo would overwrite what this has done to a kart, its runs or its target.
  if (notice?.undo && (karts !== before.karts || knownGood !== before.knownGood)) dismissNotice(notice.id);
  return saved;
}

function freshFields(id: string) {
  const at = timestamp();
  return { id, isReference: false, hidden: false, createdAt: at, updatedAt: at };
}

/** Returns the new setup's id, or null if it could not be saved. */
export async function createSetup(input: SetupInput, options: SaveOptions = {}): Promise<string | null> {
  const id = services().newId();
  const saved = await save(options, async (sql) => {
    const fields = await fieldsOf(sql, input, { ...NO_DETAILS, trackId: null });
    await insertRecords(sql, SETUPS, [{ ...fields, ...freshFields(id) }]);
    if (fields.trackId) await rememberReading(sql, fields.trackId, fields.weather);
    await markAsAsked(sql, id, fields, options);
  });
  return saved ? id : null;
}

export function updateSetup(id: string, input: SetupInput, options: SaveOptions = {}): Promise<boolean> {
  return save(options, async (sql) => {
    const at = timestamp();
    const before = await requireRecord(sql, SETUPS, id);
    const after = await fieldsOf(sql, input, before);
    const entries = changesBetween(before, after, await findReference(sql), currentModel());

    await updateRecord(sql, SETUPS, id, { ...after, updatedAt: at });
    await insertRecords(
      sql,
      CHANGES,
      entries.map((entry) => ({ ...entry, id: services().newId(), setupId: id, at })),
    );
    const sameAir = replaceEqualDeep(before.weather, after.weather) === before.weather;
    if (after.trackId && !(sameAir && after.trackId === before.trackId)) {
      await rememberReading(sql, after.trackId, after.weather);
    }
    await followKnownGood(sql, before, after);
    await markAsAsked(sql, id, after, options);
  });
}

/** Returns the copy's id, or null if it could not be saved. Notes and the log stay with the original. */
export async function duplicateSetup(id: string, name: string): Promise<string | null> {
  const copyId = services().newId();
  const saved = await write(async (sql) => {
    const original = await requireRecord(sql, SETUPS, id);
    const copy = { ...original, ...freshFields(copyId), name: name.slice(0, TEXT_LIMITS.name), parentId: id };
    await insertRecords(sql, SETUPS, [copy]);
  });
  return saved ? copyId : null;
}

/** Null leaves no reference. */
export const setReference = (id: string | null) => write((sql) => markReference(sql, id));

export const setHidden = (id: string, hidden: boolean) =>
  write((sql) => updateRecord(sql, SETUPS, id, { hidden }));

export const deleteSetup = (id: string) =>
  writeUndoable({ code: 'setupDeleted' }, (sql) => removeRecords(sql, SETUPS, [id]));
