import { environmentalSensor } from '../driver/bluetooth/paddock';
import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addProvenKart, KARTS } from '../steps/karts';
import { addSensor, chooseSensor, KESTREL_LOG, NEIGHBOUR, ours, reconnect } from '../steps/sensor';
import { answers, arriveAtNewTrack, localClock } from '../steps/today';

async function raceDay(app, hour = 9) {
  await app.setClock(localClock(1, hour));
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-board');
}

journey('a sensor answers with no number, fails safe, and gives way to typing', async (app) => {
  await app.setSensors([ours(), NEIGHBOUR]);
  await raceDay(app);
  await addSensor(app);
  await answers(app, ['Leave 125']);
  await app.hasValue('altitudeM', '');
  await app.sees('sensor', 'temperatureC-mark');
  await app.sees('just now', 'air-age');

  await app.setSensors([NEIGHBOUR, ours({ pressureHpa: 700 })]);
  await app.sees(/fallen to 700\shPa.*stay at 999\shPa/, 'sensor-fall');
  await answers(app, ['Leave 125']);
  await app.tap('confirm-fall');
  await answers(app, ['Fit 114']);
  await app.setSensors([NEIGHBOUR, ours()]);
  await answers(app, ['Leave 125']);

  await app.setClock(localClock(1, 10));
  await app.setSensors([NEIGHBOUR, ours({ temperatureC: 34 })]);
  await app.sees(/jumped to 34\s°C.*stay at 20\s°C/, 'sensor-rise');
  await app.hasValue('temperatureC', '20');
  await app.tap('confirm-rise');
  await app.hasValue('temperatureC', '34');

  await typeFields(app, { temperatureC: '18' });
  await app.sees(/overrides the sensor’s 34\s°C/, 'sensor-override');
  await answers(app, ['Leave 125']);
  await app.tap('use-sensor');
  await app.hasValue('temperatureC', '34');

  await app.setSensors([NEIGHBOUR, ours()], 'off');
  await app.sees('Switch it on', 'sensor-off');
  await app.setSensors([NEIGHBOUR, ours({ temperatureC: 22 })]);
  await app.hasValue('temperatureC', '22');
  await app.count('sensor-off', 0);

  await app.tap('open-sensor');
  await app.tap('forget-sensor');
  await app.count('find-sensor', 1);
});

journey(
  'on a new day a sensor answers first, and a pressure that does not fit asks where you are',
  async (app) => {
    await app.setSensors([ours()]);
    await raceDay(app);
    await arriveAtNewTrack(app, 'Lonato', '120');
    await addSensor(app);
    await answers(app, ['Leave 125']);
    await app.tap('verdict-right');
    await app.sees('run logged', 'notice');
    await app.doesNotSee('without air');

    await app.setSensors([NEIGHBOUR]);
    await app.restart();
    await app.setClock(localClock(1, 10));
    await app.restart();
    await app.sees(/5\d minutes ago/, 'air-age');
    await app.hasValue('temperatureC', '20');

    await app.setClock(localClock(2, 9));
    await app.restart();
    await app.setSensors([NEIGHBOUR, ours()]);
    await reconnect(app, 'board-answer');
    await answers(app, ['Leave 125']);
    await app.sees(/Still at Lonato/, 'same-place');
    await app.tap('same-place');
    await app.sees('Lonato', 'place');

    await app.setSensors([ours({ pressureHpa: 877 })]);
    await app.count('sensor-misfit', 1);
    await app.setSensors([ours()]);
    await app.count('sensor-misfit', 0);
    await app.tap('same-place');
    await app.sees('Lonato', 'place');

    // 877 hPa is a standard day at 1,200 m, ρ 1.0372.
    await app.setSensors([ours({ pressureHpa: 877 })]);
    await app.sees(/877\shPa does not fit Lonato/, 'sensor-misfit');
    await answers(app, ['Fit 121']);
    await arriveAtNewTrack(app, 'Ala', '1200');
    await app.count('sensor-misfit', 0);
    await app.tap('fitted-all');
    await answers(app, ['Leave 121']);
  },
);

journey(
  'a refused permission and a lost link each get a remedy, and what a sensor lacks is marked',
  async (app) => {
    const probe = environmentalSensor('Pit probe', { temperatureC: 20 });
    await app.setSensors([probe], 'denied');
    await raceDay(app);
    await arriveAtNewTrack(app, 'Lonato', '120');
    await app.tap('open-garage');
    await app.tap('open-sensor');
    await app.sees('In the shade', 'where-to-hang');
    await app.tap('find-sensor');
    await app.sees(/Allow .* settings/, 'sensor-denied');

    await app.setSensors([probe]);
    await app.back();
    await app.tap('open-sensor');
    await chooseSensor(app, 'Pit probe');
    await app.tap('sensor-done');
    await app.tap('open-board');
    await answers(app, ['Leave 125']);
    await app.sees('assumed', 'pressureHpa-mark');

    await app.setSensors([probe], 'off');
    await app.count('sensor-off', 1);
    await app.setSensors([{ ...probe, fails: 'connect' }]);
    await app.sees('Go closer', 'sensor-outOfRange');
    await app.setSensors([environmentalSensor('Pit probe', { temperatureC: 16 })]);
    await app.hasValue('temperatureC', '16');

    await app.setSensors([], 'unsupported');
    await app.restart();
    await app.count('sensor-unsupported', 1);
  },
);

journey('a probe with no pressure asks for the altitude alone', async (app) => {
  await app.setSensors([environmentalSensor('Pit probe', { temperatureC: 20 })]);
  await raceDay(app);
  await addSensor(app, 'Pit probe');
  await app.sees('Enter the altitude.', 'air-blocker');
  await typeFields(app, { altitudeM: '120' });
  await answers(app, ['Leave 125']);
});

journey('a pressure typed over the sensor’s asks for the altitude, and then counts', async (app) => {
  await app.setSensors([ours()]);
  await raceDay(app);
  await addSensor(app);
  await answers(app, ['Leave 125']);
  await typeFields(app, { pressureHpa: '1001' });
  await app.sees('A typed pressure needs the altitude', 'sensor-override');
  await typeFields(app, { altitudeM: '120' });
  await answers(app, ['Leave 125']);
  await app.sees('A typed figure overrides', 'sensor-override');
  await app.hasValue('pressureHpa', '1001');
});

journey('a Kestrel log gives air to a run and to Today, and a second time nothing', async (app) => {
  await raceDay(app, 10);
  await arriveAtNewTrack(app, 'Lonato', '120');
  await app.tap('verdict-lean');
  await app.sees('Saved without air', 'notice');
  await app.setClock(localClock(1, 11));
  await app.tap('other-ways');
  await app.tap('import-meter');
  await app.setPickedFile({ name: 'notes.csv', content: 'tyres,laps\nnew,12\n' });
  await app.tap('choose-file');
  await app.sees('not a Kestrel’s CSV log', 'import-refused');

  await app.setPickedFile(KESTREL_LOG);
  await app.tap('choose-file');
  await app.sees('Lonato', 'pick-track');
  await app.sees(/Senior 21[\s\S]*19\s°C/, 'run-given-air');
  await app.sees('Senior 21', 'gets-richer');
  await app.tap('as-todays-air');
  await app.tap('confirm');
  await app.hasValue('temperatureC', '20');
  await app.sees(/3\d minutes ago/, 'air-age');

  await app.tap('open-preferences');
  await app.tap('restore-backup');
  await app.tap('open-elsewhere');
  await app.sees('imported already', 'meter-effects');
  await app.disabled('confirm');
});
