import { STANDARD_PRESSURE_HPA, seaLevelPressureOf } from '../air/pressure';
import { isPlausible } from '../airDraft/pressureCheck';
import { isKnown, isOfToday, type Place, type Today } from '../here/today';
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

type Barometer = NonNullable<Here['barometer']>;

const weatherBetween = (a: Barometer, b: Barometer) =>
  (Math.abs(Date.parse(b.at) - Date.parse(a.at)) / HOUR_MS) * DRIFT_HPA.perHour;

/** At a place, the barometer is the day's first pressure that fitted it. */
function judgedAt({ altitudeM }: Place, barometer: Barometer | undefined, heard: Barometer) {
  const usual = isUsualAt(altitudeM, heard.pressureHpa);
  // An impossible pressure that the user overruled says nothing against a sensor that has recovered.
  const first = barometer && (!usual || isPossibleAt(altitudeM, barometer.pressureHpa)) ? barometer : null;
  const fits = first
    ? Math.abs(heard.pressureHpa - first.pressureHpa) <= DRIFT_HPA.atOnce + weatherBetween(first, heard)
    : usual;
  return fits ? { barometer: first ?? heard, misfitHpa: null } : { barometer, misfitHpa: heard.pressureHpa };
}

/** With no place, the barometer follows any rise, which is richer, but falls no faster than the weather can. */
function judgedAlone(barometer: Barometer, heard: Barometer, held: boolean) {
  // Time alone ends no hold.
  const fallHpa = barometer.pressureHpa - heard.pressureHpa - (held ? 0 : weatherBetween(barometer, heard));
  if (fallHpa > DRIFT_HPA.atOnce) return { barometer, fallenHpa: heard.pressureHpa };
  return { barometer: fallHpa > 0 ? barometer : heard };
}

/** The pressure that the user is being asked about. */
export const doubtedHpa = ({ fallenHpa, inDoubt }: Here) => fallenHpa ?? inDoubt?.misfitHpa ?? null;

/** The user says that they have moved, or that the pressure is real. Later falls count from it. */
export function believed(here: Here, now: string): Here {
  const pressureHpa = doubtedHpa(here);
  const barometer = pressureHpa === null ? here.barometer : { pressureHpa, at: now };
  return { ...here, barometer, fallenHpa: undefined, inDoubt: undefined };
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
  const known = isKnown(today.place);
  const { barometer, fallenHpa } = isOfToday(here.confirmedAt, now) ? here : NOWHERE;
  if (pressureHpa === null) {
    if (!known) return { ...nowhere, barometer, fallenHpa, inDoubt: here.inDoubt };
    return today.toConfirm ? nowhere : here;
  }
  const heard = { pressureHpa, at: now };
  const place = known ? today.place : placeInDoubt(here, tracks);
  if (!place) return { ...nowhere, ...judgedAlone(barometer ?? heard, heard, fallenHpa !== undefined) };
  const { misfitHpa, ...judged } = judgedAt(place, barometer, heard);
  if (known && !today.toConfirm && misfitHpa === null) return { ...here, ...judged };
  const { trackId, altitudeM } = known ? here : (here.inDoubt ?? here);
  return { ...nowhere, ...judged, inDoubt: { trackId, altitudeM, misfitHpa } };
}
