import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { addProvenKart, KARTS } from '../steps/karts';
import { answers, enterAir } from '../steps/today';

test('five karts’ answers and keys show without scrolling, each with a warning and a screw to turn', async ({
  app,
  page,
}) => {
  const more = [
    { name: 'DD2 305', mainJet: '138', engine: ['engineId-rotax-dd2'] },
    { name: 'Senior 44', mainJet: '128', engine: ['engineId-rotax-senior'] },
  ];
  for (const kart of [...KARTS, ...more]) await addProvenKart(app, kart);
  await app.restart();
  await enterAir(app, { temperatureC: '-5', pressureHpa: '1035', altitudeM: '120' });
  await app.tap('pressureKind-seaLevel');
  await answers(app, Array(5).fill('Fit .* is lean.*Air screw'));
  await expect(page.getByTestId('temperatureC')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('board-answer').last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('verdict-rich').last()).toBeInViewport({ ratio: 1 });
});
