import { useState } from 'react';
import { writeLocal } from '../../core/text/dates';
import { localMsOf, type When, type WhenProblem } from '../../core/weekend/localTime';
import { useTranslation } from '../../i18n/useTranslation';
import { Choice } from '../../ui/Choice';
import { Panel } from '../../ui/Panel';
import { TextField } from '../../ui/TextField';
import { FoldedRow } from '../../widgets/Folded';
import { outingOptions } from '../../widgets/runs/runText';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { TrackPicker } from '../../widgets/tracks/TrackPicker';
import type { Fields } from './panels';

const LONGEST_TIME = 60;

export function OccasionPanel({ draft, update, track, when }: Fields & { when: When | WhenProblem }) {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const [picking, setPicking] = useState(false);
  return (
    <Panel>
      <TextField
        label={t('run.when')}
        value={draft.when}
        onChange={(text) => update({ when: text })}
        {...(typeof when === 'string'
          ? {
              error: `${t(`run.badTime.${when}`)} ${t('run.badTime.how', { example: writeLocal(localMsOf(draft)) })}`,
            }
          : { hint: t('run.whenHint', { time: clock.dateTime(when) }) })}
        maxLength={LONGEST_TIME}
        autoCorrect={false}
        testID="when"
      />
      <FoldedRow
        label={t('terms.field.track')}
        summary={track?.name ?? t('tracks.none')}
        onOpen={() => setPicking(true)}
        testID="run-track"
      />
      <Choice
        compact
        label={t('logbook.field.outing')}
        options={outingOptions(t)}
        value={draft.outing}
        onChange={(outing) => update({ outing: outing === draft.outing ? null : outing })}
        testID="outing"
      />
      {picking && (
        <TrackPicker
          trackId={draft.trackId}
          onPick={({ id }) => update({ trackId: id })}
          onNone={() => update({ trackId: null })}
          onClose={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}
