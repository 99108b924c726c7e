/** What each folder of src/ may import besides itself. `app` wires everything, so it has no row. */
const LAYERS = {
  core: [],
  catalog: ['core'],
  db: ['core'],
  platform: ['core'],
  state: ['core', 'catalog', 'db'],
  i18n: ['core'],
  ui: ['platform'],
  widgets: ['core', 'catalog', 'state', 'i18n', 'ui'],
  screens: ['core', 'catalog', 'state', 'i18n', 'ui', 'widgets'],
};

const TEST_CODE = ['\\.test\\.tsx?$', '/(testing|fixtures)/'];

/** Packages with native code that the browser build lacks, or that a port hides. */
const DEVICE_PACKAGES = [
  'react-native-ble-manager',
  'react-native-navigation',
  'react-native-share',
  '@react-native-community',
  '@react-native-documents',
  '@dr.pogodin',
  '@op-engineering',
];

/** Matches every module at `path`, even one that imports nothing and that nothing imports. */
const anyModule = (selector) => ({ from: {}, module: { ...selector, numberOfDependentsLessThan: 100 } });

const rules = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    name: `layer-${layer}`,
    comment: `${layer} may import: ${allowed.join(', ') || 'nothing'}`,
    from: { path: `^src/${layer}/`, pathNot: TEST_CODE },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})/` },
  })),
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-screen-from-screen',
    comment: 'What two screens share belongs in widgets.',
    from: { path: '^src/screens/([^/]+)/', pathNot: TEST_CODE },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'no-core-index',
    comment: 'It is the entry for outside callers, and would pull all of core into the first screen.',
    from: { path: '^src/', pathNot: TEST_CODE },
    to: { path: '^src/core/index\\.ts$' },
  },
  {
    name: 'device-packages-in-platform',
    from: { path: '^src/', pathNot: ['^src/platform/', ...TEST_CODE] },
    to: { path: `node_modules/(${DEVICE_PACKAGES.join('|')})/` },
  },
  {
    name: 'no-node-in-app',
    from: { path: '^src/', pathNot: TEST_CODE },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'no-test-code-in-app',
    from: { path: '^src/', pathNot: TEST_CODE },
    to: { path: [...TEST_CODE, '^(e2e|scripts)/'], pathNot: 'node_modules/' },
  },
  {
    name: 'no-undeclared-package',
    from: { path: '^src/', pathNot: TEST_CODE },
    to: { dependencyTypes: ['npm-no-pkg'] },
  },
  {
    name: 'no-utils',
    comment: 'Name a file after its job.',
    ...anyModule({ path: '^(src|scripts|e2e)/(.*/)?(utils?|helpers?|lib)[./]' }),
  },
  {
    name: 'twins-in-platform',
    ...anyModule({ path: '^src/.*\\.(web|ios|android|native)\\.tsx?$', pathNot: '^src/platform/' }),
  },
  {
    name: 'known-layer',
    ...anyModule({ path: '^src/[^/]+/', pathNot: `^src/(app|${Object.keys(LAYERS).join('|')})/` }),
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
