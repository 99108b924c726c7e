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

const withFitted = (facts: EngineFacts, { tune }: Advice): EngineFacts => ({
  ...facts,
  fittings: [{ ...tune, id: '', engineId: '', replaces: [], at: '' }],
});

/** What Today would say at each moment in turn, to someone who always did as it said. */
function follow(facts: EngineFacts, first: Moment, rest: readonly Moment[], model: Model): KartPlan {
  const start = answer(facts, first, model);
  const changes: Change[] = [];
  let fitted = start.toRun && withFitted(facts, start.toRun);
  let { ideal } = start.mainJet;
  for (const moment of rest) {
    const { jet, leave, need } = answerJet(fitted ?? facts, moment, model);
    ideal = need.ideal;
    const advice = jet === null || (fitted && leave) ? null : answer(fitted ?? facts, moment, model).toRun;
    if (!advice) continue;
    changes.push({ weather: moment.weather, advice });
    fitted = withFitted(facts, advice);
  }
  const jet = start.toRun && !isWarnedOf(start.toRun) ? start.toRun.jetting.mainJet : null;
  return { facts, start, changes, safe: jet === null ? null : { jet, richestPct: offIdealPct(jet, ideal) } };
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
  return {
    karts: first ? entrants.map((facts) => follow(facts, first, rest, model)) : [],
    packLists: packLists(entrants, moments, model),
  };
}
