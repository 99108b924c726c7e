import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { COLUMN_WIDTH, CONTROL, SPACE, themedStyles } from './theme';

type TabProps = { label: string; icon: IconName; selected: boolean; onPress: () => void; testID: string };

const Tab = memoControl(function Tab({ label, icon, selected, ...tap }: TabProps) {
  const styles = useStyles();
  const tone = selected ? 'ink' : 'quiet';
  return (
    <Tap {...tap} role="tab" aria-selected={selected} style={styles.tab}>
      {selected && <View style={styles.mark} />}
      <Icon name={icon} tone={tone} />
      <Text variant={selected ? 'smallStrong' : 'small'} tone={tone} maxScale={1.15} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
});

/** A screen with the bar of tabs under it. The bar keeps clear of the home bar, so the screen need not. */
export function TabBar({ tabs, children }: { tabs: readonly TabProps[]; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const clear = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };
  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={aboveBar}>{children}</SafeAreaInsetsContext>
      <View role="navigation" style={[styles.bar, clear]}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => (
            <Tab key={tab.testID} {...tab} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.ground },
  bar: { backgroundColor: colours.panel, borderTopWidth: 1, borderColor: colours.hairline },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACE.xs,
  },
  mark: {
    position: 'absolute',
    top: -1,
    left: SPACE.m,
    right: SPACE.m,
    height: 4,
    backgroundColor: colours.ink,
  },
  label: { fontSize: 13, lineHeight: 16 },
}));
