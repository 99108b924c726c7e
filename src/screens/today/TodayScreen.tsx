import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWetTrack } from '../../state/here/wetTrack';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { CheckRow, Row } from '../../ui/Row';
import { useWide } from '../../ui/theme';
import { AirForm } from '../../widgets/air/AirForm';
import { Dialog } from '../../widgets/Page';
import { TabPage } from '../../widgets/TabPage';
import { AddKart } from './AddKart';
import { AllFitted } from './AllFitted';
import { DeferredCard } from './DeferredCard';
import { Glance } from './Glance';
import { KartCard } from './KartCard';
import { useBoardAir } from './useBoardAir';
import { subjectsOf, useEntries } from './useEntries';

const CARDS_IN_VIEW = 3;

export function TodayScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const air = useBoardAir();
  const entries = useEntries(air.weather);
  const karts = useStore((state) => state.karts);
  const hasSubject = useStore((state) => subjectsOf(state).length > 0);
  const [adding, setAdding] = useState(false);
  const [wet, setWet] = useWetTrack();
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = entries.find(({ id }) => id === openId);
  // With no fresh air there is nothing to do but type it.
  const [wantsAir] = useState(hasSubject && (!air.weather || air.weather.caveats.includes('stale')));
  const form = (
    <AirForm
      autoFocus={wantsAir}
      draft={air.draft}
      onChange={air.setDraft}
      trackId={air.trackId}
      onTrack={air.setTrack}
    />
  );
  const wetRow = karts.length > 0 && (
    <CheckRow
      flush
      label={t('board.wet')}
      detail={t('board.wetDetail')}
      value={wet}
      onChange={setWet}
      testID="wet"
    />
  );

  return (
    <TabPage
      title={t('tabs.today')}
      help="board"
      testID="board"
      pinAside
      aside={
        hasSubject && (
          <>
            <Glance entries={entries} weather={air.weather} onOpen={setOpenId} />
            {wide && form}
          </>
        )
      }
      footer={
        <Columns>
          <Button
            kind={hasSubject ? 'secondary' : 'primary'}
            icon="add"
            label={t('board.addKart')}
            onPress={() => setAdding(true)}
            testID="add-kart"
          />
          {hasSubject && <AllFitted entries={entries} />}
        </Columns>
      }
    >
      {!hasSubject && <Message icon="board" title={t('board.empty')} text={t('board.emptyDetail')} />}
      {hasSubject && !wide && form}
      {air.weather && wetRow}
      {entries.map((entry, place) => (
        <DeferredCard key={entry.id} entry={entry} wet={wet} atOnce={wide && place < CARDS_IN_VIEW} />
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
      {opened && (
        <Dialog title={t('tabs.today')} onClose={() => setOpenId(null)} testID="opened-card">
          <KartCard entry={opened} wet={wet} onDone={() => setOpenId(null)} />
          {wetRow}
        </Dialog>
      )}
      {adding && <AddKart onClose={() => setAdding(false)} />}
    </TabPage>
  );
}
