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
    <Panel label={t('board.learning')}>
      {mixtureOnOffer(standingOf(facts, model), model.law) === null ? (
        <Text tone="quiet">{t('board.noRuns')}</Text>
      ) : (
        <Button
          kind="primary"
          label={t('board.acceptTarget')}
          onPress={() => acceptEstimate(engineId, { text: t('board.targetSet') })}
          testID="accept-target"
        />
      )}
    </Panel>
  );
}
