import { toByteArray } from 'base64-js';
import { readWorkbook } from '../../src/core/logbook/cells/workbook';

declare const hermesInput: string[];

// React Native provides this global, and Hermes by itself does not.
Object.assign(globalThis, { Blob: class {} });

Promise.all(hermesInput.map((file) => readWorkbook(toByteArray(file)).catch(({ code }) => code))).then(
  (read) => console.log(JSON.stringify(read)),
);
