import type { TFunction } from 'i18next';
import type { Move } from '../../core/answer/moves';
import { engineName } from '../tune/names';

/** "Senior 21: 130 → 125". Every notice, question and preview says a moved answer this way. */
export function moveText({ name, type, part, from, to }: Move, t: TFunction): string {
  return t(`actions.moved.${part}`, { name: name || engineName(type, t), from, to });
}
