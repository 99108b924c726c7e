import type { Topic } from '../topic';

export const parts: Topic = {
  title: 'Parts and rules',
  sections: [
    {
      heading: 'What you have',
      text: 'Switch off what is not in your box. Pickers, advice and jet charts then use only the rest.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Needle, atomizer, idle jet and floats are restricted. Main jet, clip and air screw are free. The lists are unverified and vary by year and country: check your regulations and edit them to match.',
    },
    {
      heading: 'Other classes',
      text: 'The Supermax is in no class list that we know of, so it takes the Senior lists. Aprilia engines have no rules.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Preferences',
  sections: [
    {
      heading: 'Units',
      text: 'They change only what you type and see. Saved setups stay as they are.',
    },
    {
      heading: 'Default engine',
      text: 'New setups start with it. With none, they start with your reference’s engine.',
    },
    {
      heading: 'Correction law',
      text: 'It sets how far the jet moves with the air. Keep Venturi unless your own records say otherwise. Changing it redraws every curve but alters no saved jet.',
    },
  ],
};
