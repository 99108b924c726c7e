import type { TFunction } from 'i18next';
import { type Field, isNumberField } from '../../core/logbook/columns/fields';
import type { DefaultFill, Fill, Problem } from '../../core/logbook/rows/findings';
import { QUANTITY_RANGES } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';
import { partText } from '../../widgets/tune/names';

export function fieldName(field: Field, t: TFunction): string {
  switch (field) {
    case 'date':
    case 'time':
    case 'verdict':
    case 'wet':
    case 'plugColour':
    case 'outing':
    case 'durationS':
    case 'gearing':
    case 'tyres':
    case 'engineName':
    case 'fuel':
    case 'note':
    case 'record':
    case 'ignore':
      return t(`logbook.field.${field}`);
    case 'engine':
      return t('terms.field.presetId');
    default:
      return t(`terms.field.${field}`);
  }
}

/** A cell can be pages long. */
export const excerpt = (cell = '', longest = 40) =>
  cell.length > longest ? `${cell.slice(0, longest)}…` : cell;

export function problemText(problem: Problem, format: Format, t: TFunction): string {
  const field = 'field' in problem ? problem.field : undefined;
  const range = field && isNumberField(field) ? { field, ...QUANTITY_RANGES[field] } : undefined;
  return t(`logbook.problem.${problem.code}`, {
    field: field ? fieldName(field, t) : '',
    cell: 'cell' in problem ? excerpt(problem.cell) : '',
    min: range ? format.bare(range.field, range.min) : '',
    max: range ? format.quantity(range.field, range.max) : '',
  });
}

function fillValue(fill: DefaultFill, format: Format, t: TFunction): string {
  if (isPartFill(fill)) return fill.value;
  if (fill.field === 'airScrewTurns') return partText(fill.field, fill.value, format, t);
  return format.quantity(fill.field, fill.value);
}

export function fillText(fill: Fill, format: Format, t: TFunction): string {
  if (fill.from !== 'default')
    return t(`logbook.fill.${fill.from}`, {
      value: fill.value ?? '',
      field: fill.field ? fieldName(fill.field, t) : '',
    });
  return t('logbook.fill.default', {
    field: t(`terms.field.${fill.field}`),
    value: fillValue(fill, format, t),
  });
}

/** Words the note that an imported record keeps. Rows share their fills, so each is worded once. */
export function assumptionWriter(format: Format, t: TFunction) {
  const heading = t('logbook.assumed');
  const lines = new Map<Fill, string>();
  const lineOf = (fill: Fill) => {
    if (!lines.has(fill)) lines.set(fill, fillText(fill, format, t));
    return lines.get(fill);
  };
  return (fills: DefaultFill[]) => [heading, ...fills.map(lineOf)].join('\n');
}

export const isPartFill = (fill: Fill): fill is Extract<Fill, { field: 'needle' | 'atomizer' }> =>
  fill.from === 'default' && typeof fill.value === 'string';
