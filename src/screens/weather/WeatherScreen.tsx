import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Observation } from '../../core/ports/stations';
import type { Reading } from '../../core/records/reading';
import { inRange } from '../../core/units/quantities';
import { altitudeChoices, distanceKm, NEARBY_KM, stationWeather } from '../../core/weather/stationWeather';
import { services, timestamp } from '../../state/services';
import { acceptStationAir, useStationAir } from '../../state/stations/stationAir';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { useColours } from '../../ui/theme';
import { ImportObservations } from '../../widgets/air/ImportObservations';
import { SheetPage } from '../../widgets/Page';
import { OtherStations, StationReport, TrackAltitude } from './StationReport';
import { StationWarnings } from './StationWarnings';
import { type Search, useNearestStations } from './useNearestStations';

function NoReport({ state, onRetry }: { state: Exclude<Search['state'], 'found'>; onRetry: () => void }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { openSettings } = services().location;
  if (state === 'locating') {
    return (
      <Message title={t('air.sheet.locating')} testID="station-locating">
        <ActivityIndicator size="large" color={colours.ink} aria-label={t('air.sheet.locating')} />
      </Message>
    );
  }
  return (
    <Message
      icon={state === 'noData' ? 'warning' : 'location'}
      title={t(`air.sheet.${state}.title`)}
      text={t(`air.sheet.${state}.text`)}
      testID={`station-${state}`}
    >
      {state === 'denied' && openSettings && (
        <Button
          icon="settings"
          label={t('air.sheet.openSettings')}
          onPress={openSettings}
          testID="open-settings"
        />
      )}
      <Button label={t('air.sheet.retry')} onPress={onRetry} testID="retry-station" />
    </Message>
  );
}

/** A report with anything against it can be accepted, but never by the main button. */
function Actions({ weather, disabled }: { weather: Reading | null; disabled: boolean }) {
  const { t } = useTranslation();
  const sound = weather?.caveats.length === 0;
  return (
    <Columns>
      {weather && (
        <Button
          kind={sound ? 'primary' : 'secondary'}
          label={t(sound ? 'air.sheet.use' : 'air.sheet.useAnyway')}
          disabled={disabled}
          onPress={() => acceptStationAir(weather)}
          testID={sound ? 'use-station' : 'use-station-anyway'}
        />
      )}
      {!sound && (
        <Button
          kind="primary"
          label={t('air.sheet.typeInstead')}
          onPress={() => services().navigator.back()}
          testID="type-instead"
        />
      )}
    </Columns>
  );
}

export function WeatherScreen() {
  const { t } = useTranslation();
  const [search, searchAgain] = useNearestStations();
  const [formAltitudeM] = useState(() => useStationAir.getState().request?.altitudeM ?? null);
  const [picked, setPicked] = useState<Observation | null>(null);
  const [typedAltitudeM, setTypedAltitudeM] = useState<number | null>();

  function report() {
    if (search.state !== 'found') {
      return { weather: null, ready: false, body: <NoReport state={search.state} onRetry={searchAgain} /> };
    }
    const { position, nearest } = search;
    const stations = [nearest, ...search.alternatives];
    const station = stations.find((candidate) => candidate === picked) ?? nearest;
    const choices = altitudeChoices(station, position, formAltitudeM);
    const altitudeM = typedAltitudeM === undefined ? (choices[0]?.altitudeM ?? null) : typedAltitudeM;
    const ready = altitudeM !== null && inRange('altitudeM', altitudeM);
    const weather = stationWeather(station, position, ready ? altitudeM : station.elevationM, timestamp());
    const body = (
      <>
        <StationWarnings weather={weather} nearerExists={distanceKm(nearest, position) <= NEARBY_KM} />
        <StationReport station={station} weather={weather} />
        <TrackAltitude station={station} choices={choices} value={altitudeM} onChange={setTypedAltitudeM} />
        <OtherStations
          stations={stations.filter((other) => other !== station)}
          position={position}
          onPick={setPicked}
        />
      </>
    );
    return { weather, ready, body };
  }

  const { weather, ready, body } = report();
  return (
    <SheetPage
      title={t('air.nearestStation')}
      help="stations"
      footer={<Actions weather={weather} disabled={!ready} />}
      testID="weather-sheet"
    >
      {body}
      {search.state !== 'denied' && (
        <ImportObservations onImported={searchAgain} testID="sheet-import-observations" />
      )}
    </SheetPage>
  );
}
