import type { Advice, Answer } from '../../core/answer/answer';
import { RANGES } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { LeanWarnings } from '../mixture/LeanWarnings';
import { partText } from '../tune/names';
import { useFormat } from '../useFormat';

type Props = {
  answer: Answer;
  /** The parts on show: unless given, those to go out with. */
  advice?: Advice | null;
};

/** Everything that must be known before the advice is followed, the gravest first. */
export function AdviceNotes({ answer, advice = answer.toRun }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mainJet, presetStatus, restsOnSample } = answer;
  const { passedOver, followsRuns, changedSinceProof } = answer.standing;
  const ideal = format.number(mainJet.ideal, 1);
  // A lean low band is told below, with its remedy.
  const grave = advice?.warnings.filter(({ level }) => level !== 'note') ?? [];
  return (
    <>
      {restsOnSample && <Banner tone="caution" testID="rests-on-sample" text={t('advice.restsOnSample')} />}
      {mainJet.outOfRange && (
        <Banner
          tone="caution"
          testID="ideal-out-of-range"
          text={t('advice.outOfRange', { ideal, ...RANGES.mainJet })}
        />
      )}
      {mainJet.jetToGet !== null && !(answer.leave && advice === answer.toRun) && (
        <Banner
          tone={advice ? 'caution' : 'lean'}
          testID="jet-to-get"
          title={t('advice.get', { jet: mainJet.jetToGet })}
          text={t(advice ? 'advice.onlyRichJets' : 'advice.noSafeJet')}
        />
      )}
      {advice && <LeanWarnings judgement={{ ...advice, warnings: grave }} mainJet={advice.jetting.mainJet} />}
      {changedSinceProof.length > 0 && (
        <Banner
          tone="caution"
          testID="changed-since-proof"
          text={t('advice.changedSinceProof', {
            pieces: changedSinceProof.map((piece) => t(`advice.piece.${piece}`)).join(', '),
          })}
        />
      )}
      {followsRuns && <Banner testID="follows-runs" text={t('advice.followsRuns')} />}
      {mainJet.heldRicher && <Banner testID="held-richer" text={t('advice.heldRicher')} />}
      {advice?.remaining.map(({ band, deltaPct, remedy }) => (
        <Banner
          key={band}
          tone={deltaPct < 0 ? 'caution' : 'info'}
          testID={`remaining-${band}`}
          text={t(`advice.remains.${band}`, {
            mixture: format.mixture(deltaPct),
            remedy: t(`advice.remedy.${remedy}`),
          })}
        />
      ))}
      {advice?.replacements.map(({ part, reason, from, to, missing }) => (
        <Banner
          key={part}
          tone={missing ? 'caution' : 'info'}
          testID={`replaced-${part}`}
          text={t(missing ? 'advice.replaced.missing' : `advice.replaced.${reason}`, {
            part: t(`terms.field.${part}`),
            from: partText(part, from, format, t),
            to: partText(part, to, format, t),
          })}
        />
      ))}
      {advice?.unknownParts.map((part) => (
        <Banner
          key={part}
          text={t('tune.unknownPart', { part: t(`terms.field.${part}`), value: advice.jetting[part] })}
        />
      ))}
      {presetStatus && (
        <Banner
          tone="caution"
          testID="starting-point"
          title={t(`advice.preset.${presetStatus}`)}
          text={[t('advice.startingPoint'), passedOver && t(`advice.passedOver.${passedOver}`)]
            .filter(Boolean)
            .join(' ')}
        />
      )}
    </>
  );
}
