import { Comment, Text, type Document, type Element } from '@xmldom/xmldom';
import svgPath from 'svgpath';
import type { Language } from '../../../src/modules/content/types';
import { ContentError } from '../errors';
import { getChildElements } from '../xml';

// A browser draws more than react-native-svg does on a phone, so the preview would hide these.
const SUPPORTED_ELEMENTS = new Set(
  'svg g path line polyline polygon rect circle ellipse text tspan defs marker clipPath pattern linearGradient radialGradient stop use'.split(
    ' ',
  ),
);
const UNSUPPORTED_ATTRIBUTES = [
  'class',
  'style',
  'dominant-baseline',
  'paint-order',
  'font-family',
];
const FIGURE_FONT = 'BricolageGrotesque-Regular';
const BOLD_FIGURE_FONT = 'BricolageGrotesque-Bold';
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

/** Android picks a face by its name alone. */
function replaceFontWeight(element: Element): void {
  const weight = element.getAttribute('font-weight');
  if (weight) {
    const isBold = weight === 'bold' || Number(weight) >= 600;
    element.setAttribute('font-family', isBold ? BOLD_FIGURE_FONT : FIGURE_FONT);
    element.removeAttribute('font-weight');
  }
}

/** Validates the subtree, and drops its comments and indentation. */
function cleanElement(element: Element, language: Language): void {
  assertDrawable(element);
  replaceFontWeight(element);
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
  for (const { name, value } of [...svg.attributes].filter(({ name }) =>
    /^(font|text)-/.test(name),
  )) {
    group.setAttribute(name, value);
  }
  getChildElements(svg).forEach(child => group.appendChild(child));
  svg.appendChild(group);
}

/** On Android, react-native-svg crashes when it places a marker on a path that has an arc. */
function replaceArcs(svg: Element): void {
  for (const path of svg.getElementsByTagName('path')) {
    const outline = path.getAttribute('d') ?? '';
    if (/a/i.test(outline)) {
      path.setAttribute('d', svgPath(outline).unarc().round(2).toString());
    }
  }
}

/** Rewrites `svg` in place so that react-native-svg draws it as a browser does. */
export function adaptForPhones(svg: Element, language: Language): void {
  cleanElement(svg, language);
  if (svg.getElementsByTagName('marker').length > 0) {
    replaceArcs(svg);
  }
  wrapInGroup(svg);
}
