import type { Reading } from './records/reading';
import type { Track } from './records/track';

/** More than any circuit climbs, and than a phone's altitude is usually out by. */
const SAME_PLACE_M = 100;

/** Whether air was read at another height than this track's, so that saving it there would move the track. */
export function isElsewhere(weather: Reading | null, track: Track | undefined): boolean {
  return (
    weather?.kind === 'measured' &&
    track?.altitudeM != null &&
    Math.abs(weather.altitudeM - track.altitudeM) > SAME_PLACE_M
  );
}
