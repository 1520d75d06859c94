import fc from 'fast-check';

import { LANGUAGES } from '@app/data/languages';

import { parseListText } from './listText';

function parseEnglishList(text: string, savedNames: string[] = []) {
  return parseListText(text, 'en', name => savedNames.includes(name));
}

function parseNames(text: string) {
  return parseEnglishList(text).map(line => line.name);
}

const RICE = { name: 'rice', quantity: 1.5, unit: 'kg', isChecked: false };

describe('parseListText', () => {
  it.each([
    ...['', '- ', '-', '* ', '• ', '•\t', '・', '▪️ ', '    – '],
    ...['1. ', '12) ', '(3) ', '1.\t', 'a) ', '①', '1️⃣ ', '１． '],
    ...['[ ] ', '[] ', '- [ ] ', '1. [ ] ', '☐ ', '⬜️ ', '🔲 ', 'FALSE\t'],
  ])('removes the marker "%s"', marker => {
    expect(parseEnglishList(`${marker}1.5 kg rice`)).toEqual([RICE]);
  });

  it.each([
    '[x] milk',
    '- [X] milk',
    '☑ milk',
    '☑️ milk',
    '✅milk',
    'milk ✔️',
    '~~milk~~',
    'TRUE\tmilk',
  ])('reads "%s" as checked', text => {
    expect(parseEnglishList(text)).toEqual([{ name: 'milk', isChecked: true }]);
  });

  it.each(['\n', '\r\n', '\r', '\u2028', '\n \n\n', ',\n'])(
    'splits lines at %j',
    lineBreak => {
      expect(parseNames(`milk${lineBreak}eggs`)).toEqual(['milk', 'eggs']);
    },
  );

  it.each([
    '\ufeff- 1.5 kg rice',
    '-\u00a01.5\u202fkg\u00a0rice',
    '\u200e•\u2060  \u20601.5 kg ri\u200bce\u200d',
  ])('ignores invisible characters in %j', text => {
    expect(parseEnglishList(text)).toEqual([RICE]);
  });

  it.each([
    'Dairy:',
    '- Dairy:',
    '# Groceries',
    '**Dairy**',
    '*Dairy:*',
    '野菜：',
    '【野菜】',
    '----------',
    '```text',
    '- [ ]',
  ])('skips the heading or empty line "%s"', line => {
    expect(parseNames(`${line}\nmilk`)).toEqual(['milk']);
  });

  it.each(['Tea: green', '#2 pencils', '7up', '2% milk', '👩‍🍳 apron'])(
    'keeps the name "%s" whole',
    name => {
      expect(parseEnglishList(name)).toEqual([{ name, isChecked: false }]);
    },
  );

  it.each([
    'rice\t1.5\tkg',
    '1.5\tkg\trice',
    '"rice"\t"1.5"\t"kg"',
    '| Item | Qty |\n|:--|--:|\n| rice | 1.5 kg |',
    'rice\t1.5 kg\t\t',
    '7\trice\t1,5\tkg',
    '7\trice\t1.5 kg',
    'Item\tQty\tUnit\nrice\t1.5\tkg',
  ])('reads the spreadsheet cells %j', text => {
    expect(parseEnglishList(text)).toEqual([RICE]);
  });

  it.each([
    '1.5 kg rice (basmati)',
    'rice 1.5 kg (basmati)',
    'rice\t1.5\tkg\tbasmati',
  ])('reads the note in %j', text => {
    expect(parseEnglishList(text)).toEqual([{ ...RICE, note: 'basmati' }]);
  });

  it('keeps a quoted multi-line cell in its row', () => {
    expect(parseEnglishList('rice\t1.5\tkg\t"long\ngrain"')).toEqual([
      { ...RICE, note: 'long grain' },
    ]);
  });

  it('reads thousands grouped by a space in a quantity cell', () => {
    expect(parseEnglishList('rice\t1 500\tg')[0]?.quantity).toBe(1500);
  });

  it.each(['5 Alive', 'Cola 2L', 'Beans (dried)', 'Re:'])(
    'keeps the saved product name "%s" whole',
    name => {
      expect(parseEnglishList(`- ${name}`, [name])).toEqual([
        { name, isChecked: false },
      ]);
    },
  );

  it('keeps a saved product name that starts like a marker', () => {
    expect(parseEnglishList('1. Hilfe Set', ['1. Hilfe Set'])).toEqual([
      { name: '1. Hilfe Set', isChecked: false },
    ]);
  });

  it('reports an ambiguous amount on its own line only', () => {
    const lines = parseEnglishList('1,250 kg flour\n2 kg rice');

    expect(lines.map(line => line.quantityError?.code)).toEqual([
      'ambiguousNumber',
      undefined,
    ]);
  });

  it('reads a list of 20,000 lines', () => {
    expect(parseEnglishList('- 2 kg rice\n'.repeat(20_000))).toHaveLength(
      20_000,
    );
  });

  it.each(['1', '1 ', '(a', 'a\t', '1,', 'a — '])(
    'reads a line that repeats %j 100,000 times',
    fragment => {
      expect(parseEnglishList(fragment.repeat(100_000))).toHaveLength(1);
    },
  );

  it('returns only named lines for arbitrary text', () => {
    const token = fc.oneof(
      fc.constantFrom(...'01 .,-*#:()[]x☐↳\t\n', ' — ', 'kg'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );

    fc.assert(
      fc.property(
        fc.string({ unit: token, size: 'medium' }),
        fc.constantFrom(...LANGUAGES),
        (text, language) => {
          const lines = parseListText(text, language, () => false);

          expect(lines.filter(line => line.name.trim() === '')).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it.each([
  ['butter, rice, 1,5 kg onions', ['butter', 'rice', 'onions']],
  ['Beans, dried', ['Beans, dried']],
])(
  'splits the single line %j only if it enumerates items',
  (text, expected) => {
    expect(
      parseListText(text, 'en', () => false).map(({ name }) => name),
    ).toEqual(expected);
  },
);
