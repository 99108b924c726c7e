import { airDensityOf } from './air/density';
import { isSameValue } from './facts/kinds';
import type { Paddock } from './facts/paddock';
import { isSameFuel, isSameJetting, isSameType } from './records/pick';
import type { Proof } from './records/proof';
import type { Tune } from './records/tune';

/** The proofs that were made from a setup: the reference's, and each engine's latest. */
export const proofsOf = (setupId: string, { reference, karts, spares }: Paddock): Proof[] =>
  [reference ? [reference] : [], ...[...karts, ...spares].map(({ proofs }) => proofs)].flatMap(
    (proofs) => proofs.find((proof) => proof.setupId === setupId) ?? [],
  );

/** Whether two tunes would prove the same thing. */
export const isSameTune = (a: Tune, b: Tune) =>
  isSameType(a, b) &&
  isSameFuel(a, b) &&
  isSameJetting(a, b) &&
  airDensityOf(a.weather) === airDensityOf(b.weather) &&
  isSameValue(a.weather.caveats, b.weather.caveats);
