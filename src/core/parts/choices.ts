import { remembered } from '../mixture/remembered';
import type { Model, Stock } from '../model';
import type { PartKind, RuleLists } from '../records/parts';
import type { EngineType } from '../records/tune';
import { type RuledPart, ruleListsOf } from './legality';
import { canonicalPartName } from './names';

const stockOf = ({ presetId }: EngineType, model: Model): Stock =>
  model.stock[model.presets[presetId].family];

const atHand = (listed: Stock[PartKind]) => [...listed.keys()].filter((name) => listed.get(name));

/** Floats are not stocked, so any float counts as at hand. */
export function isAvailable(
  engine: EngineType,
  part: PartKind | RuledPart,
  value: string | number,
  model: Model,
): boolean {
  return part === 'floatWeight' || stockOf(engine, model)[part].get(canonicalPartName(value)) !== false;
}

const sizesIn = remembered((listed: Stock['mainJet']): readonly number[] =>
  atHand(listed)
    .map(Number)
    .sort((a, b) => a - b),
);

/** Smallest first. */
export const availableMainJets = (engine: EngineType, model: Model) =>
  sizesIn(stockOf(engine, model).mainJet, model);

/** Main jets are mostly sold in sizes that end in 0, 2, 5 or 8. */
export const isUsualMainJet = (size: number): boolean => [0, 2, 5, 8].includes(size % 10);

/** What pickers offer and recommendations choose from: the parts that are both legal and at hand. */
export function offeredParts(engine: EngineType, model: Model): RuleLists {
  const legal = ruleListsOf(engine, model);
  const stock = stockOf(engine, model);
  const offered = <Value extends string | number>(part: PartKind, allowed: Value[], stocked: Value[]) =>
    allowed.length === 0 ? stocked : allowed.filter((value) => stock[part].get(canonicalPartName(value)));
  return {
    needle: offered('needle', legal.needle, atHand(stock.needle)),
    atomizer: offered('atomizer', legal.atomizer, atHand(stock.atomizer)),
    idleJet: offered('idleJet', legal.idleJet, atHand(stock.idleJet).map(Number)),
    floatWeight: legal.floatWeight,
  };
}
