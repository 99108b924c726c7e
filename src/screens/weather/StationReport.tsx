import { useTranslation } from 'react-i18next';
import type { Position } from '../../core/ports/device';
import type { Observation } from '../../core/ports/stations';
import type { Reading } from '../../core/records/reading';
import { pressureOf } from '../../core/weather/observation';
import { type altitudeChoices, distanceKm } from '../../core/weather/stationWeather';
import { timestamp } from '../../state/services';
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

type AltitudeProps = {
  station: Observation;
  choices: ReturnType<typeof altitudeChoices>;
  value: number | null;
  onChange: (altitudeM: number | null) => void;
};

export function TrackAltitude({ station, choices, value, onChange }: AltitudeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const selected = choices.find(({ altitudeM }) => altitudeM === value);
  return (
    <Stack gap="s">
      <QuantityField
        required
        field="altitudeM"
        label={t('air.sheet.trackAltitude')}
        hint={t(`air.sheet.altitudeHint.${pressureOf(station).pressureKind}`)}
        value={value}
        onChange={onChange}
        testID="station-altitudeM"
      />
      <Inline wrap role="radiogroup" aria-label={t('air.sheet.trackAltitude')}>
        {choices.map((choice) => (
          <Chip
            key={choice.source}
            compact
            role="radio"
            label={t(`air.sheet.altitudeFrom.${choice.source}`, {
              altitude: format.quantity('altitudeM', choice.altitudeM),
            })}
            selected={choice === selected}
            onPress={() => onChange(choice.altitudeM)}
            testID={`altitude-from-${choice.source}`}
          />
        ))}
      </Inline>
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
