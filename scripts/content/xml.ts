import { DOMParser, Element, onWarningStopParsing } from '@xmldom/xmldom';
import { ContentError, getErrorMessage } from './errors';

export function parseXml(xml: string): Element {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(xml, 'text/xml').documentElement as Element;
  } catch (error) {
    throw new ContentError(`invalid XML: ${getErrorMessage(error)}`);
  }
}

export function getChildElements(element: Element): Element[] {
  return [...element.childNodes].filter(node => node instanceof Element);
}

export function getViewBox(svg: Element): { x: number; y: number; width: number; height: number } {
  const viewBox = svg.getAttribute('viewBox') ?? '';
  const [x = 0, y = 0, width, height] = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  if (width === undefined || height === undefined || Number.isNaN(x + y + width + height)) {
    throw new ContentError(`expected viewBox="X Y WIDTH HEIGHT", received "${viewBox}"`);
  }
  return { x, y, width, height };
}
