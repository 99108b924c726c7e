import { expect } from '@playwright/test';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';
import { addProvenKart, beginKart, KARTS } from '../steps/karts';
import { answers, arriveAtNewTrack, enterAir, openCard } from '../steps/today';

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
  await enterAir(app, { temperatureC: '-5', pressureHpa: '1035' });
  await app.sees('Track saved', 'undo');
  await app.tap('pressureKind-seaLevel');
  await answers(app, Array(5).fill('Fit .* is lean.*Air screw'));
  await expect(page.getByTestId('temperatureC')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('board-answer').last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('verdict-rich').last()).toBeInViewport({ ratio: 1 });

  await app.tap('verdict-lean');
  await app.sees('run logged', 'undo');
  await expect(page.getByTestId('verdict-lean').first()).toHaveAttribute('aria-current', 'true');
  await expect(page.getByTestId('verdict-rich').last()).toBeInViewport({ ratio: 1 });

  await page.getByTestId('open-plan').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('air-age')).not.toBeInViewport();
  await app.tap('open-garage');
  await app.tap('open-board');
  await expect(page.getByTestId('air-age')).toBeInViewport();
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

test('a key typed at the instant of focus is kept', async ({ app, page }) => {
  await addProvenKart(app, KARTS[0]);
  await enterAir(app, { altitudeM: '0', temperatureC: '18' });
  await app.leaveField();
  const field = page.getByTestId('temperatureC');
  await field.evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '-');
    await new Promise((resume) => setTimeout(resume, 50));
  });
  await page.keyboard.press('5');
  await expect(field).toHaveValue('-5');
});

test('Today never shows the jet of air that was changed while it was out of sight', async ({ app, page }) => {
  await addProvenKart(app, KARTS[0]);
  await enterAir(app, { altitudeM: '0', temperatureC: '40' });
  const jetIn = (text) => /\d{3}/.exec(text)[0];
  const hot = jetIn(await page.getByTestId('board-answer').textContent());
  await openCard(app);
  await app.tap('open-jet-chart');
  await app.type('temperatureC', '-10');
  await expect(page.getByTestId('chart-today')).toHaveAttribute('aria-label', /−10/);
  const cold = jetIn(await page.getByTestId('chart-today').textContent());
  expect(Number(cold)).toBeGreaterThan(Number(hot));

  const firstShown = await page.getByTestId('board-answer').evaluate(
    (row) =>
      new Promise((resolve) => {
        new MutationObserver(() => row.closest('.put-away') || resolve(row.textContent)).observe(document, {
          subtree: true,
          attributes: true,
        });
        history.back();
      }),
  );
  expect(jetIn(firstShown)).toBe(cold);
});
