import { useEffect, useState } from 'react';
import { type Answers, NO_ANSWERS, withAnswers } from '../../core/loggers/matching/answers';
import type { Batch, Chosen } from '../../core/loggers/matching/match';
import type { OpenedFile } from '../../core/loggers/openLoggerFile';
import { useRecentActions } from '../../state/actions/act';
import { type FilePlan, type ImportPlan, planImport } from '../../state/loggers/importFiles';

/** `said` holds for all like files, and `chosen` for this one. */
export type Answer = (plan: FilePlan, said: Partial<Answers>, chosen?: Chosen) => void;

const asks = ({ state, probes, unitsGuessed }: FilePlan) =>
  state === 'waiting' || unitsGuessed || probes.some(({ role }) => !role);

/** Files with a question come first, and stay where they are once it is answered. */
function inOrder(plan: ImportPlan, last?: ImportPlan | null): ImportPlan {
  const placeOf = (file: FilePlan) =>
    last ? last.files.findIndex(({ opened }) => opened === file.opened) : Number(!asks(file));
  return { ...plan, files: [...plan.files].sort((a, b) => placeOf(a) - placeOf(b)) };
}

/** The files with the user's answers, and what importing them would do. The last plan stays in view until the next is made. */
export function useImport(files: readonly OpenedFile[]) {
  const actions = useRecentActions((recent) => recent.actions);
  const [batch, setBatch] = useState<Batch>({ files, said: NO_ANSWERS, chosen: {} });
  const [planned, setPlanned] = useState<{ batch: Batch; plan: ImportPlan | null }>();
  useEffect(() => {
    let wanted = true;
    planImport(batch).then(
      (plan) => wanted && setPlanned((last) => ({ batch, plan: plan && inOrder(plan, last?.plan) })),
    );
    return () => {
      wanted = false;
    };
  }, [batch, actions]);

  const answer: Answer = ({ file: { contentId } }, said, chosen) =>
    setBatch((last) => ({
      files,
      said: withAnswers(last.said, said),
      chosen: { ...last.chosen, [contentId]: { ...last.chosen[contentId], ...chosen } },
    }));

  /** Once files are in their runs, choosing "a new run" again would make another. */
  const settle = () =>
    setBatch((last) => ({
      ...last,
      chosen: Object.fromEntries(
        Object.entries(last.chosen).map(([id, chosen]) => [id, { ...chosen, runId: undefined }]),
      ),
    }));

  return { batch, plan: planned?.plan, isCurrent: planned?.batch === batch, answer, settle };
}
