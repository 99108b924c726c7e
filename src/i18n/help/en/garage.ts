import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garage',
  sections: [
    {
      heading: 'Adding a kart or bike',
      text: 'Choose its engine, and say which main jet is in it. If that ran well, give the temperature and altitude of that day: every answer then starts from it. If you don’t know, answers start from your reference or from the baseline, which is rich on purpose.',
    },
    {
      heading: 'Spare engines',
      text: 'Add the first one from the menu on a kart’s page. An engine takes its jets, proofs and runs to whichever kart it goes into. Retiring a spare keeps its history.',
    },
    {
      heading: 'Too few of a size',
      text: 'Count your main jets in Parts, fitted ones included. Today and the pack list then say when more karts need a size than you have, and name the next richer one that is free.',
    },
  ],
};

export const kart: Topic = {
  title: 'A kart and its engine',
  sections: [
    {
      heading: 'What is fitted',
      text: 'Keep it true: runs are logged on these parts, and “Leave” speaks of them.',
    },
    {
      heading: 'Proofs',
      text: 'A proof says that some jetting was right, on one fuel, in one air. The latest counts. Drop it, and the one before counts again.',
    },
    {
      heading: 'The estimate',
      text: 'Your verdicts on dry runs point to a jet size. Accepting the estimate makes a proof of it. It goes leaner by at most about two sizes from the last run, and never to a mixture that ran lean.',
    },
    {
      heading: 'The engine',
      text: 'Running time adds up the runs that have a duration, since the last rebuild. Slide, exhaust, airbox and plug enter no formula, but changing one gives a caution until there is a new proof.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Fuels',
  sections: [
    {
      heading: 'Changing fuel',
      text: 'Putting a kart or the team on another fuel changes the jets from now on. Earlier runs and proofs stay on the fuel that they had.',
    },
    {
      heading: 'Correcting a fuel',
      text: 'Editing a fuel’s figures says that they were wrong all along, and corrects everything that ran on it. You first see whose answer moves.',
    },
    {
      heading: 'Ethanol',
      text: 'Pump petrol marked E10 runs about 4% leaner than E0, which is nearly three sizes on a 130. A fuel with no stated share counts as E0.',
    },
  ],
};
