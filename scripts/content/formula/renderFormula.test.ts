import svgPath from 'svgpath';
import { renderFormula } from './renderFormula';

const OVERHANG = 60;

test.each([
  ['a fraction', '$$\\frac{a^2}{\\sqrt{b}}$$'],
  ['a long overline', '$\\overline{ABCDEFG}$'],
  ['tall cases', '$$\\begin{cases}1\\\\2\\\\3\\\\4\\\\5\\end{cases}$$'],
  ['array rules', '$$\\begin{array}{c|c}1&2\\\\\\hline 3&4\\end{array}$$'],
  ['a cancelled and a boxed term', '$$\\cancel{x}\\boxed{1}$$'],
  ['a reaction with Finnish text', '$$\\ce{H2 -> 2H}\\text{ sähkö}$$'],
])('%s is drawn within its box', async (_, source) => {
  const glyphs = {};
  const [image] = (await renderFormula(source, 'fi', glyphs)).images;
  const points = [];
  svgPath(image.path.replace(/#([^;]+);/g, (_match, id) => glyphs[id])).iterate(
    (_segment, _index, x, y) => {
      points.push({ x, y });
    },
  );
  const isOutside = ({ x, y }) =>
    x < -OVERHANG ||
    x > image.width + OVERHANG ||
    y < -image.ascent - OVERHANG ||
    y > image.depth + OVERHANG;
  expect(points.length).toBeGreaterThan(20);
  expect(points.filter(isOutside)).toEqual([]);
});

test.each([
  ['$x = 2$', 1],
  ['$a + b + c + d + e + f + g + h = 10$', 2],
])('%s has %i images', async (source, expectedCount) => {
  expect((await renderFormula(source, 'fi', {})).images).toHaveLength(expectedCount);
});

test.each([
  ['fi', '(x potenssiin 2) jaettuna (neliöjuuri 8)'],
  ['en', '(x to the power 2) over (square root of 8)'],
])('has spoken text in %s', async (language, expected) => {
  expect((await renderFormula('$\\frac{x^2}{\\sqrt{8}}$', language, {})).spokenText).toBe(expected);
});

test.each([
  ['$\\unknown$', 'invalid TeX'],
  ['$12 % x$', 'starts a TeX comment'],
  ['$\\text{漢}$', 'has no glyph'],
])('refuses %s', async (source, expectedMessage) => {
  await expect(renderFormula(source, 'fi', {})).rejects.toThrow(expectedMessage);
});
