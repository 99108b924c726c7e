export const data = {
  notice: {
    saveFailed: 'That could not be saved, and nothing was changed. Try again.',
    storageFull: 'This device is out of storage, so nothing was saved. Free some space and try again.',
    recordMissing: 'That has been deleted, so nothing was changed.',
    draftFailed: 'Your unfinished setup could not be stored. Save it before you close the app.',
    undone: 'Undone',
    setupDeleted: 'Setup deleted',
    noteDeleted: 'Note deleted',
    trackDeleted: 'Track deleted',
    partDeleted: 'Part removed',
    rulesReset: 'Rule lists reset',
    backupSaved: 'Backup made',
    restored: 'Backup restored',
  },
} as const;
