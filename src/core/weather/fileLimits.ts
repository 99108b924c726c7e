/** NOAA's file has about 5,000 rows and unpacks to 1 MB. */
export const OBSERVATION_LIMITS = { megabytes: 50, rows: 100_000 } as const;

export const MAX_OBSERVATION_BYTES = OBSERVATION_LIMITS.megabytes * 1024 * 1024;

export type FileRefusal = 'tooLarge' | 'tooManyRows' | 'damaged' | 'notObservations';

export type Refused = { ok: false; reason: FileRefusal };

export const refuse = (reason: FileRefusal): Refused => ({ ok: false, reason });
