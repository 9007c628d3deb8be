import { parseXml } from '../xml';
import { adaptForPhones } from './adaptForPhones';

function adaptMarkup(markup) {
  const svg = parseXml(`<svg viewBox="0 0 320 100">${markup}</svg>`);
  adaptForPhones(svg, 'fi');
  return svg;
}

test('a path that inherits a marker has curves in place of its arcs', () => {
  const svg = adaptMarkup(
    '<marker id="m"/><g marker-end="url(#m)"><path d="M0 0A9 9 0 0 1 9 9"/></g>',
  );
  expect(svg.getElementsByTagName('path')[0].getAttribute('d')).toBe('M0 0C4.97 0 9 4.03 9 9');
});

test('a bold label names the bold face', () => {
  const svg = adaptMarkup('<text font-weight="bold">A</text>');
  expect(String(svg)).toContain('<text font-family="BricolageGrotesque-Bold">A</text>');
});
