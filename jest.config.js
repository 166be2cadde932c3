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

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,modules,plugins,scripts}/**/*.test.{ts,tsx}'],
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
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
