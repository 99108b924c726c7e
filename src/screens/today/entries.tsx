import { createContext, type ReactNode, use, useDeferredValue, useMemo } from 'react';
import type { Question } from '../../core/answer/answer';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import { type Entry, entriesOf, type Jet, jetsOf } from '../../core/here/entry';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useToday } from '../../state/here/today';
import { useStore } from '../../state/store';
import { InSight, useLastSeen } from '../../ui/onTop';
import { engineName } from '../../widgets/tune/names';

export type NamedEntry = Entry & { id: string; name: string };

/** Rows further down are drawn a moment after these. */
export const ROWS_IN_VIEW = 6;

/** `jets` is by an entry's id. The rest of each answer is worked out only once `getEntries` is called. */
type Board = { question: Question | null; jets: ReadonlyMap<string, Jet>; getEntries: () => NamedEntry[] };

const Entries = createContext<Board>({ question: null, jets: new Map(), getEntries: () => [] });

export const useEntries = () => use(Entries);

/** A change of air reaches every plate at once, and whatever is drawn from these in the next drawing. */
export function useEntriesSoon(): NamedEntry[] {
  const board = useEntries();
  const [behind, wasInSight] = [useDeferredValue(board), useDeferredValue(use(InSight))];
  return (wasInSight ? behind : board).getEntries();
}

const idOf = ({ kart }: EngineFacts) => kart?.id ?? 'reference';

/** Hands each keystroke's answers to the parts that show them, past the page around those. */
export function EntriesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const question = useLastSeen(useToday().question);
  const model = useLastSeen(useModel());
  const entrants = useLastSeen(useStore(({ paddock }) => paddock.entrants));
  const count = useDeferredValue(true, false) ? entrants.length : Math.min(entrants.length, ROWS_IN_VIEW);
  const board = useMemo((): Board => {
    let entries: NamedEntry[] | undefined;
    return {
      question,
      jets: new Map(jetsOf(entrants, question, model, count).map((jet) => [idOf(jet.facts), jet])),
      getEntries() {
        entries ??= entriesOf(entrants, question, model, count).map((entry) => ({
          ...entry,
          id: idOf(entry.facts),
          name: nameOf(entry.facts) || engineName(entry.facts.type, t),
        }));
        return entries;
      },
    };
  }, [entrants, question, model, count, t]);
  return <Entries value={board}>{children}</Entries>;
}
