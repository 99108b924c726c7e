import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

/** Less than any keyboard, and more than a notice. */
const KEYBOARD_AT_LEAST = 120;

/** Room for the field's label above it and its error below. */
const MARGIN = 32;

type Props = { style: StyleProp<ViewStyle>; contentStyle: StyleProp<ViewStyle>; children: ReactNode };

const Reveal = createContext<(view: View) => void>(() => {});

/** Scrolls into view as `when` turns true, as far as that leaves the field in use in view too. */
export function InView({ when = true, children }: { when?: boolean; children: ReactNode }) {
  const view = useRef<View>(null);
  const reveal = use(Reveal);
  useEffect(() => {
    if (when && view.current) reveal(view.current);
  }, [when, reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

const ScrollerRef = createContext<RefObject<ScrollView | null> | null>(null);

/** Returns the content around the caller to its top, as the caller mounts. */
export function useStartAtTop(): void {
  const scroller = use(ScrollerRef);
  useLayoutEffect(() => scroller?.current?.scrollTo({ y: 0, animated: false }), [scroller]);
}

/** Scrolls its content, and keeps the field in use in view when the keyboard takes its room. */
export function Scroller({ style, contentStyle, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const seen = useRef<{ top: number; height: number; field?: FocusEvent['currentTarget'] }>({
    top: 0,
    height: 0,
  }).current;

  const reveal = useCallback(
    (view: Pick<View, 'measureLayout'>) => {
      const within = content.current;
      if (!within) return;
      view.measureLayout(within, (_x, y, _width, height) =>
        (seen.field ?? view).measureLayout(within, (_left, fieldY) => {
          const top = Math.min(fieldY - MARGIN, y + height + MARGIN - seen.height);
          if (top > seen.top && seen.height > 0) scroller.current?.scrollTo({ y: top, animated: false });
        }),
      );
    },
    [seen],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const lost = seen.height - layout.height;
    seen.height = layout.height;
    if (lost >= KEYBOARD_AT_LEAST && seen.field) reveal(seen.field);
  }

  return (
    // Focusable, so that a page of plain text can be scrolled by keyboard.
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={style}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        seen.top = nativeEvent.contentOffset.y;
      }}
      onLayout={onLayout}
    >
      <View
        ref={content}
        collapsable={false}
        style={contentStyle}
        onFocus={({ target }) => {
          seen.field = target;
        }}
        onBlur={() => {
          seen.field = undefined;
        }}
      >
        <ScrollerRef value={scroller}>
          <Reveal value={reveal}>{children}</Reveal>
        </ScrollerRef>
      </View>
    </ScrollView>
  );
}
