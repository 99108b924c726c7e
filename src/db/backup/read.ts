import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { type Stored, TABLES, type Table, type TableName } from '../tables';
import { APP, BACKUP_LIMITS, type Backup, BackupSchema, FORMAT } from './format';

export type BackupRefusal =
  | { code: 'tooLarge' | 'empty' | 'notBackup' | 'notUtf8' | 'cutShort' | 'newer' }
  | { code: 'tooMany'; list: TableName }
  | { code: 'badSection'; field: string }
  /** `position` counts from 1 within the list. */
  | {
      code: 'badValue' | 'missingValue' | 'duplicate' | 'brokenLink' | 'secondReference';
      list: TableName;
      position: number;
      field: string;
    };

export type BackupReading = { ok: true; backup: Backup } | { ok: false; refusal: BackupRefusal };

const refuse = (refusal: BackupRefusal): BackupReading => ({ ok: false, refusal });

const EnvelopeSchema = v.looseObject({ app: v.literal(APP), format: v.number() });

function describeIssue(issue: v.BaseIssue<unknown>): BackupRefusal {
  const path = issue.path?.map((step) => step.key) ?? [];
  const [section, index, ...field] = path;
  const table = TABLES.find(({ name }) => name === section);
  if (!table || typeof index !== 'number') return { code: 'badSection', field: path.join('.') };
  const isMissing = issue.input === undefined || field.length === 0;
  return {
    code: isMissing ? 'missingValue' : 'badValue',
    list: table.name,
    position: index + 1,
    field: field.join('.') || 'id',
  };
}

/** What the database would refuse, found first so that the message can say where. */
function findBrokenRule(backup: Backup): BackupRefusal | undefined {
  const recordsOf = ({ name }: Pick<Table, 'name'>): readonly Stored[] => backup[name];
  const ids = new Map(
    TABLES.map((table) => [table.name, new Set<unknown>(recordsOf(table).map(({ id }) => id))]),
  );

  for (const table of TABLES) {
    const seen = new Set<string>();
    let flagged = 0;
    for (const [index, record] of recordsOf(table).entries()) {
      const place = { list: table.name, position: index + 1 };
      if (seen.has(record.id)) return { code: 'duplicate', ...place, field: 'id' };
      seen.add(record.id);
      const broken = table.links.find(({ field, to }) => record[field] && !ids.get(to)?.has(record[field]));
      if (broken) return { code: 'brokenLink', ...place, field: broken.field };
      if (table.soleFlag && record[table.soleFlag] && ++flagged > 1) {
        return { code: 'secondReference', ...place, field: table.soleFlag };
      }
    }
  }
  return undefined;
}

function checkBackup(json: unknown): BackupReading {
  if (!v.is(EnvelopeSchema, json)) return refuse({ code: 'notBackup' });
  if (json.format > FORMAT) return refuse({ code: 'newer' });
  for (const { name } of TABLES) {
    const list = json[name];
    if (name !== 'changes' && Array.isArray(list) && list.length > BACKUP_LIMITS.records) {
      return refuse({ code: 'tooMany', list: name });
    }
  }
  const result = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!result.success) return refuse(describeIssue(result.issues[0]));
  const broken = findBrokenRule(result.output);
  return broken ? refuse(broken) : { ok: true, backup: result.output };
}

/** Whatever this accepts can be restored. It never throws. */
export function readBackup(bytes: Uint8Array): BackupReading {
  if (bytes.length > BACKUP_LIMITS.bytes) return refuse({ code: 'tooLarge' });
  let text: string;
  try {
    // Trimming also drops the byte order mark that some editors add.
    text = utf8toString(bytes).trim();
  } catch {
    return refuse({ code: 'notUtf8' });
  }
  if (!text) return refuse({ code: 'empty' });

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuse({ code: text.startsWith('{') && text.includes(APP) ? 'cutShort' : 'notBackup' });
  }
  return checkBackup(json);
}
