import type { Location } from '../core/ports/device';

type Coordinates = {
  latitude: number;
  longitude: number;
  altitude: number | null;
  altitudeAccuracy?: number | null;
};

/** The W3C call, which the phone's module copies. */
type Geolocation = {
  getCurrentPosition(
    found: (fix: { coords: Coordinates }) => void,
    failed: (error: { code: number }) => void,
    options: typeof OPTIONS,
  ): void;
};

const PERMISSION_DENIED = 1;

// Only satellites give an altitude, and only they work with no signal.
const OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 5 * 60_000 };

export function currentPosition(geolocation: Geolocation): ReturnType<Location['current']> {
  return new Promise((resolve) =>
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          ok: true,
          position: { lat: coords.latitude, lon: coords.longitude, altitudeM: knownAltitude(coords) },
        }),
      ({ code }) => resolve({ ok: false, reason: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      OPTIONS,
    ),
  );
}

/** For a fix with no altitude, Android reports exactly 0 and iOS a negative accuracy. Neither is sea level. */
function knownAltitude({ altitude, altitudeAccuracy }: Coordinates): number | null {
  return altitude === 0 || (altitudeAccuracy ?? 0) < 0 ? null : altitude;
}
