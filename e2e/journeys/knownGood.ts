import { journey } from '../driver/journey';
import { openWeatherStep, saveFromWeatherStep, typeFields } from '../steps/air';
import { acceptTarget, answers, boardInMildAir, correctFitted, logRun } from '../steps/karts';
import { createSetup, MILD_AIR, reviewFromWeatherStep, rowOf, THIN_AIR } from '../steps/setups';

const HOT_AIR = { ...MILD_AIR, temperatureC: '35', humidityPct: '80', pressureHpa: '1005' };

async function edit(app, name) {
  await app.restart();
  await app.tap(rowOf(name));
  await app.tap('edit');
  await app.count('fuelDensity', 1);
}

async function saveAndOpenBoard(app) {
  await app.tap('save-manual');
  await app.tap('open-board');
}

journey('a slip in the known-good setup is warned of on the board until it is confirmed', async (app) => {
  await boardInMildAir(app);
  await app.back();
  await app.tap('setup-menu');
  await app.tap('set-reference');
  await app.count('reference-mark', 1);
  await edit(app, 'Senior 21 good');
  await app.tap('step-carburetor');
  await app.type('mainJet', '112');
  await saveAndOpenBoard(app);
  await answers(app, ['Fit 112.*See card']);
  await app.sees('as you confirmed it', 'lean-danger');
  await app.sees('Left on 125', 'if-left');

  await app.back();
  await app.tap(rowOf('Senior 21 good'));
  await app.tap('confirm-reference');
  await app.count('lean-danger', 0);
  await app.tap('undo');
  await app.count('lean-danger', 1);
  await app.tap('confirm-reference');
  await app.count('lean-danger', 0);
  await app.restart('board');
  await answers(app, ['Fit 112']);
  await app.count('lean-danger', 0);
});

journey('correcting the known-good setup’s fuel keeps its kart and its jet', async (app) => {
  await createSetup(app, 'Another engine', { mainJet: '118', reference: true });
  await boardInMildAir(app);
  await edit(app, 'Senior 21 good');
  await app.tap('evo-true');
  await app.type('fuelDensity', '0.72');
  await saveAndOpenBoard(app);
  await answers(app, ['Leave 125']);
  await app.count('on-reference', 0);

  await app.back();
  await app.tap(rowOf('Senior 21 good'));
  await app.tap('open-menu');
  await app.tap('delete');
  await app.tap('open-board');
  await answers(app, ['See card']);
  await app.count('on-reference', 1);
});

journey('what was fitted for the reference stays fitted in its kart, and can be undone', async (app) => {
  await createSetup(app, 'Spring', { reference: true });
  await app.tap('open-board');
  await typeFields(app, HOT_AIR);
  await app.tap('fitted-all');
  await answers(app, ['Leave 123']);
  await app.tap('undo');
  await answers(app, ['Fit 123']);
  await app.tap('fitted');
  await answers(app, ['Leave 123']);
  await typeFields(app, MILD_AIR);

  await app.tap('add-kart');
  await app.type('name', 'Blue');
  await app.tap('close-sheet');
  await app.tap('keep-editing');
  await app.tap('known-good');
  await app.tap('confirm');
  await answers(app, ['Fit 125 Blue']);
  await app.sees('Left on 123', 'if-left');
});

journey('advice saved while editing the reference becomes a new setup', async (app) => {
  await createSetup(app, 'Spring', { reference: true });
  await edit(app, 'Spring');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app, THIN_AIR);
  await app.tap('recommend');
  await app.tap('confirm');
  await app.count('setup-row', 2);
  await app.sees(/125.*Reference/, { id: 'setup-row', nth: 0 });
  await app.sees('120', { id: 'setup-row', nth: 1 });
});

