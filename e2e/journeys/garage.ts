import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import {
  addProvenKart,
  backToToday,
  beginKart,
  correctFitted,
  finishKart,
  KARTS,
  kartRow,
  openKart,
} from '../steps/karts';
import { addBike, openPlan, pitCard } from '../steps/plan';
import { createSetup, MILD_AIR, reviewFromWeatherStep } from '../steps/setups';
import { answers, enterAir, logRun } from '../steps/today';

const senior = (name, mainJet) => ({ ...KARTS[2], name, mainJet });

async function save(app) {
  await app.tap('confirm');
  await app.count('confirm', 0);
}

journey(
  'a first kart needs only its jet, a temperature and an altitude, and shows no engines or fuels',
  async (app) => {
    await beginKart(app, '');
    await app.type('mainJet', '125');
    await app.tap('ran-right');
    await app.disabled('confirm');
    await typeFields(app, { temperatureC: '20', altitudeM: '0' });
    await finishKart(app, 'Senior Max Evo');
    await app.count('open-fuels', 0);
    await app.count('add-spare', 0);
    await openKart(app);
    await app.sees(/125 · Ran well.*assumed/, 'proof');
    await app.count('swap-engine', 0);
    await app.back();
    await enterAir(app, { ...MILD_AIR, temperatureC: '0', pressureHpa: '1030' });
    await answers(app, ['Fit 128']);
  },
);

journey('a jet of the older carburetor’s size asks which carburetor it is', async (app) => {
  await beginKart(app, 'Used');
  await app.type('mainJet', '165');
  await app.sees('Say whether it ran well', 'blocker');
  await app.tap('ran-unknown');
  await app.doubleTap('confirm');
  await app.tap('mine-is-evo-false');
  await finishKart(app, 'non-Evo');
  await enterAir(app, MILD_AIR);
  await answers(app, ['Fit 171']);
});

journey(
  'a mistyped jet is questioned before it becomes a proof, and can be corrected with it',
  async (app) => {
    await beginKart(app, 'Red');
    await app.type('mainJet', '118');
    await app.tap('ran-right');
    await typeFields(app, MILD_AIR);
    await app.count('flag-danger', 1);
    await app.doubleTap('confirm');
    await app.sees('11 sizes lean', 'lean-danger');
    await app.tap('sure-it-ran-well');
    await app.count('name', 0);
    await openKart(app);
    await app.tap('correct-fitted');
    await app.type('mainJet', '128');
    await app.tap('confirm');
    await app.sees('118 → 128', 'gets-richer');
    await app.tap('proof-follows');
    await app.count('proof-follows', 0);
    await app.sees('128 · Ran well', 'proof');
    await app.count('other-proofs', 0);
    await app.back();
    await enterAir(app, MILD_AIR);
    await answers(app, ['Leave 128']);
  },
);

journey('a kart’s page asks before a lean jet or setup is taken as having run well', async (app) => {
  await createSetup(app, 'Slip', { mainJet: '118' });
  await addProvenKart(app, senior('Red', '128'));
  await correctFitted(app, { mainJet: '120' });
  await openKart(app);
  await app.tap({ id: 'known-good', having: 'Slip' });
  await app.sees('10 sizes lean', 'lean-danger');
  await app.tap('not-sure-it-ran-well');
  await app.sees('128 · Ran well', 'proof');
  await app.tap('ran-well');
  await typeFields(app, MILD_AIR);
  await app.tap('confirm');
  await app.sees('8 sizes lean', 'lean-danger');
  await app.tap('sure-it-ran-well');
  await app.sees('120 · Ran well', 'proof');
});

journey('a team swaps an engine in two taps, and retires one without losing its runs', async (app) => {
  await addProvenKart(app, senior('Red', '125'));
  await enterAir(app, MILD_AIR);
  await logRun(app, 'lean');
  await addProvenKart(app, senior('Blue', '132'));
  await openKart(app, 'Red');
  await app.tap('swap-engine');
  await app.tap({ id: 'swap-in', having: 'Blue' });
  await app.sees('132', 'correct-fitted');
  await app.count('run-row', 0);
  await backToToday(app);
  await answers(app, ['Leave 132', 'Fit 126']);

  await app.tap('open-garage');
  await app.tap('add-spare');
  await app.type('engine-name', '8812');
  await save(app);
  await app.tap('install-spare');
  await app.tap({ id: 'install-in', nth: 1 });
  await app.sees(/^Blue.*\?/, kartRow('Engine 8812'));
  await app.tap({ id: 'open-engine', having: 'Red' });
  await app.tap('retire-engine');
  await app.count('retired', 1);
  await app.count('run-row', 1);
  await app.back();
  await app.sees('Show 1 retired engine');
  await app.count('install-spare', 0);
});

