import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AIR_MODES, type AirDraft, airDraftFrom, withMetar, withMode } from '../../core/airDraft/draft';
import { aged } from '../../core/weather/age';
import { type Metar, metarTime } from '../../core/weather/metar';
import { services, timestamp } from '../../state/services';
import { askForStationAir, watchStationAir } from '../../state/stations/stationAir';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Columns, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { ImportObservations } from './ImportObservations';
import { MetarBox } from './MetarBox';

function useConnected(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => services().network.watch(setConnected), []);
  return connected;
}

/** Every way to fill the form other than its usual three numbers. */
export function AirSources({ draft, onChange }: { draft: AirDraft; onChange: (draft: AirDraft) => void }) {
  const { t } = useTranslation();
  const formId = useId();
  const connected = useConnected();
  const [open, setOpen] = useState<'ways' | 'metar' | null>(null);

  useEffect(() =>
    watchStationAir(formId, (weather) => {
      setOpen(null);
      onChange(airDraftFrom(weather, draft));
    }),
  );

  function fill(next: AirDraft) {
    setOpen(null);
    onChange(next);
  }

  function takeMetar(metar: Metar) {
    const now = timestamp();
    fill(withMetar(draft, metar, aged({ observedAt: metarTime(metar.issued, now), caveats: [] }, now)));
  }

  const openStations = () => askForStationAir({ formId, altitudeM: draft.values.altitudeM });
  return (
    <Stack gap="s">
      <Columns>
        <Button
          compact
          icon={connected ? 'location' : 'offline'}
          label={t(connected ? 'air.nearestStation' : 'air.noConnection')}
          disabled={!connected}
          onPress={openStations}
          testID="nearest-station"
        />
        <Button
          compact
          icon={open ? 'collapse' : 'expand'}
          label={t('air.otherWays')}
          onPress={() => setOpen(open ? null : 'ways')}
          testID="other-ways"
        />
      </Columns>
      {open === 'ways' && (
        <Panel>
          <Choice
            compact
            perLine={2}
            label={t('air.meterShows')}
            options={AIR_MODES.map((mode) => ({ value: mode, label: t(`terms.field.${mode}`) }))}
            value={draft.mode}
            onChange={(mode) => fill(withMode(draft, mode))}
            testID="airMode"
          />
          <Button
            compact
            icon="paste"
            label={t('air.metar.paste')}
            onPress={() => setOpen('metar')}
            testID="paste-metar"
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
