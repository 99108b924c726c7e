import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { KartCard } from './KartCard';
import type { Entry } from './useEntries';

/** As many cards as can be in view beside the air form. */
const NEVER_BEHIND = 3;

const Card = memo(KartCard);

type Props = { entry: Entry; place: number; wet: boolean };

/**
 * Cards take far longer to draw than the answers above them, so they follow a moment later. Until then a
 * card takes no taps, and one for other air fades.
 */
export const DeferredCard = memo(function DeferredCard({ entry, place, wet }: Props) {
  const deferred = useDeferredValue<Entry | null>(entry, null);
  if (!deferred) return null;
  const drawn = place < NEVER_BEHIND ? entry : deferred;
  const otherAir = drawn.request.weather !== entry.request.weather;
  return (
    <View role="article" style={[drawn !== entry && styles.behind, otherAir && styles.faded]}>
      <Card entry={drawn} wet={wet} />
    </View>
  );
});

const styles = StyleSheet.create({ behind: { pointerEvents: 'none' }, faded: { opacity: 0.15 } });
