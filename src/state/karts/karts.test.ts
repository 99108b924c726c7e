import { standingOf } from '../../core/answer/standing';
import { air } from '../../core/fixtures/tunes';
import { clashesAmong } from '../../core/garage/clashes';
import { proofIfMistyped } from '../../core/garage/untriedProof';
import { NO_ENGINE_DETAILS } from '../../core/records/engine';
import { typeOf } from '../../core/records/pick';
import { restoreBackup } from '../backup/restore';
import { createEngine, deleteEngine, swapEngine, updateEngine } from '../engines/engines';
import { correctMistyped } from '../fittings/fittings';
import { changeFuel } from '../fuels/fuels';
import { joinRecords, previewJoin } from '../joins/joins';
import { dropProof, proveJetting } from '../proofs/proofs';
import { createSetup } from '../setups/setups';
import { useStore } from '../store';
import { lastNotice, startDevice, undo } from '../testing/device';
import { answersIn, backUp, storedFacts, twoPhones } from '../testing/phones';
import { AIR, drive, entrant, provenKart, SAID, TUNE } from '../testing/season';
import { createKart, createKartAround, deleteKart } from './karts';

const kart = (name) => entrant(name).facts.kart;
const standing = (name) => standingOf(entrant(name).facts, useStore.getState().model);
const spares = () => useStore.getState().paddock.spares;
const clashes = () => clashesAmong(useStore.getState().karts).map(({ over }) => over);
const newEngine = (name, kartId = null) =>
  createEngine({ ...NO_ENGINE_DETAILS, ...typeOf(TUNE), name }, kartId, SAID);
const addFound = (verdict, weather) =>
  createKart('A', TUNE, null, { found: { parts: { ...TUNE, mainJet: 133 }, verdict, weather } });

describe('a new kart', () => {
  beforeEach(() => startDevice());

  test('that ran well is jetted from that day, with no setup', async () => {
    await createKart('A', TUNE, null, { found: { parts: TUNE, verdict: 'right', weather: AIR } });
    expect([answersIn(), answersIn(air({ temperatureC: 0, pressureHpa: 1030 }))]).toEqual([
      ['Leave 125'],
      ['Fit 128'],
    ]);
    expect(useStore.getState().provenSetups).toEqual([]);
  });

  test('whose jet nobody vouches for is jetted from the baseline', async () => {
    await addFound(null, null);
    expect([standing('A').fitted.mainJet, ...answersIn()]).toEqual([133, 'Fit 129']);
  });

  test('that ran lean gets a richer jet than it has, whatever the baseline says', async () => {
    await addFound('lean', AIR);
    expect(answersIn()).toEqual(['Fit 134']);
  });

  test('that ran lean in forgotten air keeps a mark on that jet', async () => {
    await addFound('lean', null);
    expect(standing('A').leanWithoutAir.level).toBe(133);
  });
});

describe('a 118 typed for the 128 that ran well', () => {
  const MEANT = { ...TUNE, mainJet: 128 };
  const TYPED = { ...TUNE, mainJet: 118 };
  const E10 = { ...TUNE, ethanolPercent: 10 };
  const ifMistyped = (parts, fuel = TUNE) =>
    proofIfMistyped(entrant('A').facts, parts, fuel, useStore.getState().model);
  const correct = (parts, fuel) =>
    correctMistyped({ ...entrant('A'), parts, fuel, weather: AIR }, ifMistyped(parts, fuel), SAID);

  beforeEach(async () => {
    await startDevice();
    await createKart('A', TUNE, null, {
      fuel: TUNE,
      found: { parts: TYPED, verdict: 'right', weather: AIR },
    });
  });

  test('is corrected with its proof and its fuel, which one undo takes back', async () => {
    const before = await storedFacts();
    await correct(MEANT, E10);
    expect(answersIn()).toEqual(['Leave 128']);
    expect(entrant('A').facts.proofs).toMatchObject([{ mainJet: 128, ethanolPercent: 10 }]);
    await undo();
    expect(await storedFacts()).toEqual(before);
  });

  test('keeps the proof on its own fuel where the tank has had another since', async () => {
    await changeFuel(kart('A').id, E10, SAID);
    await correct(MEANT, E10);
    expect(answersIn()).toEqual(['Fit 131']);
  });

  test('is not asked about when nothing changes, or after a run', async () => {
    expect(ifMistyped(TYPED)).toBeNull();
    await drive('A', 118, 'right');
    expect(ifMistyped(MEANT)).toBeNull();
  });
});

