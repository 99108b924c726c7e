import type { Question } from '../../core/answer/answer';
import type { Store } from '../store';

/** What Today is answering, or null while it has no air. */
export const todaysQuestion = ({ here }: Store): Question | null => here.weather && { weather: here.weather };
