import { existsSync, readFileSync } from 'node:fs';
import { journey } from '../driver/journey';
import { aimFile, FINAL, pickLoggerFiles } from '../steps/loggers';
import { receiveWeekend } from '../steps/weekend';

const REAL = '../shared/instruments';
const real = (name) => ({ name, content: readFileSync(`${REAL}/${name}`) });
const FINAL_LINE = { id: 'grid-outing', nth: 7 };

journey(
  'an unknown vehicle is asked about once, beside a cut file, and a wrong answer is put right',
  async (app) => {
    const unknown = aimFile({ vehicle: 'OTK', time: '4:26 PM', lapTimesS: [51.125] });
    await receiveWeekend(app);
    await app.tap('weekend-row');
    await pickLoggerFiles(app, [
      FINAL[0],
      { name: 'cut.csv', content: FINAL[1].content.slice(0, 5000) },
      unknown,
    ]);
    await app.sees(/cut\.csv.*cut off/s, 'import-refused');
    await app.sees('1 file needs an answer', 'files-waiting');
    await app.tap('confirm');
    await app.sees(/Micro 3.*Imported already/s, { id: 'logger-file', nth: 1 });
    await app.tap('which-kart-k4');
    await app.count('files-waiting', 0);
    await app.tap('confirm');
    await app.sees(/1:00\.25.*51\.125$/, FINAL_LINE);

    await pickLoggerFiles(app, unknown);
    await app.sees(/DD2 405.*Imported already/s, 'logger-file');
    await app.tap('change-file');
    await app.tap('which-kart-k3');
    await app.tap('file-changed');
    await app.sees('DD2 405', 'file-moves');
    await app.tap('confirm');
    await app.sees('1 logger file imported', 'notice');
    await app.count('grid-run', 40);
    await app.count({ id: 'grid-run', having: '51.125' }, 1);

    await app.back();
    await app.setPickedFile(aimFile({ vehicle: 'OTK', time: '2:26 PM' }));
    await app.tap('receive-weekend');
    await app.tap('open-elsewhere');
    await app.sees(/Senior 21.*Goes into its run.*(2|14):36/s, 'logger-file');
    await app.tap('close-screen');
    await pickLoggerFiles(app, {
      name: 'season.csv',
      content: 'Date,Kart,Main jet\n2026-04-18,Mini 7,120\n',
    });
    await app.sees('This looks like a logbook', 'other-file');
    await app.tap('open-elsewhere');
    await app.count('other-file', 0);
  },
);

journey(
  `real exports of an AiM and an Alfano bring their figures (needs ${REAL})`,
  async (app) => {
    const files = [real('aim-race-studio.csv'), real('alfano.csv')];
    const [aim, alfano] = [0, 1].map((nth) => ({ id: 'logger-file', nth }));
    await receiveWeekend(app);
    await pickLoggerFiles(app, files);
    await app.sees(/58\.51.*14.*94\.4.*11,042.*81.*19.*2022, (3|15):42.*15:51/s, aim);
    await app.sees(/33\.51.*12.*87\.6.*13,755.*686.*no date/s, alfano);
    await app.tap({ id: 'which-kart-k3', within: aim });
    await app.sees(/A new run.*SSKC.*58[7-9].m/s, aim);
    await app.tap('which-kart-k1');
    await app.tap('which-run-r1-7');
    await app.sees('Import 2 files', 'confirm');
    await app.tap('confirm');
    await app.sees('SSKC', { id: 'weekend-row', nth: 1 });

    await pickLoggerFiles(app, files);
    await app.count({ id: 'logger-file', having: 'Imported already' }, 2);
    await app.tap('done');
    await app.tap({ id: 'weekend-row', having: 'Genk' });
    await app.tap({ id: 'grid-run', having: '33.51' });
    await app.hasValue('peakRpm', '13755');
  },
  { skip: !existsSync(REAL) },
);
