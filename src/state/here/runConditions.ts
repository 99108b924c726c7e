import { isOld } from '../../core/here/today';
import type { Verdict } from '../../core/records/run';
import { currentToday } from './current';

/**
 * Where a run that has just ended took place, and in what air. Old air would teach a wrong mixture, so only a Lean
 * run keeps it, as old: the answer on screen must not stay on the jet that ran lean.
 */
export function runConditions(verdict?: Verdict) {
  const { place, toConfirm, weather, wet } = currentToday();
  return {
    trackId: toConfirm ? null : (place.track?.id ?? null),
    weather: weather && (verdict === 'lean' || !isOld(weather)) ? weather : null,
    wet,
  };
}
