import { readFileSync } from 'node:fs';
import { writeIfChanged } from '../../scripts/content/writePack';
import type { ContentPack } from '../../src/modules/content/types';
import { createSmallPack } from '../smallPack';

const fullPack = JSON.parse(readFileSync('generated/pack/pack.json', 'utf8')) as ContentPack;
writeIfChanged('generated/pack/small-pack.json', JSON.stringify(createSmallPack(fullPack)));
