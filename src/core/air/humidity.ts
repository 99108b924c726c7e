/** Tetens' formula over liquid water: within 0.2% of IAPWS-95 from 0 to 50 °C, and 1% down to −20 °C. */
const TETENS = { hpa: 6.1078, a: 7.5, b: 237.3 };

export function saturationVapourPressureHpa(temperatureC: number): number {
  return TETENS.hpa * 10 ** ((TETENS.a * temperatureC) / (temperatureC + TETENS.b));
}

export function vapourPressureHpa(temperatureC: number, humidityPct: number): number {
  return (humidityPct / 100) * saturationVapourPressureHpa(temperatureC);
}

/** Null for perfectly dry air, which has no dew point. */
export function dewPointFromHumidity(temperatureC: number, humidityPct: number): number | null {
  if (humidityPct <= 0) return null;
  const exponent = Math.log10(vapourPressureHpa(temperatureC, humidityPct) / TETENS.hpa);
  return (TETENS.b * exponent) / (TETENS.a - exponent);
}

/** Over 100 when the dew point is above the temperature, which callers treat as a bad reading. */
export function humidityFromDewPoint(temperatureC: number, dewPointC: number): number {
  return 100 * (saturationVapourPressureHpa(dewPointC) / saturationVapourPressureHpa(temperatureC));
}
