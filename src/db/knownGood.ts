import { correctFuel } from '../core/correctFuel';
import type { Sql } from '../core/ports/sql';
import type { Fitting, Kart } from '../core/records/kart';
import { fuelOf, isSameFuel, isSameType, tuneOf } from '../core/records/pick';
import type { Setup } from '../core/records/setup';
import type { FuelMix, Tune } from '../core/records/tune';
import { listRuns } from './karts';
import { requireRecord, rewriteRecords, selectRecords, updateRecord } from './records';
import type { Undo } from './remove';
import { readSettings } from './settings';
import { confirmSetup } from './setups';
import { KARTS, RUNS, SETUPS } from './tables';

/** A kart with no fitting on record is taken to carry this setup, or what the board last fitted for it. */
async function fittingOf(sql: Sql, kart: Kart, setup: Setup): Promise<Fitting> {
  if (kart.fitted) return kart.fitted;
  const { referenceFitting: fitting } = await readSettings(sql);
  return fitting?.setupId === setup.id && isSameType(fitting.tune, setup)
    ? { tune: { ...fitting.tune, ...fuelOf(setup) }, at: fitting.at }
    : { tune: tuneOf(setup), at: setup.updatedAt };
}

/**
 * Naming a setup changes no part in the kart. It is the user's latest word, so a learned target gives way.
 * `fuel` is given when the user has just entered it for this kart.
 */
export async function markKnownGood(
  sql: Sql,
  kartId: string,
  setupId: string,
  fuel?: FuelMix,
): Promise<Undo> {
  const kart = await requireRecord(sql, KARTS, kartId);
  const carried = await requireRecord(sql, SETUPS, kart.knownGoodSetupId ?? setupId);
  const { tune, at } = await fittingOf(sql, kart, carried);
  const setup = await confirmSetup(sql, setupId, { kartId });
  const fitted = { tune: { ...tune, ...fuelOf(fuel ?? tune) }, at };
  await updateRecord(sql, KARTS, kartId, { knownGoodSetupId: setupId, fitted, target: null });

  return async (later) => {
    const { knownGoodSetupId, target } = kart;
    await updateRecord(later, SETUPS, setupId, { kartId: setup.kartId, origin: setup.origin });
    await updateRecord(later, KARTS, kartId, { knownGoodSetupId, fitted: kart.fitted, target });
  };
}

async function correctStoredFuel(sql: Sql, kart: Kart, wrong: Setup, fuel: FuelMix): Promise<void> {
  const runs = await listRuns(sql, kart.id);
  const setups = await selectRecords(sql, SETUPS, 'WHERE kartId = ?', [kart.id]);
  const corrected = correctFuel({ kart, runs, setups }, wrong, fuel);
  await rewriteRecords(sql, RUNS, corrected.runs);
  await rewriteRecords(sql, SETUPS, corrected.setups);
  await rewriteRecords(sql, KARTS, [corrected.kart]);
}

/**
 * An edit to a known-good setup changes no part in its kart either, but a corrected fuel was the kart's too.
 * A setup that has moved to another kart or engine says nothing more of this one.
 */
export async function followKnownGood(sql: Sql, before: Setup, after: Tune & Pick<Setup, 'kartId'>) {
  const sameEngine = isSameType(before, after);
  for (const kart of await selectRecords(sql, KARTS, 'WHERE knownGoodSetupId = ?', [before.id])) {
    const fitted = await fittingOf(sql, kart, before);
    const stays = sameEngine && before.kartId === after.kartId;
    const followed = { ...kart, fitted, knownGoodSetupId: stays ? before.id : null };
    if (sameEngine && !isSameFuel(before, after))
      await correctStoredFuel(sql, followed, before, fuelOf(after));
    else await rewriteRecords(sql, KARTS, [followed]);
  }
}
