// A zone behind UTC exposes code that reads the phone's zone instead of Turkey's.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(@notifee|@react-navigation|@shopify)/',
  '(@|lucide-)?react-native',
  'standard-navigation',
  'd3-',
  'internmap',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '\\.(mjs|js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // A test runs as iOS, unless its file is named `*.android.test.*` or, to run as both, `*.crossPlatform.test.*`.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    createProject('android', ['**/*.{android,crossPlatform}.test.{ts,tsx}']),
  ],
  testTimeout: 120_000,
};
