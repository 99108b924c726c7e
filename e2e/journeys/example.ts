import { expect, journey } from '../driver/journey';
import { doubtfulShare, pickLogbook, TEAM_LOGBOOK } from '../steps/data';
import { createSetup, rowOf } from '../steps/setups';
import { answers } from '../steps/today';
import { loadExample } from '../steps/tour/tour';

journey('one tap opens the example weekend on its answers, and one tap leaves nothing of it', async (app) => {
  await loadExample(app);
  await answers(app, ['Mini 7', 'Junior 14', 'Senior 21']);
  await app.tap('fitted-all');
  await answers(app, ['Leave 116', 'Leave 128', 'Leave 127']);
  await app.restart();
  for (const tab of ['logbook', 'garage', 'simulation']) {
    await app.tap(`open-${tab}`);
    await app.count('example', 1);
  }
  await app.count('setup-row', 5);

  await app.tap('remove-example');
  await app.count('load-example', 1);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  expect((await app.savedFile()).text).not.toMatch(/example|sample/i);
});

journey('a shared setup ends the example, and is judged and saved outside it', async (app) => {
  await loadExample(app);
  await app.openLink('receive');
  await app.type('shared-text', doubtfulShare({ mainJet: 125 }));
  await app.sees('Baseline', 'mixture-preview');
  await app.tap('confirm');
  await app.count('setup-row', 1);
  await app.count('example', 0);
});

journey('a picked file ends the example, after asking about the user’s own setup', async (app) => {
  await loadExample(app);
  await app.tap('open-simulation');
  await createSetup(app, 'My own', { mainJet: '122' });
  await app.tap('open-preferences');
  await pickLogbook(app, TEAM_LOGBOOK);
  await app.sees('My own', 'own-work');
  await app.tap({ id: 'confirm', within: 'own-work' });
  await app.sees('season.csv');
  await app.restart();
  await app.openLink('simulation');
  await app.count('setup-row', 1);
  await app.doesNotSee(/Danger|Example circuit/, rowOf('My own'));
});

journey('a link to one of the example’s setups says that its air is made up', async (app) => {
  await loadExample(app);
  for (const control of ['open-simulation', 'setup-row', 'share-setup']) await app.tap(control);
  const link = await app.value('link');
  await app.openLink('receive');
  await app.type('shared-text', link);
  await app.sees(/made.up/i, 'air-caveats');
});
