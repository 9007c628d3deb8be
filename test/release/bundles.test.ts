import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 25_000_000;

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  test('holds nothing from dev/ or test/', () => {
    const { sources } = JSON.parse(readFileSync(`generated/bundles/${platform}.map`, 'utf8'));
    const topLevelNames = sources
      .filter(path.isAbsolute)
      .map(source => path.relative(process.cwd(), source).split(path.sep)[0]);
    expect([...new Set(topLevelNames)].sort()).toEqual([
      'app.json',
      'generated',
      'index.js',
      'node_modules',
      'src',
    ]);
  });

  test('is under 25 MB as Hermes bytecode', () => {
    expect(statSync(`generated/bundles/${platform}.hbc`).size).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});
