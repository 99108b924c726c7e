import { useState } from 'react';
import type { Track } from '../../core/records/track';
import { inRange } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { keepAltitude } from '../../state/here/air';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { AltitudeField } from '../tracks/AltitudeField';

/** For a track that has no altitude yet. The track keeps the answer. */
export function AskAltitude({ track }: { track: Track }) {
  const { t } = useTranslation();
  const [altitudeM, setAltitudeM] = useState<number | null>(null);
  return (
    <Panel testID="ask-altitude">
      <AltitudeField
        label={t('today.howHigh', { name: track.name })}
        value={altitudeM}
        onChange={setAltitudeM}
      />
      <Button
        label={t('today.keepAltitude')}
        disabled={altitudeM === null || !inRange('altitudeM', altitudeM)}
        onPress={() => keepAltitude(track, altitudeM)}
        testID="confirm"
      />
    </Panel>
  );
}
