import { answerJet } from '../../answer/answer';
import { kartFacts } from '../../fixtures/engines';
import { MODEL } from '../../fixtures/tunes';
import type { PressureKind, Reading } from '../../records/reading';
import { type AirDraft, type AirField, type AirPlace, blankAirDraft } from '../draft';
import { withAltitude, withValue } from '../edit';

/** A time on the device's own clock, on 2 May 2026 unless told. */
export const at = (hours: number, minutes = 0, day = 2) =>
  new Date(2026, 4, day, hours, minutes).toISOString();

export const NOW = at(9);

export const track = (
  name: string,
  altitudeM: number | null,
  pressureKind: PressureKind | null = null,
): AirPlace => ({
  id: name,
  name,
  altitudeM,
  pressureKind,
});

type Figures = Partial<Record<AirField | 'altitudeM', number | null>>;

/** Types into a form that names no track. */
export function typeIn({ altitudeM, ...figures }: Figures, draft = blankAirDraft(), now = NOW): AirDraft {
  const typed = Object.entries(figures).reduce(
    (next, [field, value]) => withValue(next, field as AirField, value, now),
    draft,
  );
  return altitudeM === undefined ? typed : withAltitude(typed, null, altitudeM);
}

/** The jet in `weather` for an engine that was right on a 130 in `proven`. */
export const jetFrom130 = (proven: Reading, weather: Reading) =>
  answerJet(kartFacts({ reference: { mainJet: 130, weather: proven } }), { weather }, MODEL).jet;
