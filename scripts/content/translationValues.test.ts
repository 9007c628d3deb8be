import { findValueDifferences } from './translationValues';

test.each([
  ['a century', '1800-luvulla', 'in the 19th century'],
  ['a date', '6.12.1917', 'on 6 December 1917'],
  ['a compound with a thousands space', '1 200-asteinen', 'at 1 200 degrees'],
  ['the text around a calculator number', 'tulos 2.592e6', 'result 2.592e6'],
  ['a word in a formula', '$\\rho_\\text{ilma}$', '$\\rho_\\text{air}$'],
])('rewording %s is no difference', (_, finnishText, translatedText) => {
  expect(findValueDifferences(finnishText, translatedText)).toEqual([]);
});

test.each(['21.10.2023', '0.000404', 'kohta 9.2.1', '1900-luku'])(
  '"%s" does not differ from itself',
  text => {
    expect(findValueDifferences(text, text)).toEqual([]);
  },
);

test('a changed year in a date is a difference', () => {
  expect(findValueDifferences('6.12.1917', 'on 6 December 1918')).toEqual([
    'number 1917 of the Finnish is changed or missing',
  ]);
});
