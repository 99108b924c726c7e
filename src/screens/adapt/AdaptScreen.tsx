import { useEffect, useState } from 'react';
import { blankAirDraft } from '../../core/airDraft/draft';
import { fuelOf } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import type { RouteParams } from '../../core/routes';
import { draftOfSetup, type SetupDraft, UNFILLED } from '../../core/setupDraft';
import { newSetupDraft, placeOf } from '../../state/setups/newSetup';
import { loadSetup } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { MissingSetup } from '../../widgets/setup/MissingSetup';
import { Adapter } from './Adapter';

type Start = { draft: SetupDraft; adapted: Setup | null };

async function startOf(setupId?: string): Promise<Start | null> {
  if (!setupId) return { draft: await newSetupDraft(), adapted: null };
  const adapted = await loadSetup(setupId);
  if (!adapted) return null;
  const track = useStore.getState().tracks.find(({ id }) => id === adapted.trackId);
  const inKart = useStore.getState().karts.find(({ id }) => id === adapted.kartId)?.fitted?.tune;
  return {
    adapted,
    draft: {
      ...draftOfSetup(adapted, track),
      ...UNFILLED,
      ...fuelOf(inKart ?? adapted),
      air: blankAirDraft(placeOf(adapted, track)),
    },
  };
}

/** Today's air in, a jet out: for one setup or, with none, for an engine. */
export function AdaptScreen({ setupId }: RouteParams['adapt']) {
  const [start, setStart] = useState<Start | null>();
  useEffect(() => {
    startOf(setupId).then(setStart, () => setStart(null));
  }, [setupId]);
  return start ? <Adapter {...start} /> : <MissingSetup loading={start === undefined} />;
}
