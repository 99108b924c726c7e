#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { version } from '../package.json';
import { HELP, readOptions } from './options';
import { addressOf, serve } from './serve';

async function main(): Promise<string> {
  const options = readOptions(process.argv.slice(2));
  if (options.help) return HELP;
  if (options.version) return version;
  // This file runs as dist/cli/main.mjs.
  await serve(fileURLToPath(new URL('../web', import.meta.url)), options.port);
  return `Carb Tuner is at ${addressOf(options.port)}\nPress Ctrl+C to stop.`;
}

main().then(console.log, (error: Error) => {
  console.error(`carb-tuner: ${error.message}`);
  process.exitCode = 1;
});
