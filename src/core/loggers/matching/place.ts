import { isKnown, isOfToday, type Today } from '../../here/today';
import { localTime } from '../../records/run';
import type { Track } from '../../records/track';
import { inRange } from '../../units/quantities';
import { localDayOf, localMsOf, type When } from '../../weekend/localTime';
import { nearestInTime } from '../../weekend/logging';
import type { Answers } from './answers';
import type { Logged, Match } from './match';
import { trackOfFile } from './names';

export type NewTrack = Pick<Track, 'name' | 'altitudeM'>;

/** `newTrack` is to be added, and takes the place of `trackId`. */
export type NewRunPlace = When & { trackId: string | null; newTrack?: NewTrack };

type Places = { tracks: readonly Track[]; today: Today; answers: Answers };

/** When and where the run that a file makes took place. Without a date, that is now. */
export function placeOfNewRun({ file, start, chosen }: Match, logged: Logged, places: Places): NewRunPlace {
  const { runs, now } = logged;
  const { place, toConfirm } = places.today;
  const local = localTime(start && start.at < now ? start.at : now);
  const sameDay = runs.filter((run) => localDayOf(run) === localDayOf(local));
  const neighbour = nearestInTime(sameDay, local.at, 24);
  const isToday = isOfToday(local.at, now);
  // A logger shows the time at the track, and the phone may have travelled since.
  const { utcOffsetMin } = neighbour && !isToday ? neighbour : local;
  const when = { at: new Date(localMsOf(local) - utcOffsetMin * 60_000).toISOString(), utcOffsetMin };
  const at = (trackId: string | null = null) => ({ ...when, trackId });

  const { surely, perhaps } = trackOfFile(file, places.tracks, places.answers);
  if (chosen.trackId !== undefined) return at(chosen.trackId);
  if (surely) return at(surely.id);
  if (isToday && !toConfirm && isKnown(place)) return at(place.track?.id);
  if (neighbour) return at(neighbour.trackId);
  if (perhaps || !file.track?.trim()) return at(perhaps?.id);
  const { altitudeM, assumedUnits } = file;
  const isMeasured = altitudeM !== null && !assumedUnits && inRange('altitudeM', altitudeM);
  return { ...at(), newTrack: { name: file.track, altitudeM: isMeasured ? altitudeM : null } };
}
