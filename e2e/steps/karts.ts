import assert from 'node:assert/strict';
import { typeFields } from './air';
import { createSetup, MILD_AIR } from './setups';
import { answers, enterAir } from './today';

export const KARTS = [
  { name: 'Mini 7', mainJet: '118', engine: ['engineId-rotax-mini', 'restrictor-exhaust22'] },
  { name: 'Junior 14', mainJet: '130', engine: ['engineId-rotax-junior'] },
  { name: 'Senior 21', mainJet: '125', engine: ['engineId-rotax-senior'] },
];

export const kartRow = (name = '') => ({ id: 'open-kart', having: name, within: 'garage' });

/** Waits for the form that holds `field` to close, and gives `reply` if it asks for that first. */
async function answerIfAsked(app, reply, field) {
  await app.eventually(async () =>
    assert(!(await app.exists(field)) || (await app.exists(reply)), 'The form stays open'),
  );
  if (await app.exists(reply)) await app.tap(reply);
  await app.count(reply, 0);
  await app.count(field, 0);
}

/** Saves "What is fitted now", and leaves any proof as it is. */
export async function saveFitted(app) {
  await app.tap('confirm');
  await answerIfAsked(app, 'proof-stays', 'airScrewTurns');
}

export async function beginKart(app, name, engine = ['engineId-rotax-senior']) {
  await app.tap('open-garage');
  await app.tap({ id: 'add-kart', within: 'garage' });
  await app.type('name', name);
  for (const choice of engine) await app.tap(choice);
}

/** It stands by a jet that the app finds lean. */
export async function finishKart(app, name) {
  await app.tap('confirm');
  await answerIfAsked(app, 'sure-it-ran-well', 'name');
  await app.count(kartRow(name), 1);
}

/** From Simulation and back: a setup in mild air, and a kart that has it as known-good. */
export async function addKart(app, { name, mainJet, engine }) {
  await createSetup(app, `${name} good`, { mainJet, engine });
  await beginKart(app, name, engine);
  await app.tap({ id: 'known-good', having: name });
  await finishKart(app, name);
  await app.tap('open-simulation');
}

/** From any tab to the Garage: a kart that ran well on this jet in mild air. It needs no setup, so it is quicker. */
export async function addProvenKart(app, { name, mainJet, engine }) {
  await beginKart(app, name, engine);
  await app.type('mainJet', mainJet);
  await app.tap('ran-right');
  await typeFields(app, MILD_AIR);
  await finishKart(app, name);
}

/** From any tab. With one kart it needs no name. */
export async function openKart(app, name = '') {
  await app.tap('open-garage');
  await app.tap(kartRow(name));
}

/** From a page over any tab. */
export async function backToToday(app) {
  await app.back();
  await app.tap('open-board');
}

/** Today with one Senior, whose known-good 125 is right for this air. */
export async function todayInMildAir(app) {
  await addKart(app, KARTS[2]);
  await enterAir(app, MILD_AIR);
  await answers(app, ['Leave 125']);
}

/** From Today and back. */
export async function correctFitted(app, fields, name = '') {
  await openKart(app, name);
  await app.tap('correct-fitted');
  await typeFields(app, fields);
  await saveFitted(app);
  await backToToday(app);
}

/** From any tab, to the kart's page over the Garage. */
export async function acceptEstimate(app) {
  await openKart(app);
  await app.tap('accept-target');
  await app.sees('Estimate accepted', 'notice');
}
