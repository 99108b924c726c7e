import { noaaCsv } from '../../core/weather/testing/noaaFile';
import { services } from '../services';
import { inFolder, lastNotice, startDevice } from '../testing/device';
import { importedObservations, importObservations } from './observations';

const temperatures = async () =>
  (await importedObservations()).map(({ id, temperatureC }) => [id, temperatureC]);

function importFile(device, text) {
  device.picked = new Uint8Array(Buffer.from(text));
  return services().files.pick().then(importObservations);
}

test('imports add up, the newest report wins, and they survive a restart', () =>
  inFolder(async (folder) => {
    const device = await startDevice(folder);
    expect(await importFile(device, noaaCsv([{}, { id: 'K4V9' }]))).toEqual({
      ok: true,
      kept: 1,
      dropped: 1,
    });
    expect(await temperatures()).toEqual([['XAAA', 20]]);
    await importFile(
      device,
      noaaCsv([
        { time: '2026-05-01T07:00Z', temperature: 11 },
        { id: 'XBBB', temperature: 12 },
      ]),
    );
    await device.restart();
    expect(await temperatures()).toEqual([
      ['XAAA', 20],
      ['XBBB', 12],
    ]);
  }));

test('a bad file or a failed write keeps what was imported before', async () => {
  const device = await startDevice();
  await importFile(device, noaaCsv([{}]));
  expect(await importFile(device, noaaCsv([{ inHg: '' }]))).toEqual({ ok: false, reason: 'noneUsable' });
  device.intercept = (statement) => {
    if (statement.startsWith('REPLACE')) throw new Error('database or disk is full');
  };
  expect(await importFile(device, noaaCsv([{ id: 'XBBB' }]))).toBeNull();
  expect(lastNotice().message).toEqual({ code: 'storageFull' });
  expect(await temperatures()).toEqual([['XAAA', 20]]);
});

test("NOAA's list of stations names the reports imported before and after it", async () => {
  const device = await startDevice();
  await importFile(device, noaaCsv([{}, { id: 'XCCC' }]));
  const list = [
    { id: 'XAAA', site: 'Alder Field' },
    { id: 'XBBB', site: 'Birch Field' },
    { id: 'XCCC', site: null },
  ];
  expect(await importFile(device, JSON.stringify(list))).toEqual({ ok: true, named: 2 });
  await importFile(device, noaaCsv([{ id: 'XBBB' }]));
  expect((await importedObservations()).map(({ siteName }) => siteName)).toEqual([
    'Alder Field',
    'XCCC',
    'Birch Field',
  ]);
});

test('a file over the limit is refused unread', async () => {
  await startDevice();
  const bytes = jest.fn();
  services().files.pick = async () => ({ name: 'huge', sizeBytes: 51 * 1024 * 1024, bytes });
  expect(await importObservations(await services().files.pick())).toEqual({ ok: false, reason: 'tooLarge' });
  expect(bytes).not.toHaveBeenCalled();
});
