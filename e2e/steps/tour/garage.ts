import { typeFields } from '../air';
import { addProvenKart, beginKart, correctFitted, finishKart, KARTS, kartRow, openKart } from '../karts';
import { MILD_AIR } from '../setups';
import { enterAir } from '../today';
import type { Tour } from './tour';

export const kart: Tour = async (app, visit) => {
  await app.tap('open-garage');
  await visit('garage-empty', 'garage');
  await beginKart(app, 'Senior 21');
  await visit('add-kart', 'mainJet');
  await app.type('mainJet', '165');
  await app.tap('ran-unknown');
  await app.tap('confirm');
  await visit('add-kart-carburetor', 'which-carburetor');
  await app.type('mainJet', '125');
  await app.tap('ran-right');
  await visit('add-kart-air', 'blocker');
  await typeFields(app, { temperatureC: '20', altitudeM: '0' });
  await app.type('mainJet', '118');
  await visit('add-kart-lean', 'flag-danger');
  await app.tap('confirm');
  await visit('add-kart-really', 'really-ran-well');
  await app.type('mainJet', '125');
  await finishKart(app, 'Senior 21');
  await visit('garage-one', 'open-kart');
  await openKart(app);
  await visit('kart-new', 'proof');
  await app.tap('correct-fitted');
  await app.type('mainJet', '128');
  await app.tap('confirm');
  await visit('kart-mistyped', 'proof-follows');
  await app.tap('proof-stays');
  await app.count('proof-stays', 0);
  await app.tap('close-screen');
  await enterAir(app, MILD_AIR);
  for (const [mainJet, verdict] of [
    ['131', 'rich'],
    ['124', 'lean'],
    ['127', 'right'],
  ]) {
    await correctFitted(app, { mainJet });
    await app.tap(`verdict-${verdict}`);
  }
  await openKart(app);
  await app.count('run-row', 3);
  await app.tap('dismiss-notice');
  await visit('kart', 'estimate');
  await app.tap('correct-fitted');
  await visit('kart-fitted', 'airScrewTurns');
  await app.tap('close-sheet');
  await app.tap('ran-well');
  await visit('kart-ran-well', 'blocker');
  await app.tap('close-sheet');
  await app.tap('edit-engine');
  await app.tap('rebuilt-today');
  await app.type('exhaust', 'Evo');
  await visit('kart-engine', 'exhaust-was-on-true');
  await app.tap('exhaust-was-on-true');
  await app.tap('confirm');
  await app.count('confirm', 0);
  await app.tap('dismiss-notice');
  await app.tap('change-fuel');
  await app.tap('ethanolPercent-10');
  await visit('kart-fuel', 'correct-fuel');
  await app.tap('correct-fuel');
  await visit('fuel-correction', 'no-moves');
};

export const team: Tour = async (app, visit) => {
  await addProvenKart(app, KARTS[0]);
  await addProvenKart(app, { ...KARTS[2], mainJet: '118' });
  await app.tap('add-spare');
  await app.type('engine-name', '8812345');
  await visit('add-spare', 'engine-name');
  await app.tap('confirm');
  await app.count('confirm', 0);
  await app.tap('dismiss-notice');
  await visit('garage', 'install-spare');
  await app.tap('open-engine');
  await visit('spare', 'retire-engine');
  await app.tap('close-screen');
  await openKart(app, 'Senior 21');
  await app.tap('swap-engine');
  await visit('swap', 'swap-in');
  await app.tap('close-sheet');
  await app.tap('kart-menu');
  await app.tap('join-kart');
  await visit('join', 'joined-runs');
  await app.restart('parts');
  await app.tap('parts-usual');
  await app.tap('dismiss-notice');
  await app.tap('count-jets');
  await app.tap('part-118');
  await visit('parts-count', 'count-1');
  await app.tap('count-1');
  await app.count('count-1', 0);
  await visit('parts', 'parts-count');
  await app.restart();
  await enterAir(app, MILD_AIR);
  await visit('shortage', 'shortage');
  await app.restart('fuels');
  await app.tap('add-fuel');
  await app.type('name', 'Lonato 98');
  await app.tap('ethanolPercent-5');
  await visit('add-fuel', 'for-team');
  await app.tap('confirm');
  await visit('fuels', 'fuel-for-team');
};

export const box: Tour = async (app, visit) => {
  await app.tap('open-garage');
  await app.tap('open-premix');
  await visit('premix', 'premix-oil');
  await app.tap('close-sheet');
  await app.tap('open-parts');
  await app.tap('parts-range');
  await visit('parts-range', 'range-from');
  await app.tap('close-sheet');
  for (const [kind, name] of [
    ['needle', 'K57POLISHED2024'],
    ['atomizer', 'DP267DRILLED'],
  ]) {
    await app.tap(`kind-${kind}`);
    await app.type('own-part', name);
    await app.tap('own-part-add');
    await visit(`parts-${kind}`, `part-${name}`);
  }
  await app.restart('rules');
  await app.type('rule-needle', 'K99');
  await app.tap('rule-needle-add');
  await visit('rules', 'rule-needle-lacking');
};

async function backUp(app) {
  await app.restart('preferences');
  await app.tap('export-backup');
  await app.count('notice', 1);
  const { text } = await app.savedFile();
  await app.restart('garage');
  return text;
}

async function merge(app, content) {
  await app.tap('open-preferences');
  await app.setPickedFile({ name: 'backup.json', content });
  await app.tap('restore-backup');
  await app.tap('confirm');
  await app.count('restore-preview', 0);
  await app.restart('garage');
}

async function installSpare(app, name) {
  await app.tap('install-spare');
  await app.tap({ id: 'install-in', having: name });
  await app.sees('8812345', kartRow(name));
}

/** Each of two phones puts the one spare into another kart, and adds a "No. 5" with another engine. */
export const merged: Tour = async (app, visit) => {
  async function addPlain(name, engine?) {
    await beginKart(app, name, engine);
    await finishKart(app, name);
  }
  await addPlain('Red');
  await addPlain('Blue');
  await app.tap('add-spare');
  await app.type('engine-name', '8812345');
  await app.tap('confirm');
  await app.count('confirm', 0);
  const shared = await backUp(app);
  await installSpare(app, 'Red');
  await addPlain('No. 5', ['engineId-rotax-dd2']);
  const theirs = await backUp(app);
  await app.reinstall();
  await merge(app, shared);
  await installSpare(app, 'Blue');
  await addPlain('No. 5');
  await merge(app, theirs);
  await visit('garage-merged', 'same-engine');
  await app.tap('another-engine');
  await app.tap({ id: 'swap-in', having: /^Red/ });
  await app.count('same-engine', 0);
  await app.tap('join-same-name');
  await app.tap('confirm');
  await app.count(kartRow(), 3);
  await app.count('same-name', 0);
};
