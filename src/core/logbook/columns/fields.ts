import { QUANTITY_RANGES, type Quantity } from '../../units/quantities';

export const ENGINE_FIELDS = ['engine', 'evo', 'restrictor'] as const;
export const FUEL_FIELDS = ['fuelDensity', 'oilPercent', 'ethanolPercent'] as const;
export const AIR_FIELDS = [
  'temperatureC',
  'humidityPct',
  'pressureHpa',
  'pressureKind',
  'altitudeM',
] as const;
const FIGURES = ['lapTimeS', 'maxSpeedKmh', 'peakRpm', 'exhaustTempC', 'waterTempC'] as const;
export const RESULTS = [...FIGURES, 'plugColour', 'outing', 'durationS', 'gearing', 'tyres'] as const;

/** What a column can hold, in an export's order. `note` and `wet` take any number of columns. Only the user chooses `ignore`. */
export const FIELDS = [
  ...(['date', 'time', 'name', 'kart', 'track', ...ENGINE_FIELDS, 'verdict', 'wet'] as const),
  ...(['mainJet', 'needle', 'clip', 'atomizer', 'idleJet', 'airScrewTurns', 'floatWeight'] as const),
  ...(['fuelDensity', 'oilPercent', ...AIR_FIELDS, 'dewPointC'] as const),
  ...(['airDensity', 'relativeAirDensityPct', 'densityAltitudeM', 'lengthM', ...RESULTS] as const),
  ...(['engineName', 'fuel', 'ethanolPercent', 'note', 'record', 'ignore'] as const),
] as const;
export type Field = (typeof FIELDS)[number];
export type NumberField = Field & Quantity;

export const isNumberField = (field: Field): field is NumberField => field in QUANTITY_RANGES;
