import { create } from 'zustand';
import { isSameValue } from '../../core/facts/kinds';
import { fuelOf } from '../../core/records/pick';
import type { RunDraft, RunValues } from '../../core/weekend/runDraft';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { useDatabaseQuery } from '../database/queryClient';
import { chooseFuel } from '../fuels/chooseFuel';
import { addRun, conditionsAt, type Occasion, pastRun } from './afterwards';
import { correctRun } from './runs';

export type RunChanges = Partial<RunDraft>;

const useUnsaved = create<Record<string, RunChanges | undefined>>(() => ({}));

/** What has been typed into a run's form and not saved. It outlasts the phone's back button and a swipe. */
export function useRunChanges(key: string) {
  return {
    changes: useUnsaved((all) => all[key]),
    update: (change: RunChanges) => useUnsaved.setState((all) => ({ [key]: { ...all[key], ...change } })),
    forget: () => useUnsaved.setState({ [key]: undefined }),
  };
}

/** `isPlaceholderData` while the run shown is still that of the occasion before. */
export const usePastRun = (occasion: Occasion | null) =>
  useDatabaseQuery(['pastRun', occasion], async (sql) => occasion && pastRun(sql, occasion), {
    keepPrevious: true,
  });

export const useNearestAir = (trackId: string | null, at: string) =>
  useDatabaseQuery(['conditions', trackId, at], (sql) => conditionsAt(sql, trackId, at)).data?.weather;

export const saveNewRun = (run: RunValues, message: NoticeMessage) =>
  act(message, async (edit) => addRun(edit, { ...run, fuelId: await chooseFuel(edit, fuelOf(run)) }));

/** Writes only what differs from `shown`. Other fuel figures choose another fuel, and change none. */
export const saveCorrection = (id: string, shown: RunValues, edited: RunValues, message: NoticeMessage) =>
  act(message, async (edit) => {
    const before: Record<string, unknown> = shown;
    const values = Object.entries({ ...edited, fuelId: await chooseFuel(edit, fuelOf(edited)) });
    await correctRun(
      edit,
      id,
      Object.fromEntries(values.filter(([key, value]) => !isSameValue(before[key], value))),
    );
  });
