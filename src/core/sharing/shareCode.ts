import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { seaLevelPressureOf } from '../air/pressure';
import { fingerprint } from '../fingerprint';
import { groovesOf } from '../mixture/needle';
import type { Model } from '../model';
import { NameSchema, ranged } from '../records/ranges';
import { TuneSchema } from '../records/tune';
import { inRange } from '../units/quantities';

/** All that a share holds. There is no place in it for a note, an origin or the reference flag. */
const SharedSetupSchema = v.object({
  name: NameSchema,
  ...TuneSchema.entries,
  trackName: NameSchema,
  lapTimeS: v.nullable(ranged('lapTimeS')),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
});
export type SharedSetup = v.InferOutput<typeof SharedSetupSchema>;

const VERSION = 1;

// The order of values in version 1. Codes that are out there rely on it, so a change needs a new version.
const SETUP_ORDER = [
  'name',
  'presetId',
  'evo',
  'restrictor',
  'fuelDensity',
  'oilPercent',
  'mainJet',
  'idleJet',
  'needle',
  'clip',
  'atomizer',
  'airScrewTurns',
  'floatWeight',
  'trackName',
  'lapTimeS',
  'maxSpeedKmh',
] as const;
const WEATHER_ORDER = [
  'kind',
  'source',
  'stationName',
  'stationDistanceKm',
  'observedAt',
  'caveats',
  'airDensity',
  'temperatureC',
  'humidityPct',
  'pressureHpa',
  'pressureKind',
  'altitudeM',
] as const;

const valuesOf = (order: readonly string[], record: Record<string, unknown>) =>
  order.map((key) => record[key]);
const recordOf = (order: readonly string[], values: unknown[]) =>
  Object.fromEntries(order.map((key, index) => [key, values[index]]));

const PayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.unknown()),
  v.transform((values): unknown => ({
    ...recordOf(SETUP_ORDER, values),
    weather: recordOf(WEATHER_ORDER, values.slice(SETUP_ORDER.length)),
  })),
  SharedSetupSchema,
);

const CHECK_DIGITS = 8;
const checkOf = (body: string) => fingerprint(body).slice(0, CHECK_DIGITS).toUpperCase();

/** Capitals and digits only, which chat apps leave alone. Base32 has no 0, so 0 parts it. */
export function writeShareCode(setup: SharedSetup): string {
  // To the metre, the distance from a station would tell where the sender stood.
  const { stationDistanceKm: km } = setup.weather;
  const weather = { ...setup.weather, stationDistanceKm: km && Math.round(km) };
  const values = [...valuesOf(SETUP_ORDER, setup), ...valuesOf(WEATHER_ORDER, weather)];
  const body = toBase32(utf8fromString(JSON.stringify(values)));
  return `CARB${VERSION}X${body}0${checkOf(body)}`;
}

const SHARE_TEXT_LIMIT = 100_000;

type ShareRefusal = 'noCode' | 'damaged' | 'newer' | 'several' | 'tooLong';
type ShareReading = { ok: true; setup: SharedSetup; code: string } | { ok: false; reason: ShareRefusal };

/** What the schema cannot say, and the app's own forms would refuse. */
function isPossible(setup: SharedSetup, model: Model): boolean {
  const { evo, restrictors } = model.presets[setup.presetId];
  return (
    (evo !== null || !setup.evo) &&
    (setup.restrictor ? restrictors.includes(setup.restrictor) : restrictors.length === 0) &&
    setup.clip <= groovesOf(setup.needle, model) &&
    (setup.weather.kind === 'density' || inRange('seaLevelPressureHpa', seaLevelPressureOf(setup.weather)))
  );
}

function decode(body: string): SharedSetup | undefined {
  try {
    return v.parse(PayloadSchema, utf8toString(fromBase32(body)));
  } catch {
    return undefined;
  }
}

/** Finds the code in a link or a pasted message, whatever stands around it and however it was wrapped or quoted. */
export function readShare(text: string, model: Model): ShareReading {
  if (text.length > SHARE_TEXT_LIMIT) return { ok: false, reason: 'tooLong' };
  const joined = text.replace(/[\s>\u00ad\u200b-\u200f]/g, '').toUpperCase();
  const found = [...joined.matchAll(/CARB([1-9])X(?:([A-Z2-7]{40,})0([0-9A-F]{8})|[A-Z2-7]{8})/g)];
  const intact = new Map<string, string>();
  for (const [code, version, body, check] of found) {
    if (Number(version) === VERSION && body && checkOf(body) === check) intact.set(code, body);
  }
  if (intact.size > 1) return { ok: false, reason: 'several' };
  for (const [code, body] of intact) {
    const setup = decode(body);
    if (setup && isPossible(setup, model)) return { ok: true, setup, code };
  }
  if (found.length === 0) return { ok: false, reason: 'noCode' };
  return { ok: false, reason: found.some(([, version]) => Number(version) > VERSION) ? 'newer' : 'damaged' };
}
