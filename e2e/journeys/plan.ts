import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addProvenKart, KARTS } from '../steps/karts';
import { addBike, openPlan, pitCard } from '../steps/plan';
import { answers, arriveAtNewTrack, localClock, logRun } from '../steps/today';

async function mildDayAtGenk(app) {
  await app.setClock(localClock(1, 9));
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Genk', '0');
  await typeFields(app, { temperatureC: '20' });
  await answers(app, ['Leave 125']);
}

journey('a plan for another track leaves today alone, and is kept for a week', async (app) => {
  await mildDayAtGenk(app);
  await openPlan(app);
  await app.sees('a guess', 'forecast-doubt');
  await app.tap('plan-track');
  await app.tap('add-track');
  await app.type('trackName', '<i>Denver');
  await app.tap({ id: 'confirm', within: 'track-form' });
  await app.sees('needs the altitude', 'plan-blocker');
  await app.disabled('share-pit-card');
  await app.tap('ask-altitude');
  await app.type({ id: 'altitudeM', within: 'track-form' }, '1600');
  await app.tap({ id: 'confirm', within: 'track-form' });
  await app.count('track-form', 0);
  await typeFields(app, { coldest: '8', hottest: '240' });
  await app.count('hottest-error', 1);
  await app.count('plan-kart', 0);
  await typeFields(app, { hottest: '24' });
  // 125 × (ρ / 1.1986)^¼ is 120.4 at 8 °C, and 118.7 at 23 °C.
  await app.sees('120 is safe all day', 'plan-safe');
  await app.sees(/From 23.°C\s*119/, 'plan-change');
  const card = await pitCard(app);
  expect(card).toContain('&lt;i&gt;Denver');
  expect(card).toContain('pack: 119, 120.');

  await app.back();
  await app.sees('Genk', 'place');
  await app.hasValue('temperatureC', '20');
  await answers(app, ['Leave 125']);

  await app.setClock(localClock(3, 9));
  await app.restart('plan');
  await app.sees('Denver', 'plan-track');
  await app.sees('Does it still hold?', 'forecast-doubt');
  await app.setClock(localClock(9, 9));
  await app.restart('plan');
  await app.sees('Genk', 'plan-track');
  await app.sees('a guess', 'forecast-doubt');
});

journey('a plan opens on the track arrived at since, and keeps the one for another track', async (app) => {
  await app.setClock(localClock(1, 9));
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Denver', '1600');
  await openPlan(app);
  await typeFields(app, { coldest: '15', hottest: '28' });
  await app.sees('120 is safe all day', 'plan-safe');

  await app.setClock(localClock(7, 9));
  await app.restart('today');
  await arriveAtNewTrack(app, 'Genk', '0');
  await typeFields(app, { temperatureC: '8' });
  await answers(app, ['Fit 126']);
  await openPlan(app);
  await app.sees('Genk', 'plan-track');
  await app.sees('a guess', 'forecast-doubt');
  await typeFields(app, { coldest: '8' });
  await app.sees('126 is safe all day', 'plan-safe');

  await app.restart('plan');
  await app.tap({ id: 'other-plan', having: 'Denver' });
  await app.hasValue('coldest', '15');
  await app.sees('120 is safe all day', 'plan-safe');
  await app.back();
  await app.tap('open-board');
  await typeFields(app, { temperatureC: '9' });
  await openPlan(app);
  await app.sees('Genk', 'plan-track');
  await app.hasValue('coldest', '8');
});

journey('a rider plans a climb without a track', async (app) => {
  await addBike(app);
  await openPlan(app);
  await app.sees('lowest and highest point', 'plan-blocker');
  await typeFields(app, { lowestPoint: '2400', highestPoint: '200', coldest: '5', hottest: '25' });
  // 165 × (ρ / 1.1986)^¼ is 166.3 in the cold valley, and 152.6 on the warm pass.
  await app.sees('166 is safe for the whole ride', 'plan-safe');
  await app.sees('13 sizes rich', 'plan-safe');
  await app.sees(/From 600.m\s*164/, { id: 'plan-change', nth: 0 });
  await app.doesNotSee(/kart/i);
  expect(await pitCard(app)).not.toMatch(/kart/i);
});

journey('arriving at a known track shows last time, until the first run', async (app) => {
  await mildDayAtGenk(app);
  await logRun(app, 'right');
  await app.count('last-time', 0);

  await app.setClock(localClock(20, 9));
  await app.restart();
  await app.tap('same-place');
  await app.sees(/Senior 21\s*125\s*Right/, 'last-time');
  await typeFields(app, { temperatureC: '0' });
  await app.sees('That 125 is a 127.3 in today’s air', 'last-time');
  await logRun(app, 'rich');
  await app.count('last-time', 0);
});
