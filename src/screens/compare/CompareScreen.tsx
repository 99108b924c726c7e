import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '../../core/routes';
import { useGraphSetups, useSetupsById } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { PEN_COUNT } from '../../ui/chart/lines';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { MixtureGraph } from '../../widgets/mixture/MixtureGraph';
import { Page } from '../../widgets/Page';
import { setupCurves } from '../../widgets/setup/setupCurves';
import { CompareTable } from './CompareTable';
import { SetupChooser } from './SetupChooser';

/** With nothing chosen, it opens on the newest setups, so that there is something to see at once. */
const COLUMNS_AT_FIRST = 3;

export function CompareScreen({ setupIds }: RouteParams['compare']) {
  const { t } = useTranslation();
  const wide = useWide();
  const reference = useStore((state) => state.reference);
  const newest = useGraphSetups({}, COLUMNS_AT_FIRST).data?.setups ?? [];
  const [picked, setPicked] = useState(setupIds?.split(',').slice(0, PEN_COUNT));
  const [choosing, setChoosing] = useState(false);

  const chosen = (picked ?? newest.map(({ id }) => id))
    .filter((id) => id !== reference?.id)
    .slice(0, picked ? PEN_COUNT : COLUMNS_AT_FIRST - (reference ? 1 : 0));
  const { data: setups = [], isFetching } = useSetupsById(chosen);
  const curves = setupCurves(reference, setups, t);
  const [first, ...others] = curves;

  return (
    <Page
      title={t('compare.title')}
      help="compare"
      testID="compare"
      aside={
        first && (
          <Panel>
            <MixtureGraph curves={curves} height={wide ? 420 : 176} />
          </Panel>
        )
      }
      footer={
        <Button
          kind="primary"
          icon="check"
          label={t('compare.choose')}
          onPress={() => setChoosing(true)}
          testID="choose-setups"
        />
      }
    >
      {first && others.length > 0 ? (
        <>
          <Text variant="small" tone="quiet">
            {t(reference ? 'compare.againstReference' : 'compare.againstFirst')}
          </Text>
          <CompareTable curves={[first, ...others]} />
        </>
      ) : (
        !isFetching && <Message icon="compare" title={t('compare.empty')} text={t('compare.emptyDetail')} />
      )}
      {choosing && <SetupChooser chosen={chosen} onChange={setPicked} onClose={() => setChoosing(false)} />}
    </Page>
  );
}
