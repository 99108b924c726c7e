import { densityAltitudeFromDensity, relativeFromDensity } from '../air/density';
import type { MeasuredReading, Origin, Origins, Reading } from '../records/reading';
import { type AirDraft, BLANK, blankAirDraft, type Entry } from './draft';
import { keptOf } from './kept';
import { PRESSURE_KIND_MATTERS_ABOVE_M } from './pressureCheck';

const entryOf = ({ observedAt, caveats }: Reading, value: number, origin: Origin): Entry => ({
  value,
  origin,
  at: observedAt,
  caveats,
});

function measuredDraft(reading: MeasuredReading, trackId: string | null): AirDraft {
  const { altitudeM, dewPointC, origins, keptFrom, pressureKind } = reading;
  const given = (quantity: Exclude<keyof Origins, 'temperatureC'>, value: number) =>
    origins[quantity] === 'assumed' || keptFrom?.[quantity]
      ? BLANK
      : entryOf(reading, value, origins[quantity]);
  const mode = dewPointC === undefined ? 'humidityPct' : 'dewPointC';
  const moisture = given('humidityPct', dewPointC ?? reading.humidityPct);
  const pressureHpa = given('pressureHpa', reading.pressureHpa);
  // Near sea level nobody was asked for the kind, so there is no answer to carry to another altitude.
  const unasked = pressureKind === 'local' && altitudeM <= PRESSURE_KIND_MATTERS_ABOVE_M;
  const typed = origins.pressureHpa === 'typed';
  const blank = blankAirDraft();
  return {
    ...blank,
    mode,
    entries: {
      ...blank.entries,
      temperatureC: entryOf(reading, reading.temperatureC, origins.temperatureC),
      [mode]: moisture,
      pressureHpa,
    },
    pressure: typed
      ? { kind: unasked ? null : pressureKind, named: false, settled: altitudeM }
      : { kind: pressureHpa === BLANK ? null : pressureKind, named: false, settled: true },
    altitude: reading.altitudeEstimated ? null : { value: altitudeM, trackId },
    report: {
      name: reading.stationName,
      distanceKm: reading.stationDistanceKm,
      elevationM: null,
      holdsNearM: altitudeM,
    },
    assumes: moisture === BLANK || pressureHpa === BLANK,
    kept: keptOf(reading, trackId, keptFrom),
  };
}

/** A form that shows a reading as it was entered, to be used at the altitude that its place has now. */
export function shownDraft(reading: Reading, trackId: string | null): AirDraft {
  if (reading.kind === 'measured') return measuredDraft(reading, trackId);
  const { airDensity, enteredAs: mode } = reading;
  const figure = (mode === 'densityAltitudeM' ? densityAltitudeFromDensity : relativeFromDensity)(airDensity);
  const blank = blankAirDraft();
  const entries = { ...blank.entries, [mode]: entryOf(reading, figure, 'typed') };
  return { ...blank, mode, entries, exactDensity: airDensity };
}

/** A form to correct a stored reading in. It resolves to exactly that reading until something is changed. */
export const airDraftFrom = (reading: Reading, trackId: string | null): AirDraft => ({
  ...shownDraft(reading, trackId),
  recorded: { observedAt: reading.observedAt },
});

/** Today's form, showing the current reading. */
export const liveAirDraft = (reading: Reading | null, trackId: string | null): AirDraft => ({
  ...(reading ? shownDraft(reading, trackId) : blankAirDraft()),
  assumes: true,
});
