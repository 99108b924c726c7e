import { test } from '../driver/browserTest';
import { addProvenKart, KARTS } from '../steps/karts';
import { addSensor, ours } from '../steps/sensor';
import { answers } from '../steps/today';

test('an answer waits while a finger is on Fitted, which records what was on screen', async ({
  app,
  page,
}) => {
  await app.setSensors([ours({ pressureHpa: 877 })]);
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-board');
  await addSensor(app);
  await answers(app, ['Fit 121']);

  await page.getByTestId('fitted').hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await app.setSensors([ours({ pressureHpa: 1013 })]);
  // The sensor speaks four times a second.
  await page.waitForTimeout(2000);
  await page.mouse.up();
  await app.sees('121 noted as fitted', 'notice');
  await answers(app, ['Fit 125']);
});
