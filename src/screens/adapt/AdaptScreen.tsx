import { useEffect, useState } from 'react';
import type { Setup } from '../../core/records/setup';
import type { RouteParams } from '../../core/routes';
import type { SetupDraft } from '../../core/setupDraft';
import { adaptationDraft } from '../../state/setups/newSetup';
import { loadSetup } from '../../state/setups/queries';
import { MissingSetup } from '../../widgets/setup/MissingSetup';
import { Adapter } from './Adapter';

type Start = { draft: SetupDraft; adapted: Setup | null };

async function startOf(setupId?: string): Promise<Start | null> {
  const adapted = setupId ? await loadSetup(setupId) : null;
  return setupId && !adapted ? null : { adapted, draft: await adaptationDraft(adapted) };
}

/** Air in, a jet out: for one setup or, with none, for an engine. */
export function AdaptScreen({ setupId }: RouteParams['adapt']) {
  const [start, setStart] = useState<Start | null>();
  useEffect(() => {
    startOf(setupId).then(setStart, () => setStart(null));
  }, [setupId]);
  return start ? <Adapter {...start} /> : <MissingSetup loading={start === undefined} />;
}
