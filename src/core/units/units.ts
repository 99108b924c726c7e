/** A unit, with its conversion to and from the storage unit of the quantities that use it. */
export type Unit = {
  /** The same in every language. Empty for a bare number. */
  symbol: string;
  toMetric(value: number): number;
  fromMetric(value: number): number;
};

const scaled = (symbol: string, factor = 1): Unit => ({
  symbol,
  toMetric: (value) => value * factor,
  fromMetric: (value) => value / factor,
});

/** Factors are those of NIST Special Publication 811, appendix B. */
export const UNITS = {
  none: scaled(''),
  percent: scaled('%'),
  celsius: scaled('°C'),
  fahrenheit: {
    symbol: '°F',
    toMetric: (value) => (value - 32) / 1.8,
    fromMetric: (value) => value * 1.8 + 32,
  },
  hPa: scaled('hPa'),
  inHg: scaled('inHg', 33.8639),
  mmHg: scaled('mmHg', 1.333224),
  kPa: scaled('kPa', 10),
  pascal: scaled('Pa', 0.01),
  bar: scaled('bar', 1000),
  psi: scaled('psi', 68.94757),
  metre: scaled('m'),
  foot: scaled('ft', 0.3048),
  /** A lap's length, which is stored in metres. */
  lapKm: scaled('km', 1000),
  lapMile: scaled('mi', 1609.344),
  km: scaled('km'),
  mile: scaled('mi', 1.609344),
  kmh: scaled('km/h'),
  mph: scaled('mph', 1.609344),
  kgPerM3: scaled('kg/m³'),
  lbPerFt3: scaled('lb/ft³', 16.01846),
  gPerMl: scaled('g/ml'),
  gPerL: scaled('g/l', 0.001),
  lbPerGal: scaled('lb/gal', 0.1198264),
  gram: scaled('g'),
  litre: scaled('L'),
  gallon: scaled('US gal', 3.785412),
  millilitre: scaled('ml'),
  fluidOunce: scaled('US fl oz', 29.57353),
  second: scaled('s'),
  rpm: scaled('rpm'),
  /** Parts of petrol to one of oil, as in 50:1. */
  ratio: { symbol: ':1', toMetric: (value) => 100 / value, fromMetric: (value) => 100 / value },
  /** A share of one where a percentage belongs. */
  fraction: scaled('× 100%', 100),
} satisfies Record<string, Unit>;

export type UnitId = keyof typeof UNITS;
