import { loadExample, type Tour } from './tour';

export const example: Tour = async (app, visit) => {
  await loadExample(app);
  await visit('example', 'board-answer');
  await app.tap('verdict-right');
  await app.count('undo', 1);
  await app.restart();
  await app.tap('remove-example');
  await visit('example-own-work', 'own-work');
};
