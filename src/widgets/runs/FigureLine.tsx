import type { ComponentProps, Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Inline, Stack } from '../../ui/Layout';
import { NumberInput, useFrame } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { SPACE } from '../../ui/theme';
import { type QuantityInput, useQuantityInput } from '../useQuantityInput';

/** One kart's place in a column. The keyboard's own key leads on to the next. */
type Turn = {
  label: string;
  ref: Ref<TextInput>;
  autoFocus: boolean;
  onSubmitEditing: () => void;
  testID: string;
};

type LineProps = Turn & Omit<ComponentProps<typeof NumberInput>, 'invalid'> & { error?: string };

export function TextLine({ error, ...input }: LineProps) {
  const invalid = Boolean(error);
  return (
    <Stack gap="xs">
      <Inline wrap>
        <Text variant="strong" aria-hidden style={[styles.name, { flexBasis: 110 * useTextScale() }]}>
          {input.label}
        </Text>
        <View style={[useFrame(invalid), styles.frame]}>
          <NumberInput {...input} invalid={invalid} enterKeyHint="next" submitBehavior="submit" />
          {input.unit ? (
            <Text tone="quiet" aria-hidden maxScale={1.2} style={styles.unit}>
              {input.unit}
            </Text>
          ) : null}
        </View>
      </Inline>
      {error ? <Flag tone="lean" text={error} testID={`${input.testID}-error`} /> : null}
    </Stack>
  );
}

export function FigureLine({ field, value, onChange, error: problem, ...turn }: Turn & QuantityInput) {
  const { control, error, offer } = useQuantityInput({ field, value, onChange, error: problem });
  const { text, onChangeText, onBlur, unit, inputMode } = control;
  return (
    <>
      <TextLine {...turn} {...{ text, onChangeText, onBlur, unit, inputMode, error }} />
      {offer && <Button compact {...offer} testID={`${turn.testID}-offer`} />}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  frame: { flexGrow: 1, flexBasis: 170 },
  unit: { alignSelf: 'center', flexShrink: 0, paddingHorizontal: SPACE.s },
});
