import type { TFunction } from 'i18next';
import type { UnitSystem } from '../core/records/preferences';
import { MINUTE_MS } from '../core/time';
import { fieldText } from '../core/typing/readField';
import { type Quantity, roundTo, shownValue, unitOf } from '../core/units/quantities';

/** Trailing zeros stay on these, as tuners read them to a fixed number of places. */
const FIXED_PLACES: readonly Quantity[] = [
  'airDensity',
  'fuelDensity',
  'relativeAirDensityPct',
  'floatWeight',
];

export type Format = ReturnType<typeof createFormat>;

/** Shows stored values in one locale and unit system. */
export function createFormat(locale: string, units: UnitSystem, t: TFunction) {
  // Making an Intl formatter costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();
  const dates = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const days = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  /** With at most `places` decimals, and at least `fewest`. */
  function number(value: number, places = 0, fewest = places): string {
    // "1,013 hPa" would read as a decimal to half the paddock, so only five digits are grouped.
    const useGrouping = Math.abs(value) >= 10_000;
    const key = `${places} ${fewest} ${useGrouping}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, {
        maximumFractionDigits: places,
        minimumFractionDigits: fewest,
        useGrouping,
      });
    formatters.set(key, formatter);
    return formatter.format(roundTo(value, places)).replace('-', '−');
  }

  const decimalMark = number(1.5, 1).charAt(1);
  const withUnit = (text: string, symbol: string) =>
    !symbol ? text : symbol === '%' ? `${text}%` : `${text}\u00a0${symbol}`;
  const signed = (value: number, places = 0) =>
    (roundTo(value, places) > 0 ? '+' : '') + number(value, places);
  const percent = (value: number, places = 1) => `${number(value, places)}%`;

  /** A stored value in the user's unit, without the unit. */
  function bare(field: Quantity, value: number): string {
    if (field === 'lapTimeS') return fieldText(field, value, units, decimalMark);
    const { id, decimals } = unitOf(field, units);
    return number(
      shownValue(field, value, units),
      decimals,
      FIXED_PLACES.includes(field) || id === 'inHg' ? decimals : 0,
    );
  }

  return {
    units,
    decimalMark,
    number,
    signed,
    percent,
    withUnit,
    bare,
    /** "+1.5%" */
    signedPercent: (value: number, places = 1) => `${signed(value, places)}%`,
    symbol: (field: Quantity) => unitOf(field, units).symbol,
    /** A stored value in the user's unit: "68 °F". */
    quantity: (field: Quantity, value: number) =>
      withUnit(bare(field, value), field === 'lapTimeS' && value >= 60 ? '' : unitOf(field, units).symbol),
    /** A richness difference in %, richer positive: "2.4% lean". */
    mixture(deltaPct: number): string {
      const side = mixtureSide(deltaPct);
      return t(`terms.mixture.${side}`, { amount: percent(Math.abs(deltaPct)) });
    },
    date: (instant: string) => dates.format(new Date(instant)),
    day: (instant: string) => days.format(new Date(instant)),
    time: (instant: string) => times.format(new Date(instant)),
    dateTime: (instant: string) => `${dates.format(new Date(instant))}, ${times.format(new Date(instant))}`,
    /** "3 hours ago" */
    age(instant: string, now: Date | string): string {
      const minutes = Math.floor((new Date(now).getTime() - Date.parse(instant)) / MINUTE_MS);
      if (minutes < 1) return t('common.age.now');
      if (minutes < 120) return t('common.age.minutes', { count: minutes });
      const hours = Math.floor(minutes / 60);
      return hours < 48
        ? t('common.age.hours', { count: hours })
        : t('common.age.days', { count: Math.floor(hours / 24) });
    },
  };
}

/** Which way a richness difference points, once rounded as it is shown. */
export function mixtureSide(deltaPct: number): 'lean' | 'rich' | 'same' {
  const shown = roundTo(deltaPct, 1);
  return shown < 0 ? 'lean' : shown > 0 ? 'rich' : 'same';
}
