import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

type KeyEvent = { nativeEvent: { key: string }; preventDefault(): void };

/** The base of everything that can be pressed: it shows the press, and answers the keyboard. */
export function Tap({ style, role = 'button', onPress, ...rest }: Props) {
  // A browser presses only buttons with the space bar, yet that is the key for a radio, switch or checkbox.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyEvent) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
