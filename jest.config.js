const { transform } = require('jest-expo/android/jest-preset');

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/{src,dev,plugins,test}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testTimeout: 60_000,
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  // Lucide ships its icons as .mjs files.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?expo|@?react-native|@react-navigation|@gorhom|@notifee|@shopify|lucide-react-native|nativewind|standard-navigation))',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    '^axios$': 'axios/dist/node/axios.cjs',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
};
