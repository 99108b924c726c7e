import { useState } from 'react';
import { InstantSchema } from '../../core/records/ranges';
import { readSetting, writeSetting } from '../../db/settings';
import { write } from '../actions/write';
import { useDatabaseQuery } from '../database/queryClient';
import { services, timestamp } from '../services';

const WET_SINCE = { key: 'wetSince', schema: InstantSchema };

const RACE_DAY_MS = 12 * 3_600_000;

export const saveWetTrack = (wet: boolean) =>
  write((sql) => writeSetting(sql, WET_SINCE, wet ? timestamp() : null));

/** It stays ticked for the day, since a wet run logged as dry would teach a wrong mixture. */
export function useWetTrack() {
  const stored = useDatabaseQuery([WET_SINCE.key], (sql) => readSetting(sql, WET_SINCE)).data;
  const [chosen, setChosen] = useState<{ since: string | null }>();
  const since = chosen ? chosen.since : stored;
  const wet = since != null && services().now().getTime() - Date.parse(since) < RACE_DAY_MS;
  function setWet(next: boolean) {
    setChosen({ since: next ? timestamp() : null });
    saveWetTrack(next);
  }
  return [wet, setWet] as const;
}
