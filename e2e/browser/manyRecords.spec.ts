import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { typeFields } from '../steps/air';
import { pickLogbook } from '../steps/data';

const KARTS = 20;

async function importRows(app, headings, count, rowAt) {
  const rows = Array.from({ length: count }, (_, index) => {
    const date = new Date(Date.UTC(2025, 0, 1 + index)).toISOString().slice(0, 10);
    return `${date},Senior Evo,128,20,50,1013,0,${rowAt(index)}`;
  });
  await app.tap('open-preferences');
  await pickLogbook(
    app,
    [`Date,Engine,Main jet,Temp (°C),Humidity,Pressure (hPa),Altitude (m),${headings}`, ...rows].join('\n'),
  );
  await app.tap('confirm');
  await app.count('undo', 1);
  await app.restart();
}

const importSetups = (app) => importRows(app, 'Name', 60, (index) => `Day ${index}`);

async function scrollToRow(page, name) {
  const rows = page.getByTestId('setup-row');
  const row = rows.filter({ has: page.getByText(name, { exact: true }) });
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(row).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row.scrollIntoViewIfNeeded();
  return row;
}

test('home keeps its place under a setup, and shows an edit made there', async ({ app, page }) => {
  await importSetups(app);
  const row = await scrollToRow(page, 'Day 20');
  await row.click();
  await app.tap('edit');
  await app.tap('step-carburetor');
  await app.type('mainJet', '199');
  await app.tap('save-manual');
  await expect(row).toBeInViewport();
  await expect(row).toContainText('199');

  await row.click();
  await app.sees('199', 'setup');
});

test('a search reaches its oldest match, well past the first screenful', async ({ app, page }) => {
  await importSetups(app);
  await app.type('search', 'max');
  await expect(await scrollToRow(page, 'Day 0')).toBeInViewport();
});

test('older setups load before the list is scrolled to its very end', async ({ app, page }) => {
  await importSetups(app);
  const rows = page.getByTestId('setup-row');
  await expect(async () => {
    await rows.first().evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop = list.scrollHeight - list.clientHeight - 50;
    });
    await expect(rows.getByText('Day 0', { exact: true })).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('a fast scroll reaches the oldest setup', async ({ app, page }) => {
  await importSetups(app);
  await page.getByTestId('setup-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText('Day 0', { exact: true })).toBeAttached({ timeout: 90 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('the last of twenty cards follows a change of air, and takes a tap', async ({ app, page }) => {
  const answer = page.getByTestId('board-answer').nth(KARTS - 1);
  const card = page.getByTestId('board-card').nth(KARTS - 1);
  await importRows(app, 'Kart,Verdict', KARTS, (index) => `Kart ${index},right`);
  await typeFields(app, { altitudeM: '0' });
  // The baseline's 130, carried to 1.075 and 1.323 kg/m³.
  for (const [temperatureC, jet] of [
    ['45', /Fit\s*126/i],
    ['-10', /Fit\s*133/i],
  ]) {
    await typeFields(app, { temperatureC, humidityPct: '50', pressureHpa: '1000' });
    await expect(answer).toContainText(jet);
  }
  await card.getByTestId('fitted').click();
  await expect(card).toContainText(/Leave/i);
});

test('Compare’s labels stay in view while its columns scroll', async ({ app, page }) => {
  await importSetups(app);
  await app.tap('open-compare');
  await app.tap('choose-setups');
  for (const nth of [3, 4, 5, 6]) await app.tap({ id: 'compare-option', nth });
  await app.tap('confirm');
  const cells = page.getByTestId('compare-high');
  await cells.nth(6).scrollIntoViewIfNeeded();
  await expect(cells.first()).not.toBeInViewport();
  const label = page.getByText('High: 75–100% throttle');
  await expect(label).toBeInViewport({ ratio: 1 });
  const [above, cell] = [await label.boundingBox(), await cells.nth(6).boundingBox()];
  expect(Math.abs(cell.y - above.y - above.height)).toBeLessThan(6);
});
