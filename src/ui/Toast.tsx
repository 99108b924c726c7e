import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { COMPACT_CONTROL, RADIUS, SPACE, themedStyles } from './theme';

type Props = {
  text: string;
  failure: boolean;
  action?: { label: string; onPress: () => void; testID: string };
  /** Where a tap on the text leads. */
  more?: { hint: string; onPress: () => void; testID: string };
  closeLabel: string;
  onClose: () => void;
};

export function Toast({ text, failure, action, more, closeLabel, onClose }: Props) {
  const styles = useStyles();
  // A browser reads it out for its role. A phone has to be told.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  const words = (
    <Text variant="smallStrong" tone="ground" style={styles.text}>
      {text}
    </Text>
  );
  return (
    <View
      role={failure ? 'alert' : 'status'}
      testID="notice"
      style={[styles.toast, failure && styles.failure]}
    >
      {more ? (
        <Tap accessibilityHint={more.hint} onPress={more.onPress} testID={more.testID} style={styles.more}>
          <Icon name="clock" tone="ground" size={20} />
          {words}
        </Tap>
      ) : (
        words
      )}
      {action && (
        <Tap onPress={action.onPress} testID={action.testID} style={styles.action}>
          <Text variant="smallStrong">{action.label}</Text>
        </Tap>
      )}
      <Tap aria-label={closeLabel} onPress={onClose} testID="dismiss-notice" style={styles.close}>
        <Icon name="close" tone="ground" size={20} />
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.m,
    marginVertical: SPACE.s,
    paddingLeft: SPACE.m,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colours.ink,
  },
  failure: { backgroundColor: colours.lean },
  text: { flex: 1, paddingRight: SPACE.s },
  more: { flex: 1, minHeight: COMPACT_CONTROL, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  action: {
    minHeight: COMPACT_CONTROL,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colours.ground,
  },
  close: { width: COMPACT_CONTROL, height: COMPACT_CONTROL, alignItems: 'center', justifyContent: 'center' },
}));
