import type { App } from '../driver/app';
import { typeFields } from './air';

const kartRow = (name: string) => ({ id: 'board-card', having: name });

/** A control in one kart's row. */
export const on = (name: string, id: string) => ({ id, within: kartRow(name) });

/** A control in the open card. */
export const inCard = (id: string) => ({ id, within: 'opened-card' });

export async function answers(app: App, expected: string[]) {
  for (const [nth, words] of expected.entries())
    await app.sees(new RegExp(words, 'i'), { id: 'board-answer', nth });
}

/** From any tab. At a track, leave `altitudeM` out. */
export async function enterAir(app: App, fields: Record<string, string>) {
  await app.tap('open-board');
  await typeFields(app, fields);
}

export async function openCard(app: App, name = '') {
  await app.tap({ id: 'board-answer', having: name });
  await app.count('opened-card', 1);
}

export async function logRun(app: App, verdict: string) {
  await app.tap(`verdict-${verdict}`);
  await app.sees('run logged', 'notice');
  await app.tap('dismiss-notice');
}

/** On Today: adds a track, and is then at it. */
export async function arriveAtNewTrack(app: App, name: string, altitudeM = '') {
  await app.tap('pick-track');
  await app.tap('add-track');
  await app.type('trackName', name);
  await app.type({ id: 'altitudeM', within: 'track-form' }, altitudeM);
  await app.tap({ id: 'confirm', within: 'track-form' });
  await app.sees(name, 'place');
}

export async function chooseTrack(app: App, name: string) {
  await app.tap('pick-track');
  await app.tap({ text: name, within: 'track-picker' });
  await app.sees(name, 'place');
}

/** A time by the device's own calendar, in May 2027. */
export const localClock = (day: number, hour: number) => new Date(2027, 4, day, hour).toISOString();
