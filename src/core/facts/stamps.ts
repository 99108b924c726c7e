import * as v from 'valibot';

const TIME_DIGITS = 9;
const LAST_MS = Date.UTC(5000, 0);

/** A time in milliseconds and a device, written so that the later stamp is the greater text. */
export type Stamp = string;
export const StampSchema = v.pipe(v.string(), v.regex(/^[0-9a-y][0-9a-z]{8}-[0-9a-z]{1,16}$/));

export const timeOf = (stamp: Stamp) => Number.parseInt(stamp.slice(0, TIME_DIGITS), 36);
export const deviceOf = (stamp: Stamp) => stamp.slice(TIME_DIGITS + 1);

export const stampAt = (timeMs: number, device: string): Stamp =>
  `${Math.min(LAST_MS, Math.max(0, timeMs)).toString(36).padStart(TIME_DIGITS, '0')}-${device}`;

/** A hybrid logical clock: it follows the time of day, but never runs backwards. */
export const stampAfter = (last: Stamp, timeMs: number): Stamp =>
  stampAt(Math.max(timeMs, timeOf(last) + 1), deviceOf(last));

/** When a record was made, and when each field was last edited. */
export const StampsSchema = v.object({
  made: StampSchema,
  edited: v.optional(v.record(v.string(), StampSchema)),
  /** The last change by each device whose changes have all been overwritten. A deletion has seen those too. */
  earlier: v.optional(v.array(StampSchema)),
});
export type Stamps = v.InferOutput<typeof StampsSchema>;

export const everyStamp = ({ made, edited = {}, earlier = [] }: Stamps): Stamp[] => [
  made,
  ...Object.values(edited),
  ...earlier,
];

export const stampOfField = ({ made, edited }: Stamps, field: string): Stamp => edited?.[field] ?? made;

/** All that need be said of what was seen: each device's changes come in order. */
export const lastPerDevice = (stamps: readonly Stamp[]): Stamp[] =>
  [...new Map([...stamps].sort().map((stamp) => [deviceOf(stamp), stamp])).values()].sort();

export const wasSeen = (stamp: Stamp, seen: readonly Stamp[]) =>
  seen.some((last) => last >= stamp && deviceOf(last) === deviceOf(stamp));

export const covers = (seen: readonly Stamp[], stamps: Stamps) =>
  everyStamp(stamps).every((stamp) => wasSeen(stamp, seen));

/** In the one form that every device gives them. `history` is every stamp that the record has carried. */
export function stampsOf(made: Stamp, edited: Record<string, Stamp>, history: readonly Stamp[]): Stamps {
  const edits = Object.entries(edited).sort(([a], [b]) => (a < b ? -1 : 1));
  const current = [made, ...Object.values(edited)];
  const earlier = lastPerDevice([...history, ...current]).filter((stamp) => !current.includes(stamp));
  return {
    made,
    ...(edits.length > 0 && { edited: Object.fromEntries(edits) }),
    ...(earlier.length > 0 && { earlier }),
  };
}
