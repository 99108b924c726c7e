import { expect } from '@playwright/test';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';
import { addProvenKart, beginKart, KARTS } from '../steps/karts';
import { answers, arriveAtNewTrack, enterAir } from '../steps/today';

test('five karts’ answers and keys show without scrolling, each with a warning and a screw to turn', async ({
  app,
  page,
}) => {
  const more = [
    { name: 'DD2 305', mainJet: '138', engine: ['engineId-rotax-dd2'] },
    { name: 'Senior 44', mainJet: '128', engine: ['engineId-rotax-senior'] },
  ];
  for (const kart of [...KARTS, ...more]) await addProvenKart(app, kart);
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Lonato', '120');
  await app.sees('Track saved', 'notice');
  await enterAir(app, { temperatureC: '-5', pressureHpa: '1035' });
  await app.sees('Track saved', 'undo');
  await app.tap('pressureKind-seaLevel');
  await answers(app, Array(5).fill('Fit .* is lean.*Air screw'));
  await expect(page.getByTestId('temperatureC')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('board-answer').last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('verdict-rich').last()).toBeInViewport({ ratio: 1 });
});

test('a drawing over a sheet is the only dialog, and closing it brings the sheet back', async ({
  app,
  page,
}) => {
  await beginKart(app, 'Senior');
  await app.tap('drawing-stamp');
  await app.count('drawing', 1);
  expect(await axeFaults(page)).toEqual([]);
  await app.tap({ id: 'close-sheet', within: 'drawing' });
  await expect(page.getByRole('dialog', { name: 'Add a kart' })).toBeVisible();
});
