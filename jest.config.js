const ESM_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  'lodash-es',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      setupFiles: ['<rootDir>/test/unit/setup.ts'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
