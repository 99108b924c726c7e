import { typeFields } from '../air';
import { MILD_AIR, THIN_AIR } from '../setups';
import { loadExample, type Tour } from './tour';

export const setup: Tour = async (app, visit) => {
  await app.restart('setup?setupId=gone');
  await visit('setup-missing', 'close-screen');
  await app.restart('adapt');
  await visit('quick-jet-blank', 'air-form');
  await typeFields(app, MILD_AIR);
  await visit('quick-jet', 'recommended-main-jet');
  await app.restart();
  await loadExample(app);
  await app.restart('setup?setupId=example:setup-rain');
  await app.tap('edit');
  await app.tap('step-carburetor');
  await app.tap('clip-1');
  await app.tap('save-manual');
  await app.count('wizard', 0);
  await app.restart('setup?setupId=example:setup-rain');
  await visit('setup', 'note');
  await app.tap('adapt');
  await typeFields(app, THIN_AIR);
  await visit('adapt', 'recommended-main-jet');
};
