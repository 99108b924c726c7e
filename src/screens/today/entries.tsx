import { createContext, type ReactNode, use, useDeferredValue, useMemo } from 'react';
import type { Question } from '../../core/answer/answer';
import { nameOf } from '../../core/facts/paddock';
import { type Entry, entriesOf } from '../../core/here/entry';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useToday } from '../../state/here/today';
import { useStore } from '../../state/store';
import { useLastSeen } from '../../ui/onTop';
import { engineName } from '../../widgets/tune/names';

export type NamedEntry = Entry & { id: string; name: string };

/** Rows further down are drawn a moment after these. */
const ROWS_IN_VIEW = 6;

const Entries = createContext<{ entries: NamedEntry[]; question: Question | null }>({
  entries: [],
  question: null,
});

export const useEntries = () => use(Entries);

/** Hands each keystroke's answers to the parts that show them, past the page around those. */
export function EntriesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const question = useLastSeen(useToday().question);
  const model = useLastSeen(useModel());
  const entrants = useLastSeen(useStore(({ paddock }) => paddock.entrants));
  const count = useDeferredValue(true, false) ? entrants.length : Math.min(entrants.length, ROWS_IN_VIEW);
  const value = useMemo(
    () => ({
      question,
      entries: entriesOf(entrants, question, model, count).map((entry) => ({
        ...entry,
        id: entry.facts.kart?.id ?? 'reference',
        name: nameOf(entry.facts) || engineName(entry.facts.type, t),
      })),
    }),
    [entrants, question, model, count, t],
  );
  return <Entries value={value}>{children}</Entries>;
}
