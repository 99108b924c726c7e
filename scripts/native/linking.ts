import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { reactNative } from './reactNative';

/** Each has native code, so each costs app size and store review. Adding one is a decision made here. */
export const NATIVE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-ble-manager',
  'react-native-localize',
  'react-native-navigation',
  'react-native-safe-area-context',
  'react-native-share',
  'react-native-svg',
];

const Autolinking = v.object({
  project: v.object({
    android: v.object({
      applicationId: v.literal('app.carbtuner'),
      mainActivity: v.literal('.MainActivity'),
    }),
    ios: v.object({ xcodeProject: v.object({ name: v.pipe(v.string(), v.startsWith('CarbTuner.')) }) }),
  }),
  dependencies: v.record(
    v.string(),
    v.object({
      platforms: v.object({
        android: v.object({ packageInstance: v.string(), libraryName: v.string() }),
        ios: v.object({ podspecPath: v.string() }),
      }),
    }),
  ),
});

/** Runs what Gradle and CocoaPods run before they compile: autolinking, then codegen into `folder`. */
export function checkLinking(folder: string): void {
  const { dependencies } = v.parse(Autolinking, JSON.parse(reactNative('config')));
  assert.deepEqual(Object.keys(dependencies).sort(), NATIVE_MODULES);

  // Codegen reports some failures and still exits with 0, so its output is what is checked.
  const log = reactNative('codegen', '--platform', 'all', '--outputPath', folder);
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const library = platforms.android.libraryName;
    for (const header of [
      join(folder, 'android/app/build/generated/source/codegen/jni', `${library}.h`),
      join(folder, 'build/generated/ios/ReactCodegen', library, `${library}.h`),
    ]) {
      assert.ok(existsSync(header), `Codegen wrote no ${header} for ${name}.\n${log}`);
      assert.match(
        readFileSync(header, 'utf8'),
        /class JSI_EXPORT \w+SpecJSI/,
        `${header} declares no module.`,
      );
    }
  }
}
