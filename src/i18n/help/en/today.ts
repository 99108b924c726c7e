import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Today',
  sections: [
    {
      heading: 'Place and air',
      text: 'Choose your track, or type an altitude, then type the temperature. Humidity and pressure are kept from earlier today or assumed, and are marked so; type them if you have them. On a new day, say that you are still there. Another place needs its own air.',
    },
    {
      heading: 'Fit or Leave',
      text: 'Each kart or bike says Fit or Leave, with any other part to change. A jet stays while it is between 1% lean and 2% rich. Tap Fitted once the parts are in, so that the app knows what each carries. With no kart, the answer is for your reference.',
    },
    {
      heading: 'After a run',
      text: 'Tap Lean, Right or Rich. The run is saved with what is fitted and today’s air, or without air once the reading is over 3 hours old. Only Lean keeps an old reading. Log outing saves a run for every kart, with no verdict. Switch on Wet in the rain: a wet run can make advice richer, never leaner.',
    },
    {
      heading: 'The card',
      text: 'Tap an answer for the best jet, a test jet one size away, the temperature at which the jet changes, and the working.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Tracks',
  sections: [
    {
      heading: 'Altitude',
      text: 'A track keeps its altitude, and only editing the track changes it. Your position can offer it. Once it is changed, Today asks for the air again.',
    },
    {
      heading: 'Length',
      text: 'With a length, a lap time gives an average speed. It does not affect the jet.',
    },
    {
      heading: 'Joining and deleting',
      text: 'Give a track the name of another to make them one. Deleting a track keeps its setups and runs.',
    },
  ],
};
