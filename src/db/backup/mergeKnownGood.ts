// Confirming a setup is no edit, so the times of two copies do not say what each phone has confirmed.

import { correctFuel } from '../../core/correctFuel';
import { conditionsOf, idealMainJet } from '../../core/mixture/richness';
import type { Sql } from '../../core/ports/sql';
import type { Kart } from '../../core/records/kart';
import { fuelOf, isSameFuel, isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { listKarts } from '../karts';
import { followKnownGood } from '../knownGood';
import { findRecord, requireRecord, rewriteRecords, updateRecord } from '../records';
import { KARTS, SETUPS } from '../tables';
import type { Backup } from './format';

const isKnownGood = ({ id }: Setup, karts: readonly Kart[]) =>
  karts.some(({ knownGoodSetupId }) => knownGoodSetupId === id);

/** Where both phones have confirmed it, the richer mixture is the one to be warned against. */
function saferOrigin({ origin: ours }: Setup, { origin: theirs }: Setup) {
  if (ours?.kind !== 'confirmed' || !theirs) return theirs ?? ours;
  const ourJet = idealMainJet({ ...ours.tune, ...conditionsOf(ours.tune) }, conditionsOf(theirs.tune));
  return ourJet >= theirs.tune.mainJet ? ours : theirs;
}

function replacing<Item extends { id: string }>(items: Item[], changed: Item[]): Item[] {
  const byId = new Map(changed.map((item) => [item.id, item]));
  return items.map((item) => byId.get(item.id) ?? item);
}

/** A known-good setup's fuel that has been corrected here is still wrong in all that the backup brings. */
export async function withOurFuel(sql: Sql, backup: Backup): Promise<Backup> {
  let { karts, runs, setups } = backup;
  for (const kart of backup.karts) {
    const theirs = setups.find(({ id }) => id === kart.knownGoodSetupId);
    const ours = theirs && (await findRecord(sql, SETUPS, theirs.id));
    if (!ours || !isSameType(ours, theirs) || isSameFuel(ours, theirs)) continue;
    if (Date.parse(theirs.updatedAt) > Date.parse(ours.updatedAt)) continue;
    const isOwn = ({ kartId }: { kartId: string | null }) => kartId === kart.id;
    const own = correctFuel(
      { kart, runs: runs.filter(isOwn), setups: setups.filter(isOwn) },
      theirs,
      fuelOf(ours),
    );
    karts = replacing(karts, [own.kart]);
    runs = replacing(runs, own.runs);
    setups = replacing(setups, own.setups);
  }
  return { ...backup, karts, runs, setups };
}

/** A kart whose known-good setup was deleted here gets it back with the setup. Call it before that is added. */
export async function relinkKnownGood(sql: Sql, backup: Backup, ourKarts: readonly Kart[]): Promise<void> {
  for (const { id, knownGoodSetupId } of backup.karts) {
    const hasNone = ourKarts.some((kart) => kart.id === id && !kart.knownGoodSetupId);
    if (hasNone && knownGoodSetupId && !(await findRecord(sql, SETUPS, knownGoodSetupId)))
      await updateRecord(sql, KARTS, id, { knownGoodSetupId });
  }
}

/** A kart that the merge has added may name a setup that was here already, and not yet as that kart's. */
export async function trustKnownGoodOfNewKarts(sql: Sql, backup: Backup, ourKarts: readonly Kart[]) {
  for (const kart of backup.karts) {
    const theirs = backup.setups.find(({ id }) => id === kart.knownGoodSetupId);
    if (!theirs || ourKarts.some(({ id }) => id === kart.id)) continue;
    const ours = await requireRecord(sql, SETUPS, theirs.id);
    if (isSameType(ours, theirs)) {
      const { kartId } = isKnownGood(ours, ourKarts) ? ours : theirs;
      await updateRecord(sql, SETUPS, ours.id, { kartId, origin: saferOrigin(ours, theirs) });
    } else await updateRecord(sql, KARTS, kart.id, { knownGoodSetupId: null });
  }
}

/** Each counts as if made here: a trusted setup keeps its kart, and is warned of until it is confirmed again. */
export async function takeEdits(sql: Sql, setups: readonly Setup[]): Promise<void> {
  const karts = await listKarts(sql);
  for (const theirs of setups) {
    const ours = await requireRecord(sql, SETUPS, theirs.id);
    const { isReference, hidden, createdAt } = ours;
    const edited = { ...theirs, isReference, hidden, createdAt };
    if (isSameType(ours, theirs)) {
      const knownGood = isKnownGood(ours, karts);
      if (knownGood) edited.kartId = ours.kartId;
      if (knownGood || isReference) edited.origin = ours.origin;
    }
    await rewriteRecords(sql, SETUPS, [edited]);
    await followKnownGood(sql, ours, edited);
  }
}
