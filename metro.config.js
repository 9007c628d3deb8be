const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('@react-native/metro-config');

// Gradle, Xcode and `react-native start` all load this file, so each builds the pack first.
execFileSync(process.execPath, [require.resolve('tsx/cli'), 'scripts/buildContent.ts'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
