export type DialogState = { shown: boolean; covered: boolean; onClose: () => void };

/** Sends Back to the top dialog. A phone's Modal does that by itself. */
export function useDialogBack(_dialog: DialogState): void {}
