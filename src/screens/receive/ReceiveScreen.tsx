import { useMemo, useState } from 'react';
import { readShare, type SharedSetup } from '../../core/sharing/shareCode';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { services } from '../../state/services';
import { showAllSetups } from '../../state/setups/filter';
import { useSetup } from '../../state/setups/queries';
import { saveSharedSetup, sharedSetupId } from '../../state/setups/shared';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { TextField } from '../../ui/TextField';
import { basisLabel } from '../../widgets/advice/basisName';
import { AirValues } from '../../widgets/air/AirValues';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { Page } from '../../widgets/Page';
import { SharedHeading } from '../../widgets/SharedSetup';
import { EnginePanel, TrackPanel } from '../../widgets/setup/SetupFacts';
import { useJudgement } from '../../widgets/setup/useJudgement';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { useBusy } from '../../widgets/useBusy';

/** The setup is judged by the receiver's own facts, as if they had typed it. */
function SharedPreview({ setup }: { setup: SharedSetup }) {
  const { t } = useTranslation();
  const judgement = useJudgement(setup);
  const { against } = judgement;
  return (
    <>
      <Panel testID="shared-setup">
        <SharedHeading setup={setup} />
        <JettingFacts jetting={setup} />
      </Panel>
      <LeanWarnings judgement={judgement} mainJet={setup.mainJet} />
      <PartNotes setup={setup} />
      <Panel>
        <MixturePreview
          subject={{ name: t('share.sharedSetup'), tune: setup }}
          against={{ name: basisLabel(against, t), tune: against.tune }}
        />
      </Panel>
    </>
  );
}

function Conditions({ setup }: { setup: SharedSetup }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner text={t('share.caution')} />
      <Panel label={t('setup.air')}>
        <AirValues weather={setup.weather} />
      </Panel>
      <EnginePanel setup={setup} />
      <TrackPanel
        name={setup.trackName}
        lengthM={null}
        lapTimeS={setup.lapTimeS}
        maxSpeedKmh={setup.maxSpeedKmh}
      />
    </>
  );
}

export function ReceiveScreen({ code }: { code?: string }) {
  const { t } = useTranslation();
  const model = useModel();
  const [pasted, setPasted] = useState<string | null>(null);
  const text = pasted ?? code ?? '';
  const reading = useMemo(() => readShare(text, model), [text, model]);
  const id = reading.ok ? sharedSetupId(reading.code) : null;
  const { data: saved, isPending } = useSetup(id);
  const [busy, run] = useBusy();
  const { navigator } = services();

  async function save() {
    if (reading.ok && id && (await saveSharedSetup(id, reading.setup))) showAllSetups();
  }

  return (
    <Page
      title={t('share.receive')}
      help="sharing"
      testID="receive-screen"
      aside={
        reading.ok && (
          <>
            {saved && !busy && <Banner tone="right" text={t('share.alreadySaved')} />}
            <SharedPreview setup={reading.setup} />
          </>
        )
      }
      footer={
        saved && !busy ? (
          <Button
            kind="primary"
            label={t('share.openSaved')}
            onPress={() => navigator.open('setup', { setupId: saved.id })}
            testID="open-saved"
          />
        ) : (
          <Button
            kind="primary"
            label={t('share.save')}
            disabled={!reading.ok || isPending || busy}
            onPress={() => run(save)}
            testID="confirm"
          />
        )
      }
    >
      {reading.ok ? (
        <Conditions setup={reading.setup} />
      ) : (
        <>
          <Message icon="paste" title={t('share.pasteTitle')} text={t('share.pasteHint')} />
          <TextField
            multiline
            label={t('share.paste')}
            error={text.trim() ? t(`share.refusal.${reading.reason}`) : undefined}
            value={text}
            onChange={setPasted}
            autoCapitalize="none"
            autoCorrect={false}
            testID="shared-text"
          />
        </>
      )}
    </Page>
  );
}
