import type { TFunction } from 'i18next';
import { isSample } from '../../core/records/reading';
import { authorshipOf, type Setup } from '../../core/records/setup';
import { JETTING_FIELDS } from '../../core/records/tune';
import type { Format } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Beside } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { basisName } from '../../widgets/advice/basisName';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { FirstRun } from '../../widgets/setup/FirstRun';
import { ReferenceDelta } from '../../widgets/setup/ReferenceDelta';
import { useJudgement } from '../../widgets/setup/useJudgement';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { engineName, partText } from '../../widgets/tune/names';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { useFormat } from '../../widgets/useFormat';
import { ProofNote } from './ProofNote';

/** Who chose the parts, and when. */
function authorshipText(setup: Setup, format: Format, t: TFunction): string {
  const { advised } = setup;
  const date = format.date(setup.createdAt);
  if (!advised) return t('setup.savedOn', { date });
  if (authorshipOf(setup) === 'recommended') {
    return t('setup.recommendedOn', {
      date,
      basis: basisName(advised.basis, t),
      law: t(`terms.law.${advised.law}`),
    });
  }
  const parts = JETTING_FIELDS.filter((part) => setup[part] !== advised.jetting[part]).map(
    (part) => `${t(`terms.field.${part}`)} ${partText(part, advised.jetting[part], format, t)}`,
  );
  return t('setup.editedByHand', { date, parts: parts.join(', ') });
}

/** The jetting, where it came from, and anything wrong with it. */
export function Summary({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { advised, isReference, mainJet } = setup;
  return (
    <Panel>
      <Beside
        lead={
          <Plate plain caption={t('terms.field.mainJet')} value={String(mainJet)} testID="fact-mainJet" />
        }
      >
        <Text variant="heading">{engineName(setup, t)}</Text>
        {isReference ? (
          <Text variant="strong">{t('terms.reference')}</Text>
        ) : (
          <Text variant="small">
            {t('setup.againstReference')} <ReferenceDelta tune={setup} variant="smallStrong" />
          </Text>
        )}
      </Beside>
      <LeanWarnings judgement={useJudgement(setup)} mainJet={mainJet} />
      <ProofNote setup={setup} />
      {advised && isSample(advised.basis.tune.weather) && !isSample(setup.weather) && (
        <Banner tone="caution" testID="rests-on-sample" text={t('advice.restsOnSample')} />
      )}
      <PartNotes setup={setup} />
      <JettingFacts jetting={setup} />
      <Text variant="small" tone="quiet" testID="setup-origin">
        {authorshipText(setup, format, t)}
      </Text>
      <FirstRun setup={setup} />
    </Panel>
  );
}
