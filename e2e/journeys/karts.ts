import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addProvenKart, backToToday, beginKart, finishKart, KARTS, kartRow, openKart } from '../steps/karts';
import { MILD_AIR } from '../steps/setups';
import { answers, enterAir, logRun, openCard } from '../steps/today';

async function kartWithRun(app, verdict) {
  await addProvenKart(app, KARTS[2]);
  await enterAir(app, MILD_AIR);
  await logRun(app, verdict);
  await openKart(app);
  await app.count('run-row', 1);
}

journey('a kart is renamed, deleted with a double tap and brought back with its runs', async (app) => {
  await kartWithRun(app, 'right');
  for (const left of ['S', '']) await app.type('name', left);
  await app.sees('it stays “Senior 21”', 'name-error');
  await app.back();
  await openKart(app, 'Senior 21');
  await app.type('name', 'Senior 22');
  await app.back();
  await openKart(app, 'Senior 22');
  await app.doubleTap('delete-kart');
  await app.sees('What do you run?');
  await app.sees('Kart deleted', 'notice');
  await app.tap('undo');
  await openKart(app, 'Senior 22');
  await app.count('run-row', 1);
  await backToToday(app);
  await answers(app, ['Leave 125']);
});

journey('two karts cannot share a name, and one that was entered twice is joined', async (app) => {
  await kartWithRun(app, 'right');
  await app.back();
  await beginKart(app, ' senior  21');
  await app.sees('taken', 'name-error');
  await app.disabled('confirm');
  await app.type('name', 'No. 21');
  await finishKart(app, 'No. 21');
  await openKart(app, 'No. 21');
  await app.type('name', 'Senior 21');
  await app.sees('taken', 'name-error');
  await app.tap('kart-menu');
  await app.tap('join-kart');
  await app.sees('called “No. 21”', 'join-result');
  await app.sees('1', 'joined-runs');
  await app.sees('129 → 125', 'gets-leaner');
  await app.tap('confirm');
  await app.sees('125', kartRow('No. 21'));
  await app.count(kartRow(), 1);
});

journey('a deleted lean run no longer holds the jet richer', async (app) => {
  await kartWithRun(app, 'lean');
  await backToToday(app);
  await answers(app, ['Fit 126']);
  await openKart(app);
  await app.sees('Ran lean on 125', 'lean-mark');
  await app.tap('open-lean-run');
  await app.tap('delete');
  await app.sees('After each dry run');
  await backToToday(app);
  await answers(app, ['Leave 125']);
});

journey('a run’s air and time are corrected from its kart', async (app) => {
  await kartWithRun(app, 'lean');
  await app.tap('run-row');
  for (const unclear of ['03/04/2024 10:00', '2099-01-01 10:00']) {
    await app.type('when', unclear);
    await app.sees('year first', 'when-error');
    await app.disabled('confirm');
  }
  await app.type('when', '2024-03-04 10:15');
  // It was lean in much denser air, which says nothing against 125 in today's.
  await typeFields(app, { temperatureC: '0' });
  await app.back();
  await app.tap('run-row');
  await app.hasValue('temperatureC', '0');
  await app.tap('close-screen');
  await app.tap('save');
  await app.sees(/2024, 10:15/, 'run-row');
  await backToToday(app);
  await answers(app, ['Leave 125']);
});

journey('a kart’s answer, chart and runs work in imperial units', async (app) => {
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
  await app.back();
  // 0 °C and 1030 hPa.
  await enterAir(app, { temperatureC: '32', humidityPct: '50', pressureHpa: '30.42', altitudeM: '0' });
  await answers(app, ['Fit 128']);
  await openCard(app);
  await app.sees('°F', 'change-over');
  await app.tap('close-sheet');
  await app.tap('fitted');
  await answers(app, ['Leave 128']);
  await logRun(app, 'right');
  await openKart(app);
  await app.tap('run-row');
  await app.hasValue('temperatureC', '32');
  await typeFields(app, { waterTempC: '131', maxSpeedKmh: '70' });
  await app.tap('confirm');
  await app.tap('open-jet-chart');
  await app.sees('128', 'chart-today');

  await app.restart('preferences');
  await app.tap('units-metric');
  await app.selected('units-metric');
  await app.restart();
  await openKart(app);
  await app.tap('run-row');
  await app.hasValue('waterTempC', '55');
});
