export const install = {
  title: 'Add to your Home Screen',
  whyFirst:
    'Do this before you enter anything. In the browser, your data can be erased after seven days without a visit. On the Home Screen it stays.',
  whyMove:
    'In the browser, your data can be erased after seven days without a visit. On the Home Screen it stays, but the app starts empty there, so take a backup along.',
  step: {
    backUp: 'Make a backup, and choose Save to Files.',
    add: 'In the browser’s menu, tap Share, then Add to Home Screen.',
    open: 'From now on, open Carb Tuner by its icon.',
    restore: 'Open Carb Tuner by its icon, and restore that file.',
  },
  already: 'Already added? Use the icon: what you entered there does not show here.',
  later: 'Not now',
  bringTitle: 'Bring your data along',
  bringText:
    'On the Home Screen, Carb Tuner starts empty. Anything you entered in the browser is still there: make a backup there, then restore it here.',
  fresh: 'Nothing to bring',
} as const;
