import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../core/answer/answer';
import { nameOf } from '../../core/facts/paddock';
import { type Entry, entriesOf } from '../../core/here/entry';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { engineName } from '../../widgets/tune/names';

export type NamedEntry = Entry & { id: string; name: string };

export function useEntries(question: Question | null): NamedEntry[] {
  const { t } = useTranslation();
  const model = useModel();
  const entrants = useStore(({ paddock }) => paddock.entrants);
  return useMemo(
    () =>
      entriesOf(entrants, question, model).map((entry) => ({
        ...entry,
        id: entry.facts.kart?.id ?? 'reference',
        name: nameOf(entry.facts) || engineName(entry.facts.type, t),
      })),
    [entrants, question, model, t],
  );
}
