const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'sonner-native',
];

function createAppProject(platform, testPathIgnorePatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    // The preset transforms no .mjs file, and lucide-react-native ships its icons as such.
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      // React Native ships its renderer compiled, and it is by far the slowest file to transform.
      '/Renderer/implementations/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {displayName: 'core', roots: ['<rootDir>/core'], testEnvironment: 'node'},
    createAppProject('ios', ['\\.android\\.test\\.']),
    // The queue's properties run no platform code, so one preset is enough.
    createAppProject('android', ['\\.ios\\.test\\.', '/src/sync/.*\\.property\\.']),
  ],
};
