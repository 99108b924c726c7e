import * as v from 'valibot';
import { canonicalPartName } from '../parts/names';
import { ranged, whole } from './ranges';
import { FAMILIES, PartNameSchema } from './tune';

export const PART_KINDS = ['mainJet', 'idleJet', 'needle', 'atomizer'] as const;
export type PartKind = (typeof PART_KINDS)[number];

export const PartSchema = v.object({
  family: v.picklist(FAMILIES),
  kind: v.picklist(PART_KINDS),
  value: PartNameSchema,
  available: v.boolean(),
});
export type Part = v.InferOutput<typeof PartSchema>;

/** Two entries with the same key are the same part. */
export const partKey = ({ family, kind, value }: Omit<Part, 'available'>) =>
  `${family} ${kind} ${canonicalPartName(value)}`;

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
