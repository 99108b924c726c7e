import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Your known-good reference',
  sections: [
    {
      heading: 'Why it matters',
      text: 'The app carries a mixture that you know to be right into new air. Without one it can only offer a rich starting point.',
    },
  ],
};
