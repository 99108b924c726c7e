import type { Stamped } from '../../facts/kinds';
import { fingerprint } from '../../fingerprint';
import { eachInSteps, type Steps, stretch } from '../../steps';
import { remembering } from '../../text/remembering';
import { type Entry, whenOf } from '../entry';
import { dayAndKartOf, type GoodRow } from '../rows/readRows';
import { differences } from './differences';
import { type Buried, heirOf, looseKey } from './owners';

// A row is known by its day and kart, and among those by its time or else its jet. Its id spells these out, so the row
// still finds its record after that was changed or deleted in the app, and two phones give it the same id.

/** `day` is 0 for none. `minute` is on a 12-hour clock, so that it does not matter how "2:30" was read, and -1 for none. */
type Mark = { day: number; kart: unknown; minute: number; jet: number };

/** What the app has, or had, that a file's rows may stand for. */
export type Existing = { stored: Stamped<Entry>[]; buried: Buried; karts: readonly { id: string }[] };

/** A record of the app's, or without `stored` one that was deleted. */
type Held = { id: string; stored?: Stamped<Entry> };
type Candidate = Held & { mark: Mark };

const kartPrint = remembering((name: string) => fingerprint(looseKey(name)));
/** The start of the ids of one day's rows. */
export const idsOfDay = (day: number) => `row_${String(day).padStart(5, '0')}_`;
const idOf = ({ day, kart, minute, jet }: Mark) => `${idsOfDay(day)}${kart}_${minute}_${jet}_`;

function markOf({ when, entry }: Omit<GoodRow, 'row'>, kart: unknown): Mark {
  const minute = when.seconds === null ? -1 : Math.floor(when.seconds / 60) % 720;
  return { day: when.day ?? 0, kart, minute, jet: entry.mainJet };
}
const writtenMark = (good: GoodRow) =>
  markOf(good, kartPrint(good.row.raw('kart') || (good.entry.kartId ?? '')));

/** As its row first read, where it came from one, and as it is now. */
function candidatesOf(held: Held): Candidate[] {
  const [prefix, day, kart, minute, jet] = held.id.split('_');
  const marks: Mark[] =
    prefix === 'row' ? [{ day: Number(day), kart, minute: Number(minute), jet: Number(jet) }] : [];
  const entry = held.stored?.fact;
  if (entry) {
    const mark = markOf({ entry, when: whenOf(Date.parse(entry.at), entry.utcOffsetMin) }, entry.kartId);
    if (marks[0]?.minute === -1) mark.minute = -1;
    // Release 0.1 gave a row without a date that of its import.
    marks.push(mark, ...(entry.weather?.observedAt === null ? [{ ...mark, day: 0 }] : []));
  }
  return marks.map((mark) => ({ ...held, mark }));
}

/** `unlike` counts the differences, and is -1 for a deleted record. `timed` where both have a time. */
type Pair = { unlike: number; timed: boolean; isNewKart: boolean };

/** The surest likeness first. A record that one row has claimed is no other's. */
const LIKENESSES: { by: (keyof Mark)[]; fits: (pair: Pair) => boolean }[] = [
  { by: ['kart', 'jet'], fits: ({ unlike }) => unlike === 0 },
  { by: ['kart', 'minute', 'jet'], fits: ({ unlike }) => unlike === 1 },
  { by: ['kart', 'minute', 'jet'], fits: () => true },
  { by: ['kart', 'minute'], fits: ({ timed }) => timed },
  { by: ['kart', 'jet'], fits: ({ unlike, timed }) => !timed || unlike === 1 },
  { by: ['kart'], fits: ({ unlike, timed }) => !timed && unlike === 1 },
  { by: ['jet'], fits: ({ unlike, isNewKart }) => isNewKart && unlike === 1 },
];

/** No verdict may be lost to a setup, or overrule that of a run which was logged in the app and is only like it. */
function mayBeSame({ kind, verdict }: Entry, old: Entry, isSameTime: boolean): boolean {
  const wasImported = /^(?:row_|csv-)/.test(old.id);
  if (kind !== old.kind) return wasImported && !verdict;
  return wasImported || isSameTime || !verdict || !old.verdict || verdict === old.verdict;
}

/** Keeps a file with thousands of rows alike from comparing each with each. */
const MOST_COMPARED = 50;

