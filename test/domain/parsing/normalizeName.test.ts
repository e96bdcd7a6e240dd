import fc from 'fast-check';
import { normalizeName } from '../../../src/domain/parsing/normalizeName';
import { anyText, PROPERTY_OPTIONS } from './arbitraries';

test.each([
  ['  Oat   MILK! ', 'oat milk'],
  ['AA Batteries', 'aa battery'],
  ['brownies', 'brownie'],
  ['hummus', 'hummus'],
  ['Swiss cheese', 'swiss cheese'],
  ['1/2 in. pipe', '1/2 in pipe'],
])('normalizes %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test.each([
  ['Äpfel', 'äpfel'],
  ['pâté', 'pa\u0302te\u0301'],
  ['ＭＩＬＫ', 'milk'],
  ["baker's yeast", 'baker’s yeast'],
  ['gluten-free bread', 'gluten free bread'],
  ['Ziploc® bags', 'ziploc bags'],
  ['\uFEFFmi\u00ADlk', 'milk'],
  ['☕\uFE0F', '☕'],
  ['½ in pipe', '1/2 in pipe'],
  ['1,5 V battery', '1.5 V battery'],
])('gives %j and %j the same normName', (first, second) => {
  expect(normalizeName(first)).toBe(normalizeName(second));
});

test.each([
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['brownie', 'brownies'],
  ['berry', 'berries'],
  ['chili', 'chilies'],
  ['kiwi', 'kiwis'],
  ['tomato', 'tomatoes'],
  ['shoe', 'shoes'],
  ['loaf', 'loaves'],
  ['knife', 'knives'],
  ['olive', 'olives'],
  ['box', 'boxes'],
  ['fuse', 'fuses'],
  ['wine glass', 'wine glasses'],
  ['contact lens', 'contact lenses'],
  ['manzana roja', 'manzanas rojas'],
  ['limón', 'limones'],
  ['Tomate', 'Tomaten'],
  ['pomme de terre', 'pommes de terre'],
  ['poireau', 'poireaux'],
  ['saucisse', 'saucisses'],
  ['baie', 'baies'],
  ['couche', 'couches'],
])('gives %s and its plural %s the same normName', (singular, plural) => {
  expect(normalizeName(plural)).toBe(normalizeName(singular));
});

test.each([
  ['1/2 in pipe', '12 in pipe'],
  ['1.5 mm wire', '15 mm wire'],
  ['.5 mm lead', '5 mm lead'],
  ['1½ in pipe', '11/2 in pipe'],
  ['pâte', 'pâté'],
  ['豆腐', '海苔'],
  ['दाल', 'दिल'],
  ['🍌', '🥛'],
  ['Ei', 'Eis'],
  ['pâte', 'pâtes'],
  ['grit', 'grits'],
  ['plaster', 'plasters'],
  ['vitamin A', 'vitamin D'],
])('gives %s and %s different normNames', (first, second) => {
  expect(normalizeName(first)).not.toBe(normalizeName(second));
});

test.each(['', ' ', '...', '?!', '—', '「」', '\u200B'])(
  'returns an empty string for %j',
  name => {
    expect(normalizeName(name)).toBe('');
  },
);

test('normalizing twice equals normalizing once', () => {
  fc.assert(
    fc.property(anyText, text => {
      const normName = normalizeName(text);

      expect(normalizeName(normName)).toBe(normName);
    }),
    PROPERTY_OPTIONS,
  );
});
