import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE, type Tone } from './theme';

export type Fact = { label: string; value: string; tone?: Tone; testID?: string };

/** Labelled values in a grid. Entries that are `false` or null are left out. */
export function Facts({ facts, columns = 2 }: { facts: readonly (Fact | false | null)[]; columns?: 2 | 3 }) {
  return (
    <View style={styles.grid}>
      {facts.map(
        (fact) =>
          fact && (
            <View
              key={fact.label}
              accessible
              style={[styles.fact, { width: columns === 2 ? '50%' : '33.33%' }]}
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
