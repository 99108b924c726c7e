import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { doubtfulShare } from '../steps/data';
import { createSetup, rowOf } from '../steps/setups';

journey(
  'a setup sent as text is previewed, judged against the receiver’s reference and saved once',
  async (app) => {
    await createSetup(app, 'Their final', { mainJet: '118', reference: true });
    await app.tap(rowOf('Their final'));
    await app.tap('share-setup');
    await app.tap('share-text');
    const message = await app.sharedText();
    expect(message).toContain('Main jet: 118');

    await app.reinstall();
    await createSetup(app, 'Mine', { reference: true });
    await app.openLink('receive');
    await app.type('shared-text', message.slice(0, -20));
    await app.sees('The link is cut short');
    await app.disabled('confirm');
    await app.type('shared-text', message);
    // (118 / 125)² = 0.891
    await app.sees('Full throttle is 7 sizes lean (10.9%)');
    await app.tap('confirm');
    await app.sees('118', rowOf('Their final'));
    await app.sees('Reference', rowOf('Mine'));

    await app.openLink('receive');
    await app.type('shared-text', message);
    await app.sees('You have saved this setup already');
  },
);

journey('doubtful air stays marked in the preview and in a message that passes it on', async (app) => {
  await app.openLink(`receive?code=${doubtfulShare()}`);
  await app.sees('Old weather report Distant station', 'shared-setup');
  await app.sees('Bolzano, 130 km away', 'air-source');
  await app.tap('confirm');
  await app.tap(rowOf('From a friend'));
  await app.tap('share-setup');
  await app.tap('share-text');
  expect(await app.sharedText()).toContain('old reading · distant station');
});

journey('assumed air is still marked as assumed on the phone that receives it', async (app) => {
  await app.tap('quick-jet');
  await typeFields(app, { temperatureC: '20', altitudeM: '0' });
  await app.tap('confirm-evo-true');
  await app.tap('setup-row');
  await app.tap('share-setup');
  const link = await app.value('link');
  await app.reinstall();
  await app.openLink(link);
  await app.sees('Air partly assumed', 'shared-setup');
  await app.tap('confirm');
  await app.sees('Air partly assumed', 'setup-row');
});
