import * as v from 'valibot';
import { RANGES } from '../records/ranges';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { SensorAir } from './sensorType';

/**
 * A sensor in the sun or in a van reads hot, and hot air asks for a leaner jet. Real air seldom warms this fast.
 * The limits are judgement, not measurement.
 */
const SUDDEN_RISES = [
  { overC: 5, withinMs: 10 * MINUTE_MS },
  { overC: 8, withinMs: HOUR_MS },
];
/** What the day itself may add while nobody listens. */
const WARMING_C_PER_HOUR = 2;
/** Well under the rise itself, so that a sensor hovering there is not believed every other second. */
const COOLED_WITHIN_C = 2;
/** After so long a silence, the old temperature says nothing about the new one. */
const COMPARABLE_MS = 6 * HOUR_MS;
const TREND = { leastMs: 5 * MINUTE_MS, mostMs: HOUR_MS, steadyWithinC: 0.5 };
export const STORE_EVERY_MS = 10 * MINUTE_MS;

export type Sample = Partial<SensorAir> & { atMs: number };

const TimedSchema = v.object({ value: v.number(), atMs: v.number() });
type Timed = v.InferOutput<typeof TimedSchema>;
const maybe = v.nullable(TimedSchema);

/** Relative humidity is true only at the temperature it was read at, so the two are held together. */
const WarmthSchema = v.object({ temperatureC: TimedSchema, humidityPct: maybe });
type Warmth = v.InferOutput<typeof WarmthSchema>;

export const LiveAirSchema = v.object({
  /** What may be used. During a hold, temperature and humidity are those from before the rise. */
  latest: v.object({ temperatureC: maybe, humidityPct: maybe, pressureHpa: maybe }),
  /** What the sensor says now, while a sudden rise waits to be confirmed. */
  held: v.nullable(WarmthSchema),
  /** The coolest of each half minute, oldest first. */
  recent: v.array(WarmthSchema),
});
export type LiveAir = v.InferOutput<typeof LiveAirSchema>;

export const NO_LIVE_AIR: LiveAir = {
  latest: { temperatureC: null, humidityPct: null, pressureHpa: null },
  held: null,
  recent: [],
};

function inRange(sample: Sample, quantity: keyof SensorAir): Timed | null {
  const value = sample[quantity] ?? Number.NaN;
  return value >= RANGES[quantity].min && value <= RANGES[quantity].max ? { value, atMs: sample.atMs } : null;
}

const cooler = (a: Warmth, b: Warmth) => (a.temperatureC.value < b.temperatureC.value ? a : b);
const halfMinute = ({ temperatureC }: Warmth) => Math.floor(temperatureC.atMs / (MINUTE_MS / 2));

function accept({ latest, recent }: LiveAir, warmth: Warmth): LiveAir {
  const kept = recent.filter((it) => warmth.temperatureC.atMs - it.temperatureC.atMs <= TREND.mostMs);
  const last = kept.at(-1);
  return {
    latest: { ...latest, ...warmth },
    held: null,
    recent:
      last && halfMinute(last) === halfMinute(warmth)
        ? [...kept.slice(0, -1), cooler(last, warmth)]
        : [...kept, warmth],
  };
}

/** The air from which this temperature is a sudden rise, if it is one. */
function beforeRise(recent: Warmth[], { value, atMs }: Timed): Warmth | null {
  const last = recent.at(-1);
  if (!last) return null;
  const ageMs = (it: Warmth) => atMs - it.temperatureC.atMs;
  const starts = SUDDEN_RISES.flatMap(({ overC, withinMs }) => {
    const coolest = recent.filter((it) => it === last || ageMs(it) <= withinMs).reduce(cooler);
    const unheardHours = Math.max(0, ageMs(coolest) - withinMs) / HOUR_MS;
    return value > coolest.temperatureC.value + overC + unheardHours * WARMING_C_PER_HOUR ? coolest : [];
  });
  return starts.length > 0 ? starts.reduce(cooler) : null;
}

