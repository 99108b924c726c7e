import { freeName } from '../../core/garage/names';
import type { Setup } from '../../core/records/setup';
import { isFreshAir } from '../../core/weather/age';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { addFitting } from '../fittings/fittings';
import { currentToday } from '../here/current';
import { makeTodaysAir } from '../here/here';
import { addKart } from '../karts/newKart';
import { useStore } from '../store';

/**
 * Adds a kart that carries a setup's parts, which have yet to be run and so prove nothing. While the setup's air
 * is fresh and Today has none, it becomes today's.
 */
export const fitInNewKart = (setup: Setup, name: string, message: NoticeMessage) =>
  act(message, async (edit) => {
    const kart = await addKart(edit, freeName(name, useStore.getState().karts), setup, setup);
    await addFitting(edit, kart.engineId, setup, setup.weather);
    await edit.change('setups', setup.id, { kartId: kart.id });
    if (!currentToday().weather && isFreshAir(setup.weather, edit.at))
      await makeTodaysAir(edit, setup.weather, setup.trackId);
  });
