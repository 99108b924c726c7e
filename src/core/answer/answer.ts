import { airDensityOf } from '../air/density';
import type { EngineFacts } from '../facts/paddock';
import type { PerBand } from '../mixture/curve';
import { unknownParts } from '../mixture/needle';
import { conditionsOf, idealMainJet, jetFor, percentOf } from '../mixture/richness';
import { gravityOf, leanWarnings } from '../mixture/warnings';
import { baselineOf, MODEL_VERSION, type Model, type PresetStatus } from '../model';
import { availableMainJets } from '../parts/choices';
import { suitsOtherCarburetor } from '../parts/otherCarburetor';
import type { Advised, Basis } from '../records/basis';
import { fuelOf, jettingOf } from '../records/pick';
import { isPartlyAssumed, isSample, type Reading } from '../records/reading';
import { type FuelMix, JETTING_FIELDS, type Jetting, type JettingField, type Tune } from '../records/tune';
import { anchorOf, carryParts, deltasFromBasis, type Occasion } from './carry';
import { basisOfSetup, type SetupInHand } from './inHand';
import { type Judgement, judge } from './judge';
import { jetCanStay, withTrimLeft } from './leave';
import { chooseMainJet, type JetNeed, type MainJetChoice } from './mainJet';
import { type Remaining, remainingDifferences } from './remedies';
import { type Replacement, replacementsBetween } from './replace';
import { type Split, splitChange } from './split';
import { type Standing, standingOf } from './standing';
import { withRicherTrim } from './trim';

/** How lean rounding may leave a jet. Assumed air can itself be 1.5% out. */
const MAX_LEAN_PCT = { measured: 3, assumed: 1.5 };
/** The nearest whole size is at most 1% lean, which is this share of the ideal jet. */
const ROUNDED_DOWN = Math.sqrt(0.99);

export type Question = {
  weather: Reading;
  /** Unless given, the kart's, or else that of what the answer starts from. */
  fuel?: FuelMix | null;
  wet?: boolean;
  /** The setup being adapted or charted, which the answer then starts from in place of the proof. */
  from?: SetupInHand | null;
  /** Parts typed into a form, which the answer is then compared with. */
  entered?: Jetting | null;
  /** Parts to take as fitted, for a plan that looks past a change. */
  fitted?: Jetting;
  /** Set where other karts have all of the size that it needs: the jet that is left for it, if any. */
  jetInstead?: number | null;
};

export type PartChange = { part: JettingField; from: string | number; to: string | number };

/** Some parts in the air and fuel asked about, and how they run. `deltas` are against the basis, in %, richer positive. */
export type Outcome = Judgement & { tune: Tune; deltas: PerBand };

export type Advice = Outcome & {
  jetting: Jetting;
  /** What a setup keeps when this is saved as one. */
  advised: Advised;
  /** Against the parts of `ifLeft`. Empty where those are unknown. */
  changes: PartChange[];
  replacements: Replacement[];
  remaining: Remaining[];
  unknownParts: ('needle' | 'atomizer')[];
};

export type Answer = {
  standing: Standing;
  basis: Basis;
  /** From the box alone. */
  mainJet: MainJetChoice;
  /** The best parts in the box. Null when no jet there is safe; `mainJet.jetToGet` then names one. */
  advice: Advice | null;
  /** The parts to go out with: the best, but for fitted ones that can stay. Null when neither will do. */
  toRun: Advice | null;
  /** The fitted main jet can stay. */
  leave: boolean;
  /** The entered parts, else the setup in hand, else what is fitted, run unchanged. Null where none is known. */
  ifLeft: (Outcome & { airMovedPct: number | null }) | null;
  split: Split;
  /** Set when the answer rests on a baseline, directly or through the setup being adapted. */
  presetStatus: PresetStatus | null;
  /** What it starts from was saved in made-up air, and so says nothing of a real engine. */
  restsOnSample: boolean;
  /** An Evo jet is 40% lean in the older carburetor, so the user must name theirs before a baseline is kept. */
  confirmCarburetor: boolean;
};

function prepare(facts: EngineFacts, question: Question, model: Model) {
  const { weather, fuel, wet, from, jetInstead } = question;
  const { law } = model;
  const standing = standingOf(facts, model);
  const basis = from ? basisOfSetup(from, facts) : standing.basis;
  const occasion: Occasion = { ...fuelOf(fuel ?? facts.fuel ?? from ?? basis.tune), weather };
  const conditions = conditionsOf(occasion);
  const wetJets = wet ? model.wetJets : 0;
  const needFrom = (anchor: Tune): JetNeed => ({
    ideal: idealMainJet({ ...conditionsOf(anchor), mainJet: anchor.mainJet }, conditions, law) + wetJets,
    barredUpTo: jetFor(standing.barredUpTo, conditions, law),
    maxLeanPct:
      MAX_LEAN_PCT[isPartlyAssumed(weather) || isPartlyAssumed(anchor.weather) ? 'assumed' : 'measured'],
  });
  const box = availableMainJets(facts.type, model);
  const anchor = anchorOf('mainJet', basis);
  const need = needFrom(anchor);
  const mainJet = chooseMainJet(need, box);
  const fitted = question.fitted ? { ...question.fitted, weather: null } : standing.fitted;
  const wanted = fitted && jetCanStay(fitted.mainJet, need, box) ? fitted.mainJet : mainJet.chosen?.jet;
  const jet = jetInstead === undefined ? (wanted ?? null) : jetInstead;
  const leave = jet === fitted?.mainJet;
  return { standing, fitted, basis, occasion, wetJets, needFrom, box, anchor, need, mainJet, leave, jet };
}

