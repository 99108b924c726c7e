import { unitsOfRegion } from '../../core/units/region';
import { useStore } from '../store';
import { startDevice } from '../testing/device';
import { startInUnits } from './firstUnits';
import { setPreferences } from './preferences';

const units = () => useStore.getState().preferences.units;

test.each([
  ['en-US', 'America/Denver', 'imperial'],
  ['es-US', 'America/Indiana/Indianapolis', 'imperial'],
  ['en-US', 'Europe/Amsterdam', 'metric'],
  ['en-US', 'America/Toronto', 'metric'],
  ['it-IT', 'America/Los_Angeles', 'metric'],
])('a first start in %s and %s is %s', async (language, zone, expected) => {
  await startDevice();
  await startInUnits(unitsOfRegion(language, zone));
  expect(units()).toBe(expected);
});

test('an American who chose metric keeps it', async () => {
  await startDevice();
  await setPreferences({ units: 'metric' });
  await startInUnits('imperial');
  expect(units()).toBe('metric');
});
