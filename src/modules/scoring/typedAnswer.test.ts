import { createTypedPart } from '../../../test/support/tasks';
import { scoreTypedAnswer } from './typedAnswer';

test.each([
  ['case', 'has been', 'Has Been'],
  ['outer and doubled spaces', 'has been', '  has \u00A0been\n'],
  ['a curly apostrophe', "hadn't", 'hadn’t'],
  ['an acute accent for an apostrophe', "hadn't", 'hadn´t'],
  ['the minus sign', '-46', '−46'],
  ['a space after the minus sign', '−46', '- 46'],
  ['a decimal point', '4,08', '4.08'],
  ['a thousands space', '12000', '12 000'],
  ['decomposed letters', 'pää', 'pa\u0308a\u0308'],
  ['a zero-width space', 'word', 'word\u200B'],
])('%s makes no difference', (_, accepted, typed) => {
  expect(scoreTypedAnswer(createTypedPart({ [accepted]: 2 }), typed)).toBe(2);
});

test.each([
  ['46', '-46'],
  ['4,08', '408'],
  ['0', ''],
  ['12', '1 2'],
])('"%s" is not matched by "%s"', (accepted, typed) => {
  expect(scoreTypedAnswer(createTypedPart({ [accepted]: 2 }), typed)).toBe(0);
});

test('matchCase tells two spellings apart', () => {
  const part = createTypedPart({ Finnish: 2, finnish: 1 }, { matchCase: true });
  expect(scoreTypedAnswer(part, 'finnish')).toBe(1);
});
