const PACKAGES_TO_TRANSFORM = [
  '@react-native',
  'react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'gifted-charts-core',
  'react-redux',
  '@reduxjs',
  'immer',
];

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/reactNativeVersion.ts',
    '<rootDir>/test/support/failOnConsole.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
  testTimeout: 180_000,
  // A worker that has rendered the app several times holds about 1 GB, and then takes longer to
  // exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '250MB',
};
