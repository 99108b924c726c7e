import { useState } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { type AirDraft, blankAirDraft } from '../../core/airDraft/draft';
import { airDraftFrom } from '../../core/airDraft/fromReading';
import { resolveAir } from '../../core/airDraft/resolve';
import { type Run, RunSchema } from '../../core/records/run';
import { readDate, writeDate } from '../../core/text/dates';
import { services } from '../../state/services';

/** Day and month in another order would be a guess, and the order of runs decides which verdicts hold. */
const YEAR_FIRST = /^\s*\d{4}\D/;

type RunDraft = Omit<Run, 'mainJet'> & { mainJet: number | null; when: string; air: AirDraft };

const draftOf = (run: Run): RunDraft => ({
  ...run,
  mainJet: run.mainJet,
  when: writeDate(Date.parse(run.at)),
  air: run.weather ? airDraftFrom(run.weather, null) : blankAirDraft({ observedAt: run.at }),
});

/** Unsaved corrections by run, which outlast the phone's back button and a swipe. */
const useUnsaved = create<Record<string, RunDraft | undefined>>(() => ({}));

/** Null for text that is no time in the past. */
function instantOf(when: string): string | null {
  const instant = YEAR_FIRST.test(when) ? readDate(when, 'yearFirst') : null;
  return instant === null || instant > services().now().getTime() ? null : new Date(instant).toISOString();
}

/** A run as it is being corrected. `edited` is null while any of it is invalid. */
export function useRunDraft(run: Run) {
  const [initial] = useState(() => draftOf(run));
  const draft = useUnsaved((drafts) => drafts[run.id]) ?? initial;
  // The field shows minutes only, so an untouched one must not round the time.
  const at = draft.when === initial.when ? run.at : instantOf(draft.when);
  const air = resolveAir(draft.air, null);
  const checked = v.safeParse(RunSchema, { ...draft, at, weather: air.ok && air.weather });
  return {
    draft,
    update: (change: Partial<RunDraft>) =>
      useUnsaved.setState((drafts) => ({ [run.id]: { ...(drafts[run.id] ?? initial), ...change } })),
    forget: () => useUnsaved.setState({ [run.id]: undefined }),
    touched: draft !== initial,
    badTime: at === null,
    edited: checked.success ? checked.output : null,
  };
}
