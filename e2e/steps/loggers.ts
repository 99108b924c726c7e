import { madeUpAimFile } from '../../src/core/loggers/testing/madeUpFiles';
import type { App } from '../driver/app';

/** The final of the weekend that `receiveWeekend` brings: each kart went out ten minutes before its run was logged. */
export const FINAL = [
  ['3', '3:50 PM'],
  ['007', '4:02 PM'],
  ['Kart 14', '4:14 PM'],
  ['21', '4:26 PM'],
  ['405', '4:38 PM'],
].map(([vehicle, time], kart) => aimFile({ vehicle, time, lapTimesS: [61.5 - kart, 60.25 - kart] }));

export function aimFile(run) {
  return {
    name: `${run.vehicle}.csv`,
    content: madeUpAimFile({ rate: 1, track: 'Genk', driver: '', date: 'Sunday, May 3, 2026', ...run }),
  };
}

/** From the Logbook or a weekend. */
export async function pickLoggerFiles(app: App, files) {
  await app.setPickedFile(files);
  await app.tap('import-logger');
}
