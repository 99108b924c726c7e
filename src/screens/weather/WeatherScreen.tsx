import { Fragment, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StationAir } from '../../core/airDraft/report';
import type { Observation } from '../../core/ports/stations';
import { isRealAir } from '../../core/records/reading';
import { inRange } from '../../core/units/quantities';
import {
  altitudeChoices,
  distanceKm,
  type FormPlace,
  NEARBY_KM,
  stationWeather,
} from '../../core/weather/stationWeather';
import { useTranslation } from '../../i18n/useTranslation';
import { services, timestamp } from '../../state/services';
import { acceptStationAir, useStationAir } from '../../state/stations/stationAir';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { SheetPage } from '../../widgets/Page';
import { RealReports } from './RealReports';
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
      {state !== 'none' && <Button label={t('air.sheet.retry')} onPress={onRetry} testID="retry-station" />}
    </Message>
  );
}

/** A report with anything against it can be accepted, but never by the main button. */
function Actions({ air, ready }: { air: StationAir | null; ready: boolean }) {
  const { t } = useTranslation();
  const sound = air?.weather.caveats.length === 0;
  return (
    <>
      {air && !ready && (
        <Text variant="smallStrong" tone="lean" centred testID="station-blocked">
          {t('air.where.first')}
        </Text>
      )}
      <Columns>
        {air && (
          <Button
            kind={sound ? 'primary' : 'secondary'}
            label={t(sound ? 'air.sheet.use' : 'air.sheet.useAnyway')}
            disabled={!ready}
            onPress={() => acceptStationAir(air)}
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
    </>
  );
}

function Sheet({ place }: { place: FormPlace }) {
  const { t } = useTranslation();
  const [search, searchAgain] = useNearestStations();
  const [picked, setPicked] = useState<Observation | null>(null);
  const [saidAltitudeM, setSaidAltitudeM] = useState<number | null>();

  function report() {
    if (search.state !== 'found') {
      return { air: null, ready: false, head: <NoReport state={search.state} onRetry={searchAgain} /> };
    }
    const { position, best, stations } = search;
    const station = stations.find((candidate) => candidate === picked) ?? best;
    const { choices, ask } = altitudeChoices(station, position, place);
    const usual = ask ? null : (choices[0]?.altitudeM ?? null);
    const open = ask || !place.fixed;
    const altitudeM = open && saidAltitudeM !== undefined ? saidAltitudeM : usual;
    const ready = altitudeM !== null && inRange('altitudeM', altitudeM);
    const weather = stationWeather(station, position, ready ? altitudeM : station.elevationM, timestamp());
    const altitude = (
      <TrackAltitude {...{ station, place, choices, ask }} value={altitudeM} onChange={setSaidAltitudeM} />
    );
    const head = (
      <>
        {ask && altitude}
        <StationWarnings
          station={station}
          weather={weather}
          nearerExists={distanceKm(best, position) <= NEARBY_KM}
        />
      </>
    );
    const body = (
      <Fragment key="report">
        <StationReport station={station} weather={weather} />
        {open && !ask && altitude}
        <OtherStations
          stations={stations.filter((other) => other !== station)}
          position={position}
          onPick={setPicked}
        />
      </Fragment>
    );
    return { air: { weather, elevationM: station.elevationM }, ready, head, body };
  }

  const { air, ready, head, body } = report();
  const located = search.state !== 'denied' && search.state !== 'unavailable';
  const unnamed = search.state === 'found' && search.best.siteName === search.best.id;
  const real = located && <RealReports key="real" unnamed={unnamed} onImported={searchAgain} />;
  return (
    <SheetPage
      title={t('air.nearestStation')}
      help="stations"
      footer={<Actions air={air} ready={ready} />}
      testID="weather-sheet"
    >
      {head}
      {air && isRealAir(air.weather) ? [body, real] : [real, body]}
    </SheetPage>
  );
}

export function WeatherScreen() {
  const [place] = useState(useStationAir.getState().request);
  // Opened by a reload or a link, the sheet has no form to give its air to.
  useEffect(() => {
    if (!place) services().navigator.back();
  }, [place]);
  return place && <Sheet place={place} />;
}
