import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Engine and fuel',
  sections: [
    {
      heading: 'Evo or older',
      text: 'Read the letters after “VHSB 34”: XS is Evo, QD and QS are older. An Evo takes about a 130 and the older one about a 165. An Evo jet in the older carburetor is 40% lean.',
    },
    {
      heading: 'Restrictor',
      text: 'Mini and Micro engines need one. Jetting does not carry over from one restrictor to another.',
    },
    {
      heading: 'Fuel and oil',
      text: 'Pump petrol weighs about 0.75 g/ml. Oil is the premix: 50:1 is 2%, and more oil runs leaner. With an oil pump, enter 0.',
    },
    {
      heading: 'Ethanol',
      text: 'E10 runs about 4% leaner than petrol without ethanol, which is two or three jet sizes. Other figures here choose another fuel; to correct or name a fuel, edit it in the Garage.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Carburetor',
  sections: [
    {
      heading: 'High jetting',
      text: 'The main jet sets full throttle. A larger number is richer.',
    },
    {
      heading: 'Mid range',
      text: 'Count clip grooves from the top: 1 is the leanest. A thinner needle or a wider atomizer (diffuser) is richer. Heavier floats richen everything below three-quarter throttle.',
    },
    {
      heading: 'Low jetting',
      text: 'Count the air screw’s turns out from lightly closed. Fewer turns is richer, and so is a larger idle jet.',
    },
    {
      heading: 'A part that is not listed',
      text: 'Lists show what is legal and marked as available. “Other…” takes anything, and warns if it is outside the rules.',
    },
  ],
};

export const track: Topic = {
  title: 'Track',
  sections: [
    {
      heading: 'Optional',
      text: 'A new track keeps the altitude and length that you give here. After that, only editing the track changes them.',
    },
    {
      heading: 'Length, lap time and speed',
      text: 'These are for your records, and give the average speed. They do not change the jet. Type a lap as 62.35 or 1:02.35.',
    },
  ],
};

export const review: Topic = {
  title: 'Review and recommend',
  sections: [
    {
      heading: 'Save or recommend',
      text: '“Save manual” keeps your jetting, to record what you ran. “Recommend” works out the jetting for this air, which you can accept or edit.',
    },
    {
      heading: 'Where advice starts',
      text: 'From the engine’s latest proof, else your reference for this engine, else the baseline. Where several karts have this engine, you choose one, or none.',
    },
    {
      heading: 'The jet chosen',
      text: 'The nearest that you have, but never one over 3% lean. If none fits, the app names the jet to get.',
    },
  ],
};

export const setup: Topic = {
  title: 'A setup',
  sections: [
    {
      heading: 'Against the reference',
      text: 'The curve and the three percentages show how much richer or leaner this setup runs, each in its own air.',
    },
    {
      heading: 'Lean warnings',
      text: 'Caution comes past 3% lean and danger past 6%, against what is proven for this engine. Against a baseline, which is rich on purpose, they begin at 12%. A mixture that has run lean is always marked.',
    },
    {
      heading: 'Change log',
      text: 'Each edit shows its effect in the band that moved most, beside the difference from the reference before and after.',
    },
    {
      heading: 'Editing a proven setup',
      text: 'The app asks why. If you mistyped, the proof is corrected too. If you are trying something, answers keep starting from what ran right until you confirm the new values.',
    },
  ],
};

export const adapt: Topic = {
  title: 'Adapt to now',
  sections: [
    {
      heading: 'What it does',
      text: 'Enter today’s air to get the jetting that keeps this setup’s mixture. It is saved as a new setup, and the old one stays.',
    },
    {
      heading: 'What moves',
      text: 'The main jet first. The clip moves one groove for about each 5% of air density, and the air screw half a turn at most.',
    },
    {
      heading: 'No drift',
      text: 'Adapting ten times gives the same answer as adapting once. A part that you changed yourself is carried on from your change.',
    },
  ],
};

export const compare: Topic = {
  title: 'Comparison',
  sections: [
    {
      heading: 'Reading it',
      text: 'Pick setups to draw them over the reference. The table marks the values that differ, and gives the difference in each throttle band.',
    },
    {
      heading: 'Mixture, not jet size',
      text: 'Each setup is drawn in its own air, so two different jets can give the same line. Each engine is measured from its own baseline.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'A starting jet',
  sections: [
    {
      heading: 'What it needs',
      text: 'Your engine, the temperature and the altitude. Humidity and pressure are assumed until you enter them.',
    },
    {
      heading: 'Rich on purpose',
      text: 'With nothing proven for this engine, the jet is an estimate on the safe side. On a Rotax Max you save it by naming the carburetor, since an Evo jet would seize the older one.',
    },
    {
      heading: 'Then try it',
      text: 'Save it, fit it, and add your kart or bike with the button that appears. After a run, say on Today whether it was lean, right or rich.',
    },
  ],
};
