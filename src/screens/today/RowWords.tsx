import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { AlarmFlag } from '../../widgets/mixture/LeanFlag';
import { useFormat } from '../../widgets/useFormat';
import type { Gist } from './gist';

const Parts = memo(function Parts({ parts }: { parts: Gist['changes' | 'settings'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bare = (value: string | number) => (typeof value === 'number' ? format.number(value, 2, 0) : value);
  return parts.map((change: Gist['changes' | 'settings'][number]) => {
    const [part, to] = [t(`terms.field.${change.part}`), bare(change.to)];
    return (
      <Text key={change.part} variant="smallStrong" testID={`change-${change.part}`}>
        {'from' in change ? t('advice.change', { part, from: bare(change.from), to }) : `${part} ${to}`}
      </Text>
    );
  });
});

function Note({ note }: { note: NonNullable<Gist['note']> }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="caution" testID={`note-${note}`}>
      {t(`today.note.${note}`)}
    </Text>
  );
}

const IfLeft = memo(function IfLeft({ jet, level }: { jet: number; level: Gist['warningIfLeft'] }) {
  const { t } = useTranslation();
  if (level)
    return (
      <AlarmFlag
        alarm={level}
        text={t(`today.left.${level === 'leanWithoutAir' ? 'markedLean' : level}`, { jet })}
      />
    );
  return (
    <Text variant="small" tone="quiet">
      {t('today.nowOn', { jet })}
    </Text>
  );
});

const Cautions = memo(function Cautions({
  warning,
  jetToGet,
  lacks,
  doubted,
}: Pick<Gist, 'warning' | 'jetToGet' | 'lacks' | 'doubted'>) {
  const { t } = useTranslation();
  return (
    <>
      {warning && <AlarmFlag alarm={warning} />}
      {doubted && <Flag tone="lean" text={t('run.doubt.flag')} testID="flag-doubt" />}
      {jetToGet !== null && <Flag tone="lean" text={t('advice.get', { jet: jetToGet })} />}
      {lacks !== null && <Flag tone="caution" text={t('today.lacks', { jet: lacks })} testID="flag-lacks" />}
    </>
  );
});

/** What stands beside a row's plate: the name, any other part to change, and every warning. */
export const RowWords = memo(function RowWords({ gist }: { gist: Gist }) {
  const { name, leave, fittedJet, warningIfLeft } = gist;
  return (
    <View testID="row-words" style={styles.lines}>
      <View style={styles.line}>
        <Text variant="strong">{name}</Text>
        {fittedJet !== null && (!leave || warningIfLeft) && <IfLeft jet={fittedJet} level={warningIfLeft} />}
        {gist.note && <Note note={gist.note} />}
      </View>
      <View style={styles.line}>
        <Parts parts={fittedJet === null ? gist.settings : gist.changes} />
        <Cautions warning={gist.warning} jetToGet={gist.jetToGet} lacks={gist.lacks} doubted={gist.doubted} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
