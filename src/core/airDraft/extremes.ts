import { isPartlyAssumed, type MeasuredReading, type Reading } from '../records/reading';

/** Damp air under a low is the thinnest, and dry air under a high the densest. */
const THINNEST = { humidityPct: 100, seaLevelHpa: 990 };
const DENSEST = { humidityPct: 10, seaLevelHpa: 1035 };

function at(reading: MeasuredReading, { humidityPct, seaLevelHpa }: typeof THINNEST): Reading {
  const { origins } = reading;
  return {
    ...reading,
    ...(origins.humidityPct === 'assumed' && { humidityPct }),
    ...(origins.pressureHpa === 'assumed' && { pressureHpa: seaLevelHpa, pressureKind: 'seaLevel' }),
  };
}

/** The air that a reading's assumptions could hide, short of a storm. Null where nothing is assumed. */
export function assumedExtremes(reading: Reading): { thinnest: Reading; densest: Reading } | null {
  if (reading.kind !== 'measured' || !isPartlyAssumed(reading)) return null;
  return { thinnest: at(reading, THINNEST), densest: at(reading, DENSEST) };
}
