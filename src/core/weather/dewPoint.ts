import { humidityFromDewPoint } from '../air/humidity';

/** Rounding and sensor error put a dew point this far above the temperature in fog. More is a fault. */
const SATURATION_SLACK_C = 1;

/** Humidity from a measured dew point. Null when either figure is missing or the two cannot both be true. */
export function reportedHumidity(temperatureC: number | null, dewPointC: number | null): number | null {
  if (temperatureC === null || dewPointC === null) return null;
  if (dewPointC - temperatureC > SATURATION_SLACK_C + 1e-9) return null;
  return Math.min(100, humidityFromDewPoint(temperatureC, dewPointC));
}
