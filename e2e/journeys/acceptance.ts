import { expect, journey } from '../driver/journey';
import { openWeatherStep, typeFields } from '../steps/air';
import { createSetup, MILD_AIR, recommendIn, reviewFromWeatherStep, rowOf, THIN_AIR } from '../steps/setups';

journey('check 1: a fresh install is empty and has no reference', async (app) => {
  await app.sees('No setups yet', 'empty-state');
  await app.count('new-setup', 1);
  await app.count('reference-mark', 0);
});

journey('check 2: a manual setup is listed and drawn, also after a restart', async (app) => {
  await createSetup(app, 'Practice');
  await app.restart();
  await app.count('graph-line', 1);
  await app.sees(/125.*1\.199.kg\/m³/, rowOf('Practice'));
  await app.sees('—', 'setup-delta');
});

journey('check 3: only the reference is bold, and the other shows a delta', async (app) => {
  await createSetup(app, 'Alpha', { reference: true });
  await createSetup(app, 'Bravo', { mainJet: '130' });
  await app.longPress(rowOf('Bravo'));
  await app.tap('set-reference');
  await app.sees('Reference', rowOf('Bravo'));
  // (125 / 130)² = 0.925
  await app.sees('5 sizes lean (7.5%)', rowOf('Alpha'));
  await app.count('reference-mark', 1);
  await app.count('graph-line', 2);
  const width = async (nth) => Number(await app.prop({ id: 'graph-line', nth }, 'strokeWidth'));
  expect(await width(0)).toBeGreaterThan(await width(1));
});

journey('check 4: thinner air gets a smaller jet', async (app) => {
  await createSetup(app, 'Known good', { reference: true });
  await recommendIn(app, THIN_AIR);
  await app.sees('120', 'recommended-main-jet');
  await app.sees('Known good', 'advice-source');
  await app.tap('confirm');
  await app.count('setup-row', 2);
});

journey('check 5: a Mini needs a restrictor', async (app) => {
  await app.tap('new-setup');
  await app.tap('engineId-rotax-mini');
  await app.sees('Choose the restrictor', 'restrictor-error');
  await app.sees('Choose the restrictor', 'blocker');
  await app.disabled('next');
  await app.tap('restrictor-exhaust22');
  await app.tap('next');
  await app.hasValue('mainJet', '118');
});

journey('check 6: a needle outside the rules is warned of and still saved', async (app) => {
  await createSetup(app, 'Known good', { reference: true });
  await app.tap('new-setup');
  await app.tap('next');
  await app.tap('needle-other');
  await app.type('needle', 'k 98');
  await app.sees('Not legal in Rotax Max Challenge');
  await app.tap('next');
  await reviewFromWeatherStep(app);
  await app.tap('save-manual');
  await app.count(rowOf('K98'), 1);
});

journey('check 7: a humidity of 120 is refused', async (app) => {
  await openWeatherStep(app);
  await typeFields(app, MILD_AIR);
  await app.disabled('next', false);
  await app.type('humidityPct', '120');
  await app.sees('from 0 to 100%', 'humidityPct-error');
  await app.disabled('next');
});

journey('check 8: with location denied, the air can still be typed', async (app) => {
  await openWeatherStep(app);
  await app.tap('nearest-station');
  await app.sees(/location/i, 'station-denied');
  await app.tap('type-instead');
  await typeFields(app, MILD_AIR);
  await app.disabled('next', false);
});

journey('check 9: offline, the station button is disabled and says so', async (app) => {
  await openWeatherStep(app);
  await app.disabled('nearest-station', false);
  await app.setOffline(true);
  await app.sees('No connection', 'nearest-station');
  await app.disabled('nearest-station');
});

journey('check 10: an edit moves the preview at once, and is logged', async (app) => {
  await createSetup(app, 'Practice');
  await app.tap(rowOf('Practice'));
  await app.tap('edit');
  await app.tap('next');
  await app.type('mainJet', '128');
  // (128 / 125)² = 1.049
  await app.sees('4.9% rich', 'delta-high');
  await app.tap('save-manual');
  await app.tap(rowOf('Practice'));
  await app.sees('Main jet 125 → 128 +4.9% richer', 'change');
});

journey('check 11: an unavailable jet is neither offered nor recommended', async (app) => {
  await createSetup(app, 'Known good', { mainJet: '130', reference: true });
  await app.tap('open-garage');
  await app.tap('open-parts');
  await app.tap('part-130');
  await app.selected('part-130', false);
  await app.restart();
  await app.tap('new-setup');
  await app.tap('next');
  await app.hasValue('mainJet', '131');
  await app.type('mainJet', '129');
  await app.tap('mainJet-up');
  await app.hasValue('mainJet', '131');
  await app.tap('next');
  await reviewFromWeatherStep(app);
  await app.tap('recommend');
  await app.sees('131', 'recommended-main-jet');
});

journey('check 12: deleting a setup takes its notes and leaves the others', async (app) => {
  for (const name of ['Alpha', 'Bravo']) {
    await createSetup(app, name);
    await app.tap(rowOf(name));
    await app.type('note-new', `About ${name}`);
    await app.tap('note-new-save');
    await app.sees(`About ${name}`, 'note');
    await app.back();
  }
  await app.longPress(rowOf('Alpha'));
  await app.tap('delete');
  await app.count('setup-row', 1);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  const { setups, notes } = JSON.parse((await app.savedFile()).text);
  expect(setups.map(({ name, mainJet }) => [name, mainJet])).toEqual([['Bravo', 125]]);
  expect(notes.map(({ text }) => text)).toEqual(['About Bravo']);
});
