// Hermes has no TextDecoder, so a logger's bytes are decoded by other code there than in Node or a browser.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openLoggerFile } from '../../src/core/loggers/openLoggerFile';
import { madeUpAimFile, madeUpAlfanoFile } from '../../src/core/loggers/testing/madeUpFiles';
import { finish } from '../../src/core/steps';
import { bundle, runBundle } from './run';

const REAL = '../shared/instruments';
const code = bundle('scripts/hermes/loggerEntry.ts');

async function readAsInNode(files: Record<string, Buffer>) {
  const named = Object.entries(files);
  const input = named.map(([name, bytes]) => ({ name, base64: bytes.toString('base64') }));
  const printed = runBundle(await code, input);
  assert.deepEqual(
    JSON.parse(printed),
    named.map(([name, bytes]) => finish(openLoggerFile(name, bytes))),
  );
  return JSON.parse(printed);
}

test('logger files read the same in Hermes as in Node, in each encoding', async () => {
  const text = madeUpAimFile({ driver: 'Zoé' });
  const [alfano, cut, closed, ...encoded] = await readAsInNode({
    'SN7_040526_10H00.csv': Buffer.from(madeUpAlfanoFile({ maxSpeedKmh: 50 })),
    cut: Buffer.from(text.slice(0, 9000)),
    closed: Buffer.from([60, 104, 0, 0, 255, 1, 0]),
    plain: Buffer.from(text),
    marked: Buffer.from(`\ufeff${text}`),
    wide: Buffer.from(`\ufeff${text}`, 'utf16le'),
    windows: Buffer.from(text, 'latin1'),
  });
  assert.deepEqual(
    [alfano.inOtherUnits.maxSpeedKmh, cut.reason, closed.reason],
    [80.47, 'cut', 'closedFormat'],
  );
  for (const { file } of encoded)
    assert.deepEqual([file.driver, file.bestLapS, file.exhaustTempC], ['Zoé', 54.021, 640]);
});

test('so do real exports', { skip: !existsSync(REAL) && `needs ${REAL}` }, async () => {
  const [aim, alfano] = await readAsInNode({
    aim: readFileSync(`${REAL}/aim-race-studio.csv`),
    alfano: readFileSync(`${REAL}/alfano.csv`),
  });
  assert.deepEqual([aim.file.lapCount, aim.file.bestLapS, aim.file.waterTempC], [14, 58.51, 81.3]);
  assert.deepEqual(
    [alfano.file.lapCount, alfano.file.bestLapS, alfano.file.exhaustTempC],
    [12, 33.51, 685.7],
  );
});
