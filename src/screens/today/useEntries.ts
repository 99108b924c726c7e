import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../core/answer/answer';
import { nameOf } from '../../core/facts/paddock';
import { type Entry, entryOf } from '../../core/here/entry';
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
      entrants.map((facts) => ({
        ...entryOf(facts, question, model),
        id: facts.kart?.id ?? 'reference',
        name: nameOf(facts) || engineName(facts.type, t),
      })),
    [entrants, question, model, t],
  );
}
