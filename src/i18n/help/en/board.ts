import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Team board and karts',
  sections: [
    {
      heading: 'Between heats',
      text: 'Enter the air once. Each kart says Fit or Leave, with any clip or air-screw change. Tap Fitted when the parts are in, so the app knows what each kart carries. With no karts, the board answers for your reference.',
    },
    {
      heading: 'After a run',
      text: 'Tap lean, right or rich. The air and the fitted jetting are saved with it. Open the kart to add lap time, temperatures or plug colour, or to correct a run.',
    },
    {
      heading: 'Learning',
      text: 'Dry verdicts give an estimate of the richness that the engine wants. Accept it as the target, and advice moves toward it by at most 3.5% leaner a step. Advice never returns to a mixture marked lean unless later runs say otherwise. Lap time teaches nothing.',
    },
  ],
};
