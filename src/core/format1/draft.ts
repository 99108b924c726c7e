import * as v from 'valibot';
import { AIR_MODES, type AirDraft, BLANK, blankAirDraft, type Entry } from '../airDraft/draft';
import { nameKey, type Track } from '../records/track';
import { UNFILLED } from '../setupDraft';
import { upgradeOrigin, upgradeType } from './records';
import { Engine1, LISTS_1, Origin1, Provenance1 } from './schemas';

const fields = {
  values: v.record(v.string(), v.nullable(v.number())),
  pressureKind: LISTS_1.tracks.entries.pressureKind,
};

/** `filled` is the reading or report that the fields were filled from. It held for those not changed since. */
const AirDraft1 = v.object({
  mode: v.picklist(AIR_MODES),
  ...fields,
  confirmed: v.boolean(),
  filled: v.nullable(v.object({ ...fields, provenance: Provenance1 })),
});

const Draft1 = v.looseObject({
  ...Engine1.entries,
  setupId: v.nullable(v.string()),
  air: AirDraft1,
  trackName: v.string(),
  origin: v.nullable(Origin1),
});

function upgradeAir(
  old: v.InferOutput<typeof AirDraft1>,
  trackId: string | null,
  ofRecord: boolean,
): AirDraft {
  const { mode, values, filled } = old;
  const sourceOf = (field: string) =>
    values[field] !== null && values[field] === filled?.values[field] ? filled : null;
  function entryOf(field: string): Entry {
    const [value = null, from] = [values[field], sourceOf(field)?.provenance];
    if (!from) return { ...BLANK, value };
    return {
      value,
      origin: from.source === 'manual' ? 'typed' : 'station',
      at: from.observedAt,
      caveats: from.caveats,
    };
  }
  const blank = blankAirDraft();
  const { altitudeM = null } = values;
  const pressure = sourceOf('pressureHpa');
  const provenance = filled?.provenance;
  return {
    ...blank,
    mode,
    entries: {
      ...blank.entries,
      ...Object.fromEntries(Object.keys(blank.entries).map((field) => [field, entryOf(field)])),
    },
    pressure: {
      kind: (pressure ?? old).pressureKind,
      named: false,
      settled: (pressure || old.confirmed) && (altitudeM ?? false),
    },
    altitude: { value: altitudeM, trackId },
    report: provenance
      ? {
          name: provenance.stationName,
          distanceKm: provenance.stationDistanceKm,
          elevationM: null,
          holdsNearM: altitudeM,
        }
      : null,
    recorded: ofRecord ? { observedAt: provenance?.observedAt ?? null } : null,
  };
}

/** An unfinished wizard. It is checked in full when it is taken up again, like any other. */
export function upgradeDraft(stored: unknown, tracks: readonly Pick<Track, 'id' | 'name'>[]): object | null {
  const draft = v.safeParse(Draft1, stored);
  if (!draft.success) return null;
  const { engineId: _, origin, air, ...same } = draft.output;
  const trackId = tracks.find(({ name }) => nameKey(name) === nameKey(same.trackName))?.id ?? null;
  return {
    ...UNFILLED,
    ...same,
    ...upgradeType(draft.output),
    ethanolPercent: null,
    fuelId: null,
    trackId,
    air: upgradeAir(air, trackId, same.setupId !== null),
    advised: upgradeOrigin(origin, draft.output),
  };
}
