import type { Position } from '../../core/ports/device';
import type { Observation } from '../../core/ports/stations';
import type { Reading } from '../../core/records/reading';
import { pressureOf } from '../../core/weather/observation';
import { type altitudeChoices, distanceKm, type FormPlace } from '../../core/weather/stationWeather';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { AirFacts } from '../../widgets/air/AirValues';
import { QuantityField } from '../../widgets/QuantityField';
import { useFormat } from '../../widgets/useFormat';

export function StationReport({ station, weather }: { station: Observation; weather: Reading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = weather.observedAt ?? station.time;
  return (
    <Panel>
      <Stack gap="none">
        <Text variant="heading" role="heading" aria-level={2} testID="station-name">
          {station.siteName}
        </Text>
        <Text variant="small" tone="quiet" testID="station-place">
          {t('air.sheet.station', {
            distance: format.quantity('distanceKm', weather.stationDistanceKm ?? 0),
            elevation: format.quantity('altitudeM', station.elevationM),
          })}
        </Text>
        <Text variant="small" tone="quiet" testID="station-age">
          {t('air.sheet.reported', { age: format.age(time, timestamp()), time: format.dateTime(time) })}
        </Text>
      </Stack>
      <AirFacts weather={weather} />
    </Panel>
  );
}

type AltitudeProps = ReturnType<typeof altitudeChoices> & {
  station: Observation;
  place: FormPlace;
  value: number | null;
  onChange: (altitudeM: number | null) => void;
};

/** The altitude that the report is carried to. Where the user may not be at the form's place, a question. */
export function TrackAltitude({ station, place, choices, ask, value, onChange }: AltitudeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const height = (metres: number) => format.quantity('altitudeM', metres);
  const selected = choices.find(({ altitudeM }) => altitudeM === value);
  const chips = (
    <Inline wrap role="radiogroup" aria-label={t('air.sheet.trackAltitude')}>
      {choices.map((choice) => (
        <Chip
          key={choice.source}
          compact
          grow={ask}
          role="radio"
          label={
            choice.source === 'form' && place.name
              ? `${place.name}, ${height(choice.altitudeM)}`
              : t(`air.sheet.altitudeFrom.${choice.source}`, { altitude: height(choice.altitudeM) })
          }
          selected={choice === selected}
          onPress={() => onChange(choice.altitudeM)}
          testID={`altitude-from-${choice.source}`}
        />
      ))}
    </Inline>
  );
  return (
    <Stack gap="s">
      {ask && (
        <Banner
          tone="caution"
          title={t('air.where.title')}
          text={t('air.where.sheet')}
          testID="where-are-you"
        >
          {chips}
        </Banner>
      )}
      {place.canLeave && (
        <QuantityField
          required={!ask}
          field="altitudeM"
          label={t('air.sheet.trackAltitude')}
          hint={t(`air.sheet.altitudeHint.${pressureOf(station).pressureKind}`)}
          value={value}
          onChange={onChange}
          testID="station-altitudeM"
        />
      )}
      {!ask && chips}
    </Stack>
  );
}

type OthersProps = { stations: Observation[]; position: Position; onPick: (station: Observation) => void };

export function OtherStations({ stations, position, onPick }: OthersProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (stations.length === 0) return null;
  return (
    <Panel rows label={t('air.sheet.otherStations')}>
      {stations.map((station) => (
        <Row
          key={`${station.siteName} ${station.lat} ${station.lon}`}
          label={station.siteName}
          detail={t('air.sheet.otherStation', {
            distance: format.quantity('distanceKm', distanceKm(station, position)),
            age: format.age(station.time, timestamp()),
          })}
          onPress={() => onPick(station)}
          testID="other-station"
        />
      ))}
    </Panel>
  );
}
