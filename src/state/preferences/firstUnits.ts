import { PreferencesSchema, type UnitSystem } from '../../core/records/preferences';
import { readSetting } from '../../db/settings';
import { newestSetup } from '../../db/setups';
import { services } from '../services';
import { useStore } from '../store';
import { setPreferences } from './preferences';

/** Starts a new user in their region's units. Anyone who has made a choice, a kart or a setup keeps what they know. */
export async function startInUnits(units: UnitSystem): Promise<void> {
  const { preferences, karts } = useStore.getState();
  if (units === preferences.units || karts.length > 0) return;
  const { db } = services();
  const used =
    (await readSetting(db, { key: 'preferences', schema: PreferencesSchema })) ?? (await newestSetup(db));
  if (!used) await setPreferences({ units });
}
