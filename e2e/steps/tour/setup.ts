import { typeFields } from '../air';
import { createSetup, THIN_AIR } from '../setups';
import type { Tour } from './tour';

export const startingJet: Tour = async (app, visit) => {
  await app.tap('quick-jet');
  await app.tap('family-aprilia');
  await visit('quick-jet-blank', 'phbh');
  await app.tap('family-rotax');
  await typeFields(app, { temperatureC: '20', altitudeM: '120' });
  await visit('quick-jet', 'recommended-main-jet');
  await app.tap('confirm-evo-true');
  await visit('first-run', 'first-run');
};

export const setup: Tour = async (app, visit) => {
  await app.restart('setup?setupId=gone');
  await visit('setup-missing', 'close-screen');
  await app.restart();
  await createSetup(app, 'Saturday', { reference: true });
  await app.tap('setup-row');
  await app.tap('edit');
  await app.tap('ethanolPercent-10');
  await app.tap('step-carburetor');
  await app.tap('clip-1');
  await app.tap('save-manual');
  await visit('proof-question', 'proof-stays');
  await app.tap('proof-stays');
  await app.tap('setup-row');
  await app.type('note-new', 'Plug pale after six laps');
  await app.tap('note-new-save');
  await visit('setup', 'note');
  await app.tap('adapt');
  await typeFields(app, THIN_AIR);
  await visit('adapt', 'recommended-main-jet');
};
