import type { Reading } from '../../core/records/reading';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { airSummary } from './airText';

export function AirSummary({ weather }: { weather: Reading }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone={weather.caveats.length > 0 ? 'caution' : 'quiet'} testID="air-summary">
      {airSummary(weather, t, useFormat())}
    </Text>
  );
}
