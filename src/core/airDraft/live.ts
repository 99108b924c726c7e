import { type AirDraft, type AirField, type AirPlace, BLANK, type Entry, trackIdOf } from './draft';
import { typingSince, withValue } from './edit';
import { keptToday } from './kept';
import { resolveAir } from './resolve';

/** Moves what was entered before this spell of typing out of the fields, to be kept where it may be. */
function beginReading(draft: AirDraft, place: AirPlace, now: string): AirDraft {
  const since = typingSince(draft, now);
  const { temperatureC, humidityPct, dewPointC, pressureHpa } = draft.entries;
  if (temperatureC.at === since) return draft;
  const current = (entry: Entry) => (entry.at === since ? entry : BLANK);
  const last = resolveAir(draft, place);
  // The next pressure is of the kind that the track remembers, or else of the one last typed here.
  const holdsKind = pressureHpa.at === since || (pressureHpa.origin === 'typed' && !place.pressureKind);
  return {
    ...draft,
    entries: {
      ...draft.entries,
      humidityPct: current(humidityPct),
      dewPointC: current(dewPointC),
      pressureHpa: current(pressureHpa),
    },
    pressure: holdsKind ? draft.pressure : { ...draft.pressure, kind: null },
    kept: keptToday(last.ok ? last.weather : null, trackIdOf(place), now),
  };
}

/** Typing in Today's form, where a temperature after a pause is a new reading and not a correction. */
export function withLiveValue(
  draft: AirDraft,
  place: AirPlace,
  field: AirField,
  value: number | null,
  now: string,
): AirDraft {
  return withValue(field === 'temperatureC' ? beginReading(draft, place, now) : draft, field, value, now);
}
