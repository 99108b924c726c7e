import { answer, type Question } from '../../core/answer/answer';
import { factsFor } from '../../core/facts/paddock';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { useTodayOf } from '../setup/SetupAir';
import type { DraftForm } from '../setup/useSetupDraft';

/** The answer for a form's engine, fuel and air. Null while one of them, or the kart, is still to be given. */
export function useAdvice(form: DraftForm, about: Pick<Question, 'from' | 'entered'>) {
  const model = useModel();
  const paddock = useStore((state) => state.paddock);
  const wet = useTodayOf(form)?.wet;
  const { draft, facts, fuel, weather, complete, needsKart } = form;
  if (!weather || !complete.engine || needsKart) return null;
  const question = { ...about, weather, fuel, wet };
  return {
    facts,
    question,
    answer: answer(facts, question, model),
    withCarburetor: (evo: boolean) => answer(factsFor(paddock, { ...draft, evo }), question, model).advice,
  };
}

export type FormAdvice = NonNullable<ReturnType<typeof useAdvice>>;
