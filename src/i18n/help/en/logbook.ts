import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Spreadsheets',
  sections: [
    {
      heading: 'Import your logbook',
      text: 'Choose a workbook (.xlsx) or a CSV file, with one row for each run or setup. Columns are matched by name and unit, such as “Main jet” or “Temp (°F)”. Every row needs a main jet. Where the sheet has verdicts, a row with a kart becomes a run, even without air. Other rows become setups.',
    },
    {
      heading: 'Check before you import',
      text: 'Look at the times and the wet runs: they decide what your runs teach. The app asks whenever something could be read two ways, and remembers your answers for these columns. Tap a value that it filled in to change it, or a column to say what it holds. Unknown columns go to the notes. Bad rows are listed and left out.',
    },
    {
      heading: 'Import it again',
      text: 'Keep using your spreadsheet. Only new rows are added, and changed ones are offered as corrections, with the old and the new value. What you changed or deleted in the app stays so unless you tick it.',
    },
    {
      heading: 'Export',
      text: 'Choose the way that your spreadsheet writes numbers, so that it opens the file rightly. Keep the last column: it lets the file come back exactly as it was. To move everything to another phone, make a backup instead.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Sharing a setup',
  sections: [
    {
      heading: 'Send it',
      text: 'Let the other phone’s camera scan the code, or send the link or the text. The setup travels inside the link, with no server: its name, engine, parts, fuel, air, track name, lap time and top speed. Your notes stay with you.',
    },
    {
      heading: 'Receive it',
      text: 'Open the link. If it does not open your copy of the app, copy it and paste it under “Receive a setup”. You see its curve beside your own before you save it.',
    },
    {
      heading: 'Before you fit it',
      text: 'No two engines want quite the same mixture, and the air has changed since. A shared setup never replaces your reference, and is checked for leanness against your own. Adapt it to today’s air, start rich and read the plug.',
    },
  ],
};
