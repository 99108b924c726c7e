import { journey } from '../driver/journey';
import { addProvenKart, KARTS, todayInMildAir } from '../steps/karts';
import { createSetup, MILD_AIR, recommendIn, reviewFromWeatherStep, rowOf, THIN_AIR } from '../steps/setups';
import { answers, logRun } from '../steps/today';

async function edit(app, name, step = 'engine') {
  await app.tap('open-simulation');
  await app.tap(rowOf(name));
  await app.tap('edit');
  await app.tap(`step-${step}`);
}

journey('trying a jet on a known-good setup moves nothing until it is confirmed', async (app) => {
  await todayInMildAir(app);
  await edit(app, 'Senior 21 good', 'carburetor');
  await app.type('mainJet', '112');
  await app.tap('save-manual');
  await app.sees('Senior 21: 125 → 112', 'gets-leaner');
  await app.tap('proof-stays');
  await app.sees(/112.*Danger.*Differs from its proof/, 'setup-row');
  await app.tap('open-board');
  await answers(app, ['Leave 125']);

  await app.tap('open-simulation');
  await app.tap('setup-row');
  await app.sees('Main jet 125 → 112', 'differs-from-proof');
  await app.count('lean-danger', 1);
  await app.tap('confirm-reference');
  await app.sees('Senior 21: 125 → 112', 'notice');
  await app.count('lean-danger', 0);
  await app.count('differs-from-proof', 0);
  await app.tap('undo');
  await app.count('lean-danger', 1);
});

journey('a slip that is mended moves the proof, and a new name asks nothing', async (app) => {
  await todayInMildAir(app);
  await edit(app, 'Senior 21 good', 'carburetor');
  await app.type('mainJet', '128');
  await app.tap('save-manual');
  await app.tap('proof-follows');
  await edit(app, 'Senior 21 good', 'review');
  await app.type('name', 'Final');
  await app.tap('save-manual');
  await app.doesNotSee('Differs', rowOf('Final'));
  await app.tap('open-board');
  await answers(app, ['Fit 128']);
});

journey('advice saved while editing the reference becomes a new setup', async (app) => {
  await createSetup(app, 'Spring', { reference: true });
  await edit(app, 'Spring', 'weather');
  await reviewFromWeatherStep(app, THIN_AIR);
  await app.tap('recommend');
  await app.tap('confirm');
  await app.count('setup-row', 2);
  await app.sees(/125.*Reference/, { id: 'setup-row', nth: 0 });
  await app.sees('120', { id: 'setup-row', nth: 1 });
});

journey(
  'a setup that names no kart is judged and advised by the runs of the one that matches',
  async (app) => {
    await todayInMildAir(app);
    await logRun(app, 'lean');
    await app.tap('open-simulation');
    await app.count('flag-marked-lean', 1);
    await recommendIn(app);
    await app.sees('126', 'recommended-main-jet');
    await app.sees('Left on 125: it ran lean', 'if-left');
    await app.tap('back');
    await app.count('marked-lean', 1);
  },
);

journey(
  'where two karts match, advice waits for one, and follows its proof, fuel and fitted jet',
  async (app) => {
    await addProvenKart(app, KARTS[2]);
    await addProvenKart(app, { ...KARTS[2], name: 'Senior 22', mainJet: '131' });
    await app.tap('open-simulation');
    await app.tap('new-setup');
    await app.tap('ethanolPercent-10');
    await app.tap('step-weather');
    await reviewFromWeatherStep(app, { ...MILD_AIR, temperatureC: '27' });
    await app.tap('recommend');
    await app.sees('Choose which one', 'blocker');
    await app.disabled('confirm');
    await app.tap({ text: 'Senior 22' });
    await app.sees('133', 'recommended-main-jet');
    await app.tap('use-kart-fuel');
    // 131 × (1.168 / 1.199)^¼ = 130.1, on which the 131 is 1.3% rich.
    await app.sees('130', 'recommended-main-jet');
    await app.sees('The 131 in Senior 22 is close enough to stay', 'can-stay');
    await app.tap('kartId-none');
    await app.count('confirm-evo-true', 1);
  },
);
