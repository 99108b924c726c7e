import type { Answer } from '../../core/answer/answer';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';
import { Beside } from '../../ui/Layout';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';

/** Holds the answer's place, so that the form does not jump when it arrives. */
export function AwaitingAir({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Beside lead={<Plate plain caption={t('terms.field.mainJet')} value="—" />}>
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="small" tone="quiet">
        {t('adapt.awaitingAir')}
      </Text>
    </Beside>
  );
}

/** The gravest notes in a few words, since on a phone the notes themselves lie below the form. */
export function AnswerFlags({
  answer: { advice, mainJet, presetStatus, restsOnSample },
}: {
  answer: Answer;
}) {
  const { t } = useTranslation();
  return (
    <>
      <LeanFlag judgement={advice} />
      {restsOnSample && <Flag tone="caution" text={t('advice.restsOnSample')} />}
      {mainJet.jetToGet !== null && (
        <Flag tone={advice ? 'caution' : 'lean'} text={t('advice.get', { jet: mainJet.jetToGet })} />
      )}
      {presetStatus && <Flag tone="caution" text={t(`advice.preset.${presetStatus}`)} />}
    </>
  );
}
