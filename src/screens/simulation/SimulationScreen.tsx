import { lazy, Suspense, startTransition, useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { clearFilter, isFiltering, useListFilter } from '../../state/setups/filter';
import { useGraphSetups, useSetupList } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { PEN_COUNT } from '../../ui/chart/lines';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { useWide } from '../../ui/theme';
import { FirstRun } from '../../widgets/setup/FirstRun';
import { setupCurves } from '../../widgets/setup/setupCurves';
import { useReference } from '../../widgets/setup/useReference';
import { TabPage } from '../../widgets/TabPage';
import { FilterBar } from './FilterBar';
import { HomeGraph } from './HomeGraph';
import { SetupList } from './SetupList';
import { Welcome } from './Welcome';

const SetupMenu = lazy(async () => ({ default: (await import('../../widgets/setup/SetupMenu')).SetupMenu }));

const open = (name: 'adapt' | 'compare' | 'wizard') => () => services().navigator.open(name, {});

export function SimulationScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const filter = useListFilter();
  const reference = useStore((state) => state.reference);
  const proven = useReference();
  const list = useSetupList(filter);
  // One more than there are pens, since the reference may be among them. A search hides a phone's graph.
  const graphed = useDeferredValue(
    useGraphSetups(wide ? filter : { ...filter, search: '' }, PEN_COUNT + 1).data,
  );
  const [menuFor, setMenuFor] = useState<Setup | null>(null);
  const openMenu = useCallback((setup: Setup) => startTransition(() => setMenuFor(setup)), []);

  const [listedFor, setListedFor] = useState(filter);
  if (!list.isPlaceholderData && listedFor !== filter) setListedFor(filter);
  const filtering = isFiltering(filter);
  const rows = useMemo(() => {
    const setups = list.data ?? [];
    return reference && !filtering ? [reference, ...setups.filter(({ id }) => id !== reference.id)] : setups;
  }, [list.data, reference, filtering]);
  const curves = useMemo(
    () => setupCurves(proven?.hidden ? null : proven, graphed?.setups ?? [], t),
    [proven, graphed, t],
  );

  const newest = list.data?.[0];
  const loaded = list.data !== undefined;
  const empty = loaded && rows.length === 0 && !filtering && !list.isPlaceholderData;
  const more = Boolean(
    graphed?.more || graphed?.setups.some(({ id }) => !curves.some(({ key }) => key === id)),
  );
  const graph = useMemo(
    () => <HomeGraph curves={curves} more={more} filtering={filtering} />,
    [curves, more, filtering],
  );
  const showsGraph = !wide && !filter.search;
  const header = useMemo(
    () => (
      <>
        {newest && !filtering && <FirstRun setup={newest} />}
        <FilterBar />
        {showsGraph && graph}
        {!reference && newest?.advised?.basis.kind !== 'baseline' && (
          <Banner testID="no-reference" text={t('home.noReference')} />
        )}
      </>
    ),
    [newest, filtering, showsGraph, graph, reference, t],
  );

  return (
    <TabPage
      title={t('tabs.simulation')}
      testID="home"
      scroll={empty}
      aside={wide && loaded && !empty && graph}
      actions={
        !empty && (
          <IconButton
            icon="compare"
            label={t('compare.title')}
            onPress={open('compare')}
            testID="open-compare"
          />
        )
      }
      footer={
        loaded &&
        !empty && (
          <Columns>
            <Button icon="air" label={t('adapt.quickTitle')} onPress={open('adapt')} testID="quick-jet" />
            <Button
              kind="primary"
              icon="add"
              label={t('home.new')}
              onPress={open('wizard')}
              testID="new-setup"
            />
          </Columns>
        )
      }
    >
      {list.isError && (
        <Message icon="warning" title={t('home.failed')}>
          <Button label={t('home.retry')} onPress={() => list.refetch()} />
        </Message>
      )}
      {empty && <Welcome />}
      {loaded && !empty && (
        <SetupList rows={rows} filter={listedFor} curves={curves} header={header} onMenu={openMenu} />
      )}
      <Suspense>
        {menuFor && <SetupMenu setup={menuFor} onClose={() => setMenuFor(null)} onDuplicated={clearFilter} />}
      </Suspense>
    </TabPage>
  );
}
