import type { Model } from '../model';
import type { Basis } from '../records/basis';
import type { Jetting, Tune } from '../records/tune';
import { deltasFromBasis } from './carry';
import { chooseMainJet, isBarred, type JetNeed, offIdealPct } from './mainJet';

/** A change costs minutes, so a fitted part stays while it is within these, in %, richer positive. */
const JET_STAYS = { from: -1, to: 2 };
const TRIM_STAYS = { from: -2, to: 3 };

const isWithin = (pct: number, { from, to }: typeof JET_STAYS) => pct >= from && pct <= to;

/** It stays while it is close enough, or while nothing in the box would do better. */
export function jetCanStay(jet: number, need: JetNeed, box: readonly number[]): boolean {
  if (isBarred(jet, need)) return false;
  if (isWithin(offIdealPct(jet, need.ideal), JET_STAYS)) return true;
  const withIt = box.includes(jet) ? box : [...box, jet].sort((a, b) => a - b);
  return chooseMainJet(need, withIt).chosen?.jet === jet;
}

const TRIMS = [
  { part: 'clip', band: 'mid' },
  { part: 'airScrewTurns', band: 'low' },
] as const;

/** The tune with the fitted clip and air screw, each where its band allows. A clip goes with its needle. */
export function withTrimLeft(best: Tune, fitted: Jetting, basis: Basis, model: Model): Tune {
  let tune = best;
  for (const { part, band } of TRIMS) {
    if (tune[part] === fitted[part] || (part === 'clip' && tune.needle !== fitted.needle)) continue;
    const left = { ...tune, [part]: fitted[part] };
    if (isWithin(deltasFromBasis(left, basis, model)[band], TRIM_STAYS)) tune = left;
  }
  return tune;
}
