import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import {
  type AirDraft,
  blankAirDraft,
  hasNoReading,
  isNewReading,
  placeOfReading,
} from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import { isExample } from '../../core/records/exampleId';
import type { Track } from '../../core/records/track';
import { isSample, type Weather } from '../../core/records/weather';
import { aged } from '../../core/weather/age';
import { saveBoardAir } from '../../state/karts';
import { timestamp } from '../../state/services';
import { type Store, useStore } from '../../state/store';
import { subjectsOf } from './useEntries';

const CLOCK_TICK_MS = 60_000;
const DAY_MS = 24 * 3_600_000;

const isOverADayOld = (instant: string) => Date.parse(timestamp()) - Date.parse(instant) >= DAY_MS;

/** The board may lie open all day, or in a pocket all week, so it is drawn again as time passes. */
function useClock() {
  const [, setTick] = useState(0);
  useEffect(() => {
    const tick = () => setTick((count) => count + 1);
    const timer = setInterval(tick, CLOCK_TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
}

function useAged(weather: Weather | null): Weather | null {
  const turned = weather !== null && aged(weather, timestamp()) !== weather;
  return useMemo(() => (turned ? aged(weather, timestamp()) : weather), [weather, turned]);
}

/** Made-up air is kept only for made-up karts. */
function storedAir(store: Store) {
  const { boardAir } = store;
  return boardAir && isSample(boardAir.weather) && !subjectsOf(store).every(isExample) ? null : boardAir;
}

/** `at` is when the figures were read, which choosing a track or an altitude does not change. */
type Typed = { draft: AirDraft; weather: Weather | null; at: string };

/** Where the board was used in the last day, whatever setups have been typed in since, or else the last place known. */
function blankForm(): Typed {
  const { boardAir, latestAir } = useStore.getState();
  const here = boardAir && !isOverADayOld(boardAir.at) && placeOfReading(boardAir.weather, true);
  const draft = blankAirDraft(here || placeOfReading(latestAir?.weather, false));
  return { draft, weather: null, at: timestamp() };
}

/** The board's last reading holds until a new one is begun; a half-typed one gives no answers. */
export function useBoardAir() {
  useClock();
  const stored = useStore(storedAir);
  const [typed, setTyped] = useState(blankForm);
  const [trackId, setTrackId] = useState(stored?.trackId ?? null);
  if (isOverADayOld(typed.at)) setTyped(blankForm());
  const earlier = hasNoReading(typed.draft) ? stored : null;

  function setDraft(draft: AirDraft) {
    if (isOverADayOld(typed.at)) return setTyped(blankForm());
    const at = isNewReading(typed.draft, draft) ? timestamp() : typed.at;
    const air = resolveAir(draft, at);
    setTyped({ draft, weather: air.ok ? air.weather : null, at });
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
