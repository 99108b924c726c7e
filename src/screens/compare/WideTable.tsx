import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { RADIUS, SPACE, themedStyles } from '../../ui/theme';

type Props = { width: number; head: ReactNode; lines: readonly { label: string; content: ReactNode }[] };

const LABEL_HEIGHT = 20;
const HEAD = '';

/** Lines that scroll sideways together. Their labels lie over them, outside the scrolling, and so stay in view. */
export function WideTable({ width, head, lines }: Props) {
  const styles = useStyles();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure =
    (label: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeights((known) => (known[label] === layout.height ? known : { ...known, [label]: layout.height }));
  const roomForLabel = { paddingTop: SPACE.xs + LABEL_HEIGHT * useTextScale() };
  return (
    <View style={styles.frame}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content} testID="compare-table">
        <View style={{ flex: 1, width, minWidth: width }}>
          <View onLayout={measure(HEAD)}>{head}</View>
          {lines.map(({ label, content }) => (
            <View key={label} onLayout={measure(label)} style={[styles.line, roomForLabel]}>
              {content}
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.labels, { top: heights[HEAD] }]}>
        {lines.map(({ label }) => (
          <View key={label} style={[styles.label, { height: heights[label] }]}>
            <Text variant="small" tone="quiet" maxScale={1.4} testID="compare-label">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  content: { flexGrow: 1 },
  line: { borderTopWidth: 1, borderColor: colours.hairline, paddingBottom: SPACE.xs },
  labels: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  label: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs },
}));
