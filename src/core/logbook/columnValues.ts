import { DATE_ORDERS, isTimeOfDay, readDate } from '../text/dates';
import { assignField, type Column, recognise } from './columns';
import type { Field } from './fields';
import { conditionOf, wetnessOf } from './meanings';

const SAMPLE_SIZE = 200;

/** Corrects the names that only their values explain. */
export function checkAgainstValues(named: Column[], rows: readonly string[][]): Column[] {
  let columns = named;
  const indexOf = (field: Field) => columns.findIndex((column) => column.field === field);
  const valuesAt = (index: number) => rows.flatMap((cells) => cells[index] || []).slice(0, SAMPLE_SIZE);
  const assign = (index: number, field: Field) => {
    if (index >= 0) columns = assignField(columns, index, field);
  };

  // "Day" may be the day of the week, with the date beside it.
  const isDate = (cell: string) => DATE_ORDERS.some((order) => readDate(cell, order) !== null);
  assign(
    columns.findIndex(({ header }, at) => recognise(header)?.field === 'date' && valuesAt(at).some(isDate)),
    'date',
  );

  const [time] = valuesAt(indexOf('time'));
  if (time && indexOf('date') < 0 && readDate(time, 'dayFirst') !== null) assign(indexOf('time'), 'date');
  else if (time && !isTimeOfDay(time)) assign(indexOf('time'), 'note');

  // "Mixture" is lean or rich to some, and the share of oil to others, who then have the verdict elsewhere.
  const mixture = indexOf('verdict');
  const [share = ''] = valuesAt(mixture);
  if (
    indexOf('oilPercent') < 0 &&
    (/^\d+ ?[:/] ?\d+$|%$/.test(share) || columns[mixture]?.header.includes('%'))
  ) {
    assign(mixture, 'oilPercent');
    assign(
      columns.findIndex(({ header }, at) => at !== mixture && recognise(header)?.field === 'verdict'),
      'verdict',
    );
  }

  // Rain stands under names such as "Weather" and "Piste". Missed, a wet run would teach as a dry one.
  if (indexOf('record') >= 0) return columns;
  for (const [index, { field, header }] of columns.entries()) {
    const headed = recognise(header)?.field;
    // Under "Day", "Sun" is no weather.
    if ((field !== 'note' && field !== 'track') || headed === 'date') continue;
    const values = valuesAt(index);
    const conditions = values.filter(headed === 'wet' ? wetnessOf : conditionOf);
    if (conditions.length > values.length / 2) assign(index, 'wet');
  }
  return columns;
}
