import MarkdownIt, { type StateInline } from 'markdown-it';

const FORMULA_PATTERN = /^\$\$(?:\\[^]|[^\\$])+\$\$|^\$(?:\\.|[^\\$\n])+\$/;

/** Emits a `formula` token whose content is the TeX with its delimiters. */
function tokenizeFormula(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '$') {
    return false;
  }
  const source = FORMULA_PATTERN.exec(state.src.slice(state.pos, state.posMax))?.[0];
  if (!source) {
    return false;
  }
  if (!isSilent) {
    state.push('formula', '', 0).content = source;
  }
  state.pos += source.length;
  return true;
}

export function isBlockFormula(source: string): boolean {
  return source.startsWith('$$');
}

/** The Markdown dialect of the tasks, shared by the compiler and the renderer. */
export const markdownParser = new MarkdownIt({ typographer: false }).disable([
  'code',
  'lheading',
  'reference',
  'strikethrough',
]);
markdownParser.inline.ruler.before('escape', 'formula', tokenizeFormula);
