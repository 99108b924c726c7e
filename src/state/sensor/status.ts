import { create } from 'zustand';
import type { SensorTrouble } from '../../core/ports/sensor';
import type { Trend } from '../../core/sensors/liveAir';
import type { SensorAir } from '../../core/sensors/sensorType';
import type { Override } from '../../core/sensors/todaysAir';

/** What the screens say of the chosen sensor. */
export type SensorStatus = {
  trouble: SensorTrouble | null;
  /** What may be used of what it says. Null while it is silent. */
  air: SensorAir | null;
  /** The temperature that it has suddenly risen to, until that is confirmed or over. */
  heldC: number | null;
  trend: Trend | null;
  override: Override;
};

export const SILENT: SensorStatus = { trouble: null, air: null, heldC: null, trend: null, override: null };

export const useSensorStatus = create(() => SILENT);
