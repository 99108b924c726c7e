import { useTranslation } from 'react-i18next';
import type { Recommendation } from '../../core/answer/answer';
import { restsOnSample } from '../../core/recommend/standing';
import { RANGES } from '../../core/records/ranges';
import { Banner } from '../../ui/Banner';
import { LeanWarnings } from '../mixture/LeanWarnings';
import { partText } from '../tune/names';
import { useFormat } from '../useFormat';

/** Everything that must be known before the advice is followed, the gravest first. */
export function AdviceNotes({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { source, mainJet, advice, presetStatus } = recommendation;
  const ideal = format.number(mainJet.ideal, 1);
  // A lean low band is told below, with its remedy.
  const grave = advice?.warnings.filter(({ level }) => level !== 'note') ?? [];
  return (
    <>
      {restsOnSample(source) && (
        <Banner tone="caution" testID="rests-on-sample" text={t('advice.restsOnSample')} />
      )}
      {mainJet.outOfRange && (
        <Banner
          tone="caution"
          testID="ideal-out-of-range"
          text={t('advice.outOfRange', { ideal, ...RANGES.mainJet })}
        />
      )}
      {mainJet.jetToGet !== null && (
        <Banner
          tone={advice ? 'caution' : 'lean'}
          testID="jet-to-get"
          title={t('advice.get', { jet: mainJet.jetToGet })}
          text={t(advice ? 'advice.onlyRichJets' : 'advice.noSafeJet')}
        />
      )}
      {advice && <LeanWarnings warnings={grave} against={advice.warnedAgainst} />}
      {mainJet.heldRicher && <Banner testID="held-richer" text={t('board.heldRicher')} />}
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
          text={[t('advice.startingPoint'), source.passedOver && t(`advice.passedOver.${source.passedOver}`)]
            .filter(Boolean)
            .join(' ')}
        />
      )}
    </>
  );
}
