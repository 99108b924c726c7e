import { resolveAir } from '../../core/airDraft/resolve';
import { airPlaceOf } from '../../core/here/changes';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { airBlocker } from '../air/airText';
import { useFormat } from '../useFormat';
import { useFields } from './useFields';

/** Why there is no answer, for beside the button that waits for one. */
export function Blocker() {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, toConfirm, question, draft, altitudeM } = useFields();
  if (question) return null;
  return (
    <Text variant="smallStrong" centred testID="air-blocker">
      {toConfirm
        ? t('today.confirmPlace')
        : airBlocker(resolveAir(draft, airPlaceOf({ ...place, altitudeM })), t, format)}
    </Text>
  );
}
