import { expect } from '@playwright/test';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';
import { addProvenKart, KARTS } from '../../steps/karts';
import { arriveAtNewTrack, localClock } from '../../steps/today';

test('the team’s pack list is at most two taps from the start, days after the last race', async ({
  app,
  page,
}) => {
  await app.setClock(localClock(1, 8));
  for (const kart of [...KARTS, { ...KARTS[2], name: 'Senior 22' }]) await addProvenKart(app, kart);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Genk', '0');
  await app.setClock(localClock(6, 19));
  await app.restart();
  await app.count('board-card', 4);

  const { tap, count } = await thumb(page);
  await tap('open-plan');
  // From 5 to 25 °C, a 118 goes from 119.6 to 117.5, a 125 from 126.7 to 124.4, and a 130 from 131.8 to 129.4.
  await app.sees(/118, 119, 120, 124.×2, 125.×2, 126.×2, 127.×2, 129, 130, 131, 132\./, 'jets-to-pack');
  await expect(page.getByTestId('jets-to-pack')).toBeInViewport({ ratio: 1 });
  expect(await count()).toBeLessThanOrEqual(2);
});
