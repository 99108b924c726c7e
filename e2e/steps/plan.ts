import type { App } from '../driver/app';
import { addProvenKart, openKart } from './karts';

/** An RS 125 that ran well on a 165 in mild air. */
export const addBike = (app: App) =>
  addProvenKart(app, { name: 'RS', mainJet: '165', engine: ['family-aprilia'] });

/** From any tab. */
export async function openPlan(app: App) {
  await app.tap('open-board');
  await app.tap('open-plan');
  await app.count('coldest', 1);
}

/** From any tab. */
export async function openKartChart(app: App, name = '') {
  await openKart(app, name);
  await app.tap('open-jet-chart');
  await app.count('jet-chart', 1);
}

export async function pitCard(app: App) {
  await app.tap('share-pit-card');
  return (await app.savedFile()).text;
}
