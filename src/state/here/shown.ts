import { create } from 'zustand';
import type { AirDraft } from '../../core/airDraft/draft';
import type { Place } from '../../core/here/today';
import type { Here } from '../../core/records/here';
import { useStore } from '../store';

/** What stands in the fields of the place-and-air header. */
export type Form = {
  draft: AirDraft;
  /** As typed, so it may be no altitude at all. */
  altitudeM: number | null;
  /** The fields make no reading. The stored one then gives no answers, since it is not what they show. */
  blocked: boolean;
  /** Where and when it was last typed in. */
  place: Place;
  at: string;
  /** The number that is being typed, and how things stood before its first key. */
  typing: { field: string; before: Here } | null;
};

/** `over` is the stored value that it stands in for, and is null while it is being saved. */
type Shown = { here: Here; form: Form | null; over: Here | null };

export const useShown = create<{ shown: Shown | null }>(() => ({ shown: null }));

/** What the user last entered, until something else changes what is stored. */
export function shownHere({ here } = useStore.getState()): Pick<Shown, 'here' | 'form'> {
  const { shown } = useShown.getState();
  return shown && (shown.over === null || shown.over === here) ? shown : { here, form: null };
}
