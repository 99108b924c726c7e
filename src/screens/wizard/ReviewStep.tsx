import { judge } from '../../core/answer/judge';
import type { Setup } from '../../core/records/setup';
import type { Tune } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Banner } from '../../ui/Banner';
import { Beside, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { AirValues } from '../../widgets/air/AirValues';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { KartChoice } from '../../widgets/setup/KartChoice';
import { KartFuel } from '../../widgets/setup/KartFuel';
import { AsTodaysAir } from '../../widgets/setup/SetupAir';
import { EnginePanel, TrackPanel } from '../../widgets/setup/SetupFacts';
import { SetupNameField } from '../../widgets/setup/SetupNameField';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { CarburetorField } from '../../widgets/tune/EngineFields';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { engineName } from '../../widgets/tune/names';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { baselineJetIn } from './baselineJet';

type Props = { form: DraftForm; tune: Tune; saved: Setup | null };

function Belonging({ form, saved }: Omit<Props, 'tune'>) {
  const { draft, facts, update } = form;
  const { t } = useTranslation();
  const { kart, proofs } = facts;
  return (
    <Stack gap="s">
      <SetupNameField form={form} />
      {!saved?.isReference && (
        <CheckRow
          flush
          label={t('wizard.asReference')}
          detail={t('wizard.asReferenceDetail')}
          value={draft.asReference}
          onChange={(asReference) => update({ asReference })}
          testID="as-reference"
        />
      )}
      <KartChoice form={form} />
      {!saved && <KartFuel form={form} />}
      {kart && (!saved || proofs[0]?.setupId !== saved.id) && (
        <CheckRow
          flush
          label={t('wizard.asKnownGood', { kart: kart.name })}
          detail={proofs[0]?.kind === 'estimate' ? t('wizard.replacesEstimate') : undefined}
          value={draft.asKnownGood}
          onChange={(asKnownGood) => update({ asKnownGood })}
          testID="as-known-good"
        />
      )}
      <AsTodaysAir form={form} />
    </Stack>
  );
}

export function ReviewStep({ form, tune, saved }: Props) {
  const { t } = useTranslation();
  const model = useModel();
  const { draft, facts, trackName, lengthM, setEngine } = form;
  return (
    <>
      <Panel>
        <Beside lead={<Plate size="small" plain value={String(tune.mainJet)} testID="fact-mainJet" />}>
          <Text variant="heading">{engineName(tune, t)}</Text>
          <Text variant="small" tone="quiet">
            {t('wizard.twoWays')}
          </Text>
        </Beside>
        <LeanWarnings judgement={judge(tune, facts, model)} mainJet={tune.mainJet} />
        {baselineJetIn(form) === 'untouched' && (
          <Banner tone="caution" testID="name-carburetor" text={t('wizard.whyCarburetor')}>
            <CarburetorField engine={draft} onChange={setEngine} />
          </Banner>
        )}
        <PartNotes setup={tune} />
        <JettingFacts jetting={tune} />
      </Panel>
      <Belonging form={form} saved={saved} />
      <Panel label={t('setup.air')}>
        <AirValues weather={tune.weather} />
      </Panel>
      <EnginePanel setup={tune} />
      <TrackPanel {...draft} name={trackName} lengthM={lengthM} />
    </>
  );
}
