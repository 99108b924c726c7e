import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Inline } from './Layout';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  compact?: boolean;
  /** The narrowest that an option may be, which sets how many share a line. */
  minWidth?: number;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
};

/** One of a few options, all in view. Each option's test id is `<testID>-<value>`. */
export function Choice<Value extends string | number | boolean>(props: Props<Value>) {
  const { options, value, onChange, compact, minWidth = 44, hideLabel, ...field } = props;
  const group = (
    <Inline wrap role="radiogroup" aria-label={field.label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          compact={compact}
          minWidth={minWidth}
          testID={field.testID && `${field.testID}-${option.value}`}
        />
      ))}
    </Inline>
  );
  return hideLabel ? group : <Field {...field}>{group}</Field>;
}
