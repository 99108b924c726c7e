import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_OBSERVATION_BYTES, OBSERVATION_LIMITS } from '../../src/core/weather/fileLimits';

/** Gives the bytes of one of NOAA's files. */
export type Fetcher = (name: string) => Promise<Uint8Array>;

export const fromFolder =
  (folder: string): Fetcher =>
  (name) =>
    readFile(join(folder, name));

async function bodyOf(response: Response): Promise<Uint8Array> {
  if (response.status === 429) throw new Error('NOAA allows 100 requests a minute (429). Try again later.');
  if (!response.ok) throw new Error(`NOAA answered with status ${response.status}.`);
  const parts: Uint8Array[] = [];
  let size = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(part) {
        size += part.length;
        if (size > MAX_OBSERVATION_BYTES) throw new Error(`It is over ${OBSERVATION_LIMITS.megabytes} MB.`);
        parts.push(part);
      },
    }),
  );
  return Buffer.concat(parts);
}

export const fromNoaa =
  (address: string, timeoutMs = 60_000): Fetcher =>
  async (name) => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      // NOAA asks each client to name itself.
      const headers = { 'User-Agent': 'carb-tuner weather:refresh' };
      return await bodyOf(await fetch(address + name, { headers, signal }));
    } catch (error) {
      throw signal.aborted ? new Error(`No answer within ${timeoutMs / 1000} s.`) : error;
    }
  };
