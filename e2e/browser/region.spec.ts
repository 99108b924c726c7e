import { test } from '../driver/browserTest';
import { createSetup } from '../steps/setups';

for (const [locale, density] of [
  ['es', /1,199.kg\/m³/],
  ['es-MX', /1\.199.kg\/m³/],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('the browser’s language sets the decimal mark', async ({ app }) => {
      await createSetup(app, 'Zuera');
      await app.sees(density, 'setup-row');
    });
  });
}
