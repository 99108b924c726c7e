import * as v from 'valibot';
import { EngineSchema } from '../records/engine';
import { FittingSchema } from '../records/fitting';
import { FuelSchema } from '../records/fuel';
import { KartSchema } from '../records/kart';
import { PartSchema, RuleSchema } from '../records/parts';
import { ProofSchema } from '../records/proof';
import { IdSchema, NameSchema } from '../records/ranges';
import { RunSchema } from '../records/run';
import { ChangeSchema, NoteSchema, SetupSchema } from '../records/setup';
import { TeamSchema } from '../records/team';
import { PlacedReadingSchema, TrackSchema } from '../records/track';
import { EngineTypeSchema, StoredTuneSchema } from '../records/tune';
import { StampSchema, type Stamps } from './stamps';

/** Whatever is linked to comes before what links to it. */
const FACT_SCHEMAS = {
  tracks: TrackSchema,
  fuels: FuelSchema,
  engines: EngineSchema,
  karts: KartSchema,
  setups: SetupSchema,
  notes: NoteSchema,
  changes: ChangeSchema,
  readings: PlacedReadingSchema,
  fittings: FittingSchema,
  runs: RunSchema,
  proofs: ProofSchema,
  parts: PartSchema,
  rules: RuleSchema,
  team: TeamSchema,
};
const FactKindSchema = v.keyof(v.object(FACT_SCHEMAS));
export const FACT_KINDS = FactKindSchema.options;
export type FactKind = (typeof FACT_KINDS)[number];

/** What a deleted record leaves behind. All that one action deleted has one stamp, and comes back together. */
const DeletionSchema = v.object({
  id: NameSchema,
  kind: FactKindSchema,
  recordId: IdSchema,
  stamp: StampSchema,
  /** The changes to the record, and the links to it, that the deleting device knew of. */
  seen: v.array(StampSchema),
  /** The record that it was joined to, which takes over links to it. */
  into: v.optional(IdSchema),
  /** Set where the action that made the record was undone, which says nothing against making it again. */
  undone: v.optional(v.literal(true)),
});
export type Deletion = v.InferOutput<typeof DeletionSchema>;

export const SCHEMAS = {
  ...FACT_SCHEMAS,
  deletions: DeletionSchema,
  /** The stamps of deletions that no longer count. */
  revivals: v.object({ id: StampSchema }),
};
export const KINDS = v.keyof(v.object(SCHEMAS)).options;
export type Kind = (typeof KINDS)[number];

export const isFactKind = (kind: Kind): kind is FactKind => kind in FACT_SCHEMAS;

export type Stored = { [Each in Kind]: v.InferOutput<(typeof SCHEMAS)[Each]> };

/** A record of any kind, for the code that treats all kinds alike. */
export type Fact = { id: string; [key: string]: unknown };
export type Stamped<Item = Fact> = { fact: Item; stamps: Stamps };

export const keyOf = (kind: Kind, id: string) => `${kind} ${id}`;

/** One record before and after an action. Null where it did not exist. */
export type Revision = { kind: Kind; id: string; before: Stamped | null; after: Stamped | null };

type Of<Each extends Kind> = Stamped<Stored[Each]> | null;
type RevisionOf<Each extends Kind> = { kind: Each; id: string; before: Of<Each>; after: Of<Each> };

export const revisionsOf = <Each extends Kind>(kind: Each, revisions: readonly Revision[]) =>
  revisions.filter((revision): revision is RevisionOf<Each> => revision.kind === kind);

/** For the id of any record, the id that it goes by after the joins among these revisions. */
export function heirsIn(revisions: readonly Revision[]): (kind: Kind, id: string) => string {
  const deletions = revisionsOf('deletions', revisions).flatMap(({ after }) => after?.fact ?? []);
  const heirs = new Map(deletions.map(({ kind, recordId, into }) => [keyOf(kind, recordId), into]));
  return (kind, id) => heirs.get(keyOf(kind, id)) ?? id;
}

const together = (field: string, keys: readonly string[]) => keys.map((key) => [key, field] as const);
const TUNE = together('tune', [...Object.keys(StoredTuneSchema.entries), 'advised']);

/** Values that mean something only together are one field: they are stamped, merged and undone as one. */
const SHARED_FIELDS: { [Each in Kind]?: ReadonlyMap<string, string> } = {
  engines: new Map(together('type', Object.keys(EngineTypeSchema.entries))),
  setups: new Map(TUNE),
  fittings: new Map(TUNE),
  proofs: new Map(TUNE),
  runs: new Map([...TUNE, ...together('at', ['utcOffsetMin'])]),
};

export const fieldOf = (kind: Kind, key: string): string => SHARED_FIELDS[kind]?.get(key) ?? key;

/** For values that have passed their schema, which puts their keys in order. */
export const isSameValue = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && a !== null && b != null && JSON.stringify(a) === JSON.stringify(b));

/** Whether it is more than a change of stamps or other bookkeeping. */
export const changesFact = ({ kind, before, after }: Revision) =>
  isFactKind(kind) && !isSameValue(before?.fact, after?.fact);

export const keysThatDiffer = (a: Fact, b: Fact): string[] =>
  Object.keys({ ...a, ...b }).filter((key) => !isSameValue(a[key], b[key]));

export const fieldsThatDiffer = (kind: Kind, a: Fact, b: Fact): string[] => [
  ...new Set(keysThatDiffer(a, b).map((key) => fieldOf(kind, key))),
];

/** The part of a record that makes up these fields. */
export const valuesOf = (kind: Kind, fact: Fact, fields: readonly string[]) =>
  Object.fromEntries(Object.entries(fact).filter(([key]) => fields.includes(fieldOf(kind, key))));

export const checked = (kind: Kind, fact: unknown): Fact => v.parse(SCHEMAS[kind], fact);

/** A whole database's records, or those of a file. */
export type Records = { [Each in Kind]: Stamped<Stored[Each]>[] };

/** `listOf` must give records of the kind that it is asked for. */
export const recordsFrom = (listOf: (kind: Kind) => Stamped[]) =>
  Object.fromEntries(KINDS.map((kind) => [kind, listOf(kind)])) as Records;
