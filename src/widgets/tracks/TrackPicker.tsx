import { useState } from 'react';
import type { Track } from '../../core/records/track';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Dialog } from '../Page';
import { useFormat } from '../useFormat';
import { TrackDialog } from './TrackDialog';
import { altitudeText } from './trackText';

type Props = {
  trackId: string | null;
  onPick: (track: Track) => void;
  /** Offers a place that is no track. */
  onNone?: () => void;
  onClose: () => void;
};

/** Chooses a track. One that is added here is chosen too. */
export function TrackPicker({ trackId, onPick, onNone, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const tracks = useStore((store) => store.tracks);
  const [editing, setEditing] = useState<Track | 'new' | null>(null);

  function pick(track: Track | null) {
    onClose();
    if (track) onPick(track);
    else onNone?.();
  }

  if (editing === 'new') return <TrackDialog onSaved={pick} onClose={() => setEditing(null)} />;
  if (editing) return <TrackDialog track={editing} onSaved={onClose} onClose={() => setEditing(null)} />;
  return (
    <Dialog
      title={t('tracks.choose')}
      onClose={onClose}
      testID="track-picker"
      footer={
        <Button icon="add" label={t('tracks.add')} onPress={() => setEditing('new')} testID="add-track" />
      }
    >
      <Panel rows>
        {tracks.map((track) => (
          <Inline key={track.id} gap="none">
            <Stack grow>
              <Row
                icon={track.id === trackId ? 'check' : 'track'}
                label={track.name}
                detail={altitudeText(track, format, t)}
                trailing={null}
                onPress={() => pick(track)}
                testID={`track-${track.id}`}
              />
            </Stack>
            <IconButton
              icon="edit"
              label={t('tracks.edit', { name: track.name })}
              onPress={() => setEditing(track)}
              testID="edit-track"
            />
          </Inline>
        ))}
        {onNone && (
          <Row
            icon="location"
            label={t('tracks.none')}
            detail={t('tracks.noneDetail')}
            trailing={null}
            onPress={() => pick(null)}
            testID="no-track"
          />
        )}
      </Panel>
    </Dialog>
  );
}
