import { airDensityOf } from '../../air/density';
import { canonicalPartName } from '../../parts/names';
import { isSameType } from '../../records/pick';
import { JETTING_FIELDS } from '../../records/tune';
import { oneLine } from '../cells/values';
import {
  AIR_FIELDS,
  ENGINE_FIELDS,
  type Field,
  FUEL_FIELDS,
  isNumberField,
  RESULTS,
} from '../columns/fields';
import { type Entry, whenOf } from '../entry';
import type { GoodRow } from '../rows/readRows';

const PLAIN = ['name', 'verdict', 'wet', ...JETTING_FIELDS, ...RESULTS] as const;

/** What a row can correct besides its plain values, each with the keys that change together. */
const KEYS = {
  date: ['at', 'utcOffsetMin', 'createdAt'],
  kart: ['kartId', 'engineId'],
  engineName: ['engineId'],
  track: ['trackId'],
  engine: ['presetId', 'evo', 'restrictor'],
  fuel: ['fuelId', ...FUEL_FIELDS],
  air: ['weather'],
  note: ['note'],
};
export type Aspect = keyof typeof KEYS | (typeof PLAIN)[number];

export const keysOf = (aspect: Aspect) => (KEYS as Partial<Record<Aspect, string[]>>)[aspect] ?? [aspect];

/** `old` with this aspect as `read` has it. */
export function corrected(old: Entry, read: Entry, aspect: Aspect): Entry {
  const keys = keysOf(aspect);
  return { ...old, ...Object.fromEntries(Object.entries(read).filter(([key]) => keys.includes(key))) };
}

function timeDiffers({ row, when }: GoodRow, old: Entry): boolean {
  const was = whenOf(Date.parse(old.at), old.utcOffsetMin);
  if (when.day === null || (row.exported && when.atMs === was.atMs)) return false;
  const seconds = when.seconds ?? was.seconds;
  return when.day !== was.day || seconds - (seconds % 60) !== was.seconds;
}

function airDiffers({ row, entry: { weather } }: GoodRow, { weather: old }: Entry): boolean {
  if (!weather || !old) return weather !== null;
  if (weather.kind === 'density') {
    const was = airDensityOf(old);
    return Math.abs(weather.airDensity - was) > 1e-6 && !row.shows('airDensity', was);
  }
  if (old.kind === 'density' || (row.peek('dewPointC') && weather.dewPointC !== old.dewPointC)) return true;
  return AIR_FIELDS.some((field) =>
    field === 'pressureKind'
      ? row.peek('pressureHpa') && weather[field] !== old[field]
      : row.peek(field) && !row.shows(field, old[field]),
  );
}

function valueDiffers({ row, entry }: GoodRow, old: Entry, field: (typeof PLAIN)[number]): boolean {
  const [is, was] = [entry[field], old[field]];
  if (is === was || is == null || was === undefined) return false;
  if (field === 'verdict' || field === 'wet') return is !== false || row.column('wet') !== undefined;
  if (!row.peek(field)) return false;
  if (typeof was === 'string') return canonicalPartName(oneLine(was)) !== canonicalPartName(String(is));
  return !(typeof was === 'number' && isNumberField(field) && row.shows(field, was));
}

/** Where a row says something else than the app has. An empty cell says nothing, and a rounded one nothing else. */
export function differences(good: GoodRow, old: Entry): Aspect[] {
  const { row, entry } = good;
  const states = (field: Field) => row.peek(field) !== '';
  const found: Record<keyof typeof KEYS, unknown> = {
    date: timeDiffers(good, old),
    kart: entry.kartId && entry.kartId !== old.kartId,
    engineName: states('engineName') && entry.engineId && old.engineId && entry.engineId !== old.engineId,
    track: entry.trackId && entry.trackId !== old.trackId,
    engine:
      !isSameType(entry, old) && ENGINE_FIELDS.some(states) && !row.fills.some(({ from }) => from === 'kart'),
    fuel:
      entry.fuelId !== old.fuelId &&
      (states('fuel') || FUEL_FIELDS.some((field) => states(field) && !row.shows(field, old[field] ?? 0))),
    air: airDiffers(good, old),
    // A column that was added since changes no row.
    note: entry.note !== old.note && !oneLine(old.note).includes(oneLine(row.note(true))),
  };
  const others = (Object.keys(found) as (keyof typeof KEYS)[]).filter((aspect) => found[aspect]);
  return [...PLAIN.filter((field) => valueDiffers(good, old, field)), ...others];
}
