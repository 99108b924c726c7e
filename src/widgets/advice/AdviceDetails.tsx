import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Inline, Stack } from '../../ui/Layout';
import { Divider, Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Delta } from '../mixture/Delta';
import { JettingFacts } from '../tune/JettingFacts';
import type { FormAdvice } from './useAdvice';
import { Working } from './Working';

/** The neighbouring jets, the other parts, and the sum. */
export function AdviceDetails({ asked: { answer, question } }: { asked: FormAdvice }) {
  const { t } = useTranslation();
  const { law } = useModel();
  const { basis, mainJet, advice, split } = answer;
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
        {basis.tune === question.from?.advised?.basis.tune && (
          <Text variant="small" tone="quiet">
            {t('advice.tracedBack')}
          </Text>
        )}
        <Working split={split} />
      </Panel>
    </>
  );
}
