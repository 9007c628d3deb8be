import { readFileSync } from 'node:fs';
import { en } from '../../src/i18n/locales/en';
import { fi } from '../../src/i18n/locales/fi';
import { sv } from '../../src/i18n/locales/sv';
import { decodeTask } from '../../src/modules/content/taskCodec';

const readPackFile = name => JSON.parse(readFileSync(`generated/pack/${name}.json`, 'utf8'));

export const pack = readPackFile('pack');
export const TEXTS = { fi, sv, en };

export function readPaperTasks(paperId, language) {
  return Object.values(readPackFile(`papers/${paperId}.${language}`)).map(decodeTask);
}
