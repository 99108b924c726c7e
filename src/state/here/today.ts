import { useSyncExternalStore } from 'react';
import type { Today } from '../../core/here/today';
import { useStore } from '../store';
import { useNow } from './clock';
import { currentToday } from './current';
import { useShown } from './shown';

function subscribe(listener: () => void) {
  const stops = [useStore.subscribe(listener), useShown.subscribe(listener)];
  return () => {
    for (const stop of stops) stop();
  };
}

export function useToday(): Today {
  useNow();
  return useSyncExternalStore(subscribe, currentToday);
}

export { currentToday };
