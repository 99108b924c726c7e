import { expect, journey } from '../driver/journey';
import { answers } from '../steps/karts';
import { createSetup, recommendIn, rowOf } from '../steps/setups';

async function load(app) {
  await app.tap('load-example');
  await app.count('setup-row', 5);
}

journey('one tap loads the example weekend, and one tap leaves nothing of it', async (app) => {
  await load(app);
  await app.tap('open-board');
  await answers(app, ['Mini 7', 'Junior 14', 'Senior 21']);
  await app.tap('fitted-all');
  await app.count('fitted', 0);
  await app.tap('verdict-right');
  await app.sees('run logged');
  await app.restart();

  await app.tap('remove-example');
  await app.count('empty-state', 1);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  expect((await app.savedFile()).text).not.toMatch(/example|sample/i);
});

journey('advice from the example says so, and removing it keeps the user’s own setups', async (app) => {
  await load(app);
  await recommendIn(app);
  await app.count('rests-on-sample', 1);
  await app.tap('confirm');
  await createSetup(app, 'My own');

  await app.tap('remove-example');
  await app.count('setup-row', 2);
  await app.count('example', 0);
  await app.sees('Example removed', 'notice');
  await app.tap('undo');
  await app.count('reference-mark', 1);
  await app.tap('remove-example');
  await app.count('example', 0);
  await app.restart();
  await app.count(rowOf('My own'), 1);
  await app.tap({ id: 'setup-row', nth: 1 });
  await app.tap('open-jet-chart');
  await app.count({ id: 'chart-warning', having: 'made-up' }, 1);
});
