import type { EngineFacts, Paddock } from '../facts/paddock';
import { isRealAir } from '../records/reading';
import type { StoredRun } from '../records/run';
import { type Outing, outingsOf } from './outings';

/** A kart's runs. Where the kart has been deleted, `kart` is null and its engine stands for it. */
export type Lane = { id: string; facts: EngineFacts; runs: StoredRun[] };

/** A weekend as a grid: the karts in the Garage's order, and the outings oldest first. */
export type Review = { lanes: Lane[]; outings: Outing<StoredRun>[] };

export function reviewOf(runs: readonly StoredRun[], { karts, spares }: Paddock): Review {
  const kartless = runs.filter(({ kartId }) => !karts.some(({ kart }) => kart?.id === kartId));
  const lane = (facts: EngineFacts, key: 'kartId' | 'engineId', among: readonly StoredRun[], id = '') => ({
    id,
    facts,
    runs: among.filter((run) => run[key] === id),
  });
  const lanes = [
    ...karts.map((facts) => lane(facts, 'kartId', runs, facts.kart?.id)),
    ...[...karts, ...spares].map((facts) =>
      lane({ ...facts, kart: null }, 'engineId', kartless, facts.engine?.id),
    ),
  ];
  return { lanes: lanes.filter((each) => each.runs.length > 0), outings: outingsOf(runs) };
}

export const runIn = (outing: Outing<StoredRun>, lane: Lane) =>
  outing.runs.find((run) => lane.runs.includes(run));

/** That of its first run in real air. */
export const airOf = ({ runs }: Outing<StoredRun>) =>
  runs.flatMap(({ weather }) => weather ?? []).find(isRealAir);

/** A kart's quickest run, where it has more than one that was timed. */
export function quickestOf(runs: readonly StoredRun[]): StoredRun | undefined {
  const laps = runs.flatMap(({ lapTimeS }) => lapTimeS ?? []);
  const best = Math.min(...laps);
  return laps.length > 1 ? runs.find(({ lapTimeS }) => lapTimeS === best) : undefined;
}
