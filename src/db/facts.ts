import { type Kind, type Revision, revisionsOf, type Stored } from '../core/facts/kinds';
import type { Facts } from '../core/facts/paddock';
import { briefOf, inRunOrder, type PackedBrief, type RunBrief, unpackBrief } from '../core/facts/runBrief';
import type { Sql } from '../core/ports/sql';
import { DEFAULT_TEAM } from '../core/records/team';
import { parseStored } from './damage';

const OLDEST_FIRST = "data ->> 'createdAt', id";

type List<Each extends Kind> = { kind: Each; where?: string; order?: string; alsoWhen?: Kind };

/** The short lists, each in an order that is the same on every device. */
const LISTS = {
  team: { kind: 'team' },
  tracks: { kind: 'tracks', order: "data ->> 'name' COLLATE NOCASE, id" },
  fuels: { kind: 'fuels' },
  engines: { kind: 'engines', order: OLDEST_FIRST },
  karts: { kind: 'karts', order: OLDEST_FIRST },
  parts: { kind: 'parts' },
  rules: { kind: 'rules' },
  proofs: { kind: 'proofs' },
  provenSetups: { kind: 'setups', where: 'id IN (SELECT setupId FROM proofs)', alsoWhen: 'proofs' },
  fittings: {
    kind: 'fittings',
    where: 'id IN (SELECT id FROM fittings EXCEPT SELECT value FROM fittings, json_each(replaces))',
  },
} as const satisfies Record<string, List<Kind>>;
type Lists = { [Name in keyof typeof LISTS]?: Stored[(typeof LISTS)[Name]['kind']][] };

export const NO_FACTS: Facts = {
  team: DEFAULT_TEAM,
  tracks: [],
  fuels: [],
  engines: [],
  karts: [],
  parts: [],
  rules: [],
  proofs: [],
  provenSetups: [],
  fittings: [],
  runs: new Map(),
};

/** Reads again the lists that hold a changed kind, in one round trip. */
async function withLists(sql: Sql, facts: Facts, changed: (kind?: Kind) => boolean): Promise<Facts> {
  const columns = Object.entries<List<Kind>>(LISTS)
    .filter(([, { kind, alsoWhen }]) => changed(kind) || changed(alsoWhen))
    .map(
      ([name, { kind, where = 'TRUE', order = 'id' }]) =>
        `(SELECT group_concat(data, ',' ORDER BY ${order}) FROM ${kind} WHERE ${where}) AS ${name}`,
    );
  if (columns.length === 0) return facts;
  const [row = {}] = await sql.run(`SELECT ${columns.join(', ')}`);
  const { team, ...lists }: Lists = Object.fromEntries(
    Object.entries(row).map(([name, items]) => [name, parseStored(`[${items ?? ''}]`)]),
  );
  return { ...facts, ...lists, team: team ? (team[0] ?? DEFAULT_TEAM) : facts.team };
}

export async function readFacts(sql: Sql): Promise<Facts> {
  // One row an engine, since a row costs more to fetch than to find.
  const rows = await sql.run<{ engineId: string; briefs: string }>(
    'SELECT engineId, group_concat(brief) AS briefs FROM runs GROUP BY engineId',
  );
  const unpack = (packed: PackedBrief[]) => packed.map(unpackBrief).sort(inRunOrder);
  const runs = new Map(rows.map(({ engineId, briefs }) => [engineId, unpack(parseStored(`[${briefs}]`))]));
  return withLists(sql, { ...NO_FACTS, runs }, () => true);
}

function runsAfter(runs: Facts['runs'], revisions: readonly Revision[]): Facts['runs'] {
  const revised = revisionsOf('runs', revisions);
  if (revised.length === 0) return runs;
  const ids = new Set(revised.map(({ id }) => id));
  const touched = new Map<string, RunBrief[]>();
  function othersOf(engineId: string): RunBrief[] {
    const others = touched.get(engineId) ?? runs.get(engineId)?.filter(({ id }) => !ids.has(id)) ?? [];
    touched.set(engineId, others);
    return others;
  }
  for (const { before, after } of revised) {
    if (before) othersOf(before.fact.engineId);
    if (after) othersOf(after.fact.engineId).push(briefOf(after.fact));
  }
  for (const engineId of new Set(revised.flatMap(({ after }) => after?.fact.engineId ?? [])))
    othersOf(engineId).sort(inRunOrder);
  return new Map([...runs, ...touched]);
}

/** What `readFacts` would now give, at a cost that goes with the change. They are the same facts if it touched none. */
export function factsAfter(sql: Sql, facts: Facts, revisions: readonly Revision[]): Promise<Facts> {
  const proven = new Set(facts.proofs.map(({ setupId }) => setupId));
  const bearing = revisions.filter(({ kind, id }) => kind !== 'setups' || proven.has(id));
  const changed = new Set<unknown>(bearing.map(({ kind }) => kind));
  const runs = runsAfter(facts.runs, revisions);
  return withLists(sql, runs === facts.runs ? facts : { ...facts, runs }, (kind) => changed.has(kind));
}
