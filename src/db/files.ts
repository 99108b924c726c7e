import type { Database } from '../core/ports/sql';
import { isDamage } from './damage';
import { schemaVersion } from './migrations';

/**
 * A damaged file is never written to, renamed or removed. A restore goes into the next file of the series
 * instead, and the last file that holds anything is the one in use.
 */
export const fileName = (generation: number) =>
  generation === 1 ? 'carb-tuner.db' : `carb-tuner-${generation}.db`;

export const EXAMPLE_FILE = 'carb-tuner-example.db';

type Open = (name: string) => Promise<Database>;

async function holdsAnything(open: Open, generation: number): Promise<boolean> {
  let db: Database | undefined;
  try {
    db = await open(fileName(generation));
    return (await schemaVersion(db)) > 0;
  } catch (error) {
    if (isDamage(error)) return true;
    throw error;
  } finally {
    await db?.close();
  }
}

export async function generationInUse(open: Open): Promise<number> {
  let generation = 1;
  while (await holdsAnything(open, generation + 1)) generation++;
  return generation;
}
