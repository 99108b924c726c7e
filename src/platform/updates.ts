/**
 * Settles when the first screen may be drawn. `alone` says, once the database has answered, whether this
 * is the only copy of the app that is open.
 */
export type TakeUpdate = (alone: Promise<boolean>) => Promise<void>;

/** On a phone, the store does this. */
export const takeUpdate: TakeUpdate = async () => {};
