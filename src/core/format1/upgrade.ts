import { checked, type FactKind, type Records, recordsFrom, type Stamped, type Stored } from '../facts/kinds';
import { compareText } from '../facts/runBrief';
import { stampsOf } from '../facts/stamps';
import type { Fuel } from '../records/fuel';
import { NO_RUN_DETAILS } from '../records/run';
import type { Settings } from '../records/settings';
import { DEFAULT_TEAM } from '../records/team';
import { eachInSteps, type Steps, stretch } from '../steps';
import { withoutUntouchedExample } from './example';
import { type FormerFooting, factsOfKart, proofOf } from './karts';
import {
  engineOf,
  idFrom,
  isSameEngine,
  stampOf,
  upgradeFuel,
  upgradeRun,
  upgradeSetup,
  upgradeTune,
} from './records';
import { mixtureOf1 } from './richness';
import type { Data1, Kart1, Run1, Setup1 } from './schemas';
import { hereOf, partsOf, readingsOf, rulesOf } from './settings';

export type Upgraded = {
  records: Records;
  settings: Pick<Settings, 'preferences' | 'here'>;
  former: FormerFooting[];
};

/** When each field was edited. Null is some time before any other. */
type Edits = Record<string, string | null>;

/** Format 1 does not say which field was edited. One that holds something may have been, so a merge keeps it over a blank. */
const filledIn = (fact: Record<string, unknown>, fields: readonly string[], at: string | null): Edits =>
  Object.fromEntries(fields.filter((field) => fact[field]).map((field) => [field, at]));

const SETUP_DETAILS = ['name', 'trackId', 'kartId', 'lapTimeS', 'maxSpeedKmh'];
const RUN_DETAILS = Object.keys(NO_RUN_DETAILS).filter((field) => field !== 'verdict');

/** Of two records with one id, the later replaces the earlier. */
function collector() {
  const lists = new Map<string, Map<string, Stamped>>();
  function add<Each extends FactKind>(
    kind: Each,
    fact: Stored[Each],
    madeAt: string | null,
    edits: Edits = {},
  ) {
    const made = stampOf(madeAt);
    const edited = Object.entries(edits).map(([field, at]) => [field, stampOf(at)]);
    const stamps = edited.length > 0 ? stampsOf(made, Object.fromEntries(edited), []) : { made };
    lists.set(kind, (lists.get(kind) ?? new Map()).set(fact.id, { fact: checked(kind, fact), stamps }));
  }
  function addFuel(fuel: Fuel): void {
    if (!lists.get('fuels')?.has(fuel.id)) add('fuels', fuel, null);
  }
  return { add, addFuel, records: () => recordsFrom((kind) => [...(lists.get(kind)?.values() ?? [])]) };
}
type Collector = ReturnType<typeof collector>;

function* addWorksheets({ setups, notes, changes }: Data1, { add, addFuel }: Collector): Steps<void> {
  const retuned = new Map<string, string>();
  yield* stretch(
    0,
    0.2,
    eachInSteps(changes, (change) => {
      const { setupId, field, at } = change;
      add('changes', { ...change, field: field === 'engineId' ? 'presetId' : field }, at);
      if (at > (retuned.get(setupId) ?? '')) retuned.set(setupId, at);
    }),
  );
  yield* stretch(
    0.2,
    0.3,
    eachInSteps(notes, (note) => add('notes', note, note.createdAt)),
  );
  yield* stretch(
    0.3,
    1,
    eachInSteps(setups, (setup) => {
      const { id, createdAt, updatedAt } = setup;
      const tune = retuned.get(id);
      addFuel(upgradeFuel(setup));
      add('setups', upgradeSetup(setup), createdAt, {
        ...filledIn(setup, ['hidden', ...(updatedAt === createdAt ? [] : SETUP_DETAILS)], updatedAt),
        ...(tune && { tune }),
      });
    }),
  );
}

