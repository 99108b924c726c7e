import { replaceEqualDeep } from '@tanstack/react-query';
import * as v from 'valibot';
import { create } from 'zustand';
import type { Sql } from '../core/ports/sql';
import type { Kart } from '../core/records/kart';
import { type Settings, SettingsSchema } from '../core/records/settings';
import type { Setup } from '../core/records/setup';
import type { Track } from '../core/records/track';
import { listKarts } from '../db/karts';
import { type LatestAir, latestAir } from '../db/latestAir';
import { selectRecords } from '../db/records';
import { type RunHistories, readRunHistories } from '../db/runHistories';
import { readSettings } from '../db/settings';
import { findReference } from '../db/setups';
import { SETUPS } from '../db/tables';
import { listTracks } from '../db/tracks';

/** Everything that is small and wanted at once. It is a copy of the database, which only `write` changes. */
export type Store = Settings & {
  reference: Setup | null;
  tracks: Track[];
  karts: Kart[];
  /** The setups that the karts name as known-good. */
  knownGood: Setup[];
  runHistories: RunHistories;
  latestAir: LatestAir | null;
};

export const useStore = create<Store>(() => ({
  ...v.parse(SettingsSchema, {}),
  reference: null,
  tracks: [],
  karts: [],
  knownGood: [],
  runHistories: new Map(),
  latestAir: null,
}));

export async function readStore(sql: Sql, lastHistories: RunHistories): Promise<Store> {
  const [settings, reference, tracks, karts, knownGood] = await Promise.all([
    readSettings(sql),
    findReference(sql),
    listTracks(sql),
    listKarts(sql),
    selectRecords(sql, SETUPS, 'WHERE id IN (SELECT knownGoodSetupId FROM karts)'),
  ]);
  const runHistories = await readRunHistories(sql, lastHistories);
  return {
    ...settings,
    reference,
    tracks,
    karts,
    knownGood,
    runHistories,
    latestAir: await latestAir(sql, settings),
  };
}

/** What has not changed keeps its identity, so only the components that show a change draw again. */
export function showStore(next: Store): void {
  useStore.setState((current) => replaceEqualDeep(current, next), true);
}
