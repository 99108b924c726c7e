import { lazy, Suspense, startTransition, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { clearFilter, isFiltering, useListFilter } from '../../state/setups/filter';
import { useGraphSetups, useSetupList } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { PEN_COUNT } from '../../ui/chart/lines';
import { Columns, Stack } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { useContentStyle } from '../../ui/Screen';
import { SPACE, useWide } from '../../ui/theme';
import { FirstRun } from '../../widgets/setup/FirstRun';
import { setupCurves } from '../../widgets/setup/setupCurves';
import { useReference } from '../../widgets/setup/useReference';
import { TabPage } from '../../widgets/TabPage';
import { FilterBar } from './FilterBar';
import { HomeGraph } from './HomeGraph';
import { SetupRow } from './SetupRow';
import { Welcome } from './Welcome';

const SetupMenu = lazy(async () => ({ default: (await import('../../widgets/setup/SetupMenu')).SetupMenu }));

/** As many rows as a tall phone shows. */
const SCREENFUL = 6;

const open = (name: 'adapt' | 'compare' | 'wizard') => () => services().navigator.open(name, {});

export function SimulationScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const contentStyle = useContentStyle();
  const filter = useListFilter();
  const filtering = isFiltering(filter);
  const reference = useStore((state) => state.reference);
  const proven = useReference();
  const list = useSetupList(filter);
  // One more than there are pens, since the reference may be among them. A search hides a phone's graph.
  const graphed = useGraphSetups(wide ? filter : { ...filter, search: '' }, PEN_COUNT + 1).data;
  const [menuFor, setMenuFor] = useState<Setup | null>(null);
  const openMenu = useCallback((setup: Setup) => startTransition(() => setMenuFor(setup)), []);

  // A new filter's first screenful is drawn before the rest, so many matches take no longer than a few.
  const [listedFor, setListedFor] = useState(filter);
  if (!list.isPlaceholderData && listedFor !== filter) setListedFor(filter);
  const justListed = useDeferredValue(listedFor) !== listedFor;
  const rows = useMemo(() => {
    const setups = list.data ?? [];
    const all =
      reference && !filtering ? [reference, ...setups.filter(({ id }) => id !== reference.id)] : setups;
    return justListed ? all.slice(0, SCREENFUL) : all;
  }, [list.data, reference, filtering, justListed]);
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
  const graph = loaded && !empty && <HomeGraph curves={curves} more={more} filtering={filtering} />;

  return (
    <TabPage
      title={t('tabs.simulation')}
      testID="home"
      scroll={empty}
      aside={wide && graph}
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
        <FlatList
          data={rows}
          extraData={curves}
          renderItem={({ item }) => {
            const curve = curves.find(({ key }) => key === item.id);
            return <SetupRow setup={item} pen={curve?.pen} tag={curve?.tag} onMenu={openMenu} />;
          }}
          onEndReached={() => !justListed && list.hasNextPage && !list.isFetching && list.fetchNextPage()}
          initialNumToRender={SCREENFUL}
          maxToRenderPerBatch={3}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.rows]}
          ListHeaderComponent={
            <Stack gap="s">
              {newest && !filtering && <FirstRun setup={newest} />}
              <FilterBar />
              {!wide && !filter.search && graph}
              {!reference && newest?.advised?.basis.kind !== 'baseline' && (
                <Banner testID="no-reference" text={t('home.noReference')} />
              )}
            </Stack>
          }
          ListEmptyComponent={
            <Message icon="search" title={t('home.noMatch')} testID="no-match">
              <Button label={t('home.showAll')} onPress={clearFilter} testID="clear-filter" />
            </Message>
          }
        />
      )}
      <Suspense>
        {menuFor && <SetupMenu setup={menuFor} onClose={() => setMenuFor(null)} onDuplicated={clearFilter} />}
      </Suspense>
    </TabPage>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.s } });
