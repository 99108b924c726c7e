import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSecondTap, REACH, type TapEvent, useTappedSpot } from './doubleTap';

function Shield() {
  const spot = useTappedSpot();
  if (!spot) return null;
  const place = { left: spot.x - REACH, top: spot.y - REACH };
  return <View collapsable={false} testID="tap-shield" style={[styles.shield, place]} />;
}

// A browser moves the focus and selects words as the button goes down, whatever it lands on.
const keepFocus = {
  onMouseDown(event: TapEvent & { preventDefault(): void }) {
    if (isSecondTap(event)) event.preventDefault();
  },
};

/**
 * Fills a window, and covers the spot that was just tapped. `Tap` refuses a second tap by itself; this keeps it
 * from what the system handles, such as a text field that has moved under the finger.
 */
export function TapGuard({ children }: { children: ReactNode }) {
  return (
    <View {...keepFocus} onStartShouldSetResponderCapture={isSecondTap} style={styles.window}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, cursor: 'pointer' },
});
