import { fingerprint } from '../../core/fingerprint';
import { manualSetup } from '../../core/records/manualSetup';
import type { SharedSetup } from '../../core/sharing/shareCode';
import { insertRecords } from '../../db/records';
import { SETUPS } from '../../db/tables';
import { findOrCreateTrack } from '../../db/tracks';
import { write } from '../actions/write';
import { services, timestamp } from '../services';

/** The same code always gives the same id, so a link that is opened twice is not saved twice. */
export const sharedSetupId = (code: string) => `shared-${fingerprint(code)}`;

/** Someone else's air says nothing of this user's barometer, so the track does not remember it. */
export const saveSharedSetup = (id: string, { trackName, ...setup }: SharedSetup) =>
  write(async (sql) => {
    const track = trackName.trim() ? await findOrCreateTrack(sql, trackName, services().newId) : null;
    await insertRecords(sql, SETUPS, [
      { ...setup, ...manualSetup(id, timestamp()), trackId: track?.id ?? null, kartId: null },
    ]);
  });
