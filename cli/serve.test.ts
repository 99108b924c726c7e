/** @jest-environment node */
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { freePort } from '../scripts/package/freePort';
import { serve } from './serve';

const home = mkdtempSync(join(tmpdir(), 'carb-tuner-serve-'));
const web = join(home, 'web');
let server: Awaited<ReturnType<typeof serve>>;
let port: number;

async function request(path, headers = {}) {
  const [response] = await once(get({ host: '127.0.0.1', port, path, headers, agent: false }), 'response');
  return { status: response.statusCode, ...response.headers, body: await text(response) };
}

beforeAll(async () => {
  mkdirSync(join(web, 'assets'), { recursive: true });
  for (const name of [
    'index.html',
    'sw.js',
    'manifest.webmanifest',
    'assets/sqlite-a1.wasm',
    '../beside.txt',
  ]) {
    writeFileSync(join(web, name), name);
  }
  port = await freePort();
  server = await serve(web, port);
});

afterAll(() => {
  server.close();
  rmSync(home, { recursive: true });
});

test('only this computer can connect', () => {
  expect(server.address()).toMatchObject({ address: '127.0.0.1', port });
});

test.each(['/', '/index.html', '/sw.js', '/manifest.webmanifest'])('%s is asked for afresh', async (path) => {
  expect(await request(path)).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
});

test('a file named after its content is kept, and has its type', async () => {
  expect(await request('/assets/sqlite-a1.wasm')).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': 'application/wasm',
  });
});

test('a new build is served without a restart', async () => {
  writeFileSync(join(web, 'assets/new-b2.js'), 'new');
  expect((await request('/assets/new-b2.js')).body).toBe('new');
});

test.each(['/assets/gone.js', '/../beside.txt', '/%2e%2e/beside.txt', '/%', '/%00'])(
  '%s is not found, and that answer is not kept',
  async (path) => {
    const response = await request(path);
    expect(response.status).toBe(404);
    expect(response).not.toHaveProperty('cache-control');
  },
);

test('a senseless range gets the whole file', async () => {
  expect(await request('/sw.js', { range: 'bytes=3-1' })).toMatchObject({ status: 200, body: 'sw.js' });
});

test('localhost leads to the address that holds the data', async () => {
  expect(await request('/?a', { host: `localhost:${port}` })).toMatchObject({
    status: 307,
    location: `http://127.0.0.1:${port}/?a`,
  });
});

test('a busy port is an error that says why no other is taken', async () => {
  await expect(serve(web, port)).rejects.toThrow(/is in use.*setups belong to that address/s);
});

test('a missing build is an error that says what to run', async () => {
  await expect(serve(home, port)).rejects.toThrow('npm run build');
});
