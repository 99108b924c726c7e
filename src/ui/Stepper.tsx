import { use } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { DoneLabel } from './doneLabel';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { useScaledText } from './textScale';
import { CONTROL, FONTS, RADIUS, SPACE, themedStyles } from './theme';

/** A key beside the number. Without `onPress` it is disabled. */
export type StepperKey = { label: string; onPress?: () => void };

type Props = FieldProps &
  Pick<TextInputProps, 'inputMode' | 'onBlur' | 'onFocus' | 'autoFocus'> & {
    text: string;
    onChangeText: (text: string) => void;
    unit?: string;
    down?: StepperKey;
    up?: StepperKey;
    /** For number pads that have no minus key. */
    sign?: StepperKey;
  };

type KeyProps = Required<StepperKey> & { icon: IconName; disabled: boolean; testID?: string };

const Key = memoControl(function Key({ label, icon, ...tap }: KeyProps) {
  const styles = useStyles();
  const isSign = icon === 'sign';
  return (
    <Tap
      {...tap}
      repeats
      aria-label={label}
      style={[styles.key, isSign && styles.signKey, tap.disabled && styles.spent]}
    >
      <Icon name={icon} size={isSign ? 18 : 24} />
    </Tap>
  );
});

/** A number that can be typed or stepped. Its keys' test ids are `<testID>-down`, `-up` and `-sign`. */
export function Stepper({ label, hint, error, aside, testID, text, unit, down, up, sign, ...input }: Props) {
  const styles = useStyles();
  const key = (action: StepperKey | undefined, icon: IconName, id: string) =>
    action && (
      <Key
        label={action.label}
        icon={icon}
        disabled={!action.onPress}
        onPress={() => action.onPress?.()}
        testID={testID && `${testID}-${id}`}
      />
    );
  return (
    <Field label={label} hint={hint} error={error} aside={aside} testID={testID}>
      <View style={[styles.frame, Boolean(error) && styles.invalid]}>
        <TextInput
          {...input}
          value={text}
          testID={testID}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          inputAccessoryViewButtonLabel={use(DoneLabel)}
          autoCorrect={false}
          selectTextOnFocus
          maxLength={24}
          {...useScaledText(styles.input, 1.2)}
        />
        {unit ? (
          <Text tone="quiet" aria-hidden maxScale={1.2} style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {key(sign, 'sign', 'sign')}
        {key(down, 'subtract', 'down')}
        {key(up, 'add', 'up')}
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
  signKey: { width: 44, backgroundColor: colours.panel, borderColor: colours.hairline },
  spent: { opacity: 0.35 },
}));
