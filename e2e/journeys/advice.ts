import { expect, journey } from '../driver/journey';
import { openWeatherStep, typeFields } from '../steps/air';
import {
  createSetup,
  MILD_AIR,
  recommendIn,
  reviewFromWeatherStep,
  reviewWith,
  rowOf,
  THIN_AIR,
} from '../steps/setups';

journey('Recommend is compared with the parts that were typed, also after a double tap', async (app) => {
  await createSetup(app, 'Spring', { mainJet: '128', reference: true });
  await reviewWith(app, '118', ['clip-1']);
  await app.doubleTap('recommend', 150);
  // (118 / 128)² = 0.850
  await app.sees('Left on 118: 10 sizes lean (15.0%)', 'if-left');
  await app.sees('Clip 1 → 3', 'change-clip');
  await app.tap('back');
  await app.sees('118', 'fact-mainJet');
});

journey(
  'a lean setup is a danger when adapted and when saved, and only legal remedies are named',
  async (app) => {
    await createSetup(app, 'Spring', { reference: true });
    await createSetup(app, 'Slip', { mainJet: '115' });
    await app.tap(rowOf('Slip'));
    await app.tap('adapt');
    await typeFields(app, THIN_AIR);
    await app.sees('none that the rules allow', 'remaining-low');
    await typeFields(app, MILD_AIR);
    await app.sees('115', 'recommended-main-jet');
    await app.count('flag-danger', 1);
    await app.type('name', 'Copy');
    await app.tap('confirm');
    await app.sees('Danger', rowOf('Copy'));
  },
);

journey(
  'a baseline’s advice is not saved by way of Edit first without naming the carburetor',
  async (app) => {
    await recommendIn(app);
    await app.tap('edit-advice');
    await app.tap('step-review');
    await app.tap('save-manual');
    await app.sees('Evo (XS): 129', 'confirm-evo-true');
    await app.tap('confirm-evo-false');
    // 172 × (1.199 / 1.225)^¼
    await app.hasValue('mainJet', '171');
    await app.tap('step-review');
    await app.tap('save-manual');
    await app.tap('confirm-evo-false');
    await app.tap(rowOf('non-Evo'));
    await app.sees('Recommended', 'setup-origin');

    await app.tap('edit');
    await app.tap('step-carburetor');
    await app.type('mainJet', '163');
    await app.tap('save-manual');
    await app.tap(rowOf('163'));
    await app.sees(/^Edited by hand.*Main jet 171/, 'setup-origin');
  },
);

journey('the jet that a form starts with is saved by a button that names its carburetor', async (app) => {
  await openWeatherStep(app);
  await reviewFromWeatherStep(app);
  await app.sees('Evo (XS)', 'save-manual');
  await app.tap({ id: 'evo-false', within: 'name-carburetor' });
  await app.sees('172', 'fact-mainJet');
  await app.sees('Older (QD, QS)', 'save-manual');
});

journey('parts that ran right become the reference by way of Recommend too', async (app) => {
  await reviewWith(app, '124');
  await app.tap('as-reference');
  await app.tap('recommend');
  await app.sees('124', 'recommended-main-jet');
  await app.tap('confirm');
  await app.sees(/124.*Reference/, 'setup-row');
  await app.count('setup-row', 1);
});

journey('E10 takes a larger jet, and shows in the working, the setup, Compare and a message', async (app) => {
  await createSetup(app, 'Race fuel', { reference: true });
  await app.tap(rowOf('Race fuel'));
  await app.tap('adapt');
  await typeFields(app, MILD_AIR);
  await app.count('working-oil', 1);
  await app.count('working-ethanol', 0);
  await app.tap('ethanolPercent-10');
  // 4.1% lean, so 125 / √0.959 = 127.6
  await app.sees('+2.6', 'working-ethanol');
  await app.tap('ethanolPercent-other');
  await app.type('ethanolPercent', '31');
  await app.sees('Ethanol', 'blocker');
  await app.type('ethanolPercent', '10');
  await app.tap('confirm');
  await app.tap(rowOf('128'));
  await app.sees('10%', 'fact-ethanolPercent');
  await app.tap('compare-setup');
  await app.sees('10%', 'differs-ethanolPercent');
  await app.back();
  await app.tap('share-setup');
  await app.tap('share-text');
  expect(await app.sharedText()).toContain('Ethanol: 10%');
});

journey('a starting jet leads a rider on to a bike and a first verdict', async (app) => {
  await app.tap('quick-jet');
  await app.tap({ id: 'open-help', within: 'adapt-screen' });
  await app.sees('A starting jet', 'help-topic');
  await app.back();
  await app.tap('family-aprilia');
  await app.sees('28 mm Dellorto PHBH', 'phbh');
  await typeFields(app, { temperatureC: '20', altitudeM: '0' });
  const jet = await app.text('recommended-main-jet');
  await app.tap('confirm');
  await app.sees('Air partly assumed', 'setup-row');
  await app.count('quick-jet', 1);
  await app.sees('add my bike', 'fit-starting-jet');
  await app.tap('fit-starting-jet');
  await app.sees(new RegExp(`Leave ${jet}`, 'i'), 'board-answer');
  await app.tap('verdict-lean');
  await app.sees(new RegExp(`Fit ${Number(jet) + 1}`, 'i'), 'board-answer');
});
