import { useState } from 'react';
import { PRESETS } from '../../catalog/presets';
import { bareFacts } from '../../core/facts/paddock';
import { freeName, isNameTaken } from '../../core/garage/names';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { createKart, createKartAround } from '../../state/karts/karts';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Flag } from '../../ui/Flag';
import { Columns } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { airBlocker } from '../air/airText';
import { Folded } from '../Folded';
import { Dialog } from '../Page';
import { EngineFields } from '../tune/EngineFields';
import { FuelFields } from '../tune/FuelFields';
import { carburetorName, engineName, fuelText } from '../tune/names';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';
import { FoundFields } from './FoundFields';
import { engineTitle, vehicleOf } from './names';
import { ProveButton } from './ProveButton';
import { type KartDraft, useKartDraft } from './useKartDraft';

const NEW = 'new';

/** Answers for the Evo would be 40% lean in the older carburetor, so Add asks this first. */
function WhichCarburetor({ shown: { type, parts }, update }: KartDraft) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="caution"
      text={t('garage.found.whichCarburetor', {
        jet: String(parts.mainJet),
        carburetor: carburetorName(!type.evo, t),
      })}
      testID="which-carburetor"
    >
      <Columns>
        {[!type.evo, type.evo].map((evo) => (
          <Button
            key={String(evo)}
            label={carburetorName(evo, t)}
            onPress={() => update({ type: { ...type, evo }, sureOfCarburetor: evo === type.evo })}
            testID={`mine-is-evo-${evo}`}
          />
        ))}
      </Columns>
    </Banner>
  );
}

export function AddKart({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const karts = useStore((store) => store.karts);
  const reference = useStore((store) => store.paddock.reference);
  const spares = useStore((store) => store.paddock.spares).filter(({ engine }) => !engine?.retired);
  const [typedName, setName] = useState('');
  const draft = useKartDraft();
  const [questionedJet, setQuestionedJet] = useState<number | null>(null);
  const [busy, run] = useBusy();
  const { shown, told, update } = draft;
  const { type, spare, setup, fuel } = shown;
  const usualName = freeName(engineName(type, t), karts);
  const name = typedName.trim() || usualName;
  const nameError = !busy && isNameTaken(name, karts) ? t('garage.nameTaken') : undefined;
  const unanswered = draft.asksVerdict && shown.reply === null ? t('garage.found.sayHow') : undefined;
  const unrestricted =
    !type.restrictor && PRESETS[type.presetId].restrictors.length > 0
      ? t('tune.restrictorNeeded')
      : undefined;
  const blocker =
    nameError ??
    unrestricted ??
    unanswered ??
    (draft.resolvedAir && airBlocker(draft.resolvedAir, t, format));
  const found = told?.found;
  const ranWell =
    told && found?.weather && found.verdict === 'right'
      ? { ...type, ...told.fuel, ...found.parts, weather: found.weather }
      : setup;

  async function add() {
    if (draft.asksCarburetor) return setQuestionedJet(shown.parts.mainJet);
    if (!told) return;
    const added = spare?.engine
      ? createKartAround(name, spare.engine.id, told.fuel)
      : createKart(name, type, setup?.id ?? null, told);
    if (await added) onClose();
  }

  return (
    <Dialog
      title={t(`garage.${vehicleOf(type)}.add`)}
      onClose={onClose}
      unsaved={typedName.trim() !== '' || draft.touched}
      footer={
        draft.asksCarburetor && questionedJet === shown.parts.mainJet ? (
          <WhichCarburetor {...draft} />
        ) : (
          <>
            {blocker ? <Flag centred tone="caution" text={blocker} testID="blocker" /> : null}
            <ProveButton
              claim={ranWell && { tune: ranWell, facts: bareFacts(type, reference) }}
              label={t('common.add')}
              disabled={busy || !told || Boolean(blocker)}
              onPress={() => run(add)}
            />
          </>
        )
      }
    >
      <TextField
        label={t('terms.field.name')}
        placeholder={usualName}
        value={typedName}
        onChange={setName}
        error={nameError}
        maxLength={TEXT_LIMITS.name}
        testID="name"
      />
      {spares.length > 0 && (
        <Choice
          compact
          label={t('terms.field.presetId')}
          testID="spare"
          options={[
            { value: NEW, label: t('garage.engine.new') },
            ...spares.map((facts) => ({ value: facts.engine?.id ?? NEW, label: engineTitle(facts, t) })),
          ]}
          value={spare?.engine?.id ?? NEW}
          onChange={(id) =>
            update({ spare: spares.find(({ engine }) => engine?.id === id) ?? null, setup: null, parts: {} })
          }
        />
      )}
      {!spare && (
        <>
          <EngineFields
            engine={type}
            onChange={(next) => update({ type: next, setup: null, sureOfCarburetor: false })}
          />
          <FoundFields {...draft} />
        </>
      )}
      <Folded
        label={t(shown.verdict ? 'garage.found.fuel' : 'tune.fuel')}
        summary={fuelText(draft.usualFuel, format, t)}
        testID="other-fuel"
      >
        <FuelFields fuel={fuel} onChange={draft.updateFuel} />
      </Folded>
    </Dialog>
  );
}
