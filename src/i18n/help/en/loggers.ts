import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'Logger files',
  sections: [
    {
      heading: 'Which files',
      text: 'Export each run as CSV from AiM Race Studio or the Alfano app, and choose them all at once. Keep an Alfano file’s name: its date and driver are only there. A run gets laps, best lap, top speed, peak revs, exhaust and water temperature and running time. Samples and positions are not kept.',
    },
    {
      heading: 'Kart and run',
      text: 'A file goes to the kart that its vehicle or driver names, and to the run logged within 30 minutes of the driving. With no such run it makes one, with what was fitted then. What is unclear is asked once and remembered on this device.',
    },
    {
      heading: 'A wrong answer',
      text: 'Tap a file’s pencil to change its kart, run, units or probes. If it is imported already, choose it again: its figures are moved or corrected, and nothing is doubled.',
    },
  ],
};
