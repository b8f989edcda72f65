import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const require = createRequire(import.meta.url);

// No account in the tests uses this zone, so code that depends on the process's zone fails.
process.env.TZ = 'Asia/Tokyo';

// With a cold cache, each worker compiles the same modules.
const MAX_WORKER_COUNT = 3;

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  '@mdi/font',
  'uuid',
  'ical.js',
];

function createProject(platform, testPattern) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: import.meta.dirname,
    testMatch: [`<rootDir>/test/${testPattern}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Jest does not resolve the wildcard `exports` of this package.
    moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller, configFile: require.resolve('./test/support/babel.config.cjs') }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/test/support/setupRuntime.ts', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts', '<rootDir>/test/support/setupConsoleCheck.ts'],
  };
}

export default {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  testTimeout: 180_000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [createProject('ios', '**/*.test.tsx'), createProject('android', '{acceptance,platforms}/**/*.test.tsx')],
};