/** The record that each row stands for, if the app has or had one. Every other row gets its id. */
export function* identify(rows: GoodRow[], { stored, buried, karts }: Existing): Steps<Map<GoodRow, Held>> {
  // An import that was undone never happened, but its ids are spent.
  const undone = new Map([...buried].filter(([, { wasUndone }]) => wasUndone));
  const held = new Map<string, Held>();
  for (const each of stored) held.set(each.fact.id, { id: each.fact.id, stored: each });
  for (const id of buried.keys()) if (!undone.has(id)) held.set(id, { id });
  const matches = new Map<GoodRow, Held>();
  const claimed = new Set<string>();
  function claim(good: GoodRow, id: string, match = held.get(id)) {
    good.entry.id = id;
    claimed.add(id);
    if (match) matches.set(good, match);
  }
  for (const good of rows) {
    const was = good.row.exported?.id;
    const id = was && heirOf(was, buried);
    // A row that was copied in the spreadsheet carries the id of another.
    if (id && !claimed.has(id)) claim(good, id, held.get(id) ?? held.get(heirOf(was, undone)));
  }

  const left = () => rows.filter(({ entry }) => !entry.id);
  const candidates = left().length > 0 ? [...held.values()].flatMap(candidatesOf) : [];
  const named = new Set(rows.map(({ entry }) => entry.kartId));
  for (const [pass, { by, fits }] of candidates.length > 0 ? LIKENESSES.entries() : []) {
    const keyOf = (mark: Mark) => `${mark.day} ${by.map((key) => mark[key])}`;
    const groups = new Map<string, Set<Candidate>>();
    for (const each of candidates.filter(({ id }) => !claimed.has(id))) {
      const key = keyOf(each.mark);
      groups.set(key, (groups.get(key) ?? new Set()).add(each));
    }
    const pairing = eachInSteps(left(), (good) => {
      const { entry } = good;
      for (const mark of [writtenMark(good), markOf(good, entry.kartId)]) {
        const group = groups.get(keyOf(mark)) ?? new Set();
        let compared = 0;
        for (const each of group) {
          const old = each.stored?.fact;
          if (claimed.has(each.id) && group.delete(each)) continue;
          if (++compared > MOST_COMPARED) break;
          const isNewKart = !named.has(old?.kartId ?? null) && !karts.some(({ id }) => id === entry.kartId);
          if (old && !mayBeSame(entry, old, mark.minute === each.mark.minute)) continue;
          const unlike = old ? differences(good, old).length : -1;
          if (fits({ unlike, isNewKart, timed: mark.minute >= 0 && each.mark.minute >= 0 }))
            return claim(good, each.id);
        }
      }
    });
    yield* stretch(pass / LIKENESSES.length, (pass + 1) / LIKENESSES.length, pairing);
  }

  const counts = new Map<string, number>();
  // A deleted record's row gets a new id too, in case the user wants it back.
  for (const good of rows.filter(({ entry }) => !entry.id || buried.has(entry.id))) {
    const start = idOf(writtenMark(good));
    let count = (counts.get(start) ?? 0) + 1;
    while (held.has(start + count) || undone.has(start + count) || claimed.has(start + count)) count++;
    counts.set(start, count);
    good.entry.id = start + count;
  }
  return matches;
}

/** Leaves room between a day's rows for any that are put in later. */
const APART_MS = 100;

/** Puts each new row that has no time, or the same minute, just after its kart's row before. Lean marks go by that order. */
export function keepOrder(rows: GoodRow[], matches: Map<GoodRow, Held>): void {
  const revisited = new Set([...matches.keys()].map(dayAndKartOf));
  const lasts = new Map<string, number>();
  for (const good of rows.filter(({ row }) => !row.exported)) {
    const { entry, when } = good;
    const key = dayAndKartOf(good);
    const old = matches.get(good)?.stored?.fact;
    let atMs = Date.parse((old ?? entry).at);
    const last = lasts.get(key) ?? (when.seconds === null ? atMs : 0);
    if (!old && (when.seconds === null || (atMs <= last && last < atMs + 59_999))) {
      atMs = last + (when.seconds === null && !revisited.has(key) ? APART_MS : 1);
      entry.at = new Date(atMs).toISOString();
      if (entry.kind === 'setups') entry.createdAt = entry.at;
    }
    lasts.set(key, atMs);
  }
}
