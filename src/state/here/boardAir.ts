import { isElsewhere } from '../../core/atTrack';
import type { Sql } from '../../core/ports/sql';
import type { Reading } from '../../core/records/reading';
import { findRecord, rewriteRecords } from '../../db/records';
import type { Undo } from '../../db/remove';
import { readSettings, writeSettings } from '../../db/settings';
import { TRACKS } from '../../db/tables';
import { rememberReading } from '../../db/tracks';
import { write } from '../actions/write';
import { timestamp } from '../services';

/** Air from another height than the track's is not that track's. */
async function keepAir(sql: Sql, weather: Reading, trackId: string | null): Promise<Undo> {
  const { boardAir } = await readSettings(sql);
  const track = trackId ? await findRecord(sql, TRACKS, trackId) : null;
  const here = track && !isElsewhere(weather, track) ? track : null;
  await writeSettings(sql, { boardAir: { weather, trackId: here?.id ?? null, at: timestamp() } });
  if (here) await rememberReading(sql, here.id, weather);
  return async (later) => {
    await writeSettings(later, { boardAir });
    if (here) await rewriteRecords(later, TRACKS, [here]);
  };
}

/**
 * Saves the board's air as it is typed; `weather` is null while the form gives none. An edit that `amends` the
 * last takes that one back first, so the 16 on the way to 1600 leaves no trace.
 */
export function boardAirSaver() {
  let takeBack: Undo | null = null;
  return (weather: Reading | null, trackId: string | null, amends: boolean) =>
    write(async (sql) => {
      if (amends) await takeBack?.(sql);
      takeBack = weather && (await keepAir(sql, weather, trackId));
    });
}
