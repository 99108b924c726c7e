import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { clearFilter } from '../../state/setups/filter';
import { type SetupFilter, useSetupList } from '../../state/setups/queries';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { useContentStyle } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import type { Curve } from '../../widgets/mixture/MixtureGraph';
import { SetupRow } from './SetupRow';

/** As many rows as a tall phone shows. */
const SCREENFUL = 6;

type Props = {
  rows: readonly Setup[];
  /** What the rows were asked for with. */
  filter: SetupFilter;
  curves: readonly Curve[];
  header: ReactNode;
  onMenu: (setup: Setup) => void;
};

/** A list says only once that it has reached its end, and that may be while it is being read again. */
function NextPage({ filter }: Pick<Props, 'filter'>) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = useSetupList(filter);
  const canAsk = hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (canAsk) fetchNextPage();
  }, [canAsk, fetchNextPage]);
  return null;
}

export function SetupList({ rows, filter, curves, header, onMenu }: Props) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  // A new filter's first screenful is drawn before the rest, so many matches take no longer than a few.
  const drawn = useDeferredValue(filter) === filter ? rows : rows.slice(0, SCREENFUL);

  const [endedAt, setEndedAt] = useState<string | null | undefined>(null);

  return (
    <FlatList
      data={drawn}
      extraData={curves}
      renderItem={({ item }) => {
        const curve = curves.find(({ key }) => key === item.id);
        return <SetupRow setup={item} pen={curve?.pen} tag={curve?.tag} onMenu={onMenu} />;
      }}
      onEndReached={() => setEndedAt(drawn.at(-1)?.id)}
      onEndReachedThreshold={1}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.rows]}
      ListHeaderComponent={<Stack gap="s">{header}</Stack>}
      ListFooterComponent={endedAt === rows.at(-1)?.id ? <NextPage filter={filter} /> : null}
      ListEmptyComponent={
        <Message icon="search" title={t('home.noMatch')} testID="no-match">
          <Button label={t('home.showAll')} onPress={clearFilter} testID="clear-filter" />
        </Message>
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.s } });
