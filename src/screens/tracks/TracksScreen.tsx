import { useState } from 'react';
import type { Track } from '../../core/records/track';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Page } from '../../widgets/Page';
import { TrackDialog } from '../../widgets/tracks/TrackDialog';
import { useFormat } from '../../widgets/useFormat';

export function TracksScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const tracks = useStore((state) => state.tracks);
  const [editing, setEditing] = useState<{ track?: Track } | null>(null);
  const figuresOf = (track: Track) =>
    (['altitudeM', 'lengthM'] as const).flatMap((field) =>
      track[field] === null ? [] : `${t(`terms.field.${field}`)} ${format.quantity(field, track[field])}`,
    );
  return (
    <Page
      title={t('tracks.title')}
      help="tracks"
      testID="tracks"
      footer={
        <Button
          kind="primary"
          icon="add"
          label={t('tracks.add')}
          onPress={() => setEditing({})}
          testID="add-track"
        />
      }
    >
      {tracks.length === 0 ? (
        <Message icon="track" title={t('tracks.empty')} text={t('tracks.emptyDetail')} />
      ) : (
        <Panel rows>
          {tracks.map((track) => (
            <Row
              key={track.id}
              label={track.name}
              detail={figuresOf(track).join(' · ')}
              onPress={() => setEditing({ track })}
              testID="track-row"
            />
          ))}
        </Panel>
      )}
      {editing && <TrackDialog {...editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
