import type * as phone from './storage';

export const keepStorage: typeof phone.keepStorage = () => navigator.storage.persist();
