import { useEffect, useMemo, useState } from 'react';
import { type AirDraft, blankAirDraft, hasNoReading, placeOfReading } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import type { Track } from '../../core/records/track';
import type { Weather } from '../../core/records/weather';
import { aged } from '../../core/weather/age';
import { saveBoardAir } from '../../state/karts';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';

const CLOCK_TICK_MS = 60_000;

/** The board may lie open all day, so its reading is marked as old when it becomes so. */
function useAged(weather: Weather | null): Weather | null {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const turned = weather !== null && aged(weather, timestamp()) !== weather;
  return useMemo(() => (turned ? aged(weather, timestamp()) : weather), [weather, turned]);
}

const DAY_MS = 24 * 3_600_000;

/** Where the board was used in the last day, whatever setups have been typed in since, or else the last place known. */
function startingPlace() {
  const { boardAir, latestAir } = useStore.getState();
  const here = boardAir && Date.parse(timestamp()) - Date.parse(boardAir.at) < DAY_MS;
  return (here && placeOfReading(boardAir.weather, true)) || placeOfReading(latestAir?.weather, false);
}

/** The board's last reading holds until a new one is begun; a half-typed one gives no answers. */
export function useBoardAir() {
  const stored = useStore((state) => state.boardAir);
  const [typed, setTyped] = useState<{ draft: AirDraft; weather: Weather | null }>(() => ({
    draft: blankAirDraft(startingPlace()),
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
    weather: useAged(typed.weather ?? earlier?.weather ?? null),
    trackId,
    setDraft,
    setTrack,
  };
}
