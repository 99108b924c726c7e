import type { Observation } from '../../core/ports/stations';
import { isSample, type MeasuredReading } from '../../core/records/reading';
import { STALE_AFTER_HOURS } from '../../core/weather/age';
import { isOtherHeight } from '../../core/weather/height';
import { NEARBY_KM } from '../../core/weather/stationWeather';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/Layout';
import { useFormat } from '../../widgets/useFormat';

type Props = {
  station: Observation;
  weather: MeasuredReading;
  /** The user has passed over a nearby station. */
  nearerExists: boolean;
};

/** Why a report should not be jetted from. */
export function StationWarnings({ station, weather, nearerExists }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceKm = weather.stationDistanceKm ?? 0;
  const warnings = (
    [
      distanceKm > NEARBY_KM && 'distant',
      isOtherHeight(station.elevationM, weather.altitudeM) && 'height',
      isSample(weather) && 'sample',
      weather.caveats.includes('stale') && 'stale',
    ] as const
  ).filter((warning) => warning !== false);
  if (warnings.length === 0) return null;
  const figures = {
    name: station.siteName,
    distance: format.quantity('distanceKm', distanceKm),
    limit: format.quantity('distanceKm', NEARBY_KM),
    height: format.quantity('altitudeM', Math.abs(station.elevationM - weather.altitudeM)),
    age: format.age(station.time, timestamp()),
    hours: STALE_AFTER_HOURS,
  };
  return (
    <Stack gap="s">
      {warnings.map((warning) => (
        <Banner
          key={warning}
          tone="caution"
          title={t(
            warning === 'distant' && nearerExists
              ? 'air.sheet.thisOneDistant'
              : `air.sheet.caveat.${warning}.title`,
          )}
          text={t(`air.sheet.caveat.${warning}.text`, figures)}
          testID={`station-${warning}`}
        />
      ))}
    </Stack>
  );
}
