/**
 * Settles when the first screen may be drawn. `alone` says, once the database has answered, whether this
 * is the only copy of the app that is open.
 */
export type TakeUpdate = (alone: Promise<boolean>) => Promise<void>;

/** On a phone, the store does this. */
export const takeUpdate: TakeUpdate = async () => {};

/** Starts the app afresh, on the host's present build. Null on a phone. */
export const reload: (() => void) | null = null;

/** Hears of each `import()` that fails, before its caller does. A phone's scripts are all in its bundle. */
export const watchMissingScripts: (listener: (error: Error) => void) => void = () => {};
