import * as v from 'valibot';
import { TEXT_LIMITS } from '../records/ranges';
import { type Refused, refuse } from './fileLimits';
import { unpackText } from './unpack';

const StationListSchema = v.array(v.object({ id: v.nullish(v.string()), site: v.nullish(v.string()) }));

/** Reads NOAA's `stations.cache.json`, gzipped or not, as pairs of code and name. Its reports carry only codes. */
export function readStationNames(bytes: Uint8Array): { ok: true; names: [string, string][] } | Refused {
  const file = unpackText(bytes);
  if (!file.ok) return file;
  const list = v.safeParse(v.pipe(v.string(), v.parseJson(), StationListSchema), file.text);
  const names = (list.success ? list.output : []).flatMap(({ id, site }): [string, string][] =>
    id && site?.trim() ? [[id, site.trim().slice(0, TEXT_LIMITS.name)]] : [],
  );
  return names.length > 0 ? { ok: true, names } : refuse('notObservations');
}
