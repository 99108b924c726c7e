import { baselineOf, type Model } from '../model';
import type { EngineType } from '../records/tune';

/** The two carburetors' jets are some forty sizes apart, so a jet that is in one tells which it is. */
export function suitsOtherCarburetor(type: EngineType, mainJet: number, model: Model): boolean {
  const offBaseline = (evo: boolean) =>
    Math.abs(mainJet - baselineOf({ ...type, evo }, model).jetting.mainJet);
  return offBaseline(!type.evo) < offBaseline(type.evo);
}
