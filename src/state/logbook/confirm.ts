import type { Move } from '../../core/answer/moves';
import type { Entry } from '../../core/logbook/entry';
import { corrected } from '../../core/logbook/facts/differences';
import { OWNER_KINDS } from '../../core/logbook/facts/owners';
import type { Correction, NewEntry } from '../../core/logbook/facts/plan';
import type { DefaultFill } from '../../core/logbook/rows/findings';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { batchesOf, missingIds } from '../../db/records';
import { readSetting, writeSetting } from '../../db/settings';
import { act } from '../actions/act';
import type { Pace } from '../actions/job';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';
import { markReference } from '../proofs/proofs';
import { editSetup } from '../setups/setups';
import { useStore } from '../store';
import { rememberChoices } from './layouts';
import { IMPORTS, type Planned } from './plan';
import type { Taken } from './taken';

/** Words the values that a row lacked, for its note, so that none passes for a measured one. */
type Describe = (assumed: DefaultFill[]) => string;

async function addBatch(edit: Edit, batch: NewEntry[], describe: Describe): Promise<void> {
  const described = batch.map(({ entry, assumed }) => ({
    entry,
    text: assumed.length > 0 ? describe(assumed) : '',
  }));
  const runs = described.flatMap(({ entry, text }) => {
    // The tuner's own words come first, so that only the app's are cut from a full note.
    const note = `${entry.note}\n${text}`.trim().slice(0, TEXT_LIMITS.note);
    return entry.kind === 'runs' ? { ...entry, note, entered: entry.entered || edit.stamp } : [];
  });
  const notes = described.flatMap(({ entry, text }) => {
    if (entry.kind === 'runs') return [];
    const own = [...entry.notes, ...(text ? [{ id: '', text, createdAt: entry.at }] : [])];
    return own.map((note, at) => ({
      ...note,
      id: note.id || `${entry.id.slice(-58)}.n${at}`,
      setupId: entry.id,
    }));
  });
  // A row that was copied in the spreadsheet carries the ids of another's notes.
  const free = new Set(
    await missingIds(
      edit.sql,
      'notes',
      notes.map(({ id }) => id),
    ),
  );
  await edit.add(
    'setups',
    batch.flatMap(({ entry }) => (entry.kind === 'setups' ? entry : [])),
  );
  await edit.add(
    'notes',
    notes.map((note) => (free.delete(note.id) ? note : { ...note, id: edit.newId() })),
  );
  await edit.add('runs', runs);
}

function correctedEntries(corrections: Correction[]): { old: Entry; entry: Entry }[] {
  const byId = new Map<string, { old: Entry; entry: Entry }>();
  for (const { old, read, aspect } of corrections) {
    byId.set(old.id, { old, entry: corrected(byId.get(old.id)?.entry ?? old, read, aspect) });
  }
  return [...byId.values()];
}

async function store(
  edit: Edit,
  { owners, referenceId }: Planned,
  taken: Taken,
  describe: Describe,
  pace: Pace,
): Promise<void> {
  const changed = correctedEntries(taken.corrections);
  const needed = owners.neededBy([...taken.added, ...changed].map(({ entry }) => entry));
  // Whatever is logged from now on must count as entered after the runs that another device has sent.
  await edit.moveClockPast(
    taken.added.reduce((last, { entry: { entered = '' } }) => (entered > last ? entered : last), ''),
  );
  for (const kind of OWNER_KINDS) await edit.add(kind, needed[kind]);
  let done = 0;
  const advance = (rows: number) => {
    done += rows;
    return pace(done / (taken.added.length + changed.length));
  };
  for (const batch of batchesOf(taken.added)) {
    await addBatch(edit, batch, describe);
    await advance(batch.length);
  }
  for (const batch of batchesOf(changed.flatMap(({ entry }) => (entry.kind === 'runs' ? entry : [])))) {
    await edit.changeAll('runs', batch);
    await advance(batch.length);
  }
  for (const { old, entry } of changed) {
    if (entry.kind === 'runs') continue;
    const { id, trackId, createdAt, note: text } = entry;
    await editSetup(edit, id, entry, {});
    await edit.change('setups', id, { trackId, createdAt });
    const fresh = {
      id: edit.newId(),
      setupId: id,
      text: text.slice(0, TEXT_LIMITS.note),
      createdAt: edit.at,
    };
    if (text !== old.note) await edit.add('notes', [fresh]);
    await advance(1);
  }
  if (referenceId) await markReference(edit, referenceId);
}

/** Whose answer the import would move. Only a new reference can move one, or the runs of an engine that has one. */
export async function movesOf(
  planned: Planned,
  { added, corrections }: Taken,
  pace: Pace,
): Promise<Move[] | undefined> {
  const engineIds = new Set<unknown>(useStore.getState().engines.map(({ id }) => id));
  const runs = {
    added: added.filter(({ entry }) => engineIds.has(entry.engineId) || entry.id === planned.referenceId),
    corrections: corrections.filter(({ old }) => old.kind === 'runs'),
  };
  if (runs.added.length + runs.corrections.length === 0) return [];
  return (await preview((edit) => store(edit, planned, runs, () => '', pace)))?.moves;
}

export const confirmImport = (
  planned: Planned,
  taken: Taken,
  describe: Describe,
  message: NoticeMessage,
  pace: Pace,
) =>
  act(message, async (edit) => {
    await store(edit, planned, taken, describe, pace);
    await rememberChoices(edit.sql, planned.sheet.columns, planned.choices);
    if (taken.corrections.length === 0) return;
    await writeSetting(edit.sql, IMPORTS, [...((await readSetting(edit.sql, IMPORTS)) ?? []), edit.stamp]);
  });
