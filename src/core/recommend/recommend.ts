import { airDensityOf } from '../air/density';
import { isMarkedLean } from '../learning/floor';
import { bandDeltas, type PerBand } from '../mixture/curve';
import { unknownParts } from '../mixture/needle';
import { remembered } from '../mixture/remembered';
import { percentOf, richnessDelta } from '../mixture/richness';
import { type LeanWarning, leanWarnings, strictest } from '../mixture/warnings';
import { baselineOf, MODEL_VERSION, type Model, type PresetStatus } from '../model';
import { availableMainJets } from '../parts/choices';
import { JETTING_FIELDS, type JettingField, type Origin, type Snapshot } from '../records/origin';
import { jettingOf } from '../records/pick';
import type { Reading } from '../records/reading';
import type { FuelMix, Jetting, Tune } from '../records/tune';
import { chooseMainJet, type JetLimits, type MainJetChoice } from './mainJet';
import { type Remaining, remainingDifferences } from './remedies';
import { type Replacement, replacementsBetween, withinGrooves, withUsableParts } from './replace';
import type { Source } from './source';
import { type Split, splitChange } from './split';
import { chooseAirScrew, chooseClip } from './trim';

export type Request = FuelMix & {
  /** From `chooseSource` or `adaptSource`. It decides the engine. */
  source: Source;
  weather: Reading;
  /** What is in the carburetor, with the air in which it went in. Its jet counts as at hand. */
  fitted?: Tune | null;
  /** The real jet's richness index will be above this. */
  minRichness?: number | null;
  /** The kart's runs found this richness lean. */
  leanMark?: number | null;
};

export type PartChange = { part: JettingField; from: string | number; to: string | number };

/** The parts to fit and how they will run. Percentages are against the source, richer positive. */
export type Advice = {
  jetting: Jetting;
  /** The jetting in today's air and fuel: what to save, draw or record as fitted. */
  tune: Tune;
  origin: Origin;
  /** Against what is fitted, or else the named setup. With no `mainJet` entry, the jet can be left. */
  changes: PartChange[];
  replacements: Replacement[];
  deltas: PerBand;
  remaining: Remaining[];
  warnings: LeanWarning[];
  warnedAgainst: Snapshot;
  unknownParts: ('needle' | 'atomizer')[];
};

export type Recommendation = {
  source: Source;
  mainJet: MainJetChoice;
  /** Null when no jet at hand is safe; `mainJet.jetToGet` then names one. */
  advice: Advice | null;
  /** What is fitted, or else the named setup, run unchanged in today's air. */
  ifLeft: { tune: Tune; deltas: PerBand; warnings: LeanWarning[]; markedLean: boolean; airMovedPct: number };
  split: Split;
  /** Set when the answer rests on a baseline, directly or through the setup being adapted. */
  presetStatus: PresetStatus | null;
  /** An Evo jet is 40% lean in the older carburetor, so the user must name theirs to accept a baseline. */
  confirmCarburetor: boolean;
};

/** The tune that a part is carried on from: where the user last edited it, or else the snapshot. */
function anchorOf(part: JettingField, { edits, tune }: Snapshot): Tune {
  return edits.find(({ parts }) => parts.includes(part))?.tune ?? tune;
}

function inToday(tune: Tune, { weather, fuelDensity, oilPercent }: Request): Tune {
  return { ...tune, weather, fuelDensity, oilPercent };
}

/** A chart or a change-over asks this of one source in dozens of kinds of air. */
const jetsAtHand = remembered((source: Source, model) => availableMainJets(source.tune, model));

function jetLimits({ source, fitted, minRichness }: Request, model: Model): JetLimits {
  const jets = jetsAtHand(source, model);
  const withFitted = fitted && !jets.includes(fitted.mainJet);
  return {
    jets: withFitted ? [...jets, fitted.mainJet].sort((a, b) => a - b) : jets,
    minRichness: minRichness ?? 0,
  };
}

