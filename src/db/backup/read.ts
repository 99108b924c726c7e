import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { type Fact, KINDS, type Kind, recordsFrom, SCHEMAS, type Stamped } from '../../core/facts/kinds';
import { LINKS } from '../../core/facts/links';
import { StampsSchema } from '../../core/facts/stamps';
import { type Steps, stretch } from '../../core/steps';
import { backupInFormat1 } from '../format1/backup';
import { APP, BACKUP_LIMITS, type Backup, BackupHeadSchema, FORMAT } from './format';
import { checkIdsAndLinks, listIn, parseList } from './lists';
import { type BackupRefusal, pathOf, Refused } from './refusal';

export type BackupReading = { ok: true; backup: Backup } | { ok: false; refusal: BackupRefusal };

const EnvelopeSchema = v.looseObject({ app: v.literal(APP), format: v.number() });
type Envelope = v.InferOutput<typeof EnvelopeSchema>;

const StampedSchema = v.object({ stamps: StampsSchema });

function textOf(bytes: Uint8Array): string {
  if (bytes.length > BACKUP_LIMITS.bytes) throw new Refused({ code: 'tooLarge' });
  try {
    // Trimming also drops the byte order mark that some editors add.
    return utf8toString(bytes).trim();
  } catch {
    throw new Refused({ code: 'notUtf8' });
  }
}

function envelopeOf(text: string): Envelope {
  if (!text) throw new Refused({ code: 'empty' });
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refused({ code: text.startsWith('{') && text.includes(APP) ? 'cutShort' : 'notBackup' });
  }
  if (!v.is(EnvelopeSchema, json)) throw new Refused({ code: 'notBackup' });
  if (json.format > FORMAT) throw new Refused({ code: 'newer' });
  return json;
}

function* backupIn(file: Envelope): Steps<Backup> {
  const lists = KINDS.map((kind) => ({ kind, items: listIn(file, kind) }));
  const head = v.safeParse(BackupHeadSchema, file, { abortEarly: true });
  if (!head.success) throw new Refused({ code: 'badSection', field: pathOf(head.issues[0]) });
  const total = lists.reduce((sum, { items }) => sum + items.length, 0);
  const facts = new Map<Kind, Fact[]>();
  const records = new Map<Kind, Stamped[]>();
  let done = 0;
  for (const { kind, items } of lists) {
    const [from, to] = [done / total, (done + items.length) / total];
    const own = yield* stretch(from, to, parseList<Fact>(items, kind, SCHEMAS[kind]));
    const stamped = yield* stretch(to, to, parseList(items, kind, StampedSchema));
    facts.set(kind, own);
    records.set(
      kind,
      own.flatMap((fact, place) => (stamped[place] ? { fact, ...stamped[place] } : [])),
    );
    done += items.length;
  }
  checkIdsAndLinks(
    facts,
    LINKS.filter(({ hold }) => hold !== 'loose'),
  );
  return { ...head.output, records: recordsFrom((kind) => records.get(kind) ?? []) };
}

/** Whatever this accepts can be restored. */
export function* readBackup(bytes: Uint8Array): Steps<BackupReading> {
  try {
    const text = textOf(bytes);
    yield 0;
    const file = envelopeOf(text);
    return { ok: true, backup: yield* (file.format === 1 ? backupInFormat1 : backupIn)(file) };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}
