import { useTranslation } from 'react-i18next';
import type { Advice, Recommendation } from '../../core/answer/answer';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { carburetorName } from '../tune/names';

type Props = {
  recommendation: Recommendation | null;
  /** The answer for the same engine and air with the other carburetor. */
  withCarburetor: (evo: boolean) => Recommendation | null;
  onAccept: (advice: Advice) => void;
  disabled: boolean;
};

/** A Rotax baseline is accepted by naming the carburetor, since an Evo jet would seize the older one. */
export function AcceptButtons({ recommendation, withCarburetor, onAccept, disabled }: Props) {
  const { t } = useTranslation();
  if (!recommendation?.confirmCarburetor) {
    const advice = recommendation?.advice;
    return (
      <Button
        kind="primary"
        icon="check"
        label={advice ? t('advice.accept', { jet: advice.jetting.mainJet }) : t('common.save')}
        disabled={disabled || !advice}
        onPress={() => advice && onAccept(advice)}
        testID="confirm"
      />
    );
  }
  return (
    <>
      <Text variant="smallStrong" centred>
        {t('advice.nameCarburetor')}
      </Text>
      <Columns>
        {[true, false].map((evo) => {
          const advice = withCarburetor(evo)?.advice;
          return (
            <Button
              key={String(evo)}
              label={t('advice.carburetorJet', {
                carburetor: carburetorName(evo, t),
                jet: advice?.jetting.mainJet ?? '—',
              })}
              disabled={disabled || !advice}
              onPress={() => advice && onAccept(advice)}
              testID={`confirm-evo-${evo}`}
            />
          );
        })}
      </Columns>
    </>
  );
}
