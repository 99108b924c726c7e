import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Weather } from '../../core/records/weather';
import { isStale } from '../../core/weather/age';
import { recordFitted } from '../../state/karts';
import { useLatestAir } from '../../state/queries';
import { services, timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns, Inline, Stack } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { CheckRow, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { AirForm } from '../../widgets/air/AirForm';
import { AirSummary } from '../../widgets/air/AirSummary';
import { Page } from '../../widgets/Page';
import { engineName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { AddKart } from './AddKart';
import { EntryPlate, KartCard } from './KartCard';
import { useBoardAir } from './useBoardAir';
import { type Entry, useEntries } from './useEntries';

/** Whether the jet alone would mislead: other parts change, it is only an estimate, or it carries a warning. */
const hasMoreToSay = ({ recommendation: { advice, presetStatus, mainJet } }: Entry) =>
  !advice ||
  presetStatus !== null ||
  mainJet.jetToGet !== null ||
  advice.warnings.some(({ level }) => level !== 'note') ||
  advice.changes.some(({ part }) => part !== 'mainJet');

/** Every answer at a glance, and the air that they are for. It stays in view while the air is typed. */
function Glance({ entries, weather }: { entries: readonly Entry[]; weather: Weather | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!weather) return <Text tone="quiet">{t('board.enterAir')}</Text>;
  const { observedAt } = weather;
  return (
    <Stack gap="xs">
      <ScrollView horizontal tabIndex={0}>
        <Inline style={{ alignItems: 'flex-start' }}>
          {entries.map((entry) => (
            <Stack key={entry.id} gap="none" accessible testID="board-answer" style={{ width: 100 }}>
              <EntryPlate entry={entry} size="small" />
              <Text variant="smallStrong" numberOfLines={1} centred>
                {entry.name || engineName(entry.recommendation.source.tune, t)}
              </Text>
              {hasMoreToSay(entry) && <Flag tone="caution" text={t('board.seeCard')} />}
            </Stack>
          ))}
        </Inline>
      </ScrollView>
      <AirSummary weather={weather} />
      {observedAt && isStale(observedAt, timestamp()) && (
        <Flag
          tone="lean"
          text={t('board.oldAir', { age: format.age(observedAt, timestamp()) })}
          testID="old-air"
        />
      )}
    </Stack>
  );
}

function Board({ latest }: { latest: Weather | undefined }) {
  const { t } = useTranslation();
  const wide = useWide();
  const air = useBoardAir(latest);
  const entries = useEntries(air.weather);
  const karts = useStore((state) => state.karts);
  const hasSubject = useStore((state) => state.reference !== null) || karts.length > 0;
  const [adding, setAdding] = useState(false);
  const [wet, setWet] = useState(false);
  // A baseline is fitted one kart at a time, by naming its carburetor.
  const fits = entries.flatMap(({ fit, recommendation }) =>
    fit && !recommendation.confirmCarburetor ? fit : [],
  );
  const form = (
    <AirForm draft={air.draft} onChange={air.setDraft} trackId={air.trackId} onTrack={air.setTrack} />
  );

  return (
    <Page
      title={t('home.board')}
      help="board"
      testID="board"
      pinAside
      aside={
        hasSubject && (
          <>
            <Glance entries={entries} weather={air.weather} />
            {wide && form}
          </>
        )
      }
      footer={
        <Columns>
          <Button icon="add" label={t('board.addKart')} onPress={() => setAdding(true)} testID="add-kart" />
          {hasSubject && (
            <Button
              kind="primary"
              icon="check"
              label={t('board.allFitted')}
              disabled={fits.length === 0}
              onPress={() => recordFitted(fits)}
              testID="fitted-all"
            />
          )}
        </Columns>
      }
    >
      {!hasSubject && <Message icon="board" title={t('board.empty')} text={t('board.emptyDetail')} />}
      {hasSubject && !wide && form}
      {karts.length > 0 && air.weather && (
        <CheckRow
          flush
          label={t('board.wet')}
          detail={t('board.wetDetail')}
          value={wet}
          onChange={setWet}
          testID="wet"
        />
      )}
      {entries.map((entry) => (
        <KartCard key={entry.id} entry={entry} wet={wet} />
      ))}
      {karts.length > 0 && !air.weather && (
        <Panel rows>
          {karts.map(({ id, name }) => (
            <Row
              key={id}
              label={name}
              onPress={() => services().navigator.open('kart', { kartId: id })}
              testID="open-kart"
            />
          ))}
        </Panel>
      )}
      {adding && <AddKart onClose={() => setAdding(false)} />}
    </Page>
  );
}

export function BoardScreen() {
  const latest = useLatestAir();
  return latest.isPending ? null : <Board latest={latest.data?.weather} />;
}
