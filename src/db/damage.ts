/** A row that SQLite can read but that no longer holds what was written. */
export class DamagedDataError extends Error {}

const SQLITE_DAMAGE =
  /disk image is malformed|file is not a database|malformed database schema|unsupported file format|SQLITE_CORRUPT/;

export const isDamage = (error: unknown) =>
  error instanceof DamagedDataError || SQLITE_DAMAGE.test(String(error));

export function parseStored(json: string) {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new DamagedDataError('A stored record cannot be read', { cause });
  }
}
