import { jest } from '@jest/globals';
import { nativeBleManager } from './bluetooth/bleManager';
import { mockDocumentPicker } from './phone/documentPicker';
import { mockFileSystem } from './phone/fileSystem';
import { mockGeolocation } from './phone/geolocation';
import type { Phone } from './phone/phone';
import { mockSafeArea } from './phone/safeArea';
import { mockShareSheet } from './phone/shareSheet';

/** Stands in for each package that has native code, as its source behaves, for one run of the app. */
export function mockNativeModules(phone: Phone, launchUrl: string | null) {
  const onNetwork = new Set<() => void>();
  const onUrl = new Set<(event: { url: string }) => void>();
  const onBack = new Set<() => boolean>();
  const databases = new Set<{ close(): void }>();
  const listen = <Listener>(listeners: Set<Listener>, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  const sqlite = jest.requireActual<typeof import('@op-engineering/op-sqlite')>('@op-engineering/op-sqlite');
  jest.doMock('@op-engineering/op-sqlite', () => ({
    ...sqlite,
    open(options: { name: string }) {
      const database = sqlite.open({ ...options, location: phone.dataFolder });
      databases.add(database);
      return database;
    },
  }));

  let polls = true;
  jest.doMock('@react-native-community/netinfo', () => ({
    configure(options: { reachabilityShouldRun(): boolean }) {
      polls = options.reachabilityShouldRun();
    },
    addEventListener(listener: (state: object) => void) {
      if (polls) throw new Error('netinfo would poll a host on the internet');
      const report = () => listener({ isConnected: !phone.offline });
      report();
      return listen(onNetwork, report).remove;
    },
  }));

  const disk = mockFileSystem();
  mockDocumentPicker(phone, disk);
  mockShareSheet(phone, disk);
  mockSafeArea(phone);
  const askedForLocation = mockGeolocation(phone);

  jest.doMock('react-native-localize', () => ({
    getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false }],
  }));

  const { BackHandler, Dimensions, Linking, NativeModules, Platform, Share } = require('react-native');
  Platform.OS = phone.system;
  NativeModules.BleManager = nativeBleManager(() => phone.paddock ?? { nearby: [], bluetooth: 'on' });
  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  Linking.getInitialURL = async () => launchUrl;
  Linking.addEventListener = (_: string, listener: () => void) => listen(onUrl, listener);
  BackHandler.addEventListener = (_: string, listener: () => boolean) => listen(onBack, listener);
  Share.share = async ({ message }: { message: string }) => {
    phone.shared = message;
    return { action: 'sharedAction' };
  };

  return { onNetwork, onUrl, onBack, databases, askedForLocation };
}
