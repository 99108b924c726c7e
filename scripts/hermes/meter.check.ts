import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMeterLog } from '../../src/core/meters/readMeterLog';
import { runInHermes } from './run';

const LOG = `Device Name,Pit Kestrel
FORMATTED DATE_TIME,Temperature,Relative Humidity,Station Pressure
yyyy-MM-dd hh:mm:ss a,°F,%,inHg
2026-05-16 01:50:00 PM,68.0,55,29.50
`;

test("a meter's log reads the same in Hermes as in Node, in each encoding", async () => {
  const files = [Buffer.from(LOG), Buffer.from(LOG, 'latin1'), Buffer.from(`\ufeff${LOG}`, 'utf16le')];
  const input = files.map((file) => [...file]);
  const inNode = readMeterLog(LOG);
  assert.equal(inNode.ok && inNode.readings[0]?.temperatureC, 20);
  assert.deepEqual(JSON.parse(await runInHermes('scripts/hermes/meterEntry.ts', input)), [
    inNode,
    inNode,
    inNode,
  ]);
});
