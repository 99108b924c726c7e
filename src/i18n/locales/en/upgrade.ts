export const upgrade = {
  busy: 'Updating your data',
  busyText: 'This happens once. If it is interrupted, nothing is lost.',
  moved: 'This version of the app gives other answers for:',
  seen: 'OK',
} as const;
