import { standingOf } from '../../core/answer/standing';
import type { EngineFacts } from '../../core/facts/paddock';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { services } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { WasItLean } from '../../widgets/runs/WasItLean';
import { useFormat } from '../../widgets/useFormat';

const MARKS = ['leanMark', 'leanWithoutAir'] as const;

/** The runs in doubt, the lean marks that stand, and what has been changed since the proof. */
export function Cautions({ facts }: { facts: EngineFacts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = standingOf(facts, useModel());
  const pieces = standing.changedSinceProof.map((piece) => t(`advice.piece.${piece}`)).join(', ');
  return (
    <>
      <WasItLean about={(doubted) => doubted.facts.engine?.id === facts.engine?.id} />
      {MARKS.map((kind) => {
        const run = standing[kind]?.run;
        return (
          run && (
            <Banner
              key={kind}
              tone="lean"
              title={t('garage.lean.title', {
                jet: run.mainJet,
                date: format.date(new Date(run.atMs).toISOString()),
              })}
              text={t(`garage.lean.${kind}`)}
              testID="lean-mark"
            >
              <Button
                compact
                label={t('garage.lean.open')}
                onPress={() => services().navigator.open('run', { runId: run.id })}
                testID="open-lean-run"
              />
            </Banner>
          )
        );
      })}
      {pieces !== '' && (
        <Banner tone="caution" text={t('advice.changedSinceProof', { pieces })} testID="changed-equipment" />
      )}
    </>
  );
}
