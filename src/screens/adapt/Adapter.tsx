import type { Advice } from '../../core/answer/answer';
import type { Setup } from '../../core/records/setup';
import type { SetupDraft } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { showAllSetups } from '../../state/setups/filter';
import { createSetup } from '../../state/setups/setups';
import { Later } from '../../ui/Later';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { useWide } from '../../ui/theme';
import { AcceptButtons } from '../../widgets/advice/AcceptButtons';
import { AdviceCurve } from '../../widgets/advice/AdviceCurve';
import { AdviceDetails } from '../../widgets/advice/AdviceDetails';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { Recommendation } from '../../widgets/advice/Recommendation';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { ChangeOver } from '../../widgets/ChangeOver';
import { AssumedSpread } from '../../widgets/here/AssumedSpread';
import { Page } from '../../widgets/Page';
import { KartChoice } from '../../widgets/setup/KartChoice';
import { KartFuel } from '../../widgets/setup/KartFuel';
import { PlaceAndAir } from '../../widgets/setup/PlaceAndAir';
import { AsTodaysAir, SetupAir, useCanBeTodaysAir } from '../../widgets/setup/SetupAir';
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
  const { draft, update, setEngine } = form;
  const asked = useAdvice(form, { from: adapted });
  const asTodaysAir = useCanBeTodaysAir(form) && draft.asTodaysAir;
  const [busy, run] = useBusy();

  const save = (advice: Advice) =>
    run(async () => {
      const input = { ...setupInput(form, advice), parentId: adapted?.id ?? null };
      if (await createSetup(input, { asTodaysAir })) showAllSetups();
    });

  const details = asked && (
    <Stack gap="l">
      <Stack>
        <AdviceNotes answer={asked.answer} advice={asked.answer.advice} />
        <AssumedSpread facts={asked.facts} question={asked.question} />
        <ChangeOver facts={asked.facts} question={asked.question} />
      </Stack>
      <Later>
        <AdviceDetails asked={asked} />
        <AdviceCurve answer={asked.answer} />
      </Later>
    </Stack>
  );

  return (
    <Page
      title={t(adapted ? 'adapt.title' : 'adapt.quickTitle')}
      help={adapted ? 'adapt' : 'startingJet'}
      exit="close"
      testID="adapt-screen"
      pinAside
      aside={
        <>
          <Stack gap="xs">
            <PlaceAndAir form={form} />
            {asked ? (
              <Recommendation asked={asked} />
            ) : (
              <AwaitingAir name={adapted ? setupName(adapted, t) : engineName(draft, t)} />
            )}
            {asked && !wide && <AnswerFlags answer={asked.answer} />}
          </Stack>
          {wide && details}
        </>
      }
      footer={<AcceptButtons form={form} asked={asked} onAccept={save} disabled={busy} />}
    >
      {!adapted && <EngineFields engine={draft} onChange={setEngine} />}
      <KartChoice form={form} withFuel />
      <KartFuel form={form} />
      <SetupAir form={form} />
      <AsTodaysAir form={form} />
      {!wide && details}
      <Panel label={t('adapt.fuelAndName')}>
        <FuelFields fuel={draft} onChange={update} />
        <SetupNameField form={form} />
      </Panel>
    </Page>
  );
}
