import { StyleSheet, View } from 'react-native';
import { NumberInput, type NumberProps, StepperKeys, useFrame } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { COMPACT_CONTROL, FONTS } from '../../ui/theme';

const MAX_SCALE = 1.3;
const WIDTH = 116;

/** No higher than the track's name that it stands in for. */
export function AltitudeCell({ down: _down, up: _up, sign, ...input }: NumberProps & { invalid: boolean }) {
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return (
    <View
      style={[useFrame(input.invalid), { width: WIDTH * scale, minHeight: (COMPACT_CONTROL + 2) * scale }]}
    >
      <NumberInput {...input} testID="altitudeM" style={styles.input} />
      <Text aria-hidden tone="quiet" maxScale={MAX_SCALE} style={styles.caption}>
        {`${input.label} ${input.unit}`}
      </Text>
      <StepperKeys narrow sign={sign} testID="altitudeM" />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { width: 0, paddingHorizontal: 6, paddingTop: 12, fontSize: 22 },
  caption: {
    position: 'absolute',
    top: 1,
    left: 6,
    fontFamily: FONTS.regular,
    fontSize: 12,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
