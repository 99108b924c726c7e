import { typeFields } from './air';
import { createSetup, MILD_AIR } from './setups';

export const KARTS = [
  { name: 'Mini 7', mainJet: '118', engine: ['engineId-rotax-mini', 'restrictor-exhaust22'] },
  { name: 'Junior 14', mainJet: '130', engine: ['engineId-rotax-junior'] },
  { name: 'Senior 21', mainJet: '125', engine: ['engineId-rotax-senior'] },
];
export const cardOf = (name) => ({ id: 'board-card', having: name });
export const on = (name, id) => ({ id, within: cardOf(name) });

export async function answers(app, expected) {
  for (const [nth, words] of expected.entries())
    await app.sees(new RegExp(words, 'i'), { id: 'board-answer', nth });
}

export async function addKart(app, { name, mainJet, engine }) {
  await createSetup(app, `${name} good`, { mainJet, engine });
  await app.tap('open-board');
  await app.tap('add-kart');
  await app.type('name', name);
  for (const choice of engine) await app.tap(choice);
  await app.tap({ id: 'known-good', having: name });
  await app.tap('confirm');
  await app.count({ id: 'open-kart', having: name }, 1);
  await app.tap('open-simulation');
}

/** The board with one Senior, whose known-good 125 is right for this air. */
export async function boardInMildAir(app) {
  await addKart(app, KARTS[2]);
  await app.tap('open-board');
  await typeFields(app, MILD_AIR);
  await answers(app, ['Leave 125']);
}

export async function logRun(app, verdict) {
  await app.tap(`verdict-${verdict}`);
  await app.sees('run logged', 'notice');
  await app.tap('dismiss-notice');
}

/** From the board and back. */
export async function correctFitted(app, fields) {
  await app.tap('open-kart');
  await app.tap('correct-fitted');
  await typeFields(app, fields);
  await app.tap('confirm');
  await app.count('airScrewTurns', 0);
  await app.back();
}

/** From the board, to the kart's page. */
export async function acceptTarget(app) {
  await app.tap('open-kart');
  await app.tap('accept-target');
  await app.count('drop-target', 1);
}
