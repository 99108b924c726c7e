import { useState } from 'react';
import { type Forecast, placeOf } from '../../core/plan/forecast';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { placeText } from '../../widgets/here/placeText';
import { QuantityField } from '../../widgets/QuantityField';
import { TrackDialog } from '../../widgets/tracks/TrackDialog';
import { TrackPicker } from '../../widgets/tracks/TrackPicker';
import { useFormat } from '../../widgets/useFormat';

type Props = { forecast: Forecast; onChange: (values: Partial<Forecast>) => void };

/** A track, or with none an altitude. A track that lacks an altitude is given one in its own form. */
export function PlanPlace({ forecast, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const place = placeOf(
    forecast,
    useStore((store) => store.tracks),
  );
  const { track, altitudeM } = place;
  const [open, setOpen] = useState<'picker' | 'track' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Panel rows>
        <Row
          icon="track"
          label={track ? placeText(place, format) : t('tracks.choose')}
          trailing={<Icon name="expand" />}
          onPress={() => setOpen('picker')}
          testID="plan-track"
        />
      </Panel>
      {!track && (
        <QuantityField
          field="altitudeM"
          value={altitudeM}
          onChange={(value) => onChange({ trackId: null, altitudeM: value })}
        />
      )}
      {track && altitudeM === null && (
        <Button
          label={t('today.howHigh', { name: track.name })}
          onPress={() => setOpen('track')}
          testID="ask-altitude"
        />
      )}
      {open === 'picker' && (
        <TrackPicker
          trackId={track?.id ?? null}
          onPick={({ id }) => onChange({ trackId: id, altitudeM: null })}
          onNone={() => onChange({ trackId: null })}
          onClose={close}
        />
      )}
      {open === 'track' && track && <TrackDialog track={track} onClose={close} />}
    </>
  );
}
