import * as v from 'valibot';
import { FiniteSchema, InstantSchema, NameSchema, ranged } from './ranges';

/** `local` is what a barometer at the track shows; `seaLevel` is what a forecast or a METAR gives. */
export const PRESSURE_KINDS = ['local', 'seaLevel'] as const;
export type PressureKind = (typeof PRESSURE_KINDS)[number];

const AirFiguresSchema = v.object({
  temperatureC: ranged('temperatureC'),
  humidityPct: ranged('humidityPct'),
  pressureHpa: ranged('pressureHpa'),
  pressureKind: v.picklist(PRESSURE_KINDS),
  altitudeM: ranged('altitudeM'),
});
export type AirFigures = v.InferOutput<typeof AirFiguresSchema>;

export const ORIGINS = ['typed', 'meter', 'station', 'assumed'] as const;
export type Origin = (typeof ORIGINS)[number];
const OriginSchema = v.picklist(ORIGINS);

const OriginsSchema = v.object({
  temperatureC: OriginSchema,
  humidityPct: OriginSchema,
  pressureHpa: OriginSchema,
});
export type Origins = v.InferOutput<typeof OriginsSchema>;

export const allFrom = (origin: Origin): Origins => ({
  temperatureC: origin,
  humidityPct: origin,
  pressureHpa: origin,
});

const provenance = {
  stationName: v.nullable(NameSchema),
  /** Null for a pasted METAR, which does not say where its station is. */
  stationDistanceKm: v.nullable(v.pipe(FiniteSchema, v.minValue(0))),
  /** When the air was measured: a report's time, or when the numbers were typed. A correction keeps it. */
  observedAt: v.nullable(InstantSchema),
  /** What was wrong with the reading when the user accepted it. Whatever uses it stays marked. */
  caveats: v.array(v.picklist(['stale', 'sample', 'distant'])),
};
export const ProvenanceSchema = v.object(provenance);
export type Provenance = v.InferOutput<typeof ProvenanceSchema>;

/** The air at one place and time, as it was entered. */
export const ReadingSchema = v.variant('kind', [
  v.object({
    kind: v.literal('measured'),
    ...AirFiguresSchema.entries,
    /** Set where the moisture was entered as a dew point. */
    dewPointC: v.optional(ranged('dewPointC')),
    origins: OriginsSchema,
    /** Set where nobody gave the altitude, and a meter's pressure stands in for it. */
    altitudeEstimated: v.optional(v.literal(true)),
    /** When a quantity that was kept from an earlier reading was itself measured. */
    keptFrom: v.optional(
      v.object({ humidityPct: v.optional(InstantSchema), pressureHpa: v.optional(InstantSchema) }),
    ),
    ...provenance,
  }),
  /** A pit meter's relative air density or density altitude, with nothing else known. */
  v.object({
    kind: v.literal('density'),
    airDensity: ranged('airDensity'),
    enteredAs: v.picklist(['relativeAirDensityPct', 'densityAltitudeM']),
    ...provenance,
  }),
]);
export type Reading = v.InferOutput<typeof ReadingSchema>;
export type MeasuredReading = Extract<Reading, { kind: 'measured' }>;

export const isSample = ({ caveats }: Reading) => caveats.includes('sample');

/** Whether this was the air at the time: neither made up nor already old. */
export const isRealAir = (reading: Reading) => !isSample(reading) && !reading.caveats.includes('stale');

export const isPartlyAssumed = (reading: Reading) =>
  reading.kind === 'measured' && Object.values(reading.origins).includes('assumed');

/** The altitude that a track may take from its air. An estimate would spoil every sea-level pressure typed there. */
export const givenAltitude = (reading: Reading | null) =>
  reading?.kind === 'measured' && !reading.altitudeEstimated ? reading.altitudeM : null;
