import { QUANTITY_RANGES, type Quantity } from '../../core/units/quantities';
import type { Format } from '../format';

const isQuantity = (name: string): name is Quantity => name in QUANTITY_RANGES;

/** A help text with each figure, written in its storage unit as `{{altitudeM 1600}}`, in the reader's own unit. */
export const inUnits = (text: string, format: Format) =>
  text.replace(/\{\{(\w+) (-?[\d.]+)\}\}/g, (written, field: string, value: string) =>
    isQuantity(field) ? format.quantity(field, Number(value)) : written,
  );
