import { useTranslation } from 'react-i18next';
import type { Advice } from '../../core/answer/answer';
import { isElsewhere } from '../../core/atTrack';
import type { Setup } from '../../core/records/setup';
import { type SetupDraft, trackFields } from '../../core/setupDraft';
import { services } from '../../state/services';
import { createSetup } from '../../state/setups/setups';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { useWide } from '../../ui/theme';
import { AcceptButtons } from '../../widgets/advice/AcceptButtons';
import { AdviceCurve } from '../../widgets/advice/AdviceCurve';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { AdviceDetails, Answer } from '../../widgets/advice/RecommendationCard';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { AirForm } from '../../widgets/air/AirForm';
import { ChangeOver } from '../../widgets/ChangeOver';
import { Page } from '../../widgets/Page';
import { KartFuel } from '../../widgets/setup/KartFuel';
import { SetupNameField } from '../../widgets/setup/SetupNameField';
import { setupInput } from '../../widgets/setup/setupInput';
import { setupName } from '../../widgets/setup/setupName';
import { useSetupDraft } from '../../widgets/setup/useSetupDraft';
import { EngineFields } from '../../widgets/tune/EngineFields';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { engineName } from '../../widgets/tune/names';
import { useBusy } from '../../widgets/useBusy';
import { AnswerFlags, AwaitingAir } from './AnswerHead';

/** The answer stays in view and follows the air as it is typed. Saving makes a new setup. */
export function Adapter({ draft: initial, adapted }: { draft: SetupDraft; adapted: Setup | null }) {
  const { t } = useTranslation();
  const wide = useWide();
  const form = useSetupDraft(initial);
  const { draft, weather, track, update, setEngine, setTrack } = form;
  const { request, recommendation, withCarburetor } = useAdvice(form, adapted);
  const [busy, run] = useBusy();

  const save = (advice: Advice) =>
    run(async () => {
      const placed = isElsewhere(weather, track) ? { ...draft, ...trackFields() } : draft;
      if (await createSetup({ ...setupInput(placed, advice), parentId: adapted?.id ?? null }))
        services().navigator.home();
    });

  const details = request && recommendation && (
    <Stack gap="l">
      <Stack>
        <AdviceNotes recommendation={recommendation} />
        <ChangeOver request={request} />
      </Stack>
      <AdviceDetails recommendation={recommendation} />
      <AdviceCurve recommendation={recommendation} />
    </Stack>
  );

  return (
    <Page
      title={t(adapted ? 'adapt.title' : 'adapt.quickTitle')}
      help="adapt"
      exit="close"
      testID="adapt-screen"
      pinAside
      aside={
        <>
          <Stack gap="xs">
            {recommendation ? (
              <Answer recommendation={recommendation} />
            ) : (
              <AwaitingAir name={adapted ? setupName(adapted, t) : engineName(draft, t)} />
            )}
            {recommendation && !wide && <AnswerFlags recommendation={recommendation} />}
          </Stack>
          {wide && details}
        </>
      }
      footer={
        <AcceptButtons
          recommendation={recommendation}
          withCarburetor={withCarburetor}
          onAccept={save}
          disabled={busy}
        />
      }
    >
      {!adapted && <EngineFields engine={draft} onChange={setEngine} />}
      <KartFuel form={form} />
      <AirForm
        draft={draft.air}
        onChange={(air) => update({ air })}
        trackId={track?.id ?? null}
        onTrack={setTrack}
      />
      {!wide && details}
      <Panel label={t('adapt.fuelAndName')}>
        <FuelFields fuel={draft} onChange={update} />
        <SetupNameField form={form} />
      </Panel>
    </Page>
  );
}
