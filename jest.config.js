const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'fast-check',
  'pure-rand',
];

const NODE_TESTS = '/(src/(domain|shared|store)|tests/durability)/.*\\.test\\.ts$';
const DATE_TESTS =
  '/(calendar-date|clock-refresh|expiry-input|forecast|formatters|reminder-plan)\\.test\\.ts$';

const commonConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};

function createNodeProject(timeZone, testRegex) {
  return {
    ...commonConfig,
    displayName: `node ${timeZone}`,
    testEnvironment: '<rootDir>/tests/setup/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    testRegex,
  };
}

function createPhoneProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/setup/native-mocks.ts',
      '<rootDir>/tests/setup/fail-on-console.ts',
    ],
    testPathIgnorePatterns: ['/node_modules/', '/tests/e2e/', NODE_TESTS, DATE_TESTS],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('UTC', [NODE_TESTS, DATE_TESTS]),
    createNodeProject('America/Los_Angeles', DATE_TESTS),
    createNodeProject('Asia/Tokyo', DATE_TESTS),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
