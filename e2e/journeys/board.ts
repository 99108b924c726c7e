import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addKart, answers, boardInMildAir, cardOf, KARTS, on } from '../steps/karts';
import { createSetup, reviewFromWeatherStep, THIN_AIR } from '../steps/setups';

// Each jet is the known-good one times (ρ / 1.1986)^¼, to the nearest whole number.
journey('a race weekend with a Mini, a Junior and a Senior', async (app) => {
  for (const kart of KARTS) await addKart(app, kart);

  // A cold morning, ρ 1.3122: one tap and three fields.
  await app.tap('open-board');
  await typeFields(app, { temperatureC: '0', humidityPct: '50', pressureHpa: '1030' });
  await answers(app, ['Fit 121', 'Fit 133', 'Fit 128']);
  await app.sees('+9.5%', on('Senior', 'air-moved'));
  await app.sees('4.4% lean', on('Senior', 'if-left'));
  await app.tap('fitted-all');
  await answers(app, ['Leave 121', 'Leave 133', 'Leave 128']);

  // A hot afternoon, ρ 1.1173.
  await typeFields(app, { temperatureC: '35', humidityPct: '80', pressureHpa: '1005' });
  await answers(app, ['Fit 116', 'Fit 128', 'Fit 123']);
  await app.tap('fitted-all');
  await answers(app, ['Leave 116']);

  // Rain: a wet verdict changes nothing, and a dry lean one is never returned to.
  await app.tap('wet');
  await app.tap(on('Junior', 'verdict-lean'));
  await app.sees('Junior 14: run logged');
  await app.tap('wet');
  await app.tap(on('Senior', 'verdict-lean'));
  await answers(app, ['Leave 116', 'Leave 128', 'Fit 124']);

  // A track at 1,600 m, ρ 0.9722.
  await typeFields(app, { temperatureC: '25', humidityPct: '25', pressureHpa: '1013', altitudeM: '1600' });
  await app.tap('pressureKind-seaLevel');
  await answers(app, ['Fit 112', 'Fit 123', 'Fit 119']);
  await app.restart();
  await app.count('setup-row', 3);
});

journey('runs are corrected, and teach a target that can be undone', async (app) => {
  await addKart(app, KARTS[2]);
  await app.tap('open-board');
  await typeFields(app, { temperatureC: '20', humidityPct: '50', pressureHpa: '1013' });
  await answers(app, ['Leave 125']);
  await app.tap('verdict-right');
  await app.sees('run logged');
  await app.tap('open-kart');
  await app.tap('run-row');
  await app.tap('verdict-rich');
  await app.type('lapTimeS', '1:02.35');
  await app.tap('confirm');
  await app.sees(/Rich · 125.*1:02.35/, 'run-row');
  await app.tap('accept-target');
  await app.sees('Advice now follows the target', 'notice');
  await app.tap('undo');
  await app.sees('Undone');
  await app.count('drop-target', 0);
  await app.tap('accept-target');
  await app.count('drop-target', 1);
  await app.back();
  // 122 would be 4.7% leaner than the last run, and a step is at most 3.5%.
  await answers(app, ['Fit 123']);
  await app.sees('learned target', cardOf('Senior'));
});

journey(
  'with no karts the board answers for the reference, in imperial too, and marks old air',
  async (app) => {
    await createSetup(app, 'Known good', { reference: true });
    await app.tap('open-preferences');
    await app.tap('units-imperial');
    await app.selected('units-imperial');
    await app.back();
    await app.tap('open-board');
    await typeFields(app, { temperatureC: '32', humidityPct: '50', pressureHpa: '30.42' });
    await app.tap('fitted');
    await answers(app, ['Leave 128']);
    await app.count('old-air', 0);
    await app.back();
    await app.setClock(new Date(Date.now() + 5 * 3_600_000).toISOString());
    await app.tap('open-board');
    await app.count('old-air', 1);
  },
);

