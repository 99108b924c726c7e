import fc from 'fast-check';
import * as v from 'valibot';
import { airDensityOf } from '../air/density';
import { bareFacts } from '../facts/paddock';
import { adapted, kartFacts } from '../fixtures/engines';
import { anyAir, anyFuel, anyLaw, anyModel, anyTune, illegalParts, MODEL, SEEDED } from '../fixtures/tunes';
import { bandDeltas } from '../mixture/curve';
import { groovesOf } from '../mixture/needle';
import { richnessIndex } from '../mixture/richness';
import { availableMainJets } from '../parts/choices';
import { AdvisedSchema } from '../records/basis';
import { jettingOf, typeOf } from '../records/pick';
import { JETTING_FIELDS, TuneSchema } from '../records/tune';
import { answer } from './answer';

const holds = (...args) => fc.assert(fc.property(...args), SEEDED);

const FREE = { needle: [], atomizer: [], idleJet: [], floatWeight: [] };
const withoutRules = anyLaw.map((law) => ({ ...MODEL, law, rules: { evo: FREE, nonEvo: FREE } }));

/** Saves the recommendation as the app would, through JSON. Air with no safe jet leaves the setup as it was. */
function adapt(setup, weather, model) {
  const { advice } = adapted(setup, weather, model);
  return advice ? JSON.parse(JSON.stringify({ ...advice.tune, advised: advice.advised })) : setup;
}

const jettingIn = (setup, weather, model) => adapted(setup, weather, model).advice?.jetting;

const onFuel = (setup, weather, fuel, model) =>
  answer(bareFacts(setup, null), { weather, fuel, from: { ...setup, name: '', advised: null } }, model);

test('denser air never gets a smaller jet', () => {
  holds(anyTune, anyAir, anyAir, anyModel, (from, one, other, model) => {
    const [thin, dense] = [one, other]
      .sort((a, b) => airDensityOf(a) - airDensityOf(b))
      .map((weather) => jettingIn(from, weather, model)?.mainJet ?? Infinity);
    expect(dense).toBeGreaterThanOrEqual(thin);
  });
});

test('identical air changes nothing', () => {
  holds(anyTune, withoutRules, (from, model) => {
    expect(jettingIn(from, from.weather, model)).toEqual(jettingOf(from));
  });
});

test('ten adaptations equal one', () => {
  holds(
    anyTune,
    fc.array(anyAir, { minLength: 9, maxLength: 9 }),
    anyAir,
    anyModel,
    (from, trip, last, model) => {
      const travelled = trip.reduce((setup, weather) => adapt(setup, weather, model), from);
      expect(jettingIn(travelled, last, model)).toEqual(jettingIn(from, last, model));
    },
  );
});

test('over any chain of edits and adaptations, a detour changes nothing and the same air returns the setup', () => {
  const step = fc.record({
    weather: anyAir,
    donor: anyTune,
    parts: fc.subarray([...JETTING_FIELDS], { maxLength: 2 }),
  });
  holds(
    anyTune,
    fc.array(step, { minLength: 1, maxLength: 6 }),
    anyAir,
    withoutRules,
    (from, steps, detour, model) => {
      let setup = from;
      for (const { weather, donor, parts } of steps) {
        setup = {
          ...adapt(setup, weather, model),
          ...Object.fromEntries(parts.map((part) => [part, donor[part]])),
        };
        setup.clip = Math.min(setup.clip, groovesOf(setup.needle, model));
      }
      expect(jettingIn(setup, setup.weather, model)).toEqual(jettingOf(setup));
      expect(jettingIn(adapt(setup, detour, model), setup.weather, model)).toEqual(jettingOf(setup));
    },
  );
});

test('advice is available, legal, storable, never over 3% lean, and states a lean mid band', () => {
  holds(anyTune, anyAir, anyFuel, anyModel, (from, weather, fuel, model) => {
    const { advice, mainJet } = onFuel(from, weather, fuel, model);
    if (!advice)
      return expect(availableMainJets(from, model).filter((jet) => jet >= mainJet.jetToGet)).toEqual([]);
    const deltas = bandDeltas(advice.tune, from, model);
    expect(advice.jetting.mainJet).toBe(mainJet.chosen.jet);
    expect(availableMainJets(from, model)).toContain(advice.jetting.mainJet);
    expect(illegalParts(advice.tune, model)).toEqual([]);
    expect(advice.jetting.clip).toBeLessThanOrEqual(groovesOf(advice.jetting.needle, model));
    expect(v.is(TuneSchema, advice.tune) && v.is(AdvisedSchema, advice.advised)).toBe(true);
    expect(deltas.high).toBeGreaterThanOrEqual(-3);
    expect(advice.deltas.mid).toBe(deltas.mid);
    expect(advice.remaining.some(({ band, deltaPct }) => band === 'mid' && deltaPct < 0)).toBe(
      deltas.mid < -1,
    );
  });
});

test('a lean mark holds for the real jet in any air', () => {
  holds(anyTune, anyAir, fc.integer({ min: -6, max: 6 }), anyModel, (drawn, weather, sizes, model) => {
    const from = { ...drawn, ...kartFacts().fuel };
    const lean = { ...from, mainJet: from.mainJet + sizes };
    const facts = kartFacts({
      engine: typeOf(from),
      proofs: [from],
      fitted: from,
      runs: [{ ...lean, verdict: 'lean' }],
    });
    const { toRun, mainJet } = answer(facts, { weather }, model);
    const tune = toRun?.tune ?? { ...from, weather, mainJet: mainJet.jetToGet };
    expect(richnessIndex(tune, model)).toBeGreaterThan(1.01 * richnessIndex(lean, model));
  });
});

test('neither a lean mark nor the wet leans the clip or the air screw', () => {
  const sizes = fc.integer({ min: -8, max: 8 });
  holds(anyTune, anyTune, anyAir, sizes, anyModel, (drawn, other, weather, size, model) => {
    const from = { ...drawn, ...kartFacts().fuel };
    const fitted = {
      ...from,
      mainJet: from.mainJet + size,
      clip: Math.min(other.clip, groovesOf(from.needle, model)),
      airScrewTurns: other.airScrewTurns,
    };
    const answerWith = (runs, wet) =>
      answer(
        kartFacts({ engine: typeOf(from), proofs: [from], fitted, runs }),
        { weather, wet },
        { ...model, wetJets: 3 },
      );
    const plain = answerWith([], false);
    for (const richer of [answerWith([{ ...fitted, weather, verdict: 'lean' }], false), answerWith([], true)])
      for (const which of ['advice', 'toRun']) {
        if (!plain[which] || !richer[which]) continue;
        expect(richer[which].jetting.clip).toBeGreaterThanOrEqual(plain[which].jetting.clip);
        expect(richer[which].jetting.airScrewTurns).toBeLessThanOrEqual(plain[which].jetting.airScrewTurns);
      }
  });
});

test('the shares sum to the whole change of jet', () => {
  holds(anyTune, anyAir, anyFuel, anyModel, (from, weather, fuel, model) => {
    const { split, mainJet } = onFuel(from, weather, fuel, model);
    expect(split.shares.reduce((sum, { jets }) => sum + jets, 0)).toBeCloseTo(split.total, 9);
    expect(from.mainJet + split.total).toBeCloseTo(mainJet.ideal, 9);
  });
});
