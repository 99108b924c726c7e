import { AIR_MODE_FIELDS, type AirDraft, altitudeOf, namedPressureKind } from '../../core/airDraft/draft';
import { withAltitude } from '../../core/airDraft/edit';
import { liveAirDraft } from '../../core/airDraft/fromReading';
import { resolveAir } from '../../core/airDraft/resolve';
import { airPlaceOf } from '../../core/here/changes';
import { type Place, todayOf } from '../../core/here/today';
import type { Here } from '../../core/records/here';
import type { Reading } from '../../core/records/reading';
import type { Track } from '../../core/records/track';
import { inRange } from '../../core/units/quantities';
import { remove } from '../../db/edit/remove';
import { foldNotice } from '../actions/notices';
import { services, timestamp } from '../services';
import { useStore } from '../store';
import { updateTrack } from '../tracks/tracks';
import { currentForm, currentToday } from './current';
import { hereAt } from './here';
import { keepReading, showHere } from './save';
import { type Form, shownHere, useShown } from './shown';

/** Keys further apart than this belong to two numbers. */
const SAME_NUMBER_MS = 30_000;
/** An altitude typed this soon after the air is that air's. Later, it is another place. */
const SAME_SITTING_MS = 120_000;

/** A pause this long ends an altitude, for which a sensor's air is waiting. */
const ALTITUDE_TYPED_MS = 3000;

const isWithin = (ms: number, form: Form, now: string) => Date.parse(now) - Date.parse(form.at) < ms;

const usable = (altitudeM: number | null) =>
  altitudeM !== null && inRange('altitudeM', altitudeM) ? altitudeM : null;

const draftOf = (weather: Reading | null, { track }: Place) => liveAirDraft(weather, track?.id ?? null);

/** What the header's fields show. */
export function currentFields(now = timestamp()): Pick<Form, 'draft' | 'altitudeM'> {
  const { place, weather } = currentToday(now);
  return (
    currentForm(now) ?? {
      draft: draftOf(weather && shownHere().here.weather, place),
      altitudeM: place.altitudeM,
    }
  );
}

/** A reading with the time of the current one is a correction of it, and takes over its record. */
export function withAir(here: Here, weather: Reading): Here {
  const last = shownHere().here;
  const corrects = last.weather?.observedAt === weather.observedAt;
  return { ...here, weather, readingId: (corrects && last.readingId) || services().newId() };
}

/** `next` is null where the fields make no sense yet. The number is then taken back, so the 2 on the way to 24 leaves no trace. */
function enter(field: string, fields: Pick<Form, 'draft' | 'altitudeM'>, next: Here | null, now: string) {
  const last = shownHere().here;
  const form = currentForm(now);
  const begun = form && isWithin(SAME_NUMBER_MS, form, now) ? form.typing : null;
  // A key such as the decimal mark changes no field, and does not end the number.
  const typing = begun && (field === '' || field === begun.field) ? begun : { field, before: last };
  const { before } = typing;
  const here = next ?? before;
  const { place } = todayOf(here, useStore.getState().tracks, now);
  const typed = { ...fields, blocked: next === null, place, at: now, typing };
  foldNotice();
  return showHere(here, typed, async (edit) => {
    const { readingId } = last;
    if (readingId && readingId !== here.readingId && readingId !== before.readingId)
      await remove(edit, 'readings', [readingId]);
    if (here !== last) await keepReading(edit, here);
    const pressureKind = next && namedPressureKind(fields.draft);
    if (place.track && pressureKind) await edit.change('tracks', place.track.id, { pressureKind });
  });
}

/** A track that had no altitude keeps the one given, and the air that waited for it counts. */
export async function keepAltitude(
  { id, name }: Track,
  altitudeM: number | null,
  { draft }: Pick<Form, 'draft'> = currentFields(),
) {
  return (await updateTrack(id, { name, altitudeM })) && enterAir(draft);
}

/** Every way of giving today's air ends here: a key, a station, a meter. `elsewhere` moves the place with it. */
export function enterAir(draft: AirDraft, elsewhere?: Place): Promise<boolean> {
  const now = timestamp();
  const today = currentToday(now);
  // The day has turned since the fields were drawn.
  if (today.toConfirm) return showHere(shownHere().here, null);
  const shown = currentFields(now);
  const said = elsewhere ?? { ...today.place, altitudeM: shown.altitudeM };
  // The station sheet asks for an altitude that the place lacks.
  const altitudeM = altitudeOf(draft, airPlaceOf(said));
  if (said.track && altitudeM !== said.altitudeM) return keepAltitude(said.track, altitudeM, { draft });
  const place = { ...said, altitudeM: usable(altitudeM) };
  const field =
    AIR_MODE_FIELDS[draft.mode].find(
      (each) => !Object.is(draft.entries[each].value, shown.draft.entries[each].value),
    ) ?? '';
  const air = resolveAir(draft, airPlaceOf(said));
  return enter(field, { draft, altitudeM }, air.ok ? withAir(hereAt(place, now), air.weather) : null, now);
}

/** The altitude of a place that is no track, key by key. */
export function enterAltitude(altitudeM: number | null) {
  const now = timestamp();
  const form = currentForm(now);
  const place = { track: null, altitudeM };
  const stays = form && (form.place.altitudeM === null || isWithin(SAME_SITTING_MS, form, now));
  const draft = withAltitude(stays ? form.draft : draftOf(null, place), null, altitudeM);
  const air = resolveAir(draft, airPlaceOf(place));
  const moved = { ...hereAt(place, now), weather: null, readingId: null };
  const next = air.ok ? withAir(moved, air.weather) : moved;
  return enter('altitudeM', { draft, altitudeM }, usable(altitudeM) === null ? null : next, now);
}

export function isTyping(now: string): boolean {
  const form = currentForm(now);
  if (!form?.typing) return false;
  return isWithin(form.typing.field === 'altitudeM' ? ALTITUDE_TYPED_MS : SAME_NUMBER_MS, form, now);
}

/** Leaving a field ends its number. */
export function endNumber(): void {
  const { shown } = useShown.getState();
  if (shown?.form?.typing) useShown.setState({ shown: { ...shown, form: { ...shown.form, typing: null } } });
}
