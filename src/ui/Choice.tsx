import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Inline } from './Layout';
import { useTextScale } from './textScale';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  compact?: boolean;
  /** Makes the options equally wide, this many to a line; fewer when the text is enlarged. */
  perLine?: number;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
};

/** One of a few options, all in view. Each option's test id is `<testID>-<value>`. */
export function Choice<Value extends string | number | boolean>(props: Props<Value>) {
  const { options, value, onChange, compact, perLine, hideLabel, ...field } = props;
  const scale = useTextScale();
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
          grow
          perLine={perLine && Math.max(1, Math.floor(perLine / scale + 0.3))}
          testID={field.testID && `${field.testID}-${option.value}`}
        />
      ))}
    </Inline>
  );
  return hideLabel ? group : <Field {...field}>{group}</Field>;
}
