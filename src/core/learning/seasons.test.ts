import fc from 'fast-check';
import { estimateAsTune, mixtureOnOffer } from '../answer/acceptance';
import { answer } from '../answer/answer';
import { standingOf } from '../answer/standing';
import { kartFacts } from '../fixtures/engines';
import { density, MODEL, tune } from '../fixtures/tunes';
import { VERDICTS } from '../records/run';

/** Worked out apart from the model: a Senior Evo on its baseline fuel and oil. */
const indexOf = ({ mainJet, weather }) => (mainJet / 130) ** 2 * Math.sqrt(1.225 / weather.airDensity);

test('in 2,000 simulated seasons, six runs find the optimum without running lean', () => {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: 34, numRuns: 50_000 });
  const random = () => draws.pop() / 1e6;
  const SEASONS = 2000;
  const tally = { found: 0, jetFound: 0, lean: 0, advised: 0, backToLean: 0 };
  for (let season = 0; season < SEASONS; season++) {
    const anyAir = () => density(1.13 + 0.12 * random());
    let fitted = tune({ ...kartFacts().fuel, mainJet: 130, weather: anyAir() });
    const optimum = indexOf(fitted) * (0.88 + 0.16 * random());
    const [proofs, runs] = [[fitted], []];
    let estimate = 0;
    for (let heat = 0; heat < 6; heat++) {
      const off = indexOf(fitted) / optimum - 1;
      let said = off < -0.02 ? 0 : off > 0.02 ? 2 : 1;
      const slip = random();
      if (slip < 0.1) said = said === 1 ? (slip < 0.05 ? 0 : 2) : 1;
      runs.push({ ...fitted, verdict: VERDICTS[said] });

      const standing = standingOf(kartFacts({ proofs, runs }), MODEL);
      const offer = mixtureOnOffer(standing, 'venturi');
      if (offer) proofs.unshift({ ...estimateAsTune(standing, fitted, offer, 'venturi'), kind: 'estimate' });
      estimate = standing.estimate.mixture / 130 ** 2;

      const next = answer(kartFacts({ proofs, runs, fitted }), { weather: anyAir() }, MODEL).toRun.tune;
      tally.advised++;
      if (said === 0 && indexOf(next) <= 1.01 * indexOf(fitted)) tally.backToLean++;
      if (indexOf(next) / optimum < 0.95) tally.lean++;
      fitted = next;
    }
    if (Math.abs(estimate / optimum - 1) <= 0.02) tally.found++;
    if (Math.abs(indexOf(fitted) / optimum - 1) <= 0.02) tally.jetFound++;
  }
  process.stdout.write(`Simulated seasons: ${JSON.stringify(tally)}\n`);
  expect(tally.found / SEASONS).toBeGreaterThanOrEqual(0.9);
  expect(tally.jetFound / SEASONS).toBeGreaterThanOrEqual(0.8);
  expect(tally.lean / tally.advised).toBeLessThan(0.01);
  expect(tally.backToLean).toBe(0);
}, 180_000);
