import * as v from 'valibot';
import { IdSchema, wholeBetween } from './ranges';
import { LAWS } from './tune';

export const MAX_WET_JETS = 10;

/** The choices that bear on answers, and so are shared by all of a team's devices. There is one such record. */
export const TeamSchema = v.object({
  id: v.literal('team'),
  law: v.picklist(LAWS),
  referenceProofId: v.nullable(IdSchema),
  /** Jet sizes added on a wet track. No source gives a figure, so it starts at none. */
  wetJets: wholeBetween(0, MAX_WET_JETS),
});
export type Team = v.InferOutput<typeof TeamSchema>;

export const DEFAULT_TEAM: Team = { id: 'team', law: 'venturi', referenceProofId: null, wetJets: 0 };
