import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../../ui/Flag';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useFormat } from '../../widgets/useFormat';
import type { Gist } from './gist';

const TONES = { danger: 'lean', caution: 'caution' } as const;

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

/** What stands beside a row's plate: the name, any other part to change, and every warning. */
export const RowWords = memo(function RowWords({ gist }: { gist: Gist }) {
  const { name, leave, fittedJet, warningIfLeft } = gist;
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Text variant="strong">{name}</Text>
        {fittedJet !== null && (!leave || warningIfLeft) && <IfLeft jet={fittedJet} level={warningIfLeft} />}
      </View>
      <View style={styles.line}>
        <Changes changes={gist.changes} />
        <Cautions warning={gist.warning} jetToGet={gist.jetToGet} note={gist.note} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
