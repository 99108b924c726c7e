import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Listening, NearbySensor, Sensor, Sensors, SensorTrouble } from '../../core/ports/sensor';
import { chooseSensor } from '../../state/sensor/sensor';
import { useBusy } from '../../widgets/useBusy';

/** Finding a sensor: in a list on phones, and in the browser's own chooser on the web. */
export function useSearch(sensors: Sensors) {
  const search = useRef<Listening | null>(null);
  const [nearby, setNearby] = useState<NearbySensor[] | null>(null);
  const [trouble, setTrouble] = useState<SensorTrouble | null>(null);
  const [connecting, run] = useBusy();

  function stop() {
    search.current?.stop();
    setNearby(null);
  }

  useEffect(() => () => search.current?.stop(), []);

  // Android's question about the permission also sends the app to the background.
  const mayBeAsking = trouble === 'denied' || (trouble === null && !nearby?.length);
  useEffect(() => {
    if (mayBeAsking) return;
    const stopBehind = (state: string) => state === 'background' && stop();
    stopBehind(AppState.currentState);
    const leaving = AppState.addEventListener('change', stopBehind);
    return () => leaving.remove();
  });

  function take(sensor: Sensor) {
    stop();
    return chooseSensor(sensor);
  }

  async function find() {
    setTrouble(null);
    if (sensors.chooser === 'list') {
      setNearby([]);
      search.current = sensors.search(setNearby, setTrouble);
    } else if (sensors.chooser === 'browser') {
      const chosen = await sensors.choose();
      if (chosen && 'sensor' in chosen) await take(chosen.sensor);
      else setTrouble(chosen?.trouble ?? null);
    }
  }

  return {
    nearby,
    trouble: sensors.chooser === 'unsupported' ? 'unsupported' : trouble,
    busy: connecting || nearby !== null,
    find: () => run(find),
    retry: nearby ? () => search.current?.retry() : undefined,
    take,
  } as const;
}
