import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../core/records/track';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Menu } from '../Menu';
import { useFormat } from '../useFormat';

/** Draws nothing until there is a track to choose. */
export function TrackButton({ track, onPick }: { track: Track | undefined; onPick: (track: Track) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tracks = useStore((state) => state.tracks);
  const [open, setOpen] = useState(false);
  if (tracks.length === 0) return null;
  return (
    <>
      <Button
        compact
        icon="track"
        label={track ? t('air.atTrack', { name: track.name }) : t('air.pickTrack')}
        onPress={() => setOpen(true)}
        testID="pick-track"
      />
      {open && (
        <Menu
          title={t('air.pickTrack')}
          onClose={() => setOpen(false)}
          items={tracks.map((option) => ({
            label: option.name,
            detail: option.altitudeM === null ? undefined : format.quantity('altitudeM', option.altitudeM),
            icon: option.id === track?.id ? 'check' : 'track',
            testID: `track-${option.id}`,
            onPress: () => onPick(option),
          }))}
        />
      )}
    </>
  );
}
