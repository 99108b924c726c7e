import type { Quantity } from '../units/quantities';
import type { UnitId } from '../units/units';

const TEMPERATURE: UnitId[] = ['celsius', 'fahrenheit'];
const PRESSURE: UnitId[] = ['hPa', 'inHg', 'mmHg', 'kPa', 'pascal', 'bar', 'psi'];
const HEIGHT: UnitId[] = ['metre', 'foot'];

/** The units in which people type each quantity, likeliest first. */
export const TYPED_UNITS: Partial<Record<Quantity, readonly UnitId[]>> = {
  temperatureC: TEMPERATURE,
  dewPointC: TEMPERATURE,
  exhaustTempC: TEMPERATURE,
  waterTempC: TEMPERATURE,
  pressureHpa: PRESSURE,
  seaLevelPressureHpa: PRESSURE,
  altitudeM: HEIGHT,
  densityAltitudeM: HEIGHT,
  lengthM: [...HEIGHT, 'lapKm', 'lapMile'],
  airDensity: ['kgPerM3', 'lbPerFt3'],
  relativeAirDensityPct: ['percent', 'fraction'],
  humidityPct: ['percent', 'fraction'],
  fuelDensity: ['gPerMl', 'gPerL', 'lbPerGal'],
  oilPercent: ['percent', 'ratio', 'fraction'],
  maxSpeedKmh: ['kmh', 'mph'],
  petrolL: ['litre', 'gallon'],
};

/** How a unit is written after a number: lower case, without spaces or a degree sign. */
export const SPELLINGS: Partial<Record<UnitId, readonly string[]>> = {
  percent: ['%', '%rh'],
  celsius: ['c', '℃', 'degc', 'celsius'],
  fahrenheit: ['f', '℉', 'degf', 'fahrenheit'],
  hPa: ['hpa', 'mb', 'mbar', 'millibar'],
  inHg: ['inhg', 'in', '"hg', '"'],
  mmHg: ['mmhg', 'mm', 'torr'],
  kPa: ['kpa'],
  pascal: ['pa'],
  bar: ['bar'],
  psi: ['psi'],
  metre: ['m', 'metres', 'meters'],
  foot: ['ft', 'feet', "'"],
  lapKm: ['km'],
  lapMile: ['mi', 'mile', 'miles'],
  km: ['km'],
  mile: ['mi'],
  kmh: ['km/h', 'kmh', 'kph'],
  mph: ['mph'],
  kgPerM3: ['kg/m³', 'kg/m3'],
  lbPerFt3: ['lb/ft³', 'lb/ft3'],
  gPerMl: ['g/ml', 'g/cm³', 'g/cm3', 'g/cc', 'kg/l', 'sg'],
  gPerL: ['g/l', 'kg/m³', 'kg/m3'],
  lbPerGal: ['lb/gal'],
  gram: ['g', 'gr'],
  second: ['s', 'sec'],
  rpm: ['rpm'],
  litre: ['l', 'lt', 'litre', 'litres', 'liter', 'liters', 'litri', 'litros'],
  gallon: ['gal', 'usgal'],
};
