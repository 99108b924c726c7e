import { memo, useState } from 'react';
import { isOfToday } from '../../core/here/today';
import { useTranslation } from '../../i18n/useTranslation';
import { useNow } from '../../state/here/clock';
import { useToday } from '../../state/here/today';
import { useReview, useWeekends } from '../../state/weekend/weekends';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { FiguresDialog } from './FiguresDialog';
import { useTrackClock } from './useTrackClock';
import { WasItLean } from './WasItLean';
import { WetDay } from './WetDay';

function LastOuting() {
  const { t } = useTranslation();
  const clock = useTrackClock();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const [weekend] = useWeekends({}, 1);
  const todays = weekend?.runs.filter(({ atMs }) => isOfToday(new Date(atMs).toISOString(), now)) ?? [];
  const review = useReview(todays.map(({ id }) => id));
  const outing = review?.outings.at(-1);
  if (!review || !outing) return null;
  return (
    <>
      <Panel rows>
        <Row
          icon="clock"
          label={t('run.figuresOf', { time: clock.time(outing) })}
          onPress={() => setOpen(true)}
          testID="open-figures"
        />
      </Panel>
      {open && <FiguresDialog outing={outing} lanes={review.lanes} onClose={() => setOpen(false)} />}
    </>
  );
}

// A keystroke in the air changes none of this.
const Parts = memo(function Parts({ wet }: { wet: boolean }) {
  return (
    <>
      <WasItLean about={({ facts }) => facts.kart !== null} />
      <LastOuting />
      {wet && <WetDay />}
    </>
  );
});

/** For under Today's answers: runs in doubt, the last outing's figures, and what there is to know in the wet. */
export const AfterRuns = () => <Parts wet={useToday().wet} />;
