import * as v from 'valibot';
import { StampSchema } from '../facts/stamps';
import { ExportedRow1 } from '../format1/exportedRow';
import { stampOf, upgradeFuel } from '../format1/records';
import { AdvisedSchema } from '../records/basis';
import { between, IdSchema, InstantSchema, NameSchema } from '../records/ranges';
import { ProvenanceSchema, ReadingSchema } from '../records/reading';
import { RunSchema } from '../records/run';
import { remembering } from '../text/remembering';
import { tidyText } from './cells/values';
import { type Entry, runEntry, setupEntry } from './entry';

// An export's last column holds what the other cells do not show. It is JSON in parts, with a bar between them.
// Only the first is the row's own: the others repeat from row to row, and so are checked once.

/** Values that a change of unit or the rounding of a cell would move. */
export const EXACT = [
  'temperatureC',
  'humidityPct',
  'pressureHpa',
  'altitudeM',
  'airDensity',
  'oilPercent',
  'lengthM',
  'maxSpeedKmh',
  'exhaustTempC',
  'waterTempC',
] as const;

const { entries: run } = RunSchema;
const [measured, density] = ReadingSchema.options;
const TimeSchema = between(0, Date.UTC(9999, 0));
const NamedSchema = v.nullable(v.tuple([IdSchema, NameSchema]));
const exactValues = v.custom<unknown[]>(Array.isArray);

function part<Output>(schema: v.GenericSchema<unknown, Output>) {
  const fromText = v.pipe(v.string(), v.parseJson(), schema);
  return remembering((text: string | undefined) => {
    const result = v.safeParse(fromText, text);
    return result.success ? result.output : undefined;
  });
}
const ownIn = part(
  v.tuple([
    IdSchema,
    TimeSchema,
    run.utcOffsetMin,
    StampSchema,
    v.nullable(StampSchema),
    v.nullable(TimeSchema),
    exactValues,
  ]),
);
const ownersIn = part(
  v.pipe(
    v.tuple([NamedSchema, NamedSchema, IdSchema, v.nullable(IdSchema)]),
    v.transform(([kart, track, fuelId, engineId]) => ({ kart, track, fuelId, engineId })),
  ),
);
const AirSchema = v.object({
  ...v.pick(measured, ['origins', 'dewPointC', 'keptFrom', 'altitudeEstimated']).entries,
  ...v.omit(ProvenanceSchema, ['observedAt']).entries,
  enteredAs: density.entries.enteredAs,
});
const airIn = part(v.partial(AirSchema));
const RestSchema = v.object({
  notLean: run.notLean,
  lapTimesS: run.lapTimesS,
  loggerFile: IdSchema,
  hidden: v.boolean(),
  isReference: v.boolean(),
  parentId: IdSchema,
  /** Each note's id and time, and how much of the cell is its text. */
  notes: v.array(v.tuple([IdSchema, InstantSchema, v.number()])),
});
const restIn = part(v.partial(RestSchema));
const basisIn = part(AdvisedSchema.entries.basis);
const adviceIn = part(v.omit(AdvisedSchema, ['basis']));

type Named = { id: string; name: string; engineId?: string } | null | undefined;
/** `changed` is the stamp of the entry's last change. */
type Around = { kart: Named; track: Named; changed: string; isReference: boolean };

const pair = (named: Named) => (named ? [named.id, named.name] : null);

type Values = Record<string, unknown>;

/** Those of a schema's values that say something. A run whose air was simply typed in has none. */
function marksOf({ entries }: { entries: object }, values: Values): Values {
  const marks: Values = {};
  for (const key in entries) {
    const value = values[key] ?? false;
    const says =
      typeof value === 'object' ? Object.values(value).some((each) => each !== 'typed') : value !== false;
    if (says) marks[key] = value;
  }
  return marks;
}

/** `values` are those of its cells, in storage units. */
export function writeRecord(entry: Entry, around: Around, values: Values): string {
  const setup = entry.kind === 'setups' ? entry : undefined;
  const observedMs = Date.parse(entry.weather?.observedAt ?? '');
  const exact = EXACT.map((field) => values[field]);
  const rest = marksOf(RestSchema, entry);
  rest.isReference = around.isReference || undefined;
  rest.notes = setup?.notes.map(({ id, createdAt, text }) => [id, createdAt, tidyText(text).length]);
  const parts = [
    2,
    [entry.id, Date.parse(entry.at), entry.utcOffsetMin, around.changed, entry.entered, observedMs, exact],
    [pair(around.kart), pair(around.track), entry.fuelId, entry.engineId ?? around.kart?.engineId],
    marksOf(AirSchema, entry.weather ?? {}),
    rest,
    ...(setup?.advised ? [setup.advised.basis, { ...setup.advised, basis: undefined }] : []),
  ];
  return parts
    .map((each) => JSON.stringify(each))
    .map((text) => (text.includes('|') ? text.replaceAll('|', '\\u007c') : text))
    .join('|');
}

function readFormat2(cell: string) {
  const parts = cell.split('|');
  const [own, owners, air, rest] = [ownIn(parts[1]), ownersIn(parts[2]), airIn(parts[3]), restIn(parts[4])];
  if (parts[0] !== '2' || !own || !owners || !air || !rest) return undefined;
  const [id, atMs, utcOffsetMin, changed, entered, observedMs, exact] = own;
  const [basis, advice] = [basisIn(parts[5]), adviceIn(parts[6])];
  const advised = basis && advice ? { basis, ...advice } : null;
  return { id, atMs, utcOffsetMin, changed, entered, observedMs, exact, owners, air, rest, advised };
}

/** `whole` is the entry as it was exported, which only release 0.1 wrote, in place of a stamp. */
export type Exported = NonNullable<ReturnType<typeof readFormat2>> & { whole?: Entry };

const format1In = part(ExportedRow1);

function readFormat1(cell: string): Exported | undefined {
  const { entry: old, date } = format1In(cell) ?? {};
  if (!old) return undefined;
  const fuels = [upgradeFuel('run' in old ? old.run : old.setup)];
  const whole = 'run' in old ? runEntry(old.run, fuels) : setupEntry(old.setup, old.notes, fuels);
  whole.utcOffsetMin = Math.ceil(
    (Date.parse(`${date?.replace(' ', 'T')}:00Z`) - Date.parse(whole.at)) / 60_000,
  );
  const values = { lengthM: old.track?.lengthM, ...whole, ...whole.weather };
  const around = { ...old, changed: stampOf(null), isReference: 'setup' in old && old.setup.isReference };
  const exported = readFormat2(writeRecord(whole, around, values));
  return exported && { ...exported, whole };
}

export const readRecord = (cell: string): Exported | undefined =>
  cell[0] === '{' ? readFormat1(cell) : readFormat2(cell);
