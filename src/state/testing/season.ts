import { DEFAULT_RULES } from '../../catalog/rules';
import { tune } from '../../core/fixtures/tunes';
import type { Kart, Run } from '../../core/records/kart';
import type { Reading } from '../../core/records/reading';
import { insertRecords } from '../../db/records';
import { KARTS, RUNS } from '../../db/tables';
import { write } from '../actions/write';
import { saveParts, saveRules } from '../parts/parts';
import { saveSettings, setPreferences } from '../preferences/preferences';
import { addNote } from '../setups/notes';
import { createSetup, duplicateSetup, setHidden, updateSetup } from '../setups/setups';
import { useStore } from '../store';

const AT = '2026-05-02T07:00:00.000Z';

export const AIR = {
  kind: 'measured',
  temperatureC: 20,
  humidityPct: 50,
  pressureHpa: 1004,
  pressureKind: 'local',
  altitudeM: 78,
  source: 'manual',
  stationName: null,
  stationDistanceKm: null,
  observedAt: AT,
  caveats: [],
} satisfies Reading;

const ENGINE = { presetId: 'rotax-senior', evo: true, restrictor: null } as const;

export const TUNE = tune({ weather: AIR });

export const KART: Kart = {
  id: 'kart-7',
  name: 'Número 7',
  ...ENGINE,
  knownGoodSetupId: null,
  fitted: { tune: TUNE, at: AT },
  target: { richness: 0.96, law: 'venturi', lastRun: TUNE, acceptedAt: AT },
  createdAt: AT,
};

export const RUN: Run = {
  id: 'run-1',
  kartId: KART.id,
  trackId: null,
  at: AT,
  tune: TUNE,
  verdict: 'rich',
  wet: false,
  lapTimeS: 54.321,
  maxSpeedKmh: 118,
  peakRpm: 13_900,
  exhaustTempC: 610,
  waterTempC: 55,
  plugColour: 'brown',
  note: 'Four-strokes out of the hairpin',
};

/** Fills the database with some of everything, linked in every way. The reference is also known-good. */
export async function fillSeason() {
  await write((sql) => insertRecords(sql, KARTS, [KART]));
  const heat = { ...TUNE, name: 'Heat 1', kartId: KART.id, track: { name: 'Genk', lengthM: 1360 } };
  const reference = (await createSetup(heat, { asReference: true, asKnownGood: true })) ?? '';
  await updateSetup(reference, { ...heat, mainJet: 128, clip: 2 });
  await addNote(reference, 'Plug tan 🏁');
  const copy = (await duplicateSetup(reference, 'Final')) ?? '';
  await setHidden(copy, true);
  await createSetup({ ...TUNE, presetId: 'rotax-junior', name: 'Été', track: { name: 'Le Mans' } });

  const trackId = useStore.getState().tracks[0]?.id ?? '';
  await write((sql) => insertRecords(sql, RUNS, [{ ...RUN, trackId }]));
  await setPreferences({ units: 'imperial', defaultEngineId: 'rotax-senior' });
  await saveParts([
    { family: 'rotax', kind: 'mainJet', value: '130', available: false },
    { family: 'rotax', kind: 'needle', value: 'X99', available: true },
  ]);
  await saveRules({ ...DEFAULT_RULES, evo: { ...DEFAULT_RULES.evo, needle: ['K57', 'K98'] } });
  await saveSettings({
    boardAir: { weather: AIR, trackId, at: AT },
    referenceFitting: { setupId: reference, tune: TUNE, at: AT },
  });
  return { reference, copy, trackId };
}
