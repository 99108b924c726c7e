import type { Stamped } from '../facts/kinds';
import { stampOfField, timeOf } from '../facts/stamps';
import { fuelOf, isSameJetting, isSameType, jettingOf, typeOf } from '../records/pick';
import type { StoredRun } from '../records/run';
import { HOUR_MS, MINUTE_MS } from '../time';
import { airOnceKnown } from './lateAir';
import type { RunValues } from './runDraft';

/** Time to drive an outing that was logged as it began, to come back, enter its figures and say how it went. */
export const VERDICT_WITHIN_MIN = 60;
/** Too short for a kart to have been out again. */
export const SAME_OUTING_WITHIN_MIN = 10;
/** Time to notice that the wrong verdict was tapped. */
const SLIP_WITHIN_MIN = 5;
/** Time to come in and fetch a logger's file. */
const LOGGER_FETCHED_WITHIN_MIN = 20;

function isSameRun(last: StoredRun, next: StoredRun, withinMin: number): boolean {
  const sinceMs = Date.parse(next.at) - Date.parse(last.at);
  return (
    sinceMs >= 0 &&
    sinceMs <= withinMin * MINUTE_MS + (last.durationS ?? 0) * 1000 &&
    (['engineId', 'trackId', 'fuelId'] as const).every((key) => last[key] === next[key]) &&
    isSameType(last, next) &&
    isSameJetting(last, next)
  );
}

/** Whether the verdict of `next` is meant for the kart's last run, as its first or in place of a slip. */
export function takesVerdict({ fact: last, stamps }: Stamped<StoredRun>, next: StoredRun): boolean {
  const sinceVerdictMs = timeOf(next.entered) - timeOf(stampOfField(stamps, 'verdict'));
  const isOpen = last.verdict === null || sinceVerdictMs < SLIP_WITHIN_MIN * MINUTE_MS;
  return isOpen && isSameRun(last, next, VERDICT_WITHIN_MIN);
}

/** The verdict brings along any rain, and air that the run lacked, that has been corrected since, or that is thinner. */
export function verdictFor(
  last: StoredRun,
  { verdict, weather, wet }: Pick<StoredRun, 'verdict' | 'weather' | 'wet'>,
) {
  const isCorrected = weather && weather.observedAt === last.weather?.observedAt;
  return {
    verdict,
    weather: isCorrected ? weather : (airOnceKnown({ ...last, verdict }, weather) ?? weather),
    wet: last.wet || wet,
  };
}

export const isSameOuting = (last: StoredRun, next: StoredRun) =>
  isSameRun(last, next, last.loggerFile ? LOGGER_FETCHED_WITHIN_MIN : SAME_OUTING_WITHIN_MIN);

/** Of each kart's last run, those still unjudged, and those that a verdict or a logger's file has made since the last outing. */
export function mayBeOfThisOuting(lasts: readonly Stamped<StoredRun>[]): StoredRun[] {
  const ofOutings = lasts.filter(({ fact, stamps }) =>
    (['verdict', 'loggerFile'] as const).every((key) => fact[key] === null || stamps.edited?.[key]),
  );
  return lasts
    .map(({ fact }) => fact)
    .filter(({ at, verdict }) => verdict === null || ofOutings.every(({ fact }) => fact.at < at));
}

/** `earlier` is the kart's runs, newest first. Rain changes the tyres, so they come from a run in like weather. */
export const carriedOver = (earlier: readonly StoredRun[], wet: boolean) => ({
  gearing: earlier[0]?.gearing ?? '',
  tyres: earlier.find((run) => run.wet === wet)?.tyres ?? '',
});

/** "It was not lean" was said of one jet and one exhaust peak, so changing either opens the question again. */
export function correctionOf(run: StoredRun, values: Partial<StoredRun>): Partial<StoredRun> {
  const { mainJet, exhaustTempC } = { ...run, ...values };
  return mainJet === run.mainJet && exhaustTempC === run.exhaustTempC
    ? values
    : { ...values, notLean: false };
}

/** A run that was logged on the wrong kart. What was seen stays; what it ran on is as `other` says of the right kart then. */
export function movedTo(run: RunValues, other: RunValues): RunValues {
  const { kartId, engineId, fuelId, gearing, tyres } = other;
  return {
    ...run,
    ...typeOf(other),
    ...jettingOf(other),
    ...fuelOf(other),
    kartId,
    engineId,
    fuelId,
    gearing,
    tyres,
  };
}

/** The item nearest to `at`, if any is within this many hours. */
export function nearestInTime<Item extends { at: string }>(
  items: readonly Item[],
  at: string,
  hours: number,
) {
  const gapMs = (item: Item) => Math.abs(Date.parse(item.at) - Date.parse(at));
  return items.filter((item) => gapMs(item) <= hours * HOUR_MS).sort((a, b) => gapMs(a) - gapMs(b))[0];
}
