import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useNarrow, useTextScale } from './textScale';
import { SPACE, type Tone } from './theme';

export type Fact = { label: string; value: string; tone?: Tone; testID?: string };

/** Labelled values in a grid. Entries that are `false` or null are left out. */
export function Facts({ facts, columns = 2 }: { facts: readonly (Fact | false | null)[]; columns?: 2 | 3 }) {
  const fitting = Math.max(1, Math.round((useNarrow() ? 2 : columns) / useTextScale()));
  return (
    <View style={styles.grid}>
      {facts.map(
        (fact) =>
          fact && (
            <View
              key={fact.label}
              accessible
              style={[styles.fact, { width: `${Math.floor(100 / fitting)}%` }]}
            >
              <Text variant="small" tone="quiet">
                {fact.label}
              </Text>
              <Text variant="figure" tone={fact.tone} testID={fact.testID}>
                {fact.value}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m },
  fact: { paddingRight: SPACE.s, justifyContent: 'space-between' },
});
