import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { type Recommendation, type Request, recommend } from '../../core/answer/answer';
import type { Model } from '../../core/model';
import { engineRequest } from '../../core/recommend/standing';
import type { Kart } from '../../core/records/kart';
import { isSameType } from '../../core/records/pick';
import type { Reading } from '../../core/records/reading';
import type { Setup } from '../../core/records/setup';
import { useModel } from '../../state/answers/model';
import type { Fit } from '../../state/karts/karts';
import { useStore } from '../../state/store';
import { knownOf, type Team } from '../../state/trusted';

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

export const subjectsOf = ({ karts, reference }: Team) =>
  karts.length === 0 && reference ? [reference] : karts;

function entryOf(subject: Kart | Setup, team: Team, weather: Reading, model: Model): Entry {
  const kart = 'fitted' in subject ? subject : null;
  const known = knownOf(team, kart?.id);
  // With no karts the board answers for the reference, even for the example's.
  const standing = engineRequest(subject, kart ? known : { ...known, reference: team.reference }, model);
  const request = { ...standing, weather };
  const recommendation = recommend(request, model);
  const { advice } = recommendation;
  // The last fitting was for another reference, which may or may not have been the same physical engine.
  const { referenceFitting: last } = team;
  const fittedForAnother = last && last.setupId !== subject.id && isSameType(last.tune, subject);
  // Another engine's reference or a baseline is not what this kart has in it.
  const knowsFitted = Boolean(standing.fitted || known.knownGood || (!kart && !fittedForAnother));
  const leave = knowsFitted && advice !== null && !advice.changes.some(({ part }) => part === 'mainJet');
  const owner = kart ? { kartId: kart.id } : { setupId: subject.id };
  const fit = advice && (!knowsFitted || advice.changes.length > 0) ? { ...owner, tune: advice.tune } : null;
  return { id: subject.id, name: subject.name, kart, request, recommendation, knowsFitted, leave, fit };
}

/** The answer for each kart in this air. One that a write has not changed keeps its identity. */
export function useEntries(weather: Reading | null): Entry[] {
  const model = useModel();
  // Not the whole store, which changes again as each typed air is saved.
  const team = useStore(
    useShallow(({ karts, knownGood, runHistories, reference, referenceFitting }) => ({
      karts,
      knownGood,
      runHistories,
      reference,
      referenceFitting,
    })),
  );
  const last = useRef<Entry[]>([]);
  last.current = useMemo(() => {
    const entries = weather ? subjectsOf(team).map((subject) => entryOf(subject, team, weather, model)) : [];
    return replaceEqualDeep(last.current, entries);
  }, [team, weather, model]);
  return last.current;
}
