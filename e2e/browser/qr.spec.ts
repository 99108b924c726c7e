import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { test } from '../driver/browserTest';
import { createSetup, rowOf } from '../steps/setups';

test('the QR code scans in dark mode, and its link opens the setup', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await createSetup(app, 'Finale à Genk');
  await app.tap(rowOf('Finale'));
  await app.tap('share-setup');
  const png = await page.getByTestId('qr-code').screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      return { pixels: canvas.getImageData(0, 0, width, height).data.join(), width, height };
    },
    [...png],
  );
  const link = jsQR(Uint8ClampedArray.from(pixels.split(','), Number), width, height)?.data;
  expect(link).toBe(await app.value('link'));
  await app.openLink(link);
  await app.sees('Finale à Genk', 'shared-setup');
});
