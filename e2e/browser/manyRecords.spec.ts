import { expect } from '@playwright/test';
import { KARTS, season } from '../../bench/season';
import { backupText } from '../../src/db/backup/format';
import { test } from '../driver/browserTest';
import { typeFields } from '../steps/air';

const SEASON = season(60);

test.beforeEach(async ({ app }) => {
  await app.tap('open-preferences');
  await app.setPickedFile({ name: 'season.json', content: backupText(SEASON) });
  await app.tap('restore-backup');
  await app.tap('confirm');
  await app.sees('Backup restored');
  await app.back();
});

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
  const setup = SEASON.setups.slice(20).find(({ name, isReference }) => name && !isReference);
  const row = await scrollToRow(page, setup.name);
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
  const matches = SEASON.setups.filter(({ presetId, name }) => presetId.startsWith('rotax') && name);
  expect(matches.length).toBeGreaterThan(25);
  await app.type('search', 'max');
  await expect(await scrollToRow(page, matches[0].name)).toBeInViewport();
});

test('the last of twenty cards follows a change of air, and takes a tap', async ({ app, page }) => {
  const answer = page.getByTestId('board-answer').nth(KARTS - 1);
  const card = page.getByTestId('board-card').nth(KARTS - 1);
  const jets = [];
  await app.tap('open-board');
  for (const temperatureC of ['45', '-10']) {
    await typeFields(app, { humidityPct: '50', pressureHpa: '1000', altitudeM: '0', temperatureC });
    await app.sees(`${temperatureC.replace('-', '−')} °C`, 'board');
    const [plate] = (await answer.textContent()).match(/^\D+\d{3}/);
    await expect(card).toContainText(plate);
    jets.push(plate);
  }
  expect(jets[0]).not.toBe(jets[1]);
  await card.getByTestId('fitted').click();
  await expect(card).toContainText('Leave');
});
