import { baselineOf, type Model, type Needle } from '../model';
import { canonicalPartName } from '../parts/names';
import { RANGES } from '../records/ranges';
import type { EngineType, Jetting } from '../records/tune';

/** Needle inside the atomizer at closed throttle and clip 1. Unmeasured, so it gives shape but not scale. */
const INSERTED_MM = 47.1;
const SLIDE_LIFT_MM = 34;

/** A narrower bore would close on the thickest needle, so such a number is not a real atomizer. */
const MIN_BORE_MM = 2.55;
const MAX_BORE_MM = 3;

const needleNamed = (name: string, model: Model) => model.needles.get(canonicalPartName(name));

/** An atomizer's number is its bore in 1/100 mm. Only the DP series, and FN266, have usable data. */
function boreOf(name: string): number | undefined {
  const digits = /^(?:DP|FN(?=266))(\d{3})$/.exec(canonicalPartName(name))?.[1];
  const boreMm = Number(digits) / 100;
  return boreMm >= MIN_BORE_MM && boreMm <= MAX_BORE_MM ? boreMm : undefined;
}

/** The highest clip position that this needle has. */
export function groovesOf(needle: string, model: Model): number {
  return needleNamed(needle, model)?.grooves ?? RANGES.clip.max;
}

/** Parts with no known dimensions. The curve takes the baseline's in their place, and screens say so. */
export function unknownParts(
  { needle, atomizer }: Pick<Jetting, 'needle' | 'atomizer'>,
  model: Model,
): ('needle' | 'atomizer')[] {
  const unknown: ('needle' | 'atomizer')[] = [];
  if (!needleNamed(needle, model)) unknown.push('needle');
  if (!boreOf(atomizer)) unknown.push('atomizer');
  return unknown;
}

function diameterAt({ outline }: Needle, fromTipMm: number): number {
  let below = { fromTipMm: 0, diameterMm: 0 };
  for (const corner of outline) {
    if (fromTipMm < corner.fromTipMm) {
      const along = (fromTipMm - below.fromTipMm) / (corner.fromTipMm - below.fromTipMm);
      return below.diameterMm + along * (corner.diameterMm - below.diameterMm);
    }
    below = corner;
  }
  return below.diameterMm;
}

/** How far the clip holds the needle above its position in the top groove. */
export function clipLiftMm(needle: Needle, clip: number): number {
  return (clip - 1) * needle.groovePitchMm;
}

/** The ring between needle and atomizer, in mm², as a function of throttle opening from 0 to 1. */
export function needleGap(setup: EngineType & Jetting, model: Model): (throttle: number) => number {
  const baseline = baselineOf(setup, model).jetting;
  const needle = needleNamed(setup.needle, model) ?? needleNamed(baseline.needle, model);
  const boreMm = boreOf(setup.atomizer) ?? boreOf(baseline.atomizer);
  if (!needle || !boreMm) throw new Error(`The baseline of ${setup.presetId} has no known dimensions`);
  const insertedMm = INSERTED_MM - clipLiftMm(needle, setup.clip);
  return (throttle) =>
    (Math.PI / 4) * (boreMm ** 2 - diameterAt(needle, insertedMm - SLIDE_LIFT_MM * throttle) ** 2);
}
