import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { kartsOfType } from '../../core/facts/paddock';
import { isSameType, jettingOf } from '../../core/records/pick';
import type { EngineType } from '../../core/records/tune';
import { resolveDraft, type SetupDraft, withStartingValues } from '../../core/setupDraft';
import { useFactsFor } from '../../state/answers/facts';
import { useModel } from '../../state/answers/model';
import { startingValues } from '../../state/setups/newSetup';
import { useStore } from '../../state/store';

/** A setup as it is being filled in, with what it amounts to so far. */
export function useSetupDraft(initial: SetupDraft) {
  const model = useModel();
  const tracks = useStore((state) => state.tracks);
  const [draft, setDraft] = useState(initial);
  const resolved = useMemo(() => resolveDraft(draft, tracks, model), [draft, tracks, model]);
  const facts = useFactsFor(draft);
  const paddock = useStore((state) => state.paddock);
  const update = useCallback(
    (change: Partial<SetupDraft>) => setDraft((current) => ({ ...current, ...change })),
    [],
  );

  const setEngine = useLatestCallback(async (engine: EngineType) => {
    if (isSameType(engine, draft)) return;
    // Advice for one engine says nothing of another, and a kart has one engine.
    update({ ...engine, advised: null, kartId: null, forNoKart: false, asKnownGood: false });
    if (draft.setupId && !draft.advised) return;
    const [before, after] = await Promise.all([startingValues(draft), startingValues(engine)]);
    setDraft((current) => ({
      ...withStartingValues(current, before, after),
      ...(draft.advised && jettingOf(after)),
    }));
  });

  return useMemo(() => {
    const karts = kartsOfType(paddock, draft);
    return {
      draft,
      ...resolved,
      facts,
      /** Those whose engine matches. */
      karts,
      needsKart: karts.length > 1 && !facts.kart && !draft.forNoKart,
      update,
      setEngine,
    };
  }, [draft, resolved, facts, paddock, update, setEngine]);
}

export type DraftForm = ReturnType<typeof useSetupDraft>;
