import { createSetup } from '../setups/setups';
import { useStore } from '../store';
import { startDevice } from '../testing/device';
import { AIR, TUNE } from '../testing/season';
import { boardAirSaver } from './boardAir';

test('typing another place’s altitude on the board leaves the chosen track as it was', async () => {
  await startDevice();
  await createSetup({ ...TUNE, track: { name: 'Genk' } });
  const [genk] = useStore.getState().tracks;
  const save = boardAirSaver();
  for (const altitudeM of [1, 16, 160, 1600]) await save({ ...AIR, altitudeM }, genk.id, altitudeM > 1);
  expect(useStore.getState()).toMatchObject({
    tracks: [genk],
    boardAir: { trackId: null, weather: { altitudeM: 1600 } },
  });
});
