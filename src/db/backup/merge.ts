import {
  type Deletion,
  FACT_KINDS,
  type FactKind,
  isSameValue,
  keyOf,
  type Records,
  type Revision,
  type Stamped,
} from '../../core/facts/kinds';
import { LINKS } from '../../core/facts/links';
import { type Dossier, Reconciler } from '../../core/merge/reconcile';
import type { Sql } from '../../core/ports/sql';
import type { OnProgress } from '../edit/edit';
import { standingDeletions } from '../edit/revive';
import { batchesOf, findLinking, findRecords, findStamped, missingIds } from '../records';

type Dossiers = Map<string, Dossier>;
type Wanted = { id: string; theirs?: Stamped };

/** Looks up our side of records that have no dossier yet. */
async function open(sql: Sql, dossiers: Dossiers, kind: FactKind, wanted: readonly Wanted[]): Promise<void> {
  const fresh = wanted.filter(({ id }) => !dossiers.has(keyOf(kind, id)));
  if (fresh.length === 0) return;
  const ids = fresh.map(({ id }) => id);
  const stored = await findStamped(sql, kind, ids);
  for (const { id, theirs = null } of fresh) {
    const ours = stored.get(id) ?? null;
    dossiers.set(keyOf(kind, id), {
      kind,
      id,
      ours: isSameValue(ours, theirs) ? theirs : ours,
      theirs,
      deletions: [],
    });
  }
  const deletions = await standingDeletions(sql, ids);
  await file(sql, dossiers, kind, deletions);
}

async function file(sql: Sql, dossiers: Dossiers, kind: FactKind, all: readonly Deletion[]): Promise<void> {
  const deletions = all.filter((deletion) => deletion.kind === kind);
  const named = deletions.flatMap(({ recordId, into }) => [recordId, into ?? []].flat());
  await open(
    sql,
    dossiers,
    kind,
    named.map((id) => ({ id })),
  );
  for (const deletion of deletions) dossiers.get(keyOf(kind, deletion.recordId))?.deletions.push(deletion);
}

async function unknownOf<Row extends Stamped>(
  sql: Sql,
  kind: 'deletions' | 'revivals',
  rows: readonly Row[],
) {
  const missing = new Set(
    await missingIds(
      sql,
      kind,
      rows.map(({ fact }) => fact.id),
    ),
  );
  return rows
    .filter(({ fact }) => missing.delete(fact.id))
    .map((after) => ({ kind, id: after.fact.id, before: null, after }));
}

/** What merging these records would change. It reads only those of ours that they bear on. */
export async function planMerge(sql: Sql, theirs: Records, onProgress: OnProgress): Promise<Revision[]> {
  const dossiers: Dossiers = new Map();
  const deletions = await unknownOf(sql, 'deletions', theirs.deletions);
  const total = FACT_KINDS.reduce((sum, kind) => sum + theirs[kind].length, 0);
  let done = 0;
  for (const kind of FACT_KINDS) {
    for (const batch of batchesOf<Stamped>(theirs[kind])) {
      await open(
        sql,
        dossiers,
        kind,
        batch.map((record) => ({ id: record.fact.id, theirs: record })),
      );
      done += batch.length;
      await onProgress(done / total);
    }
    await file(
      sql,
      dossiers,
      kind,
      deletions.map(({ after }) => after.fact),
    );
  }

  const stamps = new Set(deletions.map(({ after }) => after.fact.stamp));
  const revivals = [
    ...(await findRecords(sql, 'revivals', [...stamps])),
    ...theirs.revivals.map(({ fact }) => fact),
  ];
  const reconciler = new Reconciler(dossiers, new Set(revivals.map(({ id }) => id)));
  const doomed = [...dossiers.values()].filter((dossier) => reconciler.isDoomed(dossier));
  for (const link of LINKS) {
    const linking = await findLinking(
      sql,
      link,
      doomed.filter(({ kind }) => kind === link.to).map(({ id }) => id),
    );
    await open(
      sql,
      dossiers,
      link.from,
      linking.map(({ fact }) => ({ id: fact.id })),
    );
  }
  reconciler.revive();

  const revived = [...reconciler.revived].map((id) => ({ fact: { id }, stamps: { made: id } }));
  const revisions: Revision[] = [
    ...deletions,
    ...(await unknownOf(sql, 'revivals', [...theirs.revivals, ...revived])),
  ];
  for (const batch of batchesOf([...dossiers.values()])) {
    revisions.push(...batch.flatMap((dossier) => reconciler.revisionOf(dossier) ?? []));
    await onProgress(1);
  }
  return revisions;
}
