import type { App } from '../../driver/app';

/** Called on each screen and state, once the element with this test id is there. */
type Visit = (name: string, waitFor: string) => Promise<void>;
export type Tour = (app: App, visit: Visit) => Promise<void>;

export async function loadExample(app: App) {
  await app.tap('load-example');
  await app.count('example', 1);
}
