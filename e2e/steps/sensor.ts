import assert from 'node:assert';
import type { App } from '../driver/app';
import { ruuviTag } from '../driver/bluetooth/paddock';

export const OURS = 'Ruuvi 884F';

/** At 120 m on a standard day, where a Senior that is right on 125 in mild air can leave it in. */
export const PIT_AIR = { temperatureC: 20, humidityPct: 50, pressureHpa: 999 };

export const ours = (air = {}) => ruuviTag(OURS, { ...PIT_AIR, ...air });
export const NEIGHBOUR = ruuviTag('Ruuvi 1234', { ...PIT_AIR, temperatureC: 7 });

/** On the sensor's screen. A phone lists what it hears; a browser's chooser takes the first. */
export async function chooseSensor(app: App, name = OURS) {
  await app.tap('find-sensor');
  await app.eventually(async () => {
    if (await app.exists('nearby-sensor')) await app.tap({ id: 'nearby-sensor', having: name });
    else assert(await app.exists('chosen-sensor'), 'No sensor was found');
  });
  await app.sees(name, 'chosen-sensor');
}

/** From Today and back. */
export async function addSensor(app: App, name = OURS) {
  await app.tap('other-ways');
  await app.tap('add-sensor');
  await chooseSensor(app, name);
  await app.tap('sensor-done');
}

/** After a restart a browser needs its one tap, and a phone none. */
export const reconnect = (app: App, heard: string) =>
  app.eventually(async () => {
    if (await app.exists('retry-sensor')) await app.tap('retry-sensor');
    else assert(await app.exists(heard), 'The sensor is not heard');
  });

/** Of 1 May 2027, up to 10:25. */
export const KESTREL_LOG = {
  name: 'kestrel.csv',
  content: [
    'Device Name,Pit Kestrel',
    'FORMATTED DATE_TIME,Temperature,Relative Humidity,Station Pressure',
    'yyyy-MM-dd hh:mm:ss a,°F,%,inHg',
    '2027-05-01 09:50:00 AM,64.4,60,29.50',
    '2027-05-01 10:00:00 AM,66.2,58,29.50',
    '2027-05-01 10:25:00 AM,68.0,55,29.50',
    '',
  ].join('\n'),
};
