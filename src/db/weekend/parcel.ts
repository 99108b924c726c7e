import {
  type Deletion,
  type FactKind,
  type Kind,
  type Records,
  recordsFrom,
  type Stamped,
} from '../../core/facts/kinds';
import { linksFrom, linksTo, targetsOf } from '../../core/facts/links';
import type { Paddock } from '../../core/facts/paddock';
import type { Sql } from '../../core/ports/sql';
import type { Law } from '../../core/records/tune';
import { runsThatBear } from '../../core/weekend/bearing';
import type { Weekend } from '../../core/weekend/weekends';
import { findLinking, findStamped, selectStamped } from '../records';
import { atTrackAround } from './runs';

/** From the first run back to that morning's air, and from the last on to the evening's. */
const READINGS_AROUND_HOURS = 12;

/** These bear on no kart's answer, but for a setup that a proof was made from. */
const WORKSHEETS: readonly Kind[] = ['setups', 'notes', 'changes'];

const EDITED_SINCE = "engineId = ? AND EXISTS (SELECT 1 FROM json_each(stamps, '$.edited') WHERE value >= ?)";

/** Whole records with all that they link to. An engine never travels without what its answer rests on. */
class Parcel {
  readonly lists = new Map<Kind, Map<string, Stamped>>();

  constructor(
    private readonly sql: Sql,
    private readonly bearing: (engineId: string) => ReturnType<typeof runsThatBear> | undefined,
  ) {}

  async add(kind: Kind, records: readonly Stamped[]): Promise<void> {
    const list = this.lists.get(kind) ?? new Map<string, Stamped>();
    this.lists.set(kind, list);
    const fresh = records.filter(({ fact }) => !list.has(fact.id));
    if (fresh.length === 0) return;
    for (const record of fresh) list.set(record.fact.id, record);
    for (const link of linksFrom(kind))
      await this.addNamed(
        link.to,
        fresh.flatMap(({ fact }) => targetsOf(fact, link)),
      );
    if (kind === 'engines') for (const { fact } of fresh) await this.addFactsOf(fact.id);
  }

  async addNamed(kind: FactKind, ids: readonly string[]): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !this.lists.get(kind)?.has(id));
    await this.add(kind, [...(await findStamped(this.sql, kind, wanted)).values()]);
  }

  private async addFactsOf(engineId: string): Promise<void> {
    for (const link of linksTo('engines').filter(({ from }) => from !== 'runs'))
      await this.add(link.from, await findLinking(this.sql, link, [engineId]));
    const { runs = [], since } = this.bearing(engineId) ?? {};
    await this.addNamed(
      'runs',
      runs.map(({ id }) => id),
    );
    // The other phone may hold an old run as it was before it was corrected.
    if (since)
      await this.add(
        'runs',
        await selectStamped(this.sql, 'runs', `WHERE ${EDITED_SINCE}`, [engineId, since.entered]),
      );
  }
}

/** A deletion does not say whose record it was, so all go but the worksheets'. What one action deleted goes together. */
async function addDeletions(sql: Sql, parcel: Parcel): Promise<void> {
  const proven = await sql.run<{ setupId: string | null }>('SELECT setupId FROM proofs');
  const bears = ({ kind, recordId }: Deletion) =>
    !WORKSHEETS.includes(kind) || proven.some(({ setupId }) => setupId === recordId);
  const all = await selectStamped(sql, 'deletions');
  const actions = new Set(all.filter(({ fact }) => bears(fact)).map(({ fact }) => fact.stamp));
  const deletions = all.filter(({ fact }) => actions.has(fact.stamp));
  await parcel.add('deletions', deletions);
  for (const { fact } of deletions) if (fact.into) await parcel.addNamed(fact.kind, [fact.into]);
}

/** A weekend's runs and readings, and all that another phone needs to give its karts the same answers. */
export async function readParcel(
  sql: Sql,
  weekend: Weekend,
  { karts, spares }: Paddock,
  law: Law,
): Promise<Records> {
  const runIds = new Set(weekend.runs.map(({ id }) => id));
  const parcel = new Parcel(sql, (engineId) => {
    const facts = [...karts, ...spares].find(({ engine }) => engine?.id === engineId);
    return facts && runsThatBear(facts, runIds, law);
  });
  await parcel.addNamed('runs', [...runIds]);
  const timeOf = (at: number) => new Date(weekend.runs.at(at)?.atMs ?? 0).toISOString();
  const span = { from: timeOf(0), to: timeOf(-1), hours: READINGS_AROUND_HOURS };
  const readings = await atTrackAround(sql, 'readings', weekend.trackId, span);
  await parcel.addNamed(
    'readings',
    readings.map(({ id }) => id),
  );
  for (const kind of ['team', 'parts', 'rules', 'revivals'] as const)
    await parcel.add(kind, await selectStamped(sql, kind));
  await addDeletions(sql, parcel);
  return recordsFrom((kind) => [...(parcel.lists.get(kind)?.values() ?? [])]);
}
