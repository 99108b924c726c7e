import { useState } from 'react';
import { type AirDraft, altitudeOf, isDensityField } from '../../core/airDraft/draft';
import { withAltitude } from '../../core/airDraft/edit';
import type { Track } from '../../core/records/track';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { QuantityField } from '../QuantityField';
import { TrackPicker } from '../tracks/TrackPicker';
import { useFormat } from '../useFormat';
import type { AirProps } from './airInput';

type Props = AirProps & { onPlace?: (track: Track | null, draft: AirDraft) => void; showMissing?: boolean };

/** Where the air is. A track's altitude cannot be changed here: new air at any other leaves the track. */
export function PlaceFields({ draft, place, onChange, onPlace, showMissing }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const own = place?.altitudeM ?? null;
  const altitudeM = altitudeOf(draft, place);
  const height = (metres: number) => format.quantity('altitudeM', metres);
  const words = [place?.name, own !== null && height(own)].filter(Boolean).join(', ');
  const matters = !isDensityField(draft.mode);

  function pick(track: Track | null) {
    setPicking(false);
    onPlace?.(track, draft);
  }

  function typeAltitude(value: number | null) {
    if (own === null || draft.recorded) onChange(withAltitude(draft, place, value));
    else if (value !== own) onPlace?.(null, withAltitude(draft, null, value));
  }

  return (
    <>
      {matters && (own === null || onPlace) && (
        <QuantityField
          field="altitudeM"
          label={place?.id && own === null ? t('air.place.altitudeOf', { name: words }) : undefined}
          value={altitudeM}
          onChange={typeAltitude}
          start={0}
          required={showMissing}
          error={
            altitudeM === null && draft.entries.temperatureC.origin === 'station'
              ? t('air.metar.lacks.altitudeM')
              : undefined
          }
        />
      )}
      {onPlace ? (
        <Button
          compact
          icon="track"
          label={words || t('air.pickTrack')}
          onPress={() => setPicking(true)}
          testID="pick-track"
        />
      ) : (
        own !== null && (
          <Text variant="strong" testID="air-place">
            {words}
          </Text>
        )
      )}
      {matters &&
        own !== null &&
        altitudeM !== null &&
        inRange('altitudeM', altitudeM) &&
        height(altitudeM) !== height(own) && (
          <Banner
            tone="caution"
            text={t('air.place.recorded', { recorded: height(altitudeM), place: words })}
            testID="recorded-altitude"
          >
            <Button
              compact
              label={t('input.offerSame', { value: height(own) })}
              onPress={() => onChange(withAltitude(draft, place, own))}
              testID="use-track-altitude"
            />
          </Banner>
        )}
      {picking && (
        <TrackPicker
          trackId={place?.id ?? null}
          onPick={pick}
          onNone={() => pick(null)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