function hearWarmth(live: LiveAir, warmth: Warmth): LiveAir {
  const used = live.latest.temperatureC;
  const { value, atMs } = warmth.temperatureC;
  if (!used || atMs - (live.held?.temperatureC ?? used).atMs > COMPARABLE_MS) {
    return accept({ ...live, recent: [] }, warmth);
  }
  // Time alone ends no hold: a sensor that has been in the sun for an hour is steady, and still wrong.
  if (live.held)
    return value <= used.value + COOLED_WITHIN_C ? accept(live, warmth) : { ...live, held: warmth };
  const before = beforeRise(live.recent, warmth.temperatureC);
  if (!before) return accept(live, warmth);
  // The first degrees of the rise were believed as they came, and are taken back.
  const recent = live.recent.slice(0, live.recent.indexOf(before) + 1);
  return { latest: { ...live.latest, ...before }, held: warmth, recent };
}

/** Takes in one sample. */
export function hear(previous: LiveAir, sample: Sample): LiveAir {
  const pressureHpa = inRange(sample, 'pressureHpa') ?? previous.latest.pressureHpa;
  const live = { ...previous, latest: { ...previous.latest, pressureHpa } };
  const temperatureC = inRange(sample, 'temperatureC');
  const humidityPct = inRange(sample, 'humidityPct') ?? (live.held ?? live.latest).humidityPct;
  if (temperatureC) return hearWarmth(live, { temperatureC, humidityPct });
  // A dropped temperature takes its humidity with it.
  if (typeof sample.temperatureC === 'number') return live;
  return live.held
    ? { ...live, held: { ...live.held, humidityPct } }
    : { ...live, latest: { ...live.latest, humidityPct } };
}

/** The user says that the air really is that warm. Later rises count from here. */
export const confirmRise = (live: LiveAir): LiveAir =>
  live.held ? accept({ ...live, recent: [] }, live.held) : live;

export type Trend = { direction: 'warming' | 'cooling' | 'steady'; changeC: number; overMs: number };

/** How the temperature has moved over up to an hour. Null during a hold, and until there are five minutes of it. */
export function trendOf({ latest, held, recent }: LiveAir): Trend | null {
  const [from, to] = [recent[0]?.temperatureC, latest.temperatureC];
  if (held || !from || !to || to.atMs - from.atMs < TREND.leastMs) return null;
  const changeC = to.value - from.value;
  const moving = changeC > 0 ? 'warming' : 'cooling';
  return {
    direction: Math.abs(changeC) < TREND.steadyWithinC ? 'steady' : moving,
    changeC,
    overMs: to.atMs - from.atMs,
  };
}

/** When the usable air was measured: by its temperature, which moves fastest, if the sensor gives one. */
export const measuredAtMs = ({ latest }: LiveAir): number | null =>
  (latest.temperatureC ?? latest.pressureHpa ?? latest.humidityPct)?.atMs ?? null;

/** The air to use, as of its temperature. A quantity that the sensor has stopped giving is missing from it. */
export function usableAir({ latest }: LiveAir) {
  if (!latest.temperatureC) return null;
  const { value, atMs } = latest.temperatureC;
  const current = (figure: Timed | null) => (figure && figure.atMs > atMs - MINUTE_MS ? figure.value : null);
  return {
    at: new Date(atMs).toISOString(),
    temperatureC: value,
    humidityPct: current(latest.humidityPct),
    pressureHpa: current(latest.pressureHpa),
  };
}

/** Goes by the air's own time, so that a silent sensor stores nothing. A clock set back does not stop it. */
export function isReadingDue(live: LiveAir, lastStoredAtMs: number | null): boolean {
  const atMs = measuredAtMs(live);
  if (live.held || atMs === null) return false;
  return lastStoredAtMs === null || Math.abs(atMs - lastStoredAtMs) >= STORE_EVERY_MS;
}
