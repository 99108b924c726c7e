import { madeUpAlfanoFile } from '../../../src/core/loggers/testing/madeUpFiles';
import { aimFile, FINAL, pickLoggerFiles } from '../loggers';
import { receiveWeekend } from '../weekend';
import type { Tour } from './tour';

export const loggerFiles: Tour = async (app, visit) => {
  await receiveWeekend(app);
  await app.tap('dismiss-notice');
  await pickLoggerFiles(app, [
    { name: 'final.xrk', content: '<h\0\0' },
    aimFile({ vehicle: '21', track: 'Lonato', date: '2026-04-18' }),
    ...FINAL,
  ]);
  await visit('logger-files', 'file-fittedUnknown');
  await app.tap('close-screen');
  await pickLoggerFiles(app, { name: 'export.csv', content: madeUpAlfanoFile() });
  await visit('logger-which-kart', 'which-kart-k1');
  await app.tap('which-kart-k1');
  await visit('logger-which-run', 'which-probe-water');
  await app.tap('which-run-new');
  await app.tap('change-file');
  await visit('logger-answers', 'pick-track');
};
