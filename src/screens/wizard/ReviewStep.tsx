import { useTranslation } from 'react-i18next';
import { isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import type { Tune } from '../../core/records/tune';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { Beside, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Plate } from '../../ui/Plate';
import { CheckRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { AirValues } from '../../widgets/air/AirValues';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { MarkedLean } from '../../widgets/mixture/MarkedLean';
import { KartFuel } from '../../widgets/setup/KartFuel';
import { EnginePanel, TrackPanel } from '../../widgets/setup/SetupFacts';
import { SetupNameField } from '../../widgets/setup/SetupNameField';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { JettingFacts } from '../../widgets/tune/JettingFacts';
import { engineName } from '../../widgets/tune/names';
import { PartNotes } from '../../widgets/tune/PartNotes';
import { useDraftWarnings } from './useDraftWarnings';

const NO_KART = 'none';

type Props = { form: DraftForm; tune: Tune; saved: Setup | null };

function Belonging({ form, saved }: Omit<Props, 'tune'>) {
  const { draft, update } = form;
  const { t } = useTranslation();
  const karts = useStore((state) => state.karts).filter((kart) => isSameType(kart, draft));
  const kart = karts.find(({ id }) => id === draft.kartId);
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
      {karts.length > 0 && (
        <Choice
          compact
          label={t('terms.field.kart')}
          testID="kartId"
          options={[
            ...karts.map(({ id, name }) => ({ value: id, label: name })),
            { value: NO_KART, label: t('common.none') },
          ]}
          value={kart?.id ?? NO_KART}
          onChange={(value) => update({ kartId: value === NO_KART ? null : value })}
        />
      )}
      {(!saved || draft.asKnownGood) && <KartFuel form={form} handsOver={draft.asKnownGood} />}
      {kart && kart.knownGoodSetupId !== saved?.id && (
        <CheckRow
          flush
          label={t('wizard.asKnownGood', { kart: kart.name })}
          detail={kart.target ? t('wizard.endsTarget') : undefined}
          value={draft.asKnownGood}
          onChange={(asKnownGood) => update({ asKnownGood })}
          testID="as-known-good"
        />
      )}
    </Stack>
  );
}

export function ReviewStep({ form, tune, saved }: Props) {
  const { t } = useTranslation();
  const { draft } = form;
  const lean = useDraftWarnings(draft, tune, saved);
  return (
    <>
      <Panel>
        <Beside lead={<Plate size="small" plain value={String(tune.mainJet)} testID="fact-mainJet" />}>
          <Text variant="heading">{engineName(tune, t)}</Text>
          <Text variant="small" tone="quiet">
            {t('wizard.twoWays')}
          </Text>
        </Beside>
        {lean && <LeanWarnings {...lean} />}
        {draft.kartId && <MarkedLean tune={tune} kartId={draft.kartId} />}
        <PartNotes setup={tune} />
        <JettingFacts jetting={tune} />
      </Panel>
      <Belonging form={form} saved={saved} />
      <Panel label={t('setup.air')}>
        <AirValues weather={tune.weather} />
      </Panel>
      <EnginePanel setup={tune} />
      <TrackPanel {...draft} name={draft.trackName.trim()} />
    </>
  );
}
