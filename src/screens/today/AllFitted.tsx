import { useTranslation } from 'react-i18next';
import { recordFitted } from '../../state/karts/karts';
import { Button } from '../../ui/Button';
import type { Entry } from './useEntries';

/** A baseline is first fitted on the kart's own card, by naming its carburetor. */
const needsItsCard = ({ recommendation, knowsFitted }: Entry) =>
  recommendation.confirmCarburetor && !knowsFitted;

export function AllFitted({ entries }: { entries: readonly Entry[] }) {
  const { t } = useTranslation();
  const leftOut = entries.filter((entry) => needsItsCard(entry) || !entry.recommendation.advice);
  const fits = entries.flatMap((entry) => (entry.fit && !leftOut.includes(entry) ? entry.fit : []));
  const names = leftOut.map(({ name }) => name).join(', ');
  return (
    <Button
      kind="primary"
      icon="check"
      label={t('board.allFitted')}
      disabled={fits.length === 0}
      onPress={() =>
        recordFitted(fits, { text: names ? t('board.fittedExcept', { names }) : t('board.fittedNoted') })
      }
      testID="fitted-all"
    />
  );
}
