import { useState } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { type AirDraft, airDraftFrom } from '../../core/airDraft/draft';
import { resolveAir } from '../../core/airDraft/resolve';
import { readDate, writeDate } from '../../core/logbook/dates';
import { type Run, RunSchema } from '../../core/records/kart';
import { services } from '../../state/services';

/** Day and month in another order would be a guess, and the order of runs decides which verdicts hold. */
const YEAR_FIRST = /^\s*\d{4}\D/;

type RunDraft = Run & { mainJet: number | null; when: string; air: AirDraft };

const draftOf = (run: Run): RunDraft => ({
  ...run,
  mainJet: run.tune.mainJet,
  when: writeDate(Date.parse(run.at)),
  air: airDraftFrom(run.tune.weather),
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
  const air = resolveAir(draft.air, at ?? run.at);
  const tune = { ...run.tune, mainJet: draft.mainJet, weather: air.ok ? air.weather : null };
  const checked = v.safeParse(RunSchema, { ...draft, at, tune, trackId: run.trackId });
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
