import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Move } from '../../core/answer/moves';
import type { Column } from '../../core/logbook/columns/headings';
import type { Sheet } from '../../core/logbook/columns/sheet';
import type { Answers } from '../../core/logbook/questions';
import { useRecentActions } from '../../state/actions/act';
import { movesOf } from '../../state/logbook/confirm';
import type { Choices } from '../../state/logbook/layouts';
import { type Planned, planLogbook } from '../../state/logbook/plan';
import { type Taken, type Ticks, takenOf } from '../../state/logbook/taken';
import { useJob } from '../../widgets/useJob';

/** Keeps a sheet's plan in step with the user's choices. `taken` is set once all of it is worked out and nothing waits. */
export function usePlan(sheet: Sheet, recalled: Choices, onFailure: (error: unknown) => void) {
  const [choices, setChoices] = useState(recalled);
  const [ticks, setTicks] = useState<Ticks>({});
  const [plan, setPlan] = useState<Planned>();
  const [effect, setEffect] = useState<{ of: Taken; moves: Move[] }>();
  const { run, fraction } = useJob();
  useEffect(() => {
    run((pace) => planLogbook(sheet, choices, pace)).then((made) => made && setPlan(made), onFailure);
  }, [run, sheet, choices, onFailure]);
  // An earlier action can be undone from here, which outdates the plan.
  useEffect(() => useRecentActions.subscribe(() => setChoices((last) => ({ ...last }))), []);

  const isReady = plan?.choices === choices && plan.waiting === 0;
  const taken = useMemo(() => (isReady ? takenOf(plan, ticks) : undefined), [isReady, plan, ticks]);
  useEffect(() => {
    if (plan && taken)
      run((pace) => movesOf(plan, taken, pace)).then((moves) => moves && setEffect({ of: taken, moves }));
  }, [run, plan, taken]);

  const onAnswer = useCallback(
    (more: Answers) => setChoices((last) => ({ ...last, answers: { ...last.answers, ...more } })),
    [],
  );
  const onColumns = useCallback((columns: Column[]) => setChoices((last) => ({ ...last, columns })), []);
  const onTick = useCallback((more: Ticks) => setTicks((last) => ({ ...last, ...more })), []);
  return {
    plan,
    taken: effect?.of === taken ? taken : undefined,
    moves: effect?.moves ?? [],
    checked: fraction,
    answers: choices.answers,
    ticks,
    onAnswer,
    onColumns,
    onTick,
  };
}
