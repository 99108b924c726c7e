import { createKart, deleteKart } from '../karts/karts';
import { useStore } from '../store';
import { lastNotice, startDevice, undo } from '../testing/device';
import { answersIn, storedFacts } from '../testing/phones';
import { drive, entrant, provenKart, SAID } from '../testing/season';
import { changeFuel, correctFuel, createFuel, deleteFuel, previewCorrection, putTeamOnFuel } from './fuels';

const E10 = { name: 'Event', fuelDensity: 0.75, oilPercent: 2, ethanolPercent: 10 };
const fuelIdOf = (name) => entrant(name).facts.kart.fuelId;

beforeEach(async () => {
  await startDevice();
  await provenKart('A', { mainJet: 130 });
  await provenKart('B', { mainJet: 130 });
  await drive('A', 130, 'right');
});

// A 130 on plain petrol is a 132.74 on E10.
test('the whole team goes onto E10 in one step, and what ran before stays on its own fuel', async () => {
  const [old, before] = [fuelIdOf('A'), await storedFacts()];
  await createFuel(E10, true, SAID);
  expect(answersIn()).toEqual(['Fit 133', 'Fit 133']);
  expect(entrant('A').facts.runs).toMatchObject([{ fuelId: old }]);
  await undo();
  expect(await storedFacts()).toEqual(before);
});

test('going back to plain petrol says who gets leaner', async () => {
  const old = fuelIdOf('A');
  await changeFuel(entrant('B').facts.kart.id, { ...E10, fuelId: old }, SAID);
  expect(answersIn()).toEqual(['Leave 130', 'Fit 133']);
  await putTeamOnFuel(old, SAID);
  expect(lastNotice().leaner).toMatchObject([{ name: 'B', from: 133, to: 130 }]);
});

test('a fuel that has always been E10 moves no jet that was proven on it', async () => {
  await correctFuel(fuelIdOf('A'), E10, SAID);
  expect(answersIn()).toEqual(['Leave 130', 'Leave 130']);
  expect(entrant('A').facts.proofs).toMatchObject([{ ethanolPercent: 10 }]);
});

test('a correction’s preview names a kart that has left that fuel, and changes nothing', async () => {
  await changeFuel(entrant('B').facts.kart.id, { ...E10, fuelId: null }, SAID);
  const before = await storedFacts();
  const { moves } = await previewCorrection(fuelIdOf('A'), E10);
  expect(moves).toMatchObject([{ name: 'B', from: 133, to: 130 }]);
  expect(await storedFacts()).toEqual(before);
});

test('only a fuel that nothing ran on can be deleted', async () => {
  const old = fuelIdOf('A');
  await createFuel(E10, true, SAID);
  const added = fuelIdOf('A');
  expect(await deleteFuel(old, SAID)).toBe(false);
  await putTeamOnFuel(old, SAID);
  await deleteFuel(added, SAID);
  expect(useStore.getState().fuels.map(({ id }) => id)).toEqual([old]);
});

test('a bike keeps its own fuel beside karts, and bikes alone are the team', async () => {
  const fuel = { ...E10, oilPercent: 0, fuelId: null };
  await createKart('RS', { presetId: 'aprilia-rs125', evo: false, restrictor: null }, null, { fuel });
  const own = fuelIdOf('RS');
  await createFuel(E10, true, SAID);
  const event = fuelIdOf('A');
  await putTeamOnFuel(event, SAID);
  expect(['B', 'RS'].map(fuelIdOf)).toEqual([event, own]);
  for (const name of ['A', 'B']) await deleteKart(entrant(name).facts.kart.id, SAID);
  await putTeamOnFuel(event, SAID);
  expect(fuelIdOf('RS')).toBe(event);
});