journey('board, chart and wizard agree for a kart, and home filters by it', async (app) => {
  await createSetup(app, 'No kart', { mainJet: '140', reference: true });
  await addKart(app, KARTS[2]);
  await app.tap('open-board');
  await typeFields(app, THIN_AIR);
  await answers(app, ['Fit 120 Senior 21 Clip 1']);
  await app.sees('Clip 3 → 1', 'board-card');
  await app.tap('open-kart');
  await app.tap('open-jet-chart');
  await app.sees('120 clip 1', 'chart-today');
  await app.back();
  await app.tap('new-kart-setup');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app, THIN_AIR);
  await app.tap('recommend');
  await app.sees('120', 'recommended-main-jet');
  await app.sees('Clip 3 → 1', 'recommendation');
  await app.tap('confirm');
  await app.count('new-kart-setup', 1);

  await app.restart();
  await app.count('setup-row', 3);
  await app.tap('open-filter');
  await app.tap({ text: 'Senior 21' });
  await app.tap('confirm');
  await app.count('setup-row', 2);
  await app.tap('clear-kartId');
  await app.count('setup-row', 3);
});

journey('a fuel correction on the kart reaches the board, the chart and the wizard alike', async (app) => {
  await boardInMildAir(app);
  await app.tap('open-kart');
  await app.tap('correct-fitted');
  await typeFields(app, { mainJet: '122', fuelDensity: '0.70' });
  await app.tap('confirm');
  await app.sees('122', 'correct-fitted');

  // 125 × (0.75 / 0.70)^¼ = 127.2
  await app.tap('open-jet-chart');
  await app.sees('127', 'chart-today');
  await app.back();
  await app.tap('new-kart-setup');
  await app.hasValue('fuelDensity', /^0\.70*$/);
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('recommend');
  await app.sees('127', 'recommended-main-jet');
  await app.sees('Left on 122', 'if-left');
  await app.tap('confirm');
  await app.count('new-kart-setup', 1);
  await app.back();
  await answers(app, ['Fit 127']);
  await app.sees('Left on 122', 'if-left');
});

journey('a tap on an answer brings its card, where a run is logged', async (app) => {
  await boardInMildAir(app);
  await app.tap('board-answer');
  await app.tap({ id: 'verdict-lean', within: 'opened-card' });
  await answers(app, ['Fit 126']);
  await app.count('opened-card', 0);
  await app.tap('board-answer');
  await app.tap({ id: 'open-kart', within: 'opened-card' });
  await app.sees('Lean · 125', 'run-row');
});

journey(
  'a baseline shows every part, and All fitted leaves it out until its carburetor is named',
  async (app) => {
    await boardInMildAir(app);
    await app.tap('add-kart');
    await app.type('name', 'Spare');
    await app.tap('engineId-rotax-junior');
    await app.tap('confirm');
    await app.sees('turns', on('Spare', 'fact-airScrewTurns'));
    await app.type('temperatureC', '0');
    await app.tap('fitted-all');
    await app.sees('but not for Spare', 'notice');

    await app.tap(on('Spare', 'fitted'));
    await answers(app, ['Leave', 'Leave']);
    await app.type('temperatureC', '35');
    await answers(app, ['Fit', 'Fit']);
    await app.tap('fitted-all');
    await answers(app, ['Leave', 'Leave']);
  },
);

journey('with no safe jet in the box, the answer and the chart name the jet to get', async (app) => {
  await boardInMildAir(app);
  await app.restart('parts');
  await app.tap('parts-none');
  await app.selected('part-125', false);
  await app.tap('part-125');
  await app.selected('part-125');
  await app.restart('board');
  await typeFields(app, { temperatureC: '0', humidityPct: '50', pressureHpa: '1030' });
  await answers(app, ['Get a 128']);
  await app.tap('open-kart');
  await app.tap('open-jet-chart');
  await app.sees('— get 128', 'chart-today');
  await app.tap('axis-altitudeM');
  await app.sees(/125 clip \d get 1[12]\d/, 'jet-chart');
});
