import { useState } from 'react';
import { isWarnedOf, judge } from '../../core/answer/judge';
import type { EngineFacts } from '../../core/facts/paddock';
import { isSameJetting } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { LeanFlag } from '../mixture/LeanFlag';
import { LeanWarnings } from '../mixture/LeanWarnings';

/** This tune is said to have run well in the engine of these facts. */
export type Claim = { tune: Tune; facts: EngineFacts };

export function ClaimWarnings({ tune, facts }: Claim) {
  return <LeanWarnings judgement={judge(tune, facts, useModel())} mainJet={tune.mainJet} />;
}

type QuestionProps = { jet: number; onSure: () => void; onCancel: () => void };

export function ReallyRanWell({ jet, onSure, onCancel }: QuestionProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="strong" centred role="alert" testID="really-ran-well">
        {t('garage.proof.really', { jet })}
      </Text>
      <Columns minWidth={100}>
        <Button kind="danger" label={t('garage.found.right')} onPress={onSure} testID="sure-it-ran-well" />
        <Button label={t('common.cancel')} onPress={onCancel} testID="not-sure-it-ran-well" />
      </Columns>
    </>
  );
}

type Props = { claim: Claim | null; label: string; disabled: boolean; onPress: () => void };

/** Saves a form that may make a proof. Nothing questions a proof afterwards, so a lean one is questioned here. */
export function ProveButton({ claim, onPress, ...button }: Props) {
  const model = useModel();
  const [asked, setAsked] = useState<Tune | null>(null);
  const judgement = claim && judge(claim.tune, claim.facts, model);
  const doubted = judgement && isWarnedOf(judgement) ? claim : null;
  if (doubted && asked && isSameJetting(asked, doubted.tune) && !button.disabled)
    return (
      <>
        <ClaimWarnings {...doubted} />
        <ReallyRanWell jet={doubted.tune.mainJet} onSure={onPress} onCancel={() => setAsked(null)} />
      </>
    );
  return (
    <>
      <LeanFlag judgement={judgement} />
      <Button
        {...button}
        kind="primary"
        onPress={doubted ? () => setAsked(doubted.tune) : onPress}
        testID="confirm"
      />
    </>
  );
}
