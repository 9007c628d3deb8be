import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { compileTask } from './compileTask';
import { listTaskNumbers } from './paperSources';

const CHOICE_PART = {
  number: '1.1',
  points: 2,
  text: 'Valitse.',
  options: { a: 'Kyllä', b: '$4$' },
  correct: 'a',
  why: 'Siksi.',
};
const OPEN_PART = {
  number: '1.2',
  points: 4,
  text: 'Laske.',
  criteria: [{ points: 4, text: 'Laskit.' }],
};
const TASK = {
  title: 'Pää',
  section: '2',
  points: 6,
  topics: ['FY4'],
  prompt: 'Massa on 3,8 g ja $x = 0{,}5$.\n\nToinen kappale.',
  parts: [CHOICE_PART, OPEN_PART],
  explanation: 'Selitys.',
  goodAnswerFeatures: 'Piirteet.',
  typicalTrap: 'Ansa.',
};
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 100"><text>0,5</text></svg>';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'valkolakki-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

const createYaml = (changes = {}) => stringify({ ...TASK, ...changes });

async function compileFiles(files, subjectId = 'physics') {
  Object.entries(files).forEach(([name, content]) =>
    writeFileSync(path.join(directory, name), content),
  );
  const output = { glyphs: {}, warnings: [] };
  const paper = {
    id: `${subjectId}-2025-spring`,
    subjectId,
    year: 2025,
    session: 'spring',
    sourceUrl: 'https://example.org/notes',
  };
  const versions = await compileTask(
    { paper, directory, rules: { topicIds: ['FY4'], sections: ['2'] } },
    '1',
    output,
  );
  return { ...versions, ...output };
}

test('derives the id, type and source credit', async () => {
  const { fi } = await compileFiles({ '1.yaml': createYaml() });
  expect(fi).toMatchObject({
    id: 'physics-2025-spring-1',
    type: 'open',
    sourceCredit: 'https://example.org/notes',
  });
});

test('a task of choice parts alone has the type "choice"', async () => {
  const { fi } = await compileFiles({ '1.yaml': createYaml({ points: 2, parts: [CHOICE_PART] }) });
  expect(fi.type).toBe('choice');
});

test.each([
  ['a byte order mark', text => `\uFEFF${text}`],
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['decomposed letters', text => text.normalize('NFD')],
])('a file with %s compiles like a clean one', async (_, transformText) => {
  const expected = await compileFiles({ '1.yaml': createYaml() });
  expect(await compileFiles({ '1.yaml': transformText(createYaml()) })).toEqual(expected);
});

test.each([
  [
    'a missing field',
    createYaml({ typicalTrap: undefined }),
    'typicalTrap: required field is missing',
  ],
  ['an unknown field', createYaml({ hint: 'x' }), 'top level: Unrecognized key: "hint"'],
  [
    'an unquoted part number',
    createYaml().replace('"1.1"', '1.10'),
    'parts.0.number: expected a string, received 1.1',
  ],
  [
    'an unquoted numeric key',
    createYaml().replace('a: Kyllä', '2.10: Kyllä'),
    'key 2.10 is not a string',
  ],
  [
    'a key that names no option',
    createYaml({ parts: [{ ...CHOICE_PART, correct: 'z' }, OPEN_PART] }),
    'parts.0.correct: "z" names no option',
  ],
  [
    'rows that do not add up',
    createYaml({ parts: [CHOICE_PART, { ...OPEN_PART, criteria: [{ points: 3, text: 'x' }] }] }),
    'parts.1.criteria: the rows add up to 3, expected 4',
  ],
  [
    'parts that do not add up',
    createYaml({ points: 12 }),
    'parts: the parts add up to 6, expected 12',
  ],
  [
    'a part of two kinds',
    createYaml({ parts: [{ ...CHOICE_PART, accept: { x: 2 } }, OPEN_PART] }),
    'exactly one of options, accept and criteria',
  ],
  [
    'a repeated part number',
    createYaml({ parts: [CHOICE_PART, { ...OPEN_PART, number: '1.1' }] }),
    'parts: every part needs a unique number',
  ],
  ['an unknown topic', createYaml({ topics: ['FY9'] }), 'topics: unknown topic "FY9"'],
  [
    'a missing figure',
    createYaml({ material: '![Kuva](gone.svg)' }),
    'material: gone.svg: figure file not found',
  ],
  ['bad TeX', createYaml({ explanation: '$\\frac{1}$' }), 'explanation: $\\frac{1}$: invalid TeX'],
  ['a file that is not UTF-8', Buffer.from(createYaml(), 'latin1'), 'not valid for encoding utf-8'],
])('stops on %s, naming the file and the cause', async (_, content, expectedMessage) => {
  const error = await compileFiles({ '1.yaml': content }).catch(caught => caught);
  expect(error.message).toMatch(/1\.yaml: /);
  expect(error.message).toContain(expectedMessage);
});

