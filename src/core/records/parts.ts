import * as v from 'valibot';
import { fingerprint } from '../fingerprint';
import { canonicalPartName } from '../parts/names';
import { IdSchema, ranged, whole, wholeBetween } from './ranges';
import { FAMILIES, PartNameSchema } from './tune';

export const PART_KINDS = ['mainJet', 'idleJet', 'needle', 'atomizer'] as const;
export type PartKind = (typeof PART_KINDS)[number];

/** A part that the user has struck out, counted or added. Any other is as the catalogue has it. */
export const PartSchema = v.object({
  id: IdSchema,
  family: v.picklist(FAMILIES),
  kind: v.picklist(PART_KINDS),
  value: PartNameSchema,
  available: v.boolean(),
  /** How many there are, fitted ones included. Null where nobody has counted. */
  count: v.nullable(wholeBetween(1, 99)),
});
export type StoredPart = v.InferOutput<typeof PartSchema>;
export type Part = Omit<StoredPart, 'id' | 'count'>;

/** The same on every device, so that their boxes merge part by part. */
export const partId = ({ family, kind, value }: Omit<Part, 'available'>) =>
  `${family}:${kind}:${fingerprint(canonicalPartName(value))}`;

const RuleListsSchema = v.object({
  needle: v.array(PartNameSchema),
  atomizer: v.array(PartNameSchema),
  idleJet: v.array(whole('idleJet')),
  floatWeight: v.array(ranged('floatWeight')),
});
export type RuleLists = v.InferOutput<typeof RuleListsSchema>;

/** The parts that the Rotax Max Challenge allows. Main jet, clip and air screw are free. */
export const RulesSchema = v.object({ evo: RuleListsSchema, nonEvo: RuleListsSchema });
export type Rules = v.InferOutput<typeof RulesSchema>;

/** A part that the user has added to a rule list or taken off it. */
export const RuleSchema = v.object({
  id: IdSchema,
  carburetor: v.keyof(RulesSchema),
  part: v.keyof(RuleListsSchema),
  value: v.union([PartNameSchema, whole('idleJet'), ranged('floatWeight')]),
  legal: v.boolean(),
});
export type Rule = v.InferOutput<typeof RuleSchema>;

export const ruleId = ({ carburetor, part, value }: Omit<Rule, 'id' | 'legal'>) =>
  `${carburetor}:${part}:${fingerprint(canonicalPartName(value))}`;
