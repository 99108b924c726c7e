import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextScale } from './textScale';
import { SPACE } from './theme';

type Props = ViewProps & { gap?: keyof typeof SPACE | 'none'; grow?: boolean };

const WORDS_WIDTH = 120;

// In a style sheet, since react-native-web works out an inline style afresh at every drawing.
const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: SPACE.xs },
  s: { gap: SPACE.s },
  m: { gap: SPACE.m },
  l: { gap: SPACE.l },
  xl: { gap: SPACE.xl },
});

/** Children one above another. `grow` takes the rest of an `Inline`. */
export function Stack({ gap = 'm', grow, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 's', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <View {...rest} style={[styles.inline, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} />
  );
}

/** Equal columns, which wrap when each would be narrower than `minWidth`. */
export function Columns({ minWidth = 130, children }: { minWidth?: number; children: ReactNode }) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

/** A figure with its words beside it, or below it where they would be squeezed. */
export function Beside({ lead, children, ...rest }: ViewProps & { lead: ReactNode }) {
  const flexBasis = WORDS_WIDTH * useTextScale();
  return (
    <Inline wrap gap="m" {...rest}>
      <View style={styles.lead}>{lead}</View>
      <Stack gap="xs" style={[styles.column, styles.words, { flexBasis }]}>
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  // The figure widens only when it has a line to itself.
  lead: { flexGrow: 1 },
  words: { flexGrow: 1000 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
