export const start = {
  otherTab: 'Carb Tuner is open in another tab',
  otherTabText: 'Only one tab at a time can use your data. Close the other one, and this one takes over.',
  noStorage: 'Storage is not available',
  noStorageText:
    'Nothing has been changed. Check that the device has free space. In a browser, leave private mode, allow site data, and use an address that starts with https or is on this computer.',
  full: 'This device is out of storage',
  fullText: 'Nothing has been changed. Free some space, then try again.',
  missing: 'Reload to carry on',
  missingText:
    'Part of the app could not be loaded, most likely because a new version has replaced it. Reload while you have a connection. Everything you saved is safe.',
  reload: 'Reload',
  retry: 'Try again',
} as const;
