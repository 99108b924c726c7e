import type { Answer } from '../../core/answer/answer';
import { isSameFuel } from '../../core/records/pick';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Beside } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { IfLeft } from '../../widgets/advice/IfLeft';
import { PartChanges } from '../../widgets/advice/PartChanges';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { engineName, fuelText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { AnswerPlate } from './AnswerPlate';
import type { NamedEntry } from './entries';
import { WhichCarburetor } from './WhichCarburetor';

/** The answer in full, with all that must be known before it is followed. */
export function CardAnswer({ entry, answer }: { entry: NamedEntry; answer: Answer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { facts, name, fitted, lacks } = entry;
  const { toRun, leave, ifLeft, basis } = answer;
  return (
    <>
      <Beside lead={<AnswerPlate jet={toRun?.jetting.mainJet ?? null} leave={leave} size="large" />}>
        {toRun && <PartChanges changes={toRun.changes} />}
        {ifLeft ? <IfLeft {...ifLeft} /> : <Text variant="strong">{engineName(facts.type, t)}</Text>}
        <LeanFlag judgement={ifLeft} />
        {ifLeft?.airMovedPct != null && (
          <Text variant="small" testID="air-moved">
            {t('today.airMoved', { moved: format.signedPercent(ifLeft.airMovedPct) })}
          </Text>
        )}
        {facts.fuel && !isSameFuel(facts.fuel, basis.tune) && (
          <Text variant="small" testID="on-fuel">
            {t('today.onFuel', { fuel: fuelText(facts.fuel, format, t) })}
          </Text>
        )}
      </Beside>
      {!fitted && toRun && <JettingFacts jetting={toRun.jetting} />}
      {answer.confirmCarburetor && facts.engine && <WhichCarburetor engine={facts.engine} name={name} />}
      {lacks !== null && <Banner tone="caution" text={t('today.lacks', { jet: lacks })} />}
      <AdviceNotes answer={answer} />
      {facts.kart && basis.kind === 'reference' && (
        <Banner tone="caution" text={t('today.onReference', { name })} testID="on-reference" />
      )}
    </>
  );
}
