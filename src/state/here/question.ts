import type { Question } from '../../core/answer/answer';
import { todayOf } from '../../core/here/today';
import { timestamp } from '../services';
import type { Store } from '../store';
import { shownHere } from './shown';

/** What Today is answering, or null while it has no air. */
export function todaysQuestion(store: Store): Question | null {
  const { here } = shownHere(store);
  return here.weather && todayOf(here, store.tracks, timestamp()).question;
}
