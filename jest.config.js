const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  '@formatjs',
  '@noble',
  '@exodus',
  '@hookform',
  'd3-',
  'internmap',
];

/** Code that never reads the platform. Its tests run under the first preset only. */
const PLATFORM_INDEPENDENT_PATHS = ['src/(domain|db|sync|i18n|theme)/', 'scripts/', 'plugins/'].map(
  (path) => `<rootDir>/${path}`,
);

function createPlatformProject(platform, ignoredPaths) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,modules,plugins,scripts}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', ...ignoredPaths],
    modulePathIgnorePatterns: ['<rootDir>/output/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyStylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [
    createPlatformProject('ios', []),
    createPlatformProject('android', PLATFORM_INDEPENDENT_PATHS),
  ],
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
