import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import {
  acceptEstimate,
  addKart,
  addProvenKart,
  backToToday,
  correctFitted,
  KARTS,
  openKart,
  todayInMildAir,
} from '../steps/karts';
import { createSetup, MILD_AIR, recommendIn, reviewFromWeatherStep, rowOf } from '../steps/setups';
import { answers, enterAir, logRun, openCard } from '../steps/today';

async function provenOn(app, mainJet) {
  await addProvenKart(app, { ...KARTS[2], mainJet });
  await enterAir(app, MILD_AIR);
}

async function runOn(app, mainJet, verdict) {
  await correctFitted(app, { mainJet });
  await logRun(app, verdict);
}

async function seesIfLeft(app, words) {
  await openCard(app);
  await app.sees(words, 'if-left');
  await app.doesNotSee('Remedy', 'opened-card');
  await app.tap('close-sheet');
}

journey('a jet that was bracketed and found right stays, once the estimate is accepted', async (app) => {
  await provenOn(app, '131');
  await logRun(app, 'rich');
  for (const [jet, verdict] of [
    ['129', 'rich'],
    ['128', 'rich'],
    ['125', 'lean'],
    ['127', 'rich'],
    ['126', 'right'],
  ])
    await runOn(app, jet, verdict);
  await openKart(app);
  await app.sees(/From 6 dry runs: about 12\d\.\d/, 'estimate');
  await app.doubleTap('accept-target');
  await app.sees('Accepted estimate', 'proof');
  await backToToday(app);
  await answers(app, ['Leave 126']);
});

journey('a rich run above a lean one does not lead back to the lean jet', async (app) => {
  await provenOn(app, '125');
  await logRun(app, 'lean');
  await acceptEstimate(app);
  await backToToday(app);
  await runOn(app, '127', 'rich');
  await acceptEstimate(app);
  await backToToday(app);
  await answers(app, ['Fit 126|Leave 127']);
});

journey('a lean run that is deleted leaves an accepted estimate as it was', async (app) => {
  await provenOn(app, '125');
  await logRun(app, 'right');
  await acceptEstimate(app);
  await backToToday(app);
  await answers(app, ['Leave 125']);
  await app.setClock(new Date(Date.now() + 20 * 60_000).toISOString());
  await logRun(app, 'lean');
  await answers(app, ['Fit 1(2[6-9]|3)']);
  await openKart(app);
  await app.tap('open-lean-run');
  await app.tap('delete');
  await app.count('run-row', 1);
  await backToToday(app);
  await answers(app, ['Leave 125']);
});

journey('after a lean verdict nothing calls that jet rich, or offers a leaner part', async (app) => {
  await todayInMildAir(app);
  await correctFitted(app, { mainJet: '128' });
  await seesIfLeft(app, 'Left on 128: 3 sizes rich (4.9%)');
  await logRun(app, 'lean');
  await answers(app, ['Fit 129']);
  await app.sees('128 ran lean', 'flag-marked-lean');
  await seesIfLeft(app, 'Left on 128: it ran lean');

  await app.restart('simulation');
  await app.tap(rowOf('Senior 21 good'));
  await app.count('marked-lean', 1);
  await app.tap('adapt');
  await typeFields(app, MILD_AIR);
  await app.sees('129', 'recommended-main-jet');
  await app.count('held-richer', 1);
});

journey('an accepted estimate reaches the known-good setup’s warnings, until it is dropped', async (app) => {
  await todayInMildAir(app);
  await correctFitted(app, { mainJet: '131' });
  for (let run = 0; run < 3; run++) await logRun(app, 'right');
  await acceptEstimate(app);
  await app.tap('open-jet-chart');
  await app.sees('131', 'chart-today');

  await app.restart('simulation');
  await app.tap(rowOf('Senior 21 good'));
  await app.sees('estimate from the runs', 'lean-danger');
  await app.back();
  await openKart(app);
  await app.tap('drop-target');
  await app.sees('Senior 21: 131 → 125', 'notice');
  await app.sees('Senior 21 good', 'proof');
  await app.tap('undo');
  await app.sees('Accepted estimate', 'proof');
});

journey('a new known-good setup covers the estimate, and changes no part in the kart', async (app) => {
  await createSetup(app, 'Rebuilt', { mainJet: '132' });
  await todayInMildAir(app);
  await logRun(app, 'rich');
  await acceptEstimate(app);
  await app.tap({ id: 'known-good', having: 'Rebuilt' });
  await app.sees('Rebuilt', 'proof');
  await app.tap('other-proofs');
  await app.count('other-proof', 2);
  await backToToday(app);
  await answers(app, ['Fit 132']);
  await seesIfLeft(app, 'Left on 125: 7 sizes lean (10.3%)');
});

journey('an estimate goes leaner a step at a time, and goes with the run that it rested on', async (app) => {
  await provenOn(app, '125');
  await logRun(app, 'rich');
  await openKart(app);
  // A step is the most that 3.5% allows: 125 × √0.965.
  await app.sees('from 125.0 to 122.8', 'offer');
  await app.tap('accept-target');
  await app.sees('Senior 21: 125 → 123', 'notice');
  await app.tap('run-row');
  await app.tap('delete');
  await app.sees('125 · Ran well', 'proof');
  await app.tap('undo');
  await app.sees('122.8 · Accepted estimate', 'proof');

  await app.tap('run-row');
  await app.tap('verdict-right');
  await app.tap('confirm');
  await app.sees('The runs now point richer');
  await backToToday(app);
  await answers(app, ['Leave 125']);
});

journey(
  'the answer follows a run that turns out richer, and keeps a richer estimate whose runs are gone',
  async (app) => {
    await provenOn(app, '125');
    await runOn(app, '131', 'right');
    await acceptEstimate(app);
    await app.tap('run-row');
    await app.type('mainJet', '136');
    await app.tap('confirm');
    await app.sees('136', 'run-row');
    await backToToday(app);
    await answers(app, ['Fit 136']);

    await openKart(app);
    await app.tap('run-row');
    await app.tap('delete');
    await app.sees('Senior 21: 136 → 131', 'notice');
    await backToToday(app);
    await answers(app, ['Leave 131']);
  },
);

journey('a new setup heeds the runs and fuel of the one kart that matches it', async (app) => {
  await addKart(app, KARTS[2]);
  await enterAir(app, MILD_AIR);
  await logRun(app, 'lean');
  await app.tap('open-simulation');
  await recommendIn(app);
  await app.sees('126', 'recommended-main-jet');
  await app.tap('confirm');

  // 125 × (0.75 / 0.72)^¼ × (104 / 102)^½ = 127.5, and the lean mark bars up to 128.2.
  await correctFitted(app, { fuelDensity: '0.72', oilPercent: '4' });
  await answers(app, ['Fit 129']);
  await app.tap('open-simulation');
  await app.tap('new-setup');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('recommend');
  await app.sees('129', 'recommended-main-jet');
});
