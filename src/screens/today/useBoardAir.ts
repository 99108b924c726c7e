import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import {
  AIR_MODE_FIELDS,
  type AirDraft,
  blankAirDraft,
  hasNoReading,
  isNewReading,
  placeOfReading,
} from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import { isExample } from '../../core/records/exampleId';
import { isSample, type Reading } from '../../core/records/reading';
import type { Track } from '../../core/records/track';
import { aged } from '../../core/weather/age';
import { boardAirSaver } from '../../state/here/boardAir';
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

function useAged(weather: Reading | null): Reading | null {
  const turned = weather !== null && aged(weather, timestamp()) !== weather;
  return useMemo(() => (turned ? aged(weather, timestamp()) : weather), [weather, turned]);
}

/** Made-up air is kept only for made-up karts. */
function storedAir(store: Store) {
  const { boardAir } = store;
  return boardAir && isSample(boardAir.weather) && !subjectsOf(store).every(isExample) ? null : boardAir;
}

/** An edit `amends` the last when it goes on with the same number. */
type Edit = { fields: string; atMs: number; amends: boolean };

const SAME_NUMBER_MS = 30_000;

function editOf({ draft: before, edit: last }: Typed, { mode, values }: AirDraft): Edit {
  const fields = AIR_MODE_FIELDS[mode]
    .filter((field) => !Object.is(values[field], before.values[field]))
    .join();
  const atMs = Date.parse(timestamp());
  return { fields, atMs, amends: last?.fields === fields && atMs - last.atMs < SAME_NUMBER_MS };
}

/** `at` is when the figures were read, which choosing a track or an altitude does not change. */
type Typed = { draft: AirDraft; weather: Reading | null; at: string; edit?: Edit };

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

  // Choosing a track changes the altitude too, and the two are saved together.
  const [save] = useState(boardAirSaver);
  useEffect(() => {
    if (typed.edit) save(typed.weather, trackId, typed.edit.amends);
  }, [save, typed, trackId]);

  function setDraft(draft: AirDraft) {
    if (isOverADayOld(typed.at)) return setTyped(blankForm());
    // A key such as the decimal mark changes no value, and must not end the number.
    if (replaceEqualDeep(typed.draft, draft) === typed.draft) return;
    const at = isNewReading(typed.draft, draft) ? timestamp() : typed.at;
    const air = resolveAir(draft, at);
    setTyped({ draft, weather: air.ok ? air.weather : null, at, edit: editOf(typed, draft) });
  }

  return {
    draft: typed.draft,
    weather: useAged(typed.weather ?? earlier?.weather ?? null),
    trackId,
    setDraft,
    setTrack: (track: Track) => setTrackId(track.id),
  };
}
