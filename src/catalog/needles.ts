import type { Needle } from '../core/model';

/** A point on the outline: mm from the tip, and the diameter there. */
type Corner = [fromTipMm: number, diameterMm: number];

const FOUR_GROOVES = { grooves: 4, groovePitchMm: 1.2 };
const FIVE_GROOVES = { grooves: 5, groovePitchMm: 1 };

function needle(grooves: typeof FOUR_GROOVES, ...corners: Corner[]): Needle {
  return { ...grooves, outline: corners.map(([fromTipMm, diameterMm]) => ({ fromTipMm, diameterMm })) };
}

/**
 * Dellorto K needles: the tip, the knee where there is a second taper, and the start of the shank.
 * Dimensions as published by the EJAIS/jettingcalc project, which checked them against Dellorto's and
 * Eurocarb's tables. All are 73.5 mm long.
 */
export const NEEDLES: ReadonlyMap<string, Needle> = new Map([
  ['K21', needle(FOUR_GROOVES, [0, 1.8], [38, 2.5])],
  ['K22', needle(FOUR_GROOVES, [0, 1.8], [40, 2.5])],
  ['K23', needle(FOUR_GROOVES, [0, 1.8], [42, 2.5])],
  ['K24', needle(FOUR_GROOVES, [0, 1.2], [18, 2.13], [38, 2.5])],
  ['K27', needle(FIVE_GROOVES, [0, 1.8], [44, 2.5])],
  ['K28', needle(FIVE_GROOVES, [0, 1.8], [41, 2.5])],
  ['K54', needle(FOUR_GROOVES, [0, 1.5], [18, 2.108], [40, 2.48])],
  ['K56', needle(FOUR_GROOVES, [0, 1.2], [20, 2.17], [38, 2.5])],
  ['K57', needle(FIVE_GROOVES, [0, 1.4], [26, 2.22], [37, 2.5])],
  ['K98', needle(FIVE_GROOVES, [0, 1.8], [41, 2.52])],
]);
