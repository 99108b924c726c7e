import { isSameValue, type Revision, revisionsOf } from '../../core/facts/kinds';
import { isSamePlace } from '../../core/here/changes';
import { isKnown, type Place } from '../../core/here/today';
import type { StoredRun } from '../../core/records/run';
import { MINUTE_MS } from '../../core/time';
import { airOnceKnown } from '../../core/weekend/lateAir';
import { undoRevisions } from '../../db/edit/undo';
import { findRecord, requireRecord } from '../../db/records';
import { act } from '../actions/act';
import { type NoticeMessage, postNotice } from '../actions/notices';
import { type Edit, write } from '../actions/write';
import { currentToday } from '../here/current';
import { useShown } from '../here/shown';
import { services } from '../services';

// A run is often tapped first, and the place and air brought up to date after it.
const FOLLOWS_MS = 30 * MINUTE_MS;

type Conditions = Pick<StoredRun, 'trackId' | 'weather'>;

/** `place` is null until it is known. `asked` is what the run was last to have, and `given` that as it was stored. */
type Logged = { run: StoredRun; atMs: number; place: Place | null; asked: Conditions; given: Conditions };

const conditionsOf = ({ trackId, weather }: Conditions): Conditions => ({ trackId, weather });

const following = new Map<string, Logged>();

function knownPlace(): Place | null {
  const { place, toConfirm } = currentToday();
  return isKnown(place) && !toConfirm ? place : null;
}

/** A run that has been corrected by hand since is left alone. */
async function give(edit: Edit, logged: Logged, conditions: Conditions): Promise<void> {
  const { id } = logged.run;
  const stored = await findRecord(edit.sql, 'runs', id);
  if (!stored || !isSameValue(conditionsOf(stored), logged.given)) return;
  await edit.change('runs', id, conditions);
  logged.given = conditionsOf(await requireRecord(edit.sql, 'runs', id));
}

function follow(logged: Logged): void {
  const { run, atMs } = logged;
  if (Math.abs(services().now().getTime() - atMs) > FOLLOWS_MS) return void following.delete(run.id);
  const place = knownPlace();
  if (logged.place && !(place && isSamePlace(place, logged.place))) return;
  if (place?.track) logged.place = place;
  const wanted = {
    trackId: run.trackId ?? place?.track?.id ?? null,
    weather: airOnceKnown(run, currentToday().weather),
  };
  if (isSameValue(wanted, logged.asked)) return;
  logged.asked = wanted;
  write((edit) => give(edit, logged, wanted));
}

useShown.subscribe(() => following.forEach(follow));

/** An action that logs or judges runs that have just ended. For a while they follow today's place and air. */
export async function actOnRuns(
  message: NoticeMessage,
  work: (edit: Edit) => Promise<unknown>,
): Promise<boolean> {
  const [place, atMs] = [knownPlace(), services().now().getTime()];
  let all: Logged[] = [];
  async function noting(edit: Edit) {
    await work(edit);
    all = revisionsOf('runs', edit.revisions())
      .flatMap(({ after }) => after?.fact ?? [])
      .map((run) => ({ run, atMs, place, asked: conditionsOf(run), given: conditionsOf(run) }));
  }
  async function takeBack(edit: Edit, revisions: readonly Revision[]) {
    for (const logged of all) await give(edit, { ...logged }, conditionsOf(logged.run));
    await undoRevisions(edit, revisions);
    for (const { run } of all) following.delete(run.id);
  }
  if (!(await act(message, noting, { takeBack }))) return false;
  // It was so already, which the user needs to hear just the same.
  if (all.length === 0) postNotice(message);
  for (const logged of all) following.set(logged.run.id, logged);
  return true;
}