journey('a setup from a mountain track moves neither the board nor the kart’s chart', async (app) => {
  await boardInMildAir(app);
  await app.back();
  await openWeatherStep(app);
  await typeFields(app, { ...MILD_AIR, altitudeM: '1600' });
  await app.tap('pressureKind-seaLevel');
  await saveFromWeatherStep(app);
  await app.tap('open-board');
  await app.hasValue('altitudeM', '0');
  await app.tap('open-kart');
  await app.tap('open-jet-chart');
  await app.sees('125', 'chart-today');

  // The next weekend, a forecast's pressure is not carried to the last altitude unasked.
  await app.setClock(new Date(Date.now() + 7 * 24 * 3_600_000).toISOString());
  await app.restart('board');
  await typeFields(app, { temperatureC: '20', humidityPct: '50', pressureHpa: '1013' });
  await app.count('pressureKind-error', 1);
  await app.count('board-answer', 0);
});

journey('a jet that ran lean stays lean when the known-good setup’s oil is corrected', async (app) => {
  await boardInMildAir(app);
  await logRun(app, 'lean');
  await answers(app, ['Fit 126']);
  await edit(app, 'Senior 21 good');
  await app.type('oilPercent', '0.5');
  await saveAndOpenBoard(app);
  await answers(app, ['Fit 126']);
  await app.sees('Left on 125: it ran lean', 'if-left');
});

journey('a target’s jet stays when the known-good setup’s fuel is corrected', async (app) => {
  await boardInMildAir(app);
  await correctFitted(app, { mainJet: '131' });
  for (let run = 0; run < 3; run++) await logRun(app, 'right');
  await acceptTarget(app);
  await edit(app, 'Senior 21 good');
  await app.type('fuelDensity', '0.77');
  await saveAndOpenBoard(app);
  await answers(app, ['Leave 131']);
});

journey('a new known-good setup brings its fuel to the kart', async (app) => {
  await boardInMildAir(app);
  await app.tap('open-kart');
  await app.tap({ text: 'New setup' });
  await typeFields(app, { fuelDensity: '0.72', oilPercent: '4' });
  await app.tap('step-carburetor');
  await app.type('mainJet', '128');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('as-known-good');
  await app.sees('Saving puts the kart on this setup’s fuel', 'kart-fuel');
  await app.tap('save-manual');
  await app.count('correct-fitted', 1);
  await app.restart('board');
  await answers(app, ['Fit 128']);
  await app.count('on-fuel', 0);
});

journey('the card and the wizard’s advice both say when the kart is on other fuel', async (app) => {
  await boardInMildAir(app);
  await correctFitted(app, { fuelDensity: '0.72', oilPercent: '4' });
  await app.sees(/0.72.*4/, 'on-fuel');
  await edit(app, 'Senior 21 good');
  await app.tap('step-review');
  await app.tap('recommend');
  await app.tap('use-kart-fuel');
  await app.sees('128', 'recommended-main-jet');
});

journey(
  'Adapt knows what was fitted for the reference, and another reference is never told to leave its jet',
  async (app) => {
    await createSetup(app, 'Winter', { mainJet: '128' });
    await createSetup(app, 'Spring', { mainJet: '125', reference: true });
    await app.tap('open-board');
    await typeFields(app, HOT_AIR);
    await app.tap('fitted-all');
    await answers(app, ['Leave 123']);
    await typeFields(app, MILD_AIR);
    await answers(app, ['Fit 125']);
    await app.restart();
    await app.tap(rowOf('Spring'));
    await app.tap('adapt');
    await typeFields(app, MILD_AIR);
    await app.sees('Left on 123: 3.2% lean', 'if-left');

    await app.restart();
    await app.tap({ id: 'setup-menu', nth: 1 });
    await app.tap('set-reference');
    await app.sees('Reference', rowOf('Winter'));
    await app.tap('open-board');
    await answers(app, ['Fit 128']);
    await app.count('if-left', 0);
    await app.tap('fitted');
    await answers(app, ['Leave 128']);
  },
);
