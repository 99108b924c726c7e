export const start = {
  otherTab: 'Carb Tuner is open in another tab',
  otherTabText: 'Only one tab at a time can use your data. Close the other one, and this one takes over.',
  noStorage: 'Storage is not available',
  noStorageText:
    'Nothing has been changed. Check that the device has free space. In a browser, leave private mode, allow site data, and use an address that starts with https or is on this computer.',
  retry: 'Try again',
} as const;
