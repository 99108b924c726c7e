import { replaceEqualDeep } from '@tanstack/react-query';
import { isSamePlace } from '../../core/here/changes';
import { isOfToday, type Today, todayOf } from '../../core/here/today';
import { timestamp } from '../services';
import { useStore } from '../store';
import { type Form, shownHere } from './shown';

/** What was typed holds only at its place and on its day. */
export function currentForm(now: string): Form | null {
  const { here, form } = shownHere();
  const { place, toConfirm } = todayOf(here, useStore.getState().tracks, now);
  return form && !toConfirm && isSamePlace(form.place, place) && isOfToday(form.at, now) ? form : null;
}

let last: Today | undefined;

/** For code outside React. Whatever has not changed keeps its identity, so it can key a memo. */
export function currentToday(now = timestamp()): Today {
  const { here } = shownHere();
  const weather = currentForm(now)?.blocked ? null : here.weather;
  last = replaceEqualDeep(last, todayOf({ ...here, weather }, useStore.getState().tracks, now));
  return last;
}
