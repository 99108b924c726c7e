import { densityFromDensityAltitude, densityFromRelative } from '../air/density';
import { humidityFromDewPoint } from '../air/humidity';
import { STANDARD_PRESSURE_HPA } from '../air/pressure';
import { doubtPressure, isPlausible, PRESSURE_KIND_MATTERS_ABOVE_M } from '../airDraft/pressureCheck';
import { allFrom, PRESSURE_KINDS, type Reading } from '../records/reading';
import { pressureKindOf } from './meanings';
import type { RowReader } from './rowReader';

/** Halfway, so that it is never far out. */
const USUAL_HUMIDITY_PCT = 50;

/** In bar or psi, a kart's tyres hold about as much as the air around them, under the same heading. */
const TYRE_FIGURES_BELOW = 16;

const METER_READINGS = [
  { field: 'airDensity', toDensity: (density: number) => density },
  { field: 'relativeAirDensityPct', toDensity: densityFromRelative },
  { field: 'densityAltitudeM', toDensity: densityFromDensityAltitude },
] as const;

type Place = { name: string; altitudeM: number | null };

function readHumidity(row: RowReader, temperatureC: number | undefined): number | undefined {
  if (row.peek('humidityPct')) return row.number('humidityPct');
  if (!row.peek('dewPointC')) return row.fill('humidityPct', USUAL_HUMIDITY_PCT);
  const dewPointC = row.number('dewPointC');
  if (dewPointC === undefined || temperatureC === undefined) return undefined;
  if (dewPointC > temperatureC) row.problems.push({ code: 'dewPointAboveAir', cell: row.peek('dewPointC') });
  return Math.min(100, humidityFromDewPoint(temperatureC, dewPointC));
}

function readAltitude(row: RowReader, track: Place): number | undefined {
  if (row.peek('altitudeM')) return row.number('altitudeM');
  if (track.altitudeM === null) return row.askAltitude(track.name);
  row.fills.push({ from: 'track', value: track.name });
  return track.altitudeM;
}

function readPressure(row: RowReader, track: Place) {
  const altitudeM = readAltitude(row, track);
  if (!row.column('pressureHpa')) {
    const pressureHpa = row.fill('seaLevelPressureHpa', STANDARD_PRESSURE_HPA);
    return altitudeM === undefined
      ? undefined
      : ({ pressureHpa, pressureKind: 'seaLevel', altitudeM } as const);
  }
  const pressureHpa = row.required('pressureHpa');
  const inCell = pressureKindOf(row.peek('pressureKind'));
  if (inCell) row.take('pressureKind');
  if (altitudeM === undefined) return undefined;
  const pressureKind =
    inCell ??
    row.column('pressureHpa')?.pressureKind ??
    (altitudeM > PRESSURE_KIND_MATTERS_ABOVE_M
      ? row.ask({
          kind: 'pressureKind',
          subject: track.name,
          example: row.peek('pressureHpa'),
          options: PRESSURE_KINDS,
        })
      : 'local');
  if (pressureHpa === undefined || !pressureKind) return undefined;
  const reading = { pressureHpa, pressureKind, altitudeM };
  const doubt = doubtPressure(reading);
  const cell = row.peek('pressureHpa');
  if (!isPlausible(reading) && Number.parseFloat(cell) < TYRE_FIGURES_BELOW) {
    row.problems.push({ code: 'tyrePressure', cell });
  } else if (doubt) {
    row.problems.push({ code: doubt.likelyKind ? 'otherPressureKind' : 'impossiblePressure', cell });
  }
  return reading;
}

/** The row's air: temperature and pressure where it has both, else what a pit meter showed. */
export function readWeather(row: RowReader, track: Place, observedAt: string | null): Reading | undefined {
  const provenance = { stationName: null, stationDistanceKm: null, observedAt } as const;
  const meter = METER_READINGS.find(({ field }) => row.peek(field));
  if (meter && !(row.peek('temperatureC') && row.peek('pressureHpa'))) {
    const shown = row.number(meter.field);
    if (shown === undefined) return undefined;
    return {
      kind: 'density',
      airDensity: meter.toDensity(shown),
      enteredAs: 'relativeAirDensityPct',
      ...provenance,
      caveats: [],
    };
  }
  const temperatureC = row.required('temperatureC');
  const humidityPct = readHumidity(row, temperatureC);
  const pressure = readPressure(row, track);
  if (temperatureC === undefined || humidityPct === undefined || !pressure) return undefined;
  return {
    kind: 'measured',
    temperatureC,
    humidityPct,
    ...pressure,
    origins: allFrom('typed'),
    ...provenance,
    caveats: [],
  };
}
