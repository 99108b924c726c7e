import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Your known-good reference',
  sections: [
    {
      heading: 'Why it matters',
      text: 'No two engines want quite the same jet. The app carries a mixture that you know to be right into new air. Without one it can only offer a rich starting point.',
    },
    {
      heading: 'Making one',
      text: 'When the engine pulls cleanly and the plug is right, save its jetting with the air of that run, and make it the reference. Wrong air here spoils every answer that follows.',
    },
    {
      heading: 'Where it applies',
      text: 'Advice uses it only for the same engine, carburetor and restrictor. For several engines, give each kart its own known-good setup.',
    },
  ],
};

export const graph: Topic = {
  title: 'The mixture graph',
  sections: [
    {
      heading: 'Reading it',
      text: 'Throttle runs from closed on the left to wide open on the right. Higher is richer, and 1.00 is the engine’s baseline. The bold line is your reference. Touch the graph to read values.',
    },
    {
      heading: 'Three bands',
      text: 'Up to a quarter throttle, the idle jet and air screw rule. From there to three quarters, the needle, clip and atomizer. Above that, the main jet alone.',
    },
    {
      heading: 'How far to trust it',
      text: 'It is a calculation, not a measurement. At full throttle it matches a carburetor maker’s table. Lower down, trust the direction more than the amount.',
    },
  ],
};

export const law: Topic = {
  title: 'The correction law',
  sections: [
    {
      heading: 'Venturi, the default',
      text: 'About 1% of jet size for each 4% of air density. It stays within about one jet size of the table that carburetor maker Bing publishes.',
    },
    {
      heading: 'Classic',
      text: 'The paddock’s relative-air-density rule, which moves the jet twice as far. In thin air it is up to 16 sizes leaner than that table, so lean warnings also check by Venturi.',
    },
    {
      heading: 'Under both',
      text: 'Denser air needs a bigger jet. So does lighter fuel, and so does more oil, which takes the place of petrol in the jet.',
    },
  ],
};

export const presets: Topic = {
  title: 'Baselines',
  sections: [
    {
      heading: 'Estimates, not factory figures',
      text: 'With no reference for an engine, advice starts from its baseline, which is chosen on the rich side. Confirm it on the plug, then save it as your reference.',
    },
    {
      heading: 'The roughest',
      text: 'Least is known of the Supermax, the non-Evo Mini and Micro, and the Aprilia engines. Start richer and work down.',
    },
    {
      heading: 'Aprilia',
      text: 'The figures are for the VHSB 34. Many RS 125s carry a 28 mm PHBH instead, and these jets do not apply to it.',
    },
  ],
};

export const plug: Topic = {
  title: 'Reading the plug',
  sections: [
    {
      heading: 'Taking a reading',
      text: 'Run a few hard laps on a warm engine. Cut it at the end of a straight and coast in: idling back hides what full throttle did.',
    },
    {
      heading: 'What you see',
      text: 'Tan to brown is right. White or pale grey is lean, and metal specks mean detonation: go richer before running again. Black and sooty or wet is rich.',
    },
    {
      heading: 'Its limits',
      text: 'Unleaded fuel and synthetic oil colour a plug slowly. Check the piston crown and exhaust temperature too, and go leaner only one step at a time.',
    },
  ],
};
