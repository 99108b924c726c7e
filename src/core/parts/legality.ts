import type { Model } from '../model';
import type { RuleLists } from '../records/parts';
import type { EngineType } from '../records/tune';
import { canonicalPartName } from './names';

export const RULED_PARTS = ['needle', 'atomizer', 'idleJet', 'floatWeight'] as const;
export type RuledPart = (typeof RULED_PARTS)[number];

const NO_RULES: RuleLists = { needle: [], atomizer: [], idleJet: [], floatWeight: [] };

/** The Rotax Max Challenge lists for an engine. An empty list leaves that part free. */
export function ruleListsOf({ presetId, evo }: EngineType, model: Model): RuleLists {
  if (model.presets[presetId].family !== 'rotax') return NO_RULES;
  return evo ? model.rules.evo : model.rules.nonEvo;
}

export function isLegal(engine: EngineType, part: RuledPart, value: string | number, model: Model): boolean {
  const allowed = ruleListsOf(engine, model)[part];
  const name = canonicalPartName(value);
  return allowed.length === 0 || allowed.some((entry) => canonicalPartName(entry) === name);
}
