import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Jet chart',
  sections: [
    {
      heading: 'Reading it',
      text: 'Each cell gives the main jet and clip for its air. The yellow one is today’s. On a kart’s chart, the fitted jet can stay in every boxed cell. Between two cells, take the larger jet.',
    },
    {
      heading: 'Pressure or altitude',
      text: 'Use pressure at one track: it is of the same kind as your reading, local or sea level. Altitude runs up to {{altitudeM 4000}}. If you entered only a density, the chart runs along that.',
    },
    {
      heading: 'The pit card',
      text: 'Share it to print one page for the toolbox lid. It adds the air screw and the jets to pack.',
    },
  ],
};

export const plan: Topic = {
  title: 'Plan a day or a ride',
  sections: [
    {
      heading: 'A day at a track',
      text: 'Choose the track and type the forecast’s low and high. Each kart starts on the jet for the coldest hour. That jet only gets richer as the day warms, so it is safe all day. A change pays where Today would stop saying Leave.',
    },
    {
      heading: 'A ride',
      text: 'For a bike, give the lowest and highest point instead of a track. The jet is for the lowest point at the coldest hour. If you fit a smaller one on the climb, change back at the same height on the way down: it is lean in the valley.',
    },
    {
      heading: 'What to pack',
      text: 'A day’s list has every size that Today could ask for in that air, one for each kart that may need it, counting jets that are fitted. The pit card puts the whole plan on one page. A plan never changes today’s place or air.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'Using the symptom guide',
  sections: [
    {
      heading: 'Where and how',
      text: 'Say where the engine misbehaves and what it does. Slow corners point to the air screw, part throttle to the clip, and the straight to the main jet.',
    },
    {
      heading: 'One step at a time',
      text: 'The guide proposes one step from what is fitted, and warns if the engine would then be lean. Tap Fitted once it is in, and run again before the next step.',
    },
    {
      heading: 'When it is not jetting',
      text: 'If a step changes nothing, put the part back and go through the other causes that the guide lists.',
    },
  ],
};
