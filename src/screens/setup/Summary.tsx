import { useTranslation } from 'react-i18next';
import { richnessDelta, richnessIndex } from '../../core/mixture/richness';
import { isSample } from '../../core/records/reading';
import type { Setup } from '../../core/records/setup';
import { useModel } from '../../state/answers/model';
import { setReference } from '../../state/setups/setups';
import { useStore } from '../../state/store';
import { useKartTrusting } from '../../state/trusted';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Beside } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { sourceName } from '../../widgets/advice/sourceName';
import { Delta } from '../../widgets/mixture/Delta';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { MarkedLean } from '../../widgets/mixture/MarkedLean';
import { useLeanWarnings } from '../../widgets/setup/useLeanWarnings';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { engineName } from '../../widgets/tune/names';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { useFormat } from '../../widgets/useFormat';
import { useNameKnownGood } from '../../widgets/useNameKnownGood';

/** The jetting, where it came from, and anything wrong with it. */
export function Summary({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const reference = useStore((state) => state.reference);
  const lean = useLeanWarnings(setup);
  const { origin, isReference } = setup;
  const advised = setup.source === 'recommended' && origin && origin.kind !== 'confirmed';
  const kart = useKartTrusting(setup.id);
  const nameKnownGood = useNameKnownGood();

  const confirmAgain = () => (kart ? nameKnownGood(kart, setup.id) : setReference(setup.id));

  return (
    <Panel>
      <Beside
        lead={
          <Plate caption={t('terms.field.mainJet')} value={String(setup.mainJet)} testID="fact-mainJet" />
        }
      >
        <Text variant="heading">{engineName(setup, t)}</Text>
        {isReference && <Text variant="strong">{t('terms.reference')}</Text>}
        {!isReference && (
          <Text variant="small">
            {t('setup.againstReference')}{' '}
            <Delta pct={reference && richnessDelta(setup, reference, model)} variant="smallStrong" />
          </Text>
        )}
        <Text variant="small" tone="quiet">
          {t('setup.index', { index: format.number(richnessIndex(setup, model), 3) })}
        </Text>
      </Beside>
      {lean && <LeanWarnings {...lean} />}
      {(isReference || kart) && Boolean(lean?.warnings.length) && (
        <Button compact label={t('setup.confirmAgain')} onPress={confirmAgain} testID="confirm-reference" />
      )}
      {setup.kartId && <MarkedLean tune={setup} kartId={setup.kartId} />}
      {origin && isSample(origin.tune.weather) && !isSample(setup.weather) && (
        <Banner tone="caution" testID="rests-on-sample" text={t('advice.restsOnSample')} />
      )}
      <PartNotes setup={setup} />
      <JettingFacts jetting={setup} />
      <Text variant="small" tone="quiet" testID="setup-origin">
        {advised
          ? t('setup.recommendedOn', {
              date: format.date(setup.createdAt),
              source: sourceName(origin, t),
              law: t(`terms.law.${origin.law}`),
            })
          : t('setup.savedOn', { date: format.date(setup.createdAt) })}
      </Text>
    </Panel>
  );
}
