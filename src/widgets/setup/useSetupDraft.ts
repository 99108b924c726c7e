import { useCallback, useMemo, useState } from 'react';
import { isSameType } from '../../core/records/pick';
import type { Track } from '../../core/records/track';
import { nameKey } from '../../core/records/track';
import type { EngineType } from '../../core/records/tune';
import { resolveDraft, type SetupDraft, trackFields, withStartingValues } from '../../core/setupDraft';
import { useModel } from '../../state/answers/model';
import { timestamp } from '../../state/services';
import { startingValues } from '../../state/setups/newSetup';
import { useStore } from '../../state/store';

/** A setup as it is being filled in, with what it amounts to so far. */
export function useSetupDraft(initial: SetupDraft) {
  const model = useModel();
  const [draft, setDraft] = useState(initial);
  const resolved = useMemo(() => resolveDraft(draft, model, timestamp()), [draft, model]);
  const track = useStore((state) =>
    state.tracks.find(({ name }) => nameKey(name) === nameKey(draft.trackName)),
  );
  const update = useCallback(
    (change: Partial<SetupDraft>) => setDraft((current) => ({ ...current, ...change })),
    [],
  );

  async function setEngine(engine: EngineType) {
    if (isSameType(engine, draft)) return;
    // Advice for one engine says nothing of another, and a kart is one engine.
    update({ ...engine, origin: null, kartId: null, asKnownGood: false });
    if (draft.setupId) return;
    const [before, after] = await Promise.all([startingValues(draft), startingValues(engine)]);
    setDraft((current) => withStartingValues(current, before, after));
  }

  return {
    draft,
    ...resolved,
    track,
    update,
    setEngine,
    setTrack: (next?: Track) => update(trackFields(next)),
  };
}

export type DraftForm = ReturnType<typeof useSetupDraft>;
