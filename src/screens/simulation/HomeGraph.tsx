import { memo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { type Curve, Legend, MixtureGraph } from '../../widgets/mixture/MixtureGraph';

type Props = {
  curves: readonly Curve[];
  /** Whether visible setups were left out. */
  more: boolean;
  /** The reference is drawn whatever the filter, so it may have no row to name it. */
  filtering: boolean;
};

export const HomeGraph = memo(function HomeGraph({ curves, more, filtering }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  const note =
    curves.length === 0 ? t('home.nothingDrawn') : more && t('home.someDrawn', { lines: curves.length });
  return (
    <Panel>
      {filtering && <Legend curves={curves.filter(({ pen }) => pen === 'bold')} />}
      <MixtureGraph curves={curves} height={wide ? 420 : 176} />
      {note && (
        <Text variant="small" tone="quiet" centred testID="graph-note">
          {note}
        </Text>
      )}
    </Panel>
  );
});
