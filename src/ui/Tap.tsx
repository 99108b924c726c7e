import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { isSecondTap, noteFirstTap } from './doubleTap';
import { finger } from './hands';

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** For a stepper's or a keypad's key, on which quick taps all count. */
  repeats?: boolean;
};

/** The base of everything that can be pressed: it shows the press, answers the keyboard, and takes a double tap as one. */
export function Tap({ style, role = 'button', onPress, repeats, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      onPressIn={finger.begin}
      onPressOut={finger.end}
      onPress={(event) => {
        // A phone reports the lift late, and never if the tap has removed the control.
        finger.end();
        if (isSecondTap(event)) return;
        if (!repeats) noteFirstTap(event);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
