import { useState } from 'react';
import type { WeekendFilter } from '../../core/weekend/weekends';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { useWeekends } from '../../state/weekend/weekends';
import { Button, IconButton } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { RestoreOutcome, useRestore } from '../../widgets/backup/RestoreOutcome';
import { type Facet, FacetChips, FacetDialog, optionOf } from '../../widgets/Facets';
import { AddKartButton } from '../../widgets/karts/AddKartButton';
import { ImportLoggerButton } from '../../widgets/loggers/ImportLoggerButton';
import { useDoubted } from '../../widgets/runs/WasItLean';
import { TabPage } from '../../widgets/TabPage';
import { WeekendRow } from './WeekendRow';

const FIRST_PAGE = 8;
const LATER_PAGES = 30;

export function LogbookScreen() {
  const { t } = useTranslation();
  const karts = useStore((store) => store.karts);
  const tracks = useStore((store) => store.tracks);
  const restore = useRestore();
  const [chosen, setChosen] = useState<WeekendFilter>({});
  const [choosing, setChoosing] = useState(false);
  const [count, setCount] = useState(FIRST_PAGE);
  // A filter ends with the kart or track that it names.
  const filter = {
    kartId: karts.find(({ id }) => id === chosen.kartId)?.id,
    trackId: tracks.find(({ id }) => id === chosen.trackId)?.id,
  };
  const weekends = useWeekends(filter, count + 1);
  const doubted = new Set(useDoubted().map(({ runId }) => runId));
  const facet = (key: keyof WeekendFilter, label: string, options: Facet['options']): Facet => ({
    label,
    options,
    value: filter[key],
    onChange: (value) => setChosen({ ...chosen, [key]: value }),
    testID: key,
  });
  const facets = [
    facet('kartId', t('terms.field.kart'), karts.map(optionOf)),
    facet('trackId', t('terms.field.track'), tracks.map(optionOf)),
  ];

  return (
    <TabPage
      title={t('tabs.logbook')}
      help="logbook"
      testID="logbook"
      actions={
        (karts.length > 1 || tracks.length > 1) && (
          <IconButton
            icon="filter"
            label={t('home.filter')}
            onPress={() => setChoosing(true)}
            testID="filter-weekends"
          />
        )
      }
      footer={
        karts.length === 0 ? (
          <AddKartButton />
        ) : (
          <Columns>
            <Button
              icon="add"
              label={t('run.add')}
              onPress={() => services().navigator.open('addRun', filter)}
              testID="add-run"
            />
            <ImportLoggerButton kind="primary" />
          </Columns>
        )
      }
    >
      <FacetChips facets={facets} />
      {weekends.length > 0 ? (
        <Panel rows>
          {weekends.slice(0, count).map((weekend) => (
            <WeekendRow
              key={`${weekend.firstDay} ${weekend.trackId}`}
              weekend={weekend}
              kartId={filter.kartId}
              doubted={doubted}
            />
          ))}
          {weekends.length > count && (
            <Row
              label={t('weekend.older')}
              onPress={() => setCount(count + LATER_PAGES)}
              testID="older-weekends"
            />
          )}
        </Panel>
      ) : filter.kartId || filter.trackId ? (
        <Message icon="filter" title={t('weekend.noMatch')} />
      ) : (
        <Message icon="logbook" title={t('weekend.empty')} text={t('weekend.emptyDetail')} />
      )}
      <Panel rows>
        <Row
          icon="download"
          label={t('weekend.receive')}
          detail={t('weekend.receiveDetail')}
          onPress={() => restore.open()}
          testID="receive-weekend"
        />
        {weekends.length > 0 && (
          <Row
            icon="air"
            label={t('meter.import')}
            onPress={() => services().navigator.open('importMeter', {})}
            testID="logbook-import-meter"
          />
        )}
      </Panel>
      <RestoreOutcome {...restore} />
      {choosing && <FacetDialog facets={facets} onClose={() => setChoosing(false)} />}
    </TabPage>
  );
}
