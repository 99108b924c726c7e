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

/** A wrong fuel was handed on to whatever the kart has had recorded since the setup was made. */
async function correctFuel(sql: Sql, kart: Kart, wrong: Setup, fuel: Fuel): Promise<void> {
  const corrected = <Item extends Fuel>(item: Item): Item =>
    isSameFuel(item, wrong) ? { ...item, ...fuel } : item;
  const withTune = <Item extends { tune: Tune }>(item: Item): Item => ({
    ...item,
    tune: corrected(item.tune),
  });
  const isSince = (instant: string) => Date.parse(instant) >= Date.parse(wrong.createdAt);

  const runs = await listRuns(sql, kart.id);
  await rewriteRecords(sql, RUNS, runs.filter(({ at }) => isSince(at)).map(withTune));

  const setups = await selectRecords(sql, SETUPS, 'WHERE kartId = ? AND id <> ?', [kart.id, wrong.id]);
  const later = setups.filter(({ createdAt }) => isSince(createdAt));
  await rewriteRecords(
    sql,
    SETUPS,
    later.map(({ origin, ...setup }) => ({
      ...corrected(setup),
      origin: origin && { ...withTune(origin), edits: origin.edits.map(withTune) },
    })),
  );

  const { fitted, target } = kart;
  const taught =
    target && runs.find(({ at, wet }) => !wet && Date.parse(at) <= Date.parse(target.acceptedAt));
  await updateRecord(sql, KARTS, kart.id, {
    fitted: fitted && withTune(fitted),
    target:
      target && (!taught || isSince(taught.at)) ? withLastRun(target, corrected(target.lastRun)) : target,
  });
}

/**
 * An edit to a known-good setup changes no part in its kart either, but a corrected fuel was the kart's too.
 * A setup that has moved to another kart or engine says nothing more of this one.
 */
export async function followKnownGood(sql: Sql, before: Setup, after: Tune & Pick<Setup, 'kartId'>) {
  const sameEngine = isSameEngine(before, after);
  for (const kart of await selectRecords(sql, KARTS, 'WHERE knownGoodSetupId = ?', [before.id])) {
    const fitted = await fittingOf(sql, kart, before);
    const stays = sameEngine && before.kartId === after.kartId;
    await updateRecord(sql, KARTS, kart.id, { fitted, knownGoodSetupId: stays ? before.id : null });
    if (sameEngine && !isSameFuel(before, after))
      await correctFuel(sql, { ...kart, fitted }, before, fuelOf(after));
  }
}