journey('the team goes onto the event’s E10, and is one 133 short', async (app) => {
  await addProvenKart(app, senior('Red', '130'));
  await addProvenKart(app, senior('Blue', '130'));
  await app.tap('open-parts');
  await app.tap('parts-usual');
  await app.selected('part-134', false);
  await app.tap('count-jets');
  await app.tap('part-133');
  await app.tap('count-1');
  await app.sees('×1', 'part-133');
  await app.back();
  await app.tap('open-fuels');
  await app.tap('add-fuel');
  await app.type('name', 'Event');
  await app.tap('ethanolPercent-10');
  await app.tap('for-team');
  await save(app);
  await app.sees('Fuel changed for Red, Blue', 'notice');
  await app.sees('Red, Blue', { id: 'fuel', having: 'Event' });
  await app.back();
  await enterAir(app, MILD_AIR);
  await answers(app, ['Fit 133', 'Fit 135.*No 133 is free']);
  await app.sees('2 need a 133, and you have 1 Blue: the next richer one that is free is 135', 'shortage');
  await openPlan(app);
  await typeFields(app, { coldest: '20', hottest: '22' });
  await app.sees(/135.*Blue.*No 133 is free/, { id: 'plan-kart', nth: 1 });
  expect(await pitCard(app)).toContain('Blue: the next richer one that is free is 135');
  await app.back();
  await app.tap('fitted-all');
  await answers(app, ['Leave 133', 'Leave 135']);
  await app.tap('open-garage');
  await app.sees('135', kartRow('Blue'));
});

journey(
  'a bike keeps its oil-free petrol when the karts change fuel, and no kart is offered it',
  async (app) => {
    await addBike(app);
    await addProvenKart(app, senior('Red', '130'));
    await app.tap('open-fuels');
    await app.tap('add-fuel');
    await app.tap('ethanolPercent-10');
    await app.tap({ id: 'for-team', having: 'Put the karts on it' });
    await save(app);
    await app.sees(/2% oil · E10 In the tank of: Red$/, { id: 'fuel', having: 'E10' });
    await app.sees(/0% oil In the tank of: RS$/, { id: 'fuel', having: 'RS' });
  },
);

journey('a fuel that was always E10 is corrected after a question, and moves no jet', async (app) => {
  await addProvenKart(app, senior('Red', '130'));
  await enterAir(app, MILD_AIR);
  await logRun(app, 'right');
  await openKart(app);
  await app.tap('change-fuel');
  await app.tap('ethanolPercent-10');
  await app.tap('correct-fuel');
  await app.sees('1', 'corrected-runs');
  await app.count('no-moves', 1);
  await save(app);
  await app.sees('E10', 'change-fuel');

  // 130 × 130 / 132.74 = 127.3
  await app.tap('change-fuel');
  await app.tap('ethanolPercent-0');
  await save(app);
  await app.sees('Red: 130 → 127', 'notice');
});

journey('a rider has a bike, with its rebuild, and a caution for another exhaust', async (app) => {
  await app.tap('open-preferences');
  await app.tap('defaultEngineId-aprilia-rs125');
  await app.selected('defaultEngineId-aprilia-rs125');
  await app.back();
  await addProvenKart(app, { name: 'RS', mainJet: '165', engine: [] });
  await app.sees('Aprilia RS 125', kartRow());
  await app.doesNotSee(/kart/i, 'garage');
  await openKart(app);
  await app.sees('Delete this bike', 'delete-kart');
  await app.tap('edit-engine');
  await typeFields(app, { exhaust: 'Standard', rebuiltAt: '3/4/2024' });
  await app.sees('year first', 'rebuiltAt-error');
  await app.type('rebuiltAt', '2024-04-03');
  await app.disabled('confirm');
  await app.tap('exhaust-was-on-true');
  await save(app);
  await app.sees(/0 h 0 min since the rebuild of .*2024/, 'edit-engine');
  await app.count('changed-equipment', 0);
  await app.tap('edit-engine');
  await typeFields(app, { exhaust: 'Race', airbox: 'Open' });
  await app.tap('airbox-was-on-false');
  await save(app);
  await app.sees(/exhaust.*airbox/, 'changed-equipment');
  await app.doesNotSee(/kart/i, 'kart');
});

journey('premix takes a ratio, and a rule takes a list', async (app) => {
  await app.tap('open-garage');
  await app.tap('open-premix');
  await app.sees('100 ml of oil, for 50:1', 'premix-oil');
  await typeFields(app, { petrolL: '12,5', oilPercent: '25:1' });
  await app.sees('500 ml', 'premix-oil');
  await app.tap('close-sheet');

  await app.tap('open-rules');
  await app.type('rule-needle', 'K27, K99');
  await app.tap('rule-needle-add');
  await app.sees('K99', 'rule-needle-lacking');
  await app.doubleTap('rule-needle-K57');
  await app.count('rule-needle-K57', 0);
  await app.count('rule-needle-K27', 1);
  await app.count('rule-needle-K99', 1);
  await app.tap('undo');
  await app.count('rule-needle-K57', 1);
});

journey('a form takes a named fuel, and other figures there leave that fuel as it is', async (app) => {
  await addProvenKart(app, senior('Red', '130'));
  await app.restart('fuels');
  await app.tap('add-fuel');
  await app.type('name', 'Event');
  await app.tap('ethanolPercent-10');
  await save(app);

  await app.restart('simulation');
  await app.tap('new-setup');
  await app.tap({ text: 'Event' });
  await app.selected('ethanolPercent-10');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.sees('Event', 'fact-fuel');
  await app.tap('step-engine');
  await app.type('oilPercent', '4');
  await app.tap('step-review');
  await app.count('save-manual', 1);
  await app.count('fact-fuel', 0);
  await app.tap('save-manual');
  await app.count('setup-row', 1);
  await app.restart('fuels');
  await app.count('fuel', 3);
  await app.sees('2% oil · E10', { id: 'fuel', having: 'Event' });
});
