import { getDictionary } from '../../../src/dictionary';
import type { Language } from '../../../src/domain/language';
import { splitLine } from '../../../src/domain/parsing/splitLine';

const split = (text: string, language: Language = 'en') =>
  splitLine(text, getDictionary(language));

test.each([
  ',',
  ';',
  '\n',
  '\r\n',
  '\u2028',
  ' and ',
  ' AND ',
  '、',
  '，',
  '；',
  '،',
  '؛',
])('splits on %j', separator => {
  expect(split(`leeks${separator}limes`)).toEqual(['leeks', 'limes']);
});

test('splits text without spaces on CJK separators', () => {
  expect(split('豆腐、醤油，海苔')).toEqual(['豆腐', '醤油', '海苔']);
});

test('trims parts, collapses spaces and drops empty parts', () => {
  expect(split('  oat \t\u00A0 milk ,, ;\n\n eggs ,')).toEqual([
    'oat milk',
    'eggs',
  ]);
});

test.each([
  ['1,5 kg pears, thyme', ['1,5 kg pears', 'thyme']],
  ['1,000 staples,thyme', ['1,000 staples', 'thyme']],
  ['omega 3,thyme', ['omega 3', 'thyme']],
  ['thyme,2 pears', ['thyme', '2 pears']],
])(
  'treats only a comma between digits as part of a number: %s',
  (text, expected) => {
    expect(split(text)).toEqual(expected);
  },
);

test.each([
  'paint (white, matt)',
  'paint [white; matt]',
  'paint (white and grey)',
  'paint (white (or ivory, cream), matt)',
  '塗料（白、黒）',
])('does not split inside the balanced brackets of %s', part => {
  expect(split(`${part}, tape`)).toEqual([part, 'tape']);
});

test.each([
  ['paint (white, tape', ['paint (white', 'tape']],
  ['paint), tape (blue, wide)', ['paint)', 'tape (blue, wide)']],
  ['paint (white\ntape)', ['paint (white', 'tape)']],
])('splits after an unbalanced bracket: %j', (text, expected) => {
  expect(split(text)).toEqual(expected);
});

test.each([
  ['mac and cheese, leeks and limes', ['mac and cheese', 'leeks', 'limes']],
  ['leeks and mac and cheese and limes', ['leeks', 'mac and cheese', 'limes']],
  ['2 boxes of Kraft Mac and Cheese', ['2 boxes of Kraft Mac and Cheese']],
  ['half and half', ['half and half']],
  ['salt and vinegar chips', ['salt and vinegar chips']],
])('keeps a dictionary phrase whole: %s', (text, expected) => {
  expect(split(text)).toEqual(expected);
});

test.each<[Language, string]>([
  ['es', 'pizza de jamón y queso'],
  ['de', 'Erbsen und Möhren'],
  ['fr', 'fromage ail et fines herbes'],
])('keeps a dictionary phrase whole in %s: %s', (language, text) => {
  expect(split(text, language)).toEqual([text]);
});

test.each(['chocolate and milk', 'salt and pepper', 'shampoo and conditioner'])(
  'splits the two products of %s',
  text => {
    expect(split(text)).toHaveLength(2);
  },
);

test.each(['candy', 'sandpaper', 'hand soap', 'M&Ms', 'mac & cheese'])(
  'does not split %s',
  text => {
    expect(split(text)).toEqual([text]);
  },
);

test('does not split inside a number with "and a half"', () => {
  expect(
    split('two and a half pounds of beef and a half gallon of milk'),
  ).toEqual(['two and a half pounds of beef', 'a half gallon of milk']);
});

test.each<[Language, string]>([
  ['en', 'milk, eggs, and bread'],
  ['es', 'milk, eggs, y bread'],
  ['de', 'milk, eggs\nUnd bread'],
  ['fr', 'milk, eggs; et bread'],
])('drops a leading conjunction in %s', (language, text) => {
  expect(split(text, language)).toEqual(['milk', 'eggs', 'bread']);
});

test.each<[Language, string, string[]]>([
  ['es', 'leche y pan and tea', ['leche', 'pan', 'tea']],
  ['de', 'Milch und Brot and tea', ['Milch', 'Brot', 'tea']],
  ['fr', 'lait et pain and tea', ['lait', 'pain', 'tea']],
])(
  'splits on the conjunctions of %s and English',
  (language, text, expected) => {
    expect(split(text, language)).toEqual(expected);
  },
);

test('does not split on the conjunction of another language', () => {
  expect(split('hose y connector')).toEqual(['hose y connector']);
});

test.each(['conector en Y', 'tubo en Y de PVC'])(
  'keeps the letter Y of the Spanish name %s',
  text => {
    expect(split(text, 'es')).toEqual([text]);
  },
);

test.each([
  '- ',
  '-',
  '* ',
  '• ',
  '– ',
  '2. ',
  '2) ',
  '(2) ',
  'b) ',
  '[ ] ',
  '[x] ',
  '- [ ] ',
  '2. [ ] ',
  '☐ ',
  '✅ ',
  '▪️ ',
])('drops the list marker %j', marker => {
  expect(split(`${marker}dill\n  ${marker}fuses`)).toEqual(['dill', 'fuses']);
});

test.each(['2.5 mm cable', '#8 screws', '3M tape'])(
  'finds no list marker in %s',
  text => {
    expect(split(text)).toEqual([text]);
  },
);
