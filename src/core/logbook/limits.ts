export const LOGBOOK_LIMITS = { bytes: 50 * 1024 * 1024, rows: 100_000, columns: 200 } as const;
