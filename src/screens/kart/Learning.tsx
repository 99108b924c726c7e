import { useTranslation } from 'react-i18next';
import { mixtureOnOffer } from '../../core/answer/acceptance';
import { standingOf } from '../../core/answer/standing';
import type { EngineFacts } from '../../core/facts/paddock';
import { useModel } from '../../state/answers/model';
import { acceptEstimate } from '../../state/proofs/proofs';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

export function Learning({ facts, engineId }: { facts: EngineFacts; engineId: string }) {
  const { t } = useTranslation();
  const model = useModel();
  return (
    <Panel label={t('garage.learning.title')}>
      {mixtureOnOffer(standingOf(facts, model), model.law) === null ? (
        <Text tone="quiet">{t('garage.learning.noRuns')}</Text>
      ) : (
        <Button
          kind="primary"
          label={t('garage.learning.accept')}
          onPress={() => acceptEstimate(engineId, { text: t('garage.learning.accepted') })}
          testID="accept-target"
        />
      )}
    </Panel>
  );
}
