import { jest } from '@jest/globals';
import type { Position } from '../../src/core/ports/device';
import type { SavedFile, TestFile } from './app';
import { nativeBleManager } from './bluetooth/bleManager';
import type { Paddock } from './bluetooth/paddock';

/** The phone around the app. It outlasts a restart. */
export type Phone = {
  dataFolder: string;
  position: Position | 'denied';
  offline: boolean;
  picked: TestFile | null;
  paddock?: Paddock;
  saved?: SavedFile;
  shared?: string;
};

/** Stands in for each package that has native code, as its types describe it, for one run of the app. */
export function mockNativeModules(phone: Phone, launchUrl: string | null) {
  const onNetwork = new Set<() => void>();
  const onUrl = new Set<(event: { url: string }) => void>();
  const onBack = new Set<() => boolean>();
  const databases = new Set<{ close(): void }>();
  const written = new Map<string, string>();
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

  jest.doMock('@react-native-community/geolocation', () => ({
    setRNConfiguration() {},
    getCurrentPosition(found: (fix: object) => void, failed: (error: object) => void) {
      if (phone.position === 'denied') return failed({ code: 1 });
      const { lat, lon, altitudeM } = phone.position;
      found({ coords: { latitude: lat, longitude: lon, altitude: altitudeM } });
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

  jest.doMock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
    async saveDocuments({ sourceUris, fileName }: { sourceUris: string[]; fileName: string }) {
      phone.saved = { name: fileName, text: written.get(decodeURI(sourceUris[0] ?? '')) ?? '' };
      return [{ error: null }];
    },
    async pick() {
      if (!phone.picked) throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
      const { name, content } = phone.picked;
      return [{ uri: 'content://picked', name, size: Buffer.byteLength(content) }];
    },
  }));

  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    readFile: async (_: string, encoding: BufferEncoding) =>
      Buffer.from(phone.picked?.content ?? '').toString(encoding),
    writeFile: async (path: string, text: string) => void written.set(`file://${path}`, text),
  }));

  jest.doMock('react-native-share', () => ({
    async open({ url }: { url: string }) {
      const text = written.get(decodeURI(url));
      if (text === undefined) throw new Error(`No file at ${url}`);
      phone.saved = { name: decodeURI(url).replace(/.*\//, ''), text };
      return { success: true };
    },
  }));

  jest.doMock('react-native-localize', () => ({
    getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false }],
  }));

  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  jest.doMock('react-native-safe-area-context', () => ({
    SafeAreaProvider: ({ children }: { children: unknown }) => children,
    SafeAreaInsetsContext: require('react').createContext(insets),
    useSafeAreaInsets: () => insets,
  }));

  const { BackHandler, Dimensions, Linking, NativeModules, Share } = require('react-native');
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

  return { onNetwork, onUrl, onBack, databases };
}
