import { test as base, expect } from '@playwright/test';
import { launch, type Page } from 'puppeteer-core';
import { type App, appOn, type Device, type Shown } from '../driver/app';
import { describePage, freeSpot } from '../driver/browserDevice';
import { BUILT_APP, serve } from '../driver/serve';

/** It looks, taps and types, and cannot set the device. */
function driverOn(page: Page): App {
  async function click({ key }: Shown, count: number) {
    const element = await page.evaluateHandle((index) => shownElements[index] as Element, key);
    await element.hover();
    await element.evaluate(freeSpot);
    await element.click({ count });
  }
  const device: Pick<Device, 'look' | 'press' | 'fill'> = {
    look: async () => JSON.parse(String(await page.evaluate(`JSON.stringify((${describePage})())`))),
    press: (element) => click(element, 1),
    async fill(element, text) {
      await click(element, 3);
      await page.evaluate(() => new Promise((resume) => setTimeout(resume)));
      await page.keyboard.type(text);
    },
  };
  const leaveField = () => page.evaluate(() => document.querySelector<HTMLElement>(':focus')?.blur());
  return appOn({ ...device, controls: { leaveField } } as Device);
}

type Fixtures = { host: Awaited<ReturnType<typeof serve>>; openTab(): Promise<{ page: Page; app: App }> };

/** Puppeteer drives an ordinary Firefox, where Playwright needs a build of its own. */
export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  host: async ({}, use) => {
    const host = await serve(BUILT_APP);
    await use(host);
    host.close();
  },
  openTab: async ({ host, viewport }, use) => {
    const firefox = await launch({
      browser: 'firefox',
      executablePath: process.env.FIREFOX_PATH ?? '/usr/bin/firefox-esr',
      defaultViewport: viewport,
      extraPrefsFirefox: {
        'intl.accept_languages': 'en-GB',
        // The host has a numeric address, so these stop only Firefox's own calls.
        'network.dns.disabled': true,
        'network.proxy.type': 0,
        'network.trr.mode': 5,
      },
    });
    const errors: unknown[] = [];
    await use(async () => {
      const page = await firefox.newPage();
      page.on('pageerror', (error) => errors.push(error));
      await page.goto(host.url);
      return { page, app: driverOn(page) };
    });
    await firefox.close();
    expect(errors).toEqual([]);
  },
});
