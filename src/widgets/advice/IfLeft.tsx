import type { Outcome } from '../../core/answer/answer';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { Delta } from '../mixture/Delta';

/** How a jet would run if it stayed in. What the tuner felt on track outranks the sum. */
export function IfLeft({ tune, deltas, markedLean }: Outcome) {
  const { t } = useTranslation();
  return (
    <Text variant="small" testID="if-left">
      {t('advice.ifLeft', { jet: tune.mainJet })}{' '}
      {markedLean ? (
        <Text variant="smallStrong" tone="lean">
          {t('mixture.ranLean')}
        </Text>
      ) : (
        <Delta pct={deltas.high} mainJet={tune.mainJet} variant="smallStrong" />
      )}
    </Text>
  );
}
