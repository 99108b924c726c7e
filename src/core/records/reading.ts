import * as v from 'valibot';
import { FiniteSchema, InstantSchema, NameSchema, ranged } from './ranges';

/** `local` is what a barometer at the track shows; `seaLevel` is what a forecast or a METAR gives. */
export const PRESSURE_KINDS = ['local', 'seaLevel'] as const;
export type PressureKind = (typeof PRESSURE_KINDS)[number];

const AirReadingSchema = v.object({
  temperatureC: ranged('temperatureC'),
  humidityPct: ranged('humidityPct'),
  pressureHpa: ranged('pressureHpa'),
  pressureKind: v.picklist(PRESSURE_KINDS),
  altitudeM: ranged('altitudeM'),
});
export type AirFigures = v.InferOutput<typeof AirReadingSchema>;

const provenance = {
  source: v.picklist(['manual', 'station', 'metar']),
  stationName: v.nullable(NameSchema),
  stationDistanceKm: v.nullable(v.pipe(FiniteSchema, v.minValue(0))),
  /** When the air was measured: a report's time, or when the numbers were typed. */
  observedAt: v.nullable(InstantSchema),
  /** What was wrong with the reading when the user accepted it. Whatever uses it stays marked. */
  caveats: v.array(v.picklist(['stale', 'sample', 'distant'])),
};

export const ProvenanceSchema = v.object(provenance);
export type Provenance = v.InferOutput<typeof ProvenanceSchema>;

export const ReadingSchema = v.variant('kind', [
  v.object({ kind: v.literal('measured'), ...AirReadingSchema.entries, ...provenance }),
  /** A pit meter's relative air density or density altitude, with nothing else known. */
  v.object({ kind: v.literal('density'), airDensity: ranged('airDensity'), ...provenance }),
]);
export type Reading = v.InferOutput<typeof ReadingSchema>;

export const isSample = ({ caveats }: Reading) => caveats.includes('sample');
