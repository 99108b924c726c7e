import { DEFAULT_RULES } from '../../catalog/rules';
import { dumpEverything } from '../../db/backup/dump';
import type { Backup } from '../../db/backup/format';
import { restoreBackup } from '../backup/backup';
import { loadExample, removeExample } from '../example/example';
import { boardAirSaver } from '../here/boardAir';
import { saveWetTrack } from '../here/wetTrack';
import { createKart, deleteKart, recordFitted, renameKart, setKnownGood, setTarget } from '../karts/karts';
import { confirmImport, openLogbook, previewImport } from '../logbook/import';
import { deletePart, keepOnlyParts, resetRules, saveParts, saveRules } from '../parts/parts';
import { saveSettings, setPreferences } from '../preferences/preferences';
import { deleteRun, logRun, updateRun } from '../runs/runs';
import { services } from '../services';
import { discardDraft } from '../setups/draft';
import { addNote, deleteNote, editNote } from '../setups/notes';
import {
  createSetup,
  deleteSetup,
  duplicateSetup,
  setHidden,
  setReference,
  updateSetup,
} from '../setups/setups';
import { saveSharedSetup } from '../setups/shared';
import { deleteTrack, renameTrack } from '../tracks/tracks';
import { AIR, TUNE } from './season';

export const dump = () => services().db.transaction((sql) => dumpEverything(sql, AIR.observedAt));

/** What an action is aimed at. `choice` picks among the records there are, and varies the values. */
export async function aim(choice: number, backup: Backup) {
  const now = await dump();
  const pick = (list: { id: string }[]) => list[choice % list.length]?.id ?? 'gone';
  return {
    setup: pick(now.setups),
    note: pick(now.notes),
    track: pick(now.tracks),
    kart: pick(now.karts),
    run: pick(now.runs),
    name: ['Lonato', 'genk', 'LE MANS'][choice % 3] ?? '',
    tune: { ...TUNE, mainJet: 131 + (choice % 40), weather: { ...AIR, temperatureC: choice % 40 } },
    backup,
    logbook: await logbookOf(120 + (choice % 40), 'Wackersdorf'),
  };
}

type Aim = Awaited<ReturnType<typeof aim>>;

const SAID = { text: 'done' };
const OWN_PART = { family: 'rotax', kind: 'needle', value: 'X99' } as const;
const ALL_MARKS = { asReference: true, asKnownGood: true, fromDraft: true };

const EXAMPLE_WORDS = { track: 'Example', practice: String, morning: 'Cold', rain: 'Wet', note: 'Slow' };

const pace = async () => {};

async function logbookOf(jet: number, track: string) {
  const bytes = Buffer.from(
    `Date,Engine,Track,Main jet,Temp °C,Humidity,Local pressure hPa,Altitude m,Notes\n2026-04-23,Senior Evo,${track},${jet},20,50,1004,40,Dry`,
  );
  const reading = await openLogbook(
    { name: 'log.csv', sizeBytes: bytes.length, bytes: async () => bytes },
    pace,
  );
  if (!reading.ok) throw new Error(reading.refusal.code);
  return (await previewImport(reading.sheet, {}, pace)).records;
}

/**
 * Every user action that writes. Each is tried with a failure at every statement, and in random sequences.
 * The result is truthy when the action succeeded.
 */
export const ACTIONS: Record<string, (at: Aim) => Promise<unknown>> = {
  'create a setup': (at) => createSetup({ ...at.tune, track: { name: at.name } }),
  'create the reference': (at) => createSetup({ ...at.tune, kartId: at.kart, parentId: at.setup }, ALL_MARKS),
  'edit a setup': (at) => updateSetup(at.setup, { ...at.tune, track: { name: at.name, lengthM: 1200 } }),
  'take a setup off its kart': (at) => updateSetup(at.setup, { ...at.tune, kartId: null }),
  'duplicate a setup': (at) => duplicateSetup(at.setup, at.name),
  'set the reference': (at) => setReference(at.setup),
  'clear the reference': () => setReference(null),
  'hide a setup': (at) => setHidden(at.setup, true),
  'delete a setup': (at) => deleteSetup(at.setup),
  'add a note': (at) => addNote(at.setup, at.name),
  'edit a note': (at) => editNote(at.note, at.name),
  'delete a note': (at) => deleteNote(at.note),
  'rename a track': (at) => renameTrack(at.track, 'le mans'),
  'delete a track': (at) => deleteTrack(at.track),
  'switch parts': () => saveParts([{ ...OWN_PART, available: false }]),
  'strike out all parts': () => keepOnlyParts([{ ...OWN_PART, available: true }], () => false),
  'delete a part': () => deletePart(OWN_PART),
  'edit the rules': () => saveRules(DEFAULT_RULES),
  'reset the rules': () => resetRules(),
  'change a preference': () => setPreferences({ law: 'classic' }),
  'forget the board air': () => saveSettings({ boardAir: null }),
  'discard the draft': () => discardDraft(),
  'import a logbook': (at) => confirmImport(at.logbook, { text: 'imported' }, pace),
  'add a kart': (at) => createKart(at.name, at.tune, null),
  'name a known-good setup': (at) => setKnownGood(at.kart, at.setup, SAID),
  'rename a kart': (at) => renameKart(at.kart, at.name),
  'delete a kart': (at) => deleteKart(at.kart, SAID),
  'accept a target': (at) =>
    setTarget(at.kart, { richness: 0.9, law: 'venturi', lastRun: at.tune, acceptedAt: AIR.observedAt }, SAID),
  'record what is fitted': (at) => recordFitted([{ kartId: at.kart, tune: at.tune }], SAID),
  'tick the wet track': () => saveWetTrack(true),
  'enter the board air': (at) => boardAirSaver()(at.tune.weather, at.track, false),
  'log a run': (at) =>
    logRun({ kartId: at.kart, trackId: at.track, tune: at.tune, verdict: 'lean', wet: false }, SAID),
  'correct a run': (at) => updateRun(at.run, { note: at.name }, SAID),
  'delete a run': (at) => deleteRun(at.run, SAID),
  'save a shared setup': (at) =>
    saveSharedSetup(services().newId(), {
      ...at.tune,
      name: '',
      trackName: at.name,
      lapTimeS: null,
      maxSpeedKmh: null,
    }),
  'load the example': () => loadExample(EXAMPLE_WORDS),
  'remove the example': () => removeExample(SAID),
  'merge a backup': (at) => restoreBackup(at.backup, 'merge'),
  'replace with a backup': (at) => restoreBackup(at.backup, 'replace'),
};
