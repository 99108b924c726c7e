import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { seaLevelPressureOf } from '../air/pressure';
import { fingerprint } from '../fingerprint';
import { upgradeTune } from '../format1/records';
import { Tune1 } from '../format1/schemas';
import { groovesOf } from '../mixture/needle';
import type { Model } from '../model';
import { NameSchema, ranged } from '../records/ranges';
import { TuneSchema } from '../records/tune';
import { inRange } from '../units/quantities';

/** All that a share holds. There is no place in it for a note, a proof or the sender's name for a fuel. */
const SharedSetupSchema = v.object({
  name: NameSchema,
  ...TuneSchema.entries,
  trackName: NameSchema,
  lapTimeS: v.nullable(ranged('lapTimeS')),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
});
export type SharedSetup = v.InferOutput<typeof SharedSetupSchema>;

const VERSION = 2;

/** A code is a list of values, the setup's and then its air's. Codes that are out there rely on each version's order. */
const layoutOf = (setup: string, weather: string) => ({
  setup: setup.split(' '),
  weather: weather.split(' '),
});
const PARTS = 'fuelDensity oilPercent mainJet idleJet needle clip atomizer airScrewTurns floatWeight';
const SETUP = `evo restrictor ${PARTS} trackName lapTimeS maxSpeedKmh`;
const FIGURES = 'airDensity temperatureC humidityPct pressureHpa pressureKind altitudeM';
const AIR = `stationName stationDistanceKm observedAt caveats ${FIGURES}`;
const LAYOUT_1 = layoutOf(`name engineId ${SETUP}`, `kind source ${AIR}`);
const LAYOUT = layoutOf(
  `name presetId ${SETUP} ethanolPercent`,
  `kind origins ${AIR} dewPointC enteredAs keptFrom`,
);
const ORIGINS_ORDER = ['temperatureC', 'humidityPct', 'pressureHpa'];

const valuesOf = (order: readonly string[], record: Record<string, unknown>) =>
  order.map((key) => record[key]);
const recordOf = (order: readonly string[], values: unknown[]) =>
  Object.fromEntries(order.map((key, index) => [key, values[index]]));

const ListSchema = v.array(v.unknown());

const unpack = ({ setup, weather }: typeof LAYOUT, values: unknown[]) => ({
  ...recordOf(setup, values),
  weather: recordOf(weather, values.slice(setup.length)),
});

function setupIn(version: number, values: unknown[]): object {
  if (version === 1) {
    const setup = unpack(LAYOUT_1, values);
    return { ...setup, ...upgradeTune(v.parse(Tune1, setup)) };
  }
  const { weather, ...setup } = unpack(LAYOUT, values);
  // JSON writes a missing value in a list as null.
  for (const key of ['dewPointC', 'keptFrom']) if (weather[key] === null) delete weather[key];
  const origins = recordOf(ORIGINS_ORDER, v.parse(ListSchema, weather.origins ?? []));
  return { ...setup, weather: { ...weather, origins } };
}

const CHECK_DIGITS = 8;
const checkOf = (body: string) => fingerprint(body).slice(0, CHECK_DIGITS).toUpperCase();

/** Capitals and digits only, which chat apps leave alone. Base32 has no 0, so 0 parts it. */
export function writeShareCode(setup: SharedSetup): string {
  // To the metre, the distance from a station would tell where the sender stood.
  const { stationDistanceKm: km } = setup.weather;
  const origins = setup.weather.kind === 'measured' ? valuesOf(ORIGINS_ORDER, setup.weather.origins) : null;
  const weather = { ...setup.weather, origins, stationDistanceKm: km && Math.round(km) };
  const values = [...valuesOf(LAYOUT.setup, setup), ...valuesOf(LAYOUT.weather, weather)];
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

type Payload = { version: number; body: string };

function decode({ version, body }: Payload): SharedSetup | undefined {
  try {
    const values = v.parse(ListSchema, JSON.parse(utf8toString(fromBase32(body))));
    return v.parse(SharedSetupSchema, { ...setupIn(version, values), fuelId: null });
  } catch {
    return undefined;
  }
}

/** Finds the code in a link or a pasted message, whatever stands around it and however it was wrapped or quoted. */
export function readShare(text: string, model: Model): ShareReading {
  if (text.length > SHARE_TEXT_LIMIT) return { ok: false, reason: 'tooLong' };
  const joined = text.replace(/[\s>\u00ad\u200b-\u200f]/g, '').toUpperCase();
  const found = [...joined.matchAll(/CARB([1-9])X(?:([A-Z2-7]{40,})0([0-9A-F]{8})|[A-Z2-7]{8})/g)];
  const intact = new Map<string, Payload>();
  for (const [code, version, body, check] of found) {
    if (Number(version) <= VERSION && body && checkOf(body) === check)
      intact.set(code, { version: Number(version), body });
  }
  if (intact.size > 1) return { ok: false, reason: 'several' };
  for (const [code, payload] of intact) {
    const setup = decode(payload);
    if (setup && isPossible(setup, model)) return { ok: true, setup, code };
  }
  if (found.length === 0) return { ok: false, reason: 'noCode' };
  return { ok: false, reason: found.some(([, version]) => Number(version) > VERSION) ? 'newer' : 'damaged' };
}
