import { densityFromDensityAltitude, densityFromRelative } from '../../air/density';
import { humidityFromDewPoint } from '../../air/humidity';
import { STANDARD_PRESSURE_HPA } from '../../air/pressure';
import { doubtPressure, isPlausible, PRESSURE_KIND_MATTERS_ABOVE_M } from '../../airDraft/pressureCheck';
import type { Origins, Reading } from '../../records/reading';
import { pressureKindOf } from '../cells/meanings';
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

type Place = { name: string; altitudeM?: number | null };

export const hasAir = (row: RowReader) =>
  row.peek('temperatureC') !== '' || METER_READINGS.some(({ field }) => row.peek(field));

function readAltitude(row: RowReader, track: Place): number | undefined {
  if (row.peek('altitudeM')) return row.number('altitudeM');
  if (track.altitudeM == null) return row.askAltitude(track.name);
  row.fills.push({ from: 'track', value: track.name });
  return track.altitudeM;
}

function readPressure(row: RowReader, track: Place) {
  const altitudeM = readAltitude(row, track);
  const cell = row.peek('pressureHpa');
  const pressureHpa = row.filled('pressureHpa', STANDARD_PRESSURE_HPA, 'seaLevelPressureHpa');
  const stated = row.word('pressureKind', pressureKindOf) ?? row.column('pressureHpa')?.pressureKind;
  if (altitudeM === undefined) return undefined;
  if (!cell) return { pressureHpa, pressureKind: 'seaLevel', altitudeM } as const;
  const pressureKind =
    stated ??
    (altitudeM > PRESSURE_KIND_MATTERS_ABOVE_M
      ? row.ask('pressureKind', track.name, { example: cell })
      : 'local');
  if (!pressureKind || !row.shows('pressureHpa', pressureHpa)) return undefined;
  const reading = { pressureHpa, pressureKind, altitudeM };
  // The user has stood by an exported pressure already.
  if (row.exact('pressureHpa') && row.exact('altitudeM') !== undefined) return reading;
  const doubt = doubtPressure(reading);
  if (Number.parseFloat(cell) < TYRE_FIGURES_BELOW && !isPlausible(reading)) {
    row.problems.push({ code: 'tyrePressure', cell });
  } else if (doubt)
    row.problems.push({ code: doubt.likelyKind ? 'otherPressureKind' : 'impossiblePressure', cell });
  return reading;
}

/** The row's air: temperature and pressure where it has both, else what a pit meter showed. */
export function readWeather(row: RowReader, track: Place, at: string | null): Reading | undefined {
  const meter =
    row.peek('temperatureC') && row.peek('pressureHpa')
      ? undefined
      : METER_READINGS.find(({ field }) => row.peek(field));
  // Air that was stale, distant or made up is still so when another cell of its row has been edited.
  const kept = row.exact(meter?.field ?? 'temperatureC') === undefined ? undefined : row.exported;
  const keptTime = kept?.observedMs ? new Date(kept.observedMs).toISOString() : null;
  const observedAt = kept ? keptTime : at;
  const marks = { stationName: null, stationDistanceKm: null, observedAt, caveats: [], ...kept?.air };
  if (meter) {
    const shown = row.number(meter.field);
    const enteredAs = meter.field === 'densityAltitudeM' ? meter.field : 'relativeAirDensityPct';
    if (shown === undefined) return undefined;
    return { kind: 'density', airDensity: meter.toDensity(shown), enteredAs, ...marks };
  }
  // It follows from the rest.
  row.take('airDensity');
  const temperatureC = row.required('temperatureC');
  const dewPointC = row.peek('humidityPct') ? undefined : row.number('dewPointC');
  const humidityPct =
    dewPointC === undefined || temperatureC === undefined
      ? row.filled('humidityPct', USUAL_HUMIDITY_PCT)
      : Math.min(100, humidityFromDewPoint(temperatureC, dewPointC));
  const pressure = readPressure(row, track);
  if (temperatureC === undefined || !pressure) return undefined;
  if ((dewPointC ?? temperatureC) > temperatureC)
    row.problems.push({ code: 'dewPointAboveAir', cell: row.peek('dewPointC') });

  function originOf(field: keyof Origins) {
    if (row.exact(field) !== undefined) return row.exported?.air.origins?.[field] ?? 'typed';
    return row.peek(field) || (field === 'humidityPct' && dewPointC !== undefined) ? 'typed' : 'assumed';
  }
  const origins = {
    temperatureC: originOf('temperatureC'),
    humidityPct: originOf('humidityPct'),
    pressureHpa: originOf('pressureHpa'),
  };
  // An export's mark on one value goes when that value is edited.
  marks.dewPointC = row.exact('humidityPct') === undefined ? dewPointC : marks.dewPointC;
  marks.altitudeEstimated =
    row.exact('altitudeM') === undefined ? undefined : row.exported?.air.altitudeEstimated;
  return Object.assign(marks, pressure, { kind: 'measured', temperatureC, humidityPct, origins } as const);
}
