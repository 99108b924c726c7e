import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../core/answer/answer';
import { nameOf } from '../../core/facts/paddock';
import { type Entry, entryOf } from '../../core/here/entry';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { useShortages } from '../../widgets/karts/Shortages';
import { engineName } from '../../widgets/tune/names';

/** `short`: other karts have all the jets of its size. */
export type NamedEntry = Entry & { id: string; name: string; short: boolean };

export function useEntries(question: Question | null): NamedEntry[] {
  const { t } = useTranslation();
  const model = useModel();
  const entrants = useStore(({ paddock }) => paddock.entrants);
  const shortages = useShortages(question);
  return useMemo(
    () =>
      entrants.map((facts) => ({
        ...entryOf(facts, question, model),
        id: facts.kart?.id ?? 'reference',
        name: nameOf(facts) || engineName(facts.type, t),
        short: shortages.some(({ without }) =>
          without.some((kart) => kart.facts.kart?.id === facts.kart?.id),
        ),
      })),
    [entrants, question, model, shortages, t],
  );
}
