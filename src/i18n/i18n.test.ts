import { flattenTexts } from '../../scripts/content/translation';
import { pickLanguage } from './languages';
import { en } from './locales/en';
import { fi } from './locales/fi';
import { sv } from './locales/sv';

const listPlaceholders = translations =>
  Object.entries(flattenTexts(translations)).map(([key, text]) => [
    key,
    text.match(/\{\{.+?\}\}/g)?.sort(),
  ]);

test.each([
  [['de', 'sv-FI'], 'sv'],
  [['en-US', 'fi'], 'en'],
  [['fil-PH', 'SV_se'], 'sv'],
  [['de'], 'fi'],
  [[], 'fi'],
])('the device languages %j give %s', (tags, expected) => {
  expect(pickLanguage(tags)).toBe(expected);
});

test.each([
  ['Swedish', sv],
  ['English', en],
])('%s has the keys and placeholders of Finnish', (_, translations) => {
  expect(listPlaceholders(translations)).toEqual(listPlaceholders(fi));
});

describe('without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  const { i18n } = jest.requireActual('.');

  test.each([
    ['fi', 1, '1 tehtävä'],
    ['fi', 0, '0 tehtävää'],
    ['sv', 2, '2 uppgifter'],
    ['en', 1, '1 task'],
  ])('%s pluralises %i', (lng, count, expected) => {
    expect(i18n.t('common.tasks', { lng, count })).toBe(expected);
  });

  test.each([
    ['fi', '7,5'],
    ['sv', '7,5'],
    ['en', '7.5'],
  ])('%s writes 7.5 as %s', (lng, expected) => {
    expect(i18n.t('common.number', { lng, value: 7.5 })).toBe(expected);
  });
});
