import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './bundle';
import { checkLinking, NATIVE_MODULES } from './linking';

const folder = mkdtempSync(join(tmpdir(), 'carb-tuner-native-'));
try {
  checkLinking(folder);
  console.log(`Autolinking and codegen: ${NATIVE_MODULES.length} modules, on Android and iOS`);
  for (const platform of ['android', 'ios'] as const) {
    const megabytes = checkBundle(platform, folder) / 1e6;
    console.log(`Release bundle for ${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
  }
} finally {
  rmSync(folder, { recursive: true });
}
