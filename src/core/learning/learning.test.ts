import fc from 'fast-check';
import { recommend } from '../answer/answer';
import { density, MODEL, tune } from '../fixtures/tunes';
import { chooseSource } from '../recommend/source';
import { VERDICTS } from '../records/kart';
import { estimateRichness } from './estimate';
import { richnessLimits } from './floor';

const richnessFloor = (...given) => richnessLimits(...given).minRichness;

/** Worked out apart from the model: a Senior Evo on its baseline fuel and oil. */
const indexOf = ({ mainJet, weather }) => (mainJet / 130) ** 2 * Math.sqrt(1.225 / weather.airDensity);
const run = (mainJet, verdict, wet = false) => ({
  tune: tune({ mainJet, weather: density(1.225) }),
  verdict,
  wet,
});

test('wet runs teach nothing', () => {
  expect(estimateRichness([run(130, 'lean', true)], MODEL)).toBeNull();
  expect(richnessFloor([run(130, 'lean', true)], true, MODEL)).toBeNull();
});

test('a lean verdict holds until a later run says otherwise', () => {
  expect(richnessFloor([run(134, 'right'), run(130, 'lean')], false, MODEL)).toBeGreaterThan(1);
  expect(richnessFloor([run(129, 'right'), run(130, 'lean')], false, MODEL)).toBeNull();
  expect(richnessFloor([run(130, 'lean'), run(129, 'right')], false, MODEL)).toBeGreaterThan(1);
});

test('a lean verdict outlasts any number of richer runs', () => {
  const runs = [...Array(100).fill(run(134, 'right')), run(130, 'lean')];
  expect(richnessFloor(runs, false, MODEL)).toBeGreaterThan(1);
});

test('in 2,000 simulated seasons, six runs find the optimum without running lean', () => {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: 34, numRuns: 50_000 });
  const random = () => draws.pop() / 1e6;
  const SEASONS = 2000;
  const tally = { found: 0, jetFound: 0, lean: 0, advised: 0, backToLean: 0, leanestStep: 1 };
  for (let season = 0; season < SEASONS; season++) {
    const anyAir = () => density(1.13 + 0.12 * random());
    const knownGood = { ...tune({ mainJet: 130, weather: anyAir() }), name: 'start' };
    const optimum = indexOf(knownGood) * (0.88 + 0.16 * random());
    let runs = [];
    let fitted = knownGood;
    let richness = 0;
    for (let heat = 0; heat < 6; heat++) {
      const off = indexOf(fitted) / optimum - 1;
      let said = off < -0.02 ? 0 : off > 0.02 ? 2 : 1;
      const slip = random();
      if (slip < 0.1) said = said === 1 ? (slip < 0.05 ? 0 : 2) : 1;
      runs = [{ tune: fitted, verdict: VERDICTS[said], wet: false }, ...runs];

      richness = estimateRichness(runs, MODEL).richness;
      const kart = { id: 'kart', name: 'kart', target: { richness, law: 'venturi', lastRun: fitted } };
      const source = chooseSource(fitted, { reference: null, kart, knownGood }, MODEL);
      const minRichness = richnessFloor(runs, true, MODEL);
      const next = recommend({ ...fitted, source, weather: anyAir(), minRichness }, MODEL).advice.tune;
      tally.leanestStep = Math.min(tally.leanestStep, indexOf(next) / indexOf(fitted));
      tally.advised++;
      if (said === 0 && indexOf(next) <= indexOf(fitted)) tally.backToLean++;
      if (indexOf(next) / optimum < 0.95) tally.lean++;
      fitted = next;
    }
    if (Math.abs(richness / optimum - 1) <= 0.02) tally.found++;
    if (Math.abs(indexOf(fitted) / optimum - 1) <= 0.02) tally.jetFound++;
  }
  process.stdout.write(`Simulated seasons: ${JSON.stringify(tally)}\n`);
  expect(tally.found / SEASONS).toBeGreaterThanOrEqual(0.95);
  expect(tally.jetFound / SEASONS).toBeGreaterThanOrEqual(0.95);
  expect(tally.lean / tally.advised).toBeLessThan(0.01);
  expect(tally.backToLean).toBe(0);
  expect(tally.leanestStep).toBeGreaterThan(0.9649);
}, 180_000);
