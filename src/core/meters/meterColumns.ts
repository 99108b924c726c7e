import {
  type Column,
  type ColumnUnit,
  HEIGHT_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
  unitAmong,
  wordsOf,
} from '../instrumentCsv/columns';
import type { Row } from '../instrumentCsv/table';
import { dictionary } from '../text/words';

const QUANTITIES = ['temperatureC', 'humidityPct', 'pressureHpa', 'densityAltitudeM'] as const;
export type MeterQuantity = (typeof QUANTITIES)[number];

const UNITS_OF: Record<Exclude<MeterQuantity, 'humidityPct'>, readonly ColumnUnit[]> = {
  temperatureC: TEMPERATURE_UNITS,
  pressureHpa: PRESSURE_UNITS,
  densityAltitudeM: HEIGHT_UNITS,
};

/**
 * `meterOnly` columns are not read, but tell a meter's log from a logbook. Barometric pressure and altitude
 * are never read, since they depend on a setting that few users touch.
 */
const columnNamed = dictionary([...QUANTITIES, 'stamp', 'date', 'time', 'meterOnly'], {
  stamp: 'formatted date time, time yyyy mm dd hh mm ss',
  date: 'date time, date and time, timestamp, fecha, data, Datum, fecha y hora, data e ora, data e hora, date et heure',
  time: 'hora, ora, heure, Zeit, Uhrzeit',
  temperatureC: 'temperature, temp, TP, air temperature, ambient temperature, temperatura, Temperatur',
  humidityPct:
    'relative humidity, rel hum, RH, humidity, humedad relativa, umidità relativa, relative Luftfeuchtigkeit, relative Feuchte, humidité relative, umidade relativa, humidade relativa',
  pressureHpa:
    'station pressure, station p, station press, SP, absolute pressure, presión de estación, pressione di stazione, Stationsdruck, pression de la station, pressão da estação',
  densityAltitudeM: 'density altitude, dens alt, DA, altitud de densidad, Dichtehöhe, altitude densité',
  meterOnly: 'wet bulb temp, WB, heat index, heat stress index, HI, wind chill, WC, data type',
});

const meaningsIn = (row: Row) => row.map((cell) => columnNamed(wordsOf(cell)));

export function isMeterNames(row: Row): boolean {
  const meanings = meaningsIn(row);
  return (
    meanings.includes('temperatureC') &&
    (['stamp', 'date', 'time'] as const).some((it) => meanings.includes(it))
  );
}

export const hasMeterOnlyName = (row: Row) =>
  meaningsIn(row).some((it) => it === 'stamp' || it === 'meterOnly');

/** Where the time and each quantity stand. A quantity's `unit` is undefined if the log names none that fits it. */
export function meterColumns(columns: Column[]) {
  const find = (meaning: string) => columns.find(({ words }) => columnNamed(words) === meaning);
  const [stamp, date, time] = [find('stamp'), find('date'), find('time')];
  return {
    clock: (stamp ? [stamp] : [date, time]).flatMap((column) => column ?? []),
    quantities: QUANTITIES.flatMap((quantity) => {
      const column = find(quantity);
      if (!column) return [];
      const unit = quantity === 'humidityPct' ? ('percent' as const) : unitAmong(column, UNITS_OF[quantity]);
      return { ...column, quantity, unit };
    }),
  };
}
