import { parseArgs } from 'node:util';

/** A browser keeps data per host and port. Changing either would hide every user's setups from them. */
export const HOST = '127.0.0.1';
const DEFAULT_PORT = 8034;

export const HELP = `Usage: carb-tuner [--port <number>]

Serves Carb Tuner to this computer's browser, at http://${HOST}:${DEFAULT_PORT}/

Options:
  -p, --port <number>  Serve on another port. The browser keeps your setups per
                       address, so another port starts with none.
  -v, --version        Print the version.
  -h, --help           Print this help.`;

export function readOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', short: 'p', default: String(DEFAULT_PORT) },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port < 1 || port > 65535) {
    throw new Error(`--port takes a whole number from 1 to 65535, not "${values.port}".`);
  }
  return { ...values, port };
}
