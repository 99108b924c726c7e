import { useState } from 'react';
import { isSameType } from '../../core/records/pick';
import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { NO_FILTER } from '../../state/setups/filter';
import { useGraphSetups, useSetupsById } from '../../state/setups/queries';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PEN_COUNT } from '../../ui/chart/lines';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { MixtureGraph } from '../../widgets/mixture/MixtureGraph';
import { Page } from '../../widgets/Page';
import { setupCurves } from '../../widgets/setup/setupCurves';
import { useReference } from '../../widgets/setup/useReference';
import { CompareTable } from './CompareTable';
import { SetupChooser } from './SetupChooser';

const COLUMNS_AT_FIRST = 3;

/** The setups beside the reference. Where those asked for make no comparison, the newest fill it up. */
function firstChoice(asked: string[], newest: string[], referenceId?: string): string[] {
  const columns = [...new Set(referenceId ? [referenceId, ...asked] : asked)];
  const filled =
    columns.length > 1 ? columns : [...new Set([...columns, ...newest])].slice(0, COLUMNS_AT_FIRST);
  return filled.filter((id) => id !== referenceId).slice(0, PEN_COUNT);
}

export function CompareScreen({ setupIds }: RouteParams['compare']) {
  const { t } = useTranslation();
  const wide = useWide();
  const reference = useReference();
  // The same question as Simulation's graph asks, so the answer is usually at hand.
  const newest = useGraphSetups(NO_FILTER, PEN_COUNT + 1).data?.setups ?? [];
  const [picked, setPicked] = useState<string[]>();
  const [choosing, setChoosing] = useState(false);

  const chosen =
    picked ??
    firstChoice(
      setupIds?.split(',') ?? [],
      newest.map(({ id }) => id),
      reference?.id,
    );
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
          {others.some(({ tune }) => !isSameType(tune, first.tune)) && (
            <Banner testID="other-engines" text={t('mixture.otherEngines')} />
          )}
          <CompareTable curves={[first, ...others]} />
        </>
      ) : (
        !isFetching && <Message icon="compare" title={t('compare.empty')} text={t('compare.emptyDetail')} />
      )}
      {choosing && <SetupChooser chosen={chosen} onChange={setPicked} onClose={() => setChoosing(false)} />}
    </Page>
  );
}
