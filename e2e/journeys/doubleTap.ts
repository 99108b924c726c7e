import { journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { openKart } from '../steps/karts';
import { createSetup, reviewFromWeatherStep, THIN_AIR } from '../steps/setups';
import { loadExample } from '../steps/tour/tour';

journey(
  'double taps fit every kart, accept a mixture and delete a kart once, and Undo takes that back',
  async (app) => {
    await loadExample(app);
    await app.tap('open-board');
    await app.sees(/fit/i, 'board-answer');
    await app.doubleTap('fitted-all', 80);
    await app.sees(/leave/i, 'board-answer');
    await app.doubleTap('undo', 200);
    await app.sees(/fit/i, 'board-answer');

    await openKart(app, 'Senior 21');
    await app.doubleTap('accept-target', 340);
    await app.count('drop-target', 1);
    await app.doubleTap('delete-kart', 80);
    await app.count('open-kart', 2);
    await app.tap('undo');
    await openKart(app, 'Senior 21');
    await app.count('drop-target', 1);
    await app.count({ id: 'run-row', nth: 0 }, 1);
  },
);

journey('a double tap on a bin deletes one note', async (app) => {
  await createSetup(app, 'Kerpen');
  await app.tap('setup-row');
  for (const [index, note] of ['Plug tan', 'New piston'].entries()) {
    await app.type('note-new', note);
    await app.tap('note-new-save');
    await app.count('note', index + 1);
    await app.hasValue('note-new', '');
  }
  await app.doubleTap('delete-note', 250);
  await app.count('note', 1);
  await app.tap('undo');
  await app.count('note', 2);
});

journey(
  'double taps in the wizard skip no step and save nothing unseen, while a stepper takes both',
  async (app) => {
    await app.doubleTap('new-setup');
    await app.doubleTap('next');
    await typeFields(app, { mainJet: '125' });
    await app.doubleTap('mainJet-up');
    await app.hasValue('mainJet', '127');
    await app.doubleTap('next');
    await reviewFromWeatherStep(app, THIN_AIR);
    await app.doubleTap('recommend', 300);
    await app.count('recommended-main-jet', 1);
    await app.restart();
    await app.count('empty-state', 1);
  },
);
