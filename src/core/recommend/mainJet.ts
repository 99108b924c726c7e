import { conditionsOf, idealMainJet, percentOf, richnessIndex } from '../mixture/richness';
import type { Model } from '../model';
import { RANGES } from '../records/ranges';
import type { Tune } from '../records/tune';

const MAX_LEAN_PCT = 3;
const MAX_RICH_PCT = 8;

/** Far below any real difference, but above rounding error, so that a tie is seen as one. */
const SAME_JET = 1e-9;

/** A real jet, and how much richer than the ideal it runs, in %. */
export type JetOption = { jet: number; deltaPct: number };

export type MainJetChoice = {
  /** Unrounded. */
  ideal: number;
  /** Null when every jet at hand would be too lean. */
  chosen: JetOption | null;
  /** The jets at hand on either side of the chosen one. */
  leaner: JetOption | null;
  richer: JetOption | null;
  /** Set when nothing at hand is safe, or the nearest safe jet is over 8% rich. */
  jetToGet: number | null;
  /** Set when the ideal lies outside the sizes that the app covers. */
  outOfRange: 'below' | 'above' | null;
  /** True when the lower bound on richness ruled out a leaner jet that would have been chosen. */
  heldRicher: boolean;
};

export type JetLimits = {
  /** The jets at hand, smallest first. */
  jets: readonly number[];
  /** The chosen jet's richness index must be above this. */
  minRichness: number;
};

function rangeSide(ideal: number): MainJetChoice['outOfRange'] {
  if (ideal < RANGES.mainJet.min - SAME_JET) return 'below';
  return ideal > RANGES.mainJet.max + SAME_JET ? 'above' : null;
}

/** The nearest jet at hand, ties to the richer, unless that is too lean: then the next one that is not. */
export function chooseMainJet(from: Tune, today: Tune, limits: JetLimits, model: Model): MainJetChoice {
  const { jets, minRichness } = limits;
  const ideal = idealMainJet(
    { ...conditionsOf(from), mainJet: from.mainJet },
    conditionsOf(today),
    model.law,
  );
  const boundJet = today.mainJet * Math.sqrt(minRichness / richnessIndex(today, model)) + SAME_JET;
  const option = (jet: number | undefined) =>
    jet === undefined ? null : { jet, deltaPct: percentOf((jet / ideal) ** 2) };

  const safeJet = ideal * Math.sqrt(1 - MAX_LEAN_PCT / 100);
  // Places in `jets`, where the place after the last stands for none.
  let above = 0;
  while ((jets[above] ?? Infinity) < ideal) above += 1;
  const below = jets[above - 1] ?? 0;
  const belowIsNearer = below >= safeJet && ideal - below < (jets[above] ?? Infinity) - ideal - SAME_JET;
  const nearest = belowIsNearer ? above - 1 : above;
  let place = nearest;
  while (place < jets.length && (jets[place] ?? 0) <= boundJet) place += 1;
  const chosen = jets[place];

  const wanted = Math.max(ideal, boundJet);
  const servesWell = chosen !== undefined && percentOf((chosen / wanted) ** 2) <= MAX_RICH_PCT;
  return {
    ideal,
    chosen: option(chosen),
    leaner: option(jets[place - 1]),
    richer: option(jets[place + 1]),
    jetToGet: servesWell ? null : Math.max(Math.round(ideal), Math.ceil(boundJet)),
    outOfRange: rangeSide(ideal),
    heldRicher: place !== nearest,
  };
}
