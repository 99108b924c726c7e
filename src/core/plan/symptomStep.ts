import { answer, type Question } from '../answer/answer';
import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import { type Fault, trialFor } from '../mixture/symptoms';
import type { Model } from '../model';
import { jettingOf } from '../records/pick';
import type { Band, Jetting } from '../records/tune';

export type Symptom = { band: Band; fault: Fault };

/**
 * The first change to try, from what is fitted, and how the engine would then run. Without today's air it is
 * judged in the air of the proof. Null where what is in a kart is unknown; `trial` is null where there is no step left.
 */
export function symptomStep(
  facts: EngineFacts,
  { band, fault }: Symptom,
  today: Question | null,
  model: Model,
) {
  const { fitted, basis, proof } = standingOf(facts, model);
  // The reference has no fitting until it is made a kart, so its own parts stand in.
  const parts = fitted ?? (facts.kart ? null : proof);
  if (!parts) return null;
  const question = today ?? { weather: basis.tune.weather };
  const runOn = (entered: Jetting) => answer(facts, { ...question, entered }, model).ifLeft;
  const from = jettingOf(parts);
  const before = runOn(from);
  if (!before) return null;
  const step = trialFor(before.tune, band, fault, model);
  const outcome = step && runOn({ ...from, [step.part]: step.to });
  // Until it is on record, the answer would go on asking for the jet that was lean.
  const leanToLog = band === 'high' && fault === 'lean' && !before.markedLean && !before.leanWithoutAir;
  return { before: before.tune, leanToLog, trial: step && outcome && { ...step, outcome } };
}
