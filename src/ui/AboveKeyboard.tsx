import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function watchKeyboard(changed: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', changed);
  const hidden = Keyboard.addListener('keyboardDidHide', changed);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** Ends where the keyboard begins. Its content leaves room for the home bar, and that room goes under the keyboard. */
export function AboveKeyboard(props: ViewProps) {
  // Android places a closed keyboard a status bar's height too high, which would leave a gap.
  const open = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView {...props} behavior="padding" enabled={open} keyboardVerticalOffset={-bottom} />
  );
}
