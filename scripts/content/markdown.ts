import type { Token } from 'markdown-it';
import { isBlockFormula, markdownParser } from '../../src/modules/content/markdownParser';
import { throwIfAny } from './errors';

export interface AnalyzedMarkdown {
  blocks: string[];
  formulaSources: string[];
  figureNames: string[];
}

/** Puts each block formula on one line, so that a TeX line such as `+ 2x` cannot start a list. */
function joinFormulaLines(markdown: string): string {
  return markdown.replace(/```[^]*?```|\$\$[^]+?\$\$/g, match =>
    isBlockFormula(match) ? match.replace(/\s*\n\s*/g, ' ') : match,
  );
}

function* findInlineFaults(children: Token[], isTableCell: boolean): Generator<string> {
  for (const [index, token] of children.entries()) {
    const isBlock =
      token.type === 'image' || (token.type === 'formula' && isBlockFormula(token.content));
    if (isBlock && (children.length > 1 || isTableCell)) {
      yield `"${token.content.slice(0, 40)}" must be alone in its paragraph`;
    }
    if (token.type === 'image' && !token.content.trim()) {
      yield `figure ${token.attrGet('src')} has no description`;
    }
    if (token.type === 'link_open') {
      yield `links are not supported: ${token.attrGet('href')}`;
    }
    const textAround = `${children[index - 1]?.content.at(-1)}${children[index + 1]?.content[0]}`;
    if (token.type === 'em_open' && /^\d\d$/.test(textAround)) {
      yield 'an asterisk between digits starts italics; multiply with · or escape it';
    }
  }
}

function hasUnpairedDollar(source: string): boolean {
  const lines = source.replace(/`[^`]*`|\\./g, '').split('\n');
  return lines.some(line => (line.match(/\$/g) ?? []).length % 2 === 1);
}

/** `6. joulukuuta` parses as a numbered list of one item that starts in lower case. */
function isOrdinalList(tokens: Token[], listIndex: number): boolean {
  const level = tokens[listIndex]?.level ?? 0;
  const following = tokens.slice(listIndex + 1);
  const list = following.slice(
    0,
    following.findIndex(token => token.level === level),
  );
  const items = list.filter(token => token.type === 'list_item_open' && token.level === level + 1);
  const text = list.find(token => token.type === 'inline')?.content ?? '';
  return items.length === 1 && /^(\p{Ll}|$)/u.test(text);
}

function* findFaults(tokens: Token[]): Generator<string> {
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'ordered_list_open' && isOrdinalList(tokens, index)) {
      const ordinal = token.attrGet('start') ?? 1;
      yield `"${ordinal}." at the start of a line opens a list; write "${ordinal}\\."`;
    }
    if (token.children) {
      yield* findInlineFaults(token.children, /^t[dh]_open$/.test(tokens[index - 1]?.type ?? ''));
      if (hasUnpairedDollar(token.content)) {
        yield `unpaired $ in "${token.content.slice(0, 40).replace(/\n/g, ' ')}"; write a dollar sign as \\$`;
      }
    }
  }
}

/** Validates `markdown`, splits it into top-level blocks and lists what it refers to. */
export function analyzeMarkdown(markdown: string): AnalyzedMarkdown {
  const source = joinFormulaLines(markdown);
  const tokens = markdownParser.parse(source, {});
  throwIfAny([...findFaults(tokens)]);
  const lines = source.split('\n');
  const inlineTokens = tokens.flatMap(token => token.children ?? []);
  return {
    blocks: tokens.flatMap(({ level, map }) =>
      level === 0 && map
        ? [
            lines
              .slice(...map)
              .join('\n')
              .trimEnd(),
          ]
        : [],
    ),
    formulaSources: inlineTokens
      .filter(token => token.type === 'formula')
      .map(token => token.content),
    figureNames: inlineTokens.flatMap(
      token => (token.type === 'image' && token.attrGet('src')) || [],
    ),
  };
}
