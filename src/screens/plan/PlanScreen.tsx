import { useTranslation } from '../../i18n/useTranslation';
import { useKeptForecasts } from '../../state/plan/forecast';
import { useStore } from '../../state/store';
import { Message } from '../../ui/Message';
import { AddKartButton } from '../../widgets/karts/AddKartButton';
import { Page } from '../../widgets/Page';
import { Planner } from './Planner';

export function PlanScreen() {
  const { t } = useTranslation();
  const entrants = useStore(({ paddock }) => paddock.entrants);
  const kept = useKeptForecasts();
  if (entrants.length > 0 && kept !== undefined) return <Planner entrants={entrants} kept={kept} />;
  return (
    <Page title={t('plan.title')} help="plan" testID="plan-screen">
      {entrants.length === 0 && (
        <Message icon="plan" title={t('plan.empty')} text={t('plan.emptyDetail')}>
          <AddKartButton kind="primary" />
        </Message>
      )}
    </Page>
  );
}
