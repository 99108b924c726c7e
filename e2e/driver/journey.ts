// Playwright loads this file. Jest resolves as a phone does, and so loads journey.native.ts in its place.
import type { Journey } from './app';
import { test } from './browserTest';

export { expect } from '@playwright/test';

export const journey: Journey = (name, steps, options) =>
  (options?.skip ? test.skip : test)(name, ({ app }) => steps(app));
