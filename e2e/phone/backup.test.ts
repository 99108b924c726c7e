import { appOn } from '../driver/app';
import { openPhone } from '../driver/phoneDevice';

test.each([
  ['export-backup', 'Backup made. Keep a copy'],
  ['share-backup', 'Backup made. Check that the file arrived'],
])(
  'on Android, %s counts as a backup',
  async (button, notice) => {
    const phone = await openPhone({ system: 'android' });
    try {
      const app = appOn(phone);
      await app.tap('open-preferences');
      await app.sees('No backup made', 'last-backup');
      await app.tap(button);
      await app.sees(notice, 'notice');
      await app.sees('Last backup', 'last-backup');
      expect((await app.savedFile()).name).toMatch(/^carb-tuner-backup-.+\.json$/);
    } finally {
      await phone.close();
    }
  },
  240_000,
);