test('stops on a figure that a phone cannot draw', async () => {
  const files = {
    '1.yaml': createYaml({ material: '![Kuva](a.svg)' }),
    'a.svg': SVG.replace('<text', '<text class="label"'),
  };
  await expect(compileFiles(files)).rejects.toThrow(
    'a.svg: attribute "class" is not supported on phones',
  );
});

test('a figure label with a comparison sign is not left as an entity', async () => {
  const files = {
    '1.yaml': createYaml({ material: '![Kuva](a.svg)' }),
    'a.svg': SVG.replace('0,5', 'x &lt; 0'),
  };
  expect((await compileFiles(files)).fi.assets['a.svg'].xml).toContain('<![CDATA[x < 0]]>');
});

test('stops on a misnamed task file instead of skipping it', () => {
  writeFileSync(path.join(directory, '1.yml'), createYaml());
  expect(() => listTaskNumbers(directory)).toThrow('1.yml: expected NUMBER.yaml');
});

describe('translations', () => {
  const compileEnglish = translation =>
    compileFiles({ '1.yaml': createYaml(), '1.en.yaml': stringify(translation) });

  test('a missing text falls back to Finnish with its tag', async () => {
    const { en } = await compileEnglish({ title: 'Head' });
    expect([en.title, en.typicalTrap]).toEqual([
      { text: 'Head', isFallback: false },
      { blocks: ['Ansa.'], isFallback: true },
    ]);
  });

  test('a formula alone needs no translation', async () => {
    const { en } = await compileEnglish({ title: 'Head' });
    expect(en.parts[0].choices.map(choice => choice.text.isFallback)).toEqual([true, false]);
  });

  test('the text that an exam tests gets no tag', async () => {
    const { sv } = await compileFiles(
      { '1.yaml': createYaml({ material: 'Novelli.' }) },
      'literacy',
    );
    expect(sv.material.isFallback).toBe(false);
  });

  test('English figures get decimal points', async () => {
    const { en } = await compileFiles({
      '1.yaml': createYaml({ material: '![Kuva](a.svg)' }),
      'a.svg': SVG,
    });
    expect(en.assets['a.svg'].xml).toContain('<text>0.5</text>');
  });

  test.each([
    ['parts', [{}], 'parts: expected 2 parts'],
    ['options', [{ options: { a: 'Yes', c: 'No' } }, {}], 'parts.0.options: expected ["a","b"]'],
    ['rows', [{}, { criteria: [{ text: 'One' }, { text: 'Two' }] }], 'parts.1.criteria: expected'],
  ])('stops on different %s', async (_, parts, expectedMessage) => {
    await expect(compileEnglish({ parts })).rejects.toThrow(`1.en.yaml: ${expectedMessage}`);
  });

  test.each([
    ['The mass is 3.8 g and $x = 0.5$.', 0],
    ['The mass is 3.9 g and $x = 0.5$.', 1],
    ['The mass is 3.8 g and $x < 0.5$.', 1],
    ['The mass is 38 g and $x = 05$.', 2],
  ])('"%s" has %i reported differences', async (prompt, expectedCount) => {
    const { warnings } = await compileEnglish({ prompt });
    expect(warnings.filter(warning => warning.includes('prompt: '))).toHaveLength(expectedCount);
  });
});
