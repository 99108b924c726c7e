import type { Track } from '../../core/records/track';
import { useTranslation } from '../../i18n/useTranslation';
import { joinRecords } from '../../state/joins/joins';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Dialog } from '../Page';
import { useFormat } from '../useFormat';
import { altitudeText } from './trackText';

type Props = { track: Track; into: Track; onJoined: () => void; onCancel: () => void };

export function JoinQuestion({ track, into, onJoined, onCancel }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  async function join() {
    const pair = { kind: 'tracks', keptId: into.id, otherId: track.id } as const;
    if (await joinRecords(pair, { text: t('tracks.joined'), name: into.name })) onJoined();
  }
  return (
    <Dialog
      title={t('tracks.joinTitle')}
      onClose={onCancel}
      testID="join-tracks"
      footer={
        <Columns>
          <Button label={t('common.cancel')} onPress={onCancel} testID="cancel" />
          <Button kind="primary" label={t('tracks.join')} onPress={join} testID="confirm" />
        </Columns>
      }
    >
      <Text>
        {t('tracks.joinText', {
          name: track.name,
          altitude: altitudeText(track, format, t),
          other: into.name,
          otherAltitude: altitudeText(into, format, t),
          kept: altitudeText({ altitudeM: into.altitudeM ?? track.altitudeM }, format, t),
        })}
      </Text>
    </Dialog>
  );
}
