import { useState } from 'react';
import { standingOf } from '../../core/answer/standing';
import { fuelOf, jettingOf } from '../../core/records/pick';
import { isRealAir } from '../../core/records/reading';
import { type FuelDraft, type JettingDraft, resolveFuel, resolveJetting } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/fittings/fittings';
import { currentToday } from '../../state/here/current';
import type { Entrant } from '../../state/karts/newKart';
import { FormDialog } from '../FormDialog';
import { FuelFields } from '../tune/FuelFields';
import { JettingFields } from '../tune/JettingFields';

/** Says what is in the carburetor and the tank. */
export function FittedDialog({ facts, name, onClose }: Entrant & { onClose: () => void }) {
  const { t } = useTranslation();
  const model = useModel();
  const { fitted, basis } = standingOf(facts, model);
  const [changes, setChanges] = useState<Partial<FuelDraft & JettingDraft>>({});
  const update = (change: typeof changes) => setChanges((current) => ({ ...current, ...change }));
  const draft = {
    ...facts.type,
    ...fuelOf(facts.fuel ?? basis.tune),
    ...jettingOf(fitted ?? basis.tune),
    mainJet: fitted?.mainJet ?? null,
    ...changes,
  };
  const [fuel, parts] = [resolveFuel(draft), resolveJetting(draft, model)];
  const isSpare = facts.engine !== null && facts.kart === null;

  /** Another jet went in today. Any other correction leaves the air that the jet went in with. */
  function airOfFitting() {
    if (!fitted || draft.mainJet === fitted.mainJet) return fitted?.weather ?? null;
    const { weather } = currentToday();
    return weather && isRealAir(weather) ? weather : null;
  }

  return (
    <FormDialog
      title={t('garage.fitted.title')}
      onClose={onClose}
      unsaved={Object.keys(changes).length > 0}
      onSave={
        fuel &&
        parts &&
        (() =>
          recordFitted([{ facts, name, parts, fuel, weather: airOfFitting() }], {
            text: t('garage.fitted.noted'),
            name,
          }))
      }
    >
      <JettingFields setup={draft} onChange={update} />
      {!isSpare && <FuelFields fuel={draft} onChange={update} />}
    </FormDialog>
  );
}
