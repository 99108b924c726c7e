import { type Advice, type Answer, answer, answerJet } from '../answer/answer';
import { isWarnedOf } from '../answer/judge';
import { offIdealPct } from '../answer/mainJet';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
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
  /**
   * The starting jet, which only gets richer as the air thins, and how rich it ends, in %. Null where there is no
   * starting jet, or it carries a warning.
   */
  safe: { jet: number; richestPct: number } | null;
  changes: Change[];
};

export type Plan = { karts: KartPlan[]; packLists: PackList[] };

/** What Today would say at each moment in turn, to someone who always did as it said. */
function follow(facts: EngineFacts, first: Moment, rest: readonly Moment[], model: Model): KartPlan {
  const start = answer(facts, first, model);
  const changes: Change[] = [];
  let fitted = start.toRun?.jetting;
  let { ideal } = start.mainJet;
  for (const moment of rest) {
    const question = { ...moment, fitted };
    const { jet, leave, need } = answerJet(facts, question, model);
    ideal = need.ideal;
    const advice = jet === null || (fitted && leave) ? null : answer(facts, question, model).toRun;
    if (!advice) continue;
    changes.push({ weather: moment.weather, advice });
    fitted = advice.jetting;
  }
  const jet = start.toRun && !isWarnedOf(start.toRun) ? start.toRun.jetting.mainJet : null;
  return { facts, start, changes, safe: jet === null ? null : { jet, richestPct: offIdealPct(jet, ideal) } };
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
  const [first, ...rest] = moments;
  const karts = first ? entrants.map((facts) => follow(facts, first, rest, model)) : [];
  const climbs = outlook.altitudeM.high > outlook.altitudeM.low;
  const lists = packLists(entrants, moments, model);
  return { karts, packLists: climbs ? lists.map((list) => forAPocket(list, karts)) : lists };
}
