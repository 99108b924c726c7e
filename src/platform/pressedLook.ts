import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

/** The props that give a control its style, and dim it while it is pressed. */
export const pressedLook = (style: StyleProp<ViewStyle>): Pick<PressableProps, 'style'> => ({
  style: ({ pressed }) => [style, pressed && styles.pressed],
});

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
