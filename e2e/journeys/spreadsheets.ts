import { readFileSync } from 'node:fs';
import { expect, journey } from '../driver/journey';
import { pickLogbook, TEAM_LOGBOOK } from '../steps/data';
import { createSetup, rowOf } from '../steps/setups';

journey(
  'a team’s logbook comes in once its questions are answered, and notes what was assumed',
  async (app) => {
    await app.tap('open-preferences');
    await pickLogbook(app, TEAM_LOGBOOK);
    await app.sees(/Row 4 Main jet: “12” is outside 100 to 200/, 'bad-row');
    await app.disabled('confirm');
    await app.tap('answer-evo-evo');
    await app.sees('no pressure or humidity', 'assumed-air');
    await app.tap('fill-seaLevelPressureHpa');
    await app.type('seaLevelPressureHpa', '1021');
    await app.tap('fill-done');
    await app.sees('1021', 'fill-seaLevelPressureHpa');
    await app.sees('Import 2 rows', 'confirm');
    await app.tap('confirm');

    await app.tap('open-simulation');
    await app.tap(rowOf('Warm-up'));
    await app.sees('Tyres: Mojo D5');
    await app.sees(/Not in the logbook, so assumed: Sea-level pressure: 1021 hPa/);

    await app.restart('preferences');
    await pickLogbook(app, TEAM_LOGBOOK);
    await app.sees('2 rows are in the app already', 'import-summary');
    await app.count('choose-file', 1);
  },
);

journey('an export comes back on another device, and the import can be undone', async (app) => {
  await createSetup(app, '=Finale; Genk', { mainJet: '132' });
  await app.tap('open-preferences');
  await app.tap('csv-mark-comma');
  await app.tap('export-setups');
  const { name, text } = await app.savedFile();
  expect(name).toMatch(/^carb-tuner-setups-[\d-]{10}\.csv$/);
  expect(text).toContain(`;"'=Finale; Genk";`);
  expect(text).toContain(';0,75;');

  await app.reinstall();
  await app.tap('open-preferences');
  await pickLogbook(app, text);
  await app.sees('Import 1 row', 'confirm');
  await app.count('fills', 0);
  await app.tap('confirm');
  await app.sees('132', rowOf('=Finale; Genk'));
  await app.tap('undo');
  await app.sees('No setups yet');
});

journey(
  'a damaged workbook is refused with the remedy, and a renamed column can be pointed out',
  async (app) => {
    await app.tap('open-preferences');
    await pickLogbook(app, new Uint8Array([80, 75, 3, 4, 0]), 'season.xlsx');
    await app.sees(/season\.xlsx.*damaged/, 'import-refused');

    await app.setPickedFile({ name: 'season.csv', content: 'Engine,Brass,RAD (%)\nSenior Evo,128,98' });
    await app.tap('choose-file');
    await app.sees('No column was recognised as “Main jet”');
    await app.tap({ id: 'column', having: 'Brass' });
    await app.tap('field-mainJet');
    await app.tap('column-done');
    await app.sees('Import 1 row', 'confirm');
    await app.sees('128', 'sample');
  },
);

journey(
  'a workbook’s sheet comes in with its times and wet runs, and a changed row corrects its run',
  async (app) => {
    await app.tap('open-preferences');
    await pickLogbook(app, readFileSync('src/core/logbook/fixtures/season.xlsx'), 'season.xlsx');
    await app.tap({ id: 'sheet', having: 'Vergaser' });
    await app.sees('2 runs were wet', 'import-summary');
    await app.sees(/(2:30\sPM|14:30) · Blue · Lean/);
    await app.sees('Import 4 rows', 'confirm');
    await app.tap('confirm');
    await app.tap('sheets-done');

    await app.tap('open-preferences');
    await pickLogbook(app, 'Date,Time,Kart,Main jet,Verdict\n2026-04-05,10:10,Blue,130,lean');
    await app.sees('Verdict: Right → Lean', 'correction');
    await app.sees('Blue', 'gets-richer');
    await app.sees('Correct 1 row', 'confirm');
    await app.tap('confirm');
    await app.sees('1 row corrected');
  },
);

journey('a file that is given to the wrong picker is opened where it belongs', async (app) => {
  await app.tap('open-preferences');
  await app.setPickedFile({ name: 'season.csv', content: TEAM_LOGBOOK });
  await app.tap('restore-backup');
  await app.tap('open-elsewhere');
  await app.sees('season.csv', 'import-summary');

  await app.restart('preferences');
  await pickLogbook(app, JSON.stringify([{ id: 'LIPO', site: 'Brescia' }]), 'stations.json');
  await app.sees('Import the stations', 'open-elsewhere');
  await app.tap('open-elsewhere');
  await app.count('observations-imported', 1);

  await app.restart('preferences');
  await pickLogbook(app, readFileSync('src/db/fixtures/backup-1.json'), 'team.json');
  await app.tap('open-elsewhere');
  await app.tap('confirm');
  await app.sees(/restored/i);
});
