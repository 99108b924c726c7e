import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leanWarnings } from '../../core/mixture/warnings';
import { chooseSource } from '../../core/recommend/source';
import { readShare, type SharedSetup } from '../../core/sharing/shareCode';
import { postNotice } from '../../state/actions/notices';
import { useModel } from '../../state/answers/model';
import { services } from '../../state/services';
import { useSetup } from '../../state/setups/queries';
import { saveSharedSetup, sharedSetupId } from '../../state/setups/shared';
import { useTrusted } from '../../state/trusted';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { TextField } from '../../ui/TextField';
import { sourceLabel } from '../../widgets/advice/sourceName';
import { AirValues } from '../../widgets/air/AirValues';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { Page } from '../../widgets/Page';
import { SharedHeading } from '../../widgets/SharedSetup';
import { EnginePanel, TrackPanel } from '../../widgets/setup/SetupFacts';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { useBusy } from '../../widgets/useBusy';

/** The setup is judged only by what the receiver trusts: their reference, or else the baseline. */
function SharedPreview({ setup }: { setup: SharedSetup }) {
  const { t } = useTranslation();
  const model = useModel();
  const trusted = useTrusted(null);
  const { snapshot: own } = useMemo(() => chooseSource(setup, trusted, model), [setup, trusted, model]);
  return (
    <>
      <Panel testID="shared-setup">
        <SharedHeading setup={setup} />
        <JettingFacts jetting={setup} />
      </Panel>
      <LeanWarnings warnings={leanWarnings(setup, own, model)} against={own} />
      <PartNotes setup={setup} />
      <Panel>
        <MixturePreview
          subject={{ name: t('share.sharedSetup'), tune: setup }}
          against={{ name: sourceLabel(own, t), tune: own.tune }}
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
    if (!reading.ok || !id || !(await saveSharedSetup(id, reading.setup))) return;
    postNotice({ text: t('share.saved') });
    navigator.home();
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
