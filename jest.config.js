// Published only as ES modules or with Flow types, so Babel has to read them.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@op-engineering',
  '@exodus',
  'd3-[^/]+',
  'internmap',
  'lucide[^/]*',
  'uqr',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}', '<rootDir>/e2e/journeys/*.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|test-results)/'],
  // A global is slow to reach from inside Jest's sandbox, and the sums use this in every loop.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/e2e/driver/navigationMock.ts'],
  moduleNameMapper: {
    '^@op-engineering/op-sqlite$': '<rootDir>/node_modules/@op-engineering/op-sqlite/node/dist/index.js',
  },
  transform: { '\\.(m?js|m?ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};
