import { useTranslation } from 'react-i18next';
import type { Recommendation } from '../../core/answer/answer';
import { Text } from '../../ui/Text';
import { Delta } from '../mixture/Delta';

/** How the fitted jet would run today. What the tuner felt on track outranks the comparison with the source. */
export function IfLeft({ tune, deltas, markedLean }: Recommendation['ifLeft']) {
  const { t } = useTranslation();
  return (
    <Text variant="small" testID="if-left">
      {t('advice.ifLeft', { jet: tune.mainJet })}{' '}
      {markedLean ? (
        <Text variant="smallStrong" tone="lean">
          {t('board.markedLean')}
        </Text>
      ) : (
        <Delta pct={deltas.high} variant="smallStrong" />
      )}
    </Text>
  );
}
