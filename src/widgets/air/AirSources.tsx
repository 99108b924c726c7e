import { type ReactNode, useEffect, useId, useState } from 'react';
import { AIR_MODES, type AirDraft, altitudeOf } from '../../core/airDraft/draft';
import { withAltitude, withMode } from '../../core/airDraft/edit';
import { type StationAir, withMetar, withStation } from '../../core/airDraft/report';
import type { Metar } from '../../core/weather/metar';
import { useTranslation } from '../../i18n/useTranslation';
import { services, timestamp } from '../../state/services';
import { askForStationAir, stationByCode, watchStationAir } from '../../state/stations/stationAir';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Columns, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import type { AirProps, OnElsewhere } from './airInput';
import { ImportObservations } from './ImportObservations';
import { MetarBox } from './MetarBox';

function useConnected(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => services().network.watch(setConnected), []);
  return connected;
}

type Props = AirProps & {
  onElsewhere?: OnElsewhere;
  /** Controls that take the station button's place, which then joins the other ways. */
  lead?: ReactNode[];
  /** Also offers those that give only today's air. */
  instruments?: boolean;
};

/** Every way to fill the form other than its usual three numbers. */
export function AirSources({ draft, place, onChange, onElsewhere, lead, instruments }: Props) {
  const { t } = useTranslation();
  const formId = useId();
  const connected = useConnected();
  const [open, setOpen] = useState<'ways' | 'metar' | null>(null);
  const fixed = place?.altitudeM != null;

  function fill(next: AirDraft) {
    setOpen(null);
    onChange(next);
  }

  function takeStation(air: StationAir) {
    const { altitudeM } = air.weather;
    const next = withStation(draft, air);
    if (!fixed) return fill(withAltitude(next, place, altitudeM));
    if (altitudeM === place.altitudeM) return fill(next);
    setOpen(null);
    onElsewhere?.(altitudeM, next);
  }
  useEffect(() => watchStationAir(formId, takeStation));

  const takeMetar = async (metar: Metar) =>
    fill(withMetar(draft, metar, await stationByCode(metar.station), timestamp()));

  const openStations = () =>
    askForStationAir({
      formId,
      name: place?.name ?? null,
      altitudeM: place?.altitudeM ?? altitudeOf(draft, place),
      fixed,
      canLeave: !fixed || onElsewhere !== undefined,
    });

  const leaveFor = (route: 'sensor' | 'importMeter') => () => {
    setOpen(null);
    services().navigator.open(route, {});
  };

  const station = (
    <Button
      compact
      icon={connected ? 'location' : 'offline'}
      label={t(connected ? 'air.nearestStation' : 'air.noConnection')}
      disabled={!connected}
      onPress={openStations}
      testID="nearest-station"
    />
  );
  return (
    <Stack gap="s">
      <Columns minWidth={lead ? 90 : undefined}>
        {lead ?? station}
        <Button
          compact
          icon={lead ? undefined : open ? 'collapse' : 'expand'}
          label={t('air.otherWays')}
          onPress={() => setOpen(open ? null : 'ways')}
          testID="other-ways"
        />
      </Columns>
      {open === 'ways' && (
        <Panel>
          {lead && station}
          {instruments && (
            <>
              <Button
                compact
                icon="sensor"
                label={t('sensor.add')}
                onPress={leaveFor('sensor')}
                testID="add-sensor"
              />
              <Button
                compact
                icon="upload"
                label={t('meter.import')}
                onPress={leaveFor('importMeter')}
                testID="import-meter"
              />
            </>
          )}
          <Button
            compact
            icon="paste"
            label={t('air.metar.paste')}
            onPress={() => setOpen('metar')}
            testID="paste-metar"
          />
          <Choice
            compact
            perLine={2}
            label={t('air.meterShows')}
            options={AIR_MODES.map((mode) => ({ value: mode, label: t(`terms.field.${mode}`) }))}
            value={draft.mode}
            onChange={(mode) => fill(withMode(draft, mode))}
            testID="airMode"
          />
          <ImportObservations onImported={openStations} testID="import-observations" />
        </Panel>
      )}
      {open === 'metar' && (
        <Panel>
          <MetarBox onRead={takeMetar} />
        </Panel>
      )}
    </Stack>
  );
}
