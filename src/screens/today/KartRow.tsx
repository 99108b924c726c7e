import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../../ui/Flag';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useNarrow, useTextScale } from '../../ui/textScale';
import { COMPACT_CONTROL, SPACE } from '../../ui/theme';
import { useFormat } from '../../widgets/useFormat';
import { AnswerPlate } from './AnswerPlate';
import type { Gist } from './gist';
import { type OnRowAction, RowKeys } from './RowKeys';

const TONES = { danger: 'lean', caution: 'caution' } as const;

const Chevron = memo(() => <Icon name="chevron" tone="quiet" size={20} />);

const Changes = memo(function Changes({ changes }: Pick<Gist, 'changes'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const bare = (value: string | number) => (typeof value === 'number' ? format.number(value, 2, 0) : value);
  return changes.map(({ part, from, to }) => (
    <Text key={part} variant="smallStrong" testID={`change-${part}`}>
      {t('advice.change', { part: t(`terms.field.${part}`), from: bare(from), to: bare(to) })}
    </Text>
  ));
});

const IfLeft = memo(function IfLeft({ jet, level }: { jet: number; level: Gist['warningIfLeft'] }) {
  const { t } = useTranslation();
  if (level)
    return <Flag tone={TONES[level]} text={t(`today.left.${level}`, { jet })} testID={`flag-${level}`} />;
  return (
    <Text variant="small" tone="quiet">
      {t('today.nowOn', { jet })}
    </Text>
  );
});

const Cautions = memo(function Cautions({
  warning,
  jetToGet,
  note,
}: Pick<Gist, 'warning' | 'jetToGet' | 'note'>) {
  const { t } = useTranslation();
  return (
    <>
      {warning && (
        <Flag tone={TONES[warning]} text={t(`mixture.level.${warning}`)} testID={`flag-${warning}`} />
      )}
      {jetToGet !== null && <Flag tone="lean" text={t('advice.get', { jet: jetToGet })} />}
      {note && (
        <Text variant="small" tone="caution" testID={`note-${note}`}>
          {t(`today.note.${note}`)}
        </Text>
      )}
    </>
  );
});

type Props = { gist: Gist; roomy: boolean; onAction: OnRowAction };

/** One kart: its answer, which opens its card, and the keys for what happens next. */
export const KartRow = memo(function KartRow({ gist, roomy, onAction }: Props) {
  const { id, name, answered, jet, leave, fittedJet, warningIfLeft } = gist;
  const scale = useTextScale();
  const keysBeside = !useNarrow() && scale === 1 && !roomy;
  return (
    <View
      role="group"
      aria-label={name}
      testID="board-card"
      style={keysBeside ? styles.tightRow : styles.row}
    >
      <Tap
        onPress={() => onAction(id, 'open')}
        testID={answered ? 'board-answer' : 'no-answer'}
        style={styles.answer}
      >
        <View style={styles.plate}>
          <AnswerPlate jet={jet} leave={leave} size={roomy ? 'large' : 'small'} />
        </View>
        <View style={[styles.words, keysBeside && styles.aboveKeys]}>
          <View style={styles.lines}>
            <View style={styles.line}>
              <Text variant="strong">{name}</Text>
              {fittedJet !== null && (!leave || warningIfLeft) && (
                <IfLeft jet={fittedJet} level={warningIfLeft} />
              )}
            </View>
            <View style={styles.line}>
              <Changes changes={gist.changes} />
              <Cautions warning={gist.warning} jetToGet={gist.jetToGet} note={gist.note} />
            </View>
          </View>
          <Chevron />
        </View>
      </Tap>
      {/* A button may not hold others, so the keys lie over the corner that the answer leaves free. */}
      <View style={keysBeside ? styles.keysBeside : styles.keysBelow}>
        <RowKeys id={id} canFit={gist.canFit} canJudge={gist.canJudge} evo={gist.evo} onAction={onAction} />
      </View>
    </View>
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
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  keysBeside: { marginTop: -COMPACT_CONTROL, marginLeft: PLATE_WIDTH + SPACE.s },
  keysBelow: { marginTop: SPACE.s },
});
