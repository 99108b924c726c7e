import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Each rule of axe's that the page breaks, with the first element that does. */
export async function axeFaults(page: Page): Promise<string[]> {
  // The app has no frames, so axe need not open a second page to gather their results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`);
}