describe('engines', () => {
  beforeEach(async () => {
    await startDevice();
    await provenKart('A', { mainJet: 125 });
    await provenKart('B', { mainJet: 132 });
    await drive('A', 125, 'lean');
  });

  test('two karts exchange engines, each with its proof, its jet and its lean mark, and undo puts all back', async () => {
    const before = await storedFacts();
    await swapEngine(kart('A').id, kart('B').engineId, SAID);
    expect(answersIn()).toEqual(['Leave 132', 'Fit 126']);
    expect(entrant('B').facts).toMatchObject({ engine: { name: 'A' }, runs: [{ kartId: kart('A').id }] });
    await undo();
    expect(await storedFacts()).toEqual(before);
  });

  test('an engine that is replaced and retired keeps its history, and can run again', async () => {
    const { id, engineId } = kart('A');
    await newEngine('8812', id);
    await updateEngine(engineId, { retired: true }, SAID);
    expect([answersIn()[0], standing('A').fitted]).toEqual(['Fit 129', null]);
    await updateEngine(engineId, { retired: false }, SAID);
    await createKartAround('C', engineId, TUNE);
    expect(answersIn()[2]).toBe('Fit 126');
  });

  test('a kart takes its engine with it, unless the engine has a name', async () => {
    await updateEngine(kart('A').engineId, { name: '8812' }, SAID);
    await deleteKart(kart('A').id, SAID);
    await deleteKart(kart('B').id, SAID);
    expect(spares()).toMatchObject([{ engine: { name: '8812' }, runs: [{ verdict: 'lean' }] }]);
  });

  test('an engine that is in a kart cannot be deleted', async () => {
    expect(await deleteEngine(kart('A').engineId, SAID)).toBe(false);
    expect(lastNotice().message).toEqual({ code: 'inUse' });
  });

  test('another exhaust gives a caution until there is a new proof, and dropping that brings back the old', async () => {
    const { engineId, fuelId } = kart('B');
    const prove = (mainJet) => proveJetting(engineId, { ...TUNE, mainJet, fuelId }, SAID);
    await updateEngine(engineId, { exhaust: 'Standard' }, SAID);
    await prove(132);
    await updateEngine(engineId, { exhaust: 'Race' }, SAID);
    expect(standing('B').changedSinceProof).toEqual(['exhaust']);
    await prove(135);
    expect(standing('B').changedSinceProof).toEqual([]);
    await dropProof(standing('B').proof.id, SAID);
    expect(lastNotice().leaner).toMatchObject([{ name: 'B', from: 135, to: 132 }]);
  });

  test('a piece that was first recorded after the proof gives a caution when it is changed', async () => {
    await updateEngine(kart('B').engineId, { exhaust: 'Standard' }, SAID);
    expect(standing('B').changedSinceProof).toEqual([]);
    await updateEngine(kart('B').engineId, { exhaust: 'Race' }, SAID);
    expect(standing('B').changedSinceProof).toEqual(['exhaust']);
  });

  test.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('joining %s and %s says first that one of them gets leaner', async (kept, other) => {
    await proveJetting(kart('A').engineId, { ...TUNE, mainJet: 127, fuelId: kart('A').fuelId }, SAID);
    const { moves } = await previewJoin({ kind: 'karts', keptId: kart(kept).id, otherId: kart(other).id });
    expect(moves).toContainEqual(expect.objectContaining({ from: 132, to: 127 }));
  });

  test('joined karts whose seal numbers differ keep both engines', async () => {
    await updateEngine(kart('A').engineId, { name: '8812' }, SAID);
    await updateEngine(kart('B').engineId, { name: '9054' }, SAID);
    await joinRecords({ kind: 'karts', keptId: kart('B').id, otherId: kart('A').id }, SAID);
    expect(answersIn()).toEqual(['Leave 132']);
    expect(spares()).toMatchObject([{ engine: { name: '8812' }, runs: [{ verdict: 'lean' }] }]);
  });
});

describe('after a merge', () => {
  test('one spare put into two karts is a clash, which another engine for either settles', async () => {
    const { onBoth, exchange } = await twoPhones(async () => {
      await provenKart('A');
      await provenKart('B', { mainJet: 132 });
      await newEngine('8812');
    });
    const { engineId } = kart('B');
    await onBoth((place) => swapEngine(kart('AB'[place]).id, spares()[0].engine.id, SAID));
    await exchange();
    expect(clashes()).toEqual(['engine']);
    await swapEngine(kart('B').id, engineId, SAID);
    expect([clashes(), answersIn()]).toEqual([[], ['Fit 129', 'Leave 132']]);
  });

  test('two karts of one name are a clash, and joined they have the runs of both', async () => {
    const { onBoth } = await twoPhones();
    const [, theirs] = await onBoth(async (place) => {
      await provenKart('A');
      await drive('A', 125 + place, 'lean');
      return { backup: await backUp(), joins: { [kart('A').id]: false } };
    });
    await restoreBackup({ mode: 'merge', ...theirs });
    const [{ kart: kept, other, over }] = clashesAmong(useStore.getState().karts);
    await joinRecords({ kind: 'karts', keptId: kept.id, otherId: other.id }, SAID);
    expect([over, clashes(), entrant('A').facts.runs.length, answersIn()]).toEqual([
      'name',
      [],
      2,
      ['Fit 127'],
    ]);
  });
});

test('another exhaust gives a caution on an engine that rests on the reference, until there is a new one', async () => {
  await startDevice();
  await createSetup(TUNE, { asReference: true });
  await createKart('A', TUNE, null);
  await updateEngine(kart('A').engineId, { exhaust: 'Standard', plug: 'IW27' }, SAID);
  await updateEngine(kart('A').engineId, { exhaust: 'Race' }, SAID);
  expect(standing('A').changedSinceProof).toEqual(['exhaust']);
  await undo();
  expect(standing('A').changedSinceProof).toEqual([]);
  await updateEngine(kart('A').engineId, { exhaust: 'Race' }, SAID);
  await createSetup(TUNE, { asReference: true });
  expect(standing('A').changedSinceProof).toEqual([]);
});

test.each([
  ['its own proof', () => provenKart('A')],
  [
    'the reference',
    async () => (await createSetup(TUNE, { asReference: true })) && createKart('A', TUNE, null),
  ],
])('a first exhaust that went on after %s gives a caution, which undo takes back', async (_, begin) => {
  await startDevice();
  await begin();
  await updateEngine(kart('A').engineId, { exhaust: 'Race', plug: 'IW27' }, SAID, ['exhaust']);
  expect(standing('A').changedSinceProof).toEqual(['exhaust']);
  await undo();
  expect(standing('A').changedSinceProof).toEqual([]);
});
