import { useMemo } from 'react';
import type { EngineFacts } from '../../core/facts/paddock';
import type { Forecasts } from '../../core/plan/forecast';
import { useTranslation } from '../../i18n/useTranslation';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { placeText } from '../../widgets/here/placeText';
import { Page } from '../../widgets/Page';
import { PackLists } from '../../widgets/plan/PackLists';
import { SharePitCard } from '../../widgets/plan/SharePitCard';
import { useFormat } from '../../widgets/useFormat';
import { ForecastForm } from './ForecastForm';
import { KartPlanRow } from './KartPlanRow';
import { teamPitCard } from './pitCard';
import { usePlan } from './usePlan';
import { planWords } from './wording';

export function Planner({ entrants, kept }: { entrants: readonly EngineFacts[]; kept: Forecasts | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { forecast, offers, update, other, planned, needs } = usePlan(entrants, kept);
  const words = useMemo(() => planned && planWords(planned, format, t), [planned, format, t]);

  const pack = planned && words && (
    <Panel label={t('plan.packing')}>
      <PackLists lists={planned.packLists} span={words.span} />
    </Panel>
  );
  // Below a whole team it would be out of sight.
  const packFirst = wide || (planned !== null && planned.karts.length > 1);
  return (
    <Page
      title={t('plan.title')}
      help="plan"
      testID="plan-screen"
      aside={
        <>
          <ForecastForm forecast={forecast} offers={offers} onChange={update} />
          {other && (
            <Button
              compact
              kind="quiet"
              icon="plan"
              label={t('plan.other', { place: other.place.track?.name ?? placeText(other.place, format) })}
              onPress={other.open}
              testID="other-plan"
            />
          )}
          {packFirst && pack}
        </>
      }
      footer={
        <>
          {needs && (
            <Text variant="smallStrong" centred testID="plan-blocker">
              {t(`plan.needs.${needs}`)}
            </Text>
          )}
          <SharePitCard card={planned && (() => teamPitCard(planned, timestamp(), format, t))} />
        </>
      }
    >
      {planned && words && (
        <>
          <Panel rows>
            {planned.karts.map((kart) => (
              <KartPlanRow key={kart.facts.kart?.id ?? 'reference'} kart={kart} words={words} />
            ))}
          </Panel>
          <Text variant="small" tone="quiet">
            {words.notes}
          </Text>
          {!packFirst && pack}
        </>
      )}
    </Page>
  );
}
