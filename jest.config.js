// A zone far from UTC, with daylight saving, exposes a date that is derived from UTC.
process.env.TZ = 'Pacific/Auckland';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  'standard-navigation',
  'gifted-charts-core',
  'color.*',
  'uuid',
];

const sharedConfig = {
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

function createTransform(caller) {
  return { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', ...caller } }] };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/**/*.test.ts'],
    // React Compiler runs here as it does in the app's bundles.
    transform: createTransform({ platform, supportsReactCompiler: true }),
    // Metro also reads this source. The prebuilt `main` of the package has no worklets.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
  };
}

module.exports = {
  // The first screen test of a cold cache includes the transform of all libraries.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{lib,db,store,config}/**/*.test.ts'],
      transform: createTransform({ platform: 'ios' }),
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
