import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readMeterLog } from '../../src/core/meters/readMeterLog';

declare const hermesInput: number[][];

console.log(
  JSON.stringify(hermesInput.map((bytes) => readMeterLog(legacyHookDecode(Uint8Array.from(bytes))))),
);
