import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { COMPACT_CONTROL, SPACE } from '../../ui/theme';
import { AnswerPlate } from './AnswerPlate';
import type { Gist } from './gist';
import { type OnRowAction, RowKeys } from './RowKeys';
import { RowWords } from './RowWords';

/** `tight` has the keys beside a small plate; the others have them below. */
export type RowLayout = 'tight' | 'small' | 'large';

type Figures = { gist: Gist; words: Gist };

// A keystroke changes only a row's plate and words, so these reach them past its frame and keys.
const RowFigures = createContext<Figures | null>(null);

function Jet({ size }: { size: 'small' | 'large' }) {
  const gist = use(RowFigures)?.gist;
  return gist && <AnswerPlate jet={gist.jet} leave={gist.leave} size={size} />;
}

function Words() {
  const words = use(RowFigures)?.words;
  return words && <RowWords gist={words} />;
}

type Common = { layout: RowLayout; onAction: OnRowAction };
type FrameProps = Common & Pick<Gist, 'id' | 'name' | 'answered' | 'canFit' | 'canJudge' | 'evo'>;

const Frame = memo(function Frame({ name, answered, layout, ...keys }: FrameProps) {
  const tight = layout === 'tight';
  return (
    <View
      id={`kart-row-${keys.id}`}
      role="group"
      aria-label={name}
      testID="board-card"
      style={tight ? styles.tightRow : styles.row}
    >
      <Tap
        onPress={() => keys.onAction(keys.id, 'open')}
        testID={answered ? 'board-answer' : 'no-answer'}
        style={styles.answer}
      >
        <View style={styles.plate}>
          <Jet size={layout === 'large' ? 'large' : 'small'} />
        </View>
        <View style={[styles.words, tight && styles.aboveKeys]}>
          <Words />
          <Icon name="chevron" tone="quiet" size={20} />
        </View>
      </Tap>
      {/* A button may not hold others, so the keys lie over the corner that the answer leaves free. */}
      {(tight || keys.canFit || keys.canJudge) && (
        <View style={tight ? styles.keysBeside : styles.keysBelow}>
          <RowKeys {...keys} />
        </View>
      )}
    </View>
  );
});

/** One kart: its answer, which opens its card, and the keys for what happens next. */
export const KartRow = memo(function KartRow({ gist, words, ...common }: Figures & Common) {
  const { id, name, answered, evo } = gist;
  const { canFit, canJudge } = words;
  return (
    <RowFigures value={{ gist, words }}>
      <Frame {...{ id, name, answered, canFit, canJudge, evo }} {...common} />
    </RowFigures>
  );
});

const PLATE_WIDTH = 86;

const styles = StyleSheet.create({
  row: { padding: SPACE.s },
  tightRow: { paddingLeft: SPACE.s, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  answer: { flexDirection: 'row', gap: SPACE.s },
  plate: { minWidth: PLATE_WIDTH, justifyContent: 'center' },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: COMPACT_CONTROL + 2 },
  aboveKeys: { marginBottom: COMPACT_CONTROL },
  keysBeside: { marginTop: -COMPACT_CONTROL, marginLeft: PLATE_WIDTH + SPACE.s },
  keysBelow: { marginTop: SPACE.s },
});
