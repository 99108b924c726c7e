import type { App } from '../../driver/app';

/** Called on each screen and state, once the element with this test id is there. */
type Visit = (name: string, waitFor: string) => Promise<void>;
export type Tour = (app: App, visit: Visit) => Promise<void>;
