import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../core/records/ranges';
import type { Track } from '../../core/records/track';
import { useStore } from '../../state/store';
import { deleteTrack, renameTrack } from '../../state/tracks/tracks';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { EditButtons } from '../../widgets/EditButtons';
import { Dialog, Page } from '../../widgets/Page';
import { useFormat } from '../../widgets/useFormat';

function TrackDialog({ track, onClose }: { track: Track; onClose: () => void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(track.name);
  const closeAfter = async (saving: Promise<boolean>) => (await saving) && onClose();
  return (
    <Dialog
      title={track.name}
      onClose={onClose}
      unsaved={name !== track.name}
      footer={
        <EditButtons
          canSave={name.trim() !== ''}
          onSave={() => closeAfter(renameTrack(track.id, name))}
          onDelete={() => closeAfter(deleteTrack(track.id))}
        />
      }
    >
      <TextField
        label={t('terms.field.name')}
        hint={t('preferences.trackHint')}
        value={name}
        onChange={setName}
        maxLength={TEXT_LIMITS.name}
        testID="trackName"
      />
    </Dialog>
  );
}

export function TracksScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const tracks = useStore((state) => state.tracks);
  const [editing, setEditing] = useState<Track | null>(null);
  const figure = (field: 'lengthM' | 'altitudeM', value: number | null) =>
    value === null ? [] : `${t(`terms.field.${field}`)} ${format.quantity(field, value)}`;
  return (
    <Page title={t('preferences.tracks')} help="track" testID="tracks">
      {tracks.length === 0 ? (
        <Message icon="track" title={t('preferences.noTracks')} text={t('preferences.noTracksDetail')} />
      ) : (
        <Panel rows>
          {tracks.map((track) => (
            <Row
              key={track.id}
              label={track.name}
              detail={[figure('lengthM', track.lengthM), figure('altitudeM', track.altitudeM)]
                .flat()
                .join(' · ')}
              onPress={() => setEditing(track)}
              testID="track-row"
            />
          ))}
        </Panel>
      )}
      {editing && <TrackDialog track={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
