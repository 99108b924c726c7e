import { useTranslation } from 'react-i18next';
import type { Reading } from '../../core/records/reading';
import type { Track } from '../../core/records/track';
import { aged } from '../../core/weather/age';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { useFormat } from '../useFormat';
import { airSummary } from './airText';

/** Offers the track's last reading or, with no track, the latest anywhere. */
export function EarlierAir({
  track,
  onUse,
}: {
  track: Track | undefined;
  onUse: (weather: Reading) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = useStore((state) => state.latestAir);
  const earlier = track ? track.lastWeather : latest && { ...latest.weather, observedAt: latest.at };
  if (!earlier?.observedAt) return null;
  const now = timestamp();
  return (
    <Panel rows>
      <Row
        icon="clock"
        label={t('air.earlier', { age: format.age(earlier.observedAt, now) })}
        detail={airSummary(aged(earlier, now), t, format)}
        trailing={null}
        onPress={() => onUse(aged(earlier, timestamp()))}
        testID="use-earlier-air"
      />
    </Panel>
  );
}
