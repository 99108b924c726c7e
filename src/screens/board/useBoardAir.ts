import { useState } from 'react';
import { type AirDraft, blankAirDraft, hasNoReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Track } from '../../core/records/track';
import type { Weather } from '../../core/records/weather';
import { saveBoardAir } from '../../state/karts';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';

/** Where the last reading was taken. A station's kind of pressure says nothing of the team's barometer. */
const placeOf = (weather: Weather | undefined) =>
  weather?.kind === 'measured'
    ? {
        altitudeM: weather.altitudeM,
        pressureKind: weather.source === 'manual' ? weather.pressureKind : null,
      }
    : null;

/** The board's last reading holds until a new one is begun; a half-typed one gives no answers. */
export function useBoardAir(latest: Weather | undefined) {
  const stored = useStore((state) => state.boardAir);
  const [typed, setTyped] = useState<{ draft: AirDraft; weather: Weather | null }>(() => ({
    draft: blankAirDraft(placeOf(latest)),
    weather: null,
  }));
  const [trackId, setTrackId] = useState(stored?.trackId ?? null);
  const earlier = hasNoReading(typed.draft) ? stored : null;

  function setDraft(draft: AirDraft) {
    const air = resolveAir(draft, timestamp());
    setTyped({ draft, weather: air.ok ? air.weather : null });
    if (air.ok) saveBoardAir(air.weather, trackId);
  }

  function setTrack(track: Track) {
    setTrackId(track.id);
    if (typed.weather) saveBoardAir(typed.weather, track.id);
  }

  return {
    draft: typed.draft,
    weather: typed.weather ?? earlier?.weather ?? null,
    trackId,
    setDraft,
    setTrack,
  };
}
