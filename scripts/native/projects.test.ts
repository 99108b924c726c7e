/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { version } from '../../package.json';

const read = (path) => readFileSync(path, 'utf8');
const xml = (path) => new DOMParser({ onError: onErrorStopParsing }).parseFromString(read(path), 'text/xml');
const elements = (path, tag) => [...xml(path).getElementsByTagName(tag)];
const filesUnder = (folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`);
const fonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

describe('the Android project', () => {
  const manifest = (variant) => `android/app/src/${variant}/AndroidManifest.xml`;
  const main = (tag, attribute) => elements(manifest('main'), tag).map((e) => e.getAttribute(attribute));
  const libraryManifests = Object.keys(JSON.parse(read('package-lock.json')).packages)
    .filter(Boolean)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);

  /** The merger's rule for permissions: manifests apply in rising priority, and `remove` drops a lower one's. */
  function permissions(variant) {
    const granted = new Set();
    for (const path of [...libraryManifests, manifest('main'), manifest(variant)]) {
      for (const element of elements(path, 'uses-permission')) {
        const name = element.getAttribute('android:name').replace('android.permission.', '');
        if (element.getAttribute('tools:node') === 'remove') granted.delete(name);
        else granted.add(name);
      }
    }
    return [...granted].sort();
  }

  test("a release asks only for location, Bluetooth and the network's state, the libraries' manifests included", () => {
    expect(permissions('release')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
    ]);
  });

  test('a Bluetooth scan is declared never to find a position', () => {
    const flags = [...libraryManifests, manifest('main')]
      .flatMap((path) => elements(path, 'uses-permission'))
      .filter((element) => element.getAttribute('android:name').endsWith('BLUETOOTH_SCAN'))
      .map((element) => element.getAttribute('android:usesPermissionFlags'));
    expect(flags).toEqual(['neverForLocation']);
  });

  test('only a debug build can reach the network, whatever a Maven dependency asks for', () => {
    expect(permissions('debug')).toContain('INTERNET');
    expect(read(manifest('release'))).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  test('data stays out of cloud backups', () => {
    expect(main('application', 'android:allowBackup')).toEqual(['false']);
  });

  test('links reach the one running activity, which shrinks for the keyboard', () => {
    expect(main('data', 'android:scheme')).toEqual(['carbtuner']);
    expect(main('activity', 'android:launchMode')).toEqual(['singleTask']);
    expect(main('activity', 'android:windowSoftInputMode')).toEqual(['adjustResize']);
  });

  test('react-native-navigation starts React Native, once', () => {
    const application = read('android/app/src/main/java/app/carbtuner/MainApplication.kt');
    expect(application).toContain(': NavigationApplication()');
    expect(application).toMatch(/override val reactNativeHost[^{]+NavigationReactNativeHost/);
    expect(application).not.toContain('loadReactNative');
    expect(read('android/app/src/main/java/app/carbtuner/MainActivity.kt')).toContain(
      ': NavigationActivity()',
    );
  });

  test('a link that comes before the script runs is kept for getInitialURL', () => {
    expect(read('android/app/src/main/java/app/carbtuner/MainActivity.kt')).toMatch(
      /override fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/,
    );
  });

  test('every resource that is referred to exists', () => {
    const files = filesUnder('android/app/src/main').filter((path) => /\.(xml|png)$/.test(path));
    const documents = files.filter((path) => path.endsWith('.xml'));
    const defined = [
      ...files.map((path) => path.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\..*/, '@$1/$2')),
      ...documents.flatMap((path) =>
        elements(path, '*').map((element) => `@${element.tagName}/${element.getAttribute('name')}`),
      ),
    ];
    // Names that start with abc_ are AppCompat's.
    const used = documents.flatMap((path) => read(path).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []);
    expect(used).toContain('@mipmap/ic_launcher');
    expect(used.filter((name) => !defined.includes(name))).toEqual([]);
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/CarbTuner/Info.plist'));
  const project = read('ios/CarbTuner.xcodeproj/project.pbxproj');
  const projectFiles = [...project.matchAll(/ path = "?((?:CarbTuner|\.\.)\/[^";]+)/g)].map(
    (m) => `ios/${m[1]}`,
  );
  const copied = project.match(/isa = PBXResourcesBuildPhase;[^}]+/)[0];

  test("it has the app's name, version and scheme", () => {
    expect(info.CFBundleDisplayName).toBe('Carb Tuner');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['carbtuner']);
    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });

  test('react-native-navigation starts React Native, forwards links and sets the status bar', () => {
    expect(read('ios/CarbTuner/AppDelegate.swift')).toContain('class AppDelegate: RNNAppDelegate');
    expect(read('node_modules/react-native-navigation/ios/RNNAppDelegate.mm')).toContain(
      '[RCTLinkingManager application:',
    );
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('React Native is built from source, for the private headers that react-native-navigation reads', () => {
    expect(read('node_modules/react-native-navigation/ReactNativeNavigation.podspec')).toContain(
      'Headers/Private/React-Core',
    );
    expect(read('ios/Podfile')).toMatch(/^ENV\['RCT_USE_PREBUILT_RNCORE'\] = '0'$.+use_react_native!/ms);
  });

  // The App Store goes by the calls that are linked, not by those that are made.
  test.each([
    ['requestWhenInUseAuthorization', 'NSLocationWhenInUseUsageDescription'],
    ['requestAlwaysAuthorization', 'NSLocationAlwaysAndWhenInUseUsageDescription'],
  ])("the location library's %s has its permission text", (call, key) => {
    expect(read('node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm')).toContain(call);
    expect(info[key]).toContain('never leaves this device');
  });

  test('Bluetooth has the text that its library needs to start, and no use in the background', () => {
    expect(info.NSBluetoothAlwaysUsageDescription).toContain('sensor');
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test('every file and object that the project refers to exists', () => {
    expect(projectFiles.filter((path) => !existsSync(path))).toEqual([]);
    expect(project.match(/\b[0-9A-F]{24}\b/g).filter((id) => !project.includes(`\n\t\t${id} `))).toEqual([]);
  });

  test('every font is copied and registered', () => {
    expect(info.UIAppFonts).toEqual(fonts);
    for (const font of fonts) expect(copied).toContain(`${font} in Resources`);
  });

  test('the permission texts are in all six languages', () => {
    const tables = projectFiles.filter((path) => basename(path) === 'InfoPlist.strings');
    expect(tables.map((path) => path.match(/(\w+)\.lproj/)[1])).toEqual(['en', 'es', 'it', 'de', 'fr', 'pt']);
    expect(copied).toContain('InfoPlist.strings in Resources');
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toContain('NSLocationWhenInUseUsageDescription');
    for (const key of keys) {
      const texts = tables.map((path) => read(path).match(new RegExp(`^"${key}" = "([^"]+)";$`, 'm'))[1]);
      expect(texts[0]).toBe(info[key]);
      expect(new Set(texts).size).toBe(6);
    }
  });

  test('the privacy manifest ships, and declares no tracking and no collected data', () => {
    expect(copied).toContain('PrivacyInfo.xcprivacy in Resources');
    expect(plist.parse(read('ios/CarbTuner/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the icon is 1024 pixels square with no alpha channel, as the App Store demands', () => {
    const png = readFileSync('ios/CarbTuner/Images.xcassets/AppIcon.appiconset/icon-1024.png');
    const RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
  });
});
