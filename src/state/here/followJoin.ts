import { heirsIn, type Revision } from '../../core/facts/kinds';
import type { Sql } from '../../core/ports/sql';
import { readSettings, writeSettings } from '../../db/settings';
import type { Store } from '../store';

/** Today's track goes on under the id that a join gives it, unless an undo could then leave it at another altitude. */
export async function followJoin(
  sql: Sql,
  { here: { trackId }, tracks }: Store,
  revisions: readonly Revision[],
) {
  const heirId = trackId && heirsIn(revisions)('tracks', trackId);
  if (heirId === trackId) return;
  const [own, heir] = [trackId, heirId].map((wanted) => tracks.find(({ id }) => id === wanted));
  // From the database, since a restore may have replaced it.
  const { here } = await readSettings(sql);
  if (here.trackId === trackId && (!heir || heir.altitudeM === own?.altitudeM))
    await writeSettings(sql, { here: { ...here, trackId: heirId } });
}
