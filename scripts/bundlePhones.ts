import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

// Makes each phone's release bundle and its Hermes bytecode. Needs no Apple or Android SDK.

const OUTPUT_DIRECTORY = 'generated/bundles';
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function resolveInPackage(packageName: string, ...segments: string[]): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);
}

const cliPath = resolveInPackage('react-native', 'cli.js');
const hermescPath = resolveInPackage(
  'hermes-compiler',
  'hermesc',
  HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [cliPath, 'bundle', ...flags], { stdio: 'inherit' });
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', `${basePath}.hbc`, `${basePath}.js`],
    { stdio: 'inherit' },
  );
}
