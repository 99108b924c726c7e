import { lazy, memo, Suspense, startTransition, useCallback, useMemo, useState } from 'react';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { clearFilter, isFiltering, useListFilter } from '../../state/setups/filter';
import { useSetupList } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { useWide } from '../../ui/theme';
import { FirstRun } from '../../widgets/setup/FirstRun';
import { FilterBar } from './FilterBar';
import { HomeGraph } from './HomeGraph';
import { SetupList } from './SetupList';
import { useCurves } from './useCurves';

const SetupMenu = lazy(async () => ({ default: (await import('../../widgets/setup/SetupMenu')).SetupMenu }));

/** The setups that the filter leaves, under its controls. */
export const Setups = memo(function Setups() {
  const { t } = useTranslation();
  const wide = useWide();
  const filter = useListFilter();
  const filtering = isFiltering(filter);
  const reference = useStore((state) => state.reference);
  const { data: setups, isError, isPlaceholderData, refetch } = useSetupList(filter);
  const { curves } = useCurves(filter);
  const [menuFor, setMenuFor] = useState<Setup | null>(null);
  const openMenu = useCallback((setup: Setup) => startTransition(() => setMenuFor(setup)), []);

  const [listedFor, setListedFor] = useState(filter);
  if (!isPlaceholderData && listedFor !== filter) setListedFor(filter);
  const rows = useMemo(
    () =>
      setups && reference && !filtering
        ? [reference, ...setups.filter(({ id }) => id !== reference.id)]
        : setups,
    [setups, reference, filtering],
  );

  const newest = setups?.[0];
  const header = (
    <>
      {newest && !filtering && <FirstRun setup={newest} />}
      <FilterBar />
      {!wide && !filter.search && <HomeGraph />}
      {!reference && newest?.advised?.basis.kind !== 'baseline' && (
        <Banner testID="no-reference" text={t('home.noReference')} />
      )}
    </>
  );
  return (
    <>
      {isError && (
        <Message icon="warning" title={t('home.failed')}>
          <Button label={t('home.retry')} onPress={() => refetch()} />
        </Message>
      )}
      {rows && <SetupList rows={rows} filter={listedFor} curves={curves} header={header} onMenu={openMenu} />}
      <Suspense>
        {menuFor && <SetupMenu setup={menuFor} onClose={() => setMenuFor(null)} onDuplicated={clearFilter} />}
      </Suspense>
    </>
  );
});
