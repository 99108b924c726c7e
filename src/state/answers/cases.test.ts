import { PRESETS } from '../../catalog/presets';
import { answer } from '../../core/answer/answer';
import { judge } from '../../core/answer/judge';
import { factsFor } from '../../core/facts/paddock';
import { changeFuel } from '../fuels/fuels';
import { deleteKart } from '../karts/karts';
import { dropProof, setReference } from '../proofs/proofs';
import { deleteRun, updateRun } from '../runs/runs';
import { loadSetup } from '../setups/queries';
import { createSetup, deleteSetup, duplicateSetup, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { lastNotice } from '../testing/device';
import { answersIn, startPhone } from '../testing/phones';
import { AIR, accept, drive, entrant, fit, provenKart, SAID, TUNE } from '../testing/season';

const store = () => useStore.getState();
const KART = 'Senior 21';

async function levelOf(id) {
  const setup = await loadSetup(id);
  return judge(setup, factsFor(store().paddock, setup), store().model).warnings[0]?.level;
}

let phone = null;
beforeEach(async () => {
  phone = await startPhone('a');
});

test('bracketing down to a jet that ran right leaves that jet in, and says that the answer got leaner', async () => {
  await provenKart(KART, { mainJet: 131 });
  for (const [jet, verdict] of [
    [131, 'rich'],
    [129, 'rich'],
    [128, 'rich'],
    [125, 'lean'],
    [127, 'rich'],
    [126, 'right'],
  ])
    await drive(KART, jet, verdict);
  await accept(KART);
  expect(answersIn()).toEqual(['Leave 126']);
  expect(lastNotice().leaner).toMatchObject([{ name: KART, part: 'mainJet', from: 131, to: 126 }]);

  await dropProof(entrant(KART).facts.proofs[0].id, SAID);
  expect(answersIn()).toEqual(['Fit 131']);
});

test('Rich two sizes above a lean run does not lead back to it', async () => {
  await provenKart(KART);
  await drive(KART, 125, 'lean');
  await accept(KART);
  await drive(KART, 127, 'rich');
  await accept(KART);
  expect(answersIn()).toEqual(['Fit 126']);
});

test('a dangerous setup is as dangerous adapted, and saved as that', async () => {
  await createSetup(TUNE, { asReference: true });
  const from = await loadSetup(await createSetup({ ...TUNE, mainJet: 115 }));
  const { advice } = answer(factsFor(store().paddock, from), { weather: AIR, from }, store().model);
  const copy = await createSetup({ ...advice.tune, advised: advice.advised });
  expect([advice.warnings[0].level, await levelOf(copy)]).toEqual(['danger', 'danger']);
});

test('a former reference and its duplicate are judged like any other setup', async () => {
  const former = await createSetup({ ...TUNE, mainJet: 118 }, { asReference: true });
  await setReference(await createSetup({ ...TUNE, mainJet: 128 }));
  expect([await levelOf(former), await levelOf(await duplicateSetup(former, 'Copy'))]).toEqual([
    'danger',
    'danger',
  ]);
});

test('a setup’s oil that is mistyped and put back changes no run’s', async () => {
  const setupId = await provenKart(KART);
  await changeFuel(store().karts[0].id, { ...TUNE, oilPercent: 4 }, SAID);
  await drive(KART, 126, 'right');
  for (const oilPercent of [4, 2])
    await updateSetup(setupId, { ...TUNE, oilPercent }, { proofFollows: true });
  const { runs, fuels, fuel, proofs } = entrant(KART).facts;
  expect(
    [fuels.find(({ id }) => id === runs[0].fuelId), fuel, proofs[0]].map(({ oilPercent }) => oilPercent),
  ).toEqual([4, 4, 2]);
});

test('a proof follows a mistyped setup, and outlasts a trial or a deletion', async () => {
  const setupId = await provenKart(KART);
  await updateSetup(setupId, { ...TUNE, mainJet: 128 }, { proofFollows: true });
  await updateSetup(setupId, { ...TUNE, mainJet: 118 });
  expect([answersIn(), await levelOf(setupId)]).toEqual([['Fit 128'], 'danger']);
  await deleteSetup(setupId);
  expect(answersIn()).toEqual(['Fit 128']);
});

describe('with an accepted estimate', () => {
  beforeEach(async () => {
    await provenKart(KART, { mainJet: 128 });
    await drive(KART, 125, 'right');
    await accept(KART);
  });

  test('a lean run that is deleted leaves the answer from before', async () => {
    const lean = await drive(KART, 128, 'lean');
    await fit(KART, 125);
    expect(answersIn()).not.toEqual(['Leave 125']);
    await deleteRun(lean, SAID);
    expect(answersIn()).toEqual(['Leave 125']);
  });

  test('another baseline moves nothing', () => {
    const senior = PRESETS['rotax-senior'];
    const presets = {
      'rotax-senior': { ...senior, evo: { jetting: { ...senior.evo.jetting, mainJet: 125 } } },
    };
    expect(
      answer(entrant(KART).facts, { weather: AIR }, { ...store().model, presets }).advice.jetting.mainJet,
    ).toBe(125);
  });
});

test('nothing is known to be fitted once the kart is deleted', async () => {
  await setReference(await provenKart(KART, { mainJet: 131 }));
  await fit(KART, 126);
  await deleteKart(store().karts[0].id, SAID);
  expect(answersIn()).toEqual(['Fit 131']);
});

test('a run whose air is corrected to a sample station’s teaches nothing', async () => {
  await provenKart(KART);
  await drive(KART, 125, 'lean');
  const right = await drive(KART, 125, 'right');
  expect(answersIn()).toEqual(['Leave 125']);
  await updateRun(right, { weather: { ...AIR, caveats: ['sample'] } }, SAID);
  expect(answersIn()).toEqual(['Fit 126']);
});

test('a Right that was logged with the clock two hours fast clears no later Lean', async () => {
  await provenKart(KART);
  phone.skewMs = 2 * 3_600_000;
  await drive(KART, 125, 'right');
  phone.skewMs = 0;
  await drive(KART, 125, 'lean');
  expect(answersIn()).toEqual(['Fit 126']);
});
