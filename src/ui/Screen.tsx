import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { COLUMN_WIDTH, CONTROL, PAGE_WIDTH, SPACE, themedStyles, useWide } from './theme';

export type ScreenProps = {
  title: string;
  /** Before the title: the way back. */
  leading?: ReactNode;
  /** After the title: icon buttons. */
  actions?: ReactNode;
  /** Under the title, always in view. */
  subheader?: ReactNode;
  /** Beside the content on a wide screen, and before it on a narrow one. */
  aside?: ReactNode;
  /** On a narrow screen, keeps `aside` in view while the content scrolls, as long as both fit. */
  pinAside?: boolean;
  /** The bar at the bottom, for the main action. */
  footer?: ReactNode;
  /** Just above the footer. */
  notice?: ReactNode;
  /** False when the content is a list that scrolls itself; it then takes `useContentStyle()`. */
  scroll?: boolean;
  /** Changing it returns the content to its top. */
  scrollKey?: string;
  testID?: string;
  children: ReactNode;
};

const ROOM_TO_PIN = 440;

export const useContentStyle = () => useStyles().content;

export function Screen(props: ScreenProps) {
  const {
    title,
    leading,
    actions,
    subheader,
    aside,
    pinAside,
    footer,
    notice,
    scroll = true,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [roomy, setRoomy] = useState(true);
  const wide = useWide();
  const roomToPin = ROOM_TO_PIN * useTextScale();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const scrolling = { style: styles.body, contentStyle: styles.content };
  const place = !aside ? null : wide ? 'beside' : pinAside && roomy ? 'pinned' : 'inline';
  const width = place === 'beside' ? styles.page : styles.column;
  return (
    <AboveKeyboard style={styles.screen} testID={props.testID}>
      <View role="banner" style={[styles.header, sides, { paddingTop: insets.top }]}>
        <View style={[styles.titleBar, width]}>
          {leading}
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            style={[styles.title, !leading && styles.inset]}
          >
            {title}
          </Text>
          {actions}
        </View>
        {subheader ? <View style={width}>{subheader}</View> : null}
      </View>
      <View
        role="main"
        onLayout={pinAside ? (event) => setRoomy(event.nativeEvent.layout.height >= roomToPin) : undefined}
        style={[styles.body, width, place === 'beside' && styles.split, sides]}
      >
        {place === 'beside' && <Scroller {...scrolling}>{aside}</Scroller>}
        {place === 'pinned' && <View style={styles.pinned}>{aside}</View>}
        {scroll ? (
          <Scroller key={props.scrollKey} {...scrolling}>
            {place === 'inline' && aside}
            {children}
          </Scroller>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </View>
      <View role="contentinfo" style={{ paddingBottom: footer ? 0 : insets.bottom }}>
        <View style={[styles.column, sides]}>{notice}</View>
        {footer ? (
          <View style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  page: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: { backgroundColor: colours.panel, borderBottomWidth: 1, borderColor: colours.hairline },
  titleBar: { minHeight: CONTROL, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.xs },
  inset: { paddingLeft: SPACE.s },
  body: { flex: 1, outlineOffset: -3 },
  split: { flexDirection: 'row' },
  pinned: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  content: { padding: SPACE.m, paddingBottom: SPACE.xl, gap: SPACE.l },
  footer: { backgroundColor: colours.panel, borderTopWidth: 1, borderColor: colours.hairline },
  footerContent: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
}));
