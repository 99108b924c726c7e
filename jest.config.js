module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@op-engineering/op-sqlite$': '<rootDir>/node_modules/@op-engineering/op-sqlite/node/dist/index.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@op-engineering|d3-[^/]+|internmap|lucide|uqr|@exodus)/)',
  ],
};
