import { create } from 'zustand';

/** What the store's own actions have to say. Each code is worded under `data.notice`. */
export type NoticeCode =
  | 'saveFailed'
  | 'storageFull'
  | 'recordMissing'
  | 'draftFailed'
  | 'undone'
  | 'setupDeleted'
  | 'noteDeleted'
  | 'trackDeleted'
  | 'trackRenamed'
  | 'partDeleted'
  | 'partsChanged'
  | 'rulesReset'
  | 'targetRaised'
  | 'targetDropped'
  | 'backupSaved'
  | 'backupHandedOver'
  | 'backupFailed'
  | 'backupTooLarge'
  | 'restored';

/** A code, or text that the caller has already translated. `also` is what followed from the action. */
export type NoticeMessage = ({ code: NoticeCode } | { text: string }) & { also?: NoticeCode };

export type Notice = {
  id: number;
  tone: 'info' | 'error';
  message: NoticeMessage;
  /** Takes the action back and dismisses the notice. If that fails, it says so and offers to try again. */
  undo?: () => Promise<boolean>;
};

/** One notice shows at a time: a new one takes the place of the last. */
export const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));

let lastId = 0;

export function postNotice(message: NoticeMessage, options: Partial<Pick<Notice, 'tone' | 'undo'>> = {}) {
  useNotices.setState({ notice: { id: ++lastId, tone: 'info', message, ...options } });
}

export function dismissNotice(id: number): void {
  if (useNotices.getState().notice?.id === id) useNotices.setState({ notice: null });
}
