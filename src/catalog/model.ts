import type { Model } from '../core/model';
import type { Part, Rules, StoredPart } from '../core/records/parts';
import type { Family, Law } from '../core/records/tune';
import { NEEDLES } from './needles';
import { buildStock } from './parts';
import { PRESETS } from './presets';
import { DEFAULT_RULES } from './rules';

type CountedPart = Part & Partial<Pick<StoredPart, 'count'>>;

const jetCountsOf = (family: Family, parts: readonly CountedPart[]) =>
  new Map(
    parts.flatMap((part) =>
      part.family === family && part.kind === 'mainJet' && part.available && part.count
        ? [[Number(part.value), part.count]]
        : [],
    ),
  );

export type ModelSettings = {
  law: Law;
  /** Only the parts that the user has toggled or added. */
  parts?: readonly CountedPart[];
  rules?: Rules;
  wetJets?: number;
};

export function buildModel({ law, parts = [], rules = DEFAULT_RULES, wetJets = 0 }: ModelSettings): Model {
  return {
    law,
    presets: PRESETS,
    needles: NEEDLES,
    stock: { rotax: buildStock('rotax', parts), aprilia: buildStock('aprilia', parts) },
    jetCounts: { rotax: jetCountsOf('rotax', parts), aprilia: jetCountsOf('aprilia', parts) },
    rules,
    wetJets,
  };
}
