import { STANDARD_PRESSURE_HPA, seaLevelPressureOf } from '../air/pressure';
import { isPlausible } from '../airDraft/pressureCheck';
import { isKnown, type Place, type Today } from '../here/today';
import { type Here, NOWHERE } from '../records/here';
import type { Track } from '../records/track';
import { HOUR_MS } from '../time';

/** Short of a storm. It is about 230 m of altitude either way. */
const USUAL_SEA_LEVEL_HPA = { min: 985, max: 1040 };
/** What a walk up the grandstand, and then the weather, can do to a barometer that stays at one track. */
const DRIFT_HPA = { atOnce: 4, perHour: 2 };

const local = (pressureHpa: number, altitudeM: number) =>
  ({ pressureHpa, pressureKind: 'local', altitudeM }) as const;

export function isUsualAt(altitudeM: number | null, pressureHpa: number | null): boolean {
  if (altitudeM === null || pressureHpa === null) return true;
  const seaLevelHpa = seaLevelPressureOf(local(pressureHpa, altitudeM));
  return seaLevelHpa >= USUAL_SEA_LEVEL_HPA.min && seaLevelHpa <= USUAL_SEA_LEVEL_HPA.max;
}

export const isPossibleAt = (altitudeM: number | null, pressureHpa: number | null) =>
  altitudeM === null || pressureHpa === null || isPlausible(local(pressureHpa, altitudeM));

/** An impossible pressure gives way to the altitude only where that makes the air denser, and so the jet richer. */
export const mayStandBy = ({ altitudeM }: Place, pressureHpa: number) =>
  altitudeM === null ||
  isPossibleAt(altitudeM, pressureHpa) ||
  seaLevelPressureOf(local(pressureHpa, altitudeM)) < STANDARD_PRESSURE_HPA;

function fits({ barometer }: Here, { place, toConfirm }: Today, pressureHpa: number, now: string): boolean {
  if (!barometer || toConfirm) return isUsualAt(place.altitudeM, pressureHpa);
  const hours = Math.abs(Date.parse(now) - Date.parse(barometer.at)) / HOUR_MS;
  return Math.abs(pressureHpa - barometer.pressureHpa) <= DRIFT_HPA.atOnce + hours * DRIFT_HPA.perHour;
}

/** The place that the user is being asked about. Null once its track is deleted. */
export function placeInDoubt({ inDoubt }: Pick<Here, 'inDoubt'>, tracks: readonly Track[]): Place | null {
  if (!inDoubt) return null;
  const track = tracks.find(({ id }) => id === inDoubt.trackId) ?? null;
  const place = { track, altitudeM: (track ?? inDoubt).altitudeM };
  return isKnown(place) ? place : null;
}

/**
 * Where a sensor's air belongs. A pressure can show that the user has left a track, but never that they are at it,
 * so on a new day or after a misfit the air has no place until they say.
 */
export function placed(
  here: Here,
  today: Today,
  pressureHpa: number | null,
  tracks: readonly Track[],
  now: string,
): Here {
  const nowhere = { ...NOWHERE, confirmedAt: now, wetSince: today.wet ? here.wetSince : null };
  if (!isKnown(today.place)) {
    const { inDoubt } = here;
    const usual = isUsualAt(placeInDoubt(here, tracks)?.altitudeM ?? null, pressureHpa);
    return { ...nowhere, inDoubt: inDoubt && !usual ? { ...inDoubt, misfitHpa: pressureHpa } : inDoubt };
  }
  if (pressureHpa === null) return today.toConfirm ? nowhere : here;
  const misfitHpa = fits(here, today, pressureHpa, now) ? null : pressureHpa;
  if (today.toConfirm || misfitHpa !== null)
    return { ...nowhere, inDoubt: { trackId: here.trackId, altitudeM: here.altitudeM, misfitHpa } };
  return { ...here, barometer: here.barometer ?? { pressureHpa, at: now } };
}
