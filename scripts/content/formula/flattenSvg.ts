import { createHash } from 'node:crypto';
import type { Element } from '@xmldom/xmldom';
import svgPath from 'svgpath';
import type { FormulaImage, GlyphTable } from '../../../src/modules/content/types';
import { clamp } from '../../../src/modules/math';
import { ContentError } from '../errors';
import { getChildElements, getViewBox } from '../xml';

/** MathJax sets the width of array rules in its style sheet, not on the element. */
const ARRAY_RULE_WIDTH = 70;

function getNumber(element: Element, attribute: string): number {
  return Number(element.getAttribute(attribute) ?? 0);
}

function traceLine(x1: number, y1: number, x2: number, y2: number, width: number): string {
  const scale = width / 2 / Math.hypot(x2 - x1, y2 - y1);
  const dx = (y1 - y2) * scale;
  const dy = (x2 - x1) * scale;
  return `M${x1 - dx} ${y1 - dy}L${x2 - dx} ${y2 - dy}L${x2 + dx} ${y2 + dy}L${x1 + dx} ${y1 + dy}Z`;
}

function traceRectangle(element: Element): string {
  const left = getNumber(element, 'x');
  const top = getNumber(element, 'y');
  const right = left + getNumber(element, 'width');
  const bottom = top + getNumber(element, 'height');
  const isFrame = element.getAttribute('fill') === 'none' || element.hasAttribute('data-frame');
  if (!isFrame) {
    return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  }
  const inset = (getNumber(element, 'stroke-width') || ARRAY_RULE_WIDTH) / 2;
  const outer = `M${left - inset} ${top - inset}H${right + inset}V${bottom + inset}H${left - inset}Z`;
  const inner = `M${left + inset} ${top + inset}V${bottom - inset}H${right - inset}V${top + inset}Z`;
  return outer + inner;
}

/**
 * A nested `svg` crops the stretched middle of a bar, an arrow or a brace. That piece has
 * straight sides, so clamping its points to the view box equals clipping it.
 */
function cropToViewport(outline: string, viewport: Element): string {
  const box = getViewBox(viewport);
  const clampX = (x: number): number => clamp(x, box.x, box.x + box.width);
  const clampY = (y: number): number => clamp(y, box.y, box.y + box.height);
  let cropped = '';
  svgPath(outline)
    .abs()
    .iterate(([command, ...values]) => {
      const clamped = values.map((value, index) =>
        command === 'V' || index % 2 === 1 ? clampY(value) : clampX(value),
      );
      cropped += command + clamped.join(' ');
    });
  return svgPath(cropped)
    .translate(getNumber(viewport, 'x') - box.x, getNumber(viewport, 'y') - box.y)
    .toString();
}

interface Shape {
  outline: string;
  transform: string;
  isGlyph: boolean;
}

function collectShapes(element: Element, parentTransform: string): Shape[] {
  const transform = `${parentTransform} ${element.getAttribute('transform') ?? ''}`;
  const children = getChildElements(element);
  switch (element.tagName) {
    case 'g':
      return children.flatMap(child => collectShapes(child, transform));
    case 'path': {
      const outline = element.getAttribute('d');
      return outline ? [{ outline, transform, isGlyph: true }] : [];
    }
    case 'rect':
      return [{ outline: traceRectangle(element), transform, isGlyph: false }];
    case 'line': {
      const outline = traceLine(
        getNumber(element, 'x1'),
        getNumber(element, 'y1'),
        getNumber(element, 'x2'),
        getNumber(element, 'y2'),
        getNumber(element, 'stroke-width') || ARRAY_RULE_WIDTH,
      );
      return [{ outline, transform, isGlyph: false }];
    }
    case 'svg':
      return children
        .flatMap(child => collectShapes(child, ''))
        .map(shape => svgPath(shape.outline).transform(shape.transform).toString())
        .map(outline => ({ outline: cropToViewport(outline, element), transform, isGlyph: false }));
    case 'text':
      throw new ContentError(`the formula font has no glyph for "${element.textContent}"`);
    default:
      throw new ContentError(`unsupported element <${element.tagName}> in the rendered formula`);
  }
}

const glyphCache = new Map<string, { id: string; relativeOutline: string }>();

function scaleGlyph(
  outline: string,
  scaleTransform: string,
): { id: string; relativeOutline: string } {
  const scaled = svgPath(outline).transform(scaleTransform).round(0).rel().toString();
  const relativeOutline = scaled.replace(/^M/, 'm');
  const id = createHash('sha256').update(relativeOutline).digest('base64url').slice(0, 7);
  return { id, relativeOutline };
}

/** Returns `M x y#ID;` and adds the scaled outline, relative to that point, to `glyphs`. */
function referenceGlyph({ outline, transform }: Shape, glyphs: GlyphTable): string {
  const scaleTransform = transform.replace(/translate\([^)]*\)|\s/g, '');
  const cacheKey = scaleTransform + outline;
  const glyph = glyphCache.get(cacheKey) ?? scaleGlyph(outline, scaleTransform);
  glyphCache.set(cacheKey, glyph);
  glyphs[glyph.id] = glyph.relativeOutline;
  return `${svgPath('M0 0').transform(transform).round(0).toString()}#${glyph.id};`;
}

/** Flattens one MathJax `svg` into a single path that starts `offsetX` from the left edge. */
export function flattenSvg(svg: Element, offsetX: number, glyphs: GlyphTable): FormulaImage {
  const box = getViewBox(svg);
  const path = getChildElements(svg)
    .flatMap(child => collectShapes(child, `translate(${offsetX - box.x},0)`))
    .map(shape =>
      shape.isGlyph
        ? referenceGlyph(shape, glyphs)
        : svgPath(shape.outline).transform(shape.transform).round(0).toString(),
    )
    .join('');
  return {
    path,
    width: Math.ceil(offsetX + box.width),
    ascent: Math.ceil(-box.y),
    depth: Math.ceil(box.y + box.height),
  };
}
