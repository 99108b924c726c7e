import type { Question } from '../../core/answer/answer';
import { todayOf } from '../../core/here/today';
import { timestamp } from '../services';
import type { Store } from '../store';

/** What Today is answering, or null while it has no air. */
export const todaysQuestion = ({ here, tracks }: Store): Question | null =>
  here.weather && todayOf(here, tracks, timestamp()).question;
