import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { airSummary } from '../air/airText';
import { useFormat } from '../useFormat';
import type { DraftForm } from './useSetupDraft';

/** What a form's advice is for, in one line above it. */
export function PlaceAndAir({ form: { trackName, weather } }: { form: DraftForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = [trackName, weather && airSummary(weather, t, format, true)].filter(Boolean).join(' · ');
  return (
    <Text variant="small" tone="quiet" testID="advice-air">
      {words || t('adapt.noAir')}
    </Text>
  );
}
