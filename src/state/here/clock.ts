import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { timestamp } from '../services';

const TICK_MS = 60_000;

/** The time. A screen may lie open all day, or in a pocket all week, so it is drawn again as time passes. */
export function useNow(): string {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return timestamp();
}
