import { useState } from 'react';
import * as v from 'valibot';
import { airDraftFrom } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import { readDate, writeDate } from '../../core/logbook/dates';
import { type Run, RunSchema } from '../../core/records/kart';
import { services } from '../../state/services';

/** Day and month in another order would be a guess, and the order of runs decides which verdicts hold. */
const YEAR_FIRST = /^\s*\d{4}\D/;

function draftOf(run: Run) {
  const mainJet: number | null = run.tune.mainJet;
  return { ...run, mainJet, when: writeDate(Date.parse(run.at)), air: airDraftFrom(run.tune.weather) };
}

type RunDraft = Omit<ReturnType<typeof draftOf>, 'mainJet'> & { mainJet: number | null };

/** Null for text that is no time in the past. */
function instantOf(when: string): string | null {
  const instant = YEAR_FIRST.test(when) ? readDate(when, 'yearFirst') : null;
  return instant === null || instant > services().now().getTime() ? null : new Date(instant).toISOString();
}

/** A run as it is being corrected. `edited` is null while any of it is invalid. */
export function useRunDraft(run: Run) {
  const [initial] = useState<RunDraft>(() => draftOf(run));
  const [draft, setDraft] = useState(initial);
  // The field shows minutes only, so an untouched one must not round the time.
  const at = draft.when === initial.when ? run.at : instantOf(draft.when);
  const air = resolveAir(draft.air, at ?? run.at);
  const tune = { ...run.tune, mainJet: draft.mainJet, weather: air.ok ? air.weather : null };
  const checked = v.safeParse(RunSchema, { ...draft, at, tune });
  return {
    draft,
    update: (change: Partial<RunDraft>) => setDraft((current) => ({ ...current, ...change })),
    touched: draft !== initial,
    badTime: at === null,
    edited: checked.success ? checked.output : null,
  };
}
