import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { type SetupFilter, useGraphSetups } from '../../state/setups/queries';
import { PEN_COUNT } from '../../ui/chart/lines';
import { useWide } from '../../ui/theme';
import { setupCurves } from '../../widgets/setup/setupCurves';
import { useReference } from '../../widgets/setup/useReference';

/** The graph's lines, which follow a change just after the rows. `more` says that visible setups were left out. */
export function useCurves(filter: SetupFilter) {
  const { t } = useTranslation();
  const proven = useReference();
  // One more than there are pens, since the reference may be among them. A search hides a phone's graph.
  const { data } = useGraphSetups(useWide() ? filter : { ...filter, search: '' }, PEN_COUNT + 1);
  const graphed = useDeferredValue(data);
  return useMemo(() => {
    const { setups = [], more = false } = graphed ?? {};
    const curves = setupCurves(proven?.hidden ? null : proven, setups, t);
    return { curves, more: more || setups.some(({ id }) => !curves.some(({ key }) => key === id)) };
  }, [proven, graphed, t]);
}
