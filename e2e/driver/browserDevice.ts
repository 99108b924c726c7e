import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Device, SavedFile, Shown, TestFile } from './app';
import { replaceWebBluetooth } from './bluetooth/webBluetooth';
import { tapTwice } from './browserDoubleTap';

declare global {
  var shownElements: Element[];
  var unanswered: number;
}

/** Runs in the page. */
export function describePage(): Shown {
  globalThis.shownElements = [];
  function describe(element: Element): Shown {
    const is = (name: string) => element.getAttribute(`aria-${name}`) === 'true';
    const camel = (name: string) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
    const isField = element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
    return {
      key: shownElements.push(element) - 1,
      id: element.getAttribute('data-testid') ?? undefined,
      label: element.getAttribute('aria-label') ?? undefined,
      value: isField ? element.value : undefined,
      disabled: is('disabled') || element.matches(':disabled, [readonly]'),
      selected: ['selected', 'checked', 'pressed'].some(is) || element.matches(':has(> :checked)'),
      props: Object.fromEntries([...element.attributes].map(({ name, value }) => [camel(name), value])),
      inline: element.matches('span'),
      children: [...element.childNodes].flatMap<Shown | string>((child) => {
        if (child instanceof Text) return isField ? [] : child.data;
        return child instanceof Element && !child.matches('[inert], .put-away, script, noscript')
          ? describe(child)
          : [];
      }),
    };
  }
  return describe(document.body);
}

/** Runs in the page. The element's middle, once a tap there no longer counts as the second of two. */
export async function freeSpot(element: Element) {
  for (;;) {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (!document.elementFromPoint(x, y)?.matches('[data-testid=tap-shield]')) return { x, y };
    await new Promise(requestAnimationFrame);
  }
}

/** Runs in the page. */
function shiftClock(offsetMs: number): void {
  Date.now = () => Math.round(performance.timeOrigin + performance.now() + offsetMs);
}

/** Runs in the page. Counts the statements that SQLite's worker has yet to answer. */
function countStatements(): void {
  globalThis.unanswered = 0;
  globalThis.Worker = class extends Worker {
    constructor(...args: ConstructorParameters<typeof Worker>) {
      super(...args);
      this.addEventListener('message', () => globalThis.unanswered--);
    }
    override postMessage(message: unknown) {
      globalThis.unanswered++;
      super.postMessage(message);
    }
  };
}

/** Resolves once the service worker holds the whole app and answers this page's requests. */
export async function installed(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

export async function openBrowser(page: Page, site: string): Promise<Device> {
  const context = page.context();
  const devtools = await context.newCDPSession(page);
  const clipboard = ['clipboard-read', 'clipboard-write'];
  const urlOf = (link: string) => (link.includes('://') ? link : `${site}#/${link}`);
  // A short wait, since the driver looks again and retries when a redraw has replaced the element.
  const briefly = { timeout: 3000 };
  let picked: TestFile | TestFile[] | null = null;
  let saved: SavedFile | undefined;

  async function handleOf({ key }: Shown) {
    return page.evaluateHandle((index) => shownElements[index] as Element, key);
  }

  async function open(link?: string) {
    await page.goto(link === undefined ? site : urlOf(link));
    await page.locator('.layer').first().waitFor();
  }

  page.on('filechooser', (chooser) =>
    picked
      ? chooser.setFiles(
          [picked].flat().map(({ name, content }) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
        )
      : chooser.element().dispatchEvent('cancel'),
  );
  page.on('download', async (download) => {
    saved = { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  });
  await context.grantPermissions(clipboard);
  await page.addInitScript(countStatements);
  await open();

  return {
    // As text, since Playwright's own copying of a deep tree is many times slower.
    look: async () => JSON.parse(await page.evaluate(`JSON.stringify((${describePage})())`)),
    async press(element, kind) {
      const handle = await handleOf(element);
      // `click` would wait too, but in steps of up to half a second.
      await handle.evaluate(freeSpot);
      await handle.click({ ...briefly, delay: kind === 'long' ? 800 : 0 });
    },
    async pressTwice(element, gapMs) {
      const handle = await handleOf(element);
      const byTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
      await handle.hover(briefly);
      await tapTwice(devtools, await handle.evaluate(freeSpot), gapMs, byTouch);
    },
    fill: async (element, text) => (await handleOf(element)).fill(text, briefly),
    saved: () => saved,
    shared: async () => (await page.evaluate(() => navigator.clipboard.readText())) || undefined,
    controls: {
      leaveField: () => page.evaluate(() => document.querySelector<HTMLElement>(':focus')?.blur()),
      back: async () => void (await page.goBack()),
      async restart(link) {
        // Today shows a change just before it is saved, and no hand closes an app within that moment.
        await page.waitForFunction(() => !(globalThis.unanswered > 0));
        await page.goto('about:blank');
        await open(link);
      },
      async reinstall() {
        await page.goto('about:blank');
        const origin = new URL(site).origin;
        await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
        await open();
      },
      openLink: async (link) => void (await page.goto(urlOf(link))),
      async setLocation(position) {
        await context.clearPermissions();
        await context.grantPermissions(position === 'denied' ? clipboard : [...clipboard, 'geolocation']);
        if (position === 'denied') return;
        const { lat: latitude, lon: longitude, altitudeM } = position;
        const altitude = altitudeM ?? undefined;
        await devtools.send('Emulation.setGeolocationOverride', {
          latitude,
          longitude,
          altitude,
          accuracy: 5,
        });
      },
      async setOffline(offline) {
        await installed(page);
        await context.setOffline(offline);
      },
      async setPickedFile(file) {
        picked = file;
      },
      async setSensors(nearby, bluetooth = 'on') {
        await page.addInitScript(replaceWebBluetooth, { nearby, bluetooth });
        await page.evaluate(replaceWebBluetooth, { nearby, bluetooth });
      },
      async setClock(isoTime) {
        const offsetMs = Date.parse(isoTime) - Date.now();
        await page.addInitScript(shiftClock, offsetMs);
        await page.evaluate(shiftClock, offsetMs);
      },
    },
  };
}
