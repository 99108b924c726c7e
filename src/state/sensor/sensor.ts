import type { Place } from '../../core/here/today';
import type { Sensor } from '../../core/ports/sensor';
import { believed } from '../../core/sensors/place';
import { writeSetting, writeSettings } from '../../db/settings';
import { write } from '../actions/write';
import { currentForm } from '../here/current';
import { hereAt } from '../here/here';
import { showHere } from '../here/save';
import { shownHere } from '../here/shown';
import { timestamp } from '../services';
import { type Following, LAST_HEARD, prepareToFollow } from './follow';

let wanted: Sensor | null = null;
let following: Following | null = null;
let justChosen = false;

/** Listens to this sensor from now on, or to none. */
export async function followSensor(sensor: Sensor | null, handsAreBusy: () => boolean): Promise<void> {
  wanted = sensor;
  following?.end();
  following = null;
  if (!sensor) return;
  const begin = await prepareToFollow(sensor, handsAreBusy);
  if (wanted !== sensor || following) return;
  following = begin();
  if (justChosen) following.handBack();
  justChosen = false;
}

export function chooseSensor(sensor: Sensor) {
  justChosen = true;
  return write(({ sql }) => writeSettings(sql, { sensor }));
}

/** Its last air stays, and ages like any other. */
export const forgetSensor = () =>
  write(async ({ sql }) => {
    await writeSettings(sql, { sensor: null });
    await writeSetting(sql, LAST_HEARD, null);
  });

export const retrySensor = () => following?.retry();
export const handBackToSensor = () => following?.handBack();
export const confirmSensorRise = () => following?.confirmRise();

/** The user is at the place that they were asked about, if need be in spite of this pressure. */
export function standByPlace(place: Place, pressureHpa: number | null) {
  const at = timestamp();
  return showHere(
    { ...hereAt(place, at), ...(pressureHpa !== null && { barometer: { pressureHpa, at } }) },
    null,
  );
}

/** The user is wherever the sensor's pressure says, and need not name the place. */
export function believePressure() {
  const now = timestamp();
  const saved = showHere(believed(shownHere().here, now), currentForm(now));
  following?.show();
  return saved;
}
