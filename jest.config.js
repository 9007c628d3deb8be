// The scheduling tests cross Helsinki's clock changes.
process.env.TZ = 'Europe/Helsinki';

/** Packages that are published as ES modules or with JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const modulePathIgnorePatterns = ['<rootDir>/generated/(web|cache|bundles)'];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/release/'],
      modulePathIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', './test/jest/setup.js'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    },
    {
      displayName: 'compiler',
      testMatch: ['<rootDir>/scripts/**/*.test.ts'],
      modulePathIgnorePatterns,
    },
    {
      displayName: 'bundles',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
      modulePathIgnorePatterns,
    },
  ],
};
