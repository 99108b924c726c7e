import * as v from 'valibot';
import { type Fact, KINDS, type Kind, recordsFrom, SCHEMAS, type Stamped } from '../../core/facts/kinds';
import { LINKS } from '../../core/facts/links';
import { StampsSchema } from '../../core/facts/stamps';
import { type Steps, stretch } from '../../core/steps';
import { backupInFormat1 } from '../format1/backup';
import { APP, BACKUP_LIMITS, type Backup, BackupHeadSchema, FORMAT } from './format';
import { parseInSteps } from './json';
import { checkIdsAndLinks, listIn, parseList } from './lists';
import { type BackupRefusal, pathOf, Refused } from './refusal';

export type BackupReading = { ok: true; backup: Backup } | { ok: false; refusal: BackupRefusal };

const EnvelopeSchema = v.looseObject({ app: v.literal(APP), format: v.number() });
type Envelope = v.InferOutput<typeof EnvelopeSchema>;

const StampedSchema = v.object({ stamps: StampsSchema });

function envelopeOf(json: unknown): Envelope {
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
  const firmLinks = LINKS.filter(({ hold }) => hold !== 'loose');
  yield* stretch(1, 1, checkIdsAndLinks(facts, firmLinks));
  return { ...head.output, records: recordsFrom((kind) => records.get(kind) ?? []) };
}

/** Whatever this accepts can be restored. */
export function* readBackup(bytes: Uint8Array): Steps<BackupReading> {
  try {
    if (bytes.length > BACKUP_LIMITS.bytes) throw new Refused({ code: 'tooLarge' });
    const file = envelopeOf(yield* stretch(0, 0.2, parseInSteps(bytes)));
    const checking = (file.format === 1 ? backupInFormat1 : backupIn)(file);
    return { ok: true, backup: yield* stretch(0.2, 1, checking) };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}
