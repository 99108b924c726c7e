import type { Place } from '../../core/here/today';
import type { Format } from '../../i18n/format';

/** "Lonato, 120 m". Empty for a place that is not known. */
export const placeText = ({ track, altitudeM }: Place, format: Format) =>
  [track?.name, altitudeM !== null && format.quantity('altitudeM', altitudeM)].filter(Boolean).join(', ');
