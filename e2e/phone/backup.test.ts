import { appOn } from '../driver/app';
import { openPhone } from '../driver/phoneDevice';

test.each([
  ['export-backup', 'Last backup', 'Backup made. Keep a copy'],
  ['share-backup', 'No backup made', 'Check that the file arrived'],
])(
  'on Android, %s ends with “%s”',
  async (button, status, notice) => {
    const phone = await openPhone({ system: 'android' });
    try {
      const app = appOn(phone);
      await app.tap('open-preferences');
      await app.sees('No backup made', 'last-backup');
      await app.tap(button);
      await app.sees(notice, 'notice');
      await app.sees(status, 'last-backup');
      expect((await app.savedFile()).name).toMatch(/^carb-tuner-backup-.+\.json$/);
    } finally {
      await phone.close();
    }
  },
  240_000,
);
