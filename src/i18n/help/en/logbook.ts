import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Spreadsheets',
  sections: [
    {
      heading: 'Import your logbook',
      text: 'Save it as “CSV UTF-8”, with one row for each setup or run. Columns are matched by name and unit, such as “Main jet” or “Temp (°F)”. A row needs a main jet and a temperature or air density. With a kart and a verdict (lean, right or rich) it becomes a run; otherwise, a setup.',
    },
    {
      heading: 'Check before you import',
      text: 'The app asks whenever a date, unit, engine, carburetor or kind of pressure could be read two ways, because a wrong guess would lead to a wrong jet. It lists each value that it had to fill in: tap one to change it. Tap a column to say what it holds. Columns that it does not know go to the notes.',
    },
    {
      heading: 'Bad rows',
      text: 'They are listed by row number and left out. Correct them in your spreadsheet and import the file again: rows that came in before are not added twice. A row that you changed counts as a new one.',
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
