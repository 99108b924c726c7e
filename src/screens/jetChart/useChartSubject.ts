import { useMemo } from 'react';
import type { Request } from '../../core/recommend/recommend';
import { adaptSource, chooseSource } from '../../core/recommend/source';
import type { RouteParams } from '../../core/routes';
import { useModel } from '../../state/model';
import { useSetup } from '../../state/queries';
import { useMinRichness } from '../../state/runs';
import { useStore } from '../../state/store';

/** Whose chart it is, and the request for its own air. */
export type Subject = { name: string; request: Request };

/** Undefined while loading, and null when there is no such setup or kart. */
export function useChartSubject({ setupId, kartId }: RouteParams['jetChart']): Subject | null | undefined {
  const model = useModel();
  const reference = useStore((state) => state.reference);
  const setup = useSetup(setupId ?? (kartId ? null : reference?.id)).data;
  const kart = useStore((state) => state.karts.find(({ id }) => id === (kartId ?? setup?.kartId)));
  const knownGood = useSetup(kart?.knownGoodSetupId).data;
  const minRichness = useMinRichness(kart);

  return useMemo(() => {
    if (setup === undefined || knownGood === undefined || minRichness === undefined) return undefined;
    const trusted = { reference, kart, knownGood };
    const source = setup ? adaptSource(setup, trusted) : kart && chooseSource(kart, trusted, model);
    if (!source) return null;
    const fitted = setup ? null : kart?.fitted?.tune;
    const { weather, fuelDensity, oilPercent } = fitted ?? source.tune;
    return {
      name: (setup ?? kart)?.name ?? '',
      request: { source, fitted, weather, fuelDensity, oilPercent, minRichness },
    };
  }, [setup, kart, knownGood, reference, minRichness, model]);
}