/** Every part of one tune, carried to today's air. */
function carry(from: Tune, request: Request, model: Model): Tune {
  const usable = inToday(withUsableParts(from, model), request);
  const { chosen, ideal } = chooseMainJet(from, usable, jetLimits(request, model), model);
  const today = { ...usable, mainJet: chosen?.jet ?? ideal };
  return {
    ...today,
    clip: chooseClip(from, today, model),
    airScrewTurns: chooseAirScrew(from, today, model),
  };
}

/** Each part is what its own anchor gives, so an edit to one part never moves another. */
function carryEachPart(request: Request, model: Model): { wanted: Tune; given: Tune } {
  const { tune, edits } = request.source.snapshot;
  let wanted = tune;
  let given = carry(tune, request, model);
  for (const edit of edits) {
    const carried = carry(edit.tune, request, model);
    for (const part of edit.parts) {
      wanted = { ...wanted, [part]: edit.tune[part] };
      given = { ...given, [part]: carried[part] };
    }
  }
  return { wanted, given: withinGrooves(given, model) };
}

/** Against the mixture that the user last chose: the main jet's anchor at full throttle, the latest edit below. */
function deltasFromSource(tune: Tune, snapshot: Snapshot, model: Model): PerBand {
  return {
    ...bandDeltas(tune, snapshot.edits.at(-1)?.tune ?? snapshot.tune, model),
    high: richnessDelta(tune, anchorOf('mainJet', snapshot), model),
  };
}

function advise(request: Request, current: Tune, heldRicher: boolean, model: Model): Advice {
  const { snapshot, alsoAgainst } = request.source;
  const { wanted, given: tune } = carryEachPart(request, model);
  const jetting = jettingOf(tune);
  const deltas = deltasFromSource(tune, snapshot, model);
  const warnedAgainst = strictest(tune, snapshot, alsoAgainst, model);
  // An unconfirmed edit is stored as one, so that saving the advice does not clear its warning.
  const stored = warnedAgainst.kind === 'confirmed' ? { ...warnedAgainst, kind: snapshot.kind } : snapshot;
  return {
    jetting,
    tune,
    origin: { ...stored, recommended: jetting, law: model.law, modelVersion: MODEL_VERSION },
    changes: JETTING_FIELDS.filter((part) => current[part] !== tune[part]).map((part) => ({
      part,
      from: current[part],
      to: tune[part],
    })),
    replacements: replacementsBetween(wanted, tune, model),
    deltas,
    // What is rich on purpose needs no remedy, least of all a leaner part.
    remaining: remainingDifferences(deltas, jetting, model).filter((it) => !heldRicher || it.deltaPct < 0),
    warnings: leanWarnings(tune, warnedAgainst, model),
    warnedAgainst,
    unknownParts: unknownParts(jetting, model),
  };
}

/** The main jet of `recommend` alone, for callers that search over many kinds of air. */
export function recommendMainJet(request: Request, model: Model): MainJetChoice {
  const anchor = anchorOf('mainJet', request.source.snapshot);
  return chooseMainJet(anchor, inToday(anchor, request), jetLimits(request, model), model);
}

/** The one answer that the wizard, adapting, the board and the jet chart all show. */
export function recommend(request: Request, model: Model): Recommendation {
  const { source } = request;
  const { snapshot } = source;
  const anchor = anchorOf('mainJet', snapshot);
  const mainJet = recommendMainJet(request, model);
  const current = request.fitted ?? source.tune;
  const left = inToday(current, request);

  return {
    source,
    mainJet,
    advice: mainJet.chosen && advise(request, current, mainJet.heldRicher, model),
    ifLeft: {
      tune: left,
      deltas: deltasFromSource(left, snapshot, model),
      warnings: leanWarnings(left, strictest(left, snapshot, source.alsoAgainst, model), model),
      markedLean: isMarkedLean(left, request.leanMark, model),
      airMovedPct: percentOf(airDensityOf(request.weather) / airDensityOf(current.weather)),
    },
    split: splitChange(anchor, inToday(anchor, request), model.law),
    presetStatus: snapshot.kind === 'baseline' ? baselineOf(snapshot.tune, model).status : null,
    confirmCarburetor: source.kind === 'baseline' && model.presets[source.tune.presetId].evo !== null,
  };
}
