import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { type Recommendation, type Request, recommend } from '../../core/recommend/recommend';
import { engineRequest } from '../../core/recommend/standing';
import { unlessExample } from '../../core/records/exampleId';
import type { Kart } from '../../core/records/kart';
import { isSameEngine } from '../../core/records/pick';
import type { Weather } from '../../core/records/weather';
import type { Fit } from '../../state/karts';
import { useModel } from '../../state/model';
import { useKartHistories } from '../../state/runs';
import { useStore } from '../../state/store';
import { fittedForReference } from '../../state/trusted';

export type Entry = {
  id: string;
  name: string;
  /** Null for the reference, on a board with no karts. */
  kart: Kart | null;
  request: Request;
  recommendation: Recommendation;
  /** False when nothing says what is in the carburetor. */
  knowsFitted: boolean;
  leave: boolean;
  /** What tapping Fitted records. Null when there is nothing to change. */
  fit: Fit | null;
};

/** The answer for each kart in this air. One that a write has not changed keeps its identity. */
export function useEntries(weather: Weather | null): Entry[] {
  const model = useModel();
  const karts = useStore((state) => state.karts);
  const reference = useStore((state) => state.reference);
  const inReference = useStore(fittedForReference);
  // The last fitting was for another reference, which may or may not have been the same physical engine.
  const fittedForAnother = useStore(({ reference: now, referenceFitting: then }) =>
    Boolean(now && then && then.setupId !== now.id && isSameEngine(then.tune, now)),
  );
  const knownGoods = useStore((state) => state.knownGood);
  const histories = useKartHistories();
  const last = useRef<Entry[]>([]);

  const entries = useMemo((): Entry[] => {
    if (!weather || !histories) return [];
    const subjects = karts.length === 0 && reference ? [reference] : karts;
    return subjects.flatMap((subject) => {
      const kart = 'fitted' in subject ? subject : null;
      const history = histories.find(({ kartId }) => kartId === kart?.id);
      if (kart && !history) return [];
      const knownGood = knownGoods.find(({ id }) => id === kart?.knownGoodSetupId);
      const standing = engineRequest(
        subject,
        {
          reference: kart ? unlessExample(reference) : reference,
          kart,
          knownGood,
          runs: history?.runs ?? [],
          inReference,
        },
        model,
      );
      const request = { ...standing, weather };
      const recommendation = recommend(request, model);
      const { advice } = recommendation;
      // Another engine's reference or a baseline is not what this kart has in it.
      const knowsFitted = Boolean(standing.fitted || knownGood || (!kart && !fittedForAnother));
      const leave = knowsFitted && advice !== null && !advice.changes.some(({ part }) => part === 'mainJet');
      const owner = kart ? { kartId: kart.id } : { setupId: subject.id };
      const fit =
        advice && (!knowsFitted || advice.changes.length > 0) ? { ...owner, tune: advice.tune } : null;
      return { id: subject.id, name: subject.name, kart, request, recommendation, knowsFitted, leave, fit };
    });
  }, [weather, histories, karts, knownGoods, reference, inReference, fittedForAnother, model]);
  last.current = useMemo(() => replaceEqualDeep(last.current, entries), [entries]);
  return last.current;
}
