import { replaceEqualDeep } from '@tanstack/react-query';
import { type Today, todayOf } from '../../core/here/today';
import { timestamp } from '../services';
import { useStore } from '../store';
import { useNow } from './clock';

let last: Today | undefined;

/** For code outside React. Whatever has not changed keeps its identity, so it can key a memo. */
export function currentToday(now = timestamp()): Today {
  const { here, tracks } = useStore.getState();
  last = replaceEqualDeep(last, todayOf(here, tracks, now));
  return last;
}

export function useToday(): Today {
  const now = useNow();
  return useStore(() => currentToday(now));
}
