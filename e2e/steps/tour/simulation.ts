import { loadExample, type Tour } from './tour';

export const simulation: Tour = async (app, visit) => {
  await visit('home-empty', 'empty-state');
  await app.restart('compare');
  await visit('compare-empty', 'compare');
  await app.restart();
  await loadExample(app);
  await app.tap('open-simulation');
  await visit('home', 'graph-line');
  await app.tap('open-filter');
  await visit('home-filter', 'filter-kartId-all');
  await app.tap('confirm');
  await app.type('search', 'nothing');
  await visit('home-no-match', 'no-match');
  await app.tap('clear-filter');
  await app.tap('setup-menu');
  await visit('setup-menu', 'menu');
  await app.tap('close-sheet');
  await app.tap('open-compare');
  await visit('compare', 'compare-table');
  await app.tap('choose-setups');
  await visit('compare-choose', 'compare-option');
};
