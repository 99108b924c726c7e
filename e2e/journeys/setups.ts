import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { createSetup, MILD_AIR, rowOf, THIN_AIR } from '../steps/setups';

journey('adapting follows the air as it is typed, and coming back gives the first jet', async (app) => {
  await createSetup(app, 'Spring');
  for (const [from, air, jet, name] of [
    ['Spring', THIN_AIR, '120', 'Summer'],
    ['Summer', MILD_AIR, '125', 'Autumn'],
  ] as const) {
    await app.tap(rowOf(from));
    await app.tap('adapt');
    await typeFields(app, air);
    await app.sees(jet, 'recommended-main-jet');
    await app.type('name', name);
    await app.tap('confirm');
    await app.sees(jet, rowOf(name));
  }
});

journey('a Rotax baseline is accepted by naming the carburetor', async (app) => {
  await app.tap('quick-jet');
  await typeFields(app, MILD_AIR);
  await app.sees('Evo (XS): 129', 'confirm-evo-true');
  await app.sees('Older (QD, QS): 171', 'confirm-evo-false');
  await app.tap('confirm-evo-false');
  await app.sees(/171.*non-Evo/, 'setup-row');
});

journey('setups are compared and searched', async (app) => {
  await createSetup(app, 'Alpha', { reference: true });
  await createSetup(app, 'Bravo', { mainJet: '128' });
  await app.tap('open-compare');
  await app.sees('128', 'differs-mainJet');
  await app.count('differs-needle', 0);
  await app.sees('4.9% rich', { id: 'compare-high', nth: 1 });
  await app.back();
  await app.type('search', 'bra');
  await app.count('setup-row', 1);
  await app.type('search', '');
  await app.count('setup-row', 2);
});

journey('a copy or a newly saved setup is always shown', async (app) => {
  await createSetup(app, 'Alpha', { reference: true });
  await app.type('search', 'alpha');
  await createSetup(app, 'Bravo', { engine: ['engineId-rotax-dd2'] });
  await app.hasValue('search', '');
  await app.sees('different engine', rowOf('Bravo'));
  await app.tap(rowOf('Alpha'));
  await app.tap('compare-setup');
  await app.sees('Bravo', 'compare-table');
  await app.count('other-engines', 1);
  await app.back();
  await app.tap('open-menu');
  await app.tap('duplicate');
  await app.sees('Alpha (copy)', 'setup');
  await app.tap('edit');
  await app.tap('step-track');
  await typeFields(app, { lapTimeS: '1.02' });
  await app.sees('type a colon', 'blocker');
  await app.disabled('save-manual');
  await app.type('lapTimeS', '1:02');
  await app.tap('save-manual');
  await app.tap(rowOf('Alpha (copy)'));
  await app.sees('Lap time — → 1:02', 'change');
  await app.back();

  await app.tap('open-filter');
  await app.tap('filter-engineId-rotax-dd2');
  await app.tap('confirm');
  await app.count('setup-row', 1);
  await app.tap('setup-menu');
  await app.tap('delete');
  await app.count('setup-row', 2);
});

journey('an unfinished wizard survives the app being closed', async (app) => {
  await app.tap('new-setup');
  await app.tap('next');
  await app.type('mainJet', '137');
  await app.tap('close-screen');
  await app.tap('keep-draft');
  // Opening the wizard reads the draft back, so by then it has been stored.
  await app.tap('new-setup');
  await app.hasValue('mainJet', '137');
  await app.restart();
  await app.tap('new-setup');
  await app.hasValue('mainJet', '137');
});

journey('the app speaks Spanish, with a decimal comma', async (app) => {
  await createSetup(app, 'Alpha');
  await app.tap('open-preferences');
  await app.tap('language-es');
  await app.sees('Preferencias');
  await app.restart();
  await app.sees(/posición 3.*1,199/, rowOf('Alpha'));
});

journey('a shared setup is previewed and saved, and is not made the reference', async (app) => {
  await createSetup(app, 'Alpha', { reference: true });
  await app.tap(rowOf('Alpha'));
  await app.tap('share-setup');
  await app.tap('share-text');
  const text = await app.sharedText();
  await app.reinstall();
  await app.tap('open-preferences');
  await app.tap('open-receive');
  await app.type('shared-text', `Try this: ${text} good luck`);
  await app.tap('confirm');
  await app.sees('125', rowOf('Alpha'));
  await app.count('reference-mark', 0);
});

journey('exported setups import on a new phone', async (app) => {
  await createSetup(app, '=Alpha');
  await app.tap('open-preferences');
  await app.tap('export-setups');
  const { name, text } = await app.savedFile();
  expect(text).toContain("'=Alpha");
  await app.reinstall();
  await app.tap('open-preferences');
  await app.setPickedFile({ name, content: text });
  await app.tap('import-csv');
  await app.tap('confirm');
  await app.count('undo', 1);
  await app.restart();
  await app.sees(/125.*1\.199/, rowOf('=Alpha'));
});
