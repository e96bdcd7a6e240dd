import fc from 'fast-check';
import { getDictionary } from '../../../src/dictionary';
import { formatListText } from '../../../src/domain/parsing/formatListText';
import { parseLine } from '../../../src/domain/parsing/parseLine';
import { anyLanguage, anyText, PROPERTY_OPTIONS } from './arbitraries';

test('writes one item per line, with its quantity first', () => {
  const items = [{ name: 'Milk' }, { name: 'Apples', quantity: '2 lb' }];

  expect(formatListText(items, getDictionary('en'))).toBe('Milk\n2 lb Apples');
});

test('puts the quantity in brackets where it would read as part of the name', () => {
  const items = [{ name: 'Inch ruler', quantity: '12' }];

  expect(formatListText(items, getDictionary('en'))).toBe('Inch ruler (12)');
});

test('parses back to the same names and quantities', () => {
  fc.assert(
    fc.property(anyText, anyLanguage, (text, language) => {
      const dictionary = getDictionary(language);
      const { items } = parseLine(text, dictionary);

      expect(
        parseLine(formatListText(items, dictionary), dictionary).items,
      ).toEqual(items);
    }),
    PROPERTY_OPTIONS,
  );
});
