import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useNarrow, useTextScale } from './textScale';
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

/** How many letters fill about three lines beside the action. */
const LETTERS_BESIDE = { narrow: 45, usual: 90 };

export function Toast({ text, failure, action, more, closeLabel, onClose }: Props) {
  const styles = useStyles();
  const narrow = useNarrow();
  const long = text.length * useTextScale() ** 2 > LETTERS_BESIDE[narrow ? 'narrow' : 'usual'];
  const above = action !== undefined && long;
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
      style={[styles.toast, above && styles.wrapping, failure && styles.failure]}
    >
      <View style={[styles.words, above && styles.wholeLine]}>
        {more ? (
          <Tap accessibilityHint={more.hint} onPress={more.onPress} testID={more.testID} style={styles.more}>
            {!narrow && <Icon name="clock" tone="ground" size={20} />}
            {words}
          </Tap>
        ) : (
          words
        )}
      </View>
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
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  words: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  wholeLine: { flexBasis: '100%' },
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
