import { nameOf } from '../../core/facts/paddock';
import { NO_ENGINE_DETAILS } from '../../core/records/engine';
import { withFuel } from '../../core/records/fuel';
import { jettingOf } from '../../core/records/pick';
import type { Backup } from '../../db/backup/format';
import { write } from '../actions/write';
import { restoreBackup } from '../backup/restore';
import { createEngine, deleteEngine, swapEngine, updateEngine } from '../engines/engines';
import { correctMistyped, recordFitted } from '../fittings/fittings';
import { changeFuel, correctFuel, createFuel, deleteFuel } from '../fuels/fuels';
import { makeTodaysAir } from '../here/here';
import { joinRecords } from '../joins/joins';
import { createKart, deleteKart, renameKart } from '../karts/karts';
import { deletePart, keepOnlyParts, saveParts } from '../parts/parts';
import { resetRules, saveRules } from '../parts/rules';
import { setPreferences, setTeamChoices } from '../preferences/preferences';
import { acceptEstimate, dropProof, setKnownGood, setReference } from '../proofs/proofs';
import { deleteRun, judgeRun, logOuting, updateRun } from '../runs/runs';
import { discardDraft } from '../setups/draft';
import { addNote, deleteNote, editNote } from '../setups/notes';
import { createSetup, deleteSetup, duplicateSetup, setHidden, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { deleteTrack, updateTrack } from '../tracks/tracks';
import { merge, replace } from './phones';
import { AIR, SAID, TUNE } from './season';

/**
 * What an action is aimed at, among the records that are `here`. `choice` picks them and varies the values. `backup` is
 * another phone's.
 */
export function aim(choice: number, { records }: Backup, backup: Backup) {
  let state = choice;
  /** Zero always gives the first. */
  function oneOf<const Item>(items: readonly Item[], otherwise: Item): Item {
    state = (state * 48_271) % 0x7fffffff;
    return items[state % items.length] ?? otherwise;
  }
  const idsIn = (list: readonly { fact: { id: string } }[]) => list.map(({ fact }) => fact.id);
  const pick = (list: readonly { fact: { id: string } }[], but?: string) =>
    oneOf(
      idsIn(list).filter((id) => id !== but),
      'gone',
    );
  const { paddock, fuels } = useStore.getState();
  const [kart, track, setup] = [pick(records.karts), pick(records.tracks), pick(records.setups)];
  const tune = {
    ...TUNE,
    mainJet: oneOf([131, 118, 123, 124, 125, 126, 127, 128, 130], 0),
    clip: oneOf([3, 3, 3, 1, 5], 0),
    oilPercent: oneOf([2, 2, 2, 4], 0),
    weather: { ...AIR, temperatureC: oneOf([20, 20, 5, 33], 0) },
  };
  const stored = records.setups.find(({ fact }) => fact.id === setup);
  return {
    oneOf,
    kart,
    track,
    setup,
    saved: stored ? withFuel(stored.fact, fuels) : tune,
    otherKart: pick(records.karts, kart),
    otherTrack: pick(records.tracks, track),
    engine: pick(records.engines),
    fuel: pick(records.fuels),
    note: pick(records.notes),
    run: pick(records.runs),
    proof: pick(records.proofs.filter(({ fact }) => fact.engineId)),
    /** One, or none. */
    entrants: oneOf(
      paddock.entrants.map((facts) => [{ facts, name: nameOf(facts) }]),
      [],
    ),
    name: oneOf(['Lonato', 'genk', 'LE MANS', 'DD2 5'], ''),
    verdict: oneOf(['lean', 'right', 'rich', 'rich', null], null),
    tune,
    backup,
  };
}

export type Aim = ReturnType<typeof aim>;

const OWN_PART = { family: 'rotax', kind: 'needle', value: 'X99' } as const;
const jet = (size: number, available: boolean) =>
  ({ family: 'rotax', kind: 'mainJet', value: String(size), available }) as const;

function runsOf({ entrants, tune, track, verdict, oneOf }: Aim) {
  const details = {
    trackId: track,
    verdict,
    weather: oneOf([tune.weather, tune.weather, tune.weather, null], null),
    wet: oneOf([false, false, false, true], false),
    exhaustTempC: oneOf([null, null, 620, 700], null),
  };
  return entrants.map((entrant) => ({ ...entrant, parts: tune, details }));
}

/**
 * Every user action that writes. Each is tried with a failure at every statement, and in random sequences.
 * The result is truthy when the action succeeded.
 */
export const ACTIONS = {
  'create a setup': (at) => createSetup({ ...at.tune, track: { name: at.name } }),
  'create the reference': (at) =>
    createSetup(
      { ...at.tune, kartId: at.kart, parentId: at.setup },
      { asReference: true, asKnownGood: true, fromDraft: true },
    ),
  'edit a setup': (at) =>
    updateSetup(at.setup, {
      ...at.tune,
      weather: { ...AIR, altitudeM: 40 },
      track: { name: at.name, lengthM: 1200 },
    }),
  'add a lap time': (at) => updateSetup(at.setup, { ...at.saved, lapTimeS: at.tune.mainJet / 2 }),
  'correct a mistyped setup': (at) => updateSetup(at.setup, at.tune, { proofFollows: true }),
  'duplicate a setup': (at) => duplicateSetup(at.setup, at.name),
  'set the reference': (at) => setReference(at.setup),
  'clear the reference': () => setReference(null),
  'hide a setup': (at) => setHidden(at.setup, true),
  'delete a setup': (at) => deleteSetup(at.setup),
  'add a note': (at) => addNote(at.setup, at.name),
  'edit a note': (at) => editNote(at.note, at.name),
  'delete a note': (at) => deleteNote(at.note),
  'edit a track': (at) => updateTrack(at.track, { name: at.name, altitudeM: at.oneOf([120, 0, 1600], 0) }),
  'join tracks': (at) => joinRecords({ kind: 'tracks', keptId: at.track, otherId: at.otherTrack }, SAID),
  'delete a track': (at) => deleteTrack(at.track),
  'switch a jet': (at) => saveParts([jet(at.tune.mainJet, at.oneOf([false, true], false))]),
  'keep the even jets': () =>
    keepOnlyParts(
      [123, 124, 125, 126, 127].map((size) => jet(size, true)),
      (size) => Number(size) % 2 === 0,
    ),
  'delete a part': () => deletePart(OWN_PART),
  'edit the rules': (at) =>
    saveRules([
      {
        carburetor: 'evo',
        part: 'needle',
        value: at.oneOf(['K98', 'K57'], ''),
        legal: at.oneOf([false, true], false),
      },
    ]),
  'reset the rules': () => resetRules(),
  'change the law': (at) => setTeamChoices({ law: at.oneOf(['classic', 'venturi'], 'venturi') }, SAID),
  'change a preference': () => setPreferences({ theme: 'dark' }),
  'discard the draft': () => discardDraft(),
  'add a kart': (at) => createKart(at.name, at.tune, at.oneOf([at.setup, null], null)),
  'name a known-good setup': (at) => setKnownGood(at.kart, at.setup, SAID),
  'rename a kart': (at) => renameKart(at.kart, at.name),
  'join karts': (at) => joinRecords({ kind: 'karts', keptId: at.kart, otherId: at.otherKart }, SAID),
  'delete a kart': (at) => deleteKart(at.kart, SAID),
  'swap engines': (at) => swapEngine(at.otherKart, at.engine, SAID),
  'add a spare engine': (at) => createEngine({ ...NO_ENGINE_DETAILS, ...at.tune, name: at.name }, null, SAID),
  'change a carburetor': (at) => updateEngine(at.engine, { evo: at.oneOf([false, true], false) }, SAID),
  'record a new exhaust': (at) => updateEngine(at.engine, { exhaust: at.name }, SAID, ['exhaust']),
  'delete a spare engine': () =>
    deleteEngine(useStore.getState().paddock.spares[0]?.engine?.id ?? 'gone', SAID),
  'change a kart’s fuel': (at) => changeFuel(at.kart, { ...at.tune, ethanolPercent: 10 }, SAID),
  'correct a fuel': (at) =>
    correctFuel(at.fuel, { ...at.tune, name: at.name, ethanolPercent: at.oneOf([5, null], null) }, SAID),
  'put the team on a new fuel': (at) => createFuel({ ...at.tune, name: at.name }, true, SAID),
  'delete a fuel': (at) =>
    deleteFuel(useStore.getState().fuels.find(({ name }) => name === 'Spare can')?.id ?? at.fuel, SAID),
  'accept an estimate': (at) => acceptEstimate(at.engine, SAID),
  'drop a proof': (at) => dropProof(at.proof, SAID),
  'record what is fitted': (at) =>
    recordFitted(
      at.entrants.map((entrant) => ({ ...entrant, parts: at.tune, weather: AIR })),
      SAID,
    ),
  'correct a mistyped jet that ran well': async (at) => {
    const corrections = at.entrants.flatMap((entrant) =>
      entrant.facts.proofs
        .slice(0, 1)
        .map((proof) =>
          correctMistyped(
            { ...entrant, parts: at.tune, weather: AIR },
            { ...proof, ...jettingOf(at.tune) },
            SAID,
          ),
        ),
    );
    return (await Promise.all(corrections)).every(Boolean);
  },
  'log a run': async (at) => (await Promise.all(runsOf(at).map((run) => judgeRun(run, SAID)))).every(Boolean),
  'log an outing': (at) => logOuting(runsOf({ ...at, verdict: null }), SAID),
  'correct a run': (at) =>
    updateRun(
      at.run,
      at.oneOf<object>([{ verdict: at.verdict }, { mainJet: at.tune.mainJet }, { note: at.name }], {}),
      SAID,
    ),
  'delete a run': (at) => deleteRun(at.run, SAID),
  'enter today’s air': (at) =>
    write((edit) => makeTodaysAir(edit, { ...at.tune.weather, observedAt: edit.at }, at.track)),
  'merge a backup': (at) => merge(at.backup),
  'replace with a backup': (at) => replace(at.backup),
  'go back from a restore': () => restoreBackup({ mode: 'back' }),
} satisfies Record<string, (at: Aim) => Promise<unknown>>;

export type ActionName = keyof typeof ACTIONS;
