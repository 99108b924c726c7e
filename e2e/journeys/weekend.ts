import { expect, journey } from '../driver/journey';
import { addProvenKart, KARTS, openKart, saveFitted } from '../steps/karts';
import {
  answers,
  arriveAtNewTrack,
  chooseTrack,
  inCard,
  localClock,
  logRun,
  on,
  openCard,
} from '../steps/today';
import { receiveWeekend } from '../steps/weekend';

const SENIOR = { ...KARTS[2], mainJet: '128' };

async function atGenk(app, karts) {
  await app.setClock(localClock(1, 9));
  for (const kart of karts) await addProvenKart(app, kart);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Genk', '0');
  await app.type('temperatureC', '20');
  await app.count('board-answer', karts.length);
}

async function fitOnToday(app, jet) {
  await openCard(app, 'Senior');
  await app.tap(inCard('correct-fitted'));
  await app.type('mainJet', jet);
  await saveFitted(app);
}

journey('a jet test that ends too hot is questioned, and never leads below 126', async (app) => {
  await atGenk(app, [SENIOR]);
  for (const [jet, lap, exhaust] of [
    ['128', '54.31', '610'],
    ['126', '54.02', '640'],
    ['124', '54.40', '705'],
  ]) {
    if (jet !== '128') await fitOnToday(app, jet);
    await logRun(app, 'right');
    await app.tap('open-figures');
    await app.type('lapTimeS', lap);
    await app.tap('column-exhaustTempC');
    await app.type('exhaustTempC', exhaust);
    await app.tap('confirm');
    await app.count('figures', 0);
  }
  await app.count(on('Senior', 'flag-doubt'), 1);
  await app.sees('705 °C, more than 50 °C above this engine’s usual 625 °C', 'was-it-lean');
  await app.sees('judgement', 'was-it-lean');
  await answers(app, ['Fit 128']);
  await openKart(app);
  await app.sees('705 °C', 'was-it-lean');
  await app.tap('accept-target');
  await app.sees('Estimate accepted', 'notice');
  await app.back();
  await app.tap('open-board');
  await answers(app, ['Fit 12[678]']);

  await app.tap('open-logbook');
  await app.tap({ id: 'weekend-row', having: 'Was it lean?' });
  await app.tap({ id: 'jet-test', having: '128 → 126 → 124' });
  await app.sees('0.29 s quicker · Exhaust 30 °C hotter', { id: 'test-step', nth: 0 });
  await app.sees('0.38 s slower · Exhaust 65 °C hotter', { id: 'test-step', nth: 1 });
  await app.tap('close-sheet');
  await app.tap('was-lean');
  await app.sees('124 Lean 54.40', { id: 'grid-run', nth: 2 });
  await app.count('was-it-lean', 0);
  await app.back();
  await app.tap('open-board');
  await answers(app, ['Fit 12[678]']);
});

journey('a team’s outing becomes a weekend, which is printed, exported and sent on', async (app) => {
  await atGenk(app, [KARTS[1], SENIOR]);
  await app.tap('log-outing');
  await app.sees('Outing logged', 'notice');
  await app.tap(on('Senior', 'verdict-lean'));
  await answers(app, ['Leave 130', 'Fit 129']);
  await app.setClock(localClock(1, 11));
  await app.tap(on('Senior', 'fitted'));
  await answers(app, ['Leave 130', 'Leave 129']);

  await app.tap('open-logbook');
  for (const when of ['2027-04-03 10:00', '10:30']) {
    await app.tap('add-run');
    await app.tap({ text: 'Senior 21', within: 'run' });
    await app.hasValue('mainJet', '129');
    await app.type('when', when);
    if (when === '10:30') {
      await app.hasValue('mainJet', '128');
      await app.hasValue('temperatureC', '20');
    } else {
      await app.sees('Nothing says what was fitted then');
      await app.count('run-without-air', 1);
    }
    await app.tap('confirm');
    await app.count('run', 0);
  }
  await app.count('weekend-row', 2);
  await app.tap('filter-weekends');
  await app.tap({ text: 'Junior 14' });
  await app.tap('confirm');
  await app.count('weekend-row', 1);
  await app.tap('weekend-row');
  await app.count('grid-run', 1);
  await app.tap('all-karts');
  await app.count('grid-run', 3);
  await app.sees('130 128 Lean', { id: 'grid-outing', nth: 0 });

  async function shared(id, ending) {
    await app.tap('share-weekend');
    await app.tap(id);
    await app.eventually(async () =>
      expect((await app.savedFile()).name).toBe(`carb-tuner-weekend-2027-05-01.${ending}`),
    );
    return (await app.savedFile()).text;
  }
  expect(await shared('print-weekend', 'html')).toContain('<b>128</b><span>Lean');
  expect((await shared('export-weekend', 'csv')).trim().split('\n')).toHaveLength(4);
  const file = await shared('send-weekend', 'json');

  await app.reinstall();
  await receiveWeekend(app, file);
  await app.tap('open-board');
  await chooseTrack(app, 'Genk');
  await app.type('temperatureC', '20');
  await answers(app, ['Leave 130', 'Leave 129']);
});

