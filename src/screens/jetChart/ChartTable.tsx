import { memo } from 'react';
import { View } from 'react-native';
import { Later } from '../../ui/Later';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, themedStyles, useWide } from '../../ui/theme';
import type { CellText, ChartText } from './wording';

/** Six columns have to share a phone's width, whatever the size of its text. */
const MAX_SCALE = 1.15;

/** A phone has no room for all, so those down to the middle, where today's air is, are drawn first. */
const FIRST_ROWS = 5;

function Heading({ text, role }: { text: string; role: 'columnheader' | 'rowheader' }) {
  return (
    <View role={role} style={useStyles().cell}>
      <Text variant="smallStrong" tone="quiet" maxScale={MAX_SCALE}>
        {text}
      </Text>
    </View>
  );
}

function Cell({ jet, note, spoken, today, leave, warns }: CellText) {
  const styles = useStyles();
  const signal = today ? 'onAccent' : warns ? 'lean' : undefined;
  return (
    <View
      role="cell"
      accessible
      aria-label={spoken}
      testID={today ? 'chart-today' : 'chart-cell'}
      style={[styles.cell, styles.jet, leave && styles.leave, warns && styles.warns, today && styles.today]}
    >
      <Text variant="figure" tone={signal} maxScale={MAX_SCALE}>
        {jet}
      </Text>
      <Text variant="small" tone={signal ?? 'quiet'} centred maxScale={MAX_SCALE} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

export const ChartTable = memo(function ChartTable({ chart }: { chart: ChartText }) {
  const styles = useStyles();
  const rows = chart.rows.map(({ label, cells }) => (
    <View key={label} role="row" style={styles.row}>
      <Heading text={label} role="rowheader" />
      {cells.map((cell, column) => (
        <Cell key={chart.headings[column + 1]} {...cell} />
      ))}
    </View>
  ));
  const atOnce = useWide() ? rows.length : FIRST_ROWS;
  return (
    <Stack gap="s">
      <Text variant="smallStrong" tone="quiet" centred role="heading" aria-level={2}>
        {chart.title}
      </Text>
      <View role="table" aria-label={chart.title} testID="jet-chart" style={styles.table}>
        <View role="row" style={styles.headings}>
          {chart.headings.map((text) => (
            <Heading key={text} text={text} role="columnheader" />
          ))}
        </View>
        {rows.slice(0, atOnce)}
        <Later>{rows.slice(atOnce)}</Later>
      </View>
      {chart.boxed && (
        <Text variant="smallStrong" tone="right" testID="chart-boxed">
          {chart.boxed}
        </Text>
      )}
    </Stack>
  );
});

const useStyles = themedStyles((colours) => ({
  table: {
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
    overflow: 'hidden',
  },
  headings: { flexDirection: 'row', paddingVertical: SPACE.xs, backgroundColor: colours.sunken },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.hairline },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
  },
  jet: { justifyContent: 'flex-start' },
  leave: { backgroundColor: colours.rightWash, borderColor: colours.right, borderRadius: RADIUS },
  warns: { backgroundColor: colours.leanWash },
  today: { backgroundColor: colours.accent, borderColor: colours.onAccent, borderRadius: RADIUS },
  note: { fontSize: 13, lineHeight: 15, marginTop: -2 },
}));
