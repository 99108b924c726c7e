import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addKart, answers, boardInMildAir, KARTS, logRun } from '../steps/karts';

async function kartWithRun(app, verdict) {
  await boardInMildAir(app);
  await logRun(app, verdict);
  await app.tap('open-kart');
  await app.count('run-row', 1);
}

journey('a kart is renamed, deleted and brought back with its runs', async (app) => {
  await kartWithRun(app, 'right');
  await app.type('name', 'Senior 22');
  await app.back();
  await answers(app, ['Senior 22']);
  await app.tap('open-kart');
  await app.tap('delete-kart');
  await app.sees('Nothing on the board yet');
  await app.sees('Kart deleted', 'notice');
  await app.tap('undo');
  await answers(app, ['Leave 125 Senior 22']);
  await app.tap('open-kart');
  await app.count('run-row', 1);
});

journey('a deleted lean run no longer holds the jet richer', async (app) => {
  await kartWithRun(app, 'lean');
  await app.back();
  await answers(app, ['Fit 126']);
  await app.tap('open-kart');
  await app.tap('run-row');
  await app.tap('delete');
  await app.sees('After each dry run');
  await app.back();
  await answers(app, ['Leave 125']);
});

journey('a run’s air and time are corrected, and edits are not dropped unasked', async (app) => {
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
  await app.back();
  await answers(app, ['Leave 125']);
});

journey('a kart’s board, chart and runs work in imperial units', async (app) => {
  await addKart(app, KARTS[2]);
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
  await app.back();
  await app.tap('open-board');
  // 0 °C and 1030 hPa, as in the race weekend.
  await typeFields(app, { temperatureC: '32', humidityPct: '50', pressureHpa: '30.42' });
  await answers(app, ['Fit 128']);
  await app.sees('°F', 'change-over');
  await app.tap('fitted');
  await answers(app, ['Leave 128']);
  await app.tap('verdict-right');
  await app.sees('run logged');
  await app.tap('open-kart');
  await app.tap('run-row');
  await app.hasValue('temperatureC', '32');
  await typeFields(app, { waterTempC: '131', maxSpeedKmh: '70' });
  await app.tap('confirm');
  await app.tap('open-jet-chart');
  await app.sees('128', 'chart-today');
  await app.sees('32 °F, 30.42 inHg at 0 ft', 'chart-air');

  await app.restart('preferences');
  await app.tap('units-metric');
  await app.selected('units-metric');
  await app.restart('board');
  await app.tap('open-kart');
  await app.tap('run-row');
  await app.hasValue('waterTempC', '55');
});
