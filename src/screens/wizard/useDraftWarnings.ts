import { useMemo } from 'react';
import type { Setup } from '../../core/records/setup';
import type { Tune } from '../../core/records/tune';
import type { SetupDraft } from '../../core/setupDraft';
import { useLeanWarnings } from '../../widgets/setup/useLeanWarnings';

/** The lean warnings that the setup would have if it were saved now. */
export function useDraftWarnings(
  { name, kartId, origin }: SetupDraft,
  tune: Tune | null,
  saved: Setup | null,
) {
  return useLeanWarnings(
    useMemo(
      () => tune && { ...tune, id: saved?.id, name, kartId, origin: origin ?? saved?.origin ?? null },
      [tune, saved, name, kartId, origin],
    ),
  );
}
