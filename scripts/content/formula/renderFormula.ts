import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { STATE } from '@mathjax/src/js/core/MathItem.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/node.js';
import type { Element } from '@xmldom/xmldom';
import { isBlockFormula } from '../../../src/modules/content/markdownParser';
import type {
  Formula,
  FormulaImage,
  GlyphTable,
  Language,
} from '../../../src/modules/content/types';
import { ContentError, getErrorMessage } from '../errors';
import { getChildElements, getViewBox, parseXml } from '../xml';
import { flattenSvg } from './flattenSvg';
import { getSpokenText } from './spokenText';

/** An inline formula is split at an operator when it would exceed this width, in 1/1000 em. */
const MAX_INLINE_WIDTH = 9000;
/** The width of `<mjx-break size="N">`, by N. */
const BREAK_WIDTHS = [0, 111, 167, 222, 278, 333];

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const output = new SVG({ fontCache: 'none', linebreaks: { inline: true } });
output.addExtension(MathJaxMhchemFontExtension);
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'cancel', 'mhchem', 'textmacros'],
    formatError(_: unknown, error: unknown): never {
      throw new ContentError(`invalid TeX: ${getErrorMessage(error)}`);
    },
  }),
  OutputJax: output,
});

function getBreakWidth(element: Element): number {
  const letterSpacing = element.getAttribute('style')?.match(/-?[\d.]+/)?.[0];
  return letterSpacing
    ? (Number(letterSpacing) + 1) * 1000
    : (BREAK_WIDTHS[Number(element.getAttribute('size'))] ?? 0);
}

/** MathJax emits one `svg` per break opportunity. Joins neighbours while they fit one image. */
function joinPieces(container: Element, glyphs: GlyphTable): FormulaImage[] {
  const images: FormulaImage[] = [];
  for (const element of getChildElements(container)) {
    const previous = images.at(-1);
    if (element.tagName !== 'svg') {
      if (previous) {
        previous.width += getBreakWidth(element);
      }
    } else if (previous && previous.width + getViewBox(element).width <= MAX_INLINE_WIDTH) {
      const piece = flattenSvg(element, previous.width, glyphs);
      previous.path += piece.path;
      previous.width = piece.width;
      previous.ascent = Math.max(previous.ascent, piece.ascent);
      previous.depth = Math.max(previous.depth, piece.depth);
    } else {
      images.push(flattenSvg(element, 0, glyphs));
    }
  }
  return images;
}

interface RenderedFormula {
  images: FormulaImage[];
  glyphs: GlyphTable;
  spokenTexts: Record<Language, string>;
}

async function typesetFormula(source: string): Promise<RenderedFormula> {
  const display = isBlockFormula(source);
  const tex = display ? source.slice(2, -2) : source.slice(1, -1);
  if (/(?<!\\)%/.test(tex)) {
    throw new ContentError('an unescaped % starts a TeX comment; write \\%');
  }
  const container = (await mathDocument.convertPromise(tex, { display })) as LiteElement;
  const mathMl = mathDocument.convert(tex, { display, end: STATE.CONVERT }) as MmlNode;
  const glyphs: GlyphTable = {};
  return {
    images: joinPieces(parseXml(adaptor.serializeXML(container)), glyphs),
    glyphs,
    spokenTexts: {
      fi: getSpokenText(mathMl, 'fi'),
      sv: getSpokenText(mathMl, 'sv'),
      en: getSpokenText(mathMl, 'en'),
    },
  };
}

const formulaCache = new Map<string, RenderedFormula>();

/** Renders `source` (TeX with its `$` delimiters) and adds the glyphs it uses to `glyphs`. */
export async function renderFormula(
  source: string,
  language: Language,
  glyphs: GlyphTable,
): Promise<Formula> {
  const formula = formulaCache.get(source) ?? (await typesetFormula(source));
  formulaCache.set(source, formula);
  Object.assign(glyphs, formula.glyphs);
  return { images: formula.images, spokenText: formula.spokenTexts[language] };
}
