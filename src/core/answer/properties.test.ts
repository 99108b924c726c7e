import fc from 'fast-check';
import * as v from 'valibot';
import { airDensityOf } from '../air/density';
import { adapting, anyAir, anyFuel, anyLaw, anyModel, anyTune, MODEL, SEEDED } from '../fixtures/tunes';
import { bandDeltas } from '../mixture/curve';
import { groovesOf } from '../mixture/needle';
import { richnessIndex } from '../mixture/richness';
import { availableMainJets } from '../parts/choices';
import { illegalParts } from '../parts/legality';
import { JETTING_FIELDS, OriginSchema } from '../records/origin';
import { jettingOf } from '../records/pick';
import { TuneSchema } from '../records/tune';
import { recommend } from './answer';

const holds = (...args) => fc.assert(fc.property(...args), SEEDED);

const FREE = { needle: [], atomizer: [], idleJet: [], floatWeight: [] };
const withoutRules = anyLaw.map((law) => ({ ...MODEL, law, rules: { evo: FREE, nonEvo: FREE } }));

/** Saves the recommendation as the app would, through JSON. Air with no safe jet leaves the setup as it was. */
function adapt(setup, weather, model) {
  const { advice } = recommend(adapting(setup, weather), model);
  return advice ? JSON.parse(JSON.stringify({ ...advice.tune, origin: advice.origin })) : setup;
}

const jettingIn = (setup, weather, model) => recommend(adapting(setup, weather), model).advice?.jetting;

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
    const { advice, mainJet } = recommend({ ...adapting(from, weather), ...fuel }, model);
    if (!advice)
      return expect(availableMainJets(from, model).filter((jet) => jet >= mainJet.jetToGet)).toEqual([]);
    const deltas = bandDeltas(advice.tune, from, model);
    expect(advice.jetting.mainJet).toBe(mainJet.chosen.jet);
    expect(availableMainJets(from, model)).toContain(advice.jetting.mainJet);
    expect(illegalParts(advice.tune, model)).toEqual([]);
    expect(advice.jetting.clip).toBeLessThanOrEqual(groovesOf(advice.jetting.needle, model));
    expect(v.is(TuneSchema, advice.tune) && v.is(OriginSchema, advice.origin)).toBe(true);
    expect(deltas.high).toBeGreaterThanOrEqual(-3);
    expect(advice.deltas.mid).toBe(deltas.mid);
    expect(advice.remaining.some(({ band, deltaPct }) => band === 'mid' && deltaPct < 0)).toBe(
      deltas.mid < -1,
    );
  });
});

test('a lower bound on richness holds for the real jet', () => {
  holds(anyTune, anyAir, fc.integer({ min: 90, max: 110 }), anyModel, (from, weather, percent, model) => {
    const minRichness = (richnessIndex(from, model) * percent) / 100;
    const { advice, mainJet } = recommend({ ...adapting(from, weather), minRichness }, model);
    const tune = advice?.tune ?? { ...from, weather, mainJet: mainJet.jetToGet };
    expect(richnessIndex(tune, model)).toBeGreaterThan(minRichness);
  });
});

test('the shares sum to the whole change of jet', () => {
  holds(anyTune, anyAir, anyFuel, anyModel, (from, weather, fuel, model) => {
    const { split, mainJet } = recommend({ ...adapting(from, weather), ...fuel }, model);
    expect(split.shares.reduce((sum, { jets }) => sum + jets, 0)).toBeCloseTo(split.total, 9);
    expect(from.mainJet + split.total).toBeCloseTo(mainJet.ideal, 9);
  });
});
