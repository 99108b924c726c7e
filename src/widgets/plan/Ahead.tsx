import { memo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { useToday } from '../../state/here/today';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { useLastOfAll } from '../../ui/Later';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { fleetOf } from '../karts/names';
import { LastTimeHere } from './LastTimeHere';

const OpenPlan = memo(function OpenPlan() {
  const { t } = useTranslation();
  const kind = useStore(({ paddock }) => (fleetOf(paddock.entrants) === 'bike' ? 'ride' : 'day'));
  return (
    <Panel rows>
      <Row
        icon="plan"
        label={t(`plan.open.${kind}`)}
        onPress={() => services().navigator.open('plan', {})}
        testID="open-plan"
      />
    </Panel>
  );
});

/** For under Today's answers: the way to the plan, and the last day at this track. */
export function Ahead() {
  // The answers above follow a keystroke first.
  const { place, toConfirm, wet, question } = useLastOfAll(useToday());
  return (
    <>
      <OpenPlan />
      {place.track && !toConfirm && <LastTimeHere trackId={place.track.id} wet={wet} question={question} />}
    </>
  );
}
