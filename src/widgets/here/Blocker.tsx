import { useTranslation } from 'react-i18next';
import { resolveAir } from '../../core/airDraft/resolve';
import { airPlaceOf, useFields } from '../../state/here/air';
import { useToday } from '../../state/here/today';
import { Text } from '../../ui/Text';
import { airBlocker } from '../air/airText';
import { useFormat } from '../useFormat';

/** Why there is no answer, for beside the button that waits for one. */
export function Blocker() {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, toConfirm, question } = useToday();
  const { draft, altitudeM } = useFields();
  if (question) return null;
  return (
    <Text variant="smallStrong" centred testID="air-blocker">
      {toConfirm
        ? t('today.confirmPlace')
        : airBlocker(resolveAir(draft, airPlaceOf({ ...place, altitudeM })), t, format)}
    </Text>
  );
}
