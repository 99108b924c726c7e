import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogBack } from '../platform/navigation/dialogBack';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { OnTop } from './onTop';
import { Scroller } from './Scroller';
import { Tap } from './Tap';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles, useWide } from './theme';

export type SheetProps = {
  title: string;
  closeLabel: string;
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  notice?: ReactNode;
  testID?: string;
  children: ReactNode;
};

/** A sheet over a scrim, filling its parent. A route shown as a sheet draws this. */
export function SheetFrame({
  title,
  closeLabel,
  onClose,
  actions,
  footer,
  notice,
  testID,
  role,
  children,
}: SheetProps & { role?: 'dialog' }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <AboveKeyboard
      style={[styles.scrim, wide && styles.middle, { paddingTop: insets.top + (wide ? SPACE.xl : SPACE.s) }]}
    >
      <Tap
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        testID={testID}
        role={role}
        aria-label={role && title}
        style={[styles.sheet, wide && styles.floating, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text variant="title" role="heading" aria-level={1} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {actions}
          <IconButton icon="close" label={closeLabel} onPress={onClose} testID="close-sheet" />
        </View>
        <Scroller style={styles.scroll} contentStyle={styles.content}>
          {children}
        </Scroller>
        {notice}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </AboveKeyboard>
  );
}

/** Tells the sheet around this one, if there is one, whether it is covered. */
const CoverOuter = createContext((_covered: boolean) => {});

/** A sheet that belongs to a screen, such as a menu or a question. It shows while it is mounted and that screen is on top. */
export function Sheet(props: SheetProps) {
  const [covered, setCovered] = useState(false);
  const coverOuter = use(CoverOuter);
  useEffect(() => {
    coverOuter(true);
    return () => coverOuter(false);
  }, [coverOuter]);
  const shown = use(OnTop);
  useDialogBack({ shown, covered, onClose: props.onClose });
  return (
    <Modal
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      aria-hidden={covered}
      onRequestClose={props.onClose}
    >
      {/* On Android a Modal is a window of its own, which unlike the screen reaches under the navigation bar. */}
      <SafeAreaProvider>
        <TapGuard>
          <CoverOuter value={setCovered}>
            <SheetFrame {...props} />
          </CoverOuter>
        </TapGuard>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colours.scrim },
  middle: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colours.ground,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    borderTopWidth: 4,
    borderTopColor: colours.outline,
    borderColor: colours.hairline,
    overflow: 'hidden',
  },
  floating: { borderRadius: 2 * RADIUS, borderWidth: 1, marginBottom: SPACE.xl },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.m, paddingRight: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.s },
  scroll: { flexGrow: 0, outlineOffset: -3 },
  content: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.l, gap: SPACE.l },
  footer: { padding: SPACE.m, gap: SPACE.s, borderTopWidth: 1, borderColor: colours.hairline },
}));
