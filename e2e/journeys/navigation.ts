import { journey } from '../driver/journey';
import { createSetup } from '../steps/setups';

const EMPTY_HOME = 'No setups yet';

journey('Back and links lead to the right screens', async (app) => {
  await app.tap('open-preferences');
  await app.count('units-metric', 1);
  await app.back();
  await app.sees(EMPTY_HOME);

  await app.openLink('wizard');
  await app.count('next', 1);
  await app.back();
  await app.sees(EMPTY_HOME);

  await app.restart('preferences');
  await app.count('units-metric', 1);
  await app.tap('close-screen');
  await app.sees(EMPTY_HOME);

  await app.restart('setup?setupId=%');
  await app.sees(EMPTY_HOME);
});

journey(
  'the app opens on Simulation until there is a kart, and Back returns to the opening tab',
  async (app) => {
    await app.selected('open-simulation');
    for (const tab of ['open-board', 'open-logbook', 'open-garage']) {
      await app.tap(tab);
      await app.selected(tab);
      await app.count('open-preferences', 1);
    }
    await app.tap('open-rules');
    await app.count('reset-rules', 1);
    await app.back();
    await app.selected('open-garage');
    await app.back();
    await app.tap('load-example');
    await app.count('example', 1);

    await app.restart();
    await app.selected('open-board');
    await app.restart('home');
    await app.selected('open-simulation');
    await app.back();
    await app.selected('open-board');

    await app.openLink('parts');
    await app.count('close-screen', 1);
    await app.openLink('logbook');
    await app.selected('open-logbook');
    await app.back();
    await app.selected('open-board');
  },
);

journey('a preference survives a restart, but not a fresh install', async (app) => {
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');

  await app.restart('preferences');
  await app.selected('units-imperial');

  await app.reinstall();
  await app.tap('open-preferences');
  await app.selected('units-metric');
});

journey('a link shows its screen even when a menu was left open', async (app) => {
  await createSetup(app, 'Kerpen');
  await app.tap('setup-menu');
  await app.count('menu', 1);
  await app.openLink('preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
});
