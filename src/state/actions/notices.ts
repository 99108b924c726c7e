import { create } from 'zustand';
import type { Move } from '../../core/answer/moves';

/** What the store's own actions have to say. Each code is worded under `actions.notice`. */
export type NoticeCode =
  | 'saveFailed'
  | 'storageFull'
  | 'recordMissing'
  | 'draftFailed'
  | 'undone'
  | 'setupDeleted'
  | 'noteDeleted'
  | 'trackDeleted'
  | 'trackSaved'
  | 'partDeleted'
  | 'partsChanged'
  | 'rulesReset'
  | 'rulesChanged'
  | 'cannotUndo'
  | 'inUse'
  | 'setupSaved'
  | 'setupDuplicated'
  | 'setupHidden'
  | 'setupShown'
  | 'noteSaved'
  | 'referenceSet'
  | 'referenceCleared'
  | 'kartAdded'
  | 'kartRenamed'
  | 'backupSaved'
  | 'backupHandedOver'
  | 'backupOffered'
  | 'backupFailed'
  | 'backupTooLarge'
  | 'weekendReceived'
  | 'wentBack'
  | 'exampleLeft'
  | 'exampleStays'
  | 'restored';

/** A code, or text that the caller has already translated. `name` is what the action was done to. */
export type NoticeMessage = ({ code: NoticeCode } | { text: string }) & { name?: string };

export type Notice = {
  id: number;
  tone: 'info' | 'error';
  message: NoticeMessage;
  /** The answers that the action made leaner. */
  leaner?: Move[];
  /** Takes the action back and dismisses the notice. If that fails, it says so and offers to try again. */
  undo?: () => Promise<boolean>;
  /** It has made room for newer answers, and shows only in Today's title bar. */
  folded?: true;
};

/** One notice shows at a time: a new one takes the place of the last. */
export const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));

let lastId = 0;

export function postNotice(
  message: NoticeMessage,
  options: Partial<Pick<Notice, 'tone' | 'undo' | 'leaner'>> = {},
) {
  useNotices.setState({ notice: { id: ++lastId, tone: 'info', message, ...options } });
}

export function dismissNotice(id: number): void {
  if (useNotices.getState().notice?.id === id) useNotices.setState({ notice: null });
}

/** A failure or a leaner answer stays in full. */
export function foldNotice(): void {
  const { notice } = useNotices.getState();
  if (notice?.undo && !notice.folded && notice.tone === 'info' && !notice.leaner?.length)
    useNotices.setState({ notice: { ...notice, folded: true } });
}
