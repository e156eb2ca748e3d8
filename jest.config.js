/** Published as Flow or TypeScript source. */
const BABEL_DIRECTORIES = [
  'react-native',
  '@react-native',
  'react-native-gesture-handler/lib/commonjs/specs',
];

/** Published as ES modules. With a cold cache, Babel takes most of the run to convert them. */
const ESM_PACKAGES = [
  '@react-native-async-storage',
  '@react-native-vector-icons',
  '@react-navigation',
  'lodash-es',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
  'standard-navigation',
];

const transformOptions = {
  transform: {
    [`node_modules/(${ESM_PACKAGES.join('|')})/.+\\.js$`]:
      '<rootDir>/test/support/esbuildTransformer.js',
    '^.+\\.(js|ts|tsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BABEL_DIRECTORIES, ...ESM_PACKAGES].join('|')})/)`,
  ],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    ...transformOptions,
  };
}

module.exports = {
  // Jest's default is one worker on two cores. More than two repeat each other's transforms.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      setupFiles: ['<rootDir>/test/unit/setup.ts'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      ...transformOptions,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
