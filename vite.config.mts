import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin, type Rolldown } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { sqlitePlugin } from './scripts/sqlite-plugin.mts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/**
 * A new build can take the old one's place, on the host or in the service worker, between a page and its scripts.
 * No script of the app's then runs, so the page itself loads again, once.
 */
const SECOND_TRY = `addEventListener('error', ({ target }) => {
  if (!(target instanceof HTMLScriptElement) || sessionStorage.missingScript === target.src) return;
  sessionStorage.missingScript = target.src;
  location.reload();
}, true);`;

// react-native-web writes its styles into the page, and SQLite is WebAssembly.
const POLICY = [
  "default-src 'self'",
  `script-src 'self' 'wasm-unsafe-eval' 'sha256-${createHash('sha256').update(SECOND_TRY).digest('base64')}'`,
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** In the page itself, so that it holds on any static host. The development server needs inline scripts. */
const contentSecurityPolicy: Plugin = {
  name: 'content-security-policy',
  apply: 'build',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: POLICY } },
    { tag: 'script', children: SECOND_TRY },
  ],
};

const installable = VitePWA({
  // src/platform/updates.web.ts registers the worker, and chooses when a new one takes over.
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,woff2,json,svg,png}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    // Routes live in the fragment, so every other path is the host's own business.
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
  },
  includeManifestIcons: false,
  manifest: {
    name: 'Carb Tuner',
    short_name: 'Carb Tuner',
    description: "Which jet to fit in today's air",
    theme_color: '#FFFFFF',
    background_color: '#EEF0F2',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

const OPENING_TABS = ['today/TodayScreen', 'simulation/SimulationScreen'].map((screen) =>
  normalizePath(resolve(`src/screens/${screen}.tsx`)),
);

/** A module and all of the app's own that must load with it. */
function importsOf(first: string, graph: Rolldown.ChunkingContext): Set<string> {
  const ids = new Set([first]);
  for (const id of ids) {
    for (const next of graph.getModuleInfo(id)?.importedIds ?? [])
      if (!next.includes('node_modules')) ids.add(next);
  }
  return ids;
}

export default defineConfig(({ mode }) => ({
  base: './',
  plugins: [react(), sqlitePlugin(), contentSecurityPolicy, installable],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    // The bundle of `npm run weather:refresh` takes the sample's place, except in the browser tests' build.
    extensions: mode === 'sample' ? extensions : ['.refreshed.json', ...extensions],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^lucide-react-native\//, replacement: 'lucide-react/' },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
      },
    ],
  },
  optimizeDeps: {
    entries: ['index.html'],
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  build: {
    outDir: 'dist/web',
    license: { fileName: 'LICENSES.md' },
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // Only Hermes lacks plural rules.
      treeshake: { moduleSideEffects: [{ test: /intl-pluralrules/, sideEffects: false }] },
      output: {
        // The libraries change less often than the app, so an update seldom fetches them again.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|scheduler)[\\/]/ },
            { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
            { name: 'app', tags: ['$initial'] },
            // Each opening tab would otherwise come in some fifty small files.
            {
              name: (id, graph) =>
                OPENING_TABS.every((tab) => importsOf(tab, graph).has(id)) ? 'tabs' : null,
            },
            { name: 'today', test: /TodayScreen\.tsx/ },
            { name: 'simulation', test: /SimulationScreen\.tsx/ },
          ],
        },
      },
    },
  },
}));
