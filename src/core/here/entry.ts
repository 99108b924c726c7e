import { assumedExtremes } from '../airDraft/extremes';
import { type Answer, answer, answerJet, type Question } from '../answer/answer';
import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { RunBrief } from '../facts/runBrief';
import type { Model } from '../model';
import { availableMainJets } from '../parts/choices';
import { goingWithout } from '../parts/shortage';
import type { Verdict } from '../records/run';
import type { Jetting } from '../records/tune';
import { MINUTE_MS } from '../time';
import { SAME_OUTING_WITHIN_MIN, VERDICT_WITHIN_MIN } from '../weekend/logging';
import { isOfToday } from './today';

/** One kart on race day: its answer, and what each of its buttons would record. */
export type Entry = {
  facts: EngineFacts;
  /** Null without air. */
  answer: Answer | null;
  fitted: Jetting | null;
  /** What Fitted records. Null when there is nothing to change. */
  toFit: Jetting | null;
  /** What a run is logged on: what is fitted or, where that is unknown, the answer on screen. */
  ranOn: Jetting | null;
  /** One of its runs waits for the answer to "Was it lean?". */
  doubted: boolean;
  /** The size that it needs, where other karts have all of them. */
  lacks: number | null;
};

export function entryOf(facts: EngineFacts, question: Question | null, model: Model) {
  const { fitted, doubts } = standingOf(facts, model);
  const given = question && answer(facts, question, model);
  const toRun = given?.toRun;
  const toFit = toRun && (!fitted || toRun.changes.length > 0) ? toRun.jetting : null;
  return {
    facts,
    answer: given,
    fitted,
    toFit,
    ranOn: fitted ?? (given?.confirmCarburetor ? null : toFit),
    doubted: doubts.size > 0,
  };
}

/** For the first `count`. All share one box, so a kart whose size is all taken gets the next richer jet that is free. */
const forTeam =
  <Each>(each: (facts: EngineFacts, question: Question | null, model: Model) => Each) =>
  (entrants: readonly EngineFacts[], question: Question | null, model: Model, count = entrants.length) => {
    const short = goingWithout(entrants, question, model);
    return entrants.slice(0, count).map((facts) => {
      const { lacks = null, jetInstead } = short.get(facts) ?? {};
      return { ...each(facts, question && { ...question, jetInstead }, model), lacks };
    });
  };

export const entriesOf = forTeam(entryOf);

/** The main jet of an entry's answer alone. */
export type Jet = { facts: EngineFacts; jet: number | null; leave: boolean };

export const jetsOf = forTeam((facts, question, model): Jet => {
  const { jet = null, leave = false } = question ? answerJet(facts, question, model) : {};
  return { facts, jet, leave };
});

/** What was said today of the latest run, if its jet is still in. */
export function verdictGiven({ facts, fitted }: Entry, now: string): Verdict | null {
  const last = facts.runs.at(-1);
  return last && last.mainJet === fitted?.mainJet && isOfToday(new Date(last.atMs).toISOString(), now)
    ? last.verdict
    : null;
}

/** An unjudged run whose jet came out too recently for the kart to have been out on the next. */
export function runLeftWaiting({ runs, fittings: [fitting] }: EngineFacts, now: string): RunBrief | null {
  const last = runs.at(-1);
  if (!last || last.verdict || !fitting || fitting.mainJet === last.mainJet) return null;
  const isWithin = (minutes: number, atMs: number) => Math.abs(Date.parse(now) - atMs) < minutes * MINUTE_MS;
  return isWithin(VERDICT_WITHIN_MIN, last.atMs) && isWithin(SAME_OUTING_WITHIN_MIN, Date.parse(fitting.at))
    ? last
    : null;
}

/** The sizes in the box on either side of this one, smallest first. */
export function jetsBeside(jet: number, { type }: EngineFacts, model: Model): number[] {
  const box = availableMainJets(type, model);
  return [...box.filter((size) => size < jet).slice(-1), ...box.filter((size) => size > jet).slice(0, 1)];
}

/** The ideal jet in the thinnest and in the densest air that an assumption could be hiding. Null when nothing is assumed. */
export function assumedSpread(facts: EngineFacts, question: Question, model: Model) {
  const extremes = assumedExtremes(question.weather);
  const idealIn = (weather: Question['weather']) =>
    answerJet(facts, { ...question, weather }, model).need.ideal;
  return extremes && { from: idealIn(extremes.thinnest), to: idealIn(extremes.densest) };
}
