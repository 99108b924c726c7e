import { create } from 'zustand';
import type { HomeScreen } from '../../core/ports/device';
import { useSetupList } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { AddToHomeScreen } from './AddToHomeScreen';
import { BringData } from './BringData';

/** Until the next start: the data is at risk for as long as it lives in a tab. */
const usePutOff = create<boolean>(() => false);

const putOff = () => usePutOff.setState(true, true);

/** Leads an iPhone's user to the home screen, where the app has storage of its own, and their data after it. */
export default function InstallGuide({ homeScreen }: { homeScreen: NonNullable<HomeScreen> }) {
  const setups = useSetupList().data;
  const hasKartsOrTracks = useStore(({ karts, tracks }) => karts.length + tracks.length > 0);
  if (usePutOff() || !setups) return null;
  const hasData = hasKartsOrTracks || setups.length > 0;
  if (homeScreen === 'notAdded') return <AddToHomeScreen hasData={hasData} onClose={putOff} />;
  return hasData ? null : <BringData onClose={putOff} />;
}
