import type { Reading } from '../../core/records/reading';
import { aged } from '../../core/weather/age';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { useFormat } from '../useFormat';
import { airSummary } from './airText';

/** Offers the current reading, with its age. */
export function TodaysAir({ weather, onUse }: { weather: Reading; onUse: (weather: Reading) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!weather.observedAt) return null;
  const now = timestamp();
  return (
    <Panel rows>
      <Row
        icon="clock"
        label={t('air.earlier', { age: format.age(weather.observedAt, now) })}
        detail={airSummary(aged(weather, now), t, format)}
        trailing={null}
        onPress={() => onUse(aged(weather, timestamp()))}
        testID="use-earlier-air"
      />
    </Panel>
  );
}
