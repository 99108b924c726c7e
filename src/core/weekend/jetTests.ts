import { isSameJetting } from '../records/pick';
import type { StoredRun } from '../records/run';
import { nameKey } from '../records/track';
import { roundTo } from '../units/quantities';
import { localDayOf } from './localTime';

export const COMPARED = ['lapTimeS', 'maxSpeedKmh', 'peakRpm', 'exhaustTempC'] as const;

/** A lap this much slower than the best had a spin or a pit stop in it. */
const RACING_LAP = 1.07;
const FEWEST_LAPS = 3;

/** The standard deviation of a run's laps. Null with too few to tell. */
export function scatterOf(lapTimesS: readonly number[]): number | null {
  const best = Math.min(...lapTimesS);
  const laps = lapTimesS.filter((lap) => lap <= best * RACING_LAP);
  if (laps.length < FEWEST_LAPS) return null;
  const mean = laps.reduce((sum, lap) => sum + lap, 0) / laps.length;
  return Math.sqrt(laps.reduce((sum, lap) => sum + (lap - mean) ** 2, 0) / (laps.length - 1));
}

/** A blank was not recorded, which is no change. */
const differ = (a: string, b: string) => a !== '' && b !== '' && nameKey(a) !== nameKey(b);

const OTHER_CHANGES = [
  ['gearing', (a, b) => differ(a.gearing, b.gearing)],
  ['tyres', (a, b) => differ(a.tyres, b.tyres)],
  ['rain', (a, b) => a.wet !== b.wet],
  ['parts', (a, b) => !isSameJetting(a, { ...b, mainJet: a.mainJet })],
  ['fuel', (a, b) => a.fuelId !== b.fuelId],
  ['engine', (a, b) => a.engineId !== b.engineId],
] as const satisfies [string, (a: StoredRun, b: StoredRun) => boolean][];

function stepBetween(from: StoredRun, to: StoredRun) {
  const change = (figure: (typeof COMPARED)[number]) => {
    const [before, after] = [from[figure], to[figure]];
    return before === null || after === null ? null : roundTo(after - before, 3);
  };
  const scatters = [from, to].flatMap(({ lapTimesS }) => scatterOf(lapTimesS) ?? []);
  const scatterS = scatters.length > 0 ? Math.max(...scatters) : null;
  const slowerS = change('lapTimeS');
  return {
    from,
    to,
    /** Best lap against best lap. */
    slowerS,
    hotterC: change('exhaustTempC'),
    scatterS,
    withinScatter: slowerS !== null && scatterS !== null && Math.abs(slowerS) <= scatterS,
    alsoChanged: OTHER_CHANGES.flatMap(([what, changed]) => (changed(from, to) ? what : [])),
  };
}

/** The runs on either side of a change of jet. */
export type JetStep = ReturnType<typeof stepBetween>;

/** A day on which a kart ran more than one jet. `runs` is richest first, and `steps` oldest first. */
export type JetTest = { day: number; runs: StoredRun[]; steps: JetStep[] };

/** `runs` are one kart's, oldest first. */
export function jetTestsIn(runs: readonly StoredRun[]): JetTest[] {
  return [...new Set(runs.map(localDayOf))].flatMap((day) => {
    const ofDay = runs.filter((run) => localDayOf(run) === day);
    const steps = ofDay.flatMap((to, at) => {
      const from = ofDay[at - 1];
      return from && from.mainJet !== to.mainJet ? stepBetween(from, to) : [];
    });
    return steps.length > 0 ? { day, runs: ofDay.sort((a, b) => b.mainJet - a.mainJet), steps } : [];
  });
}
