import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { doubtfulShare } from '../steps/data';
import { answers } from '../steps/karts';
import { createSetup, MILD_AIR, recommendIn, rowOf } from '../steps/setups';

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
  await app.restart();

  await app.tap('remove-example');
  await app.count('empty-state', 1);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  expect((await app.savedFile()).text).not.toMatch(/example|sample/i);
});

journey('a shared setup is judged against the baseline, not against the example', async (app) => {
  await load(app);
  await app.openLink('receive');
  await app.type('shared-text', doubtfulShare({ mainJet: 125 }));
  await app.sees('Baseline', 'mixture-preview');
  await app.count('lean-danger', 0);
});

journey('the user’s own setups take nothing from the example, and outlast it', async (app) => {
  await load(app);
  await recommendIn(app);
  await app.sees('baseline', 'advice-source');
  await app.tap('confirm-evo-true');
  await createSetup(app, 'My own', { mainJet: '122' });
  await app.doesNotSee(/Danger|Example circuit/, rowOf('My own'));

  await app.tap('remove-example');
  await app.count('setup-row', 2);
  await app.sees('Example removed', 'notice');
  await app.tap('undo');
  await app.count('reference-mark', 1);
});

journey(
  'what is worked out from the example stays marked, and work in it is not removed unasked',
  async (app) => {
    await load(app);
    await app.tap('setup-row');
    await app.tap('adapt');
    await typeFields(app, MILD_AIR);
    await app.count('rests-on-sample', 1);
    await app.type('name', 'Adapted');
    await app.tap('confirm');
    await app.tap('open-board');
    await app.tap('open-kart');
    await app.type('name', 'My Mini');
    await app.back();
    await answers(app, ['My Mini']);
    await app.back();

    await app.tap('remove-example');
    await app.sees('You have changed the example', 'menu');
    await app.tap('confirm');
    await app.count('setup-row', 1);
    await app.sees('Sample weather', rowOf('Adapted'));
    await app.tap('setup-row');
    await app.count('rests-on-sample', 1);
    await app.tap('open-jet-chart');
    await app.count({ id: 'chart-warning', having: 'made-up' }, 1);
  },
);

journey('the user’s own kart gets no answer in the example’s air', async (app) => {
  await load(app);
  await app.tap('open-board');
  await app.count('board-answer', 3);
  await app.hasValue('altitudeM', '');
  await app.tap('add-kart');
  await app.tap('confirm');
  await app.count('open-kart', 4);
  await app.count('board-answer', 0);
});
