import type { Location } from '../core/ports/device';
import { currentPosition } from './currentPosition';

export const location: Location = {
  current: () => currentPosition(navigator.geolocation),
  openSettings: null,
};
