/** Counts real presses, and types only into the field that has the focus, as a phone's keypad does. */
export async function thumb(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  const control = (id) => page.locator(`[data-testid="${id}"]:not([inert] *, .put-away *)`).last();
  const tap = (id) => control(id).click();
  async function fill(fields) {
    for (const [id, digits] of Object.entries(fields)) {
      if (!(await control(id).evaluate((field) => field === document.activeElement))) await tap(id);
      await page.keyboard.type(digits);
    }
  }
  return { tap, fill, count: () => page.evaluate(() => globalThis.taps) };
}
