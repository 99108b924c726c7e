import type { Topic } from '../topic';

export const data: Topic = {
  title: 'Your data and backups',
  sections: [
    {
      heading: 'Where it lives',
      text: 'On this device, and nowhere else. There is no account, and the app sends nothing. So a lost phone, a deleted app or cleared browser data takes your season with it, unless you have a backup.',
    },
    {
      heading: 'Back up after each race weekend',
      text: 'In Preferences, tap Back up now. One file holds your setups, notes, tracks, karts, runs, parts, rules and preferences. Mail it to yourself or put it in a cloud drive.',
    },
    {
      heading: 'Restore, or move to a new phone',
      text: 'Tap Restore a backup and choose the file. You see what will be added, changed and deleted, and whose jet moves, before anything happens. Merge keeps both phones’ work, deletions included, and doing it twice does no harm. Replace makes this device an exact copy of the backup.',
    },
    {
      heading: 'Changed your mind?',
      text: 'Tap Undo on the message, or open Recent actions in Preferences to undo something earlier. The way back from the last restore stays in Preferences even after you close the app.',
    },
    {
      heading: 'In a browser',
      text: 'Your data belongs to the address where you opened the app, in that browser. A private window forgets it on closing. Installing the app to your home screen makes the browser far less likely to clear it.',
    },
  ],
};
