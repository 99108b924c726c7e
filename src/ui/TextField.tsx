import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { DoneLabel } from './doneLabel';
import { Field, type FieldProps } from './Field';
import { useScaledText } from './textScale';
import { CONTROL, FONTS, RADIUS, SPACE, themedStyles, useColours } from './theme';

type Props = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
    value: string;
    onChange: (text: string) => void;
    /** Keeps the label for screen readers only. */
    hideLabel?: boolean;
  };

export function TextField({ label, hint, error, aside, onChange, hideLabel, ...rest }: Props) {
  const styles = useStyles();
  const input = (
    <TextInput
      autoComplete="off"
      inputAccessoryViewButtonLabel={use(DoneLabel)}
      {...rest}
      aria-label={label}
      aria-invalid={Boolean(error)}
      onChangeText={onChange}
      placeholderTextColor={useColours().quiet}
      {...useScaledText([styles.input, rest.multiline && styles.multiline, Boolean(error) && styles.invalid])}
    />
  );
  if (hideLabel) return input;
  return (
    <Field label={label} hint={hint} error={error} aside={aside} testID={rest.testID}>
      {input}
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    minHeight: CONTROL,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
    color: colours.ink,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  invalid: { borderColor: colours.lean },
}));
