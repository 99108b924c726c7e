import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { acceptTarget, addKart, answers, boardInMildAir, correctFitted, KARTS, logRun } from '../steps/karts';
import { createSetup, MILD_AIR, recommendIn, reviewFromWeatherStep, rowOf } from '../steps/setups';

journey('after a lean verdict nothing calls that jet rich, or offers a leaner part', async (app) => {
  await boardInMildAir(app);
  await correctFitted(app, { mainJet: '128' });
  await app.sees('Left on 128: 4.9% rich', 'if-left');
  await logRun(app, 'lean');
  await answers(app, ['Fit 129']);
  await app.sees('Left on 128: it ran lean', 'if-left');
  await app.doesNotSee('Remedy', 'board-card');

  await app.restart();
  await app.tap(rowOf('Senior 21 good'));
  await app.count('marked-lean', 1);
  await app.tap('adapt');
  await typeFields(app, MILD_AIR);
  await app.sees('129', 'recommended-main-jet');
  await app.count('held-richer', 1);
});

journey('a target reaches the known-good setup’s warnings, its chart and Adapt', async (app) => {
  await boardInMildAir(app);
  await correctFitted(app, { mainJet: '131' });
  for (let run = 0; run < 3; run++) await logRun(app, 'right');
  await acceptTarget(app);
  await app.back();
  await answers(app, ['Leave 131']);

  await app.restart();
  await app.tap(rowOf('Senior 21 good'));
  await app.sees('learned target', 'lean-danger');
  await app.tap('open-jet-chart');
  await app.sees('131', 'chart-today');
  await app.back();
  await app.tap('adapt');
  await typeFields(app, MILD_AIR);
  await app.sees('131', 'recommended-main-jet');

  await app.back();
  await app.tap('confirm-reference');
  await app.sees('Target removed', 'notice');
  await app.count('lean-danger', 0);
  await app.tap('undo');
  await app.sees('learned target', 'lean-danger');
});

journey('a new known-good setup ends the target, and changes no part in the kart', async (app) => {
  await createSetup(app, 'Rebuilt', { mainJet: '132' });
  await boardInMildAir(app);
  await logRun(app, 'rich');
  await acceptTarget(app);
  await app.tap({ id: 'known-good', having: 'Rebuilt' });
  await app.sees('Target removed', 'notice');
  await app.back();
  await answers(app, ['Fit 132']);
  await app.sees('Left on 125: 10.3% lean', 'if-left');
});

journey('a target goes with the run that it rested on', async (app) => {
  await boardInMildAir(app);
  await logRun(app, 'rich');
  await acceptTarget(app);
  await app.tap('run-row');
  await app.tap('delete');
  await app.sees('Run deleted. Target removed', 'notice');
  await app.count('drop-target', 0);
  await app.tap('undo');
  await app.count('drop-target', 1);

  await app.tap('run-row');
  await app.tap('verdict-right');
  await app.tap('confirm');
  await app.sees('Target made richer', 'notice');
  await app.back();
  await answers(app, ['Leave 125']);
});

journey('a run that is right on the way to a leaner target raises the target', async (app) => {
  await boardInMildAir(app);
  await logRun(app, 'rich');
  await acceptTarget(app);
  await app.back();
  // Each step is the most that 3.5% allows: 125 × √0.965 = 122.8, and 123 × √0.965 = 120.8.
  await answers(app, ['Fit 123']);
  await app.tap('fitted');
  await app.sees('How was the run on 123?');
  await app.tap('verdict-right');
  await app.sees('Target made richer', 'notice');
  await answers(app, ['12[23]']);
  await app.tap('undo');
  await app.sees('Undone', 'notice');
  await logRun(app, 'rich');
  await answers(app, ['Fit 121']);
});

journey('runs that turn out richer, or are deleted, never lean the kart', async (app) => {
  await boardInMildAir(app);
  await correctFitted(app, { mainJet: '131' });
  await logRun(app, 'right');
  await acceptTarget(app);
  await app.tap('run-row');
  await app.type('mainJet', '136');
  await app.tap('confirm');
  await app.sees('Target made richer', 'notice');
  await app.back();
  await answers(app, ['Fit 136']);

  await app.tap('open-kart');
  await app.tap('run-row');
  await app.tap('delete');
  await app.sees('Run deleted', 'notice');
  await app.back();
  await answers(app, ['Fit 136']);
});

journey('a new setup heeds the runs and fuel of the reference’s kart', async (app) => {
  await addKart(app, KARTS[2]);
  await app.tap('setup-menu');
  await app.tap('set-reference');
  await app.count('reference-mark', 1);
  await app.tap('open-board');
  await typeFields(app, MILD_AIR);
  await logRun(app, 'lean');
  await app.back();
  await recommendIn(app);
  await app.sees('126', 'recommended-main-jet');
  await app.tap('confirm');

  // 125 × (0.75 / 0.72)^¼ × (104 / 102)^½ = 127.5
  await app.tap('open-board');
  await correctFitted(app, { fuelDensity: '0.72', oilPercent: '4' });
  await answers(app, ['Fit 128']);
  await app.back();
  await app.tap('new-setup');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('use-kart-fuel');
  await app.tap('recommend');
  await app.sees('128', 'recommended-main-jet');
  await app.tap('confirm');
  await app.tap(rowOf('Senior 21 good'));
  await app.tap('adapt');
  await typeFields(app, MILD_AIR);
  await app.sees('128', 'recommended-main-jet');
});
