import { standingOf } from '../../core/answer/standing';
import { timeOf } from '../../core/facts/stamps';
import { isOfToday } from '../../core/here/today';
import type { Sql } from '../../core/ports/sql';
import { isSameType, jettingOf } from '../../core/records/pick';
import { isRealAir, type Reading } from '../../core/records/reading';
import { NO_RUN_DETAILS, type StoredRun } from '../../core/records/run';
import { clampToRange } from '../../core/units/quantities';
import { STALE_AFTER_HOURS } from '../../core/weather/age';
import { carriedOver, nearestInTime } from '../../core/weekend/logging';
import { findStamped, MissingRecordError } from '../../db/records';
import { atTrackAround, fittingAt, runsUpTo } from '../../db/weekend/runs';
import type { Edit } from '../actions/write';
import { useStore } from '../store';

/** Who ran, where and when. */
export type Occasion = Pick<StoredRun, 'trackId' | 'at' | 'utcOffsetMin'> & { kartId: string };

export type UnsavedRun = Omit<StoredRun, 'id' | 'entered'>;

/** `fittedKnown` is false where nothing says what was in the engine then. The parts are then today's, for the user to check. */
export type PastRun = { run: UnsavedRun; fittedKnown: boolean };

const SAME_RAIN_HOURS = 1;

/** The real air nearest in time at a track, within 3 hours, and whether the track was wet. */
export async function conditionsAt(
  sql: Sql,
  trackId: string | null,
  at: string,
): Promise<{ weather: Reading | null; wet: boolean }> {
  const span = { from: at, hours: STALE_AFTER_HOURS };
  const readings = await atTrackAround(sql, 'readings', trackId, span);
  const runs = await atTrackAround(sql, 'runs', trackId, span);
  const ofRuns = runs.flatMap(({ weather, at }) =>
    weather ? { weather, at: weather.observedAt ?? at } : [],
  );
  const real = [...readings, ...ofRuns].filter(({ weather }) => isRealAir(weather));
  const { here } = useStore.getState();
  const saidWet = here.trackId === trackId && isOfToday(here.wetSince, at);
  return {
    weather: nearestInTime(real, at, STALE_AFTER_HOURS)?.weather ?? null,
    wet: saidWet || (nearestInTime(runs, at, SAME_RAIN_HOURS)?.wet ?? false),
  };
}

/** A kart keeps no history, but its stamps say when its engine or fuel last changed, and its runs what it had before. */
async function kartAt(sql: Sql, { kartId, at }: Occasion, lastRun: StoredRun | undefined) {
  const kart = (await findStamped(sql, 'karts', [kartId])).get(kartId);
  if (!kart) throw new MissingRecordError(`No ${kartId} in karts`);
  const then = (key: 'engineId' | 'fuelId') => {
    const changed = kart.stamps.edited?.[key];
    return lastRun && changed && timeOf(changed) > Date.parse(at) ? lastRun[key] : kart.fact[key];
  };
  return { engineId: then('engineId'), fuelId: then('fuelId') };
}

/** A run as the records say it must have been: what was fitted then, the gearing and tyres before, and the nearest air. */
export async function pastRun(sql: Sql, occasion: Occasion): Promise<PastRun> {
  const { kartId, trackId, at, utcOffsetMin } = occasion;
  const { paddock, model } = useStore.getState();
  const earlier = (await runsUpTo(sql, kartId, at)).map(({ fact }) => fact);
  const { engineId, fuelId } = await kartAt(sql, occasion, earlier[0]);
  const facts = [...paddock.karts, ...paddock.spares].find(({ engine }) => engine?.id === engineId);
  if (!facts) throw new MissingRecordError(`No ${engineId} in engines`);
  const known = [await fittingAt(sql, engineId, at), ...earlier].find(
    (record) => record?.engineId === engineId && isSameType(record, facts.type),
  );
  const { fitted, basis } = standingOf(facts, model);
  const parts = jettingOf(known ?? fitted ?? basis.tune);
  const conditions = await conditionsAt(sql, trackId, at);
  const run = {
    ...NO_RUN_DETAILS,
    ...{ kartId, engineId, fuelId, trackId, at, utcOffsetMin },
    ...facts.type,
    ...parts,
    mainJet: clampToRange('mainJet', Math.ceil(parts.mainJet)),
    ...conditions,
    ...carriedOver(earlier, conditions.wet),
  };
  return { run, fittedKnown: known !== undefined };
}

/** A step of an action. Returns the run's id. */
export async function addRun(edit: Edit, run: UnsavedRun, id = edit.newId()): Promise<string> {
  await edit.add('runs', [{ ...run, id, entered: edit.stamp }]);
  return id;
}
