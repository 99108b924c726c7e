import { bandDeltas, type PerBand } from '../mixture/curve';
import { richnessDelta } from '../mixture/richness';
import type { Model } from '../model';
import type { Basis } from '../records/basis';
import type { FuelMix, JettingField, Tune } from '../records/tune';
import { withinGrooves, withUsableParts } from './replace';
import { chooseAirScrew, chooseClip } from './trim';

/** The air and fuel that parts are wanted for. */
export type Occasion = FuelMix & Pick<Tune, 'weather'>;

/** The main jet to fit, and the leanest of those that the clip is judged with. */
type Jets = { mainJet: number; leanest: number };

/** The tune that a part is carried on from: where the user last edited it, or else the basis. */
export function anchorOf(part: JettingField, { edits, tune }: Basis): Tune {
  return edits.find(({ parts }) => parts.includes(part))?.tune ?? tune;
}

/**
 * The basis's parts (`wanted`), and what they become on this occasion (`given`). Each part is what its own
 * anchor gives, so an edit to one part never moves another.
 */
export function carryParts(basis: Basis, occasion: Occasion, jetsFrom: (anchor: Tune) => Jets, model: Model) {
  function carry(from: Tune): Tune {
    const { mainJet, leanest } = jetsFrom(from);
    const today = { ...withUsableParts(from, model), ...occasion, mainJet };
    return {
      ...today,
      clip: chooseClip(from, { ...today, mainJet: leanest }, model),
      airScrewTurns: chooseAirScrew(from, today, model),
    };
  }
  let wanted = basis.tune;
  let given = carry(wanted);
  for (const edit of basis.edits) {
    const carried = carry(edit.tune);
    for (const part of edit.parts) {
      wanted = { ...wanted, [part]: edit.tune[part] };
      given = { ...given, [part]: carried[part] };
    }
  }
  return { wanted, given: withinGrooves(given, model) };
}

/** Against the mixture that the user last chose: the main jet's anchor at full throttle, the latest edit below. */
export function deltasFromBasis(tune: Tune, basis: Basis, model: Model): PerBand {
  return {
    ...bandDeltas(tune, basis.edits.at(-1)?.tune ?? basis.tune, model),
    high: richnessDelta(tune, anchorOf('mainJet', basis), model),
  };
}
