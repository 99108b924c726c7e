import { airDensityOf } from '../air/density';
import { isRealAir, type Reading } from '../records/reading';
import type { StoredRun } from '../records/run';

/** About 1.5 °C. A sensor's drift is no reason to rewrite a run. */
const THINNER_BY = 0.005;

/**
 * The air of a run that was logged just before this reading was entered. Either may be the true one, so it has
 * whichever makes answers richer.
 */
export function airOnceKnown(
  { weather, verdict }: Pick<StoredRun, 'weather' | 'verdict'>,
  entered: Reading | null,
) {
  if (!entered || !isRealAir(entered)) return weather;
  if (!weather || !isRealAir(weather)) return verdict === 'lean' ? entered : weather;
  return airDensityOf(entered) < airDensityOf(weather) * (1 - THINNER_BY) ? entered : weather;
}
