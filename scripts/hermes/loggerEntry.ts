import { toByteArray } from 'base64-js';
import { openLoggerFile } from '../../src/core/loggers/openLoggerFile';
import { finish } from '../../src/core/steps';

declare const hermesInput: { name: string; base64: string }[];

console.log(
  JSON.stringify(hermesInput.map(({ name, base64 }) => finish(openLoggerFile(name, toByteArray(base64))))),
);
