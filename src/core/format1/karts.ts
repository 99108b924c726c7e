import * as v from 'valibot';
import { withMixture } from '../answer/standing';
import { asMadeUp } from '../example/madeUp';
import { NO_EQUIPMENT } from '../records/engine';
import type { Fitting } from '../records/fitting';
import { jettingOf } from '../records/pick';
import type { StoredProof } from '../records/proof';
import type { Law, Tune } from '../records/tune';
import { isExample } from './example';
import {
  engineIdOf,
  type FuelledTune,
  idFrom,
  isSameEngine,
  stampOf,
  upgradeFuel,
  upgradeTune,
} from './records';
import {
  baselineMixture,
  baselineOf,
  leanMarkOf,
  mixtureOf1,
  roundingUp,
  stepLimit,
  targetMixture,
} from './richness';
import {
  type Engine1,
  type Kart1,
  Origin1,
  type Run1,
  type Settings1,
  type Setup1,
  type Tune1,
} from './schemas';

/** What release 0.1 answered from. Without a `kartId` it is the reference's, and without `parts` the baseline's. */
export type FormerFooting = {
  kartId: string | null;
  parts: Tune | null;
  mixture: number;
  barredUpTo: number;
};

type NewProof = StoredProof & FuelledTune;

/**
 * Advice used to follow an edit that nobody had confirmed. The proof is what was confirmed, but takes a main jet
 * or a clip that has been edited richer since, so that no answer gets leaner.
 */
function provenBy(setup: Setup1, law: Law): Tune1 {
  const { origin } = setup;
  if (origin?.kind !== 'confirmed' || !isSameEngine(origin.tune, setup)) return setup;
  const { tune: confirmed } = origin;
  const richer = mixtureOf1(setup, law) >= mixtureOf1(confirmed, law) ? setup : confirmed;
  const clip = Math.max(setup.clip, confirmed.clip);
  return { ...richer, ...jettingOf(confirmed), mainJet: richer.mainJet, clip };
}

export function proofOf(setup: Setup1, kart: Kart1 | null, law: Law): NewProof {
  const proven = v.parse(Origin1.entries.tune, provenBy(setup, law));
  const tune = upgradeTune(proven);
  const engineId = kart && engineIdOf(kart.id);
  // Naming a known-good setup dropped the target, so one that is still there came later.
  const [at = setup.updatedAt] = [setup.updatedAt, kart?.target?.acceptedAt].sort();
  const id = idFrom('proof', engineId, setup.id, proven);
  const kind = kart ? 'knownGood' : 'reference';
  return {
    ...tune,
    id,
    kind,
    engineId,
    setupId: setup.id,
    equipment: NO_EQUIPMENT,
    at,
    entered: stampOf(at),
  };
}

type Target1 = NonNullable<Kart1['target']>;

/** It is accepted only as far as the kart had been stepped towards it. */
function estimateOf(kart: Kart1, target: Target1, base: Tune1, limit: number, law: Law): NewProof {
  const { richness, lastRun, acceptedAt: at } = target;
  const tune = upgradeTune(base);
  const madeUp = isExample(kart) || lastRun.weather.caveats.includes('sample');
  return {
    ...tune,
    mainJet: withMixture(tune, Math.max(targetMixture(target, law), limit), law).mainJet,
    weather: madeUp ? asMadeUp(tune.weather) : tune.weather,
    id: idFrom('proof', kart.id, richness, at),
    kind: 'estimate',
    engineId: engineIdOf(kart.id),
    setupId: null,
    equipment: NO_EQUIPMENT,
    at,
    // A target that was raised kept its time. Where two phones disagree, the richer one counts as the later.
    entered: stampOf(at, Math.round(1000 * richness)),
  };
}

type Surroundings = { knownGood?: Setup1; reference?: Setup1; dryRuns: readonly Run1[]; settings: Settings1 };

/** What a kart's record implied: its fuel, its fitting and its proofs. `dryRuns` is newest first. */
export function factsOfKart(kart: Kart1, { dryRuns, settings, ...setups }: Surroundings) {
  const { law } = settings.preferences;
  const matching = <Other extends Engine1>(other?: Other) =>
    other && isSameEngine(other, kart) ? other : null;
  const knownGood = matching(setups.knownGood);
  const target = matching(kart.target?.lastRun) && kart.target;
  const source = knownGood ?? target?.lastRun ?? matching(setups.reference);
  // With no fitting on record, a kart was taken to carry its known-good setup.
  const fitted =
    (matching(kart.fitted?.tune) && kart.fitted) ??
    (knownGood && { tune: knownGood, at: knownGood.updatedAt });
  const limit = stepLimit(kart, dryRuns, law);

  const fitting: Fitting | null = fitted && {
    ...upgradeTune(fitted.tune),
    id: idFrom('fitting', kart.id, fitted.at, jettingOf(fitted.tune)),
    engineId: engineIdOf(kart.id),
    replaces: [],
    at: fitted.at,
  };
  const proofs = [
    knownGood && proofOf(knownGood, kart, law),
    target &&
      estimateOf(
        kart,
        target,
        knownGood ? provenBy(knownGood, law) : target.lastRun,
        limit * roundingUp(settings),
        law,
      ),
  ].filter((proof) => proof !== null);
  const mixture = source ? mixtureOf1(source, law) : baselineMixture(kart, law);
  const former: FormerFooting = {
    kartId: kart.id,
    parts: source && upgradeTune(source),
    mixture: target ? targetMixture(target, law) : mixture,
    barredUpTo: Math.max(limit, leanMarkOf(dryRuns, law)),
  };
  return { fuel: upgradeFuel(fitted?.tune ?? source ?? baselineOf(kart)), fitting, proofs, former };
}
