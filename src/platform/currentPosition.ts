import type { Location } from '../core/ports/device';

type Coordinates = {
  latitude: number;
  longitude: number;
  altitude: number | null;
  altitudeAccuracy?: number | null;
};

/** The W3C call, which the phone's module copies. */
type GetPosition = (
  found: (fix: { coords: Coordinates }) => void,
  failed: (error: { code: number }) => void,
  options: typeof PRECISE,
) => void;

/** What the system measures altitude from. In Europe the sea lies about 45 m above the ellipsoid. */
type Datum = 'sea' | 'ellipsoid';

const PERMISSION_DENIED = 1;

// Only satellites give an altitude, and only they work with no signal.
const PRECISE = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 5 * 60_000 };

// Indoors, or where the user allows only an approximate position, this still finds the nearest station.
const ROUGH = { ...PRECISE, enableHighAccuracy: false, timeout: 10_000 };

export async function currentPosition(
  getPosition: GetPosition,
  datum: Datum,
): ReturnType<Location['current']> {
  const ask = (options: typeof PRECISE) =>
    new Promise<{ coords: Coordinates } | { code: number }>((settle) => getPosition(settle, settle, options));

  let reply = await ask(PRECISE);
  if ('code' in reply && reply.code !== PERMISSION_DENIED) reply = await ask(ROUGH);
  if ('code' in reply)
    return { ok: false, reason: reply.code === PERMISSION_DENIED ? 'denied' : 'unavailable' };

  const { latitude: lat, longitude: lon } = reply.coords;
  return { ok: true, position: { lat, lon, altitudeM: await aboveSea(reply.coords, datum) } };
}

async function aboveSea({ latitude, longitude, altitude, altitudeAccuracy }: Coordinates, datum: Datum) {
  // For a fix with no altitude, Android reports exactly 0 and iOS a negative accuracy. Neither is sea level.
  if (!altitude || (altitudeAccuracy ?? 0) < 0) return null;
  if (datum === 'sea') return altitude;
  return import('./geoid/seaLevel').then(
    ({ seaLevelM }) => altitude - seaLevelM(latitude, longitude),
    () => null,
  );
}
