import { inRunOrder } from '../../core/facts/runBrief';
import { airPlaceOf, NO_PLACE, placeAt } from '../../core/here/changes';
import { isAhead, isOfToday, type Place } from '../../core/here/today';
import { type DayAtPlace, dayAt, idOf, type MeterDay, runsDuring, thinned } from '../../core/meters/meterDay';
import type { Reading } from '../../core/records/reading';
import type { PlacedReading } from '../../core/records/track';
import { isStale } from '../../core/weather/age';
import { findRecords } from '../../db/records';
import { writeSettings } from '../../db/settings';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';
import { currentToday } from '../here/current';
import { hereAt } from '../here/here';
import { keepReading } from '../here/save';
import { services, timestamp } from '../services';
import { useStore } from '../store';

/** A link to a deleted track reads as none. */
function runsOf(day: MeterDay) {
  const { runs, tracks } = useStore.getState();
  return runsDuring(day, [...runs.values()].flat())
    .map((run) => (tracks.some(({ id }) => id === run.trackId) ? run : { ...run, trackId: null }))
    .sort(inRunOrder);
}

/** Where the records already say that this day was spent. Null where they do not, or disagree. */
export async function placeOfDay(day: MeterDay): Promise<Place | null> {
  const imported = await findRecords(services().db, 'readings', thinned(day.readings).map(idOf));
  const witnesses = imported.length > 0 ? imported : runsOf(day);
  const [track, other] = useStore
    .getState()
    .tracks.filter(({ id }) => witnesses.some(({ trackId }) => trackId === id));
  if (track) return other ? null : placeAt(track);
  if (imported.length > 0) return NO_PLACE;
  const { place, toConfirm } = currentToday();
  if (!toConfirm && isOfToday(day.last.at, timestamp())) return place;
  return useStore.getState().tracks.length === 0 ? NO_PLACE : null;
}

type Changes = Pick<DayAtPlace, 'runs'> & { added: PlacedReading[]; moved: PlacedReading[] };

async function apply(edit: Edit, { added, moved, runs }: Changes): Promise<void> {
  await edit.add('readings', added);
  await edit.changeAll('readings', moved);
  await edit.changeAll(
    'runs',
    runs.map(({ run, weather }) => ({ id: run.id, weather })),
  );
}

/** Fresh, and newer than the air that Today has. */
function couldBeTodays(weather: Reading | null): boolean {
  const [at, now] = [weather?.observedAt, timestamp()];
  return !!at && !isStale(at, now) && !isAhead(at, now) && at > (currentToday(now).weather?.observedAt ?? '');
}

export type DayPlan = NonNullable<Awaited<ReturnType<typeof planDay>>>;

/** What importing a day would do. Readings that were imported for another track move to this one. */
export async function planDay(day: MeterDay, place: Place) {
  const { readings, last, ...rest } = dayAt(day, airPlaceOf(place), runsOf(day));
  const stored = await findRecords(
    services().db,
    'readings',
    readings.map(({ id }) => id),
  );
  const trackIds = new Map(stored.map(({ id, trackId }) => [id, trackId]));
  const changes = {
    ...rest,
    added: readings.filter(({ id }) => !trackIds.has(id)),
    moved: readings.filter(({ id, trackId }) => trackIds.has(id) && trackIds.get(id) !== trackId),
  };
  const effect = await preview((edit) => apply(edit, changes));
  return effect && { ...changes, day, place, moves: effect.moves, offer: couldBeTodays(last) ? last : null };
}

export const changeCount = ({ added, moved, runs }: Changes) => added.length + moved.length + runs.length;

export const importDay = (plan: DayPlan, asTodaysAir: boolean, message: NoticeMessage) =>
  act(message, async (edit) => {
    await apply(edit, plan);
    if (!asTodaysAir || !plan.offer) return;
    const here = { ...hereAt(plan.place, edit.at), weather: plan.offer, readingId: idOf(plan.day.last) };
    await writeSettings(edit.sql, { here });
    await keepReading(edit, here);
  });
