import { useState } from 'react';
import { trackKey } from '../../core/loggers/matching/answers';
import { useTranslation } from '../../i18n/useTranslation';
import type { FilePlan } from '../../state/loggers/importFiles';
import { useTrack } from '../../state/weekend/weekends';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { inOneLine } from '../../widgets/karts/names';
import { TrackPicker } from '../../widgets/tracks/TrackPicker';
import { useFormat } from '../../widgets/useFormat';
import type { FileProps } from './Questions';

export function useTrackText({ newTrack, ranAs }: FilePlan): string {
  const { t } = useTranslation();
  const format = useFormat();
  const track = useTrack(ranAs?.trackId ?? undefined);
  if (!newTrack) return track?.name ?? t('tracks.none');
  const { name, altitudeM } = newTrack;
  return inOneLine(
    t('loggers.newTrack', { name }),
    altitudeM !== null && format.quantity('altitudeM', altitudeM),
  );
}

/** The track of a run that a file makes. */
export function TrackChoice({ plan, answer }: FileProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { track: named } = plan.file;
  return (
    <>
      <Panel rows label={t('terms.field.track')}>
        <Row icon="track" label={useTrackText(plan)} onPress={() => setPicking(true)} testID="pick-track" />
      </Panel>
      {picking && (
        <TrackPicker
          trackId={plan.ranAs?.trackId ?? null}
          onPick={({ id }) =>
            answer(plan, { tracks: named ? { [trackKey(named)]: id } : {} }, { trackId: id })
          }
          onNone={() => answer(plan, {}, { trackId: null })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
