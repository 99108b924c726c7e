import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PartChange } from '../../core/answer/answer';
import { restsOnSample } from '../../core/recommend/standing';
import type { Reading } from '../../core/records/reading';
import { timestamp } from '../../state/services';
import { Flag } from '../../ui/Flag';
import { Stack } from '../../ui/Layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { SPACE, useWide } from '../../ui/theme';
import { AirSummary } from '../../widgets/air/AirSummary';
import { engineName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { EntryPlate } from './KartCard';
import type { Entry } from './useEntries';

const isTrim = ({ part }: PartChange) => part === 'clip' || part === 'airScrewTurns';

/** Whether the answer in short would mislead: a part is swapped, it is only an estimate, or it carries a warning. */
const hasMoreToSay = ({
  recommendation: { advice, presetStatus, mainJet, source },
  knowsFitted,
  kart,
}: Entry) =>
  !advice ||
  presetStatus !== null ||
  mainJet.jetToGet !== null ||
  restsOnSample(source) ||
  !knowsFitted ||
  (kart !== null && source.kind === 'reference') ||
  advice.warnings.some(({ level }) => level !== 'note') ||
  advice.changes.some((change) => change.part !== 'mainJet' && !isTrim(change));

const ANSWER_WIDTH = 92;

type Props = { entries: readonly Entry[]; weather: Reading | null; onOpen: (id: string) => void };

const Answer = memo(function Answer({ entry, onOpen }: Pick<Props, 'onOpen'> & { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { advice, mainJet, source } = entry.recommendation;
  const width = ANSWER_WIDTH * useTextScale();
  return (
    <Tap onPress={() => onOpen(entry.id)} testID="board-answer" style={[styles.answer, { width }]}>
      <EntryPlate entry={entry} size="small" />
      <Text variant="smallStrong" numberOfLines={3} centred>
        {entry.name || engineName(source.tune, t)}
      </Text>
      {entry.knowsFitted &&
        advice?.changes.filter(isTrim).map(({ part, to }) => (
          <Text key={part} variant="small" centred>
            {t(`terms.field.${part}`)} {format.number(Number(to), 2, 0)}
          </Text>
        ))}
      {!advice && mainJet.jetToGet !== null && (
        <Text variant="smallStrong" tone="lean" centred>
          {t('advice.get', { jet: mainJet.jetToGet })}
        </Text>
      )}
      {hasMoreToSay(entry) && <Flag centred tone="caution" text={t('board.seeCard')} />}
    </Tap>
  );
});

/** Every answer at a glance, and the air that they are for. It stays in view while the air is typed. */
export function Glance({ entries, weather, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  if (!weather) return <Text tone="quiet">{t('board.enterAir')}</Text>;
  const { observedAt, caveats } = weather;
  return (
    <Stack gap="xs">
      <ScrollView
        horizontal={!wide}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.answers, wide && styles.wrapped]}
      >
        {entries.map((entry) => (
          <Answer key={entry.id} entry={entry} onOpen={onOpen} />
        ))}
      </ScrollView>
      <AirSummary weather={weather} />
      {observedAt && caveats.includes('stale') && (
        <Flag
          tone="lean"
          text={t('board.oldAir', { age: format.age(observedAt, timestamp()) })}
          testID="old-air"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexGrow: 1, alignItems: 'flex-start', gap: SPACE.s },
  wrapped: { flexWrap: 'wrap' },
  answer: { maxWidth: 190, flexGrow: 1 },
});
