import { loadExample, type Tour } from './tour';

export const kart: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('open-board');
  await app.tap({ id: 'open-kart', nth: 2 });
  await visit('kart', 'estimate');
  await app.tap('correct-fitted');
  await visit('kart-fitted', 'airScrewTurns');
};
