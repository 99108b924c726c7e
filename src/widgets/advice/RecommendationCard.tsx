import { useTranslation } from 'react-i18next';
import type { Recommendation, Request } from '../../core/answer/answer';
import { useModel } from '../../state/answers/model';
import { Beside, Inline, Stack } from '../../ui/Layout';
import { Divider, Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { ChangeOver } from '../ChangeOver';
import { Delta } from '../mixture/Delta';
import { JettingFacts } from '../tune/JettingFacts';
import { carburetorName } from '../tune/names';
import { useFormat } from '../useFormat';
import { AdviceNotes } from './AdviceNotes';
import { IfLeft } from './IfLeft';
import { PartChanges } from './PartChanges';
import { sourceName } from './sourceName';
import { Working } from './Working';

type Props = { recommendation: Recommendation };

/** The jet, what else to change, and where the answer comes from. */
export function Answer({ recommendation }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { source, mainJet, advice, ifLeft, confirmCarburetor } = recommendation;
  return (
    <Beside
      aria-live="polite"
      lead={
        <Plate
          caption={confirmCarburetor ? carburetorName(source.tune.evo, t) : t('terms.field.mainJet')}
          value={advice ? String(advice.jetting.mainJet) : '—'}
          plain={!advice}
          testID="recommended-main-jet"
        />
      }
    >
      <Text variant="heading" testID="ideal-main-jet">
        {t('advice.ideal', { ideal: format.number(mainJet.ideal, 1) })}
      </Text>
      {advice && source.kind !== 'baseline' && <PartChanges changes={advice.changes} />}
      {source.kind !== 'baseline' && <IfLeft {...ifLeft} />}
      <Text variant="small" tone="quiet" testID="advice-source">
        {t('advice.from', { source: sourceName(source, t) })}
      </Text>
    </Beside>
  );
}

/** The neighbouring jets, the other parts, and the sum. */
export function AdviceDetails({ recommendation }: Props) {
  const { t } = useTranslation();
  const { law } = useModel();
  const { source, mainJet, advice, split } = recommendation;
  const { snapshot } = source;
  return (
    <>
      <Panel label={t('advice.jetsAtHand')}>
        <Inline gap="xs">
          {(['leaner', 'chosen', 'richer'] as const).map((place) => (
            <Stack key={place} gap="none" grow accessible>
              <Text
                variant="bigFigure"
                tone={place === 'chosen' ? 'ink' : 'quiet'}
                centred
                testID={`jet-${place}`}
              >
                {mainJet[place]?.jet ?? '—'}
              </Text>
              <Delta pct={mainJet[place]?.deltaPct ?? null} variant="smallStrong" centred />
            </Stack>
          ))}
        </Inline>
        {advice && <Divider />}
        {advice && <JettingFacts jetting={advice.jetting} />}
      </Panel>
      <Panel label={t('advice.working', { law: t(`terms.law.${law}`) })}>
        {snapshot.kind !== source.kind && (
          <Text variant="small" tone="quiet">
            {t('advice.tracedBack', { source: sourceName(snapshot, t) })}
          </Text>
        )}
        <Working split={split} />
      </Panel>
    </>
  );
}

export function RecommendationCard({ request, recommendation }: Props & { request: Request }) {
  return (
    <Panel testID="recommendation">
      <Answer recommendation={recommendation} />
      <AdviceNotes recommendation={recommendation} />
      <ChangeOver request={request} />
    </Panel>
  );
}
