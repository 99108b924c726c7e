import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { KartCard } from './KartCard';
import type { Entry } from './useEntries';

const Card = memo(KartCard);

type Props = {
  entry: Entry;
  wet: boolean;
  /** For a card that stands beside the air form. */
  atOnce: boolean;
};

/**
 * Cards take far longer to draw than the answers above them, so they follow a moment later. Until then a
 * card takes no taps, and one for other air fades.
 */
export const DeferredCard = memo(function DeferredCard({ entry, wet, atOnce }: Props) {
  const deferred = useDeferredValue<Entry | null>(entry, null);
  if (!deferred) return null;
  const drawn = atOnce ? entry : deferred;
  const otherAir = drawn.request.weather !== entry.request.weather;
  return (
    <View role="article" style={[drawn !== entry && styles.behind, otherAir && styles.faded]}>
      <Card entry={drawn} wet={wet} />
    </View>
  );
});

const styles = StyleSheet.create({ behind: { pointerEvents: 'none' }, faded: { opacity: 0.15 } });
