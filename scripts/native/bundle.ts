import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import * as v from 'valibot';
import { hermesBinary } from '../hermes/binary';
import { NATIVE_MODULES } from './linking';
import { reactNative } from './reactNative';

const NOT_FOR_PHONES = [
  /\.web\.[jt]sx?$/,
  /node_modules\/(react-native-web|react-dom|@sqlite\.org|workbox-[^/]+|better-sqlite3|msw|remx)\//,
  /^(src\/.*(\.test\.|\/testing\/)|e2e\/|scripts\/)/,
];

const SourceMap = v.object({ sources: v.array(v.string()) });

/** Makes the release bundle and compiles it with the phone's own hermesc. Returns the bytecode's size in bytes. */
export function checkBundle(platform: 'android' | 'ios', folder: string): number {
  const script = join(folder, `${platform}.js`);
  const map = `${script}.map`;
  const bytecode = `${script}.hbc`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${join(folder, platform)}`,
  );

  const modules = v
    .parse(SourceMap, JSON.parse(readFileSync(map, 'utf8')))
    .sources.map((path) => relative('.', path).replaceAll(sep, '/'));
  const strays = modules.filter((path) => NOT_FOR_PHONES.some((pattern) => pattern.test(path)));
  assert.deepEqual(strays, [], `The ${platform} bundle holds browser or test code.`);
  const unused = NATIVE_MODULES.filter(
    (name) => !modules.some((path) => path.startsWith(`node_modules/${name}/`)),
  );
  assert.deepEqual(unused, [], `The ${platform} app links native modules that it never imports.`);

  const hermesc = hermesBinary('hermes-compiler/hermesc', 'hermesc');
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script], { stdio: 'inherit' });
  return statSync(bytecode).size;
}
