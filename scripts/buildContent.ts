import { parseArgs } from 'node:util';
import { buildPack } from './content/buildPack';
import { ContentError } from './content/errors';

const { values } = parseArgs({
  options: {
    content: { type: 'string', default: 'content' },
    output: { type: 'string', default: 'generated' },
    check: { type: 'string' },
  },
});

buildPack({
  contentDirectory: values.content,
  outputDirectory: values.output,
  checkPrefix: values.check,
}).catch((error: unknown) => {
  console.error(error instanceof ContentError ? error.message.replace(/^/gm, 'error: ') : error);
  process.exitCode = 1;
});
