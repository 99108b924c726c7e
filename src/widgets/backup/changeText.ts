import * as v from 'valibot';
import { type Fact, type Kind, keysThatDiffer, type Revision } from '../../core/facts/kinds';
import { linksFrom } from '../../core/facts/links';
import type { Facts } from '../../core/facts/paddock';
import { LOGGED_FIELDS } from '../../core/mixture/changes';
import { InstantSchema, RANGES, type RangedField } from '../../core/records/ranges';
import { ReadingSchema } from '../../core/records/reading';
import { VERDICTS } from '../../core/records/run';
import { DEFAULT_TEAM } from '../../core/records/team';
import { LAWS } from '../../core/records/tune';
import { airSummary } from '../air/airText';
import { valueText } from '../tune/valueText';
import { nameIn, shortened, type Wording } from './recordText';

const isRanged = (key: string): key is RangedField => key in RANGES;

/** Empty for bookkeeping, such as when a record was made, which has no name on any screen. */
const labelOf = (key: string, { t }: Wording) =>
  t([`merge.field.${key}`, `terms.field.${key}`], { defaultValue: '' });

function shown(kind: Kind, key: string, { [key]: value }: Fact, facts: Facts, wording: Wording): string {
  const { t, format } = wording;
  if (value === null || value === undefined || value === '') return '—';
  const link = linksFrom(kind).find((other) => other.key === key);
  if (link) return nameIn(facts, link.to, value, wording) ?? '—';
  const logged = LOGGED_FIELDS.find((field) => field === key);
  if (logged) return valueText(logged, String(value), format, t);
  if (typeof value === 'number') return isRanged(key) ? format.quantity(key, value) : format.number(value);
  if (typeof value === 'boolean') return t(value ? 'merge.yes' : 'merge.no');
  if (Array.isArray(value)) return format.number(value.length);
  if (v.is(ReadingSchema, value)) return airSummary(value, t, format, true);
  if (v.is(InstantSchema, value)) return format.dateTime(value);
  if (key === 'verdict' && v.is(v.picklist(VERDICTS), value)) return t(`terms.verdict.${value}`);
  if (key === 'law' && v.is(v.picklist(LAWS), value)) return t(`terms.law.${value}`);
  return shortened(String(value));
}

/** A line for each value that changes: "Verdict: Right → Lean". */
export function changeTexts({ kind, before, after }: Revision, wording: Wording): string[] {
  const blank = kind === 'team' ? DEFAULT_TEAM : undefined;
  const [from = blank, to = blank] = [before?.fact, after?.fact];
  if (!from || !to) return [];
  return keysThatDiffer(from, to).flatMap((key) => {
    const label = labelOf(key, wording);
    const values = {
      from: shown(kind, key, from, wording.before, wording),
      to: shown(kind, key, to, wording.after, wording),
    };
    return label ? wording.t('merge.change', { label, ...values }) : [];
  });
}