/** What was fitted for the reference, while there was no kart, is a kart's. It ran on the reference's fuel. */
function kartOfReference({ karts, settings }: Data1, reference?: Setup1): Kart1[] {
  const { referenceFitting: fitting } = settings;
  if (karts.length > 0 || !reference || fitting?.setupId !== reference.id) return [];
  if (!isSameEngine(fitting.tune, reference)) return [];
  const { fuelDensity, oilPercent } = reference;
  const fitted = { tune: { ...fitting.tune, fuelDensity, oilPercent }, at: fitting.at };
  return [{ ...reference, id: idFrom('kart', reference.id), knownGoodSetupId: null, fitted, target: null }];
}

/** By kart, newest first. */
function dryRunsOf({ karts, runs }: Data1): Map<string, Run1[]> {
  const byKart = new Map<string, Run1[]>(karts.map(({ id }) => [id, []]));
  for (const run of runs) if (!run.wet) byKart.get(run.kartId)?.push(run);
  for (const own of byKart.values()) own.sort((a, b) => compareText(a.at, b.at)).reverse();
  return byKart;
}

function* addPaddock(
  data: Data1,
  dryRuns: Map<string, Run1[]>,
  { add, addFuel }: Collector,
): Steps<FormerFooting[]> {
  const { law } = data.settings.preferences;
  const setups = new Map<unknown, Setup1>(data.setups.map((setup) => [setup.id, setup]));
  const reference = data.setups.find(({ isReference }) => isReference);
  const ofReference = reference && proofOf(reference, null, law);
  const proofs = ofReference ? [ofReference] : [];

  const former: FormerFooting[] = [];
  for (const kart of [...data.karts, ...kartOfReference(data, reference)]) {
    yield 1;
    const { id, name, createdAt } = kart;
    const knownGood = setups.get(kart.knownGoodSetupId);
    const facts = factsOfKart(kart, {
      knownGood,
      reference,
      dryRuns: dryRuns.get(id) ?? [],
      settings: data.settings,
    });
    const { fuel, fitting } = facts;
    const engine = engineOf(kart);
    addFuel(fuel);
    add('engines', engine, createdAt);
    const filled: Edits = fitting ? { fuelId: fitting.at } : {};
    add('karts', { id, name, engineId: engine.id, fuelId: fuel.id, createdAt }, createdAt, filled);
    if (fitting) add('fittings', fitting, fitting.at);
    proofs.push(...facts.proofs);
    former.push(facts.former);
  }
  for (const proof of proofs) {
    addFuel(upgradeFuel(proof));
    add('proofs', proof, proof.at);
  }

  const choices: Edits = {
    ...(law !== DEFAULT_TEAM.law && { law: null }),
    ...(ofReference && { referenceProofId: ofReference.at }),
  };
  if (Object.keys(choices).length > 0)
    add('team', { ...DEFAULT_TEAM, law, referenceProofId: ofReference?.id ?? null }, null, choices);
  if (former.length > 0 || !reference) return former;
  return [
    { kartId: null, parts: upgradeTune(reference), mixture: mixtureOf1(reference, law), barredUpTo: 0 },
  ];
}

/** Format 1 as format 2. Ids come from content, and stamps from each record's own time, so it needs no clock. */
export function* upgrade(old: Data1): Steps<Upgraded> {
  const data = withoutUntouchedExample(old);
  const into = collector();
  const { add, addFuel } = into;
  for (const track of data.tracks) add('tracks', track, null);
  for (const reading of readingsOf(data)) add('readings', reading, reading.at);
  for (const part of partsOf(data.settings)) add('parts', part, null, { available: null });
  for (const rule of rulesOf(data.settings)) add('rules', rule, null, { legal: null });
  yield* stretch(0, 0.4, addWorksheets(data, into));
  yield* stretch(
    0.4,
    1,
    eachInSteps(data.runs, (run) => {
      addFuel(upgradeFuel(run.tune));
      add('runs', upgradeRun(run), run.at, filledIn(run, RUN_DETAILS, run.at));
    }),
  );
  const former = yield* addPaddock(data, dryRunsOf(old), into);
  const { law: _, ...preferences } = data.settings.preferences;
  return { records: into.records(), settings: { preferences, here: hereOf(data) }, former };
}
