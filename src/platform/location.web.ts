import type { Location } from '../core/ports/device';
import { currentPosition } from './currentPosition';

// Browsers pass on the system's altitude as it is.
const datum = navigator.userAgent.includes('Android') ? 'ellipsoid' : 'sea';

export const location: Location = {
  current: () => currentPosition((...request) => navigator.geolocation.getCurrentPosition(...request), datum),
  openSettings: null,
};
