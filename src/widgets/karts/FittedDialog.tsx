import { useState } from 'react';
import type { Move } from '../../core/answer/moves';
import { standingOf } from '../../core/answer/standing';
import { proofIfMistyped, type RetypedProof } from '../../core/garage/untriedProof';
import { fuelOf, jettingOf } from '../../core/records/pick';
import { isRealAir } from '../../core/records/reading';
import type { FuelMix, Jetting } from '../../core/records/tune';
import { type FuelDraft, type JettingDraft, resolveFuel, resolveJetting } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { correctMistyped, type Fit, previewMistyped, recordFitted } from '../../state/fittings/fittings';
import { currentToday } from '../../state/here/current';
import type { Entrant } from '../../state/karts/newKart';
import { FormDialog } from '../FormDialog';
import { MistypedOrTrying } from '../MistypedOrTrying';
import { FuelFields } from '../tune/FuelFields';
import { JettingFields } from '../tune/JettingFields';
import { useBusy } from '../useBusy';
import { ClaimWarnings } from './ProveButton';

/** `proof` and `moves` are what comes of it if the user mistyped. */
type Question = { fit: Fit; proof: RetypedProof; moves: Move[] };

/** Says what is in the carburetor and the tank. */
export function FittedDialog({ facts, name, onClose }: Entrant & { onClose: () => void }) {
  const { t } = useTranslation();
  const model = useModel();
  const { fitted, basis } = standingOf(facts, model);
  const [changes, setChanges] = useState<Partial<FuelDraft & JettingDraft>>({});
  const [question, setQuestion] = useState<Question | null>(null);
  const [, run] = useBusy();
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

  const noted = { text: t('garage.fitted.noted'), name };

  async function save(entered: { parts: Jetting; fuel: FuelMix }): Promise<boolean> {
    const fit = { facts, name, ...entered, weather: airOfFitting() };
    const proof = proofIfMistyped(facts, entered.parts, entered.fuel, model);
    if (!proof) return recordFitted([fit], noted);
    const effect = await previewMistyped(fit, proof);
    setQuestion(effect && { fit, proof, moves: effect.moves });
    return false;
  }

  async function settle({ fit, proof }: Question, mistyped: boolean) {
    const saved = mistyped
      ? correctMistyped({ ...fit, weather: fitted?.weather ?? null }, proof, {
          text: t('garage.proof.proven'),
          name,
        })
      : recordFitted([fit], noted);
    if (await saved) onClose();
  }

  if (question) {
    const { proof, moves } = question;
    const proofs = facts.proofs.filter(({ id }) => id !== proof.id);
    return (
      <MistypedOrTrying
        title={t('garage.fitted.why')}
        tryingDetail={t('garage.fitted.tryingDetail')}
        moves={moves}
        warnings={<ClaimWarnings tune={proof} facts={{ ...facts, proofs }} />}
        onAnswer={(mistyped) => run(() => settle(question, mistyped))}
        onClose={() => setQuestion(null)}
      />
    );
  }
  return (
    <FormDialog
      title={t('garage.fitted.title')}
      onClose={onClose}
      unsaved={Object.keys(changes).length > 0}
      onSave={fuel && parts && (() => save({ parts, fuel }))}
    >
      <JettingFields setup={draft} onChange={update} />
      {!isSpare && <FuelFields fuel={draft} onChange={update} />}
    </FormDialog>
  );
}
