import { conditionsOf, conditionsRatio } from './mixture/richness';
import type { Kart, Run, Target } from './records/kart';
import { isSameFuel } from './records/pick';
import type { Setup } from './records/setup';
import type { FuelMix, Tune } from './records/tune';

/** The same jet in the same air, which is another richness once its fuel is corrected. */
function withLastRun(target: Target, lastRun: Tune): Target {
  const ratio = conditionsRatio(conditionsOf(target.lastRun), conditionsOf(lastRun), target.law);
  return { ...target, lastRun, richness: target.richness * ratio };
}

type KartRecords = { kart: Kart; runs: Run[]; setups: Setup[] };

/** A known-good setup handed its wrong fuel on to what its kart has had recorded since. Returns just that, put right. */
export function correctFuel({ kart, runs, setups }: KartRecords, wrong: Setup, fuel: FuelMix): KartRecords {
  const corrected = <Item extends FuelMix>(item: Item): Item =>
    isSameFuel(item, wrong) ? { ...item, ...fuel } : item;
  const withTune = <Item extends { tune: Tune }>(item: Item): Item => ({
    ...item,
    tune: corrected(item.tune),
  });
  const isSince = (instant: string) => Date.parse(instant) >= Date.parse(wrong.createdAt);

  const { fitted, target } = kart;
  const taught = runs.filter(
    ({ at, wet }) => target && !wet && Date.parse(at) <= Date.parse(target.acceptedAt),
  );
  const learnedSince = taught.length === 0 || taught.some(({ at }) => isSince(at));
  return {
    kart: {
      ...kart,
      fitted: fitted && withTune(fitted),
      target: target && learnedSince ? withLastRun(target, corrected(target.lastRun)) : target,
    },
    runs: runs.filter(({ at }) => isSince(at)).map(withTune),
    setups: setups
      .filter(({ id, createdAt }) => id !== wrong.id && isSince(createdAt))
      .map(({ origin, ...setup }) => ({
        ...corrected(setup),
        origin: origin && { ...withTune(origin), edits: origin.edits.map(withTune) },
      })),
  };
}
