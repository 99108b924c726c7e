import { useCallback, useEffect, useState } from 'react';
import type { Position } from '../../core/ports/device';
import type { Observation } from '../../core/ports/stations';
import { offeredStations } from '../../core/weather/stationWeather';
import { services, timestamp } from '../../state/services';

export type Search =
  | { state: 'locating' | 'denied' | 'unavailable' | 'noData' | 'none' }
  | { state: 'found'; position: Position; best: Observation; stations: Observation[] };

async function search(): Promise<Search> {
  const { location, stations } = services();
  const fix = await location.current();
  if (!fix.ok) return { state: fix.reason };
  const { position } = fix;
  const found = await stations.nearest(position.lat, position.lon).catch(() => null);
  if (!found) return { state: 'noData' };
  const { alternatives = [], ...nearest } = found;
  const offered = offeredStations([nearest, ...alternatives], position, timestamp());
  return offered[0] ? { state: 'found', position, best: offered[0], stations: offered } : { state: 'none' };
}

/** Searches when the sheet opens, and again on request. */
export function useNearestStations(): [Search, again: () => void] {
  const [result, setResult] = useState<Search>({ state: 'locating' });
  const again = useCallback(() => {
    setResult({ state: 'locating' });
    void search().then(setResult);
  }, []);
  useEffect(again, [again]);
  return [result, again];
}
