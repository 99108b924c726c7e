import * as v from 'valibot';
import { StampSchema } from '../facts/stamps';
import { ExportedRow1 } from '../format1/exportedRow';
import { stampOf, upgradeFuel } from '../format1/records';
import { AdvisedSchema } from '../records/basis';
import { between, IdSchema, InstantSchema, NameSchema } from '../records/ranges';
import { ProvenanceSchema, type Reading, ReadingSchema } from '../records/reading';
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
const [{ entries: measured }, { entries: density }] = ReadingSchema.options;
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
const ownersIn = part(v.tuple([NamedSchema, NamedSchema, IdSchema, v.nullable(IdSchema)]));
const { origins, dewPointC, keptFrom } = measured;
const AirSchema = v.object({
  ...ProvenanceSchema.entries,
  origins,
  dewPointC,
  keptFrom,
  enteredAs: density.enteredAs,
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

/** Nothing, for air that was simply typed in. */
function marksOf(weather: Reading) {
  const { stationName, stationDistanceKm, caveats } = weather;
  const marks =
    stationName !== null || stationDistanceKm !== null || caveats.length > 0
      ? { stationName, stationDistanceKm, caveats }
      : {};
  if (weather.kind === 'density') return { ...marks, enteredAs: weather.enteredAs };
  const isTyped = Object.values(weather.origins).every((origin) => origin === 'typed');
  return {
    origins: isTyped ? undefined : weather.origins,
    dewPointC: weather.dewPointC,
    keptFrom: weather.keptFrom,
    ...marks,
  };
}

export function writeRecord(entry: Entry, around: Around, exact: unknown[]): string {
  const setup = entry.kind === 'setups' ? entry : undefined;
  const observedMs = Date.parse(entry.weather?.observedAt ?? '');
  const rest = {
    notLean: entry.notLean || undefined,
    lapTimesS: entry.lapTimesS?.length ? entry.lapTimesS : undefined,
    loggerFile: entry.loggerFile ?? undefined,
    hidden: setup?.hidden || undefined,
    isReference: around.isReference || undefined,
    parentId: setup?.parentId ?? undefined,
    notes: setup?.notes.map(({ id, createdAt, text }) => [id, createdAt, tidyText(text).length]),
  };
  const parts = [
    2,
    [entry.id, Date.parse(entry.at), entry.utcOffsetMin, around.changed, entry.entered, observedMs, exact],
    [pair(around.kart), pair(around.track), entry.fuelId, entry.engineId ?? around.kart?.engineId],
    entry.weather ? marksOf(entry.weather) : {},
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
  const [kart, track, fuelId, engineId] = owners;
  const [basis, advice] = [basisIn(parts[5]), adviceIn(parts[6])];
  const advised = basis && advice ? { basis, ...advice } : null;
  return {
    id,
    atMs,
    utcOffsetMin,
    changed,
    entered,
    observedMs,
    exact,
    kart,
    track,
    fuelId,
    engineId,
    air,
    rest,
    advised,
  };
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
  const values: Record<string, unknown> = { lengthM: old.track?.lengthM, ...whole, ...whole.weather };
  const around = { ...old, changed: stampOf(null), isReference: 'setup' in old && old.setup.isReference };
  const exported = readFormat2(
    writeRecord(
      whole,
      around,
      EXACT.map((field) => values[field]),
    ),
  );
  return exported && { ...exported, whole };
}

export const readRecord = (cell: string): Exported | undefined =>
  cell[0] === '{' ? readFormat1(cell) : readFormat2(cell);
