import { answer, type Question } from '../answer/answer';
import { isWarnedOf, judge } from '../answer/judge';
import { withMixture } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { RunBrief } from '../facts/runBrief';
import { mixtureOf } from '../mixture/richness';
import type { Model } from '../model';
import { isSameType, jettingOf } from '../records/pick';
import { isRealAir } from '../records/reading';
import type { Run } from '../records/run';

/** An engine's runs on its latest day at a track, oldest first. */
function latestDayAt({ runs, type }: EngineFacts, trackId: string): RunBrief[] {
  const found: RunBrief[] = [];
  for (let at = runs.length - 1; at >= 0; at--) {
    const [run, latest] = [runs[at], found[0]];
    // A change of time zone can put one day's runs among the next day's.
    if (!run || (latest && run.day < latest.day - 2)) break;
    if (run.trackId === trackId && isSameType(run, type) && run.day === (latest ?? run).day) found.push(run);
  }
  return found.reverse();
}

/** Empty once any kart has been out there `today`, which is a `Date.toDateString()`. */
export function lastDaysAt(karts: readonly EngineFacts[], trackId: string, today: string) {
  const days = karts.map((facts) => ({ facts, runs: latestDayAt(facts, trackId) }));
  const isToday = ({ atMs }: RunBrief) => new Date(atMs).toDateString() === today;
  return days.some(({ runs }) => runs.some(isToday)) ? [] : days.filter(({ runs }) => runs.length > 0);
}

export type Visit = { run: Run; bestLapS: number | null };

/** What a day came to: its last judged run, wet or dry like today if there was one, and the best lap on that jet. */
export function visitOf(day: readonly Run[], wet: boolean): Visit | null {
  const alike = day.filter((run) => run.wet === wet);
  const runs = alike.length > 0 ? alike : day;
  const run = runs.filter(({ verdict }) => verdict).at(-1) ?? runs.at(-1);
  if (!run) return null;
  const laps = runs.flatMap(({ mainJet, lapTimeS }) => (mainJet === run.mainJet ? (lapTimeS ?? []) : []));
  return { run, bestLapS: laps.length > 0 ? Math.min(...laps) : null };
}

/**
 * How a past run's parts would run today, and the jet, unrounded, that would give its mixture again. No jet is
 * named for a mixture that is lean or in doubt.
 */
export function carriedToToday(run: Run, facts: EngineFacts, question: Question, model: Model) {
  const { ifLeft, standing } = answer(facts, { ...question, entered: jettingOf(run) }, model);
  if (!ifLeft) return null;
  const { weather } = run;
  const sound = weather && isRealAir(weather) && run.verdict !== 'lean' && !standing.doubts.has(run.id);
  const again = sound && withMixture(ifLeft.tune, mixtureOf({ ...run, weather }, model.law), model.law);
  return {
    outcome: ifLeft,
    sameMixtureJet: again && !isWarnedOf(judge(again, facts, model)) ? again.mainJet : null,
  };
}
