import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { type FieldReading, fieldText, type Offer, readField, toggleSign } from '../core/typing/readField';
import {
  clampToRange,
  isWhole,
  QUANTITY_RANGES,
  type Quantity,
  stepValue,
  unitOf,
} from '../core/units/quantities';
import { UNITS } from '../core/units/units';
import { useTranslation } from '../i18n/useTranslation';
import { useFormat } from './useFormat';

export type QuantityInput = {
  field: Quantity;
  /** In the storage unit. Null is blank; NaN is text that is no number; it may be out of range. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Shows a blank as an error. */
  required?: boolean;
  /** Where a stepper tap starts from in a blank field. With none, the steppers wait for a number. */
  start?: number;
  /** The steppers go through these, in place of the unit's own step. */
  sizes?: readonly number[];
  label?: string;
  /** A problem that the form found, shown when the number itself is fine. */
  error?: string;
};

/** What was typed, the value that it gave, and the value that the field held before. */
type Typed = { text: string; value: number | null; stored: number | null; units: string };

/** "10" on the way to "1013" is not yet a mistake. */
const SETTLE_MS = 700;

/** These are also typed as 50:1 and 1:02.35, which no number pad can do. */
const NEEDS_COLON: readonly Quantity[] = ['oilPercent', 'lapTimeS'];

function valueIn(reading: FieldReading): number | null {
  if (reading.ok) return reading.value;
  if (reading.problem.code === 'outOfRange') return reading.problem.value;
  return reading.problem.code === 'empty' ? null : Number.NaN;
}

/** Undefined at the list's end. */
const nextSize = (sizes: readonly number[], value: number, direction: 1 | -1) =>
  sizes.filter((size) => (size - value) * direction > 0).sort((a, b) => (a - b) * direction)[0];

/** The same object for as long as the key looks the same, so that one field's change draws no other. */
function useKey(label: string, onPress: (() => void) | undefined) {
  const press = useLatestCallback(() => onPress?.());
  const works = onPress !== undefined;
  return useMemo(() => ({ label, onPress: works ? press : undefined }), [label, works, press]);
}

/** Typing and stepping a number: the user's unit and notation outside, the storage unit inside. */
export function useQuantityInput(props: QuantityInput) {
  const { field, value, onChange, required, start, sizes } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const [lastTyped, setTyped] = useState<Typed | null>(null);
  const [settled, setSettled] = useState<Typed | null>(null);
  useEffect(() => {
    if (!lastTyped) return;
    const timer = setTimeout(() => setSettled(lastTyped), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [lastTyped]);

  const typed = lastTyped?.units === units && Object.is(lastTyped.value, value) ? lastTyped : null;
  const known = value !== null && Number.isFinite(value);
  const text = typed?.text ?? (known ? fieldText(field, value, units, format.decimalMark) : '');
  const stored = typed ? typed.stored : value;
  const reading = readField(field, text, units, known ? stored : null, format.decimalMark);
  const { min, max } = QUANTITY_RANGES[field];
  const unfinished = typed !== null && settled !== typed && !(known && value > max);
  const label = props.label ?? t(`terms.field.${field}`);

  function type(next: string) {
    const nextValue = valueIn(
      readField(field, next, units, Number.isFinite(stored) ? stored : null, format.decimalMark),
    );
    setTyped({ text: next, value: nextValue, stored, units });
    onChange(nextValue);
  }

  function set(next: number) {
    setTyped(null);
    onChange(next);
  }

  function stepping(direction: 1 | -1) {
    const step = (from: number) =>
      sizes
        ? nextSize(sizes, from, direction)
        : stepValue(field, clampToRange(field, from), direction, units);
    const next = known ? step(value) : start;
    return next === undefined || next === value ? undefined : () => set(next);
  }
  const sign = useKey(t('input.sign', { label }), () => type(toggleSign(text)));

  function problem(): string | undefined {
    if (unfinished) return undefined;
    if (reading.ok) return props.error;
    const { code } = reading.problem;
    if (code === 'empty') return required || value !== null ? t('input.empty') : props.error;
    return t(`input.${code}`, { min: format.bare(field, min), max: format.quantity(field, max) });
  }

  const offerLabel = (offer: Offer) =>
    t(offer.unit === unitOf(field, units).id ? 'input.offerSame' : 'input.offer', {
      typed: format.withUnit(format.number(offer.typed, 4, 0), UNITS[offer.unit].symbol),
      value: format.quantity(field, offer.value),
    });

  const offer = unfinished ? undefined : reading.offer;
  const inputMode = NEEDS_COLON.includes(field) ? 'text' : isWhole(field) ? 'numeric' : 'decimal';
  return {
    control: {
      label,
      text,
      onChangeText: useLatestCallback(type),
      onBlur: useLatestCallback(() => setSettled(typed)),
      unit: format.symbol(field),
      inputMode,
      down: useKey(t('input.decrease', { label }), stepping(-1)),
      up: useKey(t('input.increase', { label }), stepping(1)),
      sign: min < 0 ? sign : undefined,
    } as const,
    error: problem(),
    offer: offer && { label: offerLabel(offer), onPress: () => set(offer.value) },
  };
}
