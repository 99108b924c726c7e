import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { answers, boardInMildAir, logRun } from '../steps/karts';
import { MILD_AIR } from '../steps/setups';

const hoursOn = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

journey('no run is logged in old air, and a wet track stays wet for the day', async (app) => {
  await boardInMildAir(app);
  await app.tap('wet');
  await logRun(app, 'rich');
  await app.restart('board');
  await app.selected('wet');

  await app.back();
  await app.setClock(hoursOn(13));
  await app.tap('open-board');
  await app.count('needs-fresh-air', 1);
  await app.count('verdict-right', 0);
  await typeFields(app, MILD_AIR);
  await app.sees('How was the run on 125?');
});

journey('on a board left open, another altitude does not make old figures fresh', async (app) => {
  await boardInMildAir(app);
  await app.setClock(hoursOn(5));
  await app.type('altitudeM', '20');
  await app.count('old-air', 1);
  await app.count('verdict-right', 0);
  await app.type('temperatureC', '21');
  await app.count('verdict-right', 1);
});

journey('a board left open for a week asks for its air, and is dry again', async (app) => {
  await boardInMildAir(app);
  await app.type('altitudeM', '1600');
  await app.tap('pressureKind-seaLevel');
  await answers(app, ['Fit 119']);
  await app.tap('wet');
  await app.setClock(hoursOn(7 * 24));
  await app.type('humidityPct', '6');
  await app.hasValue('pressureHpa', '');
  await typeFields(app, { temperatureC: '20', humidityPct: '50', pressureHpa: '1013' });
  await app.count('pressureKind-error', 1);
  await app.type('altitudeM', '0');
  await app.sees('How was the run on 125?');
});

journey('a number that is half typed on the board is not kept as a reading', async (app) => {
  await boardInMildAir(app);
  await app.type('temperatureC', '35');
  for (const keys of ['1', '16', '160', '1600']) await app.type('altitudeM', keys);
  await app.count('pressureKind-error', 1);
  // The form takes the altitude as it opens, and the last key may not be saved yet.
  await app.eventually(async () => {
    await app.back();
    await app.tap('open-board');
    expect(await app.value('altitudeM')).toBe('0');
  });

  await app.tap('use-earlier-air');
  for (const keys of ['3', '']) await app.type('temperatureC', keys);
  await app.back();
  await app.tap('open-board');
  await app.sees('35 °C', 'air-summary');
});
