import type { AirPlace } from '../airDraft/draft';
import type { RunBrief } from '../facts/runBrief';
import { fingerprint } from '../fingerprint';
import type { Reading } from '../records/reading';
import type { PlacedReading } from '../records/track';
import { hear, NO_LIVE_AIR, STORE_EVERY_MS } from '../sensors/liveAir';
import { meterReading } from '../sensors/meterReading';
import { isPossibleAt, isUsualAt } from '../sensors/place';
import type { MeterReading } from './readMeterLog';

/** A run takes the nearest reading, if there is one this close. */
const NEAR_RUN_MS = 30 * 60_000;
/** A meter can log every second, and a rise shows as well in far fewer readings. */
const HEAR_EVERY_MS = 30_000;

/** One day of a log, oldest first. */
export type MeterDay = { first: MeterReading; last: MeterReading; readings: MeterReading[] };

/** By the device's calendar, newest first. */
export function daysOf(log: readonly MeterReading[]): MeterDay[] {
  const days: MeterDay[] = [];
  let midnight = '';
  for (const reading of log) {
    const day = days.at(-1);
    if (day && reading.at < midnight) {
      day.readings.push(reading);
      day.last = reading;
    } else {
      days.push({ first: reading, last: reading, readings: [reading] });
      midnight = new Date(new Date(reading.at).setHours(24, 0, 0, 0)).toISOString();
    }
  }
  return days.reverse();
}

const timeOf = ({ at }: MeterReading) => Date.parse(at);

/** The same on every device and at every import, so that nothing is added twice. */
export const idOf = ({ at }: MeterReading) => `meter-${fingerprint(at)}`;

/** The first of every interval, which a longer export of the same log leaves the same. */
export function thinned(readings: readonly MeterReading[], everyMs = STORE_EVERY_MS): MeterReading[] {
  const slots = readings.map((reading) => Math.floor(timeOf(reading) / everyMs));
  return readings.filter((_, index) => slots[index] !== slots[index - 1]);
}

export const runsDuring = ({ first, last }: MeterDay, runs: readonly RunBrief[]) => {
  const [fromMs, toMs] = [timeOf(first) - NEAR_RUN_MS, timeOf(last) + NEAR_RUN_MS];
  return runs.filter(({ atMs }) => atMs >= fromMs && atMs <= toMs);
};

/** A meter that is picked up, or put down in the sun, ends its log hot: a live sensor would be on hold by then. */
export const endsInRise = ({ readings, last }: MeterDay) =>
  [...thinned(readings, HEAR_EVERY_MS), last]
    .map((reading) => ({ temperatureC: reading.temperatureC, atMs: timeOf(reading) }))
    .reduce(hear, NO_LIVE_AIR).held !== null;

export type DayAtPlace = {
  readings: PlacedReading[];
  /** Those that had no real air, and were at this track or at none. */
  runs: { run: RunBrief; weather: Reading }[];
  last: Reading | null;
  /** Readings that make no air there: their pressure cannot be its, or they have none and it has no altitude. */
  leftOut: number;
  /** A pressure that would take a storm there, so the place may be the wrong one. */
  unusualHpa: number | null;
};

export function dayAt(day: MeterDay, place: AirPlace, allRuns: readonly RunBrief[]): DayAtPlace {
  const { altitudeM } = place;
  const usable = day.readings.filter(({ pressureHpa }) =>
    pressureHpa === null ? altitudeM !== null : isPossibleAt(altitudeM, pressureHpa),
  );
  const times = usable.map(timeOf);
  const airOf = (reading?: MeterReading) => (reading ? meterReading(reading, reading.at, place) : null);

  function nearest(atMs: number) {
    const gaps = times.map((time) => Math.abs(time - atMs));
    return usable[gaps.indexOf(gaps.reduce((a, b) => Math.min(a, b), NEAR_RUN_MS))];
  }

  return {
    readings: thinned(usable).flatMap((reading) => {
      const weather = airOf(reading);
      return weather ? { id: idOf(reading), trackId: place.id, at: reading.at, weather } : [];
    }),
    runs: runsDuring(day, allRuns)
      .filter(({ airDensity, trackId }) => airDensity === null && (trackId ?? place.id) === place.id)
      .flatMap((run) => {
        const weather = airOf(nearest(run.atMs));
        return weather ? { run, weather } : [];
      }),
    last: usable.at(-1) === day.last ? airOf(day.last) : null,
    leftOut: day.readings.length - usable.length,
    unusualHpa: usable.find(({ pressureHpa }) => !isUsualAt(altitudeM, pressureHpa))?.pressureHpa ?? null,
  };
}
