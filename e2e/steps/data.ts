import { allFrom } from '../../src/core/records/reading';
import { type SharedSetup, writeShareCode } from '../../src/core/sharing/shareCode';
import type { App } from '../driver/app';

/** Raises a question and a bad row, and has no pressure. */
export const TEAM_LOGBOOK = [
  'Date,Session,Kart,Track,Engine,Main jet,Temp (°C),Humidity,Altitude (m),Verdict,Tyres',
  '2026-05-23,Warm-up,,Genk,Senior,128,12,70,80,,Mojo D5',
  '2026-05-23,Heat 1,Blue,Genk,Junior Evo,130,16,60,80,rich,Mojo D2',
  '2026-05-24,Final,,Genk,Senior,12,22,45,80,,Mojo D5',
].join('\n');

/** From Preferences. */
export async function pickLogbook(app: App, content: string | Uint8Array, name = 'season.csv') {
  await app.setPickedFile({ name, content });
  await app.tap('import-csv');
}

/** The code of a setup whose air was an old report from far away. */
export const doubtfulShare = (own: Partial<SharedSetup> = {}) =>
  writeShareCode({
    name: 'From a friend',
    presetId: 'rotax-senior',
    evo: true,
    restrictor: null,
    mainJet: 128,
    idleJet: 60,
    needle: 'K57',
    clip: 3,
    atomizer: 'DP267',
    airScrewTurns: 2,
    floatWeight: 4,
    fuelDensity: 0.75,
    oilPercent: 2,
    ethanolPercent: null,
    fuelId: null,
    trackName: 'Lonato',
    lapTimeS: 48.2,
    maxSpeedKmh: null,
    weather: {
      kind: 'measured',
      temperatureC: 20,
      humidityPct: 50,
      pressureHpa: 1013,
      pressureKind: 'seaLevel',
      altitudeM: 120,
      origins: allFrom('station'),
      stationName: 'Bolzano',
      stationDistanceKm: 130,
      observedAt: '2026-05-02T07:00:00.000Z',
      caveats: ['stale', 'distant'],
    },
    ...own,
  });
