import { useMemo } from 'react';
import { lessonsInJets } from '../../core/garage/lessonsInJets';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useToday } from '../../state/here/today';
import { acceptEstimate } from '../../state/proofs/proofs';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import type { OwnEngine } from '../../widgets/engines/peers';
import { useFormat } from '../../widgets/useFormat';
import { RunPlot } from './RunPlot';

export function Learning({ facts, name }: { facts: OwnEngine; name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const { weather } = useToday();
  const lessons = useMemo(() => lessonsInJets(facts, weather, model), [facts, weather, model]);
  const { estimate, offer } = lessons ?? {};
  const size = (jet: number) => format.number(jet, 1);
  return (
    <Panel label={t('garage.learning.title')}>
      {lessons && (
        <RunPlot
          {...lessons}
          scale={t(weather ? 'garage.learning.inTodaysAir' : 'garage.learning.inLastAir')}
        />
      )}
      {estimate ? (
        <Text variant="strong" testID="estimate">
          {t('garage.learning.estimate', {
            count: estimate.runs,
            jet: size(estimate.jet),
            low: size(estimate.low),
            high: size(estimate.high),
          })}
        </Text>
      ) : (
        <Text tone="quiet">{t('garage.learning.noRuns')}</Text>
      )}
      {estimate && offer && (
        <>
          {size(offer.from) !== size(offer.to) && (
            <Text variant="small" testID="offer">
              {t('garage.learning.offer', { from: size(offer.from), to: size(offer.to) })}
              {size(offer.to) !== size(estimate.jet) && ` ${t('garage.learning.stepwise')}`}
            </Text>
          )}
          <Button
            kind="primary"
            label={t('garage.learning.accept')}
            onPress={() => acceptEstimate(facts.engine.id, { text: t('garage.learning.accepted'), name })}
            testID="accept-target"
          />
        </>
      )}
    </Panel>
  );
}
