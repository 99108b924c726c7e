import * as v from 'valibot';
import type { Fact, Kind } from '../../core/facts/kinds';
import { type Link, targetsOf } from '../../core/facts/links';
import { eachInSteps, type Steps } from '../../core/steps';
import { BACKUP_LIMITS, UNLIMITED_LISTS } from './format';
import { pathOf, Refused } from './refusal';

const RECORDS_A_STEP = 100;

export function listIn(file: Record<string, unknown>, list: Kind): unknown[] {
  const items = file[list];
  if (!Array.isArray(items)) throw new Refused({ code: 'badSection', field: list });
  if (items.length > BACKUP_LIMITS.records && !UNLIMITED_LISTS.includes(list))
    throw new Refused({ code: 'tooMany', list });
  return items;
}

export function* parseList<Item>(
  items: readonly unknown[],
  list: Kind,
  schema: v.GenericSchema<unknown, Item>,
): Steps<Item[]> {
  const parsed: Item[] = [];
  for (const item of items) {
    const result = v.safeParse(schema, item, { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      const code = issue.input === undefined || !issue.path ? 'missingValue' : 'badValue';
      throw new Refused({ code, list, position: parsed.length + 1, field: pathOf(issue) || 'id' });
    }
    if (parsed.push(result.output) % RECORDS_A_STEP === 0) yield parsed.length / items.length;
  }
  return parsed;
}

/** What the database would refuse, found first so that the message can say where. */
export function* checkIdsAndLinks(
  lists: ReadonlyMap<Kind, readonly Fact[]>,
  links: readonly Link[],
): Steps<void> {
  const ids = new Map<Kind, Set<string>>();
  for (const [list, facts] of lists) {
    const seen = new Set<string>();
    yield* eachInSteps(facts, ({ id }, index) => {
      if (seen.size === seen.add(id).size)
        throw new Refused({ code: 'duplicate', list, position: index + 1, field: 'id' });
    });
    ids.set(list, seen);
  }
  for (const link of links) {
    yield* eachInSteps(lists.get(link.from) ?? [], (fact, index) => {
      if (targetsOf(fact, link).some((id) => !ids.get(link.to)?.has(id)))
        throw new Refused({ code: 'brokenLink', list: link.from, position: index + 1, field: link.key });
    });
  }
}
