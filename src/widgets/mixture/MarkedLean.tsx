import { useTranslation } from 'react-i18next';
import { isMarkedLean, richnessLimits } from '../../core/learning/floor';
import { isSameType } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { useModel } from '../../state/answers/model';
import { useKnown } from '../../state/trusted';
import { Banner } from '../../ui/Banner';

/** Warns of a mixture that is no richer than one that this kart's runs found lean. */
export function MarkedLean({ tune, kartId }: { tune: Tune; kartId: string }) {
  const { t } = useTranslation();
  const model = useModel();
  const known = useKnown(kartId);
  if (!known.kart || !isSameType(known.kart, tune)) return null;
  return (
    isMarkedLean(tune, richnessLimits(known.runs, false, model).leanMark, model) && (
      <Banner
        tone="lean"
        testID="marked-lean"
        text={t('board.markedLeanDetail', { name: known.kart.name })}
      />
    )
  );
}
