import type { App } from '../driver/app';

/** From home to a new setup's Weather step, with the engine and carburetor as they start. */
export async function openWeatherStep(app: App) {
  await app.tap('new-setup');
  await app.count('fuelDensity', 1);
  await app.tap('next');
  await app.count('airScrewTurns', 1);
  await app.tap('next');
  await app.count('air-form', 1);
}

export async function typeFields(app: App, fields: Record<string, string>) {
  for (const [field, text] of Object.entries(fields)) await app.type(field, text);
  await app.leaveField();
}

/** From the Weather step back to home, with the setup saved. */
export async function saveFromWeatherStep(app: App, trackName = '') {
  await app.tap('next');
  await app.type('trackName', trackName);
  await app.tap('next');
  await app.tap('save-manual');
  await app.count('new-setup', 1);
}
