import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { COMPACT_CONTROL, SPACE } from '../../ui/theme';
import { AnswerPlate } from './AnswerPlate';
import { useEntries } from './entries';
import type { Gist } from './gist';
import { type OnRowAction, RowKeys } from './RowKeys';
import { RowWords } from './RowWords';

/** `tight` has the keys beside a small plate; the others have them below. */
export type RowLayout = 'tight' | 'small' | 'large';

const Jet = memo(function Jet({ id, size }: { id: string; size: 'small' | 'large' }) {
  const { jet = null, leave = false } = useEntries().jets.get(id) ?? {};
  return <AnswerPlate jet={jet} leave={leave} size={size} />;
});

type Props = { gist: Gist; layout: RowLayout; onAction: OnRowAction };

/** One kart: its answer, which opens its card, and the keys for what happens next. */
export const KartRow = memo(function KartRow({ gist, layout, onAction }: Props) {
  const { id, name, answered, canFit, canJudge, evo, verdict } = gist;
  const tight = layout === 'tight';
  return (
    <View
      id={`kart-row-${id}`}
      role="group"
      aria-label={name}
      testID="board-card"
      style={tight ? styles.tightRow : styles.row}
    >
      <Tap
        onPress={() => onAction(id, 'open')}
        testID={answered ? 'board-answer' : 'no-answer'}
        style={styles.answer}
      >
        <View id={tight ? `kart-plate-${id}` : undefined} style={tight ? styles.fixedPlate : styles.plate}>
          <Jet id={id} size={layout === 'large' ? 'large' : 'small'} />
        </View>
        <View style={[styles.words, tight && styles.aboveKeys]}>
          <RowWords gist={gist} />
          <Icon name="chevron" tone="quiet" size={20} />
        </View>
      </Tap>
      {/* A button may not hold others, so the keys lie over the corner that the answer leaves free. */}
      {(tight || canFit || canJudge) && (
        <View style={tight ? styles.keysBeside : styles.keysBelow}>
          <RowKeys {...{ id, canFit, canJudge, evo, verdict, onAction }} roomy={layout === 'large'} />
        </View>
      )}
    </View>
  );
});

const PLATE_WIDTH = 86;

const styles = StyleSheet.create({
  row: { padding: SPACE.s },
  tightRow: { paddingLeft: SPACE.s, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  answer: { flexDirection: 'row', gap: SPACE.s },
  plate: { minWidth: PLATE_WIDTH, justifyContent: 'center' },
  fixedPlate: { width: PLATE_WIDTH, height: 71, alignSelf: 'center' },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: COMPACT_CONTROL + 2 },
  aboveKeys: { marginBottom: COMPACT_CONTROL },
  keysBeside: { marginTop: -COMPACT_CONTROL, marginLeft: PLATE_WIDTH + SPACE.s },
  keysBelow: { marginTop: SPACE.s },
});
