import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { NO_PLACE, placeAt } from '../../core/here/changes';
import type { MeterDay } from '../../core/meters/meterDay';
import { type DayPlan, placeOfDay, planDay } from '../../state/meters/importDay';
import { useStore } from '../../state/store';

/** A day's plan, at the track that the user or else the records name. Null while neither does, and undefined until known. */
export function useDayPlan(day: MeterDay) {
  const tracks = useStore((store) => store.tracks);
  const [chosen, setChosen] = useState<{ trackId: string | null }>();
  const [plan, setPlan] = useState<DayPlan | null>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    let wanted = true;
    async function work() {
      const track = tracks.find(({ id }) => id === chosen?.trackId);
      const place = track ? placeAt(track) : chosen ? NO_PLACE : await placeOfDay(day);
      return place && planDay(day, place);
    }
    setPlan(undefined);
    work().then((made) => wanted && setPlan(made), showBoundary);
    return () => {
      wanted = false;
    };
  }, [day, chosen, tracks, showBoundary]);
  return { plan, chooseTrack: (trackId: string | null) => setChosen({ trackId }) };
}
