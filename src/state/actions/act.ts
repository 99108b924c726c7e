import { create } from 'zustand';
import { isLeaner } from '../../core/answer/moves';
import { changesFact, type Revision } from '../../core/facts/kinds';
import { undoRevisions } from '../../db/edit/undo';
import { timestamp } from '../services';
import { dismissNotice, type NoticeMessage, postNotice, useNotices } from './notices';
import { type Edit, type Effect, type Work, write } from './write';

export type RecentAction = { id: number; at: string; message: NoticeMessage; undo: () => Promise<boolean> };

const ACTIONS_KEPT = 30;

/** Newest first, since the app was opened. */
export const useRecentActions = create<{ actions: RecentAction[] }>(() => ({ actions: [] }));

type Options = {
  /** For a change that shows on the screen itself. It gets a notice only if an answer got leaner. */
  quiet?: boolean;
  /** In place of the usual undo, for a restore, which has to leave no trace. */
  takeBack?: (edit: Edit, revisions: readonly Revision[]) => Promise<void>;
};

let lastId = 0;

/** A second tap joins the first, and an undo that fails stays on offer: it holds the only copy. */
function undoOf(id: number, work: Work): RecentAction['undo'] {
  let undoing: Promise<boolean> | undefined;
  function undo() {
    undoing ??= write(work, {
      onDone({ moves }) {
        useRecentActions.setState(({ actions }) => ({
          actions: actions.filter((action) => action.id !== id),
        }));
        postNotice({ code: 'undone' }, { leaner: moves.filter(isLeaner) });
      },
      onFailure(code) {
        undoing = undefined;
        if (code === 'saveFailed' || code === 'storageFull') postNotice({ code }, { tone: 'error', undo });
        else postNotice({ code: 'cannotUndo' }, { tone: 'error' });
      },
    });
    return undoing;
  }
  return undo;
}

/**
 * One thing that a user does to the facts. It is a `write` that can be undone, and whose notice names any answer
 * that it makes leaner. `message` says what was done; a function words it once the work is over.
 */
export function act(
  message: NoticeMessage | (() => NoticeMessage),
  work: Work,
  { quiet, takeBack = undoRevisions }: Options = {},
) {
  function onDone({ revisions, moves }: Effect) {
    if (!revisions.some(changesFact)) return;
    const id = ++lastId;
    const said = typeof message === 'function' ? message() : message;
    const undo = undoOf(id, (edit) => takeBack(edit, revisions));
    const action = { id, at: timestamp(), message: said, undo };
    useRecentActions.setState(({ actions }) => ({ actions: [action, ...actions].slice(0, ACTIONS_KEPT) }));
    const leaner = moves.filter(isLeaner);
    const { notice } = useNotices.getState();
    if (!quiet || leaner.length > 0) postNotice(said, { undo, leaner });
    // The Undo on screen is always that of the last action.
    else if (notice?.undo) dismissNotice(notice.id);
  }
  return write(work, { onDone });
}
