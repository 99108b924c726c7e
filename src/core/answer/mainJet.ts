import { percentOf } from '../mixture/richness';
import { isUsualMainJet } from '../parts/choices';
import { RANGES } from '../records/ranges';

const MAX_RICH_PCT = 8;
/** Far below any real difference, but above rounding error, so that a tie is seen as one. */
const SAME_JET = 1e-9;
/** Enough whole sizes on either side of any figure to hold a usual one. */
const SIZES_AROUND = 3;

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
  /** True when a lean mark ruled out a leaner jet that would have been chosen. */
  heldRicher: boolean;
};

export type JetNeed = {
  ideal: number;
  /** A lean mark bars this size and all below it. */
  barredUpTo: number;
  /** How lean rounding to a real jet may leave the mixture. */
  maxLeanPct: number;
};

export const offIdealPct = (jet: number, ideal: number) => percentOf((jet / ideal) ** 2);
export const isBarred = (jet: number, { barredUpTo }: JetNeed) => jet <= barredUpTo + SAME_JET;

/** Places in `jets`, where the place after the last stands for none. */
function placesIn(jets: readonly number[], need: JetNeed) {
  const { ideal, maxLeanPct } = need;
  let above = 0;
  while ((jets[above] ?? Infinity) < ideal) above += 1;
  const below = jets[above - 1] ?? 0;
  const belowIsNearer =
    offIdealPct(below, ideal) >= -maxLeanPct && ideal - below < (jets[above] ?? Infinity) - ideal - SAME_JET;
  const nearest = belowIsNearer ? above - 1 : above;
  let place = nearest;
  while (isBarred(jets[place] ?? Infinity, need)) place += 1;
  return { nearest, place };
}

/** The size to buy. A box of the usual sizes was filled at a shop that sells no others. */
export function jetToBuy(need: JetNeed, box: readonly number[]): number {
  const around = Math.round(Math.max(need.ideal, need.barredUpTo));
  const sizes = Array.from({ length: 2 * SIZES_AROUND + 1 }, (_, step) => around - SIZES_AROUND + step);
  const sold = box.length > 1 && box.every(isUsualMainJet) ? sizes.filter(isUsualMainJet) : sizes;
  return sold[placesIn(sold, need).place] ?? around + SIZES_AROUND;
}

/** The nearest of `jets`, ties to the richer, unless that is too lean: then the next one that is not. */
export function chooseMainJet(need: JetNeed, jets: readonly number[]): MainJetChoice {
  const { ideal, barredUpTo } = need;
  const option = (jet: number | undefined) =>
    jet === undefined ? null : { jet, deltaPct: offIdealPct(jet, ideal) };
  const { nearest, place } = placesIn(jets, need);
  const chosen = jets[place];
  const servesWell = chosen !== undefined && offIdealPct(chosen, Math.max(ideal, barredUpTo)) <= MAX_RICH_PCT;
  const above = ideal > RANGES.mainJet.max + SAME_JET ? 'above' : null;
  return {
    ideal,
    chosen: option(chosen),
    leaner: option(jets[place - 1]),
    richer: option(jets[place + 1]),
    jetToGet: servesWell ? null : jetToBuy(need, jets),
    outOfRange: ideal < RANGES.mainJet.min - SAME_JET ? 'below' : above,
    heldRicher: place !== nearest,
  };
}
