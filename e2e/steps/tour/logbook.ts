import { receiveWeekend } from '../weekend';
import { loadExample, type Tour } from './tour';

export const team: Tour = async (app, visit) => {
  await app.tap('open-logbook');
  await visit('logbook-empty', 'receive-weekend');
  await receiveWeekend(app);
  await app.tap('dismiss-notice');
  await app.tap('weekend-row');
  await visit('weekend-team', 'weekend-plot');
  await app.tap('outing-figures');
  await app.type({ id: 'lapTimeS', nth: 1 }, '1.02');
  await visit('weekend-figures', 'lapTimeS-error');
};

export const logbook: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('open-logbook');
  await visit('logbook', 'weekend-row');
  await app.tap('add-run');
  await visit('run-new', 'air-form');
  await app.tap('close-screen');
  await app.tap('weekend-row');
  await visit('weekend', 'was-it-lean');
  await app.tap({ id: 'jet-test', having: '124' });
  await visit('weekend-jet-test', 'test-step');
  await app.tap('close-sheet');
  await app.tap('share-weekend');
  await visit('weekend-share', 'send-weekend');
  await app.tap('close-sheet');
  await app.tap({ id: 'grid-run', having: '124' });
  await app.tap('plugColour-white');
  await visit('run', 'run-unsaved');
};

export const wetDay: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('wet');
  await app.tap('wet-offset');
  await visit('wet-offset', 'wetJets-0');
  await app.tap('close-sheet');
  await visit('wet-day', 'wet-run');
};
