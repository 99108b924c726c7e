import { memo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { isFiltering, useListFilter } from '../../state/setups/filter';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { Legend, MixtureGraph } from '../../widgets/mixture/MixtureGraph';
import { useCurves } from './useCurves';

const Graph = memo(MixtureGraph);

export const HomeGraph = memo(function HomeGraph() {
  const { t } = useTranslation();
  const wide = useWide();
  const filter = useListFilter();
  const { curves, more } = useCurves(filter);
  const note =
    curves.length === 0 ? t('home.nothingDrawn') : more && t('home.someDrawn', { lines: curves.length });
  return (
    <Panel>
      {/* The reference is drawn whatever the filter, so it may have no row to name it. */}
      {isFiltering(filter) && <Legend curves={curves.filter(({ pen }) => pen === 'bold')} />}
      <Graph curves={curves} height={wide ? 420 : 176} />
      {note && (
        <Text variant="small" tone="quiet" centred testID="graph-note">
          {note}
        </Text>
      )}
    </Panel>
  );
});
