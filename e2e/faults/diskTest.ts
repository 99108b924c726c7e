import { chromium } from '@playwright/test';
import { test as base } from '../driver/browserTest';

/** With no size, the limit is lifted. */
type LimitStorage = (bytes?: number) => Promise<void>;

/** The browser test on a profile on disk. A private window keeps its files in memory, and fills up differently. */
export const test = base.extend<{ limitStorage: LimitStorage }>({
  context: async ({ launchOptions }, use) => {
    const context = await chromium.launchPersistentContext('', launchOptions);
    await use(context);
    await context.close();
  },
  limitStorage: async ({ context, site, problems }, use) => {
    const devtools = await context.newCDPSession(context.pages()[0] ?? (await context.newPage()));
    await use(async (quotaSize) => {
      await devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(site).origin, quotaSize });
    });
    // SQLite logs each write that is refused.
    const others = problems.splice(0).filter((problem) => !problem.includes('QuotaExceededError'));
    problems.push(...others);
  },
});
