import { memo, type Ref, use, useEffect } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { selectOnFocus } from '../platform/selectOnFocus';
import { DoneLabel } from './doneLabel';
import { Field, type FieldProps } from './Field';
import { caret } from './hands';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { useScaledText } from './textScale';
import { COMPACT_CONTROL, CONTROL, FONTS, RADIUS, SPACE, themedStyles } from './theme';

/** A key beside the number. Without `onPress` it is disabled. */
export type StepperKey = { label: string; onPress?: () => void };

type Keys = {
  down?: StepperKey;
  up?: StepperKey;
  /** For number pads that have no minus key. */
  sign?: StepperKey;
  testID?: string;
};

type Figure = { label: string; text: string; unit?: string };

export type NumberProps = Keys &
  Figure &
  Pick<TextInputProps, 'inputMode' | 'onBlur' | 'onFocus' | 'autoFocus'> & {
    onChangeText: (text: string) => void;
  };

type KeyProps = Required<StepperKey> & {
  icon: IconName;
  disabled: boolean;
  narrow?: boolean;
  testID?: string;
};

const Key = memoControl(function Key({ label, icon, narrow, ...tap }: KeyProps) {
  const styles = useStyles();
  const isSign = icon === 'sign';
  return (
    <Tap
      {...tap}
      repeats
      aria-label={label}
      style={[
        styles.key,
        (narrow || isSign) && styles.narrow,
        isSign && styles.signKey,
        tap.disabled && styles.spent,
      ]}
    >
      <Icon name={icon} size={isSign ? 18 : 24} />
    </Tap>
  );
});

/** The keys beside a number. Their test ids are `<testID>-down`, `-up` and `-sign`. */
export const StepperKeys = memo(function StepperKeys({
  down,
  up,
  sign,
  narrow,
  testID,
}: Keys & { narrow?: boolean }) {
  const key = (action: StepperKey | undefined, icon: IconName, id: string) =>
    action && (
      <Key
        label={action.label}
        icon={icon}
        narrow={narrow}
        disabled={!action.onPress}
        onPress={() => action.onPress?.()}
        testID={testID && `${testID}-${id}`}
      />
    );
  return (
    <>
      {key(sign, 'sign', 'sign')}
      {key(down, 'subtract', 'down')}
      {key(up, 'add', 'up')}
    </>
  );
});

export function NumberInput({
  label,
  text,
  unit,
  invalid,
  style,
  ...input
}: Figure & TextInputProps & { invalid: boolean; ref?: Ref<TextInput> }) {
  useEffect(() => caret.end, []);
  return (
    <TextInput
      {...input}
      {...selectOnFocus}
      onFocus={(event) => {
        caret.begin();
        selectOnFocus.onFocus?.(event);
        input.onFocus?.(event);
      }}
      onChangeText={(typed) => {
        caret.end();
        input.onChangeText?.(typed);
      }}
      onBlur={(event) => {
        caret.end();
        input.onBlur?.(event);
      }}
      value={text}
      aria-label={unit ? `${label} (${unit})` : label}
      aria-invalid={invalid}
      autoComplete="off"
      inputAccessoryViewButtonLabel={use(DoneLabel)}
      autoCorrect={false}
      maxLength={24}
      {...useScaledText([useStyles().input, style], 1.2)}
    />
  );
}

/** The style of the box around a number and its keys. */
export function useFrame(invalid: boolean) {
  const styles = useStyles();
  return [styles.frame, invalid && styles.invalid];
}

/** A number that can be typed or stepped. */
export function Stepper({ hint, error, aside, down, up, sign, ...input }: FieldProps & NumberProps) {
  const styles = useStyles();
  const { label, unit, testID } = input;
  const invalid = Boolean(error);
  return (
    <Field label={label} hint={hint} error={error} aside={aside} testID={testID}>
      <View style={useFrame(invalid)}>
        <NumberInput {...input} invalid={invalid} />
        {unit ? (
          <Text tone="quiet" aria-hidden maxScale={1.2} style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        <StepperKeys down={down} up={up} sign={sign} testID={testID} />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    minHeight: CONTROL,
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
    overflow: 'hidden',
  },
  invalid: { borderColor: colours.lean },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.m,
    paddingVertical: 0,
    color: colours.ink,
    fontFamily: FONTS.display,
    fontSize: 30,
    fontVariant: ['tabular-nums'],
    outlineOffset: -3,
  },
  unit: { alignSelf: 'center', flexShrink: 0, paddingRight: SPACE.m, paddingLeft: SPACE.xs },
  key: {
    width: CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.sunken,
    outlineOffset: -3,
  },
  narrow: { width: COMPACT_CONTROL },
  signKey: { backgroundColor: colours.panel, borderColor: colours.hairline },
  spent: { opacity: 0.35 },
}));
