import { typeFields } from '../air';
import { reviewFromWeatherStep, THIN_AIR } from '../setups';
import type { Tour } from './tour';

const LONG_NAME = 'Winter cup final with the spare engine, new piston and the long exhaust, second driver';

export const wizard: Tour = async (app, visit) => {
  await app.tap('new-setup');
  await visit('wizard-engine', 'fuelDensity');
  await app.tap('next');
  await typeFields(app, { mainJet: '112' });
  await visit('wizard-carburetor', 'airScrewTurns');
  await app.tap('next');
  await typeFields(app, THIN_AIR);
  await app.tap('next');
  await app.type('trackName', LONG_NAME);
  await visit('wizard-track', 'lapTimeS');
  await app.tap('next');
  await app.type('name', LONG_NAME);
  await visit('wizard-review', 'recommend');
  await app.tap('close-screen');
  await visit('wizard-leave', 'keep-draft');
  await app.tap('close-sheet');
  await app.tap('save-manual');
  await visit('home-long-name', 'setup-row');
  await app.tap('setup-row');
  await visit('setup-long-name', 'setup-origin');
  await app.tap('edit');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('recommend');
  await visit('recommendation', 'recommendation');
};
