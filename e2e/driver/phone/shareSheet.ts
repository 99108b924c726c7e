import { basename } from 'node:path';
import { jest } from '@jest/globals';
import { type Disk, pathOf, readFrom } from './fileSystem';
import type { Phone } from './phone';

/** After react-native-share's index.tsx, RNShareImpl.java and RNShare.mm. */
export function mockShareSheet(phone: Phone, disk: Disk): void {
  jest.doMock('react-native-share', () => ({
    async open({ url, failOnCancel = true }: { url: string; failOnCancel?: boolean }) {
      if (phone.sending === 'failed') throw new Error('activityError');
      const path = pathOf(url);
      if (!phone.sending) phone.saved = { name: basename(path), text: readFrom(disk, path).toString() };
      // Android's word of the chosen app is addressed to a receiver that is in no manifest. That leaves the
      // chooser's result, which is RESULT_CANCELED unless that app sets another.
      if (!phone.sending && phone.system === 'ios') return { success: true };
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    },
  }));
}