journey('a correction that was left unsaved says so, and air can be taken off a run', async (app) => {
  await atGenk(app, [SENIOR]);
  await logRun(app, 'right');
  await app.tap('open-logbook');
  await app.tap('weekend-row');
  await app.tap('grid-run');
  await app.tap('verdict-lean');
  await app.sees('Not saved yet');
  await app.back();
  await app.tap({ id: 'grid-run', having: 'Right' });
  await app.sees('without saving', 'left-unsaved');
  await app.tap('discard-changes');
  await app.selected('verdict-right');
  await app.doesNotSee('Not saved yet');

  await app.tap('remove-air');
  await app.tap('confirm');
  await app.tap('grid-run');
  await app.tap('use-nearest-air');
  await app.hasValue('temperatureC', '20');
});

journey('a verdict given on the wrong row moves to the right kart', async (app) => {
  await atGenk(app, [KARTS[1], SENIOR]);
  await app.tap(on('Junior', 'verdict-lean'));
  await answers(app, ['Fit 131', 'Leave 128']);
  await app.tap('open-logbook');
  await app.tap('weekend-row');
  await app.tap('grid-run');
  await app.tap('run-kart');
  await app.tap({ text: SENIOR.name });
  await app.hasValue('mainJet', '128');
  await app.tap('confirm');
  await app.sees('128', 'grid-run');
  await app.back();
  await app.tap('open-board');
  await answers(app, ['Leave 130', 'Fit 129']);
});

journey('a wet day adds only the team’s own offset, and shows the last wet runs', async (app) => {
  await atGenk(app, [SENIOR]);
  await app.tap('wet');
  await app.sees('None', 'wet-offset');
  await answers(app, ['Leave 128']);
  await app.tap('wet-offset');
  await app.tap('wetJets-3');
  await answers(app, ['Fit 131']);
  await app.tap('fitted');
  await answers(app, ['Leave 131']);
  await logRun(app, 'rich');
  await app.sees('Senior 21 · 131 · Rich', 'wet-run');
  await app.tap('wet');
  await answers(app, ['Fit 128']);
  await app.count('wet-run', 0);
});

journey(
  'a run whose air is corrected to a sample station’s teaches nothing, and today’s air stays',
  async (app) => {
    await app.setLocation({ lat: 52.05, lon: -1.2, altitudeM: null });
    await atGenk(app, [SENIOR]);
    await logRun(app, 'rich');
    await openKart(app);
    await app.count('accept-target', 1);
    await app.tap('run-row');
    await app.tap('nearest-station');
    await app.tap('use-station-anyway');
    await app.sees('teaches nothing', 'air-not-real');
    await app.tap('confirm');
    await app.sees('Run corrected', 'notice');
    await app.count('run-row', 1);
    await app.count('accept-target', 0);
    await app.back();
    await app.tap('open-board');
    await app.hasValue('temperatureC', '20');
  },
);

journey(
  'a run that is still in doubt is not shown as plainly right the next time at its track',
  async (app) => {
    await atGenk(app, [SENIOR]);
    for (const [hour, exhaust] of [
      [10, '610'],
      [11, '705'],
    ]) {
      await app.setClock(localClock(1, hour));
      await logRun(app, 'right');
      await app.tap('open-figures');
      await app.tap('column-exhaustTempC');
      await app.type('exhaustTempC', exhaust);
      await app.tap('confirm');
      await app.count('figures', 0);
    }
    await app.setClock(localClock(20, 9));
    await app.restart();
    await app.tap('same-place');
    await app.count('last-time-doubt', 1);
  },
);

journey('a verdict that follows a change of jet asks which jet it is about', async (app) => {
  await atGenk(app, [KARTS[1], SENIOR]);
  await app.tap('log-outing');
  await app.sees('Outing logged', 'notice');
  await app.setClock(new Date(Date.parse(localClock(1, 9)) + 20 * 60_000).toISOString());
  await fitOnToday(app, '127');
  await app.tap(on('Senior', 'verdict-lean'));
  await app.sees('127', 'on-jet-now');
  await app.tap({ id: 'on-jet-before', having: '128' });
  await app.sees('“Lean” on 128', 'notice');
  await app.sees(/Fit 129/i, { id: 'board-answer', having: 'Senior' });
});
