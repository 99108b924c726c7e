import { RANGES } from './records/ranges';

/** The shortest track at over 100 km/h. A shorter time is minutes and seconds, typed with a point. */
const SHORTEST_LAP_S = 10;

export const averageSpeedKmh = (lengthM: number, lapTimeS: number) => (lengthM / lapTimeS) * 3.6;

export const isPossibleLap = (lapTimeS: number, lengthM: number | null) =>
  lapTimeS >= SHORTEST_LAP_S && averageSpeedKmh(lengthM ?? 0, lapTimeS) <= RANGES.maxSpeedKmh.max;
