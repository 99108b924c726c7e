import type * as v from 'valibot';
import type { Sql } from '../core/ports/sql';
import { readSetting, writeDocument } from '../db/settings';
import { postNotice } from './notices';
import { services } from './services';
import { write } from './write';

const KEY = 'wizardDraft';

/** Short, because a phone gives no reliable warning before it ends an app. */
const PAUSE_MS = 200;

let pending: { draft: unknown; timer: ReturnType<typeof setTimeout> } | undefined;

/** Stores the waiting draft now. No screen shows the draft, so nothing is refreshed. */
export async function flushDraft(): Promise<void> {
  if (!pending) return;
  const { draft, timer } = pending;
  pending = undefined;
  clearTimeout(timer);
  await services()
    .db.transaction((sql) => writeDocument(sql, KEY, draft))
    .catch(() => postNotice({ code: 'draftFailed' }, { tone: 'error' }));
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

/** A `write` that ends the wizard: the draft goes if the work is stored, and stays if it is not. */
export async function writeAndClearDraft(work: (sql: Sql) => Promise<unknown>): Promise<boolean> {
  await flushDraft();
  return write(async (sql) => {
    await work(sql);
    await writeDocument(sql, KEY, null);
  });
}

export const discardDraft = () => writeAndClearDraft(async () => {});
