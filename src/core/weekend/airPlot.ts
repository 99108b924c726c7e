import { airDensityOf, relativeFromDensity } from '../air/density';
import { isRealAir, type Reading } from '../records/reading';
import type { StoredRun } from '../records/run';
import { localDayOf } from './localTime';
import type { Outing } from './outings';
import { airOf } from './review';

export type TimedAir = { at: string; weather: Reading };

/** Outings stand one apart, and a day reaches this far beyond its first and last. */
const DAY_MARGIN = 0.3;

const densityPct = (weather: Reading) => relativeFromDensity(airDensityOf(weather));

/** Relative air density against the outing's number: each outing's own air, and the day's readings (oldest first) around it. */
export function airPlotOf(outings: readonly Outing<StoredRun>[], readings: readonly TimedAir[]) {
  const real = readings.filter(({ weather }) => isRealAir(weather));
  return outings.flatMap((outing, x) => {
    const { day, utcOffsetMin } = outing;
    const ofDay = real.filter(({ at }) => localDayOf({ at, utcOffsetMin }) === day);
    const sinceMs = ({ at }: { at: string }) => Date.parse(at) - Date.parse(outing.at);
    const own = airOf(outing);
    const level = (off: number) => (own ? [{ x: x + off, y: densityPct(own) }] : []);
    const towards = (end: { at: string }, reach: number) =>
      ofDay.flatMap((reading) => {
        const share = sinceMs(reading) / sinceMs(end);
        return share > 0 && share <= 1 ? { x: x + share * reach, y: densityPct(reading.weather) } : [];
      });
    const margin = (end: TimedAir | undefined, reach: number) =>
      end && sinceMs(end) * reach > 0 ? towards(end, reach) : level(reach);
    const next = outings[x + 1];
    return [
      ...(outings[x - 1]?.day === day ? [] : margin(ofDay[0], -DAY_MARGIN)),
      ...level(0),
      ...(next?.day === day ? towards(next, 1) : margin(ofDay.at(-1), DAY_MARGIN)),
    ];
  });
}
