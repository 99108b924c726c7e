import { AppState } from 'react-native';
import * as v from 'valibot';
import type { Listening, Sensor, Sensors } from '../../core/ports/sensor';
import { type LiveAir, LiveAirSchema, NO_LIVE_AIR } from '../../core/sensors/liveAir';
import { readSetting, writeSetting } from '../../db/settings';
import { write } from '../actions/write';
import { useShown } from '../here/shown';
import { services } from '../services';
import { useStore } from '../store';
import { Feed } from './feed';
import { SILENT, useSensorStatus } from './status';

/** So that closing the app neither ends a hold nor hides a rise. */
export const LAST_HEARD = { key: 'sensorHeard', schema: v.object({ id: v.string(), live: LiveAirSchema }) };
const REMEMBER_EVERY_MS = 10 * 60_000;

/** How soon a change that had to wait, or a silence, gets to the screen. */
const TICK_MS = 1000;

export type Following = ReturnType<typeof begin>;

function begin(sensor: Sensor, sensors: Sensors, live: LiveAir, handsAreBusy: () => boolean) {
  const feed = new Feed(live, handsAreBusy);
  let radio: { listening: Listening; ticks: ReturnType<typeof setInterval> } | null = null;
  let remembered = { atMs: 0, held: false };
  let ended = false;

  function remember() {
    remembered = { atMs: services().now().getTime(), held: feed.live.held !== null };
    // Nobody asked for this write, so its failure is left for the next one to report.
    write(({ sql }) => writeSetting(sql, LAST_HEARD, { id: sensor.id, live: feed.live }), { onFailure() {} });
  }

  const onAir: Feed['hear'] = (air) => {
    feed.hear(air);
    const sinceMs = Math.abs(services().now().getTime() - remembered.atMs);
    if (sinceMs >= REMEMBER_EVERY_MS || remembered.held !== (feed.live.held !== null)) remember();
  };

  function listen() {
    if (radio) return;
    feed.report(null);
    radio = {
      listening: sensors.watch(sensor, onAir, (trouble) => feed.report(trouble)),
      ticks: setInterval(() => feed.offer(), TICK_MS),
    };
  }

  function rest() {
    radio?.listening.stop();
    clearInterval(radio?.ticks);
    radio = null;
  }

  const waking = AppState.addEventListener('change', (state) => {
    if (state === 'active') listen();
    if (state !== 'background') return;
    rest();
    remember();
  });
  const stops = [
    useShown.subscribe(({ shown }) => {
      if (shown?.form) feed.showStatus();
      // A place that was just chosen gets its air at once, but only after that choice is on its way to be saved.
      else if (shown && !shown.here.weather) queueMicrotask(() => ended || feed.show());
    }),
    useStore.subscribe((store, last) => {
      if (store.fittings !== last.fittings || store.runs !== last.runs)
        queueMicrotask(() => ended || feed.keep());
    }),
  ];
  if (AppState.currentState !== 'background') listen();

  return {
    show: () => feed.show(),
    handBack: () => feed.handBack(),
    retry: () => radio?.listening.retry(),
    confirmRise() {
      feed.confirmRise();
      remember();
    },
    end() {
      ended = true;
      rest();
      waking.remove();
      for (const stop of stops) stop();
      useSensorStatus.setState(SILENT, true);
    },
  };
}

/** Gets ready to listen to a sensor whenever the app is in front. The function that it gives begins. */
export async function prepareToFollow(sensor: Sensor, handsAreBusy: () => boolean) {
  const { loadSensors, db } = services();
  const [sensors, last] = await Promise.all([loadSensors(), readSetting(db, LAST_HEARD)]);
  return () => begin(sensor, sensors, last?.id === sensor.id ? last.live : NO_LIVE_AIR, handsAreBusy);
}
