import { isLeaner, type Move } from '../../core/answer/moves';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { moveText } from './moveText';

/** Whose answer an action would move, for its question or preview. */
export function Moves({ moves }: { moves: readonly Move[] }) {
  const { t } = useTranslation();
  const linesOf = (some: readonly Move[]) => some.map((move) => `\n${moveText(move, t)}`).join('');
  const leaner = linesOf(moves.filter(isLeaner));
  const richer = linesOf(moves.filter((move) => !isLeaner(move)));
  return (
    <>
      {leaner !== '' && <Banner tone="caution" text={t('actions.leaner') + leaner} testID="gets-leaner" />}
      {richer !== '' && <Banner text={t('actions.richer') + richer} testID="gets-richer" />}
    </>
  );
}