/**
 * The clip and air screw must not take back what a lean mark, the wet offset, a missing size or rounding up adds to
 * the jet. So they are also judged with the jets that leave those out, and the richest result counts.
 */
function plainJets(need: JetNeed, wetJets: number, box: readonly number[], fittedJet?: number): number[] {
  const plain = { ...need, ideal: need.ideal - wetJets, barredUpTo: 0 };
  const jet =
    fittedJet && jetCanStay(fittedJet, plain, box) ? fittedJet : chooseMainJet(plain, box).chosen?.jet;
  return [plain.ideal * ROUNDED_DOWN, jet ?? plain.ideal];
}

/** The engine's own proof settles which carburetor it has. Short of that, the jet that is in it tells, and then the reference. */
function isCarburetorInDoubt({ type }: EngineFacts, { proof, fitted }: Standing, model: Model): boolean {
  if (proof?.engineId || model.presets[type.presetId].evo === null) return false;
  return fitted ? suitsOtherCarburetor(type, fitted.mainJet, model) : !proof;
}

/** The main jet of `answer` alone, for callers that search over many kinds of air. `jet` is the one to go out with. */
export function answerJet(facts: EngineFacts, question: Question, model: Model) {
  const { need, mainJet, leave, jet } = prepare(facts, question, model);
  return { need, mainJet, leave, jet };
}

/** The one answer that every screen, chart and card shows. */
export function answer(facts: EngineFacts, question: Question, model: Model): Answer {
  const { standing, fitted, basis, occasion, wetJets, needFrom, box, anchor, need, mainJet, leave, jet } =
    prepare(facts, question, model);
  const { entered, from } = question;
  const { proof } = standing;
  const left = entered ? { ...entered, weather: null } : (from ?? fitted);
  const { wanted, given } = carryParts(
    basis,
    occasion,
    (tune) => {
      const own = tune === anchor ? need : needFrom(tune);
      const best = (tune === anchor ? mainJet : chooseMainJet(own, box)).chosen?.jet ?? own.ideal;
      return { mainJet: best, leanest: Math.min(best, ...plainJets(own, wetJets, box)) };
    },
    model,
  );

  function outcomeOf(tune: Tune): Outcome {
    const outcome = { ...judge(tune, facts, model), tune, deltas: deltasFromBasis(tune, basis, model) };
    if (proof || !from) return outcome;
    // With no proof, the setup in hand may be the only real mixture that there is to compare with.
    const warnings = leanWarnings(tune, basis, model);
    return gravityOf(warnings) > gravityOf(outcome.warnings)
      ? { ...outcome, warnings, against: basis }
      : outcome;
  }

  function adviceOf(tune: Tune): Advice {
    const outcome = outcomeOf(tune);
    const jetting = jettingOf(tune);
    // What is rich on purpose needs no remedy, least of all a leaner part.
    const richOnPurpose = mainJet.heldRicher || wetJets > 0;
    return {
      ...outcome,
      jetting,
      advised: { basis, jetting, law: model.law, modelVersion: MODEL_VERSION },
      changes: JETTING_FIELDS.flatMap((part) =>
        left && left[part] !== tune[part] ? { part, from: left[part], to: tune[part] } : [],
      ),
      replacements: replacementsBetween(wanted, tune, model),
      remaining: remainingDifferences(outcome.deltas, tune, model).filter(
        ({ deltaPct }) => !richOnPurpose || deltaPct < 0,
      ),
      unknownParts: unknownParts(jetting, model),
    };
  }

  const advice = mainJet.chosen && adviceOf(given);
  function partsOn(mainJet: number): Tune {
    const jetted = mainJet === given.mainJet ? given : { ...given, mainJet };
    return fitted ? withTrimLeft(jetted, fitted, basis, model) : jetted;
  }
  function toRunOn(mainJet: number): Advice | null {
    const jets = new Set([mainJet, ...plainJets(need, wetJets, box, fitted?.mainJet)]);
    const tune = [...jets].map(partsOn).reduce(withRicherTrim);
    return tune === advice?.tune ? advice : adviceOf(tune);
  }

  return {
    standing,
    basis,
    mainJet,
    advice,
    toRun: jet === null ? null : toRunOn(jet),
    leave,
    ifLeft: left && {
      ...outcomeOf({ ...facts.type, ...occasion, ...jettingOf(left) }),
      airMovedPct: left.weather && percentOf(airDensityOf(occasion.weather) / airDensityOf(left.weather)),
    },
    split: splitChange(anchor, { ...anchor, ...occasion }, model.law, wetJets),
    presetStatus: basis.kind === 'baseline' ? baselineOf(basis.tune, model).status : null,
    restsOnSample: isSample(basis.tune.weather),
    confirmCarburetor: !from && isCarburetorInDoubt(facts, standing, model),
  };
}
