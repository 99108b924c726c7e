import type { Model } from '../core/model';
import type { Part, Rules } from '../core/records/parts';
import type { Law } from '../core/records/tune';
import { NEEDLES } from './needles';
import { buildStock } from './parts';
import { PRESETS } from './presets';
import { DEFAULT_RULES } from './rules';

export type ModelSettings = {
  law: Law;
  /** Only the parts that the user has toggled or added. */
  parts?: readonly Part[];
  rules?: Rules;
  wetJets?: number;
};

export function buildModel({ law, parts = [], rules = DEFAULT_RULES, wetJets = 0 }: ModelSettings): Model {
  return {
    law,
    presets: PRESETS,
    needles: NEEDLES,
    stock: { rotax: buildStock('rotax', parts), aprilia: buildStock('aprilia', parts) },
    rules,
    wetJets,
  };
}
