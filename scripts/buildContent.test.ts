import { spawnSync } from 'node:child_process';
import {
  appendFileSync,
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeTask } from '../src/modules/content/taskCodec';

const PLOT = {
  data: {
    values: [
      { x: 0, y: 0.5 },
      { x: 1, y: 1 },
    ],
  },
  mark: 'line',
  encoding: { x: { field: 'x', type: 'quantitative' }, y: { field: 'y', type: 'quantitative' } },
};

let directory;
let taskPath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'valkolakki-'));
  taskPath = path.join(directory, 'tasks/history/2025-spring/1.yaml');
  mkdirSync(path.dirname(taskPath), { recursive: true });
  for (const name of ['pack.yaml', 'reference', 'tasks/history/2025-spring/1.yaml']) {
    cpSync(path.join('content', name), path.join(directory, name), { recursive: true });
  }
});
afterEach(() => rmSync(directory, { recursive: true }));

function runCompiler() {
  const script = [require.resolve('tsx/cli'), 'scripts/buildContent.ts'];
  return spawnSync(process.execPath, [...script, '--content', directory, '--output', directory], {
    encoding: 'utf8',
  });
}

test('a second run compiles nothing', () => {
  expect([runCompiler(), runCompiler()].map(({ stdout }) => stdout.includes('Compiling'))).toEqual([
    true,
    false,
  ]);
});

test('a fault in a file that was cached fails the next run', () => {
  runCompiler();
  appendFileSync(taskPath, '\nunknownField: 1\n');
  expect(runCompiler()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('1.yaml: top level'),
  });
});

test('a Vega-Lite figure is rendered with decimal commas', () => {
  writeFileSync(path.join(path.dirname(taskPath), '1-plot.vl.json'), JSON.stringify(PLOT));
  appendFileSync(taskPath, '\nmaterial: "![Kuvaaja](1-plot.vl.json)"\n');
  runCompiler();
  const paper = JSON.parse(
    readFileSync(path.join(directory, 'pack/papers/history-2025-spring.fi.json'), 'utf8'),
  );
  expect(decodeTask(paper['history-2025-spring-1']).assets['1-plot.vl.json'].xml).toContain(
    '>0,4</text>',
  );
});
