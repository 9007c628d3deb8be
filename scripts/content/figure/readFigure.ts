import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Comment, Text, XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import type { Figure, Language } from '../../../src/modules/content/types';
import { ContentError } from '../errors';
import { readTextFile } from '../sourceFiles';
import { getChildElements, getViewBox, parseXml } from '../xml';
import { renderPlot } from './renderPlot';

// A browser draws more than react-native-svg does on a phone, so the preview would hide these.
const SUPPORTED_ELEMENTS = new Set(
  'svg g path line polyline polygon rect circle ellipse text tspan defs marker clipPath pattern linearGradient radialGradient stop use'.split(' '),
);
const UNSUPPORTED_ATTRIBUTES = ['class', 'style', 'dominant-baseline', 'paint-order', 'font-family'];
const FIGURE_FONT = 'BricolageGrotesque-Regular';
const DECIMAL_COMMA_PATTERN = /(?<![\d,])(\d+),(\d+)(?!\d|,\d)/g;

function assertDrawable(element: Element): void {
  if (!SUPPORTED_ELEMENTS.has(element.tagName)) {
    throw new ContentError(`element <${element.tagName}> is not supported on phones`);
  }
  const attribute = UNSUPPORTED_ATTRIBUTES.find(name => element.hasAttribute(name));
  if (attribute) {
    throw new ContentError(`attribute "${attribute}" is not supported on phones`);
  }
  if (element.getAttribute('orient') === 'auto-start-reverse') {
    throw new ContentError('orient="auto-start-reverse" is not supported on phones');
  }
}

/** Localises decimal separators. Uses CDATA where needed: react-native-svg decodes no entities. */
function createLabel(node: Text, language: Language): Text {
  const document = node.ownerDocument as Document;
  const text = language === 'en' ? node.data.replace(DECIMAL_COMMA_PATTERN, '$1.$2') : node.data;
  return /[<>&]/.test(text) ? document.createCDATASection(text) : document.createTextNode(text);
}

/** Validates the subtree, and drops its comments and indentation. */
function cleanElement(element: Element, language: Language): void {
  assertDrawable(element);
  const holdsText = element.tagName === 'text' || element.tagName === 'tspan';
  for (const node of [...element.childNodes]) {
    if (node instanceof Comment || (node instanceof Text && !holdsText)) {
      element.removeChild(node);
    } else if (node instanceof Text) {
      element.replaceChild(createLabel(node, language), node);
    }
  }
  getChildElements(element).forEach(child => cleanElement(child, language));
}

/** On phones, text inherits its font from a group but not from the root element. */
function wrapInGroup(svg: Element): void {
  const group = (svg.ownerDocument as Document).createElementNS(svg.namespaceURI, 'g');
  group.setAttribute('font-family', FIGURE_FONT);
  for (const { name, value } of [...svg.attributes].filter(({ name }) => /^(font|text)-/.test(name))) {
    group.setAttribute(name, value);
  }
  getChildElements(svg).forEach(child => group.appendChild(child));
  svg.appendChild(group);
}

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
  cleanElement(svg, language);
  wrapInGroup(svg);
const { width, height } = getViewBox(svg);
  return { xml: scopeIds(new XMLSerializer().serializeToString(svg)), width, height };
}
