import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addKart, KARTS, todayInMildAir } from '../steps/karts';
import { createSetup, MILD_AIR, reviewFromWeatherStep, THIN_AIR } from '../steps/setups';
import { answers, enterAir, inCard, on, openCard } from '../steps/today';

const COLD_AIR = { ...MILD_AIR, temperatureC: '0', pressureHpa: '1030' };

// Each jet is the known-good one times (ρ / 1.1986)^¼, to the nearest whole number.
journey('a race weekend with a Mini, a Junior and a Senior', async (app) => {
  for (const kart of KARTS) await addKart(app, kart);

  // A cold morning, ρ 1.3122.
  await enterAir(app, COLD_AIR);
  await answers(app, ['Fit 121', 'Fit 133', 'Fit 128']);
  await app.sees('125 is lean', on('Senior', 'flag-caution'));
  await openCard(app, 'Senior');
  await app.sees('+9.5%', 'air-moved');
  await app.sees('4.4%', 'if-left');
  await app.tap('close-sheet');
  await app.tap('fitted-all');
  await answers(app, ['Leave 121', 'Leave 133', 'Leave 128']);

  // A hot afternoon, ρ 1.1173.
  await typeFields(app, { temperatureC: '35', humidityPct: '80', pressureHpa: '1005' });
  await answers(app, ['Fit 116', 'Fit 128', 'Fit 123']);
  await app.tap('fitted-all');
  await answers(app, ['Leave 116']);
  await app.tap('log-outing');
  await app.sees('Outing logged', 'notice');

  // Rich in the rain changes nothing, and a mixture that ran lean is never returned to.
  await app.tap('wet');
  await app.tap(on('Junior', 'verdict-rich'));
  await app.sees('Junior 14: run logged as “Rich” on 128');
  await app.tap('wet');
  await app.tap(on('Senior', 'verdict-lean'));
  await answers(app, ['Leave 116', 'Leave 128', 'Fit 124']);

  // At 1,600 m, ρ 0.9722.
  await typeFields(app, { altitudeM: '1600', temperatureC: '25', humidityPct: '25', pressureHpa: '1013' });
  await app.tap('pressureKind-seaLevel');
  await answers(app, ['Fit 112', 'Fit 123', 'Fit 120']);
});

journey(
  'with no kart the answer is the reference’s, in imperial too, and Fitted makes the kart',
  async (app) => {
    await createSetup(app, 'Known good', { reference: true });
    await app.tap('open-preferences');
    await app.tap('units-imperial');
    await app.selected('units-imperial');
    await app.back();
    await enterAir(app, { ...MILD_AIR, temperatureC: '32', pressureHpa: '30.42' });
    await answers(app, ['Fit 128']);
    await app.tap('fitted');
    await answers(app, ['Leave 128']);

    // What was fitted goes with the kart.
    await openCard(app);
    await app.tap('open-kart');
    await app.tap('delete-kart');
    await answers(app, ['Fit 128']);
    await typeFields(app, { temperatureC: '68', pressureHpa: '29.91' });
    await answers(app, ['Fit 125']);
  },
);

journey('Today, the chart and the wizard agree for a kart', async (app) => {
  await createSetup(app, 'No kart', { mainJet: '140', reference: true });
  await addKart(app, KARTS[2]);
  await enterAir(app, THIN_AIR);
  await answers(app, ['Fit 120 Senior 21 .*Air screw 2 → 2.5']);
  await openCard(app);
  await app.sees('Clip 3 → 1', 'best-parts');
  await app.tap('open-jet-chart');
  await app.sees('120', 'chart-today');
  await app.back();
  await openCard(app);
  await app.tap('open-kart');
  await app.tap('new-kart-setup');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app, THIN_AIR);
  await app.tap('recommend');
  await app.sees('120', 'recommended-main-jet');
  await app.sees('Clip 3 → 1', 'recommendation');
});

journey('the card fits the best jet or a test jet, and logs a run on it', async (app) => {
  await todayInMildAir(app);
  // ρ 1.1684: the ideal is 124.2, and the 125 is 1.3% rich.
  await app.type('temperatureC', '27');
  await answers(app, ['Leave 125']);
  await openCard(app);
  await app.sees('Main jet 124', 'best-parts');
  await app.tap('fit-best');
  await answers(app, ['Leave 124']);

  await openCard(app);
  await app.tap('test-jet-123');
  await app.sees('lean', 'test-jet-mixture');
  await app.tap('fit-test-jet');
  await answers(app, ['Fit 124 .*123 is in']);
  await openCard(app);
  await app.tap(inCard('verdict-lean'));
  await app.sees('“Lean” on 123', 'notice');
  await app.count('opened-card', 0);
  await app.tap('fitted');
  await answers(app, ['Leave 124']);
  await openCard(app);
  await app.tap('test-jet-123');
  await app.count('marked-lean', 1);
});

journey(
  'a baseline is fitted only by naming its carburetor, and says what assumed air could hide',
  async (app) => {
    await app.tap('open-board');
    await app.tap('add-kart');
    await app.tap('confirm');
    await app.count('no-answer', 1);
    await typeFields(app, { temperatureC: '15', altitudeM: '0' });
    await answers(app, ['Fit 130']);
    await app.disabled('fitted-all');
    await app.count('verdict-right', 0);
    await openCard(app);
    await app.sees('turns', 'fact-airScrewTurns');
    await app.sees(/from 12\d\.\d to 13\d\.\d/, 'assumed-spread');
    await app.tap('other-carburetor');
    await app.sees('Fitted in Older', inCard('fitted'));
    await app.tap(inCard('fitted'));
    await answers(app, ['Leave 172']);
  },
);

journey('with no safe jet in the box, the row names the jet to get', async (app) => {
  await todayInMildAir(app);
  await app.restart('parts');
  await app.tap('parts-none');
  await app.selected('part-125', false);
  await app.tap('part-125');
  await app.selected('part-125');
  await app.restart('board');
  await typeFields(app, COLD_AIR);
  await answers(app, ['125 is lean.*Get a 128']);
  await app.disabled('fitted-all');
});
