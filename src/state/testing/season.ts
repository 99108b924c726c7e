import { air, tune } from '../../core/fixtures/tunes';
import { NO_ENGINE_DETAILS } from '../../core/records/engine';
import type { StoredRun } from '../../core/records/run';
import type { Tune } from '../../core/records/tune';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { createEngine } from '../engines/engines';
import { recordFitted } from '../fittings/fittings';
import { createFuel } from '../fuels/fuels';
import { createKart } from '../karts/karts';
import type { Entrant } from '../karts/newKart';
import { saveParts } from '../parts/parts';
import { saveRules } from '../parts/rules';
import { setPreferences } from '../preferences/preferences';
import { acceptEstimate } from '../proofs/proofs';
import { type NewRun, runEndingNow } from '../runs/runs';
import { addNote } from '../setups/notes';
import { createSetup, duplicateSetup, setHidden, updateSetup } from '../setups/setups';
import { useStore } from '../store';

export const AIR = air({ observedAt: '2026-05-02T07:00:00.000Z' });
export const TUNE = tune({ weather: AIR });
export const SAID = { text: 'done' };

export function entrant(name: string): Entrant {
  const facts = useStore.getState().paddock.karts.find(({ kart }) => kart?.name === name);
  if (!facts) throw new Error(`No kart ${name}`);
  return { facts, name };
}

/** Adds a kart with a known-good setup, and returns that setup's id. */
export async function provenKart(name: string, values: Partial<Tune> = {}): Promise<string> {
  const setupId = (await createSetup({ ...TUNE, ...values, name })) ?? '';
  await createKart(name, { ...TUNE, ...values }, setupId);
  return setupId;
}

export const fit = (name: string, mainJet: number) =>
  recordFitted([{ ...entrant(name), parts: { ...TUNE, mainJet }, weather: AIR }], SAID);

/** Each as a run of its own, however close in time. */
export const logRuns = (runs: readonly NewRun[], message: NoticeMessage) =>
  act(message, async (edit) => {
    for (const each of runs) await edit.add('runs', [(await runEndingNow(edit, each)).run]);
  });

/** Fits a jet and logs a run on it. Returns the run's id. */
export async function drive(
  name: string,
  mainJet: number,
  verdict: StoredRun['verdict'],
  details: Partial<StoredRun> = {},
) {
  await fit(name, mainJet);
  const earlier = entrant(name).facts.runs.map(({ id }) => id);
  await logRuns(
    [
      {
        ...entrant(name),
        parts: { ...TUNE, mainJet },
        details: { trackId: null, weather: AIR, verdict, ...details },
      },
    ],
    SAID,
  );
  return entrant(name).facts.runs.find(({ id }) => !earlier.includes(id))?.id ?? '';
}

export const accept = (name: string) => acceptEstimate(entrant(name).facts.engine?.id ?? '', SAID);

/** Fills the database with some of everything, linked in every way. The reference is also known-good. */
export async function fillSeason() {
  const heat = { ...TUNE, name: 'Heat 1', track: { name: 'Genk', lengthM: 1360 } };
  const reference = (await createSetup(heat, { asReference: true })) ?? '';
  await createKart('Número 7', TUNE, reference);
  await updateSetup(reference, { ...heat, mainJet: 128, clip: 2 });
  await addNote(reference, 'Plug tan 🏁');
  const copy = (await duplicateSetup(reference, 'Final')) ?? '';
  await setHidden(copy, true);
  await createSetup({
    ...TUNE,
    presetId: 'rotax-junior',
    oilPercent: 3,
    name: 'Été',
    track: { name: 'Le Mans' },
  });
  await createKart('Blue', TUNE, null);
  await createEngine({ ...NO_ENGINE_DETAILS, ...TUNE, name: 'Seal 4471' }, null, SAID);
  await createFuel({ ...TUNE, name: 'Spare can', ethanolPercent: 10 }, false, SAID);

  const trackId = useStore.getState().tracks[0]?.id ?? '';
  await drive('Número 7', 126, 'rich', {
    trackId,
    lapTimeS: 54.321,
    exhaustTempC: 610,
    note: 'Four-strokes out of the hairpin',
  });
  await setPreferences({ units: 'imperial', defaultEngineId: 'rotax-senior' });
  await saveParts([
    { family: 'rotax', kind: 'mainJet', value: '130', available: false },
    { family: 'rotax', kind: 'needle', value: 'X99', available: true },
  ]);
  await saveRules([{ carburetor: 'evo', part: 'needle', value: 'K98', legal: true }]);
  return { reference, copy, trackId };
}
