import type { App } from '../driver/app';
import { openWeatherStep, typeFields } from './air';

export const MILD_AIR = { temperatureC: '20', humidityPct: '50', pressureHpa: '1013', altitudeM: '0' };
export const THIN_AIR = { ...MILD_AIR, temperatureC: '30', pressureHpa: '900' };

export const rowOf = (name: string) => ({ id: 'setup-row', having: name });

export async function reviewFromWeatherStep(app: App, air = MILD_AIR) {
  await typeFields(app, air);
  await app.tap('next');
  await app.count('trackName', 1);
  await app.tap('next');
  await app.count('recommend', 1);
}

/** From home and back: an Evo engine, typed by hand, in mild air. */
export async function createSetup(
  app: App,
  name: string,
  { mainJet = '125', reference = false, engine = ['engineId-rotax-senior'] } = {},
) {
  await app.tap('new-setup');
  for (const choice of engine) await app.tap(choice);
  await app.selected('evo-true');
  await app.tap('next');
  await app.type('mainJet', mainJet);
  await app.tap('next');
  await reviewFromWeatherStep(app);
  await app.type('name', name);
  if (reference) await app.tap('as-reference');
  await app.tap('save-manual');
  await app.count(rowOf(name), 1);
}

export async function recommendIn(app: App, air = MILD_AIR) {
  await openWeatherStep(app);
  await reviewFromWeatherStep(app, air);
  await app.tap('recommend');
}

/** From Simulation to the review of a new setup in mild air, with this jet and these choices of parts. */
export async function reviewWith(app: App, mainJet: string, choices: string[] = []) {
  await app.tap('new-setup');
  await app.tap('step-carburetor');
  await app.type('mainJet', mainJet);
  for (const choice of choices) await app.tap(choice);
  await app.tap('next');
  await reviewFromWeatherStep(app);
}
