import { onPhone } from './onPhone';

const CARD = { name: 'Pit card 50% Blue/Red #1.html', mimeType: 'text/html', text: '<p>20 °C</p>' };
const ARRIVED = { name: 'Pit card 50_ Blue_Red _1.html', text: '<p>20 °C</p>' };
const LAPS = [
  { name: 'Heat 1 (100%) è.csv', content: '48.2' },
  { name: 'Final.csv', content: '47.915' },
];

const files = () => require('../../src/platform/files').files;
const opened = async ({ name, sizeBytes, bytes }) => [name, sizeBytes, Buffer.from(await bytes()).toString()];

describe.each(['android', 'ios'])('on %s', (system) => {
  test('a saved file is known to be saved', async () => {
    const { phone } = onPhone(system);
    expect([await files().save(CARD), phone.saved]).toEqual(['saved', ARRIVED]);
  });

  test('a shared file counts as handed over only where the phone says so', async () => {
    const { phone } = onPhone(system);
    const delivery = { android: 'offered', ios: 'handedOver' }[system];
    expect([await files().share(CARD), phone.saved]).toEqual([delivery, ARRIVED]);
  });

  test('closing a dialog is no error', async () => {
    onPhone(system, { sending: 'cancelled' });
    expect([await files().save(CARD), await files().pick(), await files().pickSeveral()]).toEqual([
      'cancelled',
      null,
      [],
    ]);
  });

  test.each([false, true])('picked files are measured and read (in a cloud drive: %s)', async (inCloud) => {
    onPhone(system, { picked: LAPS, inCloud });
    expect(await Promise.all((await files().pickSeveral()).map(opened))).toEqual([
      ['Heat 1 (100%) è.csv', 4, '48.2'],
      ['Final.csv', 6, '47.915'],
    ]);
    expect(await opened(await files().pick())).toEqual(['Heat 1 (100%) è.csv', 4, '48.2']);
  });
});

test('a copy that Android could not make is not called saved', async () => {
  onPhone('android', { sending: 'failed' });
  await expect(files().save(CARD)).rejects.toThrow('No data was copied');
});

test('iOS knows when its share sheet was closed', async () => {
  onPhone('ios', { sending: 'cancelled' });
  expect(await files().share(CARD)).toBe('cancelled');
});
