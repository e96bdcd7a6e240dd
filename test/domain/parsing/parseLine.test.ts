import fc from 'fast-check';
import { getDictionary } from '../../../src/dictionary';
import { countCodePoints } from '../../../src/domain/parsing/limits';
import { normalizeName } from '../../../src/domain/parsing/normalizeName';
import { parseLine } from '../../../src/domain/parsing/parseLine';
import {
  anyLanguage,
  anyText,
  listText,
  PROPERTY_OPTIONS,
} from './arbitraries';

const parse = (text: string) => parseLine(text, getDictionary('en'));

const createNames = (count: number) =>
  Array.from({ length: count }, (_value, index) => `thing${index}`);

test('returns the display name, normName and quantity of each item', () => {
  expect(parse('2 lb apples, drill bits').items).toEqual([
    { name: 'Apples', normName: 'apple', quantity: '2 lb' },
    { name: 'Drill bits', normName: 'drill bit' },
  ]);
});

test('drops and counts a duplicate', () => {
  const { items, duplicateCount } = parse('milk, eggs, Milk, drill bit');

  expect(items.map(item => item.name)).toEqual(['Milk', 'Eggs', 'Drill bit']);
  expect(duplicateCount).toBe(1);
});

test('takes the quantity of a later duplicate', () => {
  expect(parse('2 bagels, bagel x6').items).toMatchObject([
    { name: 'Bagels', quantity: '6' },
  ]);
});

test('keeps the quantity when a later duplicate has none', () => {
  expect(parse('2 bagels, bagels').items).toMatchObject([{ quantity: '2' }]);
});

test('drops a part that is only punctuation', () => {
  expect(parse('..., milk, ?!').items).toMatchObject([{ name: 'Milk' }]);
});

test('accepts a name of 80 code points', () => {
  expect(parse(`2 lb ${'🍌'.repeat(80)}`).items).toHaveLength(1);
});

test('reports a part whose name has 81 code points, as typed', () => {
  const longPart = `2 lb ${'a'.repeat(81)}`;

  expect(parse(`milk, ${longPart}`)).toMatchObject({
    items: [{ name: 'Milk' }],
    tooLongParts: [longPart],
  });
});

test('reports the parts past the 50th item, as typed', () => {
  const { items, overflowParts } = parse(
    [...createNames(50), '2 lb apples', 'dill'].join(', '),
  );

  expect(items).toHaveLength(50);
  expect(overflowParts).toEqual(['2 lb apples', 'dill']);
});

test('does not count duplicates towards the 50 items', () => {
  const { items, overflowParts } = parse(
    [...createNames(49), ...createNames(50)].join(),
  );

  expect(items).toHaveLength(50);
  expect(overflowParts).toEqual([]);
});

test('accepts input of 20,000 code points', () => {
  expect(parse('🍌,'.repeat(10_000))).toMatchObject({
    isInputTooLong: false,
    duplicateCount: 9999,
  });
});

test.each([20_001, 1_000_000])('refuses input of %i characters', length => {
  expect(parse('milk,'.padEnd(length))).toMatchObject({
    isInputTooLong: true,
    items: [],
  });
});

test('returns only valid items for any text', () => {
  fc.assert(
    fc.property(anyText, anyLanguage, (text, language) => {
      for (const item of parseLine(text, getDictionary(language)).items) {
        expect(item.normName).not.toBe('');
        expect(item.normName).toBe(normalizeName(item.name));
        expect(countCodePoints(item.name)).toBeLessThanOrEqual(80);
        expect(countCodePoints(item.quantity ?? '')).toBeLessThanOrEqual(20);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('never drops a word silently', () => {
  const anyWord = fc.stringMatching(/^[a-z]{1,8}$/).map(word => `q${word}q`);
  fc.assert(
    fc.property(
      listText,
      anyWord,
      listText,
      anyLanguage,
      (before, word, after, language) => {
        const { items, tooLongParts } = parseLine(
          `${before} ${word} ${after}`,
          getDictionary(language),
        );
        const keptText = [
          ...items.map(item => item.name),
          ...tooLongParts,
        ].join();

        expect(keptText.toLowerCase()).toContain(word);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
