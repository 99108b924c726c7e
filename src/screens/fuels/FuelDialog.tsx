import { useState } from 'react';
import { isNameTaken } from '../../core/garage/names';
import type { Fuel } from '../../core/records/fuel';
import { isSameFuel } from '../../core/records/pick';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { type FuelDraft, resolveFuel } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { correctFuel, createFuel, deleteFuel, type FuelValues, useFuelUses } from '../../state/fuels/fuels';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { CheckRow } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { FormDialog } from '../../widgets/FormDialog';
import { Correction } from '../../widgets/fuels/Correction';
import { FuelFigureFields } from '../../widgets/tune/FuelFields';
import { useTeamFuel } from './useTeamFuel';

const BLANK = { fuelDensity: null, oilPercent: null, ethanolPercent: null };

function DeleteUnused({ fuel: { id, name } }: { fuel: Fuel }) {
  const { t } = useTranslation();
  const uses = useFuelUses(id);
  const inTank = useStore(({ karts }) => karts.some(({ fuelId }) => fuelId === id));
  if (inTank || !uses || uses.runs + uses.proofs + uses.setups > 0) return null;
  return (
    <Button
      kind="danger"
      icon="remove"
      label={t('common.delete')}
      onPress={() => deleteFuel(id, { text: t('garage.fuel.deleted'), name })}
      testID="delete"
    />
  );
}

/** Edits the fuel or, with none, adds one that starts from the team's present figures. */
export function FuelDialog({ fuel, onClose }: { fuel?: Fuel; onClose: () => void }) {
  const { t } = useTranslation();
  const [{ fuels, paddock }] = useState(useStore.getState);
  const team = useTeamFuel();
  const present = paddock.karts.find(({ kart }) => kart?.id === team.moving[0]?.id)?.fuel;
  const [changes, setChanges] = useState<Partial<FuelDraft & { name: string }>>({});
  const [forTeam, setForTeam] = useState(false);
  const [correction, setCorrection] = useState<FuelValues | null>(null);
  const update = (change: typeof changes) => setChanges((current) => ({ ...current, ...change }));
  const draft = {
    ...(fuel ?? present ?? fuels[0] ?? BLANK),
    name: fuel?.name ?? '',
    fuelId: null,
    ...changes,
  };
  const name = draft.name.trim();
  const taken = changes.name !== undefined && isNameTaken(name, fuels, fuel?.id);
  const mix = taken ? null : resolveFuel(draft);
  if (fuel && correction)
    return (
      <Correction fuel={fuel} values={correction} onCancel={() => setCorrection(null)} onDone={onClose} />
    );

  async function save(values: FuelValues): Promise<boolean> {
    if (!fuel)
      return createFuel(values, forTeam, {
        text: forTeam ? team.done : t('garage.fuel.added'),
        name,
      });
    if (isSameFuel(fuel, values)) return correctFuel(fuel.id, values, { text: t('garage.fuel.saved'), name });
    setCorrection(values);
    return false;
  }

  return (
    <FormDialog
      title={t(fuel ? 'tune.fuel' : 'garage.fuel.add')}
      saveLabel={t(fuel ? 'common.save' : 'common.add')}
      onSave={mix && (() => save({ ...mix, name }))}
      unsaved={Object.keys(changes).length > 0}
      onClose={onClose}
    >
      <TextField
        label={t('terms.field.name')}
        placeholder={t('common.optional')}
        value={draft.name}
        onChange={(next) => update({ name: next })}
        error={taken ? t('garage.nameTaken') : undefined}
        maxLength={TEXT_LIMITS.name}
        testID="name"
      />
      <FuelFigureFields fuel={draft} onChange={update} />
      {fuel && <DeleteUnused fuel={fuel} />}
      {!fuel && team.moving.length > 0 && (
        <CheckRow
          flush
          label={team.label}
          detail={team.detail}
          value={forTeam}
          onChange={setForTeam}
          testID="for-team"
        />
      )}
    </FormDialog>
  );
}
