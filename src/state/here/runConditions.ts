import { isOld } from '../../core/here/today';
import { currentToday } from './current';

/** Where a run that has just ended took place, and in what air. Old air would teach a wrong mixture, so it gets none. */
export function runConditions() {
  const { place, toConfirm, weather, wet } = currentToday();
  return {
    trackId: toConfirm ? null : (place.track?.id ?? null),
    weather: weather && !isOld(weather) ? weather : null,
    wet,
  };
}
