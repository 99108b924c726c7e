import { type Advice, type Answer, answer, answerJet, type Question } from '../answer/answer';
import { isWarnedOf } from '../answer/judge';
import { offIdealPct } from '../answer/mainJet';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { shortagesOf, whoLacks } from '../parts/shortage';
import type { UnitSystem } from '../records/preferences';
import type { MeasuredReading } from '../records/reading';
import { type PackList, packLists } from './packList';
import { airOfOutlook, type Outlook } from './sweep';

type Moment = { weather: MeasuredReading; wet: boolean };

/** From this air on, these parts. */
export type Change = { weather: MeasuredReading; advice: Advice };

export type KartPlan = {
  facts: EngineFacts;
  /** The answer in the densest air. */
  start: Answer;
  /** The size that it would start on, where other karts have all of those. */
  lacks: number | null;
  /**
   * The starting jet, which only gets richer as the air thins, and how rich it ends, in %. Null where there is no
   * starting jet, or it carries a warning.
   */
  safe: { jet: number; richestPct: number } | null;
  changes: Change[];
};

export type Plan = { karts: KartPlan[]; packLists: PackList[] };

function startOf(facts: EngineFacts, question: Question, last: Moment, model: Model) {
  const start = answer(facts, question, model);
  const jet = start.toRun && !isWarnedOf(start.toRun) ? start.toRun.jetting.mainJet : null;
  const { ideal } = answerJet(facts, last, model).need;
  return { start, safe: jet === null ? null : { jet, richestPct: offIdealPct(jet, ideal) } };
}

/** What Today would say at each moment in turn, to a team that shares one box and always did as it said. */
function follow(entrants: readonly EngineFacts[], [first, ...rest]: readonly Moment[], model: Model) {
  if (!first) return { karts: [], shortages: [] };
  const shortages = shortagesOf(entrants, first, model);
  const atStart = whoLacks(shortages);
  const karts = entrants.map((facts): KartPlan => {
    const { lacks = null, jetInstead } = atStart.get(facts) ?? {};
    return {
      facts,
      lacks,
      changes: [],
      ...startOf(facts, { ...first, jetInstead }, rest.at(-1) ?? first, model),
    };
  });
  const planned = new Map(
    karts.flatMap(({ facts, start: { toRun } }) => (toRun ? [[facts, toRun.jetting] as const] : [])),
  );
  for (const moment of rest) {
    const short = shortagesOf(entrants, moment, model, planned);
    const lacking = whoLacks(short);
    shortages.push(...short);
    for (const { facts, changes } of karts) {
      const fitted = planned.get(facts);
      const question = { ...moment, fitted, jetInstead: lacking.get(facts)?.jetInstead };
      const { jet, leave } = answerJet(facts, question, model);
      const advice = jet === null || (fitted && leave) ? null : answer(facts, question, model).toRun;
      if (!advice) continue;
      changes.push({ weather: moment.weather, advice });
      planned.set(facts, advice.jetting);
    }
  }
  return { karts, shortages };
}

/** A climb passes through a dozen sizes. A rider carries only the plan's own, and lacks only those for its two ends. */
function forAPocket(list: PackList, karts: readonly KartPlan[]): PackList {
  const planned = new Set([
    ...karts.flatMap(({ start, changes }) =>
      [start.toRun, ...changes.map(({ advice }) => advice)].map((advice) => advice?.jetting.mainJet),
    ),
    ...list.shortages.flatMap(({ without }) => without.map(({ instead }) => instead?.jet)),
  ]);
  return {
    ...list,
    pack: list.pack.filter(({ jet }) => planned.has(jet)),
    missing: list.missing.filter((_, at, all) => at === 0 || at === all.length - 1),
  };
}

/** A day at a track or a ride: they differ only in their outlook. */
export function planFor(
  entrants: readonly EngineFacts[],
  outlook: Outlook,
  { wet, units }: { wet: boolean; units: UnitSystem },
  model: Model,
): Plan {
  const moments = airOfOutlook(outlook, units).map((weather) => ({ weather, wet }));
  const { karts, shortages } = follow(entrants, moments, model);
  const climbs = outlook.altitudeM.high > outlook.altitudeM.low;
  const lists = packLists(entrants, moments, model, shortages);
  return { karts, packLists: climbs ? lists.map((list) => forAPocket(list, karts)) : lists };
}
