import fc from 'fast-check';
import { buildModel } from '../../catalog/model';
import { answerJet } from '../answer/answer';
import { kartFacts } from '../fixtures/engines';
import { air, SEEDED, unavailable } from '../fixtures/tunes';
import { entriesOf, jetsOf } from '../here/entry';
import { shortagesOf } from './shortage';

const MILD = { weather: air() };

/** Its ideal jet in mild air is `ideal`. */
const kart = (name, ideal, fitted?) =>
  kartFacts({ engine: { name }, proofs: [{ mainJet: ideal }], fitted: fitted && { mainJet: fitted } });

const box = (counts, lacking = []) =>
  buildModel({
    law: 'venturi',
    parts: [
      ...unavailable('mainJet', lacking),
      ...Object.entries(counts).map(([value, count]) => ({
        family: 'rotax',
        kind: 'mainJet',
        value,
        available: true,
        count,
      })),
    ],
  });

const shortOf = (karts, model) =>
  shortagesOf(karts, MILD, model).map(({ jet, have, needed, without }) => ({
    jet,
    have,
    needed,
    without: without.map(({ facts, instead }) => `${facts.engine.name} ${instead?.jet ?? 'none'}`),
  }));

test('three karts share two 128s, and the one that wants the most gets the next richer jet', () => {
  const karts = [kart('A', 128), kart('B', 128.3), kart('C', 127.8)];
  expect(shortOf(karts, box({ 128: 2 }, [129]))).toEqual([
    { jet: 128, have: 2, needed: 3, without: ['B 130'] },
  ]);
  expect(shortOf(karts, box({ 128: 3 }))).toEqual([]);
  expect(shortOf(karts, box({ 125: 1 }))).toEqual([]);
});

test('a fitted jet is one of the count, and stays where it is', () => {
  expect(shortOf([kart('A', 128), kart('B', 128.4, 128)], box({ 128: 1 }))[0].without).toEqual(['A 129']);
});

test('a jet that is coming out of one kart is free for another', () => {
  expect(shortOf([kart('A', 128), kart('B', 132, 128)], box({ 128: 1 }))).toEqual([]);
});

test('a richer size that another kart needs, or has just been given, is not free', () => {
  const karts = [kart('A', 128), kart('B', 128.1), kart('C', 128.2), kart('D', 129)];
  expect(shortOf(karts, box({ 128: 1, 129: 1, 130: 1 }))[0].without).toEqual(['B 130', 'C 131']);
});

test('with nothing richer in the box it names no leaner jet', () => {
  expect(shortOf([kart('A', 200), kart('B', 200)], box({ 200: 1 }))[0].without).toEqual(['B none']);
});

test('a kart with nothing to put in keeps its jet, which no other is told to take', () => {
  const model = box({ 195: 1, 199: 1, 200: 1 });
  const onLeaner = [kart('A', 200, 200), kart('B', 200, 195), kart('C', 195)];
  expect(shortOf(onLeaner, model).map(({ without }) => without)).toEqual([['C 196'], ['B none']]);
  const onRicher = [kart('A', 195, 195), kart('B', 195, 200), kart('C', 200)];
  expect(shortOf(onRicher, box({ 195: 1, 200: 1 }, [196, 197, 198, 199]))).toEqual([
    { jet: 195, have: 1, needed: 2, without: ['B 200'] },
    { jet: 200, have: 1, needed: 2, without: ['C none'] },
  ]);
});

test('on race day Fitted and a verdict record the jet that a kart can have', () => {
  const karts = [kart('A', 128), kart('B', 128.1), kart('C', 128.2, 130), kart('D', 200), kart('E', 200)];
  const entries = entriesOf(karts, MILD, box({ 128: 1, 200: 1 }, [129]));
  expect(entries.map(({ toFit, ranOn, lacks }) => [toFit?.mainJet, ranOn?.mainJet, lacks])).toEqual([
    [128, 128, null],
    [130, 130, 128],
    [undefined, 130, 128],
    [200, 200, null],
    [undefined, undefined, 200],
  ]);
  expect(jetsOf(karts, MILD, box({ 128: 1, 200: 1 }, [129])).map(({ jet, leave }) => [jet, leave])).toEqual([
    [128, false],
    [130, false],
    [130, true],
    [200, false],
    [null, false],
  ]);
});

test('a bike takes its jets from another box', () => {
  const type = { presetId: 'aprilia-rs125', evo: false };
  const bike = kartFacts({ engine: type, proofs: [{ ...type, mainJet: 128 }] });
  expect(shortOf([kart('A', 128), bike], box({ 128: 1 }))).toEqual([]);
});

test('following it never takes more of a size than there is, or a leaner jet than the answer', () => {
  const size = fc.integer({ min: 124, max: 130 });
  const team = fc.array(fc.tuple(size, fc.option(size, { nil: undefined })), { minLength: 2, maxLength: 8 });
  const counted = fc.dictionary(size.map(String), fc.integer({ min: 1, max: 2 }));
  fc.assert(
    fc.property(team, counted, (given, counts) => {
      const karts = given.map(([ideal, fitted]) => kart('', ideal, fitted));
      const model = box(counts);
      const moved = shortagesOf(karts, MILD, model).flatMap(({ without }) => without);
      const taken = karts.map((facts) => {
        const wanted = answerJet(facts, MILD, model).jet;
        const jet = moved.find((each) => each.facts === facts)?.instead.jet ?? wanted;
        expect(jet).toBeGreaterThanOrEqual(wanted);
        return jet;
      });
      for (const [jet, have] of Object.entries(counts))
        expect(taken.filter((each) => each === Number(jet)).length).toBeLessThanOrEqual(have);
    }),
    SEEDED,
  );
});
