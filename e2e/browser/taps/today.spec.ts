import { expect } from '@playwright/test';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';
import { addProvenKart, KARTS, todayInMildAir } from '../../steps/karts';
import { answers, arriveAtNewTrack, localClock } from '../../steps/today';

test('from the start to every jet: no tap the same day, one on a new day, two at another track', async ({
  app,
  page,
}) => {
  await app.setClock(localClock(1, 8));
  for (const kart of KARTS) await addProvenKart(app, kart);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Denver', '1600');
  await arriveAtNewTrack(app, 'Genk', '0');
  await app.type('temperatureC', '20');
  await answers(app, ['Leave 118', 'Leave 130', 'Leave 125']);

  async function start(day, hour) {
    await app.setClock(localClock(day, hour));
    await app.restart();
    await app.count('board-card', 3);
    return thumb(page);
  }

  // ρ 1.1272, then 1.2908, then 0.9690: each jet is its own times (ρ / 1.1986)^¼.
  const sameDay = await start(1, 9);
  await sameDay.fill({ temperatureC: '36' });
  await answers(app, ['Fit 116', 'Fit 128', 'Fit 123']);
  expect(await sameDay.count()).toBe(0);

  const newDay = await start(2, 8);
  await newDay.tap('same-place');
  await newDay.fill({ temperatureC: '0' });
  await answers(app, ['Fit 120', 'Fit 132', 'Fit 127']);
  expect(await newDay.count()).toBe(1);

  const elsewhere = await start(9, 8);
  await elsewhere.tap('pick-track');
  await page.getByTestId('track-picker').getByText('Denver').click();
  await expect(page.getByTestId('temperatureC')).toBeFocused();
  await elsewhere.fill({ temperatureC: '25' });
  await answers(app, ['Fit 112', 'Fit 123', 'Fit 119']);
  expect(await elsewhere.count()).toBe(2);
});

test('a fresh install gets a kart and its jet with four taps and two numbers', async ({ app, page }) => {
  const { tap, fill, count } = await thumb(page);
  for (const id of ['open-board', 'add-kart', 'confirm']) await tap(id);
  await expect(page.getByTestId('temperatureC')).toBeFocused();
  await fill({ temperatureC: '0', altitudeM: '0' });
  // The baseline, 130 × (1.2908 / 1.225)^¼.
  await answers(app, ['Fit 132']);
  expect(await count()).toBe(4);
});

test('a test jet one size away takes three taps and no number', async ({ app, page }) => {
  await todayInMildAir(app);
  const { tap, count } = await thumb(page);
  for (const id of ['board-answer', 'test-jet-124', 'fit-test-jet']) await tap(id);
  await app.sees('124 noted as fitted', 'notice');
  expect(await count()).toBe(3);
});
