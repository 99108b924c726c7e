import { fingerprint } from '../../core/fingerprint';
import { manualSetup } from '../../core/records/manualSetup';
import type { SharedSetup } from '../../core/sharing/shareCode';
import { act } from '../actions/act';
import { storedTuneOf } from '../fuels/chooseFuel';
import { chooseTrack } from '../tracks/tracks';

/** The same code always gives the same id, so a link that is opened twice is not saved twice. */
export const sharedSetupId = (code: string) => `shared-${fingerprint(code)}`;

/** Someone else's figures are not taken for the track's own, so it gets only its name. */
export const saveSharedSetup = (id: string, setup: SharedSetup) =>
  act({ code: 'setupSaved', name: setup.name }, async (edit) => {
    const { name, trackName, lapTimeS, maxSpeedKmh } = setup;
    const trackId = trackName.trim() ? await chooseTrack(edit, { name: trackName }) : null;
    const details = { name, lapTimeS, maxSpeedKmh, trackId, kartId: null };
    await edit.add('setups', [
      { ...manualSetup(id, edit.at), ...(await storedTuneOf(edit, setup)), ...details },
    ]);
  });
