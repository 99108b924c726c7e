import { type BrowserContext, test as base, expect } from '@playwright/test';
import { type App, appOn } from './app';
import { openBrowser } from './browserDevice';
import { BUILT_APP, serve } from './serve';

/** Notes every console error, uncaught error and request that leaves the page's own origin. */
function watch(context: BrowserContext, problems: string[]): void {
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (error) => problems.push(String(error.error().stack)));
  context.on('request', (request) => {
    const from = request.serviceWorker()?.url() ?? request.frame().url();
    const isFirst = request.isNavigationRequest() && from === 'about:blank';
    if (!isFirst && new URL(request.url()).origin !== new URL(from).origin) {
      problems.push(`Request to ${request.url()}`);
    }
  });
}

type Fixtures = {
  /** Must be empty when the test ends. A test that provokes an error takes it out. */
  problems: string[];
  /** The journey driver, already open on `page`. */
  app: App;
};

/** Playwright's `test`, with the built app served at `baseURL`. */
export const test = base.extend<Fixtures, { site: string }>({
  site: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const { url, close } = await serve(BUILT_APP);
      await use(url);
      close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site),
  problems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      watch(context, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page, site }, use) => use(appOn(await openBrowser(page, site))),
});
