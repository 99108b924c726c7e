import type { TFunction } from 'i18next';
import type { EngineFacts } from '../../core/facts/paddock';
import { OUTINGS } from '../../core/records/run';
import { unitOf } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';
import { engineTitle } from '../karts/names';

export const kartTitle = (facts: EngineFacts, t: TFunction) => facts.kart?.name ?? engineTitle(facts, t);

/** To the hundredth at least, as on a timing sheet: "54.40". */
export function lapText(lapTimeS: number, format: Format): string {
  const [whole, decimals = ''] = format.bare('lapTimeS', lapTimeS).split(format.decimalMark);
  return `${whole}${format.decimalMark}${decimals.padEnd(2, '0')}`;
}

/** The size of a difference between two temperatures: 50 °C is 90 °F. */
export function degreesText(differenceC: number, format: Format): string {
  const { fromMetric, symbol } = unitOf('exhaustTempC', format.units);
  return format.withUnit(format.number(Math.abs(fromMetric(differenceC) - fromMetric(0))), symbol);
}

export const outingOptions = (t: TFunction) =>
  OUTINGS.map((value) => ({ value, label: t(`run.outing.${value}`) }));
