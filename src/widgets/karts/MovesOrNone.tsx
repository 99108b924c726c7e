import type { Move } from '../../core/answer/moves';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { Moves } from '../answer/Moves';

/** Whose answer would move, or that nobody's would. */
export function MovesOrNone({ moves }: { moves: readonly Move[] }) {
  const { t } = useTranslation();
  return moves.length > 0 ? <Moves moves={moves} /> : <Text testID="no-moves">{t('garage.noMoves')}</Text>;
}
