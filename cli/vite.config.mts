import { defineConfig } from 'vite';

/** One file with its libraries inside, so that the package installs nothing else. */
export default defineConfig({
  publicDir: false,
  logLevel: 'warn',
  ssr: { noExternal: true },
  build: { ssr: 'cli/main.ts', outDir: 'dist/cli', target: 'node20', license: { fileName: 'LICENSES.md' } },
});
