import { conditionsOf, conditionsRatio } from '../core/mixture/richness';
import type { Sql } from '../core/ports/sql';
import type { Fitting, Kart, Target } from '../core/records/kart';
import { fuelOf, isSameEngine, isSameFuel, tuneOf } from '../core/records/pick';
import type { Setup } from '../core/records/setup';
import type { Fuel, Tune } from '../core/records/tune';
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
  return fitting?.setupId === setup.id && isSameEngine(fitting.tune, setup)
    ? { tune: { ...fitting.tune, ...fuelOf(setup) }, at: fitting.at }
    : { tune: tuneOf(setup), at: setup.updatedAt };
}

/**
 * Naming a setup changes no part in the kart. It is the user's latest word, so a learned target gives way.
 * `fuel` is given when the user has just entered it for this kart.
 */
export async function markKnownGood(sql: Sql, kartId: string, setupId: string, fuel?: Fuel): Promise<Undo> {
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

/** The same jet in the same air, which is another richness once its fuel is corrected. */
function withLastRun(target: Target, lastRun: Tune): Target {
  const ratio = conditionsRatio(conditionsOf(target.lastRun), conditionsOf(lastRun), target.law);
  return { ...target, lastRun, richness: target.richness * ratio };
}

/**
 * An edit to a known-good setup changes no part in its kart either. A wrong fuel, though, was handed on to
 * the kart, its runs and its target, and is corrected in all of them, so that a jet that ran lean stays lean.
 */
export async function followKnownGood(sql: Sql, before: Setup, after: Fuel): Promise<void> {
  const isWrong = (tune: Tune) => isSameFuel(tune, before) && !isSameFuel(tune, after);
  const corrected = (tune: Tune) => (isWrong(tune) ? { ...tune, ...fuelOf(after) } : tune);

  for (const kart of await selectRecords(sql, KARTS, 'WHERE knownGoodSetupId = ?', [before.id])) {
    const { tune, at } = await fittingOf(sql, kart, before);
    const target = kart.target && withLastRun(kart.target, corrected(kart.target.lastRun));
    await updateRecord(sql, KARTS, kart.id, { fitted: { tune: corrected(tune), at }, target });
    const runs = isWrong(before) ? await listRuns(sql, kart.id) : [];
    await rewriteRecords(
      sql,
      RUNS,
      runs.map((run) => ({ ...run, tune: corrected(run.tune) })),
    );
  }
}
