import * as v from 'valibot';
import { readSetting, writeDocument } from '../../db/settings';
import { postNotice } from '../actions/notices';
import { type Edit, write } from '../actions/write';
import { queryClient, useDatabaseQuery } from '../database/queryClient';
import { services } from '../services';

const KEY = 'wizardDraft';

/** Short, because a phone gives no reliable warning before it ends an app. */
const PAUSE_MS = 200;

let pending: { draft: unknown; timer: ReturnType<typeof setTimeout> } | undefined;

const IS_STORED = ['draftIsStored'];

/** Stores the waiting draft now. No screen shows the draft, so nothing is refreshed. */
export async function flushDraft(): Promise<void> {
  if (!pending) return;
  const { draft, timer } = pending;
  pending = undefined;
  clearTimeout(timer);
  queryClient.cancelQueries({ queryKey: IS_STORED });
  queryClient.setQueryData(IS_STORED, true);
  await services()
    .db.transaction((sql) => writeDocument(sql, KEY, draft))
    .catch(() => postNotice({ code: 'draftFailed' }, { tone: 'error' }));
}

/** For a screen that leads to the wizard, which then need not wait for the database to learn that there is no draft. */
export function useLookForDraft(): void {
  useDatabaseQuery(
    IS_STORED,
    async (sql) => (await readSetting(sql, { key: KEY, schema: v.nonNullish(v.unknown()) })) !== null,
  );
}

/** False also where nobody has looked since the last write. */
export function surelyNoDraft(): boolean {
  const looked = queryClient.getQueryState(IS_STORED);
  return !pending && looked?.data === false && !looked.isInvalidated;
}

/** Keeps the unfinished wizard, as any JSON value. Call it on every change: it writes a few times a second. */
export function saveDraft(draft: unknown): void {
  pending = { draft, timer: pending?.timer ?? setTimeout(flushDraft, PAUSE_MS) };
}

/** Null when there is no draft, or none that fits `schema`. */
export async function loadDraft<Draft>(schema: v.GenericSchema<unknown, Draft>): Promise<Draft | null> {
  await flushDraft();
  return readSetting(services().db, { key: KEY, schema });
}

/** Part of the write that ends the wizard, so that the draft stays if that fails. */
export const clearDraft = ({ sql }: Edit) => writeDocument(sql, KEY, null);

/** For that write. A draft that is waiting is stored only if the write fails. */
export async function endDraft(writing: () => Promise<boolean>): Promise<boolean> {
  clearTimeout(pending?.timer);
  const done = await writing();
  if (done) pending = undefined;
  await flushDraft();
  return done;
}

export const discardDraft = () => endDraft(() => write(clearDraft));
