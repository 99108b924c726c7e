import type { Sensor } from '../core/ports/sensor';
import { useDatabaseStatus } from '../state/database/status';
import { useStore } from '../state/store';
import { handsAreBusy } from '../ui/hands';

let followed: Sensor | null = null;

async function update() {
  const sensor = useDatabaseStatus.getState().state === 'ready' ? useStore.getState().sensor : null;
  if (sensor === followed) return;
  followed = sensor;
  const { followSensor } = await import('../state/sensor/sensor');
  await followSensor(followed, handsAreBusy);
}

/** Nothing of Bluetooth is loaded until a sensor has been chosen. */
export function followChosenSensor(): void {
  useDatabaseStatus.subscribe(update);
  useStore.subscribe(update);
}
