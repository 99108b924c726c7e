import type { Sql } from '../core/ports/sql';
import type { Reading } from '../core/records/reading';
import type { Settings } from '../core/records/settings';
import { newestSetup } from './setups';

export type LatestAir = { weather: Reading; at: string };

/** The later of the newest setup's air and the board's, with when it was measured. */
export async function latestAir(sql: Sql, { boardAir }: Settings): Promise<LatestAir | null> {
  const setup = await newestSetup(sql);
  const readings = [setup && { weather: setup.weather, at: setup.createdAt }, boardAir].flatMap((entry) =>
    entry ? { weather: entry.weather, at: entry.weather.observedAt ?? entry.at } : [],
  );
  return readings.sort((a, b) => Date.parse(b.at) - Date.parse(a.at))[0] ?? null;
}
