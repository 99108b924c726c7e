import * as v from 'valibot';
import type { Fact } from '../../core/facts/kinds';
import { data1From, LINKS_1, LIST_NAMES_1, LISTS_1, type List1, Settings1 } from '../../core/format1/schemas';
import { upgrade } from '../../core/format1/upgrade';
import { InstantSchema } from '../../core/records/ranges';
import { type Steps, stretch } from '../../core/steps';
import type { Backup } from '../backup/format';
import { checkIdsAndLinks, listIn, parseList } from '../backup/lists';
import { pathOf, Refused } from '../backup/refusal';

const Head1 = v.object({ exportedAt: InstantSchema, settings: Settings1 });

/** A backup of release 0.1, checked as it was written, so that a refusal names a place in the user's own file. */
export function* backupInFormat1(file: Record<string, unknown>): Steps<Backup> {
  const given = LIST_NAMES_1.map((list) => ({ list, items: listIn(file, list) }));
  const head = v.safeParse(Head1, file, { abortEarly: true });
  if (!head.success) throw new Refused({ code: 'badSection', field: pathOf(head.issues[0]) });
  const share =
    0.5 /
    Math.max(
      1,
      given.reduce((sum, { items }) => sum + items.length, 0),
    );
  const lists = new Map<List1, Fact[]>();
  let done = 0;
  for (const { list, items } of given) {
    lists.set(
      list,
      yield* stretch(done, done + share * items.length, parseList<Fact>(items, list, LISTS_1[list])),
    );
    done += share * items.length;
  }
  const links = LINKS_1.map((link) => ({ ...link, hold: 'needed' as const }));
  yield* stretch(0.5, 0.5, checkIdsAndLinks(lists, links));
  const data = data1From(head.output.settings, lists);
  const [, position] = data.setups.flatMap(({ isReference }, place) => (isReference ? place + 1 : []));
  if (position) throw new Refused({ code: 'badValue', list: 'setups', position, field: 'isReference' });
  const { records, settings } = yield* stretch(0.5, 1, upgrade(data));
  return { exportedAt: head.output.exportedAt, settings, records };
}
