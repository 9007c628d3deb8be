import { analyzeMarkdown } from './markdown';

test('splits text into top-level blocks', () => {
  expect(analyzeMarkdown('### 1.1\nText\n\n- a\n- b').blocks).toEqual([
    '### 1.1',
    'Text',
    '- a\n- b',
  ]);
});

test('a TeX line that looks like a list item stays in its formula', () => {
  expect(analyzeMarkdown('$$\nx\n+ 2\n$$').formulaSources).toEqual(['$$ x + 2 $$']);
});

test('an escaped dollar sign and one in code start no formula', () => {
  expect(analyzeMarkdown('It costs \\$5, and `$B$2` is a cell.').formulaSources).toEqual([]);
});

test.each([
  ['6. joulukuuta 1917', 'opens a list'],
  ['2*3*4', 'starts italics'],
  ['It costs $5', 'unpaired $'],
  ['Text $$x$$', 'must be alone in its paragraph'],
  ['![](a.svg)', 'has no description'],
  ['[a](b)', 'links are not supported'],
])('refuses "%s"', (markdown, expectedMessage) => {
  expect(() => analyzeMarkdown(markdown)).toThrow(expectedMessage);
});
