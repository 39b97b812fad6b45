const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify',
  '@gorhom',
  '@kingstinct',
  'victory-native',
  'd3-',
  'internmap',
  'immer',
  '@reduxjs',
  'react-redux',
];

/** Directories whose tests import no React Native code, and so need no phone preset. */
const PURE_TEST_DIRECTORIES = [
  'bench',
  'plugins',
  'scripts',
  'src/data',
  'src/rules',
  'src/storage',
  'src/store',
  'src/theme',
  'test/support',
].map((directory) => `<rootDir>/${directory}/`);

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(test|dev)/(.*)$': '<rootDir>/$1/$2',
  },
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
};

function createPhoneProject(platform, otherPlatform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironment: '<rootDir>/test/jest/PhoneEnvironment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/mockNativeModules.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [...PURE_TEST_DIRECTORIES, `\\.${otherPlatform}\\.test\\.`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first whole-app test of a run also pays for transforming every route.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/jest/TimeZoneEnvironment.js',
      testMatch: PURE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios'),
  ],
};
