import { nameOf } from '../../core/facts/paddock';
import { useTranslation } from '../../i18n/useTranslation';
import { Beside } from '../../ui/Layout';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { carburetorName } from '../tune/names';
import { useFormat } from '../useFormat';
import { basisName } from './basisName';
import { IfLeft } from './IfLeft';
import { PartChanges } from './PartChanges';
import type { FormAdvice } from './useAdvice';

/** The best jet in the box, what else to change, and what that rests on. */
export function Recommendation({ asked }: { asked: FormAdvice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { facts, question, answer } = asked;
  const { basis, mainJet, advice, toRun, leave, ifLeft, confirmCarburetor } = answer;
  // A baseline is rich on purpose, so how a form's parts compare with it says little.
  const compared = basis.kind !== 'baseline' || !question.entered;
  return (
    <>
      <Beside
        aria-live="polite"
        lead={
          <Plate
            caption={confirmCarburetor ? carburetorName(facts.type.evo, t) : t('terms.field.mainJet')}
            value={advice ? String(advice.jetting.mainJet) : '—'}
            plain={!advice}
            testID="recommended-main-jet"
          />
        }
      >
        <Text variant="heading" testID="ideal-main-jet">
          {t('advice.ideal', { ideal: format.number(mainJet.ideal, 1) })}
        </Text>
        {advice && compared && <PartChanges changes={advice.changes} />}
        {ifLeft && compared && <IfLeft {...ifLeft} />}
        <Text variant="small" tone="quiet" testID="advice-source">
          {t('advice.from', { basis: basisName(basis, t) })}
        </Text>
      </Beside>
      {leave && toRun && (
        <Text variant="smallStrong" testID="can-stay">
          {t('advice.canStay', { jet: toRun.jetting.mainJet, name: nameOf(facts) })}
        </Text>
      )}
    </>
  );
}
