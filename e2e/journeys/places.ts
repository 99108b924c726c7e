import { journey } from '../driver/journey';
import { openWeatherStep, typeFields } from '../steps/air';
import { addKart, KARTS, todayInMildAir } from '../steps/karts';
import { MILD_AIR } from '../steps/setups';
import { answers, arriveAtNewTrack, chooseTrack, localClock } from '../steps/today';

journey('old air is marked and kept out of runs, and a new day asks where you are', async (app) => {
  await app.setClock(localClock(1, 9));
  await todayInMildAir(app);
  await app.tap('wet');
  await app.tap('verdict-rich');
  await app.sees('run logged', 'notice');
  await app.doesNotSee('without air');

  await app.setClock(localClock(1, 14));
  await app.restart('board');
  await app.selected('wet');
  await app.count('old-air', 1);
  await app.tap('verdict-right');
  await app.sees('Saved without air', 'notice');
  await app.tap('verdict-lean');
  await answers(app, ['Fit 126.*125 ran lean']);
  await app.tap('undo');
  await answers(app, ['Leave 125']);
  await app.type('temperatureC', '21');
  await app.sees('just now', 'air-age');
  await app.count('old-air', 0);

  await app.setClock(localClock(8, 9));
  await app.restart('board');
  await app.sees(/Still at 0\sm/, 'same-place');
  await app.count('board-answer', 0);
  await app.tap('same-place');
  await app.hasValue('pressureHpa', '');
  await app.selected('wet', false);
  await app.type('temperatureC', '20');
  await answers(app, ['Leave 125']);
});

journey('each track has its own altitude and its own air', async (app) => {
  await addKart(app, KARTS[2]);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Lonato', '1200');
  await app.type('temperatureC', '20');
  // 877 hPa at 1,200 m, ρ 1.0372.
  await answers(app, ['Fit 121']);
  await app.tap('pick-track');
  await app.tap('edit-track');
  await app.type('altitudeM', '120');
  await app.tap('confirm');
  await app.sees(/Lonato, 120\sm/, 'place');
  await app.count('board-answer', 0);
  await app.type('temperatureC', '20');
  await answers(app, ['Leave 125']);

  await arriveAtNewTrack(app, 'Denver');
  await app.type('temperatureC', '25');
  await app.sees('How high is Denver?');
  await app.count('board-answer', 0);
  await app.tap('use-position');
  await app.sees('may not use your position', 'position-failed');
  await app.setLocation({ lat: 39.7, lon: -105, altitudeM: 1600 });
  await app.tap('use-position');
  await app.hasValue('altitudeM', '1600');
  await app.tap('confirm');
  await answers(app, ['Fit 119']);

  await typeFields(app, { pressureHpa: '835' });
  await app.tap('pressureKind-seaLevel');
  await app.count('board-answer', 0);
  await app.disabled('fitted-all');
  await app.sees(/pressure|835/i, 'air-blocker');

  await chooseTrack(app, 'Lonato');
  await app.hasValue('temperatureC', '');
  await app.count('board-answer', 0);
});

journey(
  'giving a track another’s name asks before it joins them, and one that is deleted comes back',
  async (app) => {
    await app.restart('tracks');
    for (const [trackName, altitudeM] of Object.entries({ Lonato: '120', Denver: '1600' })) {
      await app.tap('add-track');
      await typeFields(app, { trackName, altitudeM, lengthM: '1200' });
      await app.tap('confirm');
      await app.count({ id: 'track-row', having: trackName }, 1);
    }
    await app.tap({ id: 'track-row', having: 'Lonato' });
    await app.type('trackName', 'denver ');
    await app.tap('confirm');
    await app.sees(/Lonato \(120\sm\) and Denver \(1600\sm\) would become Denver \(1600\sm\)/, 'join-tracks');
    await app.tap('confirm');
    await app.count('track-row', 1);

    await app.tap('track-row');
    await app.type('lengthM', '');
    await app.tap('confirm');
    await app.sees(/1600\sm$/, 'track-row');
    await app.tap('track-row');
    await app.doubleTap('delete', 200);
    await app.count('track-row', 0);
    await app.tap('undo');
    await app.count('track-row', 1);
    await app.tap('open-help');
    await app.sees('Joining and deleting');
  },
);

journey('All fitted, tapped twice, is undone by one Undo', async (app) => {
  await todayInMildAir(app);
  await typeFields(app, { temperatureC: '0', pressureHpa: '1030' });
  await answers(app, ['Fit 128']);
  await app.doubleTap('fitted-all', 200);
  await answers(app, ['Leave 128']);
  await app.tap('undo');
  await answers(app, ['Fit 128']);
});

journey('a setup that is given another altitude than its track’s leaves that track', async (app) => {
  await openWeatherStep(app);
  await app.tap('pick-track');
  await app.tap('add-track');
  await app.type('trackName', 'Denver');
  await app.type({ id: 'altitudeM', within: 'track-form' }, '1600');
  await app.tap({ id: 'confirm', within: 'track-form' });
  await app.sees('Denver', 'pick-track');
  await typeFields(app, MILD_AIR);
  await app.tap('next');
  await app.hasValue('trackName', '');
  await app.tap('next');
  await app.sees(/^\D*0\sm/, 'air-altitudeM');
});

journey('two tracks of one name can be joined', async (app) => {
  await app.restart('tracks');
  async function addHome(altitudeM) {
    await app.tap('add-track');
    await typeFields(app, { trackName: 'Home', altitudeM });
    await app.tap('confirm');
    await app.count('track-form', 0);
  }
  await addHome('120');
  for (const control of ['track-row', 'delete']) await app.tap(control);
  await addHome('150');
  await app.tap('notice-recent');
  await app.tap({ id: 'undo-action', nth: 1 });
  await app.count('undo-action', 2);
  await app.back();
  await app.tap({ id: 'track-row', having: '120' });
  await app.tap('join-track');
  await app.tap({ id: 'confirm', within: 'join-tracks' });
  await app.count('track-row', 1);
  await app.sees(/150\sm/, 'track-row');
});
