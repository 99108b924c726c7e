import { useTranslation } from 'react-i18next';
import type { Reading } from '../../core/records/reading';
import { STALE_AFTER_HOURS } from '../../core/weather/age';
import { NEARBY_KM } from '../../core/weather/stationWeather';
import { timestamp } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/Layout';
import { useFormat } from '../../widgets/useFormat';

const ORDER = ['distant', 'sample', 'stale'] as const;

/** Why a report should not be jetted from. `nearerExists` when the user has passed over a nearby station. */
export function StationWarnings({ weather, nearerExists }: { weather: Reading; nearerExists: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const caveats = ORDER.filter((caveat) => weather.caveats.includes(caveat));
  if (caveats.length === 0) return null;
  const figures = {
    name: weather.stationName ?? '',
    distance: format.quantity('distanceKm', weather.stationDistanceKm ?? 0),
    limit: format.quantity('distanceKm', NEARBY_KM),
    age: format.age(weather.observedAt ?? timestamp(), timestamp()),
    hours: STALE_AFTER_HOURS,
  };
  return (
    <Stack gap="s">
      {caveats.map((caveat) => (
        <Banner
          key={caveat}
          tone="caution"
          title={t(
            caveat === 'distant' && nearerExists
              ? 'air.sheet.thisOneDistant'
              : `air.sheet.caveat.${caveat}.title`,
          )}
          text={t(`air.sheet.caveat.${caveat}.text`, figures)}
          testID={`station-${caveat}`}
        />
      ))}
    </Stack>
  );
}
