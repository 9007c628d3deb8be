import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { XMLSerializer } from '@xmldom/xmldom';
import type { Figure, Language } from '../../../src/modules/content/types';
import { ContentError } from '../errors';
import { readTextFile } from '../sourceFiles';
import { getViewBox, parseXml } from '../xml';
import { adaptForPhones } from './adaptForPhones';
import { renderPlot } from './renderPlot';

/** Makes ids unique to the figure: in a browser, the figures of a page share one id space. */
function scopeIds(xml: string): string {
  const prefix = createHash('sha256').update(xml).digest('hex').slice(0, 6);
  return xml.replace(/ id="|url\(#|href="#/g, match => `${match}f${prefix}-`);
}

export async function readFigure(filePath: string, language: Language): Promise<Figure> {
  if (!/\.(svg|vl\.json)$/.test(filePath)) {
    throw new ContentError('expected a .svg or .vl.json figure');
  }
  if (!existsSync(filePath)) {
    throw new ContentError('figure file not found');
  }
  const source = readTextFile(filePath);
  const svg = parseXml(filePath.endsWith('.svg') ? source : await renderPlot(source));
  adaptForPhones(svg, language);
  const { width, height } = getViewBox(svg);
  return { xml: scopeIds(new XMLSerializer().serializeToString(svg)), width, height };
}
